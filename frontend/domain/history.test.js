import { buildCheckInOn, toItems } from '../test/patternBuilders';
import { buildDays, buildDimensionTrends, countZones, getPeriod } from './history';

const DIMENSIONS = [{ id: 'physical' }, { id: 'mental' }];
const buildWeek = (changes) => buildDays(toItems(changes), '2027-03-10', '2027-03-16');

test('consecutive periods neither overlap nor leave a gap', () => {
  expect([getPeriod('week', '2027-03-16', 1), getPeriod('week', '2027-03-16')]).toEqual([
    { startDate: '2027-03-03', endDate: '2027-03-09' },
    { startDate: '2027-03-10', endDate: '2027-03-16' },
  ]);
});

test('a week with a clock change has seven days, and those without a check-in have no zone', () => {
  const days = buildWeek([buildCheckInOn('2027-03-14', 'Caution'), buildCheckInOn('2027-03-09', 'Stop')]);

  expect(days.map(({ zone }) => zone)).toEqual([null, null, null, null, 'Caution', null, null]);
});

test('a day takes its most strained zone', () => {
  const days = buildWeek([
    buildCheckInOn('2027-03-10', 'Stop'),
    buildCheckInOn('2027-03-10', 'GO', { time: '20:00' }),
  ]);

  expect(countZones(days)).toEqual({ GO: 0, Caution: 0, Stop: 1 });
});

test('a selected zone replaces the computed one', () => {
  const [day] = buildWeek([buildCheckInOn('2027-03-10', 'Stop', { selectedZone: 'GO' })]);

  expect(day.zone).toBe('GO');
});

test('a check-in belongs to its stored localDate, whatever its instant', () => {
  const days = buildWeek([buildCheckInOn('2027-03-12', 'GO', { localDate: '2027-03-10' })]);

  expect(days[0].checkIns).toHaveLength(1);
});

test('a zone without scores adds no trend', () => {
  const days = buildWeek([buildCheckInOn('2027-03-10', null, { selectedZone: 'Stop', dimensionScores: {} })]);

  expect(buildDimensionTrends(days, DIMENSIONS)).toEqual([]);
});

test('a trend has a null point for each day without a score', () => {
  const days = buildWeek([buildCheckInOn('2027-03-10', 'GO'), buildCheckInOn('2027-03-12', 'Stop')]);

  expect(buildDimensionTrends(days, DIMENSIONS)).toEqual([
    {
      dimension: { id: 'physical' },
      dayCount: 2,
      capacity: 50,
      points: [100, null, 0, null, null, null, null],
    },
  ]);
});

test('each day of a column counts once, however many check-ins it has', () => {
  const days = buildWeek([
    ...['08:00', '13:00', '20:00'].map((time) => buildCheckInOn('2027-03-10', 'GO', { time })),
    buildCheckInOn('2027-03-11', 'Stop'),
  ]);

  expect(buildDimensionTrends(days, DIMENSIONS, 7)[0].points).toEqual([50]);
});
