import { findOverspend, findRunningSession, readTimer, setTimer, startSession } from './focusSessions';
import { createTask } from './tasks';

const createTime = (timeOfDay, date = '2027-02-09') => new Date(`${date}T${timeOfDay}`);
const SESSION = { id: 'session', taskId: 'task', startedAt: createTime('22:00').toISOString() };
const buildTask = (fields) => createTask({ id: 'task', now: new Date(0), ...fields });
const NEXT_MORNING = createTime('09:59', '2027-02-10');

test('a session keeps running over rollover', () => {
  expect(findRunningSession([SESSION], [buildTask()], NEXT_MORNING).session).toBe(SESSION);
});

test.each([
  ['it has ended', { endedAt: SESSION.startedAt }, {}],
  ['it started 12 hours ago', { startedAt: createTime('21:59').toISOString() }, {}],
  ['its task is deleted', {}, { id: 'other' }],
  ['its task is done', {}, { status: 'done' }],
  ['its routine was done and has reopened', {}, { recurrence: 'daily', lastDoneDate: '2027-02-09' }],
])('a session is not running when %s', (_name, sessionFields, taskFields) => {
  expect(
    findRunningSession([{ ...SESSION, ...sessionFields }], [buildTask(taskFields)], NEXT_MORNING),
  ).toBeUndefined();
});

test('an open session is not running once a later one has ended', () => {
  const laterTime = createTime('22:30').toISOString();
  const laterSession = { ...SESSION, id: 'later', startedAt: laterTime, endedAt: laterTime };

  expect(findRunningSession([SESSION, laterSession], [buildTask()], NEXT_MORNING)).toBeUndefined();
});

test('starting a session ends the open one', () => {
  const changes = startSession({
    taskId: 'next',
    sessions: [SESSION],
    uniqueId: 'new',
    today: '2027-02-10',
    now: NEXT_MORNING,
  });

  expect(changes).toMatchObject([
    { id: 'session', data: { endedAt: NEXT_MORNING.toISOString() } },
    { id: '2027-02-10:new', data: { taskId: 'next' } },
  ]);
});

test.each([
  ['21:00:00', 10, 1],
  ['22:00:00', 10, 1],
  ['22:07:30', 3, 0.25],
  ['22:10:00', 0, 0],
  ['23:30:00', 0, 0],
])(
  'at %s a 10-minute timer from 22:00 has %i minutes left',
  (timeOfDay, remainingMinutes, remainingFraction) => {
    const { data } = setTimer(SESSION, 10, createTime('22:00'));

    expect(readTimer(data, createTime(timeOfDay))).toEqual({ remainingMinutes, remainingFraction });
  },
);

test('a timer keeps its length when the clocks change', () => {
  const { data } = setTimer(SESSION, 25, new Date('2027-03-14T01:50:00-06:00'));

  expect(data.timerEndsAt).toBe('2027-03-14T08:15:00.000Z');
});

test.each([
  ['more than remains', {}, 4, { loadCost: 3, remainingLoad: 2 }],
  ['exactly what remains', {}, 5, null],
  ['anything in an unknown zone', {}, undefined, null],
  ['nothing, as an essential', { recurrence: 'daily', isEssential: true }, 0, null],
])('findOverspend for a task that costs %s', (_name, fields, loadBudget, expectedResult) => {
  expect(findOverspend(buildTask({ load: 'high', ...fields }), loadBudget, [{ loadCost: 2 }])).toEqual(
    expectedResult,
  );
});
