import { act, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../test/fakeNotifications';
import { TEST_USER_ID, flushPromises, pressControl, renderApp, resumeAt } from '../../test/renderApp';
import { TEST_NOW } from '../../test/testServices';

const CHECK_IN_TIMES = { morning: '08:00', midday: null, evening: '20:00' };

async function renderWithReminders({ user, services } = {}) {
  const renderedServices = await renderApp({ user: { checkinTimes: CHECK_IN_TIMES, ...user }, services });
  await pressControl('More', 'tab');
  await pressControl('Settings');
  await pressControl('Times and reminders');
  await pressControl('Remind me on this phone', 'switch');
  return renderedServices;
}

function listReminders({ scheduled }, kind) {
  return [...scheduled.values()].filter(({ data }) => data?.checkInKind === kind);
}

test('reminders are off until the member turns them on', async () => {
  const notifications = createFakeNotifications({ permission: 'granted' });
  await renderApp({ services: { notifications } });
  expect(notifications.scheduled.size).toBe(0);
});

test('F17: a reminder moved from 08:00 to 09:30 leaves one notification, at 09:30', async () => {
  const services = await renderWithReminders();
  expect(listReminders(services.notifications, 'morning')).toMatchObject([{ hours: 8, minutes: 0 }]);

  services.server.outgoingRecords.push({
    type: 'user',
    id: TEST_USER_ID,
    updatedAt: new Date('2027-02-09T09:31:00').toISOString(),
    deleted: false,
    data: { onboardingCompleted: true, checkinTimes: { ...CHECK_IN_TIMES, morning: '09:30' } },
  });
  await resumeAt(services, TEST_NOW);

  expect(listReminders(services.notifications, 'morning')).toMatchObject([{ hours: 9, minutes: 30 }]);
});

test("turning reminders off leaves another feature's notification", async () => {
  const { notifications } = await renderWithReminders();
  await notifications.scheduleAt({ id: 'other-feature', date: TEST_NOW });
  await pressControl('Remind me on this phone', 'switch');
  expect(await notifications.listScheduledIds()).toEqual(['other-feature']);
});

test("a denied permission leads to the phone's settings, and reminders start once it is granted", async () => {
  const notifications = createFakeNotifications({ promptAnswer: 'denied' });
  const services = await renderWithReminders({ services: { notifications } });
  await pressControl('Open phone settings');
  expect(notifications.systemSettingsOpenCount).toBe(1);

  notifications.permission = 'granted';
  await resumeAt(services, TEST_NOW);

  expect(screen.queryByText('This phone is blocking notifications')).toBeNull();
  expect(notifications.scheduled.size).toBe(2);
});

test('during a pause, reminders are already scheduled from pausedUntil', async () => {
  const { notifications } = await renderWithReminders({
    user: { isPaused: true, pausedUntil: '2027-02-20' },
  });
  expect(listReminders(notifications, 'morning')[0].date).toEqual(new Date('2027-02-20T08:00:00'));
});

test('reminders are silent under a muting preset', async () => {
  const { notifications } = await renderWithReminders();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Sensory preset');
  expect(listReminders(notifications, 'morning')).toMatchObject([{ isSilent: true }]);
});

test('the tap that launches the app opens that kind of check-in', async () => {
  const notifications = createFakeNotifications({ launchResponse: { data: { checkInKind: 'evening' } } });
  await renderApp({ services: { notifications } });
  expect(await screen.findByText(/^Evening/)).toBeOnTheScreen();
});

test('the snooze action schedules the reminder 30 minutes later', async () => {
  const { notifications } = await renderWithReminders();
  act(() => notifications.emitResponse({ action: 'snooze', data: { checkInKind: 'morning' } }));
  await flushPromises();
  expect(notifications.scheduled.get('check-in:snooze').date).toEqual(new Date('2027-02-09T10:00:00'));
});

test('signing out cancels the reminders', async () => {
  const { notifications } = await renderWithReminders();
  await pressControl('Back');
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  expect(notifications.scheduled.size).toBe(0);
});
