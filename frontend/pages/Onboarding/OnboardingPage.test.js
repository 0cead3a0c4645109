import { screen } from '@testing-library/react-native';
import { enterText, pressControl, readStoredItems, renderApp } from '../../test/renderApp';
import { STEPS } from './steps';

async function openStep(stepName) {
  const services = await renderApp({ user: { displayName: '', onboardingCompleted: false } });
  const stepIndex = STEPS.findIndex(({ name }) => name === stepName);
  for (let index = 0; index < stepIndex; index++) await pressControl('Skip this step');
  return services;
}

test('every step can be skipped', async () => {
  await openStep(STEPS.at(-1).name);

  await pressControl('Skip this step');

  expect(await screen.findByText('No zone yet')).toBeOnTheScreen();
});

test('the name appears on Today', async () => {
  await openStep('name');

  await enterText('Name', 'Robin');
  await pressControl('Set up later');

  expect(await screen.findByText('Welcome, Robin')).toBeOnTheScreen();
});

test('only an edited built-in dimension is written', async () => {
  const services = await openStep('dimensions');

  await pressControl('Include Pain', 'switch');

  expect(await readStoredItems(services, 'dimension')).toMatchObject([{ id: 'pain', enabled: true }]);
});

test('a custom dimension is saved with its questions', async () => {
  const services = await openStep('dimensions');

  await pressControl('Add your own area');
  await enterText('Name', 'Hydration');
  await enterText('Question 1', 'Had water?');
  await enterText('Question 2', 'Is your bottle near?');
  await pressControl('Save');

  expect(await readStoredItems(services, 'dimension')).toMatchObject([{ name: 'Hydration', builtIn: false }]);
  expect(await readStoredItems(services, 'question')).toHaveLength(2);
});

test('a custom dimension needs the text of each question', async () => {
  await openStep('dimensions');

  await pressControl('Add your own area');
  await pressControl('Save');

  expect(screen.getAllByText('Write a question.')).toHaveLength(2);
});

test('the mid-day check-in can be turned off', async () => {
  const services = await openStep('times');

  await pressControl('Include a mid-day check-in', 'switch');

  expect(await readStoredItems(services, 'user')).toMatchObject([{ checkinTimes: { midday: null } }]);
});

test('a recovery action is saved in the member’s words', async () => {
  const services = await openStep('recovery');

  await pressControl('Add what helps in Stop');
  await enterText('In Stop, it helps me to', 'lie down <b>now</b>');
  await pressControl('Save');

  expect(await readStoredItems(services, 'recoveryAction')).toMatchObject([
    { zone: 'Stop', text: 'lie down <b>now</b>' },
  ]);
});

test('a free member previews the quest theme without the paywall', async () => {
  await openStep('theme');

  await pressControl(/^Quest theme/, 'radio');

  expect(screen.getByLabelText('Action points 3 / 4')).toBeOnTheScreen();
  expect(screen.getByText('Your choice is kept. It shows once Evenkeel Plus is on.')).toBeOnTheScreen();
});
