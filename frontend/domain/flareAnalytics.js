// Counts only. Nothing here infers a cause.
import { shiftDate } from './dates';
import { getFlareDates, getFlareMinutes, markFlareDays } from './flares';
import { groupByLocalDate, listScores } from './history';
import { CAUTION_THRESHOLD } from './zone';

export const MIN_FLARE_COUNT = 3;
export const MIN_OTHER_DAY_COUNT = 7;

const LEAD_UP_DAY_OFFSETS = [-3, -2, -1];

/** Returns the number of further flares that a statement over flareCount flares needs. */
export function countMissingFlares(flareCount) {
  return Math.max(0, MIN_FLARE_COUNT - flareCount);
}

/** Returns `{ flareCount, median, minimum, maximum }` of the ended flares' minutes, or only flareCount below the minimum. */
export function summarizeLengths(flares) {
  const minutes = flares
    .filter(({ end }) => end)
    .map(getFlareMinutes)
    .sort((left, right) => left - right);
  const flareCount = minutes.length;
  if (flareCount < MIN_FLARE_COUNT) return { flareCount };
  const median = (minutes[Math.floor((flareCount - 1) / 2)] + minutes[Math.floor(flareCount / 2)]) / 2;
  return { flareCount, median, minimum: minutes[0], maximum: minutes.at(-1) };
}

/** Returns `{ severity, flareCount }` for the median severity, the higher of two, or null below the minimum. */
export function findTypicalSeverity(flares) {
  if (flares.length < MIN_FLARE_COUNT) return null;
  const severities = flares.map(({ severity }) => severity).sort((left, right) => left - right);
  const severity = severities[Math.floor(severities.length / 2)];
  return { severity, flareCount: severities.filter((value) => value === severity).length };
}

/** Returns `{ strainedCount, totalCount }` over the groups of check-ins that score dimensionId. */
function countStrained(checkInGroups, dimensionId) {
  const scoreGroups = checkInGroups
    .map((checkIns) => listScores(checkIns, dimensionId))
    .filter((scores) => scores.length > 0);
  return {
    strainedCount: scoreGroups.filter((scores) => Math.max(...scores) >= CAUTION_THRESHOLD).length,
    totalCount: scoreGroups.length,
  };
}

function getShareDifference({ leadUpDays, otherDays }) {
  return leadUpDays.strainedCount / leadUpDays.totalCount - otherDays.strainedCount / otherDays.totalCount;
}

/**
 * Compares each dimension in the 1 to 3 days before flares with other days. Days during a flare are in neither group.
 * Returns `{ flareCount, otherDayCount, comparisons }`: the flares and other days that have scores, and
 * `[{ dimension, flares, leadUpDays, otherDays }]`, largest difference first, each count being
 * `{ strainedCount, totalCount }`. A dimension below either minimum is left out.
 */
export function compareLeadUp({ flares, checkIns, dimensions, today }) {
  const scoredCheckIns = checkIns.filter(({ dimensionScores }) => Object.keys(dimensionScores).length > 0);
  const scoredDays = [...groupByLocalDate(scoredCheckIns)].map(([date, items]) => ({ date, items }));
  const checkInsByDate = new Map(
    markFlareDays(scoredDays, flares, today)
      .filter(({ hasFlare }) => !hasFlare)
      .map(({ date, items }) => [date, items]),
  );
  const datesByFlare = flares
    .map((flare) => getFlareDates(flare, today).startDate)
    .map((startDate) => LEAD_UP_DAY_OFFSETS.map((offset) => shiftDate(startDate, offset)))
    .map((dates) => dates.filter((date) => checkInsByDate.has(date)))
    .filter((dates) => dates.length > 0);
  const leadUpDates = new Set(datesByFlare.flat());
  const otherDates = [...checkInsByDate.keys()].filter((date) => !leadUpDates.has(date));

  const getCheckIns = (date) => checkInsByDate.get(date);
  const flareGroups = datesByFlare.map((dates) => dates.flatMap(getCheckIns));
  const leadUpDayGroups = [...leadUpDates].map(getCheckIns);
  const otherDayGroups = otherDates.map(getCheckIns);
  const comparisons = dimensions
    .map((dimension) => ({
      dimension,
      flares: countStrained(flareGroups, dimension.id),
      leadUpDays: countStrained(leadUpDayGroups, dimension.id),
      otherDays: countStrained(otherDayGroups, dimension.id),
    }))
    .filter(
      (comparison) =>
        comparison.flares.totalCount >= MIN_FLARE_COUNT &&
        comparison.otherDays.totalCount >= MIN_OTHER_DAY_COUNT,
    )
    .sort((left, right) => getShareDifference(right) - getShareDifference(left));
  return { flareCount: datesByFlare.length, otherDayCount: otherDates.length, comparisons };
}
