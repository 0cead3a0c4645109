import { isRecurring, isRoutineDue } from './recurrence';
import { compareTasks } from './tasks';

const TOP_TASK_COUNT = 3;

export function listDueRoutines(tasks, date) {
  return tasks.filter((task) => isRoutineDue(task, date)).sort(compareTasks);
}

/** Returns the tasks that Today shows in zone, which is null when unknown. */
export function buildDayPlan(tasks, zone, today) {
  if (zone === 'Stop') return { routines: [], topTasks: [], deferredTasks: [] };
  const openTasks = tasks.filter((task) => task.status === 'open' && !isRecurring(task)).sort(compareTasks);
  const isFitting = (task) => zone !== 'Caution' || task.load === 'low';
  return {
    routines: listDueRoutines(tasks, today),
    topTasks: openTasks.filter(isFitting).slice(0, TOP_TASK_COUNT),
    deferredTasks: openTasks.filter((task) => task.urgent && !isFitting(task)),
  };
}

/** Returns what remains of loadBudget after completions, and never less than 0. */
export function computeRemainingLoad(loadBudget, completions) {
  return Math.max(0, loadBudget - completions.reduce((sum, { loadCost }) => sum + loadCost, 0));
}
