import { deleteItem, saveItem } from './changes';
import { countDaysBetween, shiftDate } from './dates';
import { isRecurring } from './recurrence';
import { sortByField } from './sorting';
import { getLimits, validateText } from './validation';

const DEFAULT_DURATION_DAYS = 28;
const DEFAULT_MINI_GOAL_LEAD_DAYS = 7;

export function createProject(id, today) {
  return { id, title: '', start: today, end: shiftDate(today, DEFAULT_DURATION_DAYS) };
}

/** Returns the date within project that is nearest to date. */
export function clampToProject(date, { start, end }) {
  if (date < start) return start;
  return date > end ? end : date;
}

export function isWithinProject(date, project) {
  return clampToProject(date, project) === date;
}

export function createMiniGoal(id, project, today) {
  const due = clampToProject(shiftDate(today, DEFAULT_MINI_GOAL_LEAD_DAYS), project);
  return { id, projectId: project.id, title: '', due, done: false };
}

export function validateProject({ title, start, end }) {
  return {
    title: validateText(title, getLimits('project').title, 'projectEditor.titleRequired'),
    end: end < start ? { key: 'projectEditor.endBeforeStart' } : null,
  };
}

export function validateMiniGoal({ title }) {
  return { title: validateText(title, getLimits('miniGoal').title, 'miniGoalEditor.titleRequired') };
}

export function listMiniGoals(miniGoals, projectId) {
  return sortByField(
    miniGoals.filter((miniGoal) => miniGoal.projectId === projectId),
    'due',
  );
}

function summarizeProject(project, allMiniGoals, allTasks, today) {
  const miniGoals = listMiniGoals(allMiniGoals, project.id);
  const tasks = allTasks.filter(({ projectId }) => projectId === project.id);
  // A routine has no end, so it does not count towards progress.
  const oneOffTasks = tasks.filter((task) => !isRecurring(task));
  const totalCount = miniGoals.length + oneOffTasks.length;
  const doneCount =
    miniGoals.filter(({ done }) => done).length +
    oneOffTasks.filter(({ status }) => status === 'done').length;
  const isFinished = project.end < today && doneCount === totalCount;
  const isUnderWay = project.start <= today && !isFinished;
  return { project, miniGoals, tasks, doneCount, totalCount, isFinished, isUnderWay };
}

/**
 * Returns a `{ project, miniGoals, tasks, doneCount, totalCount, isFinished, isUnderWay }` for each project:
 * unfinished ones by start, then finished ones, latest first.
 */
export function summarizeProjects({ projects, miniGoals, tasks, today }) {
  const linkedTasks = tasks.filter(({ projectId }) => projectId);
  const summaries = sortByField(projects, 'start').map((project) =>
    summarizeProject(project, miniGoals, linkedTasks, today),
  );
  return [
    ...summaries.filter(({ isFinished }) => !isFinished),
    ...summaries.filter(({ isFinished }) => isFinished).reverse(),
  ];
}

export function shiftProjectDates({ start, end }, dayCount) {
  return { start: shiftDate(start, dayCount), end: shiftDate(end, dayCount) };
}

/** Returns the open miniGoals, each moved as far as the start moved from previousProject to project. */
export function shiftOpenMiniGoals(miniGoals, previousProject, project) {
  const dayCount = countDaysBetween(previousProject.start, project.start);
  if (dayCount === 0) return [];
  return miniGoals
    .filter(({ done }) => !done)
    .map((miniGoal) => ({ ...miniGoal, due: shiftDate(miniGoal.due, dayCount) }));
}

/** Returns project with its dates widened to include date. */
export function extendProject(project, date) {
  return {
    ...project,
    start: date < project.start ? date : project.start,
    end: date > project.end ? date : project.end,
  };
}

export function saveProject(project, miniGoals = []) {
  return [saveItem('project', { ...project, title: project.title.trim() }), ...miniGoals.map(saveMiniGoal)];
}

export function saveMiniGoal(miniGoal) {
  return saveItem('miniGoal', { ...miniGoal, title: miniGoal.title.trim() });
}

/** Tasks are not written: that could overwrite another phone's edit, and a projectId without a project means none. */
export function deleteProject(project, miniGoals) {
  return [deleteItem('project', project.id), ...miniGoals.map(({ id }) => deleteItem('miniGoal', id))];
}
