import { screen } from '@testing-library/react-native';
import { sortByField } from '../../domain/sorting';
import { buildRecoveryAction, buildTask } from '../../test/builders';
import { FakeApiError } from '../../test/fakeServer';
import {
  enterText,
  pressControl,
  readStoredItems,
  relaunchApp,
  renderApp,
  resumeAt,
} from '../../test/renderApp';
import { TEST_NOW } from '../../test/testServices';

async function openSettings(options) {
  const services = await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl('Settings');
  return services;
}

async function readUser(services) {
  return (await readStoredItems(services, 'user'))[0];
}

async function changeName(name) {
  await pressControl(/^Change your name/);
  await enterText('Name', name);
  await pressControl('Save');
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
}

function countSignOutRequests({ server }) {
  return server.requests.filter(({ route }) => route === 'POST /auth/sign-out').length;
}

test('the matrix axis is saved', async () => {
  const services = await openSettings();
  await pressControl(/^Sort tasks by/);
  await pressControl(/^Complexity/, 'radio');
  expect((await readUser(services)).matrixAxis).toBe('complexity');
});

test('the appearance is saved for the phone', async () => {
  const { storage } = await openSettings();
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  expect(JSON.parse(await storage.getItem('evenkeel:device')).appearance).toBe('dark');
});

test('a loadBudget out of range shows its error, and a corrected one is saved', async () => {
  const services = await openSettings();
  await pressControl('Daily spoons');
  await enterText('Spoons in GO', '51');
  await pressControl('Save');
  expect(screen.getByText('Type a whole number from 0 to 50.')).toBeOnTheScreen();

  await enterText('Spoons in GO', '12');
  await pressControl('Save');
  expect((await readUser(services)).loadBudget).toEqual({ GO: 12, Caution: 4, Stop: 0 });
});

test('a built-in dimension can be moved', async () => {
  const services = await openSettings();
  await pressControl('Areas and questions');
  await pressControl('Reorder areas');
  await pressControl('Move up: Mental');
  const dimensions = sortByField(await readStoredItems(services, 'dimension'), 'order');
  expect(dimensions.map(({ id }) => id)).toEqual(['mental', 'physical']);
});

test('a recovery action can be moved', async () => {
  const changes = ['Tea', 'Walk'].map((text, order) => buildRecoveryAction({ text, order }));
  const services = await openSettings({ changes });
  await pressControl('Recovery actions');
  await pressControl('Reorder Caution actions');
  await pressControl('Move down: “Tea”');
  const actions = sortByField(await readStoredItems(services, 'recoveryAction'), 'order');
  expect(actions.map(({ text }) => text)).toEqual(['Walk', 'Tea']);
});

test('a rejected record shows its reason, and can be sent again', async () => {
  const services = await openSettings();
  const respondToSync = services.server.routes['POST /sync'];
  services.server.routes['POST /sync'] = ({ records }) => ({
    ...respondToSync(),
    rejected: records.map(({ type, id }) => ({
      type,
      id,
      code: 'invalid_record',
      message: 'data is invalid',
    })),
  });
  await changeName('Robin');
  await resumeAt(services, TEST_NOW);
  await pressControl('Sync');
  expect(screen.getByText(/^The server could not read this/)).toBeOnTheScreen();

  services.server.routes['POST /sync'] = respondToSync;
  await pressControl('Send again');
  expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
});

test('an expired session offers sign-in on the sync page', async () => {
  await openSettings({
    routes: { 'POST /sync': () => Promise.reject(new FakeApiError(401, 'unauthorized')) },
  });
  await pressControl('Sync');
  await pressControl('Sign in again');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('sam@example.test');
});

describe('signing out', () => {
  const routes = { 'POST /auth/sign-out': () => '' };

  test("erases the phone's copy and revokes the session", async () => {
    const services = await openSettings({ routes, changes: [buildTask()] });
    await signOut();
    expect(await readStoredItems(services, 'task')).toEqual([]);
    expect(countSignOutRequests(services)).toBe(1);
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('says that an unsynced change stays, and keeps it', async () => {
    const services = await openSettings({ routes });
    services.server.isOffline = true;
    await changeName('Robin');
    await pressControl('Sign out');
    expect(screen.getByText(/^1 change has not reached your account/)).toBeOnTheScreen();

    await pressControl('Sign out of this phone');
    expect((await readUser(services)).displayName).toBe('Robin');
  });

  test('works offline, and revokes the session at the next launch with a connection', async () => {
    const services = await openSettings({ routes });
    services.server.isOffline = true;
    await signOut();
    expect(await screen.findByRole('radio', { name: 'Yes' })).toBeOnTheScreen();

    services.server.isOffline = false;
    await relaunchApp(services);
    expect(countSignOutRequests(services)).toBe(1);
  });

  test('is completed for a session that outlived an uninstall', async () => {
    const services = await renderApp({ routes });
    services.storage.values.clear();
    await relaunchApp(services);
    expect(countSignOutRequests(services)).toBe(1);
  });
});
