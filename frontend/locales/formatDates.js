import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween } from '../domain/dates';
import { i18n } from './i18n';

/** Formats a YYYY-MM-DD date with the pattern `dates.patterns.<patternName>`. */
export function formatDate(date, patternName) {
  return format(parseISO(date), i18n.t(`dates.patterns.${patternName}`));
}

/** Returns "today", "tomorrow", "yesterday", a weekday within the next week, or a date. */
export function formatRelativeDate(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t('dates.today');
  if (dayCount === 1) return i18n.t('dates.tomorrow');
  if (dayCount === -1) return i18n.t('dates.yesterday');
  if (dayCount > 1 && dayCount < 7) return formatDate(date, 'weekday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}
