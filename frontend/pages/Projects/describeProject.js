import { formatDate } from '../../locales/formatDates';

export function isSameYear(leftDate, rightDate) {
  return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}

/** Formats date as a day and month, with the year when it is not today's. */
export function formatProjectDate(date, today) {
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
}

/** Names both years unless both dates are in today's. */
export function describeDates({ start, end }, today, t) {
  const patternName = isSameYear(start, today) && isSameYear(end, today) ? 'dayMonth' : 'dayMonthYear';
  return t('projects.range', { start: formatDate(start, patternName), end: formatDate(end, patternName) });
}

/** Returns null for a project that has nothing to count. */
export function describeProgress({ doneCount, totalCount, isFinished }, t) {
  if (isFinished) return t('projects.finished');
  if (totalCount === 0) return null;
  return t(doneCount > 0 ? 'projects.progress' : 'projects.planned', { doneCount, totalCount });
}
