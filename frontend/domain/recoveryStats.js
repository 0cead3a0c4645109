import { groupByLocalDate } from './history';
import { sortByField } from './sorting';
import { ZONES, getEffectiveZone } from './zone';

/** Tells whether the check-in after use had a better zone than the one before it. Null when either is missing. */
function isFollowedByBetterZone(use, dayCheckIns = []) {
  const previousCheckIn = dayCheckIns.findLast(({ at }) => at <= use.at);
  const nextCheckIn = dayCheckIns.find(({ at }) => at > use.at);
  if (!previousCheckIn || !nextCheckIn) return null;
  return ZONES.indexOf(getEffectiveZone(nextCheckIn)) < ZONES.indexOf(getEffectiveZone(previousCheckIn));
}

/**
 * Returns `[{ action, timesUsed, comparedCount, betterCount }]`, most used first. comparedCount counts the uses
 * with a zone before and after them on their date, and betterCount those whose next zone was better.
 */
export function buildRecoveryStats(actions, uses, checkIns) {
  const useDates = new Set(uses.map(({ localDate }) => localDate));
  const checkInsByDate = groupByLocalDate(
    checkIns.filter((checkIn) => useDates.has(checkIn.localDate) && getEffectiveZone(checkIn)),
  );
  return sortByField(actions, 'order')
    .map((action) => {
      const outcomes = uses
        .filter(({ recoveryActionId }) => recoveryActionId === action.id)
        .map((use) => isFollowedByBetterZone(use, checkInsByDate.get(use.localDate)));
      return {
        action,
        timesUsed: outcomes.length,
        comparedCount: outcomes.filter((outcome) => outcome !== null).length,
        betterCount: outcomes.filter(Boolean).length,
      };
    })
    .sort((left, right) => right.timesUsed - left.timesUsed);
}
