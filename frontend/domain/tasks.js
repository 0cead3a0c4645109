import { deleteItem, saveItem } from './changes';
import { getFirstDueDate, getNextDueDate, isRecurring } from './recurrence';
import { compareValues } from './sorting';
import { getLimits, validateText } from './validation';

const LOAD_COSTS = { low: 1, high: 3 };
const LAST_DATE = '9999-12-31';

export function createTask({ id, now, ...fields }) {
  const defaults = {
    title: '',
    urgent: false,
    load: 'low',
    recurrence: 'none',
    status: 'open',
    dueDate: null,
  };
  return { id, createdAt: now.toISOString(), ...defaults, ...fields };
}

export function getLoadCost(task) {
  return LOAD_COSTS[task.load];
}

/** Orders urgent tasks first, then by due date, then by creation. */
export function compareTasks(left, right) {
  return (
    Number(right.urgent) - Number(left.urgent) ||
    compareValues(left.dueDate ?? LAST_DATE, right.dueDate ?? LAST_DATE) ||
    compareValues(left.createdAt ?? '', right.createdAt ?? '') ||
    compareValues(left.id, right.id)
  );
}

/** Two phones that complete task on one localDate produce the same id. */
export function createCompletion(task, localDate, now) {
  return {
    id: `${task.id}:${localDate}`,
    taskId: task.id,
    title: task.title,
    localDate,
    at: now.toISOString(),
    loadCost: getLoadCost(task),
    previousDueDate: task.dueDate ?? null,
    previousLastDoneDate: task.lastDoneDate ?? null,
  };
}

/** Returns the changes that complete task on localDate. */
export function completeTask(task, localDate, now) {
  const completion = createCompletion(task, localDate, now);
  const progress = isRecurring(task)
    ? { dueDate: getNextDueDate(task, localDate) }
    : { status: 'done', completedAt: completion.at };
  return [
    saveItem('taskCompletion', completion),
    saveItem('task', { ...task, ...progress, lastDoneDate: localDate }),
  ];
}

/** Returns the changes that undo completion. task is undefined when it has been deleted. */
export function undoCompletion(completion, task) {
  const deletion = deleteItem('taskCompletion', completion.id);
  if (!task) return [deletion];
  const reopenedTask = {
    ...task,
    status: 'open',
    completedAt: null,
    dueDate: isRecurring(task) ? completion.previousDueDate : task.dueDate,
    lastDoneDate: completion.previousLastDoneDate,
  };
  return [saveItem('task', reopenedTask), deletion];
}

export function validateTask({ title, notes = '' }) {
  const limits = getLimits('task');
  return {
    title: validateText(title, limits.title, 'taskEditor.titleRequired'),
    notes: validateText(notes, limits.notes),
  };
}

/** Returns task as it is stored. A recurring task's dueDate is its first occurrence from the chosen date, or from today. */
export function normalizeTask(task, today) {
  const dueDate = isRecurring(task) ? getFirstDueDate(task, task.dueDate ?? today) : task.dueDate;
  return { ...task, title: task.title.trim(), dueDate };
}
