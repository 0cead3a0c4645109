import { syncRecords } from 'frontend/api/sync';
import { saveItem } from 'frontend/domain/changes';
import { buildTask } from 'frontend/test/builders';
import { signInThroughApi, uploadChanges } from '../dev/demo/accountClient';
import { buildDemoChanges } from '../dev/demo/demoChanges';
import { API_URL } from './support/addresses';
import { chooseFile, downloadFile, openSettingsRow, restoreArchive } from './support/dataFiles';
import {
  completeSignIn,
  createAccount,
  expect,
  getButton,
  getText,
  openAccount,
  signIn,
  test,
} from './support/fixtures';

async function deleteAccount(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete everything').click();
  await expect(getText(page, 'Your account is deleted.')).toBeVisible();
}

/** Returns the data of the account's records by type and id, without what belongs to the account itself. */
async function fetchRecords({ client, userId }) {
  const dataByKey = {};
  let response = { cursor: null, hasMore: true };
  while (response.hasMore) {
    response = await syncRecords(client, { cursor: response.cursor, records: [] });
    for (const { type, id, data } of response.records) dataByKey[`${type}/${id}`] = data;
  }
  const { [`user/${userId}`]: user, ...records } = dataByKey;
  const { createdAt, ...settings } = user;
  return { settings, records };
}

/** Returns everything in the preview's storage as one string. */
function readStorage(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [{ name }] = await indexedDB.databases();
    const database = await getResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    return JSON.stringify(await getResult(database.transaction(storeName).objectStore(storeName).getAll()));
  });
}

test('export, delete, sign up again and restore returns every record and setting', async ({ page }) => {
  const account = await createAccount();
  await uploadChanges(account.client, [
    ...buildDemoChanges({ userId: account.userId, now: new Date() }),
    saveItem('user', {
      id: account.userId,
      displayName: 'Sam',
      onboardingCompleted: true,
      ageConfirmed: true,
      matrixAxis: 'complexity',
      pausedUntil: '2026-01-05',
    }),
  ]);
  await signIn(page, account.email);
  await openSettingsRow(page, /^Delete account/);
  const archive = await downloadFile(page, 'Export archive');
  const expectedRecords = await fetchRecords(account);

  await deleteAccount(page);
  await completeSignIn(page, account.email);
  await getButton(page, 'Set up later').click();
  await openSettingsRow(page, /^Import/);
  await restoreArchive(page, { ...archive, buffer: archive.buffer.subarray(0, 500) });
  await expect(getText(page, /is truncated/)).toBeVisible();
  await restoreArchive(page, archive);
  await expect(getText(page, /items are back/)).toBeVisible();

  expect(await fetchRecords(await signInThroughApi(API_URL, account.email))).toEqual(expectedRecords);
  await page.goto('/');
  await expect(getText(page, 'Take morning meds')).toBeVisible();
});

test('a second phone erases its copy, and brings nothing into a new account', async ({
  page,
  secondPage,
}) => {
  const { email } = await openAccount(page, { changes: [buildTask({ title: 'Book the dentist' })] });
  await signIn(secondPage, email);
  await expect(getText(secondPage, 'Book the dentist')).toBeVisible();
  await secondPage.context().setOffline(true);
  await secondPage.getByRole('checkbox', { name: 'Book the dentist' }).click();
  expect(await readStorage(secondPage)).toContain('dentist');

  await openSettingsRow(page, /^Delete account/);
  await deleteAccount(page);
  await secondPage.context().setOffline(false);

  await completeSignIn(secondPage, email);
  await getButton(secondPage, 'Set up later').click();
  expect(await readStorage(secondPage)).not.toContain('dentist');
  expect((await fetchRecords(await signInThroughApi(API_URL, email))).records).toEqual({});
});

test('F20: a Todoist file imported on one phone adds nothing on another', async ({ page, secondPage }) => {
  const account = await openAccount(page);
  await openSettingsRow(page, /^Import/);
  await chooseFile(page, 'Choose CSV file', 'frontend/test/fixtures/todoist-12-columns.csv');
  await getButton(page, 'Add 4 tasks').click();
  await expect.poll(async () => Object.keys((await fetchRecords(account)).records)).toHaveLength(4);

  await signIn(secondPage, account.email);
  await openSettingsRow(secondPage, /^Import/);
  await chooseFile(secondPage, 'Choose CSV file', 'frontend/test/fixtures/todoist-15-columns.csv');

  await expect(getText(secondPage, 'These tasks are already here')).toBeVisible();
});

test('F19: a report made offline shows a note exactly as it was written', async ({ page, secondPage }) => {
  const notes = '<loud> café, "bad" & 🥄\n=1+1';
  const flare = { id: 'flare', start: new Date(Date.now() - 86_400_000).toISOString(), severity: 3, notes };
  await openAccount(page, { changes: [saveItem('flare', flare)] });
  await openSettingsRow(page, /^Export/);
  await getButton(page, 'Make a report').click();
  await expect(getText(page, '1 flare, with your notes')).toBeVisible();
  await page.context().setOffline(true);

  const { buffer } = await downloadFile(page, 'Make PDF');

  await secondPage.setContent(buffer.toString());
  expect(await secondPage.locator('body').innerText()).toContain(notes);
});
