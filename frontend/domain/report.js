// Selects what a PDF report shows.
import { countDaysBetween, getLocalDate, shiftDate } from './dates';
import { listFlaresInPeriod, markFlareDays } from './flares';
import { buildDays, filterByPeriod } from './history';
import { buildRecoveryStats } from './recoveryStats';
import { sortByField } from './sorting';

export const SUMMARY_SECTIONS = ['zones', 'flares', 'recovery'];
export const DETAIL_SECTIONS = ['sensory', 'wentWell', 'tasks', 'checkIns'];
export const PERIOD_DAY_COUNTS = { fourWeeks: 28, threeMonths: 91, year: 365 };

const MAX_YEAR_COUNT = 10;

export function getPresetPeriod(periodName, today) {
  return { startDate: shiftDate(today, 1 - PERIOD_DAY_COUNTS[periodName]), endDate: today };
}

/** Returns null, or the error of a period that a report cannot cover. */
export function validatePeriod({ startDate, endDate }, today) {
  if (endDate < startDate) return { key: 'report.errors.endBeforeStart' };
  if (endDate > today) return { key: 'report.errors.endInFuture' };
  const isTooLong = countDaysBetween(startDate, endDate) > MAX_YEAR_COUNT * 366;
  return isTooLong ? { key: 'report.errors.tooLong', maxYearCount: MAX_YEAR_COUNT } : null;
}

/** Returns `[{ title, timesDone, localDate }]` with one entry and its latest date for each title, oldest first. */
function summarizeCompletions(completions) {
  const summariesByTitle = new Map();
  for (const { taskId, title, localDate } of completions) {
    const timesDone = (summariesByTitle.get(title)?.timesDone ?? 0) + 1;
    summariesByTitle.set(title, { id: taskId, title, timesDone, localDate });
  }
  return sortByField([...summariesByTitle.values()], 'localDate');
}

/**
 * Returns `{ startDate, endDate, days, sections }`. `sections` maps each section's name to its entries.
 * @param records `{ checkIns, flares, recoveryActions, recoveryUses, episodes, completions }`, of any dates
 */
export function buildReport(records, period, today) {
  const { startDate, endDate } = period;
  const selectInPeriod = (items) => sortByField(filterByPeriod(items, startDate, endDate), 'at');
  const checkIns = selectInPeriod(records.checkIns);
  const flares = listFlaresInPeriod(records.flares, period, today);
  const days = markFlareDays(buildDays(checkIns, startDate, endDate), flares, today);
  const recoveryStats = buildRecoveryStats(
    records.recoveryActions,
    selectInPeriod(records.recoveryUses),
    checkIns,
  );
  const episodes = records.episodes.map((episode) => ({
    ...episode,
    localDate: episode.localDate ?? getLocalDate(episode.at),
  }));
  const sections = {
    zones: days.filter(({ zone }) => zone),
    flares,
    recovery: recoveryStats.filter(({ timesUsed }) => timesUsed > 0),
    sensory: selectInPeriod(episodes),
    wentWell: checkIns.filter(({ wentWell }) => wentWell),
    tasks: summarizeCompletions(selectInPeriod(records.completions)),
    checkIns: days.filter((day) => day.checkIns.length > 0),
  };
  return { startDate, endDate, days, sections };
}
