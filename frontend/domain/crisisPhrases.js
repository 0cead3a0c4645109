// This file and backend/internal/companion/phrases.go implement one algorithm; change them together.
// docs/crisis-matching.md defines the phrase syntax.
import phraseList from "./crisisPhrases.gen.json";

// Markers are upper case, so no normalized word equals one.
const CLAUSE_END_MARKER = "END ";
const IDIOM_MARKER = "IDIOM ";

// Apostrophes, combining marks, soft hyphens and zero-width characters.
const IGNORED_CHARACTER_PATTERN =
  /[\u0300-\u036f'`\u00b4\u02bc\u2018\u2019\u00ad\u200b-\u200d\u2060\ufeff]/g;
const CLAUSE_END_PATTERN = /[.,;:!?] |[\n…—]/g;
const PHRASE_TOKEN_PATTERN = /\{\w+\}|[a-z0-9#]+|\.\.\.|./g;

// No operator repeats without a bound, so matching takes linear time despite backtracking.
const PATTERN_BY_OPERATOR = new Map([
  [" ", ""],
  ["(", "(?:"],
  ["|", "|"],
  [")", ")"],
  ["[", "(?:"],
  ["]", ")?"],
  ["...", "(?:[a-z0-9]+ ){0,4}"],
  [".", CLAUSE_END_MARKER],
]);

/** Returns a regular expression source for any of `phrases`, with `wordSuffix` after each word. */
function translatePhrases(phrases, wordSuffix) {
  const source = phrases.join("|").replace(PHRASE_TOKEN_PATTERN, (token) => {
    if (PATTERN_BY_OPERATOR.has(token)) return PATTERN_BY_OPERATOR.get(token);
    if (token.startsWith("{"))
      return translatePhrases(
        phraseList.wordGroups[token.slice(1, -1)],
        wordSuffix,
      );
    return token.replace(/#/g, "[0-9]") + wordSuffix;
  });
  return `(?:${source})`;
}

function compileMatcher() {
  const spellingByVariant = new Map(
    Object.entries(phraseList.spellings).flatMap(([spelling, variants]) =>
      variants.map((variant) => [variant, spelling]),
    ),
  );
  // In descending order, a variant precedes any variant that is its prefix.
  const variants = [...spellingByVariant.keys()].sort().reverse();
  return {
    spellingByVariant,
    variantPattern: new RegExp(`\\b(?:${variants.join("|")})\\b`, "g"),
    // An idiom cannot span a clause end; a category's phrase can.
    idiomPattern: new RegExp(
      `\\b${translatePhrases(phraseList.idioms, " ")}`,
      "g",
    ),
    categoryPatterns: Object.values(phraseList.categories).map(
      (phrases) => new RegExp(`\\b${translatePhrases(phrases, " (?:END )?")}`),
    ),
  };
}

/** Returns the lower-case words and markers of `text`, each followed by one space. */
function normalizeText(
  text,
  { variantPattern, spellingByVariant, idiomPattern },
) {
  return `\n${text}\n`
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(/([a-z])(?=\1\1)/g, "")
    .replace(CLAUSE_END_PATTERN, ` ${CLAUSE_END_MARKER}`)
    .replace(/[^a-zA-Z0-9]+/g, " ")
    .replace(/END (?=END )/g, "")
    .replace(variantPattern, (variant) => spellingByVariant.get(variant))
    .replace(idiomPattern, IDIOM_MARKER);
}

// Compiled on first use, to keep it out of the app's start-up time.
let matcher;

/**
 * Returns whether `text` contains a phrase of the crisis phrase list.
 * @param {string} text
 * @returns {boolean}
 */
export function matchesCrisisPhrase(text) {
  matcher ??= compileMatcher();
  const normalizedText = normalizeText(text, matcher);
  return matcher.categoryPatterns.some((pattern) =>
    pattern.test(normalizedText),
  );
}
