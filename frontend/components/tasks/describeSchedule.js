import { isRecurring } from '../../domain/recurrence';
import { formatRelativeDate } from '../../locales/formatDates';

/** Returns the line under a task's title: its recurrence or its due date. It is empty when the task has neither. */
export function describeSchedule(task, today, t) {
  if (isRecurring(task)) return t(`tasks.recurrence.${task.recurrence}`);
  if (!task.dueDate) return '';
  return task.dueDate < today
    ? t('tasks.pastDue')
    : t('tasks.due', { date: formatRelativeDate(task.dueDate, today) });
}
