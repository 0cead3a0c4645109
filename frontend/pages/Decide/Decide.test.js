import { screen, waitFor } from '@testing-library/react-native';
import { saveItem } from '../../domain/changes';
import { enterText, pressControl, readStoredItems, relaunchApp, renderApp } from '../../test/renderApp';

const DINNER = { id: 'dinner', name: 'Dinner', options: ['Soup', 'Toast', 'Eggs'] };

async function openDecide() {
  await pressControl('More', 'tab');
  await pressControl(/^Decide/);
}

async function startDecision() {
  const services = await renderApp();
  await openDecide();
  await pressControl('Start a decision');
  await enterText('What am I deciding?', 'Move house?');
  return services;
}

async function openSummary() {
  const services = await startDecision();
  await pressControl('Next');
  await enterText('What do I know for sure?', 'The rent is lower');
  for (let questIndex = 0; questIndex < 4; questIndex++) await pressControl('Next');
  return services;
}

async function openSpinners(spinner, { isPresetOn } = {}) {
  const services = await renderApp({ changes: spinner ? [saveItem('spinner', spinner)] : [] });
  if (isPresetOn) {
    await pressControl('Sensory preset');
    await pressControl('Use the app like this');
  }
  await openDecide();
  await pressControl('Spin for it', 'tab');
  return services;
}

test('a long question is shortened in the list', async () => {
  await startDecision();
  await enterText('What am I deciding?', 'x'.repeat(500));

  await pressControl('Close');

  expect(await screen.findByText(`${'x'.repeat(80)}…`)).toBeOnTheScreen();
});

test('a finished decision is listed with its outcome', async () => {
  await openSummary();
  expect(screen.getByText('“The rent is lower”')).toBeOnTheScreen();

  await enterText('What I decided', 'Stay one more year');
  await pressControl('Save my decision');

  expect(await screen.findByText('“Stay one more year” · today')).toBeOnTheScreen();
});

test('a decision without an outcome gets a message', async () => {
  await openSummary();

  await pressControl('Save my decision');

  expect(screen.getByText(/Write what you decided/)).toBeOnTheScreen();
});

test('a draft is saved without a button, and resumes after a restart', async () => {
  const services = await startDecision();
  await waitFor(async () => expect(await readStoredItems(services, 'decision')).toHaveLength(1));

  await relaunchApp(services);
  await openDecide();
  await pressControl(/^Move house/);

  expect(screen.getByLabelText('What do I know for sure?')).toBeOnTheScreen();
});

test('closing a draft that cannot be saved asks first', async () => {
  const { storage } = await startDecision();
  storage.multiSet = () => Promise.reject(new Error('disk full'));
  await enterText('What am I deciding?', 'Move house in May?');

  await pressControl('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a spinner with one option is not saved', async () => {
  const services = await openSpinners();
  await pressControl('Make a spinner');
  await enterText('Name', 'Dinner');
  await enterText('Option 1', 'Soup');

  await pressControl('Save');

  expect(screen.getByText('A spinner needs at least 2 options. Add one more.')).toBeOnTheScreen();
  expect(await readStoredItems(services, 'spinner')).toEqual([]);
});

test('a spinner with 12 options states its limit', async () => {
  await openSpinners({ ...DINNER, options: [...'ABCDEFGHIJK'] });
  await pressControl('Edit options');

  await pressControl('Add an option');

  expect(screen.getByText(/holds up to 12 options/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an option' })).toBeNull();
});

test('the stored result appears when the wheel stops', async () => {
  const services = await openSpinners(DINNER);

  await pressControl('Spin');
  await screen.findByText('The spinner says');

  const [{ lastResult }] = await readStoredItems(services, 'spinner');
  expect(screen.getByRole('heading', { name: lastResult })).toBeOnTheScreen();
});

test('under a still, silent preset the result appears at once and without haptics', async () => {
  const { haptics } = await openSpinners(DINNER, { isPresetOn: true });

  await pressControl('Spin');

  expect(screen.getByText('The spinner says')).toBeOnTheScreen();
  expect(haptics.playTap).not.toHaveBeenCalled();
});

test('a spinner opens on its last result', async () => {
  await openSpinners({ ...DINNER, lastResult: 'Toast' });

  expect(screen.getByRole('heading', { name: 'Toast' })).toBeOnTheScreen();
});
