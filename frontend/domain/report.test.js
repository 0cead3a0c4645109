import { buildReport, validatePeriod } from './report';

const TODAY = '2027-03-10';
const PERIOD = { startDate: '2027-03-01', endDate: '2027-03-05' };
const NO_RECORDS = {
  checkIns: [],
  flares: [],
  recoveryActions: [],
  recoveryUses: [],
  episodes: [],
  completions: [],
};

function buildDated(localDate, fields) {
  return { id: localDate, localDate, at: `${localDate}T18:00:00.000Z`, ...fields };
}

function buildSections(records) {
  return buildReport({ ...NO_RECORDS, ...records }, PERIOD, TODAY).sections;
}

test('a period includes its first and last dates and no others', () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-03-05', '2027-03-06'];

  const { zones } = buildSections({ checkIns: dates.map((date) => buildDated(date, { zone: 'GO' })) });

  expect(zones.map(({ date }) => date)).toEqual(['2027-03-01', '2027-03-05']);
});

test('a flare that began earlier and is ongoing is included', () => {
  const flare = { id: 'flare', start: '2027-02-01T18:00:00.000Z', severity: 3 };

  expect(buildSections({ flares: [flare] }).flares).toEqual([flare]);
});

test('a recovery action that was used only at other dates is left out', () => {
  const { recovery } = buildSections({
    recoveryActions: [{ id: 'tea', text: 'Tea', order: 0 }],
    recoveryUses: [buildDated('2027-02-01', { recoveryActionId: 'tea' })],
  });

  expect(recovery).toEqual([]);
});

test('a routine is one entry with its count and last date', () => {
  const completions = ['2027-03-04', '2027-03-02'].map((date) =>
    buildDated(date, { taskId: 'cat', title: 'Feed the cat' }),
  );

  expect(buildSections({ completions }).tasks).toMatchObject([{ timesDone: 2, localDate: '2027-03-04' }]);
});

test.each([
  ['2027-03-05', '2027-03-04', 'endBeforeStart'],
  ['2027-03-05', '2027-03-11', 'endInFuture'],
  ['2016-03-05', '2027-03-05', 'tooLong'],
])('%s to %s is rejected as %s', (startDate, endDate, code) => {
  expect(validatePeriod({ startDate, endDate }, TODAY).key).toBe(`report.errors.${code}`);
});
