import { shiftDate } from './dates';
import { filterByPeriod, getDayZone, groupByLocalDate } from './history';
import { getEffectiveZone } from './zone';

export const BOOM_COMPLETION_COUNT = 6;
export const BOOM_WINDOW_DAY_COUNT = 30;

const BUST_DAY_OFFSETS = [1, 2];
const MIN_BUST_COUNT = 2;
const MIN_CHECK_IN_DAY_COUNT = 14;

/** Returns the number of further dates with a check-in that a warning needs. */
export function countMissingDays(checkIns) {
  const dates = new Set(checkIns.map(({ localDate }) => localDate));
  return Math.max(0, MIN_CHECK_IN_DAY_COUNT - dates.size);
}

/**
 * Returns:
 * - boomCount: the boom days among the 30 dates before today, and bustCount: those followed by a Stop
 * - todayCompletionCount: today's completions that are not essential
 * - missingDayCount: the further dates with a check-in that a warning needs
 * - matchesPattern: whether today is a boom day after enough busts
 * - shouldWarn: matchesPattern with no missing days
 */
export function evaluateBoomBust({ checkIns, completions, today }) {
  const windowStart = shiftDate(today, -BOOM_WINDOW_DAY_COUNT);
  const selectWindow = (items) => filterByPeriod(items, windowStart, today);
  const checkInsByDate = groupByLocalDate(selectWindow(checkIns).filter(getEffectiveZone));
  const completionsByDate = groupByLocalDate(
    selectWindow(completions).filter(({ isEssential }) => !isEssential),
  );

  const countCompletions = (date) => completionsByDate.get(date)?.length ?? 0;
  const isBoomDay = (date) =>
    getEffectiveZone(checkInsByDate.get(date)?.[0]) === 'GO' &&
    countCompletions(date) >= BOOM_COMPLETION_COUNT;
  const isFollowedByBust = (date) =>
    BUST_DAY_OFFSETS.some(
      (offset) => getDayZone(checkInsByDate.get(shiftDate(date, offset)) ?? []) === 'Stop',
    );

  const boomDates = [...checkInsByDate.keys()].filter((date) => date < today && isBoomDay(date));
  const bustCount = boomDates.filter(isFollowedByBust).length;
  const missingDayCount = countMissingDays(checkIns);
  const matchesPattern = bustCount >= MIN_BUST_COUNT && isBoomDay(today);

  return {
    boomCount: boomDates.length,
    bustCount,
    todayCompletionCount: countCompletions(today),
    missingDayCount,
    matchesPattern,
    shouldWarn: matchesPattern && missingDayCount === 0,
  };
}
