import { toDateString, toTimeOfDay } from '../../domain/dates';
import { formatRelativeDate } from '../../locales/formatDates';

/** Returns the `{ date, time }` parameters of a message, by the phone's calendar. */
export function describeInstant(instant, now) {
  return { date: formatRelativeDate(toDateString(instant), toDateString(now)), time: toTimeOfDay(instant) };
}
