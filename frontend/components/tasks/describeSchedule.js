import { parseISO } from 'date-fns/parseISO';
import { WEEK_DAY_INDEXES, isRecurring } from '../../domain/recurrence';
import { formatRelativeDate } from '../../locales/formatDates';

function describeRecurrence({ recurrence, daysOfWeek = [], intervalDays = 1, dayOfMonth }, dueDate, t) {
  switch (recurrence) {
    case 'daysOfWeek':
      return WEEK_DAY_INDEXES.filter((dayIndex) => daysOfWeek.includes(dayIndex))
        .map((dayIndex) => t(`tasks.weekDays.${dayIndex}`))
        .join(', ');
    case 'interval':
      return t('tasks.everyInterval', { count: intervalDays });
    case 'monthly':
      return t('tasks.everyMonth', { count: dayOfMonth ?? parseISO(dueDate).getDate(), ordinal: true });
    default:
      return t(`tasks.recurrence.${recurrence}`);
  }
}

/** Returns the line under a task's title: its recurrence or its due date. It is empty when the task has neither. */
export function describeSchedule(task, today, t) {
  if (isRecurring(task)) return describeRecurrence(task, task.dueDate ?? today, t);
  if (!task.dueDate) return '';
  return task.dueDate < today
    ? t('tasks.pastDue')
    : t('tasks.due', { date: formatRelativeDate(task.dueDate, today) });
}
