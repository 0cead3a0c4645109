import { buildCheckInOn, buildRecoveryUse, toItems } from '../test/patternBuilders';
import { buildRecoveryStats } from './recoveryStats';

const DATE = '2027-02-08';
const ACTIONS = [
  { id: 'tea', order: 0 },
  { id: 'walk', order: 1 },
];

test.each([
  ['a better zone', [buildCheckInOn(DATE, 'Caution', { time: '13:00' })], 1, 1],
  ['the same zone', [buildCheckInOn(DATE, 'Stop', { time: '13:00' })], 1, 0],
  ['a better selected zone', [buildCheckInOn(DATE, 'Stop', { time: '13:00', selectedZone: 'GO' })], 1, 1],
  [
    'the same zone, then a better one',
    [buildCheckInOn(DATE, 'Stop', { time: '13:00' }), buildCheckInOn(DATE, 'GO', { time: '20:00' })],
    1,
    0,
  ],
  ['a check-in without a zone', [buildCheckInOn(DATE, null, { time: '13:00', dimensionScores: {} })], 0, 0],
  ['a check-in on the next date', [buildCheckInOn('2027-02-09', 'GO')], 0, 0],
])('a use in Stop followed by %s', (_, laterCheckIns, comparedCount, betterCount) => {
  const uses = toItems([buildRecoveryUse('tea', DATE, '09:00')]);
  const checkIns = toItems([...laterCheckIns, buildCheckInOn(DATE, 'Stop')]);

  expect(buildRecoveryStats(ACTIONS, uses, checkIns)[0]).toMatchObject({
    timesUsed: 1,
    comparedCount,
    betterCount,
  });
});

test('actions are ordered by timesUsed, and uses of a deleted action are ignored', () => {
  const uses = toItems([buildRecoveryUse('walk', DATE, '09:00'), buildRecoveryUse('deleted', DATE, '09:00')]);

  expect(buildRecoveryStats(ACTIONS, uses, [])).toMatchObject([
    { action: { id: 'walk' }, timesUsed: 1 },
    { action: { id: 'tea' }, timesUsed: 0 },
  ]);
});
