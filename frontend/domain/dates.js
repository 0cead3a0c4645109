// A date is a YYYY-MM-DD string and a time of day is HH:mm. Neither ever passes through UTC.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

export function toDateString(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toTimeOfDay(instant) {
  return lightFormat(instant, 'HH:mm');
}

export function parseTimeOfDay(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return { hours, minutes };
}

export function formatTimeOfDay({ hours, minutes }) {
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the instant at which the member's day named date starts, in the phone's time zone. */
export function getDayStart(date, dayStartTime = '00:00') {
  return set(parseISO(date), parseTimeOfDay(dayStartTime));
}

/** Returns the member's date at instant. Before dayStartTime it is still the previous date. */
export function getLocalDate(instant, dayStartTime = '00:00') {
  let date = toDateString(instant);
  // This runs twice when a clock change moves the previous date's dayStartTime past midnight.
  while (new Date(instant) < getDayStart(date, dayStartTime)) date = shiftDate(date, -1);
  return date;
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns the number of days from startDate to endDate, negative when endDate is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
