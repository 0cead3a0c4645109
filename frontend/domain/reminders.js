import { addMinutes } from 'date-fns/addMinutes';
import { CHECK_IN_KINDS } from './checkIns';
import { getDayStart, getLocalDate, parseTimeOfDay, shiftDate } from './dates';
import { isPausedOn } from './pause';

export const SNOOZE_MINUTES = 30;

const ID_PREFIX = 'check-in:';
// iOS keeps 64 pending notifications. 18 days of 3 reminders leave 10 for other features.
const RESUMED_DAY_COUNT = 18;

export function isReminderId(id) {
  return id.startsWith(ID_PREFIX);
}

export function createSnooze(kind, now) {
  return { kind, snoozedAt: now.toISOString(), until: addMinutes(now, SNOOZE_MINUTES).toISOString() };
}

function listCheckInTimes({ checkinTimes }) {
  return CHECK_IN_KINDS.filter((kind) => checkinTimes[kind]).map((kind) => ({
    kind,
    time: checkinTimes[kind],
  }));
}

function buildDailyReminders(user) {
  return listCheckInTimes(user).map(({ kind, time }) => ({
    id: `${ID_PREFIX}${kind}`,
    kind,
    ...parseTimeOfDay(time),
  }));
}

/** A daily trigger cannot start on a later date, so each reminder after a pause has its own instant. */
function buildResumedReminders(user) {
  const dates = Array.from({ length: RESUMED_DAY_COUNT }, (_, index) => shiftDate(user.pausedUntil, index));
  return dates.flatMap((date) =>
    listCheckInTimes(user).map(({ kind, time }) => {
      const calendarDate = time < user.dayStartTime ? shiftDate(date, 1) : date;
      return { id: `${ID_PREFIX}${kind}:${date}`, kind, at: getDayStart(calendarDate, time).toISOString() };
    }),
  );
}

function buildSnoozedReminders(snooze, checkIns, now) {
  const isDue =
    snooze && snooze.until > now.toISOString() && !checkIns.some(({ at }) => at >= snooze.snoozedAt);
  return isDue ? [{ id: `${ID_PREFIX}snooze`, kind: snooze.kind, at: snooze.until }] : [];
}

/** Returns the reminders to have scheduled at now: `{ id, kind }` with daily `hours` and `minutes`, or one instant `at`. */
export function buildReminders({ user, snooze, checkIns, now }) {
  if (isPausedOn(user, getLocalDate(now, user.dayStartTime))) {
    return user.pausedUntil ? buildResumedReminders(user) : [];
  }
  return [...buildDailyReminders(user), ...buildSnoozedReminders(snooze, checkIns, now)];
}
