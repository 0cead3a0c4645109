// The text equivalents of the zone chart.
import { countZones } from '../../../domain/history';
import { ZONES } from '../../../domain/zone';
import { formatDate } from '../../../locales/formatDates';

function getShortPatternName(date, today) {
  return date.slice(0, 4) === today.slice(0, 4) ? 'dayShortMonth' : 'dayShortMonthYear';
}

/** Formats date briefly, with its year when that is not the year of today. */
export function formatShortDate(date, today) {
  return formatDate(date, getShortPatternName(date, today));
}

export function describePeriod({ startDate, endDate }, today, t) {
  const patternName = getShortPatternName(startDate, today);
  return t('history.period', {
    start: formatDate(startDate, patternName),
    end: formatDate(endDate, patternName),
  });
}

export function describeDayZone({ zone, checkIns }, t) {
  if (zone) return t(`zones.${zone}`);
  return t(checkIns.length > 0 ? 'history.noZone' : 'history.noCheckIn');
}

/** Returns a `t` that translates each key and parameter set once. A year's columns repeat the same few phrases. */
function cacheTranslations(t) {
  const textsByKey = new Map();
  return (key, parameters) => {
    const cacheKey = JSON.stringify([key, parameters]);
    if (!textsByKey.has(cacheKey)) textsByKey.set(cacheKey, t(key, parameters));
    return textsByKey.get(cacheKey);
  };
}

function describeZoneCounts(days, t) {
  const counts = countZones(days);
  const parts = ZONES.filter((zone) => counts[zone] > 0).map((zone) =>
    t('history.zoneDays', { zone: t(`zones.${zone}`), count: counts[zone] }),
  );
  return parts.length > 0 ? parts : [t('history.noZones')];
}

function describeColumn(days, today, t) {
  const parts =
    days.length === 1
      ? [formatDate(days[0].date, 'weekdayDayMonth'), describeDayZone(days[0], t)]
      : [
          describePeriod({ startDate: days[0].date, endDate: days.at(-1).date }, today, t),
          ...describeZoneCounts(days, t),
        ];
  if (days.some(({ hasFlare }) => hasFlare)) parts.push(t('history.flare'));
  return parts.join(', ');
}

/** Returns the accessible name of each chart column, which holds one or more days. */
export function describeColumns(columns, today, t) {
  const translate = cacheTranslations(t);
  return columns.map((days) => describeColumn(days, today, translate));
}
