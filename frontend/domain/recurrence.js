import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, shiftDate } from './dates';

/** The values of daysOfWeek, in which 0 is Sunday, from Monday to Sunday. */
export const WEEK_DAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];

/** Tells whether date is an occurrence. anchorDate is a known occurrence, which fixes the phase. */
function isOccurrence({ recurrence, daysOfWeek, intervalDays, dayOfMonth }, anchorDate, date) {
  const day = parseISO(date);
  const anchorDay = parseISO(anchorDate);
  switch (recurrence) {
    case 'weekdays':
      return !isWeekend(day);
    case 'weekly':
      return day.getDay() === anchorDay.getDay();
    case 'daysOfWeek':
      return (daysOfWeek?.length ? daysOfWeek : [anchorDay.getDay()]).includes(day.getDay());
    case 'interval':
      return countDaysBetween(anchorDate, date) % (intervalDays ?? 1) === 0;
    case 'monthly':
      return day.getDate() === Math.min(dayOfMonth ?? anchorDay.getDate(), getDaysInMonth(day));
    default:
      return true;
  }
}

function findOccurrence(task, anchorDate, startDate) {
  let date = startDate;
  while (!isOccurrence(task, anchorDate, date)) date = shiftDate(date, 1);
  return date;
}

/** Returns the dayOfMonth of a monthly task moved to date. A short month's last day keeps a later dayOfMonth. */
export function resolveDayOfMonth(dayOfMonth, date) {
  const day = parseISO(date);
  const isShortenedByMonth = dayOfMonth > day.getDate() && day.getDate() === getDaysInMonth(day);
  return isShortenedByMonth ? dayOfMonth : day.getDate();
}

export function isRecurring(task) {
  return task.recurrence !== 'none';
}

/** Returns the first occurrence on or after startDate. */
export function getFirstDueDate(task, startDate) {
  return findOccurrence(task, startDate, startDate);
}

/** Returns the first occurrence after both task.dueDate and completionDate. Missed ones never accumulate. */
export function getNextDueDate(task, completionDate) {
  const dueDate = task.dueDate ?? completionDate;
  return findOccurrence(task, dueDate, shiftDate(dueDate > completionDate ? dueDate : completionDate, 1));
}

/** Tells whether a recurring task is to be shown on date. A weekdays task never is on a weekend. */
export function isRoutineDue(task, date) {
  if (!isRecurring(task) || task.status !== 'open' || task.lastDoneDate === date) return false;
  if (task.recurrence === 'weekdays' && isWeekend(parseISO(date))) return false;
  return (task.dueDate ?? date) <= date;
}
