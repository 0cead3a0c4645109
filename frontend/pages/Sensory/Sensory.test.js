import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveItem } from '../../domain/changes';
import { createPreset } from '../../domain/sensory';
import { removeSession } from '../../storage/sessionStorage';
import { PALETTES } from '../../styles/palettes';
import { emitAppState } from '../../test/appState';
import { createFakeBrightness } from '../../test/fakeBrightness';
import {
  enterText,
  flushPromises,
  pressControl,
  readStoredItems,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';

const SYSTEM_LEVEL = 0.8;
const PRESET_LEVEL = 0.2;
const CAVE = saveItem('displayPreset', createPreset({ id: 'cave', name: 'Cave', brightness: 0.4 }));

function renderSensoryApp(options) {
  return renderApp({ services: { brightness: createFakeBrightness(SYSTEM_LEVEL) }, ...options });
}

async function startEpisode(options) {
  const services = await renderSensoryApp(options);
  await pressControl('Sensory preset');
  return services;
}

async function openSensoryPage(options) {
  const services = await renderSensoryApp(options);
  await pressControl('More', 'tab');
  await pressControl(/^Settings/);
  await pressControl(/^Sensory presets/);
  return services;
}

test('one tap applies a preset before any is saved', async () => {
  const { brightness } = await startEpisode();

  expect(brightness.level).toBe(PRESET_LEVEL);
  expect(screen.getByText('Nothing is needed from you.')).toHaveStyle({ color: PALETTES.lowContrast.text });
});

test('a double tap logs one episode', async () => {
  const services = await renderSensoryApp({ changes: [CAVE] });
  const button = screen.getByRole('button', { name: 'Sensory preset' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();

  expect(await readStoredItems(services, 'sensoryEpisode')).toMatchObject([{ presetId: 'cave' }]);
});

test('going back restores the brightness and ends the episode with its note', async () => {
  const services = await startEpisode({ now: '2027-02-09T10:00Z' });
  await pressControl('Add a note');
  await enterText('Note', 'Drilling next door');
  await pressControl('Save');
  services.clock.set('2027-02-09T10:25Z');

  await pressControl('I’m ready to go back');

  expect(services.brightness.level).toBe(SYSTEM_LEVEL);
  expect(await readStoredItems(services, 'sensoryEpisode')).toMatchObject([
    { endedAt: '2027-02-09T10:25:00.000Z', notes: 'Drilling next door' },
  ]);
});

test('the preset survives a restart, with its exit in the header', async () => {
  const services = await startEpisode();

  await relaunchApp(services);
  expect(services.brightness.level).toBe(PRESET_LEVEL);
  await pressControl('Turn off the preset');

  expect(services.brightness.level).toBe(SYSTEM_LEVEL);
});

test('the brightness is released while the app is inactive', async () => {
  const { brightness } = await startEpisode();

  act(() => emitAppState('inactive'));
  expect(brightness.level).toBe(SYSTEM_LEVEL);
  act(() => emitAppState('active'));
  await flushPromises();

  expect(brightness.level).toBe(PRESET_LEVEL);
});

test('a preset ends when its account is signed out', async () => {
  const services = await startEpisode();
  await removeSession(services.secureStorage);

  await relaunchApp(services);

  expect(services.brightness.level).toBe(SYSTEM_LEVEL);
});

test('the preset applies when the episode cannot be stored', async () => {
  const { storage, brightness } = await renderSensoryApp();
  storage.multiSet = () => Promise.reject(new Error('disk full'));

  await pressControl('Sensory preset');

  expect(brightness.level).toBe(PRESET_LEVEL);
  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
});

test('the editor previews a preset until it is saved', async () => {
  const services = await openSensoryPage();
  await pressControl('Add preset');
  await enterText('Name', 'Train');

  await pressControl('Try it on the whole screen', 'switch');
  await pressControl('More: Brightness');
  expect(services.brightness.level).toBe(0.25);
  await pressControl('Save');

  expect(services.brightness.level).toBe(SYSTEM_LEVEL);
  expect(await readStoredItems(services, 'displayPreset')).toMatchObject([
    { name: 'Train', brightness: 0.25 },
  ]);
});

test('an episode from last year is listed with its duration', async () => {
  const episode = {
    id: '2026-03-02:a',
    at: '2026-03-02T16:00:00.000Z',
    endedAt: '2026-03-02T17:25:00.000Z',
    presetId: 'cave',
  };

  await openSensoryPage({ changes: [CAVE, saveItem('sensoryEpisode', episode)] });

  expect(await screen.findByText('2 March 2026, 10:00')).toBeOnTheScreen();
  expect(screen.getByText('1 h 25 min · Cave')).toBeOnTheScreen();
});

test('the card can be written and shown from Support', async () => {
  await renderSensoryApp();
  await pressControl('Support');
  await pressControl(/^Show my card/);

  await pressControl('Write my card');
  await enterText('What I want someone to read', 'Please write it down.');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Please write it down.' })).toBeOnTheScreen();
});
