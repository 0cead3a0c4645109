import { i18n } from '../../locales/i18n';
import { assertValidRecord } from '../../test/recordValidator';
import { buildTodoistCsv, encodeText, readTodoistSample } from '../../test/todoistFiles';
import { saveItem } from '../changes';
import { planTodoistImport } from './plan';
import { readTodoistRows } from './rows';

function planImport(text, today = '2027-03-10') {
  const options = { now: new Date(today), today, dateOrder: null, translate: i18n.t };
  return planTodoistImport(readTodoistRows(encodeText(text)), options);
}

const planEntries = (...lines) => planImport(buildTodoistCsv(...lines)).entries;
const listIds = ({ entries }) => entries.map(({ task }) => task.id);

test.each([12, 15])('F20: the file with %i columns gives the expected tasks', (columnCount) => {
  const { entries, skippedRows } = planImport(readTodoistSample(columnCount));

  expect(entries.map(({ task }) => task)).toMatchObject([
    {
      title: 'Renew passport, with photo',
      urgent: true,
      recurrence: 'none',
      dueDate: '2027-04-09',
      steps: [{ text: 'Find the old one', done: false }],
    },
    {
      title: 'Water the ferns',
      urgent: false,
      recurrence: 'weekly',
      dueDate: '2027-03-14',
      notes: 'Rain water is best',
    },
    { title: 'Café shift notes 🥄', urgent: false, recurrence: 'weekdays', dueDate: '2027-03-10' },
    { title: 'Book club', recurrence: 'none', dueDate: null, notes: 'Date in Todoist: every 3rd friday' },
  ]);
  expect(entries.flatMap(({ remarks }) => remarks)).toEqual([
    { code: 'unknownDate', text: 'every 3rd friday' },
  ]);
  expect(skippedRows).toEqual([]);
});

test('ids are the same for another layout on another day', () => {
  expect(listIds(planImport(readTodoistSample(15), '2027-06-01'))).toEqual(
    listIds(planImport(readTodoistSample(12))),
  );
});

test('tasks with one title stay separate', () => {
  const plan = planImport(buildTodoistCsv('task,Call', 'task,Call', 'section,Work', 'task,Call'));

  expect(new Set(listIds(plan)).size).toBe(3);
});

test('subtasks of any depth become steps, and their details go to the notes', () => {
  const [{ task }] = planEntries('task,Move,1', 'task,Pack,2,9 Apr,,Books first', 'task,Buy tape,3');

  expect(task.steps.map(({ text }) => text)).toEqual(['Pack', 'Buy tape']);
  expect(task.notes).toBe('Pack: Books first, 9 Apr');
});

test('subtasks without a parent become tasks', () => {
  expect(planEntries('task,Pack,2', 'task,Label,2').map(({ task }) => task.title)).toEqual(['Pack', 'Label']);
});

test('a deadline is the due date of a task without a date', () => {
  expect(planEntries('task,Tax,1,,2027-04-15')).toMatchObject([{ task: { dueDate: '2027-04-15' } }]);
});

test('a deadline beside a date goes to the notes', () => {
  const [{ task }] = planEntries('task,Tax,1,9 Apr,15 Apr');

  expect(task).toMatchObject({ dueDate: '2027-04-09', notes: 'Deadline in Todoist: 15 Apr' });
});

test('rows that are not tasks are listed with their row numbers', () => {
  const { skippedRows } = planImport(buildTodoistCsv('note,About', 'task,Pack', 'tsak,Label'));

  expect(skippedRows).toMatchObject([
    { rowNumber: 2, content: 'About' },
    { rowNumber: 4, content: 'Label' },
  ]);
});

test('steps over the limit go to the notes', () => {
  const subtasks = Array.from({ length: 101 }, (_, index) => `task,Step ${index + 1},2`);

  const [{ task, remarks }] = planEntries('task,Move,1', ...subtasks);

  expect(task.notes).toBe('Step 101');
  expect(remarks).toEqual([{ code: 'extraSteps', limit: 100 }]);
});

test('text over a limit is shortened to a valid record, and reported', () => {
  const [{ task, remarks }] = planEntries(`task,${'🥄'.repeat(600)},1,,,${'a'.repeat(10_001)}`);

  assertValidRecord({ ...saveItem('task', task), updatedAt: task.createdAt, deleted: false });
  expect(task.title).toBe(`${'🥄'.repeat(249)}…`);
  expect(remarks.map(({ limit }) => limit)).toEqual([500, 10_000]);
});
