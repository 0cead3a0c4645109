import { ANSWER_VALUES } from '../../domain/dimensions';

/** Returns a stored answer's value as the member saw it: "Yes", "Partly", "No" or a number. */
export function describeAnswer({ kind, value }, t) {
  const answerName = Object.keys(ANSWER_VALUES).find((name) => ANSWER_VALUES[name] === value);
  return kind === 'number' || !answerName ? String(value) : t(`checkIn.answers.${answerName}`);
}
