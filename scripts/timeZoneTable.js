// Builds the app's time zone table from the FormatJS polyfill, whose data is the same on every machine.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { tzName, tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;
const START_MINUTE = Date.UTC(2024, 0) / MINUTE_MS;
const END_MINUTE = Date.UTC(2045, 0) / MINUTE_MS;
// Shorter than any period between two clock changes.
const SCAN_STEP_MINUTES = 21 * 24 * 60;
const LABEL_DATE = new Date('2027-01-01');

// Phones report these older names. They are accepted, and not offered in the picker.
const LEGACY_NAMES = `Africa/Asmera America/Buenos_Aires America/Catamarca America/Coral_Harbour
  America/Cordoba America/Godthab America/Indianapolis America/Jujuy
  America/Louisville America/Mendoza Asia/Calcutta Asia/Katmandu Asia/Rangoon
  Asia/Saigon Atlantic/Faeroe Etc/GMT Etc/UTC Europe/Kiev GMT Pacific/Enderbury
  Pacific/Ponape Pacific/Truk US/Alaska US/Arizona US/Central US/Eastern US/Hawaii
  US/Mountain US/Pacific`.split(/\s+/);

/** Returns the first minute in (startMinute, endMinute] whose offset differs from that at startMinute. */
function findTransition(getOffset, startMinute, endMinute) {
  if (endMinute - startMinute === 1) return endMinute;
  const middleMinute = Math.floor((startMinute + endMinute) / 2);
  return getOffset(middleMinute) === getOffset(startMinute)
    ? findTransition(getOffset, middleMinute, endMinute)
    : findTransition(getOffset, startMinute, middleMinute);
}

/** Returns `[offsetMinutes, untilEpochMinute]` pairs in time order. The last has no end. */
function listPeriods(name) {
  const getOffset = (minute) => tzOffset(name, new Date(minute * MINUTE_MS));
  const periods = [[getOffset(START_MINUTE)]];
  if (Number.isNaN(periods[0][0])) throw new Error(`the polyfill has no time zone with name=${name}`);
  for (let minute = START_MINUTE; minute < END_MINUTE; minute += SCAN_STEP_MINUTES) {
    const nextOffset = getOffset(minute + SCAN_STEP_MINUTES);
    if (nextOffset === periods.at(-1)[0]) continue;
    periods.at(-1).push(findTransition(getOffset, minute, minute + SCAN_STEP_MINUTES));
    periods.push([nextOffset]);
  }
  return periods;
}

/** Returns the table. Zones with the same periods share one schedule. */
export function buildTimeZoneTable(offeredNames) {
  const names = [...offeredNames, ...LEGACY_NAMES];
  const scheduleTexts = names.map((name) => JSON.stringify(listPeriods(name)));
  const uniqueTexts = [...new Set(scheduleTexts)];
  return {
    startMinute: START_MINUTE,
    endMinute: END_MINUTE,
    schedules: uniqueTexts.map((text) => JSON.parse(text)),
    scheduleIndexes: Object.fromEntries(
      names.map((name, index) => [name, uniqueTexts.indexOf(scheduleTexts[index])]),
    ),
    labels: Object.fromEntries(offeredNames.map((name) => [name, tzName(name, LABEL_DATE, 'longGeneric')])),
  };
}
