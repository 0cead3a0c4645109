// The twin of backend/internal/companion/phrases.go. Change them together.
import phraseList from './crisisPhrases.gen.json';
import { CLAUSE_END_TOKEN, findSpans, IDIOM_TOKEN, parsePhrases } from './crisisPhrasesSearch';

const MAX_VARIANT_WORD_COUNT = 4;

// Combining marks, apostrophes, soft hyphens and zero-width characters.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'`\u00b4\u02bc\u2018\u2019\u00ad\u200b-\u200d\u2060\ufeff]/g;
// Every letter of a run except the last two.
const EXCESS_LETTER_PATTERN = /([a-z])(?=\1\1)/g;
// A word, or the punctuation that ends a clause.
const TOKEN_PATTERN = /([a-z0-9]+)|[.,;:!?] |[\n…—]/g;

function compileMatcher({ categories, idioms, wordGroups, spellings, fillerWords }) {
  const choiceByName = {};
  const getWordGroup = (name) => (choiceByName[name] ??= parsePhrases(wordGroups[name], getWordGroup));
  return {
    phrases: parsePhrases(Object.values(categories).flat(), getWordGroup),
    idioms: parsePhrases(idioms, getWordGroup),
    spellingByVariant: new Map(
      Object.entries(spellings).flatMap(([spelling, variants]) =>
        variants.map((variant) => [variant, spelling]),
      ),
    ),
    fillerWords: new Set(fillerWords),
  };
}

/** Returns the lower-case words of `text`, without fillers, and a CLAUSE_END_TOKEN around each clause. */
function splitTokens(text, { fillerWords }) {
  const plainText = text
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(EXCESS_LETTER_PATTERN, '');
  const tokens = [CLAUSE_END_TOKEN];
  for (const [, word] of `${plainText}\n`.matchAll(TOKEN_PATTERN)) {
    if (word && !fillerWords.has(word)) tokens.push(word);
    else if (!word && tokens[tokens.length - 1] !== CLAUSE_END_TOKEN) tokens.push(CLAUSE_END_TOKEN);
  }
  return tokens;
}

/** Replaces the longest variant at each index with its spelling. */
function correctSpellings(tokens, { spellingByVariant }) {
  const corrected = [];
  for (let index = 0; index < tokens.length;) {
    let spelling = tokens[index];
    let wordCount = 1;
    for (let length = 1; length <= Math.min(MAX_VARIANT_WORD_COUNT, tokens.length - index); length += 1) {
      const match = spellingByVariant.get(tokens.slice(index, index + length).join(' '));
      if (match) [spelling, wordCount] = [match, length];
    }
    corrected.push(...spelling.split(' '));
    index += wordCount;
  }
  return corrected;
}

// Compiled on first use, to keep it out of the app's start-up time.
let matcher;

/**
 * Returns whether `text` contains a phrase of the crisis phrase list, outside its idioms.
 * @param {string} text
 * @returns {boolean}
 */
export function matchesCrisisPhrase(text) {
  matcher ??= compileMatcher(phraseList);
  const tokens = correctSpellings(splitTokens(text, matcher), matcher);
  const idiomSpans = findSpans(matcher.idioms, tokens, { canCrossClauseEnd: false });
  idiomSpans.forEach((start, end) => tokens.fill(IDIOM_TOKEN, start, end));
  return findSpans(matcher.phrases, tokens, { canCrossClauseEnd: true }).size > 0;
}
