import apiRules from './apiRules.gen.json';

/** Returns the server's limits for the fields of a record type, such as `getLimits('task').title.maxLength`. */
export function getLimits(recordType) {
  return apiRules.records[recordType].limits;
}

/** Returns null, or an error as the `{ key, ...parameters }` of a message. Blank text needs a requiredKey to be one. */
export function validateText(text, { maxLength }, requiredKey) {
  const { length } = text.trim();
  if (length === 0 && requiredKey) return { key: requiredKey };
  if (length > maxLength) return { key: 'validation.tooLong', count: length - maxLength, maxLength };
  return null;
}

export function isEmailAddress(text) {
  const { pattern, maxLength } = apiRules.emailAddress;
  return text.length <= maxLength && new RegExp(pattern).test(text);
}

/** Parses a number typed with a decimal point or comma. Returns null for blank text and NaN for other text. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Tells whether any value of errors, an object of field name to error or null, is an error. */
export function hasErrors(errors) {
  return Object.values(errors).some(Boolean);
}
