import { toDateString, toTimeOfDay } from '../domain/dates';
import { formatRelativeDate } from './formatDates';
import { i18n } from './i18n';

/** Returns "today at 14:05" or "3 March at 07:00", in the phone's time zone. */
export function formatDayAndTime(instant, now) {
  const day = formatRelativeDate(toDateString(instant), toDateString(now));
  return i18n.t('contacts.dayAndTime', { day, time: toTimeOfDay(instant) });
}
