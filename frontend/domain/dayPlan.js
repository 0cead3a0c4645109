import { isRecurring, isRoutineDue } from './recurrence';
import { sortByField } from './sorting';
import { compareTasks, isEssentialTask } from './tasks';

const TOP_TASK_COUNT = 3;

/** Returns the recurring tasks due on date, essentials first. During a pause only essentials are due. */
export function listDueRoutines(tasks, date, isPaused = false) {
  const routines = tasks.filter((task) => isRoutineDue(task, date)).sort(compareTasks);
  const essentials = routines.filter(isEssentialTask);
  return isPaused ? essentials : [...essentials, ...routines.filter((task) => !isEssentialTask(task))];
}

/** Returns the essentials that are due or done on date, in an order that completing one does not change. */
export function listEssentials(tasks, date) {
  const isListed = (task) =>
    isEssentialTask(task) && (isRoutineDue(task, date) || task.lastDoneDate === date);
  return sortByField(tasks.filter(isListed), 'title');
}

/** Drops the tasks that one of completions names. Another phone's later edit can leave such a task open. */
export function omitCompletedTasks(tasks, completions) {
  const completedIds = new Set(completions.map(({ taskId }) => taskId));
  return tasks.filter(({ id }) => !completedIds.has(id));
}

/** Returns the tasks that Today shows in zone, which is null when unknown. */
export function buildDayPlan(tasks, zone, today, isPaused = false) {
  if (zone === 'Stop') return { routines: [], topTasks: [], deferredTasks: [] };
  const openTasks = tasks.filter((task) => task.status === 'open' && !isRecurring(task)).sort(compareTasks);
  const isFitting = (task) => zone !== 'Caution' || task.load === 'low';
  return {
    routines: listDueRoutines(tasks, today, isPaused),
    topTasks: openTasks.filter(isFitting).slice(0, TOP_TASK_COUNT),
    deferredTasks: openTasks.filter((task) => task.urgent && !isFitting(task)),
  };
}

/** Returns what remains of loadBudget after completions, and never less than 0. */
export function computeRemainingLoad(loadBudget, completions) {
  return Math.max(0, loadBudget - completions.reduce((sum, { loadCost }) => sum + loadCost, 0));
}
