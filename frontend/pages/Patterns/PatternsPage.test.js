import { screen } from '@testing-library/react-native';
import { buildRecoveryAction } from '../../test/builders';
import {
  buildBoomAndBust,
  buildBoomDay,
  buildCheckInOn,
  buildGoDays,
  buildRecoveryUse,
} from '../../test/patternBuilders';
import { chooseOption, pressControl, readStoredItems, relaunchApp, renderApp } from '../../test/renderApp';
import { TEST_TODAY } from '../../test/testServices';

const SUBSCRIBER = { subscription: 'active' };

async function openPatterns(options) {
  const services = await renderApp(options);
  await pressControl('Patterns', 'tab');
  return services;
}

/** Two busts and a boom today, with the other check-in dates in the archive. */
function buildWarningHistory() {
  return [
    ...buildGoDays('2026-06-01', 9),
    ...buildBoomAndBust('2027-01-20'),
    ...buildBoomAndBust('2027-02-01'),
    ...buildBoomDay(TEST_TODAY),
  ];
}

test('a day in the chart opens its answers and what went well', async () => {
  const answers = [{ questionId: 'physical:eaten', kind: 'scale3', text: 'Eaten since waking?', value: 0.5 }];
  await openPatterns({
    changes: [buildCheckInOn('2027-02-05', 'Caution', { answers, wentWell: 'Cooked rice' })],
  });

  await pressControl('Friday 5 February, Caution');
  await pressControl('1 answer');

  expect(screen.getByText('“Cooked rice”')).toBeOnTheScreen();
  expect(screen.getByText('Partly')).toBeOnTheScreen();
});

test('an archived day is chosen through its week, and its check-in can be deleted', async () => {
  const services = await openPatterns({ changes: [buildCheckInOn('2026-06-04', 'Stop')] });

  await chooseOption('Period', 'Year');
  await pressControl('3 Jun 2026 to 9 Jun 2026, 1 day in Stop');
  await pressControl(/Thursday 4 June/);
  await pressControl('Delete Morning check-in at 08:00');

  expect(screen.getByText('No check-in this day')).toBeOnTheScreen();
  expect(await readStoredItems(services, 'checkIn')).toEqual([]);
});

test('opening the tab reads no archived month before its period', async () => {
  const { storage } = await renderApp({
    user: SUBSCRIBER,
    changes: [...buildGoDays('2026-06-01', 3), ...buildGoDays('2027-01-20', 14)],
  });
  const multiGet = jest.spyOn(storage, 'multiGet');

  await pressControl('Patterns', 'tab');

  expect(screen.getByText('GO 14')).toBeOnTheScreen();
  expect(multiGet.mock.calls.flat(2).filter((key) => key.includes(':archive:checkIn:'))).toEqual([]);
});

test('unreadable history is reported instead of shown as gaps', async () => {
  const { storage } = await openPatterns({ changes: buildGoDays('2026-06-01', 3) });
  storage.multiGet = () => Promise.reject(new Error('read failed'));

  await chooseOption('Period', 'Year');

  expect(screen.getByText(/^Older history could not be read/)).toBeOnTheScreen();
});

test('Today shows the boom-bust warning with its counts', async () => {
  await renderApp({ user: SUBSCRIBER, changes: buildWarningHistory() });

  expect(await screen.findByText(/You have done 6 things.*2 of 2 days like this/)).toBeOnTheScreen();
});

test('a dismissed warning stays dismissed after a restart', async () => {
  const services = await renderApp({ user: SUBSCRIBER, changes: buildWarningHistory() });

  await pressControl('Not now');
  await relaunchApp(services);

  expect(screen.queryByText('A big day so far')).toBeNull();
});

test('a free member gets no boom-bust warning', async () => {
  await renderApp({ changes: buildWarningHistory() });

  expect(screen.queryByText('A big day so far')).toBeNull();
});

test('Today tells a subscriber how many days boom-bust still needs', async () => {
  await renderApp({
    user: SUBSCRIBER,
    changes: [...buildGoDays('2026-06-01', 9), ...buildGoDays('2027-02-01', 2)],
  });

  expect(await screen.findByText(/^3 more days of check-ins/)).toBeOnTheScreen();
});

test('the hidden count of days stays hidden on Today after a restart', async () => {
  const services = await renderApp({ user: SUBSCRIBER });

  await pressControl('Hide this note');
  await relaunchApp(services);

  expect(screen.queryByText(/more days of check-ins/)).toBeNull();
});

test('the days that boom-bust still needs count archived check-ins', async () => {
  await openPatterns({
    user: SUBSCRIBER,
    changes: [...buildGoDays('2026-06-01', 9), ...buildGoDays('2027-02-01', 2)],
  });

  expect(await screen.findByText(/^3 more days of check-ins.*in a row/)).toBeOnTheScreen();
});

test('What helps states how often the next zone was better', async () => {
  await openPatterns({
    changes: [
      buildRecoveryAction({ id: 'tea' }),
      buildCheckInOn('2026-06-01', 'Caution'),
      buildRecoveryUse('tea', '2026-06-01', '09:00'),
      buildCheckInOn('2026-06-01', 'GO', { time: '13:00' }),
      buildRecoveryUse('tea', '2027-02-01', '09:00'),
    ],
  });

  await pressControl(/What helps/);

  expect(await screen.findByText('Chosen 2 times')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 time')).toBeOnTheScreen();
});

test('What helps compares check-ins from earlier years on request', async () => {
  await openPatterns({
    changes: [
      buildRecoveryAction({ id: 'tea' }),
      buildCheckInOn('2024-06-01', 'Caution'),
      buildRecoveryUse('tea', '2024-06-01', '09:00'),
      buildCheckInOn('2024-06-01', 'GO', { time: '13:00' }),
    ],
  });
  await pressControl(/What helps/);
  expect(screen.queryByText('1 of 1 time')).toBeNull();

  await pressControl('Include earlier years');

  expect(await screen.findByText('1 of 1 time')).toBeOnTheScreen();
});
