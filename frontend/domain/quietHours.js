import { parseTimeOfDay } from './dates';
import { MINUTE_MS, getWallClock, hasKnownOffset } from './timeZones';

const MINUTES_PER_DAY = 24 * 60;

/** Tells whether the span has a length. Missing or equal times mean none. */
export function hasQuietHours({ quietStart, quietEnd }) {
  return Boolean(quietStart && quietEnd) && quietStart !== quietEnd;
}

/** Compares HH:mm strings, whose lexical order is their chronological order. */
function isQuiet({ quietStart, quietEnd }, timeOfDay) {
  return quietStart < quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

function countMinutesUntil(startTime, endTime) {
  const [start, end] = [startTime, endTime].map(parseTimeOfDay);
  return ((end.hours - start.hours) * 60 + end.minutes - start.minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/**
 * Returns the first minute whose wall clock is outside the quiet hours, or null when now is outside them.
 * @throws {RangeError} when the offset of quietHours.timezone at now is unknown
 */
export function getNextAvailableTime(quietHours, now) {
  if (!hasQuietHours(quietHours)) return null;
  if (!hasKnownOffset(quietHours.timezone, now)) {
    throw new RangeError(`timezone=${quietHours.timezone} has no known offset at now=${now}`);
  }
  let timeMs = Math.floor(new Date(now).getTime() / MINUTE_MS) * MINUTE_MS;
  let wallClock = getWallClock(quietHours.timezone, timeMs);
  if (!isQuiet(quietHours, wallClock.timeOfDay)) return null;
  do {
    // A clock change moves the end, so the wall clock is read again there.
    const endMs = timeMs + countMinutesUntil(wallClock.timeOfDay, quietHours.quietEnd) * MINUTE_MS;
    timeMs = Math.min(endMs, wallClock.nextChangeMs);
    wallClock = getWallClock(quietHours.timezone, timeMs);
  } while (isQuiet(quietHours, wallClock.timeOfDay));
  return new Date(timeMs);
}
