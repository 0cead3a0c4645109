import { getFirstDueDate, getNextDueDate, isRoutineDue, resolveDayOfMonth } from './recurrence';

test('F1: a missed weekly task is still due', () => {
  expect(isRoutineDue({ recurrence: 'weekly', status: 'open', dueDate: '2027-02-08' }, '2027-02-10')).toBe(
    true,
  );
});

test.each([
  ['F2', 'daily', '2027-02-09', '2027-02-12', '2027-02-13'],
  ['F2', 'weekdays', '2027-02-09', '2027-02-12', '2027-02-15'],
  ['F3', 'weekly', '2027-02-08', '2027-02-10', '2027-02-15'],
  ['early completion', 'weekly', '2027-02-15', '2027-02-10', '2027-02-22'],
  ['clock change', 'daily', '2027-03-14', '2027-03-14', '2027-03-15'],
])(
  '%s: a %s task due %s and completed %s is next due %s',
  (_name, recurrence, dueDate, completionDate, expectedDate) => {
    expect(getNextDueDate({ recurrence, dueDate }, completionDate)).toBe(expectedDate);
  },
);

test('a weekdays task created on a Saturday is first due on Monday', () => {
  expect(getFirstDueDate({ recurrence: 'weekdays' }, '2027-02-13')).toBe('2027-02-15');
});

test('a missed weekdays task is not shown on a weekend', () => {
  expect(isRoutineDue({ recurrence: 'weekdays', status: 'open', dueDate: '2027-02-12' }, '2027-02-13')).toBe(
    false,
  );
});

test.each([
  [{ recurrence: 'daysOfWeek', daysOfWeek: [1, 4] }, ['2027-02-08', '2027-02-11', '2027-02-15']],
  [{ recurrence: 'interval', intervalDays: 3 }, ['2027-02-26', '2027-03-01', '2027-03-04']],
  [{ recurrence: 'monthly', dayOfMonth: 31 }, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  [{ recurrence: 'monthly', dayOfMonth: 30 }, ['2028-01-30', '2028-02-29', '2028-03-30']],
])('%j falls on %j', (rule, dates) => {
  const nextDates = dates.slice(0, -1).map((dueDate) => getNextDueDate({ ...rule, dueDate }, dueDate));

  expect(nextDates).toEqual(dates.slice(1));
});

test('a late completion keeps the phase of an interval', () => {
  expect(
    getNextDueDate({ recurrence: 'interval', intervalDays: 3, dueDate: '2027-02-01' }, '2027-02-08'),
  ).toBe('2027-02-10');
});

test.each([
  [31, '2027-02-28', 31],
  [31, '2027-02-27', 27],
  [31, '2027-03-30', 30],
  [15, '2027-02-28', 28],
])('dayOfMonth %i moved to %s becomes %i', (dayOfMonth, date, expectedDay) => {
  expect(resolveDayOfMonth(dayOfMonth, date)).toBe(expectedDay);
});
