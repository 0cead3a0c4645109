import { buildCheckInOn, buildFlare, buildGoDays, toItems } from '../test/patternBuilders';
import { compareLeadUp, findTypicalSeverity, summarizeLengths } from './flareAnalytics';

const FLARE_DATES = ['2027-02-10', '2027-02-20', '2027-03-01'];
const buildFlaresEndingAt = (times) =>
  toItems(times.map((time) => buildFlare({ start: '2027-02-10T00:00', end: time && `2027-02-10T${time}` })));

/** Compares flares on FLARE_DATES that each have a GO check-in the day before. */
function compare({ extraCheckIns = [], otherDayCount = 7, flareDates = FLARE_DATES } = {}) {
  return compareLeadUp({
    flares: toItems(flareDates.map((date) => buildFlare({ start: `${date}T07:00`, end: `${date}T21:00` }))),
    checkIns: toItems([
      ...buildGoDays('2027-01-01', otherDayCount),
      ...['2027-02-09', '2027-02-19', '2027-02-28'].map((date) => buildCheckInOn(date, 'GO')),
      ...extraCheckIns,
    ]),
    dimensions: [{ id: 'mental' }, { id: 'physical' }],
    today: '2027-03-10',
  });
}

test('typical length is the median of the ended flares', () => {
  const flares = buildFlaresEndingAt(['10:00', '01:00', '03:00', '02:00', undefined]);

  expect(summarizeLengths(flares)).toEqual({ flareCount: 4, median: 150, minimum: 60, maximum: 600 });
});

test('typical length needs three ended flares', () => {
  expect(summarizeLengths(buildFlaresEndingAt(['01:00', '02:00', undefined]))).toEqual({ flareCount: 2 });
});

test.each([
  [[5, 2, 2], { severity: 2, flareCount: 2 }],
  [[1, 2, 4, 5], { severity: 4, flareCount: 1 }],
  [[3, 3], null],
])('severities %j give %j', (severities, expectedResult) => {
  expect(findTypicalSeverity(severities.map((severity) => ({ severity })))).toEqual(expectedResult);
});

test('strain 3 days before a flare is in its lead-up', () => {
  expect(compare({ extraCheckIns: [buildCheckInOn('2027-02-07', 'Caution')] }).comparisons).toEqual([
    {
      dimension: { id: 'physical' },
      flares: { strainedCount: 1, totalCount: 3 },
      leadUpDays: { strainedCount: 1, totalCount: 4 },
      otherDays: { strainedCount: 0, totalCount: 7 },
    },
  ]);
});

test('strain 4 days before a flare is on another day', () => {
  const [comparison] = compare({ extraCheckIns: [buildCheckInOn('2027-02-06', 'Caution')] }).comparisons;

  expect(comparison).toMatchObject({
    flares: { strainedCount: 0 },
    otherDays: { strainedCount: 1, totalCount: 8 },
  });
});

test.each([
  ['during a flare', buildCheckInOn('2027-02-10', 'Stop')],
  ['without scores', buildCheckInOn('2027-02-08', null, { selectedZone: 'Stop', dimensionScores: {} })],
])('a check-in %s changes no count', (_, checkIn) => {
  expect(compare({ extraCheckIns: [checkIn] })).toEqual(compare());
});

test('a day before two flares counts once among the days', () => {
  const [comparison] = compare({ flareDates: [...FLARE_DATES, '2027-02-11'] }).comparisons;

  expect(comparison).toMatchObject({ flares: { totalCount: 4 }, leadUpDays: { totalCount: 3 } });
});

test('a comparison needs seven other days', () => {
  expect(compare({ otherDayCount: 6 })).toEqual({ flareCount: 3, otherDayCount: 6, comparisons: [] });
});

test('a comparison needs three flares with a check-in before them', () => {
  expect(compare({ flareDates: ['2027-02-10', '2027-02-20', '2027-03-08'] })).toMatchObject({
    flareCount: 2,
    comparisons: [],
  });
});
