import { buildFlare, toItems } from '../test/patternBuilders';
import {
  countTriggers,
  createFlare,
  dedupeTriggers,
  endFlare,
  getFlareDates,
  listFlaresInPeriod,
  suggestTriggers,
  validateFlare,
} from './flares';

const TODAY = '2027-02-09';
const NOW = new Date('2027-02-09T09:30:45');
const createItem = (fields) => toItems([buildFlare({ start: '2027-02-05T10:00', ...fields })])[0];
const validate = (fields) =>
  validateFlare(createItem({ triggers: [], typedTrigger: '', notes: '', ...fields }), NOW);

test('spellings that differ in case, spacing or composition are one trigger', () => {
  const triggers = ['Crowds', 'crowds ', ' ', 'Loud  café', 'loud cafe\u0301'];

  expect(dedupeTriggers(triggers)).toEqual(['Crowds', 'Loud café']);
});

test('a trigger counts once a flare, under its earliest spelling', () => {
  const flares = [
    createItem({ triggers: ['Heat', 'crowds ', 'CROWDS'] }),
    createItem({ start: '2027-01-01T10:00', triggers: ['Crowds'] }),
    createItem(),
  ];

  expect(countTriggers(flares)).toMatchObject([
    { name: 'Crowds', flareCount: 2 },
    { name: 'Heat', flareCount: 1 },
  ]);
});

test('suggestions contain the typed text and omit chosen triggers', () => {
  const triggerCounts = countTriggers([createItem({ triggers: ['Short sleep', 'Broken sleep', 'Heat'] })]);

  expect(suggestTriggers(triggerCounts, ['broken sleep'], ' SLE')).toEqual(['Short sleep']);
});

test.each([
  ['end', 'endBeforeStart', { end: '2027-02-05T09:59' }],
  ['end', 'endInFuture', { end: '2027-02-09T09:31' }],
  ['start', 'startInFuture', { start: '2027-02-09T09:31' }],
  ['severity', 'severityRequired', { severity: null }],
  [
    'triggers',
    'tooManyTriggers',
    { triggers: Array.from({ length: 30 }, (_, index) => `t${index}`), typedTrigger: 'x' },
  ],
])('%s gets the error %s', (fieldName, errorName, fields) => {
  expect(validate(fields)[fieldName].key).toBe(`flares.errors.${errorName}`);
});

test('a trigger over the length limit is an error', () => {
  expect(validate({ typedTrigger: 'x'.repeat(61) }).triggers).toMatchObject({
    key: 'validation.tooLong',
    count: 1,
  });
});

test('a flare may end in the minute that it starts', () => {
  expect(Object.values(validate({ end: '2027-02-05T10:00' })).filter(Boolean)).toEqual([]);
});

test('a flare before dayStartTime belongs to the previous date', () => {
  const flare = createFlare({ id: 'a', now: new Date('2027-02-09T02:00'), dayStartTime: '04:00' });

  expect(flare.startDate).toBe('2027-02-08');
});

test('ending a flare whose start is after now gives it no negative length', () => {
  const flare = createItem({ start: '2027-02-09T09:35' });

  expect(endFlare(flare, NOW).end).toBe(flare.start);
});

test('an ongoing flare reaches today', () => {
  expect(getFlareDates(createItem(), TODAY)).toEqual({ startDate: '2027-02-05', endDate: TODAY });
});

test('stored dates win over the instants', () => {
  const flare = createItem({ end: '2027-02-06T10:00', startDate: '2027-02-06', endDate: '2027-02-07' });

  expect(getFlareDates(flare, TODAY)).toEqual({ startDate: '2027-02-06', endDate: '2027-02-07' });
});

test.each([
  ['2027-02-04', 0],
  ['2027-02-05', 1],
  ['2027-02-07', 1],
  ['2027-02-08', 0],
])('%s overlaps %i flares from 02-05 to 02-07', (date, expectedCount) => {
  const flares = [createItem({ end: '2027-02-07T10:00' })];

  expect(listFlaresInPeriod(flares, { startDate: date, endDate: date }, TODAY)).toHaveLength(expectedCount);
});
