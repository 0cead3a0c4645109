// Seeded property tests of the rules for dates, repeated in each of several time zones.
import vm from 'node:vm';
import * as fc from 'fast-check';
import { findCurrentCheckIn } from './checkIns';
import {
  countDaysBetween,
  formatTimeOfDay,
  getDayStart,
  getLocalDate,
  shiftDate,
  toDateString,
} from './dates';
import { getFirstDueDate, getNextDueDate, isRoutineDue } from './recurrence';
import { completeTask, createTask, undoCompletion } from './tasks';

// Each has its offset from UTC in minutes on 1 January 2027. Santiago and Nuuk change their clocks at midnight,
// and Lord Howe by 30 minutes.
const TIME_ZONES = [
  ['America/Chicago', -360],
  ['America/Santiago', -180],
  ['America/Nuuk', -120],
  ['Europe/Berlin', 60],
  ['Asia/Kathmandu', 345],
  ['Australia/Lord_Howe', 660],
  ['Pacific/Kiritimati', 840],
  ['Pacific/Pago_Pago', -660],
];
const RUN_OPTIONS = { seed: 20270209, numRuns: 100 };
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const FIRST_MS = Date.UTC(2027, 0, 1);
const DAY_COUNT = 731;

// Jest gives tests a copy of process.env. Only TZ on the real one changes what Date does.
const { env } = vm.runInThisContext('process');
const ORIGINAL_TIME_ZONE = env.TZ;

// The expected values are computed in UTC, without the code under test.
const toUtcDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);
const addUtcDays = (date, dayCount) => toUtcDate(Date.parse(date) + dayCount * DAY_MS);

function isExpectedOccurrence({ recurrence, daysOfWeek, intervalDays, dayOfMonth }, anchorDate, date) {
  const day = new Date(date);
  const dayCount = (day - new Date(anchorDate)) / DAY_MS;
  const isLastOfMonth = addUtcDays(date, 1).endsWith('-01');
  return {
    daily: true,
    weekdays: day.getUTCDay() % 6 !== 0,
    weekly: dayCount % 7 === 0,
    daysOfWeek: daysOfWeek?.includes(day.getUTCDay()),
    interval: dayCount % intervalDays === 0,
    monthly: day.getUTCDate() === dayOfMonth || (isLastOfMonth && dayOfMonth > day.getUTCDate()),
  }[recurrence];
}

const dates = fc.nat(DAY_COUNT).map((dayIndex) => toUtcDate(FIRST_MS + dayIndex * DAY_MS));
const dayStartTimes = fc.oneof(
  fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:15', '04:00', '23:30'),
  fc.record({ hours: fc.nat(23), minutes: fc.nat(59) }).map(formatTimeOfDay),
);
const rules = fc.oneof(
  fc.record({ recurrence: fc.constantFrom('daily', 'weekdays', 'weekly') }),
  fc.record({
    recurrence: fc.constant('daysOfWeek'),
    daysOfWeek: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  }),
  fc.record({ recurrence: fc.constant('interval'), intervalDays: fc.integer({ min: 1, max: 45 }) }),
  fc.record({
    recurrence: fc.constant('monthly'),
    dayOfMonth: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
  }),
);

/** Returns instants anywhere in two years, and as many within 3 hours of a clock change in the current time zone. */
function createInstants() {
  const hourTimes = Array.from({ length: DAY_COUNT * 24 }, (_, index) => FIRST_MS + index * 60 * MINUTE_MS);
  const getOffset = (timeMs) => new Date(timeMs).getTimezoneOffset();
  const changeTimes = hourTimes.filter((timeMs) => getOffset(timeMs) !== getOffset(timeMs - 60 * MINUTE_MS));
  return fc
    .tuple(
      fc.oneof(fc.constantFrom(...hourTimes), fc.constantFrom(FIRST_MS, ...changeTimes)),
      fc.integer({ min: -18, max: 18 }),
    )
    .map(([timeMs, stepCount]) => new Date(timeMs + stepCount * 10 * MINUTE_MS));
}

function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), RUN_OPTIONS);
}

afterAll(() => {
  env.TZ = ORIGINAL_TIME_ZONE;
});

describe.each(TIME_ZONES)('in %s', (timeZone, offsetMinutes) => {
  let instants;

  beforeAll(() => {
    env.TZ = timeZone;
    instants = createInstants();
  });

  test('Date uses the time zone', () => {
    expect(-new Date(FIRST_MS).getTimezoneOffset()).toBe(offsetMinutes);
  });

  test('an instant lies between the start of its date and the start of the next', () => {
    const predicate = (instant, dayStartTime) => {
      const date = getLocalDate(instant, dayStartTime);
      expect(getDayStart(date, dayStartTime).getTime()).toBeLessThanOrEqual(instant.getTime());
      expect(getDayStart(addUtcDays(date, 1), dayStartTime).getTime()).toBeGreaterThan(instant.getTime());
    };
    // The example is in Nuuk's skipped hour, which moves 23:30 past midnight.
    const examples = [[new Date('2027-03-28T01:10:00Z'), '23:30']];
    fc.assert(fc.property(instants, dayStartTimes, predicate), { ...RUN_OPTIONS, examples });
  });

  test('the date changes exactly at the day’s start', () => {
    assertProperty(instants, dayStartTimes, (instant, dayStartTime) => {
      const date = toDateString(instant);
      const startMs = getDayStart(date, dayStartTime).getTime();
      expect([startMs - 1, startMs].map((timeMs) => getLocalDate(timeMs, dayStartTime))).toEqual([
        addUtcDays(date, -1),
        date,
      ]);
    });
  });

  test('the default day is the calendar date', () => {
    const calendar = new Intl.DateTimeFormat('en-CA', { timeZone });
    assertProperty(instants, (instant) => {
      expect(getLocalDate(instant)).toBe(calendar.format(instant));
    });
  });

  test('a check-in sets the zone until the member’s date changes', () => {
    assertProperty(instants, dayStartTimes, fc.nat(26 * 60), (instant, dayStartTime, minuteCount) => {
      const checkIn = { at: instant.toISOString(), selectedZone: 'Stop' };
      const today = getLocalDate(instant.getTime() + minuteCount * MINUTE_MS, dayStartTime);
      const isSameDay = today === getLocalDate(instant, dayStartTime);
      expect(findCurrentCheckIn([checkIn], today, dayStartTime)).toBe(isSameDay ? checkIn : undefined);
    });
  });

  test('shifting and counting dates ignore clock changes', () => {
    assertProperty(dates, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
      const expectedDate = addUtcDays(date, dayCount);
      expect([shiftDate(date, dayCount), countDaysBetween(date, expectedDate)]).toEqual([
        expectedDate,
        dayCount,
      ]);
    });
  });

  test('the next due date is the first occurrence after the due date and the completion', () => {
    assertProperty(rules, dates, fc.integer({ min: -10, max: 70 }), (rule, startDate, lateDayCount) => {
      const dueDate = getFirstDueDate(rule, startDate);
      let expectedDate = addUtcDays(dueDate, Math.max(0, lateDayCount) + 1);
      while (!isExpectedOccurrence(rule, dueDate, expectedDate)) expectedDate = addUtcDays(expectedDate, 1);
      expect(getNextDueDate({ ...rule, dueDate }, addUtcDays(dueDate, lateDayCount))).toBe(expectedDate);
    });
  });

  test('a completed routine is not due again on that date or the one before', () => {
    assertProperty(rules, instants, dayStartTimes, (rule, now, dayStartTime) => {
      const today = getLocalDate(now, dayStartTime);
      const task = createTask({ id: 'task', now, ...rule, dueDate: getFirstDueDate(rule, today) });
      const [, { data: completedTask }] = completeTask(task, today, now);
      expect([today, addUtcDays(today, -1)].some((date) => isRoutineDue(completedTask, date))).toBe(false);
    });
  });

  test('undoing a completion restores the due date', () => {
    assertProperty(rules, dates, instants, dayStartTimes, (rule, startDate, now, dayStartTime) => {
      const task = createTask({ id: 'task', now, ...rule, dueDate: getFirstDueDate(rule, startDate) });
      const [completion, completedTask] = completeTask(task, getLocalDate(now, dayStartTime), now);
      const [reopenedTask] = undoCompletion(completion.data, completedTask.data);
      expect(reopenedTask.data).toMatchObject({ dueDate: task.dueDate, lastDoneDate: null });
    });
  });
});
