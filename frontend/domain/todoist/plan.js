// Turns Todoist rows into tasks, and lists what could not be applied.
import MurmurHash3 from 'imurmurhash';
import { createTask } from '../tasks';
import { getLimits } from '../validation';
import { parseSchedule } from './schedule';

const URGENT_PRIORITY = 1;
const HASH_SEEDS = [1, 2];

/** Returns each top-level task row with its `section`, and the subtask and note rows below it as `children`. */
function groupRows(rows) {
  const groups = [];
  const skippedRows = [];
  let section = '';
  let group = null;
  for (const row of rows) {
    const isTask = row.type === 'task' && row.content !== '';
    if (row.type === 'section') {
      section = row.content;
      group = null;
    } else if (group && (row.type === 'note' || (isTask && row.indent > group.indent))) {
      group.children.push(row);
    } else if (isTask) {
      group = { ...row, section, children: [] };
      groups.push(group);
    } else if (row.type !== 'meta') {
      // The rows below belong to the skipped row, not to the task before it.
      group = null;
      skippedRows.push(row);
    }
  }
  return { groups, skippedRows };
}

/** Todoist exports no ids. These depend on section, title and repetition alone, so every import and phone agrees. */
function createTaskIds(groups) {
  const countsByKey = new Map();
  return groups.map(({ section, content }) => {
    const key = `${section}\n${content}`.normalize().replace(/\s+/g, ' ');
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    const hashes = HASH_SEEDS.map((seed) => new MurmurHash3(key, seed).result().toString(36));
    return ['todoist', ...hashes, countsByKey.get(key)].join('_');
  });
}

function shortenText(text, { maxLength }) {
  if (text.length <= maxLength) return text;
  // The second step drops half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Returns the schedule's `fields` and `remarks`. A deadline is the due date of a task that has no date. */
function planSchedule({ date, deadline }, options) {
  const source = date.text ? date : deadline;
  const { fields, problem } = parseSchedule(source, options);
  const remarks = problem ? [{ code: problem, text: source.text }] : [];
  if (date.text && deadline.text) remarks.push({ code: 'deadline', text: deadline.text });
  return { fields, remarks };
}

/** Returns the text that a child row adds to the notes. A step holds only a title, so its details go there. */
function describeChild(row, isStep) {
  if (row.type === 'note') return row.content;
  const details = [row.description, row.date.text, row.deadline.text].filter(Boolean);
  if (details.length > 0) return `${row.content}: ${details.join(', ')}`;
  return isStep ? '' : row.content;
}

function planTask(group, id, { translate, ...options }) {
  const limits = getLimits('task');
  const { fields, remarks } = planSchedule(group, options);
  const subtasks = group.children.filter(({ type }) => type === 'task');
  const stepRows = subtasks.slice(0, limits.steps.maxItems);
  const notes = [
    ...remarks.map(({ code, text }) =>
      translate(code === 'deadline' ? 'todoist.deadlineNote' : 'todoist.dateNote', { text }),
    ),
    group.description,
    ...group.children.map((row) => describeChild(row, stepRows.includes(row))),
  ]
    .filter(Boolean)
    .join('\n\n');

  if (subtasks.length > stepRows.length) remarks.push({ code: 'extraSteps', limit: stepRows.length });
  const fitText = (text, limit) => {
    if (text.length > limit.maxLength) remarks.push({ code: 'shortened', limit: limit.maxLength });
    return shortenText(text, limit);
  };
  const steps = stepRows.map((row) => ({ text: fitText(row.content, limits.steps.items.text), done: false }));
  const task = createTask({
    id,
    now: options.now,
    title: fitText(group.content, limits.title),
    urgent: group.priority === URGENT_PRIORITY,
    ...fields,
    ...(notes && { notes: fitText(notes, limits.notes) }),
    ...(steps.length > 0 && { steps }),
  });
  return { task, remarks };
}

/**
 * Returns `{ entries, skippedRows }`. An entry is `{ task, remarks }`, and a remark is `{ code, ...parameters }`.
 * @param options `{ now, today, dateOrder, translate }`
 */
export function planTodoistImport(rows, options) {
  const { groups, skippedRows } = groupRows(rows);
  const ids = createTaskIds(groups);
  const entries = groups.map((group, index) => {
    // Tasks sort by createdAt, so this keeps the file's order.
    const now = new Date(options.now.getTime() + index);
    return planTask(group, ids[index], { ...options, now });
  });
  return { entries, skippedRows };
}
