import { screen } from '@testing-library/react-native';
import { buildTask } from '../../test/builders';
import { openSettingsPage } from '../../test/openSettingsPage';
import { pressControl, readStoredItems, TEST_USER_ID } from '../../test/renderApp';

async function openConfirmation() {
  const options = { changes: [buildTask()], routes: { 'DELETE /account': () => '' } };
  const services = await openSettingsPage(/^Delete account/, options);
  await pressControl('Delete my account');
  return services;
}

test('deleting erases the phone’s records, session and exported files', async () => {
  const { storage, secureStorage, files } = await openConfirmation();
  files.sharedFiles.push({ name: 'evenkeel.zip' });

  await pressControl('Delete everything');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect([...storage.values.keys()].filter((key) => key.includes(TEST_USER_ID))).toEqual([]);
  expect(secureStorage.values.size).toBe(0);
  expect(files.sharedFiles).toEqual([]);
});

test('declining the confirmation sends no deletion', async () => {
  const { server } = await openConfirmation();

  await pressControl('Keep my account');

  expect(server.requests.map(({ route }) => route)).not.toContain('DELETE /account');
});

test('offline, the phone keeps its records and says why', async () => {
  const services = await openConfirmation();
  services.server.isOffline = true;

  await pressControl('Delete everything');

  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(await readStoredItems(services, 'task')).toHaveLength(1);
});
