import { getLimits, validateText } from './validation';

const LIMITS = getLimits('spinner');
const FULL_TURN_DEGREES = 360;
const SPIN_TURN_COUNT = 3;

export const MIN_OPTION_COUNT = LIMITS.options.minItems;
export const MAX_OPTION_COUNT = LIMITS.options.maxItems;

export function createSpinner(id) {
  return { id, name: '', options: Array(MIN_OPTION_COUNT).fill(''), lastResult: null };
}

/** Trims the texts and drops blank options. lastResult stays while it is one of the options. */
export function normalizeSpinner(spinner) {
  const options = spinner.options.map((option) => option.trim()).filter(Boolean);
  const lastResult = options.includes(spinner.lastResult) ? spinner.lastResult : null;
  return { ...spinner, name: spinner.name.trim(), options, lastResult };
}

function validateOptionCount(optionCount) {
  if (optionCount < MIN_OPTION_COUNT) {
    return { key: 'spinner.tooFew', count: MIN_OPTION_COUNT - optionCount, limit: MIN_OPTION_COUNT };
  }
  if (optionCount > MAX_OPTION_COUNT) {
    return { key: 'spinner.tooMany', count: optionCount - MAX_OPTION_COUNT, limit: MAX_OPTION_COUNT };
  }
  return null;
}

/** Returns errors for `name`, `optionCount` and each `option:<index>`. */
export function validateSpinner(spinner) {
  const optionErrors = spinner.options.map((option, index) => [
    `option:${index}`,
    validateText(option, LIMITS.options.items),
  ]);
  return {
    name: validateText(spinner.name, LIMITS.name, 'spinner.nameRequired'),
    optionCount: validateOptionCount(normalizeSpinner(spinner).options.length),
    ...Object.fromEntries(optionErrors),
  };
}

/** Maps randomValue, uniform in [0, 1), to an index below optionCount. Every index is equally likely. */
export function pickOptionIndex(optionCount, randomValue) {
  return Math.floor(randomValue * optionCount);
}

/** Returns the centre of an option's slice, in degrees clockwise from the pointer on an unrotated wheel. */
export function getSliceAngle(optionIndex, optionCount) {
  return (FULL_TURN_DEGREES * optionIndex) / optionCount;
}

/** Returns the clockwise rotation, in degrees, that puts optionIndex under the pointer. */
export function getRestRotation(optionIndex, optionCount) {
  return FULL_TURN_DEGREES - getSliceAngle(optionIndex, optionCount);
}

/** Returns a rotation several turns past currentRotation that puts optionIndex under the pointer. */
export function getSpinRotation(currentRotation, optionIndex, optionCount) {
  const turnCount = Math.ceil(currentRotation / FULL_TURN_DEGREES) + SPIN_TURN_COUNT;
  return turnCount * FULL_TURN_DEGREES + getRestRotation(optionIndex, optionCount);
}

const UPRIGHT_MAX_OPTION_COUNT = 6;
const UPRIGHT_MAX_LINE_COUNT = 2;
const UPRIGHT_MAX_LINE_LENGTH = 10;
const RADIAL_MAX_LENGTH = 12;

function fitsUpright(option) {
  const lines = [];
  for (const word of option.split(/\s+/)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && extendedLine.length <= UPRIGHT_MAX_LINE_LENGTH)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return (
    lines.length <= UPRIGHT_MAX_LINE_COUNT && lines.every(({ length }) => length <= UPRIGHT_MAX_LINE_LENGTH)
  );
}

/** Returns how the wheel labels options: 'upright', 'radial', or 'numbered' when one of them fits neither way. */
export function getLabelLayout(options) {
  if (options.length <= UPRIGHT_MAX_OPTION_COUNT && options.every(fitsUpright)) return 'upright';
  return options.every(({ length }) => length <= RADIAL_MAX_LENGTH) ? 'radial' : 'numbered';
}
