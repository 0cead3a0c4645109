import { parseSchedule } from './schedule';

// A Wednesday.
const TODAY = '2027-03-10';

function parseText(text, { language = 'en', dateOrder = null } = {}) {
  return parseSchedule({ text, language }, { today: TODAY, dateOrder });
}

test.each([
  ['9 Apr', '2027-04-09'],
  ['9 Jan', '2027-01-09'],
  ['April 9th, 2028', '2028-04-09'],
  ['Fri 9 Apr', '2027-04-09'],
  ['3 Sept', '2027-09-03'],
  ['09-Apr-28', '2028-04-09'],
  ['2027-04-09', '2027-04-09'],
  ['13/04/2027', '2027-04-13'],
  ['4/13/27', '2027-04-13'],
  ['05.05.2027', '2027-05-05'],
  ['Tomorrow', '2027-03-11'],
  ['friday', '2027-03-12'],
  ['in 2 weeks', '2027-03-24'],
])('"%s" is due on %s', (text, dueDate) => {
  expect(parseText(text)).toEqual({ fields: { dueDate } });
});

test.each([
  ['every day', { recurrence: 'daily', dueDate: TODAY }],
  ['daily', { recurrence: 'daily', dueDate: TODAY }],
  ['every weekday', { recurrence: 'weekdays', dueDate: TODAY }],
  ['every week', { recurrence: 'weekly', dueDate: TODAY }],
  ['every Tues', { recurrence: 'weekly', dueDate: '2027-03-16' }],
  ['every mon, wed', { recurrence: 'daysOfWeek', daysOfWeek: [1, 3], dueDate: TODAY }],
  ['every Saturday and Thursday', { recurrence: 'daysOfWeek', daysOfWeek: [4, 6], dueDate: '2027-03-11' }],
  ['every 3 days', { recurrence: 'interval', intervalDays: 3, dueDate: TODAY }],
  ['every! 2 weeks', { recurrence: 'interval', intervalDays: 14, dueDate: TODAY }],
  ['every other day', { recurrence: 'interval', intervalDays: 2, dueDate: TODAY }],
  ['every other fri', { recurrence: 'interval', intervalDays: 14, dueDate: '2027-03-12' }],
  ['every month', { recurrence: 'monthly', dayOfMonth: 10, dueDate: TODAY }],
  ['every 15th', { recurrence: 'monthly', dayOfMonth: 15, dueDate: '2027-03-15' }],
  ['every month on the 1st', { recurrence: 'monthly', dayOfMonth: 1, dueDate: '2027-04-01' }],
  ['every last day', { recurrence: 'monthly', dayOfMonth: 31, dueDate: '2027-03-31' }],
  ['every 3 days starting 9 Apr', { recurrence: 'interval', intervalDays: 3, dueDate: '2027-04-09' }],
])('"%s" repeats', (text, fields) => {
  expect(parseText(text)).toEqual({ fields });
});

test.each([
  'every 3rd friday',
  'every year',
  'every 2 months',
  'every 0 days',
  'every 400 days',
  'every 32nd',
  'every day until 9 Apr',
  'next friday',
  '31 Feb',
  'Apr-27',
  'April 2028',
  '46486',
  'constructor',
])('"%s" sets nothing and is reported', (text) => {
  expect(parseText(text)).toEqual({ problem: 'unknownDate' });
});

test.each(['9 Apr 14:30', '9 Apr at 2pm', '9 Apr 2:30 PM', '2027-04-09T14:30:00'])(
  '"%s" keeps its date and reports its time',
  (text) => {
    expect(parseText(text)).toEqual({ fields: { dueDate: '2027-04-09' }, problem: 'timeOfDay' });
  },
);

test('a date with two readings is not guessed', () => {
  expect(parseText('04/09/2027')).toEqual({ problem: 'ambiguousDate' });
});

test.each([
  ['dayFirst', '2027-09-04'],
  ['monthFirst', '2027-04-09'],
])('dateOrder %s resolves a date with two readings', (dateOrder, dueDate) => {
  expect(parseText('04/09/2027', { dateOrder })).toEqual({ fields: { dueDate } });
});

test('words in another language are not read as English', () => {
  expect(parseText('mar 9', { language: 'es' })).toEqual({ problem: 'unknownDate' });
});

test('digits are read in any language', () => {
  expect(parseText('2027-04-09', { language: 'de' })).toEqual({ fields: { dueDate: '2027-04-09' } });
});
