// The twin of syntax.go and search.go in backend/internal/companion. Change them together.
// docs/crisis-matching.md defines the phrase syntax.

export const CLAUSE_END_TOKEN = '.';
export const IDIOM_TOKEN = '_';

const MAX_STEM_LENGTH = 12;
const MAX_GAP_LENGTH_BY_SYMBOL = new Map([
  ['...', 4],
  ['~', 12],
]);
const PHRASE_SYMBOL_PATTERN = /\{\w+\}|[a-z0-9#*]+|\.\.\.|\S/g;

/**
 * Returns the choice among `phrases`. A choice is an array of alternatives, each an array of terms.
 * A term is a symbol (a word, wildcard, gap or clause end) or a nested choice.
 * The server's parser validates the syntax of the list.
 */
export function parsePhrases(phrases, getWordGroup) {
  return phrases.flatMap((phrase) => parseChoice(phrase.match(PHRASE_SYMBOL_PATTERN), getWordGroup));
}

/** Consumes `symbols` through the next closing bracket, or all of them. */
function parseChoice(symbols, getWordGroup) {
  const choice = [[]];
  while (symbols.length > 0) {
    const symbol = symbols.shift();
    const sequence = choice[choice.length - 1];
    if (symbol === ')' || symbol === ']') break;
    if (symbol === '|') choice.push([]);
    else if (symbol === '(') sequence.push(parseChoice(symbols, getWordGroup));
    else if (symbol === '[') sequence.push([...parseChoice(symbols, getWordGroup), []]);
    else if (symbol.startsWith('{')) sequence.push(getWordGroup(symbol.slice(1, -1)));
    else sequence.push(symbol);
  }
  return choice;
}

/**
 * Returns the matches of `choice` in `tokens` as spans: a Map from exclusive end index to start index.
 * A term visits only the tokens that it matches and nothing backtracks, so the running time is linear
 * in `tokens.length`.
 */
export function findSpans(choice, tokens, { canCrossClauseEnd }) {
  const search = { tokens, indexesBySymbol: indexTokens(tokens), canCrossClauseEnd };
  return extendByChoice(new Map(tokens.map((_, index) => [index, index])), choice, search);
}

/** Indexes each token under itself and under every wildcard that matches it. */
function indexTokens(tokens) {
  const indexesBySymbol = new Map();
  tokens.forEach((token, index) => {
    const symbols = [token];
    if (/[0-9]/.test(token)) symbols.push(token.replace(/[0-9]/g, '#'));
    for (let length = 1; length <= Math.min(token.length, MAX_STEM_LENGTH); length += 1) {
      symbols.push(`${token.slice(0, length)}*`);
    }
    for (const symbol of symbols) {
      if (!indexesBySymbol.has(symbol)) indexesBySymbol.set(symbol, []);
      indexesBySymbol.get(symbol).push(index);
    }
  });
  return indexesBySymbol;
}

function extendByChoice(spans, choice, search) {
  const extended = new Map();
  for (const sequence of choice) {
    let partial = spans;
    for (let index = 0; index < sequence.length && partial.size > 0; index += 1) {
      partial = extendByTerm(partial, sequence[index], search);
    }
    partial.forEach((start, end) => extended.set(end, start));
  }
  return extended;
}

function extendByTerm(spans, term, search) {
  if (Array.isArray(term)) return extendByChoice(spans, term, search);
  if (MAX_GAP_LENGTH_BY_SYMBOL.has(term)) return extendByGap(spans, term, search);
  const extended = new Map();
  for (const index of search.indexesBySymbol.get(term) ?? []) {
    if (!spans.has(index)) continue;
    extended.set(index + 1, spans.get(index));
    if (search.canCrossClauseEnd && search.tokens[index + 1] === CLAUSE_END_TOKEN) {
      extended.set(index + 2, spans.get(index));
    }
  }
  return extended;
}

function extendByGap(spans, symbol, { tokens }) {
  const extended = new Map(spans);
  spans.forEach((start, end) => {
    const gapEnd = Math.min(end + MAX_GAP_LENGTH_BY_SYMBOL.get(symbol), tokens.length);
    for (let index = end; index < gapEnd; index += 1) {
      const isWord = tokens[index] !== CLAUSE_END_TOKEN && tokens[index] !== IDIOM_TOKEN;
      if (spans.has(index + 1) || (symbol === '...' && !isWord)) break;
      extended.set(index + 1, start);
    }
  });
  return extended;
}
