// The dimension editor's values: a dimension with its `questions`, whose thresholds are held as typed text.
import isDeepEqual from 'fast-deep-equal';
import { deleteItem, saveItem } from './changes';
import { STRAINED_ON_NO } from './dimensions';
import { getLimits, parseDecimal, validateText } from './validation';
import { DEFAULT_STOP_THRESHOLD } from './zone';

export const MIN_QUESTION_COUNT = 2;
export const MAX_QUESTION_COUNT = 3;

export function formatThresholds({ caution, stop }) {
  return { caution: String(caution), stop: String(stop) };
}

function parseThresholds({ caution, stop }) {
  return { caution: parseDecimal(caution), stop: parseDecimal(stop) };
}

export function createQuestionValues(id, dimensionId, order) {
  const thresholds = formatThresholds(STRAINED_ON_NO);
  return { id, dimensionId, order, text: '', kind: 'scale3', weight: 1, enabled: true, thresholds };
}

export function createDimensionValues(createId, order) {
  const id = createId();
  const questions = Array.from({ length: MIN_QUESTION_COUNT }, (_, index) =>
    createQuestionValues(createId(), id, index),
  );
  return {
    id,
    name: '',
    builtIn: false,
    enabled: true,
    order,
    stopThreshold: DEFAULT_STOP_THRESHOLD,
    questions,
  };
}

export function toDimensionValues({ dimension, questions }) {
  return {
    ...dimension,
    questions: questions.map((question) => ({
      ...question,
      thresholds: formatThresholds(question.thresholds),
    })),
  };
}

function validateThresholds(thresholdTexts) {
  const { caution, stop } = parseThresholds(thresholdTexts);
  if (!Number.isFinite(caution) || !Number.isFinite(stop)) return { key: 'validation.number' };
  return caution === stop ? { key: 'dimensionEditor.thresholdsEqual' } : null;
}

/** Returns errors keyed by `name`, `<question id>.text` and `<question id>.thresholds`. */
export function validateDimensionValues({ name, questions }) {
  const questionErrors = questions.flatMap(({ id, text, thresholds }) => [
    [`${id}.text`, validateText(text, getLimits('question').text, 'dimensionEditor.questionRequired')],
    [`${id}.thresholds`, validateThresholds(thresholds)],
  ]);
  return {
    name: validateText(name, getLimits('dimension').name, 'dimensionEditor.nameRequired'),
    ...Object.fromEntries(questionErrors),
  };
}

/** Returns the changes from storedPart, which may be undefined, to values. An unedited built-in is not written. */
export function buildDimensionChanges({ questions, ...dimensionValues }, storedPart) {
  const storedQuestions = storedPart?.questions ?? [];
  const dimension = { ...dimensionValues, name: dimensionValues.name.trim() };
  const editedQuestions = questions
    .map((question) => ({
      ...question,
      text: question.text.trim(),
      thresholds: parseThresholds(question.thresholds),
    }))
    .filter((question) => !storedQuestions.some((storedQuestion) => isDeepEqual(storedQuestion, question)));
  const removedQuestions = storedQuestions.filter(
    ({ id }) => !questions.some((question) => question.id === id),
  );
  return [
    ...editedQuestions.map((question) => saveItem('question', question)),
    ...removedQuestions.map(({ id }) => deleteItem('question', id)),
    ...(isDeepEqual(dimension, storedPart?.dimension) ? [] : [saveItem('dimension', dimension)]),
  ];
}
