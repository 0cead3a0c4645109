import {
  buildDayPlan,
  computeRemainingLoad,
  listDueRoutines,
  listEssentials,
  omitCompletedTasks,
} from './dayPlan';
import { createTask } from './tasks';

const TODAY = '2027-02-09';
const TASKS = [
  { id: 'undated' },
  { id: 'later', dueDate: '2027-03-01' },
  { id: 'soon', dueDate: '2027-02-10' },
  { id: 'heavy', urgent: true, load: 'high' },
  { id: 'done', urgent: true, status: 'done' },
  { id: 'routine', recurrence: 'daily', dueDate: TODAY },
].map((fields) => createTask({ now: new Date(0), ...fields }));

function listPlanIds(zone) {
  return Object.values(buildDayPlan(TASKS, zone, TODAY)).map((tasks) => tasks.map(({ id }) => id));
}

test.each([null, 'GO'])('zone %s shows routines and the top 3, urgent first, then by due date', (zone) => {
  expect(listPlanIds(zone)).toEqual([['routine'], ['heavy', 'soon', 'later'], []]);
});

test('Caution shows low-load tasks and defers urgent high-load ones', () => {
  expect(listPlanIds('Caution')).toEqual([['routine'], ['soon', 'later', 'undated'], ['heavy']]);
});

test('Stop shows no tasks', () => {
  expect(listPlanIds('Stop').flat()).toEqual([]);
});

test('the remaining load never goes below 0', () => {
  expect(computeRemainingLoad(4, [{ loadCost: 3 }, { loadCost: 3 }])).toBe(0);
});

describe('with essentials', () => {
  const routines = [
    { id: 'stretch', urgent: true },
    { id: 'meds', title: 'Meds', isEssential: true },
    { id: 'cat', title: 'Cat', isEssential: true, lastDoneDate: TODAY, dueDate: '2027-02-10' },
    { id: 'injection', isEssential: true, recurrence: 'weekly', dueDate: '2027-02-12' },
  ].map((fields) => createTask({ now: new Date(0), recurrence: 'daily', dueDate: TODAY, ...fields }));
  const listIds = (tasks) => tasks.map(({ id }) => id);

  test('they lead the routines', () => {
    expect(listIds(listDueRoutines(routines, TODAY))).toEqual(['meds', 'stretch']);
  });

  test('only they are due during a pause', () => {
    expect(listIds(listDueRoutines(routines, TODAY, true))).toEqual(['meds']);
  });

  test('those that are due or done today are listed', () => {
    expect(listIds(listEssentials(routines, TODAY))).toEqual(['cat', 'meds']);
  });
});

test('a task that a completion names is omitted, even while it is open', () => {
  const tasks = [{ id: 'meds' }, { id: 'stretch' }];

  expect(omitCompletedTasks(tasks, [{ taskId: 'meds' }])).toEqual([{ id: 'stretch' }]);
});
