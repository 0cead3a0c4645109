/** Tells whether reminders and routines are paused on date. They resume on pausedUntil. */
export function isPausedOn({ isPaused, pausedUntil }, date) {
  return Boolean(isPaused) && (!pausedUntil || date < pausedUntil);
}
