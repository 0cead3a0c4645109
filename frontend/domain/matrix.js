import { saveItem } from './changes';
import { isRecurring, isRoutineDue } from './recurrence';
import { compareValues } from './sorting';
import { compareTasks, isTaskDone } from './tasks';

const PREVIEW_TASK_COUNT = 3;

/** In reading order. `fields` are the task fields that put a task in the quadrant. */
export const QUADRANTS = [
  { id: 'urgentLow', fields: { urgent: true, load: 'low' } },
  { id: 'urgentHigh', fields: { urgent: true, load: 'high' } },
  { id: 'notUrgentLow', fields: { urgent: false, load: 'low' } },
  { id: 'notUrgentHigh', fields: { urgent: false, load: 'high' } },
];

export function getTaskQuadrant(task) {
  return QUADRANTS.find(({ fields }) => fields.urgent === task.urgent && fields.load === task.load);
}

/** Returns 'actionable', 'upcoming' (a routine that is not due) or 'done' (for a routine, until its next occurrence). */
export function getTaskState(task, today) {
  if (isTaskDone(task, today)) return 'done';
  if (!isRecurring(task) || isRoutineDue(task, today)) return 'actionable';
  return task.lastDoneDate && task.dueDate > today ? 'done' : 'upcoming';
}

/** Returns the tasks whose status is open: actionable ones, then upcoming routines, then done routines. */
export function listOpenTasks(tasks, today) {
  const tasksByState = { actionable: [], upcoming: [], done: [] };
  for (const task of tasks) {
    if (task.status === 'open') tasksByState[getTaskState(task, today)].push(task);
  }
  return Object.values(tasksByState).flatMap((stateTasks) => stateTasks.sort(compareTasks));
}

/** Returns the completed one-off tasks, latest first. */
export function listCompletedTasks(tasks) {
  return tasks
    .filter(({ status }) => status === 'done')
    .sort((left, right) => compareValues(right.completedAt ?? '', left.completedAt ?? ''));
}

/** Returns an object of quadrant id to its tasks, in the order of listOpenTasks. */
export function groupByQuadrant(tasks, today) {
  const tasksByQuadrant = Object.fromEntries(QUADRANTS.map(({ id }) => [id, []]));
  for (const task of listOpenTasks(tasks, today)) tasksByQuadrant[getTaskQuadrant(task).id].push(task);
  return tasksByQuadrant;
}

/** Returns those of a quadrant's ordered tasks that the matrix shows. */
export function listPreviewTasks(tasks, today) {
  return tasks.slice(0, PREVIEW_TASK_COUNT).filter((task) => getTaskState(task, today) !== 'done');
}

export function moveTask(task, quadrant) {
  return [saveItem('task', { ...task, ...quadrant.fields })];
}

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Returns the tasks whose title or notes contain every word of query, ignoring case, accents and apostrophes. */
export function searchTasks(tasks, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return tasks;
  return tasks.filter(({ title, notes = '' }) => {
    const text = normalizeText(`${title} ${notes}`);
    return words.every((word) => text.includes(word));
  });
}
