import { sortByField } from './sorting';
import { DEFAULT_STOP_THRESHOLD } from './zone';

/** The stored value of each answer to a yesno or scale3 question. */
export const ANSWER_VALUES = { yes: 1, partly: 0.5, no: 0 };
export const STRAINED_ON_NO = { caution: 0.5, stop: 0 };
export const STRAINED_ON_YES = { caution: 0.5, stop: 1 };

const SLEEP_QUESTION = {
  kind: 'number',
  thresholds: { caution: 6, stop: 4 },
  morningOnly: true,
  maxValue: 24,
};

// Ids are fixed. A built-in dimension or question becomes a record only when the member edits it.
const BUILT_IN_DIMENSIONS = [
  {
    id: 'physical',
    questions: {
      eaten: { thresholds: STRAINED_ON_NO },
      sleep: { ...SLEEP_QUESTION, weight: 2 },
      movement: { thresholds: STRAINED_ON_NO, weight: 2 },
    },
  },
  {
    id: 'mental',
    questions: { message: { thresholds: STRAINED_ON_NO }, nextThing: { thresholds: STRAINED_ON_NO } },
  },
  {
    id: 'emotional',
    questions: { overload: { thresholds: STRAINED_ON_YES }, thought: { thresholds: STRAINED_ON_YES } },
  },
  {
    id: 'social',
    questions: { reply: { thresholds: STRAINED_ON_NO }, company: { thresholds: STRAINED_ON_NO } },
  },
  {
    id: 'environmental',
    questions: { interruption: { thresholds: STRAINED_ON_YES }, basics: { thresholds: STRAINED_ON_NO } },
  },
  {
    id: 'sensory',
    enabled: false,
    questions: { bothered: { thresholds: STRAINED_ON_YES }, stopped: { thresholds: STRAINED_ON_YES } },
  },
  {
    id: 'pain',
    enabled: false,
    questions: { stronger: { thresholds: STRAINED_ON_YES }, limited: { thresholds: STRAINED_ON_YES } },
  },
  {
    id: 'fatigue',
    enabled: false,
    questions: { lieDown: { thresholds: STRAINED_ON_YES }, extraRests: { thresholds: STRAINED_ON_YES } },
  },
];

function buildBuiltInDimensions(translate) {
  return BUILT_IN_DIMENSIONS.map(({ id, enabled = true }, order) => ({
    id,
    name: translate(`dimensions.${id}.name`),
    builtIn: true,
    enabled,
    order,
    stopThreshold: DEFAULT_STOP_THRESHOLD,
  }));
}

function buildBuiltInQuestions(translate) {
  return BUILT_IN_DIMENSIONS.flatMap(({ id: dimensionId, questions }) =>
    Object.entries(questions).map(([name, question], order) => ({
      id: `${dimensionId}:${name}`,
      dimensionId,
      text: translate(`dimensions.${dimensionId}.${name}`),
      kind: 'scale3',
      weight: 1,
      enabled: true,
      order,
      ...(question.kind === 'number' && { unit: translate('dimensions.hoursUnit') }),
      ...question,
    })),
  );
}

function overlayItems(builtInItems, storedItems) {
  const itemsById = new Map([...builtInItems, ...storedItems].map((item) => [item.id, item]));
  return sortByField([...itemsById.values()], 'order');
}

/** Returns `[{ dimension, questions }]` in order: the built-in ones overlaid with the member's records. */
export function buildQuestionnaire(storedDimensions, storedQuestions, translate) {
  const questions = overlayItems(buildBuiltInQuestions(translate), storedQuestions);
  return overlayItems(buildBuiltInDimensions(translate), storedDimensions).map((dimension) => ({
    dimension,
    questions: questions.filter(({ dimensionId }) => dimensionId === dimension.id),
  }));
}

/** Returns the parts of questionnaire that a check-in of kind asks. */
export function selectAskedParts(questionnaire, kind) {
  const isAsked = (question) => question.enabled !== false && (kind === 'morning' || !question.morningOnly);
  return questionnaire
    .map(({ dimension, questions }) => ({ dimension, questions: questions.filter(isAsked) }))
    .filter(({ dimension, questions }) => dimension.enabled && questions.length > 0);
}
