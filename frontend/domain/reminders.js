import { addMinutes } from 'date-fns/addMinutes';
import { CHECK_IN_KINDS } from './checkIns';
import { getDayStart, getLocalDate, parseTimeOfDay, shiftDate } from './dates';
import { isPausedOn } from './pause';

export const SNOOZE_MINUTES = 30;

const ID_PREFIX = 'check-in:';
// iOS keeps 64 pending notifications, and 18 dates of 3 reminders leave 10 for other features.
// Two weeks of consecutive dates come first. The rest are spread out, for a member who stays away.
const DATED_DAY_OFFSETS = [...Array(14).keys(), 20, 34, 62, 90];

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

function buildDailyReminder({ kind, time }) {
  return { id: `${ID_PREFIX}${kind}`, kind, ...parseTimeOfDay(time) };
}

function getReminderInstant(date, time, dayStartTime) {
  return getDayStart(time < dayStartTime ? shiftDate(date, 1) : date, time);
}

/** A daily trigger cannot start on a later date, so each reminder from startDate has its own instant. */
function buildDatedReminders({ kind, time }, startDate, dayStartTime) {
  return DATED_DAY_OFFSETS.map((dayOffset) => shiftDate(startDate, dayOffset)).map((date) => ({
    id: `${ID_PREFIX}${kind}:${date}`,
    kind,
    at: getReminderInstant(date, time, dayStartTime).toISOString(),
  }));
}

/** Skips today's reminder when its check-in is done before its time. */
function buildCheckInReminders(checkInTime, { dayStartTime, checkIns, now }) {
  const today = getLocalDate(now, dayStartTime);
  const isDoneEarly =
    now < getReminderInstant(today, checkInTime.time, dayStartTime) &&
    checkIns.some(({ kind, localDate }) => kind === checkInTime.kind && localDate === today);
  return isDoneEarly
    ? buildDatedReminders(checkInTime, shiftDate(today, 1), dayStartTime)
    : [buildDailyReminder(checkInTime)];
}

function buildSnoozedReminders(snooze, checkIns, now) {
  const isDue =
    snooze && snooze.until > now.toISOString() && !checkIns.some(({ at }) => at >= snooze.snoozedAt);
  return isDue ? [{ id: `${ID_PREFIX}snooze`, kind: snooze.kind, at: snooze.until }] : [];
}

/** Returns the reminders to have scheduled at now: `{ id, kind }` with daily `hours` and `minutes`, or one instant `at`. */
export function buildReminders({ user, snooze, checkIns, now }) {
  const { dayStartTime, pausedUntil } = user;
  const checkInTimes = listCheckInTimes(user);
  if (isPausedOn(user, getLocalDate(now, dayStartTime))) {
    if (!pausedUntil) return [];
    return checkInTimes.flatMap((checkInTime) => buildDatedReminders(checkInTime, pausedUntil, dayStartTime));
  }
  return [
    ...checkInTimes.flatMap((checkInTime) =>
      buildCheckInReminders(checkInTime, { dayStartTime, checkIns, now }),
    ),
    ...buildSnoozedReminders(snooze, checkIns, now),
  ];
}
