import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { getLocalDate } from './dates';
import { compareValues, sortByField } from './sorting';
import { getLimits, validateText } from './validation';

export const SEVERITIES = [1, 2, 3, 4, 5];

/** Returns the fields of a start at instant. startDate is stored so that travel never shifts it. */
export function buildFlareStart(instant, dayStartTime) {
  return { start: startOfMinute(instant).toISOString(), startDate: getLocalDate(instant, dayStartTime) };
}

/** Returns the fields of an end at instant, or those of an ongoing flare when instant is null. */
export function buildFlareEnd(instant, dayStartTime) {
  if (!instant) return { end: null, endDate: null };
  return { end: startOfMinute(instant).toISOString(), endDate: getLocalDate(instant, dayStartTime) };
}

export function createFlare({ id, now, dayStartTime, severity = null }) {
  return {
    id,
    severity,
    triggers: [],
    notes: '',
    ...buildFlareStart(now, dayStartTime),
    ...buildFlareEnd(null),
  };
}

/** Returns flare ended at now, or at its start when another phone's clock put that after now. */
export function endFlare(flare, now, dayStartTime) {
  const start = new Date(flare.start);
  return { ...flare, ...buildFlareEnd(now < start ? start : now, dayStartTime) };
}

/** Returns the `{ startDate, endDate }` that flare covers. An ongoing flare reaches today. */
export function getFlareDates(flare, today) {
  const startDate = flare.startDate ?? getLocalDate(flare.start);
  const endDate = flare.end ? (flare.endDate ?? getLocalDate(flare.end)) : today;
  return { startDate, endDate: endDate < startDate ? startDate : endDate };
}

/** Returns the flares that overlap the dates from startDate to endDate inclusive, newest first. */
export function listFlaresInPeriod(flares, { startDate, endDate }, today) {
  return sortNewestFirst(
    flares.filter((flare) => {
      const dates = getFlareDates(flare, today);
      return dates.startDate <= endDate && dates.endDate >= startDate;
    }),
  );
}

/** Returns days, as buildDays gives them, each with `hasFlare`. */
export function markFlareDays(days, flares, today) {
  const spans = flares.map((flare) => getFlareDates(flare, today));
  return days.map((day) => ({
    ...day,
    hasFlare: spans.some(({ startDate, endDate }) => day.date >= startDate && day.date <= endDate),
  }));
}

export function sortNewestFirst(flares) {
  return sortByField(flares, 'start').reverse();
}

/** Returns the length of an ended flare in minutes. */
export function getFlareMinutes({ start, end }) {
  return differenceInMinutes(end, start);
}

/** Trims text and collapses its white space. */
function cleanTrigger(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Triggers that differ only in letter case, spacing or Unicode composition share a key. */
function getTriggerKey(text) {
  return cleanTrigger(text).normalize('NFC').toLowerCase();
}

/** Returns triggers cleaned, without blanks and with the first spelling of each. */
export function dedupeTriggers(triggers) {
  const keys = triggers.map(getTriggerKey);
  return triggers.filter((_, index) => keys[index] && keys.indexOf(keys[index]) === index).map(cleanTrigger);
}

/** Returns `[{ key, name, flareCount }]`, most frequent first. `name` is the earliest spelling. */
export function countTriggers(flares) {
  const countsByKey = new Map();
  for (const name of sortByField(flares, 'start').flatMap(({ triggers = [] }) => dedupeTriggers(triggers))) {
    const key = getTriggerKey(name);
    if (!countsByKey.has(key)) countsByKey.set(key, { key, name, flareCount: 0 });
    countsByKey.get(key).flareCount++;
  }
  return [...countsByKey.values()].sort(
    (left, right) => right.flareCount - left.flareCount || compareValues(left.key, right.key),
  );
}

/** Returns the names in triggerCounts that contain typedText and are not among chosenTriggers. */
export function suggestTriggers(triggerCounts, chosenTriggers, typedText) {
  const chosenKeys = chosenTriggers.map(getTriggerKey);
  const typedKey = getTriggerKey(typedText);
  return triggerCounts
    .filter(({ key }) => key.includes(typedKey) && !chosenKeys.includes(key))
    .map(({ name }) => name);
}

/** Returns null, or the error that stops typedText from being added to triggers. */
export function validateNewTrigger(triggers, typedText) {
  const { maxItems, items } = getLimits('flare').triggers;
  if (dedupeTriggers([...triggers, typedText]).length > maxItems)
    return { key: 'flares.errors.tooManyTriggers', maxItems };
  return validateText(cleanTrigger(typedText), items);
}

function validateEnd({ start, end }, now) {
  if (!end) return null;
  if (new Date(end) < new Date(start)) return { key: 'flares.errors.endBeforeStart' };
  return new Date(end) > now ? { key: 'flares.errors.endInFuture' } : null;
}

/** Validates a flare's form. `typedTrigger` is text in the trigger field that has not been added yet. */
export function validateFlare({ severity, start, end, triggers, typedTrigger, notes }, now) {
  return {
    severity: severity ? null : { key: 'flares.errors.severityRequired' },
    start: new Date(start) > now ? { key: 'flares.errors.startInFuture' } : null,
    end: validateEnd({ start, end }, now),
    triggers: validateNewTrigger(triggers, typedTrigger),
    notes: validateText(notes, getLimits('flare').notes),
  };
}

/** Returns the flare that a form's values are stored as. */
export function normalizeFlare({ typedTrigger, ...flare }) {
  return { ...flare, triggers: dedupeTriggers([...flare.triggers, typedTrigger]), notes: flare.notes.trim() };
}
