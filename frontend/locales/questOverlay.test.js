import { flattenMessages } from '../test/flattenMessages';
import en from './en';
import questOverlay from './en/questOverlay.json';
import { QUEST_LANGUAGE, i18n } from './i18n';

const PLACEHOLDER_PATTERN = /{{\w+}}/g;
// "The rest" means the remainder.
const STANDARD_TERM_PATTERN = /spoon|capacity|(?<!the )\brest(s|ing|ed)?\b/i;
// Text for a crisis, for other people, or that a stored answer depends on.
const PLAIN_KEY_PATTERN = /^(support|companion|contacts|reportDocument|dimensions|flares\.severities)\./;

const standardMessages = new Map(flattenMessages(en));
const questMessages = new Map(flattenMessages(questOverlay));

const hasStandardTerm = (text) => STANDARD_TERM_PATTERN.test(text.replace(PLACEHOLDER_PATTERN, ''));
const listPlaceholders = (text) => (text.match(PLACEHOLDER_PATTERN) ?? []).sort();

test('no spoon, capacity or rest wording remains under the overlay', () => {
  const uncoveredKeys = [...standardMessages.keys()].filter(
    (key) =>
      !PLAIN_KEY_PATTERN.test(key) && hasStandardTerm(questMessages.get(key) ?? standardMessages.get(key)),
  );

  expect(uncoveredKeys).toEqual([]);
});

test.each([...questMessages])('%s relabels a standard message and keeps its values', (key, text) => {
  expect(listPlaceholders(text)).toEqual(listPlaceholders(standardMessages.get(key)));
});

test('Support and other plain text is not relabelled', () => {
  expect([...questMessages.keys()].filter((key) => PLAIN_KEY_PATTERN.test(key))).toEqual([]);
});

test('the overlay has no damage or death wording', () => {
  const pattern = /\b(damage|hurt|wound|death|dead|die|dying|kill|defeat|game over|lives|respawn)/i;

  expect([...questMessages.values()].filter((text) => pattern.test(text))).toEqual([]);
});

test('the overlay has plural forms', () => {
  expect(i18n.t('tasks.loadCost', { lng: QUEST_LANGUAGE, count: 1 })).toBe('1 action point');
});

test('a key outside the overlay has its standard text', () => {
  expect(i18n.t('support.title', { lng: QUEST_LANGUAGE })).toBe('Support');
});
