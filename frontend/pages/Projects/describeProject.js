import { formatDate } from '../../locales/formatDates';

/** Formats date as a day and month, with the year when it is not today's. */
export function formatProjectDate(date, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}

export function describeDates({ start, end }, today, t) {
  return t('projects.range', { start: formatProjectDate(start, today), end: formatProjectDate(end, today) });
}

/** Returns null for a project that has nothing to count. */
export function describeProgress({ doneCount, totalCount, isFinished }, t) {
  if (isFinished) return t('projects.finished');
  if (totalCount === 0) return null;
  return t(doneCount > 0 ? 'projects.progress' : 'projects.planned', { doneCount, totalCount });
}
