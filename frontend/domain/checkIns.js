import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { createDatedId } from './changes';
import { getDayStart, getLocalDate, parseTimeOfDay, shiftDate, toTimeOfDay } from './dates';
import { sortByField } from './sorting';
import { USER_DEFAULTS } from './user';
import { parseDecimal } from './validation';
import {
  CAUTION_THRESHOLD,
  computeDimensionScore,
  computeStrain,
  computeZone,
  getEffectiveZone,
} from './zone';

export const CHECK_IN_KINDS = ['morning', 'midday', 'evening'];

const DRAFT_LIFETIME_MINUTES = 180;
const DRAFT_IDLE_MINUTES = 10;
const ZONE_CORRECTION_MINUTES = 10;
const EARLY_CHECK_IN_MINUTES = 120;
const MINUTES_PER_DAY = 24 * 60;

/** Returns the minutes from the start of the member's day to timeOfDay. */
function getDayOffset(timeOfDay, dayStartTime) {
  const time = parseTimeOfDay(timeOfDay);
  const start = parseTimeOfDay(dayStartTime);
  return ((time.hours - start.hours) * 60 + time.minutes - start.minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the check-ins submitted during the member's day named today, oldest first. */
function listSubmittedToday(checkIns, today, dayStartTime) {
  const startInstant = getDayStart(today, dayStartTime).toISOString();
  const endInstant = getDayStart(shiftDate(today, 1), dayStartTime).toISOString();
  return sortByField(
    checkIns.filter(({ at }) => at >= startInstant && at < endInstant),
    'at',
  );
}

/** Returns the check-in that sets the current zone, or undefined when the zone is unknown. */
export function findCurrentCheckIn(checkIns, today, dayStartTime) {
  return listSubmittedToday(checkIns, today, dayStartTime).findLast(getEffectiveZone);
}

/** The evening lasts until the day's end or, when its time falls after the day's start, until the morning is near. */
function isEvening(nowOffset, morningOffset, eveningOffset) {
  const elapsedMinutes = nowOffset - (eveningOffset - EARLY_CHECK_IN_MINUTES);
  if (eveningOffset >= morningOffset) return elapsedMinutes >= 0;
  return (elapsedMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY < morningOffset - eveningOffset;
}

/** Returns the kind that fits now. completedKinds are the kinds of today's check-ins. */
export function suggestCheckInKind({ checkinTimes, dayStartTime }, now, completedKinds) {
  const nowOffset = getDayOffset(toTimeOfDay(now), dayStartTime);
  const middayTime = checkinTimes.midday ?? USER_DEFAULTS.checkinTimes.midday;
  const morningOffset = getDayOffset(checkinTimes.morning, dayStartTime);
  if (isEvening(nowOffset, morningOffset, getDayOffset(checkinTimes.evening, dayStartTime))) return 'evening';
  const morningEndOffset = Math.max(
    getDayOffset(middayTime, dayStartTime),
    morningOffset + EARLY_CHECK_IN_MINUTES,
  );
  return completedKinds.length === 0 && nowOffset < morningEndOffset ? 'morning' : 'midday';
}

/** Returns the time of the next check-in still to come today, or undefined. */
export function findNextCheckInTime({ checkinTimes, dayStartTime }, now, completedKinds) {
  const nowOffset = getDayOffset(toTimeOfDay(now), dayStartTime);
  return CHECK_IN_KINDS.filter((kind) => checkinTimes[kind] && !completedKinds.includes(kind))
    .map((kind) => checkinTimes[kind])
    .sort((left, right) => getDayOffset(left, dayStartTime) - getDayOffset(right, dayStartTime))
    .find((time) => getDayOffset(time, dayStartTime) > nowOffset);
}

/** A draft's `values` maps a question id to a choice's value, or to the text typed for a number. */
export function createDraft({ uniqueId, kind, now, dayStartTime }) {
  const localDate = getLocalDate(now, dayStartTime);
  return {
    uniqueId,
    kind,
    localDate,
    openedAt: now.toISOString(),
    activeAt: now.toISOString(),
    stepIndex: 0,
    values: {},
    taskIds: [],
    wentWell: '',
  };
}

/** Returns the latest check-in that has answers, or undefined. */
export function findLastAnsweredCheckIn(checkIns) {
  return sortByField(
    checkIns.filter(({ answers }) => answers.length > 0),
    'at',
  ).at(-1);
}

/**
 * Returns draft with the answers of lastCheckIn to the questions that it has not answered and that are unchanged.
 * `copiedValues` holds what was copied and `copiedFromDate` its date.
 */
export function copyLastAnswers(draft, lastCheckIn, questionnaire) {
  const questions = questionnaire.flatMap((part) => part.questions);
  const canCopy = ({ questionId, kind, text }) =>
    (draft.values[questionId] ?? '') === '' &&
    questions.some(
      (question) => question.id === questionId && question.kind === kind && question.text === text,
    );
  const copiedValues = Object.fromEntries(
    lastCheckIn.answers.filter(canCopy).map(({ questionId, value }) => [questionId, value]),
  );
  return {
    ...draft,
    values: { ...draft.values, ...copiedValues },
    copiedValues,
    copiedFromDate: lastCheckIn.localDate,
  };
}

export function isDraftExpired(draft, now) {
  return Math.abs(differenceInMinutes(now, draft.openedAt)) >= DRAFT_LIFETIME_MINUTES;
}

/** Tells whether an open page's draft has expired, and the member is not in the middle of answering it. */
export function isDraftAbandoned(draft, now) {
  return isDraftExpired(draft, now) && differenceInMinutes(now, draft.activeAt) >= DRAFT_IDLE_MINUTES;
}

/** Tells whether a zone picked at now corrects checkIn. A later pick is a new check-in, so history keeps both. */
export function isZoneCorrection(checkIn, now) {
  return differenceInMinutes(now, checkIn.at) < ZONE_CORRECTION_MINUTES;
}

/** Returns the answer's number, null when unanswered, or NaN when the text is not a number in range. */
function parseAnswer(question, draftValue) {
  const value = typeof draftValue === 'string' ? parseDecimal(draftValue) : (draftValue ?? null);
  return value > question.maxValue ? NaN : value;
}

export function validateAnswer(question, draftValue) {
  if (!Number.isNaN(parseAnswer(question, draftValue))) return null;
  return question.maxValue
    ? { key: 'validation.numberInRange', maxValue: question.maxValue }
    : { key: 'validation.number' };
}

/** Returns the `answers`, `dimensionScores` and `zone` of a check-in. An unanswered question has no effect. */
export function scoreAnswers(askedParts, draftValues) {
  const answers = [];
  const dimensionScores = {};
  const zoneInputs = [];
  for (const { dimension, questions } of askedParts) {
    const answeredQuestions = questions
      .map((question) => ({ ...question, value: parseAnswer(question, draftValues[question.id]) }))
      .filter(({ value }) => Number.isFinite(value))
      .map((question) => ({ ...question, strain: computeStrain(question.value, question.thresholds) }));
    if (answeredQuestions.length === 0) continue;
    for (const { id, dimensionId, kind, text, value, strain } of answeredQuestions) {
      answers.push({ questionId: id, dimensionId, kind, text, value, strain });
    }
    dimensionScores[dimension.id] = computeDimensionScore(answeredQuestions);
    zoneInputs.push({ score: dimensionScores[dimension.id], stopThreshold: dimension.stopThreshold });
  }
  return { answers, dimensionScores, zone: answers.length > 0 ? computeZone(zoneInputs) : null };
}

/** Returns `[{ dimensionId, answers }]`: the dimensions that set the computed zone, with their strained answers. */
export function listZoneDrivers({ dimensionScores, answers }) {
  const strainedAnswers = answers.filter(({ strain }) => strain > 0);
  return [...new Set(strainedAnswers.map(({ dimensionId }) => dimensionId))]
    .filter((dimensionId) => dimensionScores[dimensionId] >= CAUTION_THRESHOLD)
    .map((dimensionId) => ({
      dimensionId,
      answers: strainedAnswers.filter((answer) => answer.dimensionId === dimensionId),
    }));
}

/** Returns the check-in that draft becomes when it is submitted at now. */
export function buildCheckIn(draft, askedParts, now) {
  const wentWell = draft.wentWell.trim();
  return {
    id: createDatedId(draft.localDate, draft.uniqueId),
    kind: draft.kind,
    at: now.toISOString(),
    localDate: draft.localDate,
    ...scoreAnswers(askedParts, draft.values),
    ...(wentWell && { wentWell }),
  };
}

/** Returns the check-in of a zone picked directly. It scores only the answers that the member gave in draft. */
export function buildPickedCheckIn(draft, askedParts, now, selectedZone) {
  const givenEntries = Object.entries(draft.values).filter(
    ([questionId, value]) => value !== draft.copiedValues?.[questionId],
  );
  return {
    ...buildCheckIn({ ...draft, values: Object.fromEntries(givenEntries) }, askedParts, now),
    selectedZone,
  };
}
