import { getTaskState, groupByQuadrant, listCompletedTasks, listOpenTasks, searchTasks } from './matrix';
import { createTask } from './tasks';

const TODAY = '2027-02-09';
const SATURDAY = '2027-02-13';

const buildItem = (id, fields) => createTask({ id, now: new Date(0), title: id, ...fields });
const listIds = (tasks) => tasks.map(({ id }) => id);

test.each([
  ['a one-off task with a future date', { dueDate: '2027-03-01' }, 'actionable'],
  ['a completed one-off task', { status: 'done' }, 'done'],
  [
    'a routine that is due',
    { recurrence: 'daily', dueDate: TODAY, lastDoneDate: '2027-02-08' },
    'actionable',
  ],
  ['a routine done today', { recurrence: 'daily', dueDate: '2027-02-10', lastDoneDate: TODAY }, 'done'],
  [
    'a routine done last week',
    { recurrence: 'weekly', dueDate: '2027-02-12', lastDoneDate: '2027-02-05' },
    'done',
  ],
  ['a routine that has not started', { recurrence: 'weekly', dueDate: '2027-02-12' }, 'upcoming'],
])('the state of %s', (_description, fields, expectedState) => {
  expect(getTaskState(buildItem('task', fields), TODAY)).toBe(expectedState);
});

test('a missed weekdays task is upcoming on a weekend, not done', () => {
  const task = buildItem('task', {
    recurrence: 'weekdays',
    dueDate: '2027-02-11',
    lastDoneDate: '2027-02-10',
  });

  expect(getTaskState(task, SATURDAY)).toBe('upcoming');
});

test('open tasks are ordered actionable, upcoming, done', () => {
  const tasks = [
    buildItem('done', { recurrence: 'daily', dueDate: '2027-02-10', lastDoneDate: TODAY }),
    buildItem('upcoming', { recurrence: 'weekly', dueDate: '2027-02-12' }),
    buildItem('undated'),
    buildItem('dated', { dueDate: '2027-06-01' }),
    buildItem('completed', { status: 'done' }),
  ];

  expect(listIds(listOpenTasks(tasks, TODAY))).toEqual(['dated', 'undated', 'upcoming', 'done']);
});

test('urgency and load decide the quadrant', () => {
  const tasks = [
    buildItem('a', { urgent: true }),
    buildItem('b', { urgent: true, load: 'high' }),
    buildItem('c'),
    buildItem('d', { load: 'high' }),
  ];

  expect(groupByQuadrant(tasks, TODAY)).toEqual({
    urgentLow: [tasks[0]],
    urgentHigh: [tasks[1]],
    notUrgentLow: [tasks[2]],
    notUrgentHigh: [tasks[3]],
  });
});

test('completed tasks are listed latest first', () => {
  const tasks = [
    buildItem('older', { status: 'done', completedAt: '2026-01-01T10:00:00.000Z' }),
    buildItem('open'),
    buildItem('newer', { status: 'done', completedAt: '2027-01-01T10:00:00.000Z' }),
  ];

  expect(listIds(listCompletedTasks(tasks))).toEqual(['newer', 'older']);
});

test.each([
  ['CAFE', ['cafe']],
  ["mum's", ['call']],
  ['notes shift', ['cafe']],
  ['birthday', ['call']],
  ['.*', []],
  ['  ', ['cafe', 'call']],
])('searching for "%s"', (query, expectedIds) => {
  const tasks = [
    buildItem('cafe', { title: 'Café shift notes' }),
    buildItem('call', { title: 'Mum’s call', notes: 'About the birthday' }),
  ];

  expect(listIds(searchTasks(tasks, query))).toEqual(expectedIds);
});
