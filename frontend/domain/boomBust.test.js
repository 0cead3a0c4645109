import {
  buildBoomAndBust,
  buildBoomDay,
  buildCheckInOn,
  buildCompletions,
  buildGoDays,
  toItems,
} from '../test/patternBuilders';
import { evaluateBoomBust } from './boomBust';
import { shiftDate } from './dates';

const TODAY = '2027-03-20';
const getPastDate = (daysAgo) => shiftDate(TODAY, -daysAgo);

/** Each part defaults to one that warns. The defaults of the other parts cover 5 dates. */
function evaluate({
  firstCycle = buildBoomAndBust(getPastDate(20)),
  secondCycle = buildBoomAndBust(getPastDate(10)),
  todayChanges = buildBoomDay(TODAY),
  otherDayCount = 14,
} = {}) {
  const changes = [
    ...buildGoDays(getPastDate(90), otherDayCount),
    ...firstCycle,
    ...secondCycle,
    ...todayChanges,
  ];
  return evaluateBoomBust({
    checkIns: toItems(changes, 'checkIn'),
    completions: toItems(changes, 'taskCompletion'),
    today: TODAY,
  });
}

test.each([
  [13, { shouldWarn: false, missingDayCount: 1 }],
  [14, { shouldWarn: true, missingDayCount: 0 }],
])('check-ins on %i dates give %j', (dayCount, expectedResult) => {
  expect(evaluate({ otherDayCount: dayCount - 5 })).toMatchObject(expectedResult);
});

test('several check-ins on one date count as one day', () => {
  const todayChanges = [...buildBoomDay(TODAY), buildCheckInOn(TODAY, 'GO', { time: '13:00' })];

  expect(evaluate({ todayChanges, otherDayCount: 8 }).missingDayCount).toBe(1);
});

test.each([
  [5, false],
  [6, true],
])('%i completions today give shouldWarn=%s', (completionCount, expectedWarning) => {
  const todayChanges = [buildCheckInOn(TODAY, 'GO'), ...buildCompletions(TODAY, completionCount)];

  expect(evaluate({ todayChanges }).shouldWarn).toBe(expectedWarning);
});

test.each([
  [5, false],
  [6, true],
])('%i completions on an earlier day give shouldWarn=%s', (completionCount, expectedWarning) => {
  const firstCycle = [
    buildCheckInOn(getPastDate(20), 'GO'),
    ...buildCompletions(getPastDate(20), completionCount),
    buildCheckInOn(getPastDate(19), 'Stop'),
  ];

  expect(evaluate({ firstCycle }).shouldWarn).toBe(expectedWarning);
});

test('1 bust does not warn', () => {
  expect(evaluate({ firstCycle: buildBoomDay(getPastDate(20)) })).toMatchObject({
    shouldWarn: false,
    boomCount: 2,
    bustCount: 1,
  });
});

test('2 busts warn', () => {
  expect(evaluate()).toMatchObject({ shouldWarn: true, boomCount: 2, bustCount: 2, todayCompletionCount: 6 });
});

test.each([
  [2, true],
  [3, false],
])('a Stop on day %i after a boom gives shouldWarn=%s', (dayOffset, expectedWarning) => {
  expect(evaluate({ firstCycle: buildBoomAndBust(getPastDate(20), dayOffset) }).shouldWarn).toBe(
    expectedWarning,
  );
});

test('a Stop on the boom day itself is not a bust', () => {
  const firstCycle = [
    ...buildBoomDay(getPastDate(20)),
    buildCheckInOn(getPastDate(20), 'Stop', { time: '20:00' }),
  ];

  expect(evaluate({ firstCycle })).toMatchObject({ boomCount: 2, bustCount: 1 });
});

test.each([
  [30, true],
  [31, false],
])('a boom %i days ago gives shouldWarn=%s', (daysAgo, expectedWarning) => {
  expect(evaluate({ firstCycle: buildBoomAndBust(getPastDate(daysAgo)) }).shouldWarn).toBe(expectedWarning);
});

test('essential completions do not count', () => {
  const todayChanges = [
    buildCheckInOn(TODAY, 'GO'),
    ...buildCompletions(TODAY, 5),
    ...buildCompletions(TODAY, 3, { isEssential: true }),
  ];

  expect(evaluate({ todayChanges })).toMatchObject({ shouldWarn: false, todayCompletionCount: 5 });
});

test.each([
  ['Caution', { zone: 'Caution' }, false],
  ['GO overridden with Caution', { selectedZone: 'Caution' }, false],
  ['a selected GO without scores', { zone: null, selectedZone: 'GO', dimensionScores: {} }, true],
  ['without a zone', { zone: null, dimensionScores: {} }, true],
])('a first check-in that is %s, before a GO, gives the expected warning', (_, fields, expectedWarning) => {
  const todayChanges = [...buildBoomDay(TODAY), buildCheckInOn(TODAY, 'GO', { time: '06:00', ...fields })];

  expect(evaluate({ todayChanges }).shouldWarn).toBe(expectedWarning);
});
