import { act, screen } from '@testing-library/react-native';
import { saveItem } from '../../domain/changes';
import { buildCheckIn, buildRecoveryAction, buildTask } from '../../test/builders';
import { createFakeNotifications } from '../../test/fakeNotifications';
import {
  enterText,
  pressControl,
  readStoredItems,
  relaunchApp,
  renderApp,
  resumeAt,
} from '../../test/renderApp';
import { TEST_NOW, TEST_TODAY } from '../../test/testServices';

const STEPS = [
  { text: 'Find the folder', done: false },
  { text: 'Fill in page one', done: false },
];

async function startTask({ task, changes = [], ...options } = {}) {
  const services = await renderApp({
    changes: [buildTask({ title: 'Tax forms', steps: STEPS, ...task }), ...changes],
    ...options,
  });
  await pressControl('Tax forms');
  await pressControl('Start');
  return services;
}

test('steps written in the editor show one at a time, in their order', async () => {
  await renderApp({ changes: [buildTask({ title: 'Tax forms', steps: STEPS })] });
  await pressControl('Tax forms');
  await pressControl('Add a step');
  await enterText('Step 3', 'Make tea');
  await pressControl('Move step 3 up');

  await pressControl('Start');
  await pressControl('Step done');

  expect(screen.getByText('Make tea')).toBeOnTheScreen();
  expect(screen.queryByText('Fill in page one')).toBeNull();
});

test('unticking a finished routine restores its done steps', async () => {
  const services = await startTask({ task: { recurrence: 'daily', dueDate: TEST_TODAY } });
  for (const name of ['Step done', 'Step done', 'Task done']) await pressControl(name);
  expect(await readStoredItems(services, 'task')).toMatchObject([{ steps: STEPS }]);

  await pressControl('1 done today');
  await pressControl('Tax forms', 'checkbox');

  expect(screen.getByText('Every day · 2 of 2 steps')).toBeOnTheScreen();
});

test('the timer is right after the app was closed', async () => {
  const services = await startTask();
  await pressControl('25 min');

  services.clock.set('2027-02-09T09:48');
  await relaunchApp(services);
  await pressControl('Back to “Tax forms”');

  expect(screen.getByText('7 min left')).toBeOnTheScreen();
});

test('the timer’s notification is due at its end and does not name the task', async () => {
  const { notifications } = await startTask();

  await pressControl('10 min');

  const notification = notifications.scheduled.get('focus-timer');
  expect(notification.date).toEqual(new Date('2027-02-09T09:40'));
  expect(JSON.stringify(notification)).not.toContain('Tax forms');
});

test('ending the session cancels the notification', async () => {
  const { notifications } = await startTask();
  await pressControl('10 min');

  await pressControl('Enough for now');

  expect(notifications.scheduled.has('focus-timer')).toBe(false);
});

test('tapping the notification opens the session', async () => {
  const services = await startTask();
  await pressControl('5 min');
  await pressControl('Back');
  await resumeAt(services, '2027-02-09T09:36');

  act(() => services.notifications.emitResponse(services.notifications.scheduled.get('focus-timer')));

  expect(await screen.findByText('Timer ended')).toBeOnTheScreen();
});

test('a notification of a session that has ended says so', async () => {
  const { notifications } = await renderApp();

  act(() => notifications.emitResponse({ data: { isFocusTimer: true } }));

  expect(await screen.findByText('This session has ended')).toBeOnTheScreen();
});

test('the timer runs without the notification permission, and says so', async () => {
  await startTask({ services: { notifications: createFakeNotifications({ promptAnswer: 'denied' }) } });

  await pressControl('5 min');

  expect(screen.getByText('5 min left')).toBeOnTheScreen();
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test.each([
  ['unticked', false],
  ['ticked', true],
])('a request to a body double with the title %s', async (_name, isTitleShared) => {
  const sendRequest = jest.fn(() => ({ result: 'refused', reason: 'delivery_failed' }));
  const contact = {
    id: 'jo',
    name: 'Jo',
    role: 'bodyDouble',
    method: 'push',
    address: 'jo@example.test',
    timezone: 'America/Chicago',
    inviteState: 'accepted',
  };
  await startTask({
    changes: [saveItem('contact', contact)],
    routes: { 'POST /contacts/jo/requests': sendRequest },
  });

  if (isTitleShared) await pressControl('Tell them the task’s title', 'checkbox');
  await pressControl('Ask to join, Jo');

  expect(sendRequest).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(sendRequest.mock.calls).includes('Tax forms')).toBe(isTitleShared);
});

test('starting a task that costs more than remains quotes the member’s recovery action', async () => {
  await startTask({
    task: { load: 'high' },
    user: { loadBudget: { GO: 2, Caution: 1, Stop: 0 } },
    changes: [buildCheckIn({ at: TEST_NOW }), buildRecoveryAction({ text: 'Toast and tea' })],
  });

  expect(screen.getByText(/3 spoons and you have 2 left.*“Toast and tea”/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Step done' })).toBeEnabled();
});
