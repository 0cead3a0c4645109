import { fireEvent, screen } from '@testing-library/react-native';
import { buildCheckIn, buildRecoveryAction, buildTask } from '../../test/builders';
import { FakeApiError } from '../../test/fakeServer';
import { pressControl, readStoredItems, relaunchApp, renderApp, resumeAt } from '../../test/renderApp';
import { TEST_NOW, TEST_TODAY } from '../../test/testServices';

const buildZone = (zone) => buildCheckIn({ at: TEST_NOW, zone });
const buildRoutine = (fields) =>
  buildTask({ title: 'Feed the cat', recurrence: 'daily', dueDate: TEST_TODAY, ...fields });

test('a new account is invited to check in and add a task', async () => {
  await renderApp();

  expect(screen.getByText('No zone yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a task' })).toBeOnTheScreen();
});

test('completing a high-load task spends 3 of the budget', async () => {
  await renderApp({ changes: [buildZone('GO'), buildTask({ title: 'Tax forms', load: 'high' })] });

  await pressControl('Tax forms', 'checkbox');

  expect(screen.getByLabelText('Spoons left 5 / 8')).toBeOnTheScreen();
});

test('Caution collapses urgent high-load tasks', async () => {
  await renderApp({
    changes: [buildZone('Caution'), buildTask({ title: 'Tax forms', urgent: true, load: 'high' })],
  });

  expect(screen.getByRole('button', { name: '1 urgent, heavier task' })).toBeCollapsed();
  expect(screen.queryByText('Tax forms')).toBeNull();
});

test('Stop shows recovery actions in place of tasks', async () => {
  await renderApp({
    changes: [buildZone('Stop'), buildRoutine(), buildRecoveryAction({ zone: 'Stop', text: 'Lights off' })],
  });

  expect(screen.getByText('“Lights off”')).toBeOnTheScreen();
  expect(screen.queryByText('Feed the cat')).toBeNull();
});

test('F4: ticking and unticking a routine restores it', async () => {
  const services = await renderApp({ changes: [buildRoutine({ lastDoneDate: '2027-02-08' })] });

  await pressControl('Feed the cat', 'checkbox');
  await pressControl('1 done today');
  await pressControl('Feed the cat', 'checkbox');

  expect(await readStoredItems(services, 'task')).toMatchObject([
    { dueDate: TEST_TODAY, lastDoneDate: '2027-02-08' },
  ]);
  expect(screen.queryByText('1 done today')).toBeNull();
});

test('F5: at midnight the zone is unknown and routines reopen', async () => {
  const changes = [buildZone('Stop'), buildRoutine({ lastDoneDate: TEST_TODAY, dueDate: '2027-02-10' })];
  const { clock } = await renderApp({ changes, now: '2027-02-09T23:59:59.900' });

  clock.set('2027-02-10T00:00:00');

  expect(await screen.findByText('No zone yet')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Feed the cat' })).not.toBeChecked();
});

test('a past due date is worded without blame', async () => {
  await renderApp({ changes: [buildTask({ dueDate: '2027-01-01' })] });

  expect(screen.getByText('Still here when you’re ready')).toBeOnTheScreen();
});

test('an offline write shows a quiet chip', async () => {
  const services = await renderApp({ changes: [buildRoutine()] });
  services.server.isOffline = true;

  await pressControl('Feed the cat', 'checkbox');

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

test('a 401 asks for sign-in and keeps the tasks', async () => {
  const services = await renderApp({ changes: [buildRoutine()] });
  services.server.routes['POST /sync'] = () => Promise.reject(new FakeApiError(401, 'unauthorized'));

  await resumeAt(services, TEST_NOW);

  expect(screen.getByText('Sign in again to sync')).toBeOnTheScreen();
  expect(screen.getByText('Feed the cat')).toBeOnTheScreen();
});

test('the session is renewed after a day of use', async () => {
  const services = await renderApp({ routes: { 'POST /auth/renew': () => ({ token: 'renewed' }) } });

  await resumeAt(services, '2027-02-10T10:00:00');

  expect(await services.secureStorage.getItem('evenkeel.session')).toContain('"token":"renewed"');
});

test('a failed read shows an error instead of an empty account', async () => {
  const services = await renderApp();
  services.storage.multiGet = () => Promise.reject(new Error('read failed'));

  await relaunchApp(services);

  expect(screen.getByText('Your plan did not open')).toBeOnTheScreen();
});

test('a double tap does not complete the task that moves under the finger', async () => {
  await renderApp({ changes: [buildTask({ title: 'Buy stamps' }), buildTask({ title: 'Tax forms' })] });

  for (const [name, timestamp] of [
    ['Buy stamps', 0],
    ['Tax forms', 200],
  ]) {
    fireEvent(screen.getByRole('checkbox', { name }), 'pressIn', {
      nativeEvent: { pageX: 40, pageY: 400, timestamp },
    });
    await pressControl(name, 'checkbox');
  }

  expect(screen.getByText('1 done today')).toBeOnTheScreen();
});

test('undoing a completion keeps an edit made since', async () => {
  const services = await renderApp({ changes: [buildTask({ title: 'Buy stamps' })] });
  await pressControl('Buy stamps', 'checkbox');
  const [{ id, ...data }] = await readStoredItems(services, 'task');
  const updatedAt = new Date('2027-02-09T09:31').toISOString();
  services.server.outgoingRecords.push({
    type: 'task',
    id,
    updatedAt,
    deleted: false,
    data: { ...data, title: 'Buy six stamps' },
  });
  await resumeAt(services, updatedAt);

  await pressControl('Undo');

  expect(await readStoredItems(services, 'task')).toMatchObject([
    { title: 'Buy six stamps', status: 'open' },
  ]);
});
