// Offsets come from a generated table, because Hermes relies on the OS's zone names and lacks some.
import { formatTimeOfDay } from './dates';
import timeZoneTable from './timeZones.gen.json';

export const MINUTE_MS = 60_000;

export function isKnownTimeZone(timezone) {
  return typeof timeZoneTable.scheduleIndexes[timezone] === 'number';
}

/** Tells whether the table has the offset of timezone at instant. */
export function hasKnownOffset(timezone, instant) {
  const minute = new Date(instant).getTime() / MINUTE_MS;
  return isKnownTimeZone(timezone) && minute >= timeZoneTable.startMinute && minute < timeZoneTable.endMinute;
}

/**
 * Returns the wall clock of timezone at instant as HH:mm, and the time of its next clock change.
 * Outside the table's years the nearest offset applies.
 * @throws {RangeError} when timezone is not in the table
 */
export function getWallClock(timezone, instant) {
  if (!isKnownTimeZone(timezone)) throw new RangeError(`timezone=${timezone} is not a known time zone`);
  const timeMs = new Date(instant).getTime();
  const periods = timeZoneTable.schedules[timeZoneTable.scheduleIndexes[timezone]];
  const [offsetMinutes, untilMinute = Infinity] = periods.find(
    ([, endMinute = Infinity]) => timeMs < endMinute * MINUTE_MS,
  );
  const shiftedTime = new Date(timeMs + offsetMinutes * MINUTE_MS);
  return {
    timeOfDay: formatTimeOfDay({ hours: shiftedTime.getUTCHours(), minutes: shiftedTime.getUTCMinutes() }),
    nextChangeMs: untilMinute * MINUTE_MS,
  };
}

/** Returns "New York" for "America/New_York". */
export function getCityName(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the `{ timezone, label }` whose name or label has every word of query. Matching cities come first. */
export function searchTimeZones(query) {
  const normalizedQuery = normalizeSearchText(query);
  const matches = Object.entries(timeZoneTable.labels)
    .map(([timezone, label]) => ({ timezone, label }))
    .filter(({ timezone, label }) => {
      const searchText = ` ${normalizeSearchText(`${timezone} ${label}`)}`;
      return normalizedQuery.split(' ').every((word) => searchText.includes(` ${word}`));
    });
  const isCityMatch = ({ timezone }) =>
    normalizeSearchText(getCityName(timezone)).startsWith(normalizedQuery);
  const isLabelMatch = ({ label }) => normalizeSearchText(label).startsWith(`${normalizedQuery} `);
  return [...new Set([...matches.filter(isCityMatch), ...matches.filter(isLabelMatch), ...matches])];
}
