import { screen } from '@testing-library/react-native';
import { buildCheckIn } from '../../test/builders';
import { openSettingsPage, openSettingsRow } from '../../test/openSettingsPage';
import { enterText, pressControl, renderApp } from '../../test/renderApp';

const ARCHIVE_BYTES = new Uint8Array([80, 75]);
const routes = {
  'POST /exports': () => ({ downloadPath: '/exports/current', fileName: 'evenkeel.zip' }),
  'GET /exports/current': () => ARCHIVE_BYTES.buffer,
};

async function openReport(options) {
  const services = await openSettingsPage(/^Export/, options);
  await pressControl('Make a report');
  return services;
}

test('the archive is shared after a sync', async () => {
  const { server, files } = await openSettingsPage(/^Export/, { routes });
  server.requests.length = 0;

  await pressControl('Export archive');

  expect(server.requests.map(({ route }) => route)).toEqual(['POST /sync', ...Object.keys(routes)]);
  expect(files.sharedFiles).toEqual([
    { name: 'evenkeel.zip', mimeType: 'application/zip', bytes: ARCHIVE_BYTES },
  ]);
});

test('the page says how many changes the archive lacks', async () => {
  const { server } = await renderApp({ routes });
  delete server.routes['POST /sync'];
  await pressControl('Add a task');
  await enterText('Task', 'Buy stamps');
  await pressControl('Save');
  await openSettingsRow(/^Export/);

  await pressControl('Export archive');

  expect(await screen.findByText('1 change is not in this archive')).toBeOnTheScreen();
});

test('a report is made offline, from history older than what launch loads', async () => {
  const changes = [buildCheckIn({ at: new Date('2026-06-01T09:00'), zone: 'Stop' })];
  const { server, printer } = await openReport({ changes });
  server.isOffline = true;

  await pressControl('1 year', 'radio');
  await pressControl('Make PDF');

  expect(printer.documents[0].html).toContain('Stop · 1 day');
});

test('a report needs a section', async () => {
  await openReport();

  for (const name of ['Zones over time', 'Flares and triggers', 'What helped'])
    await pressControl(name, 'switch');

  expect(screen.getByText('Turn on at least one section.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make PDF' })).toBeDisabled();
});

test('a PDF that cannot be made is reported', async () => {
  const { printer } = await openReport();
  printer.sharePdf = () => Promise.reject(new Error('disk full'));

  await pressControl('Make PDF');

  expect(screen.getByText(/could not be made or shared/)).toBeOnTheScreen();
});
