import { screen } from '@testing-library/react-native';
import { useTaskSubtitle } from '../../components/tasks/useTaskSubtitle';
import { buildCheckIn, buildTask } from '../../test/builders';
import {
  chooseOption,
  enterText,
  pressControl,
  readStoredItems,
  relaunchApp,
  renderApp,
  resumeAt,
} from '../../test/renderApp';
import { TEST_TODAY } from '../../test/testServices';

// Every TaskRow calls this hook once a render.
jest.mock('../../components/tasks/useTaskSubtitle', () => ({
  useTaskSubtitle: jest.fn(jest.requireActual('../../components/tasks/useTaskSubtitle').useTaskSubtitle),
}));

const buildZone = (zone, time = '2027-02-09T08:00') => buildCheckIn({ at: new Date(time), zone });
const buildRoutine = (fields) =>
  buildTask({ title: 'Stretch', recurrence: 'daily', dueDate: TEST_TODAY, ...fields });
const buildEssential = (fields) => buildRoutine({ title: 'Take meds', isEssential: true, ...fields });

/** Presses each `[name, role]` in order: one tap each. */
async function tapControls(...controls) {
  for (const [name, role] of controls) await pressControl(name, role);
}

describe('one-tap check-in', () => {
  test.each([
    ['no zone', 'Pick a zone', []],
    ['GO', 'GO: pick a zone', [buildZone('GO')]],
  ])('Stop is 2 taps from Today with %s', async (_name, buttonName, changes) => {
    await renderApp({ changes });

    await tapControls([buttonName], [/^Stop/, 'radio']);

    expect(screen.getByText('Rest counts. The tasks can wait.')).toBeOnTheScreen();
  });

  test.each([
    ['hours later is a new check-in', '2027-02-09T08:00', 2],
    ['minutes later corrects the check-in', '2027-02-09T09:25', 1],
  ])('a zone changed %s', async (_name, checkInTime, expectedCheckInCount) => {
    const services = await renderApp({ changes: [buildZone('Stop', checkInTime)] });

    await tapControls(['Change zone'], [/^Caution/, 'radio']);

    expect(await readStoredItems(services, 'checkIn')).toHaveLength(expectedCheckInCount);
  });

  test('a zone picked in the morning leaves the mid-day check-in to come', async () => {
    await renderApp({ changes: [buildZone('GO')] });

    await tapControls(['GO: pick a zone'], [/^Caution/, 'radio']);

    expect(screen.getByText('Next check-in 13:00')).toBeOnTheScreen();
  });

  test('picking the current zone keeps its capacity', async () => {
    await renderApp({ changes: [buildZone('GO')] });

    await tapControls(['GO: pick a zone'], [/^GO/, 'radio']);

    expect(screen.getByLabelText('Capacity 100')).toBeOnTheScreen();
  });

  test('a zone picked on the first page is stored without scores', async () => {
    const services = await renderApp();

    await tapControls(['Check in'], ['Pick Stop']);

    const [{ selectedZone, dimensionScores }] = await readStoredItems(services, 'checkIn');
    expect({ selectedZone, dimensionScores }).toEqual({ selectedZone: 'Stop', dimensionScores: {} });
  });

  test('an unchanged day is 3 taps', async () => {
    const services = await renderApp();
    await pressControl('Check in');
    await chooseOption('Eaten since waking?', 'Partly');
    await pressControl('Finish here');
    services.clock.set('2027-02-10T09:00');
    await relaunchApp(services);

    await tapControls(['Use last answers'], ['Finish here'], ['Not now']);

    expect(screen.getByText('Go gently. Small things fit today.')).toBeOnTheScreen();
  });
});

describe('essentials', () => {
  test('one ticked in Stop stays listed with its time', async () => {
    await renderApp({ changes: [buildZone('Stop'), buildEssential({ lastDoneDate: '2027-02-08' })] });
    expect(screen.getByText('Last done yesterday')).toBeOnTheScreen();

    await pressControl('Take meds', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Take meds' })).toBeChecked();
    expect(screen.getByText('Last done today at 09:30')).toBeOnTheScreen();
  });

  test('one done today is ticked even without its completion', async () => {
    const essential = buildEssential({ lastDoneDate: TEST_TODAY, dueDate: '2027-02-10' });

    await renderApp({ changes: [buildZone('Stop'), essential] });

    expect(screen.getByRole('checkbox', { name: 'Take meds' })).toBeChecked();
  });

  test('one done after midnight shows the calendar date of its time', async () => {
    const services = await renderApp({
      user: { dayStartTime: '04:00' },
      changes: [buildEssential()],
      now: '2027-02-10T03:00',
    });
    await pressControl('Take meds', 'checkbox');

    await resumeAt(services, '2027-02-10T09:00');

    expect(screen.getByText('Last done 10 February at 03:00')).toBeOnTheScreen();
  });

  test('Support shows none', async () => {
    await renderApp({ changes: [buildZone('Stop'), buildEssential()] });

    await pressControl('Open Support');

    expect(screen.queryByText('Take meds')).toBeNull();
  });
});

test('a day that starts at 04:00 keeps its zone and completions at 01:00', async () => {
  const services = await renderApp({
    user: { dayStartTime: '04:00' },
    changes: [buildZone('GO'), buildRoutine()],
  });
  await pressControl('Stretch', 'checkbox');

  await resumeAt(services, '2027-02-10T01:00');

  expect(screen.getByText('You have room today.')).toBeOnTheScreen();
  expect(screen.getByText('1 done today')).toBeOnTheScreen();
});

describe('repeats', () => {
  test('chosen days need at least one day', async () => {
    await renderApp({ changes: [buildRoutine()] });
    await pressControl('Stretch');

    await chooseOption('Repeat', 'Chosen days');
    await pressControl('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('editing a monthly task on a short month’s last day keeps the 31st', async () => {
    const changes = [buildRoutine({ recurrence: 'monthly', dayOfMonth: 31, dueDate: '2027-02-28' })];
    const services = await renderApp({ changes, now: '2027-02-28T09:00' });
    await pressControl('Stretch');

    await enterText('Task', 'Pay the rent');
    await pressControl('Save');
    await pressControl('Pay the rent', 'checkbox');

    expect(await readStoredItems(services, 'task')).toMatchObject([
      { dayOfMonth: 31, dueDate: '2027-03-31' },
    ]);
  });

  test('“Skip this time” moves the routine on without a completion', async () => {
    const services = await renderApp({
      changes: [buildRoutine({ recurrence: 'interval', intervalDays: 3 })],
    });

    await tapControls(['Stretch'], ['Skip this time']);

    expect(await readStoredItems(services, 'task')).toMatchObject([{ dueDate: '2027-02-12' }]);
    expect(await readStoredItems(services, 'taskCompletion')).toEqual([]);
  });
});

describe('pause and return', () => {
  test('a pause hides routines except essentials', async () => {
    await renderApp({ user: { isPaused: true }, changes: [buildRoutine(), buildEssential()] });

    expect(screen.getByText('Take meds')).toBeOnTheScreen();
    expect(screen.queryByText('Stretch')).toBeNull();
  });

  test('the welcome after a pause is shown until it is hidden', async () => {
    const services = await renderApp({ user: { isPaused: true, pausedUntil: TEST_TODAY } });

    await pressControl('Hide the welcome');
    await relaunchApp(services);

    expect(screen.queryByText('Welcome back')).toBeNull();
  });

  test('after 7 days away, Undo restores cleared due dates', async () => {
    const services = await renderApp({ changes: [buildTask({ dueDate: '2027-02-10' })] });
    await resumeAt(services, '2027-02-16T09:00');
    await pressControl('Clear past due dates');
    expect(await readStoredItems(services, 'task')).toMatchObject([{ dueDate: null }]);

    await pressControl('Undo');

    expect(await readStoredItems(services, 'task')).toMatchObject([{ dueDate: '2027-02-10' }]);
  });
});

test('ticking a task renders no other task’s row', async () => {
  await renderApp({ changes: [buildZone('GO'), buildRoutine(), buildEssential(), buildTask()] });
  useTaskSubtitle.mockClear();

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByText('1 done today')).toBeOnTheScreen();
  expect(useTaskSubtitle.mock.calls.filter(([{ title }]) => title !== 'Stretch')).toEqual([]);
});
