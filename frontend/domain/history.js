import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { shiftDate, toDateString } from './dates';
import { sortByField } from './sorting';
import { ZONES, getEffectiveZone } from './zone';

/** The periods that the charts show. A column of a chart holds daysPerColumn days. */
export const HISTORY_RANGES = {
  week: { dayCount: 7, daysPerColumn: 1 },
  fourWeeks: { dayCount: 28, daysPerColumn: 1 },
  sixMonths: { dayCount: 182, daysPerColumn: 7 },
  year: { dayCount: 364, daysPerColumn: 7 },
};

/** Returns `{ startDate, endDate }` of the period that lies periodOffset periods before the one ending today. */
export function getPeriod(rangeName, today, periodOffset = 0) {
  const { dayCount } = HISTORY_RANGES[rangeName];
  const endDate = shiftDate(today, -dayCount * periodOffset);
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/** Returns a Map of localDate to that date's items, oldest first. */
export function groupByLocalDate(items) {
  const itemsByDate = new Map();
  for (const item of sortByField(items, 'at')) {
    if (!itemsByDate.has(item.localDate)) itemsByDate.set(item.localDate, []);
    itemsByDate.get(item.localDate).push(item);
  }
  return itemsByDate;
}

/** Returns the items whose localDate is from startDate to endDate inclusive. */
export function filterByPeriod(items, startDate, endDate) {
  return items.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
}

/** Returns the most strained zone among one day's check-ins, or null when none has a zone. */
export function getDayZone(checkIns) {
  const zones = checkIns.map(getEffectiveZone);
  return ZONES.findLast((zone) => zones.includes(zone)) ?? null;
}

/** Returns `[{ date, checkIns, zone }]` for every date from startDate to endDate inclusive. */
export function buildDays(checkIns, startDate, endDate) {
  const checkInsByDate = groupByLocalDate(filterByPeriod(checkIns, startDate, endDate));
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map((day) => {
    const date = toDateString(day);
    const dayCheckIns = checkInsByDate.get(date) ?? [];
    return { date, checkIns: dayCheckIns, zone: getDayZone(dayCheckIns) };
  });
}

/** Returns the number of days in each zone, as `{ GO, Caution, Stop }`. */
export function countZones(days) {
  return Object.fromEntries(ZONES.map((zone) => [zone, days.filter((day) => day.zone === zone).length]));
}

/** Splits days into consecutive arrays of daysPerColumn days. */
export function splitIntoColumns(days, daysPerColumn) {
  return Array.from({ length: Math.ceil(days.length / daysPerColumn) }, (_, index) =>
    days.slice(index * daysPerColumn, (index + 1) * daysPerColumn),
  );
}

/** Returns the scores that checkIns hold for dimensionId. An unanswered dimension has none. */
export function listScores(checkIns, dimensionId) {
  return checkIns.map(({ dimensionScores }) => dimensionScores[dimensionId]).filter(Number.isFinite);
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Returns `{ dayCount, capacity }`: the number of days with a score for dimensionId, and their mean
 * capacity from 0 to 100, null without any. Each day counts once, however many check-ins it has.
 */
function summarizeDimension(days, dimensionId) {
  const dayScores = days
    .map(({ checkIns }) => listScores(checkIns, dimensionId))
    .filter((scores) => scores.length > 0)
    .map(computeMean);
  const capacity = dayScores.length > 0 ? Math.round(100 * (1 - computeMean(dayScores))) : null;
  return { dayCount: dayScores.length, capacity };
}

/**
 * Returns `[{ dimension, dayCount, capacity, points }]` for the dimensions with a score in days.
 * `points` has one capacity, or null, for each column of daysPerColumn days.
 */
export function buildDimensionTrends(days, dimensions, daysPerColumn = 1) {
  const columns = splitIntoColumns(days, daysPerColumn);
  return dimensions
    .map((dimension) => ({ dimension, ...summarizeDimension(days, dimension.id) }))
    .filter(({ dayCount }) => dayCount > 0)
    .map((trend) => ({
      ...trend,
      points: columns.map((column) => summarizeDimension(column, trend.dimension.id).capacity),
    }));
}
