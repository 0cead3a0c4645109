// A task's `steps` is an ordered array of `{ text, done }`. It is undefined when the task never had any.
import { getLimits, validateText } from './validation';

const STEP_LIMITS = getLimits('task').steps;

export const MAX_STEP_COUNT = STEP_LIMITS.maxItems;

export function validateStep({ text }) {
  return validateText(text, STEP_LIMITS.items.text);
}

/** Returns the first error among steps, or null. */
export function validateSteps(steps = []) {
  return steps.map(validateStep).find(Boolean) ?? null;
}

/** Trims each text and drops blank steps. */
export function normalizeSteps(steps) {
  return steps?.map((step) => ({ ...step, text: step.text.trim() })).filter(({ text }) => text !== '');
}

export function resetSteps(steps) {
  return steps?.map((step) => ({ ...step, done: false }));
}

/** Marks as done each step that has the index and text of a done step in previousSteps. */
export function restoreSteps(steps, previousSteps = []) {
  return steps?.map((step, index) =>
    previousSteps[index]?.text === step.text ? previousSteps[index] : step,
  );
}

export function updateStep(steps, stepIndex, fields) {
  return steps.map((step, index) => (index === stepIndex ? { ...step, ...fields } : step));
}

export function moveStepUp(steps, stepIndex) {
  return [
    ...steps.slice(0, stepIndex - 1),
    steps[stepIndex],
    steps[stepIndex - 1],
    ...steps.slice(stepIndex + 1),
  ];
}

export function countDoneSteps(steps = []) {
  return steps.filter(({ done }) => done).length;
}
