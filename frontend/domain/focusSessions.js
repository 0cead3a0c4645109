import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import { createDatedId, saveItem } from './changes';
import { getLocalDate } from './dates';
import { computeRemainingLoad } from './dayPlan';
import { sortByField } from './sorting';
import { getLoadCost, isTaskDone } from './tasks';

const MINUTE_MS = 60_000;
const ABANDONED_HOUR_COUNT = 12;

function isAbandoned({ startedAt, timerEndsAt }, now) {
  return differenceInHours(now, timerEndsAt ?? startedAt) >= ABANDONED_HOUR_COUNT;
}

/**
 * Returns the running `{ session, task }`, or undefined. A session also stops running when its task is
 * done or deleted, and 12 hours after its start or its timer's end.
 */
export function findRunningSession(sessions, tasks, now, dayStartTime) {
  const session = sortByField(
    sessions.filter(({ endedAt }) => !endedAt),
    'startedAt',
  ).at(-1);
  if (!session || isAbandoned(session, now)) return undefined;
  // Two phones can each leave one open. Ending the later one must not bring back the earlier.
  if (sessions.some(({ startedAt }) => startedAt > session.startedAt)) return undefined;
  const task = tasks.find(({ id }) => id === session.taskId);
  // A routine done on the session's date reopens at rollover, and its session does not.
  const startDate = getLocalDate(session.startedAt, dayStartTime);
  return task && !isTaskDone(task, startDate) ? { session, task } : undefined;
}

export function endSession(session, now) {
  return saveItem('focusSession', { ...session, endedAt: now.toISOString() });
}

/** Returns the changes that end every open one of sessions and start a session for taskId. */
export function startSession({ taskId, sessions, uniqueId, today, now }) {
  const session = { id: createDatedId(today, uniqueId), taskId, startedAt: now.toISOString() };
  const endings = sessions
    .filter(({ endedAt }) => !endedAt)
    .map((openSession) => endSession(openSession, now));
  return [...endings, saveItem('focusSession', session)];
}

/** Returns the change that starts a timer of timerMinutes at now, or removes the timer when timerMinutes is null. */
export function setTimer(session, timerMinutes, now) {
  const timerEndsAt = timerMinutes && addMinutes(now, timerMinutes).toISOString();
  return saveItem('focusSession', { ...session, timerMinutes, timerEndsAt });
}

/** Returns the timer's `remainingMinutes`, rounded up, and `remainingFraction`. Only its end time is used. */
export function readTimer({ timerMinutes, timerEndsAt }, now) {
  const exactMinutes = Math.min(timerMinutes, Math.max(0, (Date.parse(timerEndsAt) - now) / MINUTE_MS));
  return { remainingMinutes: Math.ceil(exactMinutes), remainingFraction: exactMinutes / timerMinutes };
}

/** Returns `{ loadCost, remainingLoad }` when task costs more than remains, otherwise null. An unknown zone has no loadBudget. */
export function findOverspend(task, loadBudget, completions) {
  if (loadBudget === undefined) return null;
  const loadCost = getLoadCost(task);
  const remainingLoad = computeRemainingLoad(loadBudget, completions);
  return loadCost > remainingLoad ? { loadCost, remainingLoad } : null;
}
