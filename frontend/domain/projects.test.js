import {
  createMiniGoal,
  deleteProject,
  extendProject,
  shiftOpenMiniGoals,
  shiftProjectDates,
  summarizeProjects,
  validateProject,
} from './projects';

const TODAY = '2027-02-09';
const PROJECT = { id: 'project', title: 'Move house', start: '2027-02-01', end: '2027-03-10' };

const buildGoal = (id, fields) => ({
  id,
  projectId: 'project',
  title: id,
  due: '2027-03-10',
  done: false,
  ...fields,
});
const summarize = (records) =>
  summarizeProjects({ projects: [PROJECT], miniGoals: [], tasks: [], today: TODAY, ...records });

test('a project can start and end on one date', () => {
  expect(validateProject({ ...PROJECT, end: PROJECT.start })).toEqual({ title: null, end: null });
});

test('an end before the start is an error', () => {
  expect(validateProject({ ...PROJECT, end: '2027-01-31' }).end).toEqual({
    key: 'projectEditor.endBeforeStart',
  });
});

test('progress counts mini-goals and linked one-off tasks, and no routines', () => {
  const miniGoals = [buildGoal('a', { done: true }), buildGoal('b'), buildGoal('c', { projectId: 'other' })];
  const tasks = [
    { id: 'done', projectId: 'project', recurrence: 'none', status: 'done' },
    { id: 'routine', projectId: 'project', recurrence: 'daily', status: 'open' },
    { id: 'unlinked', recurrence: 'none', status: 'done' },
  ];

  expect(summarize({ miniGoals, tasks })).toMatchObject([{ doneCount: 2, totalCount: 3 }]);
});

test('a project past its end stays under way while a mini-goal is open', () => {
  const summaries = summarize({ miniGoals: [buildGoal('a')], today: '2027-04-01' });

  expect(summaries).toMatchObject([{ isFinished: false, isUnderWay: true }]);
});

test('unfinished projects come first by start, then finished ones, latest first', () => {
  const projects = [
    { id: 'oldest', start: '2026-01-01', end: '2026-02-01' },
    { id: 'future', start: '2027-05-01', end: '2027-06-01' },
    { id: 'recent', start: '2026-11-01', end: '2026-12-01' },
    PROJECT,
  ];

  const actualIds = summarize({ projects }).map(({ project }) => project.id);

  expect(actualIds).toEqual(['project', 'future', 'recent', 'oldest']);
});

test('moving a project across a clock change shifts only its open mini-goals', () => {
  const movedProject = shiftProjectDates(PROJECT, 7);

  const miniGoals = shiftOpenMiniGoals(
    [buildGoal('open'), buildGoal('reached', { done: true })],
    PROJECT,
    movedProject,
  );

  expect(miniGoals).toMatchObject([{ id: 'open', due: '2027-03-17' }]);
});

test('changing only the end shifts no mini-goal', () => {
  expect(shiftOpenMiniGoals([buildGoal('open')], PROJECT, { ...PROJECT, end: '2027-04-01' })).toEqual([]);
});

test.each([
  ['2027-01-20', { start: '2027-01-20', end: PROJECT.end }],
  ['2027-04-02', { start: PROJECT.start, end: '2027-04-02' }],
])('extending a project to %s changes one end', (date, expectedDates) => {
  expect(extendProject(PROJECT, date)).toMatchObject(expectedDates);
});

test.each([
  ['2026-12-01', PROJECT.start],
  [TODAY, '2027-02-16'],
  ['2027-03-09', PROJECT.end],
])('a mini-goal created on %s defaults to %s, within its project', (today, expectedDue) => {
  expect(createMiniGoal('goal', PROJECT, today).due).toBe(expectedDue);
});

test('deleting a project deletes its mini-goals', () => {
  expect(deleteProject(PROJECT, [buildGoal('a')])).toEqual([
    { type: 'project', id: 'project', deleted: true },
    { type: 'miniGoal', id: 'a', deleted: true },
  ]);
});
