import { screen } from '@testing-library/react-native';
import { saveItem } from '../../domain/changes';
import { planTodoistImport } from '../../domain/todoist/plan';
import { readTodoistRows } from '../../domain/todoist/rows';
import { FakeApiError } from '../../test/fakeServer';
import { openSettingsPage } from '../../test/openSettingsPage';
import { pressControl, readStoredItems } from '../../test/renderApp';
import { TEST_NOW, TEST_TODAY } from '../../test/testServices';
import { buildTodoistCsv, encodeText, readTodoistSample } from '../../test/todoistFiles';

async function chooseFile(buttonName, bytes, options) {
  const services = await openSettingsPage(/^Import/, options);
  services.files.pickedFile = { name: 'Home', bytes };
  await pressControl(buttonName);
  return services;
}

const chooseCsv = (text, options) => chooseFile('Choose CSV file', encodeText(text), options);

async function restoreWith(handleImport) {
  await chooseFile('Choose archive', encodeText('PK'), { routes: { 'POST /imports': handleImport } });
  await pressControl('Restore');
}

test('the preview says what was not understood, and adds nothing until asked', async () => {
  const services = await chooseCsv(readTodoistSample(12));
  expect(await screen.findByText(/“every 3rd friday” was not understood/)).toBeOnTheScreen();
  expect(await readStoredItems(services, 'task')).toEqual([]);

  await pressControl('Add 4 tasks');

  expect(await readStoredItems(services, 'task')).toHaveLength(4);
});

test('Undo removes the imported tasks', async () => {
  const services = await chooseCsv(readTodoistSample(12));
  await pressControl('Add 4 tasks');

  await pressControl('Undo');

  expect(await readStoredItems(services, 'task')).toEqual([]);
});

test('a task that was imported, renamed and completed long ago is not added again', async () => {
  const text = buildTodoistCsv('task,Pack');
  const options = { now: TEST_NOW, today: TEST_TODAY };
  const [{ task }] = planTodoistImport(readTodoistRows(encodeText(text)), options).entries;
  const doneTask = { ...task, title: 'Pack books', status: 'done', completedAt: '2026-01-05T10:00:00.000Z' };

  await chooseCsv(text, { changes: [saveItem('task', doneTask)] });

  expect(await screen.findByText('These tasks are already here')).toBeOnTheScreen();
});

test('the member decides how a date with two readings is read', async () => {
  const services = await chooseCsv(buildTodoistCsv('task,Pack,1,03/05/2027'));

  await pressControl('4 Sep', 'radio');
  await pressControl('Add 1 task');

  expect(await readStoredItems(services, 'task')).toMatchObject([{ dueDate: '2027-05-03' }]);
});

test('a file that is not from Todoist gets its cause', async () => {
  await chooseCsv('Title,Due\n');

  expect(screen.getByText(/no row with the column names TYPE and CONTENT/)).toBeOnTheScreen();
});

test('an oversized file gets the limit', async () => {
  await chooseFile('Choose CSV file', new Uint8Array(2 * 1024 * 1024 + 1));

  expect(screen.getByText('“Home” is over the limit of 2 MB. Nothing changed.')).toBeOnTheScreen();
});

test('a restore says what came back and what was left out', async () => {
  await restoreWith(() => ({ restoredCount: 12, unchangedCount: 0, skippedContactCount: 1 }));

  expect(await screen.findByText('12 items are back')).toBeOnTheScreen();
  expect(screen.getByText(/1 contact was left out/)).toBeOnTheScreen();
});

test.each([
  [400, 'archive_version_unsupported', /from a newer version/],
  [413, 'archive_too_large', /32 MB, or 100 MB unpacked/],
])('a restore refused with %i %s names the cause', async (status, code, expectedText) => {
  await restoreWith(() => Promise.reject(new FakeApiError(status, code)));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
