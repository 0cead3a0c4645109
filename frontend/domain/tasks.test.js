import { restoreSteps } from './steps';
import {
  completeTask,
  createTask,
  getLoadCost,
  listPastDueTasks,
  normalizeTask,
  reopenWithoutCompletion,
  skipOccurrence,
  validateTask,
} from './tasks';

const TODAY = '2027-02-09';
const NOW = new Date(`${TODAY}T09:00`);
const STEPS = [
  { text: 'Find a towel', done: true },
  { text: 'Run the water', done: false },
];
const buildTask = (fields) => createTask({ id: 'task', now: NOW, title: 'Shower', ...fields });
const buildRoutine = (fields) => buildTask({ recurrence: 'daily', dueDate: TODAY, ...fields });

test('an essential’s completion costs nothing and is marked', () => {
  const [completion] = completeTask(buildRoutine({ isEssential: true, load: 'high' }), TODAY, NOW);

  expect(completion.data).toMatchObject({ loadCost: 0, isEssential: true });
});

test('a task that stops recurring is no longer essential', () => {
  expect(getLoadCost(buildTask({ isEssential: true }))).toBe(1);
});

test.each([
  ['daily', [false, false]],
  ['none', [true, false]],
])('completing a task with recurrence %s leaves its steps done=%j', (recurrence, expectedFlags) => {
  const [, change] = completeTask(buildRoutine({ recurrence, steps: STEPS }), TODAY, NOW);

  expect(change.data.steps.map(({ done }) => done)).toEqual(expectedFlags);
});

test('restoring steps leaves one that was reworded since', () => {
  const steps = [{ text: 'Find two towels', done: false }];

  expect(restoreSteps(steps, STEPS)).toEqual(steps);
});

test('skipping moves the due date and leaves lastDoneDate', () => {
  expect(skipOccurrence(buildRoutine({ lastDoneDate: '2027-02-01' }), TODAY)).toMatchObject({
    dueDate: '2027-02-10',
    lastDoneDate: '2027-02-01',
  });
});

test('only open one-off tasks are past due', () => {
  const tasks = [
    buildTask({ id: 'past', dueDate: '2027-02-08' }),
    buildTask({ dueDate: TODAY }),
    buildTask(),
    buildTask({ dueDate: '2027-02-08', status: 'done' }),
    buildRoutine({ dueDate: '2027-02-08' }),
  ];

  expect(listPastDueTasks(tasks, TODAY)).toMatchObject([{ id: 'past' }]);
});

test.each([
  [
    'keeps dayOfMonth on a short month’s last day',
    { recurrence: 'monthly', dayOfMonth: 31, dueDate: '2027-02-28' },
    { dayOfMonth: 31, dueDate: '2027-02-28' },
  ],
  [
    'takes a missing dayOfMonth from the date',
    { recurrence: 'monthly', dueDate: '2027-03-31' },
    { dayOfMonth: 31 },
  ],
  [
    'stores a typed interval as a number',
    { recurrence: 'interval', intervalDays: ' 3' },
    { intervalDays: 3 },
  ],
  ['drops the field of another recurrence', { intervalDays: 'x' }, { intervalDays: undefined }],
  [
    'does not make a task done today due today',
    { dueDate: null, lastDoneDate: TODAY },
    { dueDate: '2027-02-10' },
  ],
  [
    'trims steps and drops blank ones',
    { steps: [{ text: ' ' }, { text: ' Dry ' }] },
    { steps: [{ text: 'Dry' }] },
  ],
])('normalizeTask %s', (_name, fields, expectedFields) => {
  expect(normalizeTask(buildRoutine(fields), TODAY)).toMatchObject(expectedFields);
});

test.each([
  ...['', '0', '366', '1.5', '-2', 'two'].map((intervalDays) => ({ recurrence: 'interval', intervalDays })),
  { recurrence: 'monthly', dayOfMonth: '32' },
  { recurrence: 'daysOfWeek', daysOfWeek: [] },
])('%j is not a valid recurrence', (fields) => {
  expect(validateTask(buildTask(fields)).recurrence).not.toBeNull();
});

test('a step over the length limit is an error', () => {
  expect(validateTask(buildTask({ steps: [{ text: 'a'.repeat(501) }] })).steps).toMatchObject({ count: 1 });
});

test('a done task that is made to recur reopens', () => {
  const task = buildRoutine({ status: 'done', completedAt: NOW.toISOString() });

  expect(normalizeTask(task, TODAY)).toMatchObject({ status: 'open', completedAt: null });
});

test('a routine reopened without its completion is due today', () => {
  const task = buildRoutine({ lastDoneDate: TODAY, dueDate: '2027-02-10' });

  expect(reopenWithoutCompletion(task, TODAY)).toMatchObject([
    { data: { dueDate: TODAY, lastDoneDate: null } },
  ]);
});
