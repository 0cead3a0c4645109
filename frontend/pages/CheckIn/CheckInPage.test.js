import { screen } from '@testing-library/react-native';
import { buildRecoveryAction, buildTask } from '../../test/builders';
import {
  chooseOption,
  enterText,
  pressControl,
  readStoredItems,
  relaunchApp,
  renderApp,
  resumeAt,
} from '../../test/renderApp';

const DIMENSION_COUNT = 5;

async function startCheckIn(answer, options) {
  const services = await renderApp(options);
  await pressControl('Check in');
  await chooseOption('Eaten since waking?', answer);
  return services;
}

test('the result names the dimension and answers that set the zone', async () => {
  await startCheckIn('No');

  await enterText('Hours slept', '4');
  await pressControl('Finish here');

  expect(screen.getByText('Physical set this zone')).toBeOnTheScreen();
  expect(screen.getByText('Eaten since waking? No · Hours slept 4')).toBeOnTheScreen();
});

test('Stop leads to Support', async () => {
  await startCheckIn('No');

  await pressControl('Finish here');
  await pressControl('Open Support');

  expect(screen.getByText('You can reach out.')).toBeOnTheScreen();
});

test('“Do this” records a use of the action', async () => {
  const services = await startCheckIn('Partly', {
    changes: [buildRecoveryAction({ id: 'tea', text: 'Tea' })],
  });

  await pressControl('Finish here');
  await pressControl('Do this: Tea');

  expect(await readStoredItems(services, 'recoveryActionUse')).toMatchObject([{ recoveryActionId: 'tea' }]);
});

test('“This zone doesn’t fit” stores the selection beside the computed zone', async () => {
  const services = await startCheckIn('No');

  await pressControl('Finish here');
  await pressControl('This zone doesn’t fit');
  await pressControl(/^Caution/, 'radio');

  expect(await readStoredItems(services, 'checkIn')).toMatchObject([
    { zone: 'Stop', selectedZone: 'Caution' },
  ]);
});

test('an invalid number is explained, kept and not submitted', async () => {
  await startCheckIn('Yes');

  await enterText('Hours slept', '65');
  await pressControl('Finish here');

  expect(screen.getByText('Type a number from 0 to 24.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours slept')).toHaveDisplayValue('65');
});

test.each([
  ['resumes within 3 hours', '2027-02-09T12:00', 1],
  ['expires after 3 hours', '2027-02-09T12:30', 0],
])('a draft %s', async (_name, relaunchTime, expectedAnswerCount) => {
  const services = await startCheckIn('Partly');

  services.clock.set(relaunchTime);
  await relaunchApp(services);
  await pressControl('Check in');

  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(expectedAnswerCount);
});

test('F6: a review submitted after midnight counts for the day it was opened, and sets the zone', async () => {
  const changes = [buildTask({ title: 'Feed the cat', recurrence: 'daily', dueDate: '2027-02-17' })];
  const services = await startCheckIn('Yes', { changes, now: '2027-02-17T23:55' });
  for (let stepIndex = 0; stepIndex < DIMENSION_COUNT; stepIndex++) await pressControl('Next');
  await pressControl('Feed the cat', 'checkbox');

  await resumeAt(services, '2027-02-18T00:10');
  await pressControl('Next');
  await enterText('Anything, however small', 'Cooked');
  await pressControl('See my zone');
  await pressControl('See today');

  expect(await readStoredItems(services, 'checkIn')).toMatchObject([
    { localDate: '2027-02-17', wentWell: 'Cooked' },
  ]);
  expect(await readStoredItems(services, 'taskCompletion')).toMatchObject([{ localDate: '2027-02-17' }]);
  expect(screen.getByText('You have room today.')).toBeOnTheScreen();
});

test('a page left open for days drops its answers and counts for the current date', async () => {
  const services = await startCheckIn('No');

  await resumeAt(services, '2027-02-12T09:00');
  await pressControl('Finish here');

  expect(await readStoredItems(services, 'checkIn')).toMatchObject([
    { localDate: '2027-02-12', answers: [] },
  ]);
});

test('a result left open overnight gives way to Today', async () => {
  const services = await startCheckIn('No');
  await pressControl('Finish here');

  await resumeAt(services, '2027-02-10T09:00');

  expect(screen.getByText('No zone yet')).toBeOnTheScreen();
});
