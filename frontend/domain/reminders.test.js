import { toDateString, toTimeOfDay } from './dates';
import { buildReminders, createSnooze, isReminderId } from './reminders';
import { USER_DEFAULTS } from './user';

const NOW = new Date('2027-02-09T09:30:00');

function buildTestReminders({ user, ...inputs } = {}) {
  return buildReminders({ user: { ...USER_DEFAULTS, ...user }, checkIns: [], now: NOW, ...inputs });
}

function listMorningTimesOn(date, reminders) {
  return reminders
    .filter(({ kind, at }) => kind === 'morning' && toDateString(new Date(at)) === date)
    .map(({ at }) => toTimeOfDay(new Date(at)));
}

test('each check-in time has one daily reminder', () => {
  expect(buildTestReminders()).toEqual([
    { id: 'check-in:morning', kind: 'morning', hours: 9, minutes: 0 },
    { id: 'check-in:midday', kind: 'midday', hours: 13, minutes: 0 },
    { id: 'check-in:evening', kind: 'evening', hours: 20, minutes: 0 },
  ]);
});

test('a mid-day check-in that is off has no reminder', () => {
  const user = { checkinTimes: { morning: '09:00', midday: null, evening: '20:00' } };
  expect(buildTestReminders({ user }).map(({ kind }) => kind)).toEqual(['morning', 'evening']);
});

test("another feature's notification id is not a reminder id", () => {
  expect(isReminderId('focus-timer')).toBe(false);
});

describe('after an early check-in', () => {
  const checkIns = [{ kind: 'morning', localDate: '2027-02-09' }];
  const now = new Date('2027-02-09T08:15:00');

  test('the next reminder of that kind is tomorrow', () => {
    const reminder = buildTestReminders({ checkIns, now }).find(({ kind }) => kind === 'morning');
    expect(new Date(reminder.at)).toEqual(new Date('2027-02-10T09:00:00'));
  });

  test('the other kinds keep their daily reminders', () => {
    const dailyReminders = buildTestReminders({ checkIns, now }).filter(({ at }) => !at);
    expect(dailyReminders.map(({ kind }) => kind)).toEqual(['midday', 'evening']);
  });

  test.each([
    ['once its time has passed', '2027-02-09T09:01:00'],
    ['on the next date', '2027-02-10T08:15:00'],
  ])('the daily reminder returns %s', (_name, time) => {
    expect(buildTestReminders({ checkIns, now: new Date(time) })).toEqual(buildTestReminders());
  });

  test('a reminder after midnight is skipped on the date that it belongs to', () => {
    const reminders = buildTestReminders({
      user: { dayStartTime: '04:00', checkinTimes: { morning: '12:00', evening: '01:00' } },
      checkIns: [{ kind: 'evening', localDate: '2027-02-09' }],
      now: new Date('2027-02-10T00:30:00'),
    });
    expect(new Date(reminders.find(({ kind }) => kind === 'evening').at)).toEqual(
      new Date('2027-02-11T01:00:00'),
    );
  });
});

describe('during a pause', () => {
  const pause = { isPaused: true, pausedUntil: '2027-02-15' };

  test('there is no reminder when the pause has no end', () => {
    expect(buildTestReminders({ user: { isPaused: true } })).toEqual([]);
  });

  test('the first reminder is on pausedUntil', () => {
    const instants = buildTestReminders({ user: pause }).map(({ at }) => at);
    expect(instants.sort()[0]).toBe(new Date('2027-02-15T09:00:00').toISOString());
  });

  test('the last reminder is 90 days after pausedUntil', () => {
    expect(toDateString(new Date(buildTestReminders({ user: pause }).at(-1).at))).toBe('2027-05-16');
  });

  test('the reminders have distinct ids and leave room within the iOS limit of 64', () => {
    expect(new Set(buildTestReminders({ user: pause }).map(({ id }) => id)).size).toBe(54);
  });

  test('a time before dayStartTime falls on the next calendar date', () => {
    const user = { ...pause, dayStartTime: '04:00', checkinTimes: { morning: '12:00', evening: '01:00' } };
    const firstEvening = buildTestReminders({ user }).find(({ kind }) => kind === 'evening');
    expect(new Date(firstEvening.at)).toEqual(new Date('2027-02-16T01:00:00'));
  });

  test('daily reminders return on pausedUntil', () => {
    const now = new Date('2027-02-15T00:00:00');
    expect(buildTestReminders({ user: pause, now })).toEqual(buildTestReminders());
  });

  test.each([
    ['2027-03-14', '09:30', '09:30'],
    ['2027-03-14', '02:30', '03:30'],
    ['2027-11-07', '09:30', '09:30'],
    ['2027-11-07', '01:30', '01:30'],
  ])('F17: on the clock change of %s, a reminder for %s comes once, at %s', (date, morning, expectedTime) => {
    const user = {
      isPaused: true,
      pausedUntil: `${date.slice(0, 8)}01`,
      checkinTimes: { morning, evening: '20:00' },
    };
    expect(listMorningTimesOn(date, buildTestReminders({ user }))).toEqual([expectedTime]);
  });
});

describe('a snooze', () => {
  const snooze = createSnooze('morning', NOW);

  test('adds one reminder 30 minutes later', () => {
    const at = new Date('2027-02-09T10:00:00').toISOString();
    expect(buildTestReminders({ snooze })).toContainEqual({ id: 'check-in:snooze', kind: 'morning', at });
  });

  test('ends at its time', () => {
    expect(buildTestReminders({ snooze, now: new Date(snooze.until) })).toEqual(buildTestReminders());
  });

  test('ends with a later check-in', () => {
    const checkIns = [{ at: new Date('2027-02-09T09:40:00').toISOString() }];
    expect(buildTestReminders({ snooze, checkIns })).toEqual(buildTestReminders());
  });
});
