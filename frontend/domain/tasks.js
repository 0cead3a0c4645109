import { deleteItem, saveItem } from './changes';
import { shiftDate } from './dates';
import { getFirstDueDate, getNextDueDate, isRecurring, resolveDayOfMonth } from './recurrence';
import { compareValues } from './sorting';
import { normalizeSteps, resetSteps, validateSteps } from './steps';
import { getLimits, validateText } from './validation';

const LOAD_COSTS = { low: 1, high: 3 };
const LAST_DATE = '9999-12-31';
const REOPENED_FIELDS = { status: 'open', completedAt: null };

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

/** Only a recurring task can be essential. */
export function isEssentialTask(task) {
  return Boolean(task.isEssential) && isRecurring(task);
}

export function getLoadCost(task) {
  return isEssentialTask(task) ? 0 : LOAD_COSTS[task.load];
}

/** Tells whether task needs no completion on date: it is done, or it recurs and was done on date or later. */
export function isTaskDone(task, date) {
  return task.status === 'done' || (isRecurring(task) && (task.lastDoneDate ?? '') >= date);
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

/** Two phones that complete a task on one localDate produce the same id. */
export function getCompletionId(taskId, localDate) {
  return `${taskId}:${localDate}`;
}

export function createCompletion(task, localDate, now) {
  return {
    id: getCompletionId(task.id, localDate),
    taskId: task.id,
    title: task.title,
    localDate,
    at: now.toISOString(),
    loadCost: getLoadCost(task),
    ...(isEssentialTask(task) && { isEssential: true }),
    previousDueDate: task.dueDate ?? null,
    previousLastDoneDate: task.lastDoneDate ?? null,
  };
}

/** Returns the changes that complete task on localDate. A recurring task's steps start over. */
export function completeTask(task, localDate, now) {
  const completion = createCompletion(task, localDate, now);
  const progress = isRecurring(task)
    ? { dueDate: getNextDueDate(task, localDate), steps: resetSteps(task.steps) }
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
    ...REOPENED_FIELDS,
    dueDate: isRecurring(task) ? completion.previousDueDate : task.dueDate,
    lastDoneDate: completion.previousLastDoneDate,
  };
  return [saveItem('task', reopenedTask), deletion];
}

/**
 * Returns the changes that reopen a task that has no taskCompletion for today: a one-off task from an earlier day,
 * whose history stays, or a routine whose completion was not stored or has not synced.
 */
export function reopenWithoutCompletion(task, today) {
  const fields = isRecurring(task) ? { dueDate: today, lastDoneDate: null } : REOPENED_FIELDS;
  return [saveItem('task', { ...task, ...fields })];
}

/** Returns a recurring task moved to its next occurrence. Nothing records that one was skipped. */
export function skipOccurrence(task, today) {
  return { ...task, dueDate: getNextDueDate(task, today), steps: resetSteps(task.steps) };
}

/** Returns the open one-off tasks whose dueDate is before today. */
export function listPastDueTasks(tasks, today) {
  return tasks.filter(
    (task) => task.status === 'open' && !isRecurring(task) && task.dueDate && task.dueDate < today,
  );
}

/** value is a number or typed text. It is undefined when the default applies. */
function validateWholeNumber(value, { minimum, maximum }) {
  const isValid = value === undefined || (/^\s*\d+\s*$/.test(value) && value >= minimum && value <= maximum);
  return isValid ? null : { key: 'taskEditor.wholeNumberInRange', minimum, maximum };
}

/** Validates the one field that the task's recurrence uses. */
export function validateRecurrence({ recurrence, daysOfWeek, intervalDays, dayOfMonth }) {
  const limits = getLimits('task');
  if (recurrence === 'interval') return validateWholeNumber(intervalDays, limits.intervalDays);
  if (recurrence === 'monthly') return validateWholeNumber(dayOfMonth, limits.dayOfMonth);
  return recurrence === 'daysOfWeek' && !daysOfWeek?.length ? { key: 'taskEditor.dayRequired' } : null;
}

export function validateTask(task) {
  const limits = getLimits('task');
  return {
    title: validateText(task.title, limits.title, 'taskEditor.titleRequired'),
    notes: validateText(task.notes ?? '', limits.notes),
    recurrence: validateRecurrence(task),
    steps: validateSteps(task.steps),
  };
}

/** Returns the recurrence's own field as it is stored, and the fields of other recurrences as undefined. */
function normalizeRecurrence({ recurrence, daysOfWeek, intervalDays, dayOfMonth }, startDate) {
  return {
    daysOfWeek: recurrence === 'daysOfWeek' ? daysOfWeek : undefined,
    intervalDays: recurrence === 'interval' ? Number(intervalDays ?? 1) : undefined,
    dayOfMonth:
      recurrence === 'monthly' ? Number(dayOfMonth ?? resolveDayOfMonth(undefined, startDate)) : undefined,
  };
}

/**
 * Returns a valid task as it is stored. A recurring task's dueDate is its first occurrence from the chosen date.
 * Without one it counts from today, or from tomorrow when the task was done today. A done task that is made to recur reopens.
 */
export function normalizeTask(task, today) {
  const startDate = task.dueDate ?? (task.lastDoneDate === today ? shiftDate(today, 1) : today);
  const normalizedTask = {
    ...task,
    ...normalizeRecurrence(task, startDate),
    title: task.title.trim(),
    isEssential: isEssentialTask(task) || undefined,
    steps: normalizeSteps(task.steps),
  };
  return isRecurring(task)
    ? {
        ...normalizedTask,
        ...(task.status === 'done' && REOPENED_FIELDS),
        dueDate: getFirstDueDate(normalizedTask, startDate),
      }
    : normalizedTask;
}
