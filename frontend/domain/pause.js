import { countDaysBetween } from './dates';

const ABSENCE_DAY_COUNT = 7;

/** Tells whether reminders and routines are paused on date. They resume on pausedUntil. */
export function isPausedOn({ isPaused, pausedUntil }, date) {
  return Boolean(isPaused) && (!pausedUntil || date < pausedUntil);
}

/** Tells whether a pause has ended. isPaused stays true until the member dismisses the welcome that follows. */
export function hasPauseEnded(user, date) {
  return Boolean(user.isPaused) && !isPausedOn(user, date);
}

/**
 * Tells whether 7 or more days passed without activity between lastVisitDate and today.
 * @param lastVisitDate undefined on a new phone, where the latest of activeDates before today stands in
 * @param activeDates the dates of check-ins and completions, from any phone
 */
export function hasBeenAway(lastVisitDate, activeDates, today) {
  const earlierDates = [...new Set(activeDates)].filter((date) => date < today).sort();
  const startDate = lastVisitDate ?? earlierDates.at(-1);
  if (!startDate) return false;
  const dates = [startDate, ...earlierDates.filter((date) => date > startDate), today];
  return dates.slice(1).some((date, index) => countDaysBetween(dates[index], date) >= ABSENCE_DAY_COUNT);
}
