package companion

import (
	"maps"
	"regexp"
)

const (
	clauseEndToken = "."
	idiomToken     = "_"
	maxStemLength  = 12
)

var (
	maxGapLengthBySymbol = map[string]int{"...": 4, "~": 12}
	digitPattern         = regexp.MustCompile(`[0-9]`)
)

// spans maps the exclusive end index of each partial match to its start index.
type spans map[int]int

// tokenSearch finds phrases in tokens. A term visits only the tokens that it matches and nothing
// backtracks, so the running time is linear in len(tokens).
type tokenSearch struct {
	tokens            []string
	indexesBySymbol   map[string][]int
	emptySpans        spans
	canCrossClauseEnd bool
}

// newTokenSearch indexes each token under itself and under every wildcard that matches it.
func newTokenSearch(tokens []string, canCrossClauseEnd bool) tokenSearch {
	search := tokenSearch{tokens, map[string][]int{}, spans{}, canCrossClauseEnd}
	for index, token := range tokens {
		search.emptySpans[index] = index
		symbols := []string{token}
		if digitPattern.MatchString(token) {
			symbols = append(symbols, digitPattern.ReplaceAllString(token, "#"))
		}
		for length := 1; length <= min(len(token), maxStemLength); length++ {
			symbols = append(symbols, token[:length]+"*")
		}
		for _, symbol := range symbols {
			search.indexesBySymbol[symbol] = append(search.indexesBySymbol[symbol], index)
		}
	}
	return search
}

// findSpans returns the matches of phrases.
func (s tokenSearch) findSpans(phrases choice) spans {
	return s.extendByChoice(s.emptySpans, phrases)
}

func (s tokenSearch) extendByChoice(current spans, alternatives choice) spans {
	extended := spans{}
	for _, sequence := range alternatives {
		partial := current
		for index := 0; index < len(sequence) && len(partial) > 0; index++ {
			partial = s.extendByTerm(partial, sequence[index])
		}
		maps.Copy(extended, partial)
	}
	return extended
}

func (s tokenSearch) extendByTerm(current spans, next term) spans {
	if next.symbol == "" {
		return s.extendByChoice(current, next.choice)
	}
	if _, isGap := maxGapLengthBySymbol[next.symbol]; isGap {
		return s.extendByGap(current, next.symbol)
	}
	extended := spans{}
	for _, index := range s.indexesBySymbol[next.symbol] {
		if start, isAdjacent := current[index]; isAdjacent {
			extended[index+1] = start
			if s.canCrossClauseEnd && index+1 < len(s.tokens) && s.tokens[index+1] == clauseEndToken {
				extended[index+2] = start
			}
		}
	}
	return extended
}

func (s tokenSearch) extendByGap(current spans, symbol string) spans {
	extended := maps.Clone(current)
	for end, start := range current {
		for index := end; index < min(end+maxGapLengthBySymbol[symbol], len(s.tokens)); index++ {
			_, isNextSpanEnd := current[index+1]
			isWord := s.tokens[index] != clauseEndToken && s.tokens[index] != idiomToken
			if isNextSpanEnd || (symbol == "..." && !isWord) {
				break
			}
			extended[index+1] = start
		}
	}
	return extended
}
