import { getFirstDueDate, getNextDueDate, isRoutineDue } from './recurrence';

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
