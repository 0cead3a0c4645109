package companion

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func collectSymbols(alternatives choice, symbols map[string]bool) {
	for _, sequence := range alternatives {
		for _, next := range sequence {
			symbols[next.symbol] = true
			collectSymbols(next.choice, symbols)
		}
	}
}

// Normalization removes fillers, variants, capitals and apostrophes, so a phrase that has one never matches.
func TestPhraseListsHoldOnlyNormalizedWords(t *testing.T) {
	for _, matcher := range []*phraseMatcher{crisisMatcher, replyMatcher} {
		symbols := map[string]bool{}
		collectSymbols(matcher.idioms, symbols)
		for _, phrases := range matcher.phrasesByCategory {
			collectSymbols(phrases, symbols)
		}
		for symbol := range symbols {
			assert.Regexp(t, `^(|[a-z0-9]+|[a-z]{1,12}\*|#+|\.|\.\.\.|~)$`, symbol)
			assert.NotContains(t, matcher.fillerWords, symbol)
			assert.Empty(t, matcher.spellingByVariant[symbol], "symbol=%q", symbol)
		}
	}
}

func TestSpellingVariantsFitTheWordLimit(t *testing.T) {
	for variant := range crisisMatcher.spellingByVariant {
		assert.LessOrEqual(t, len(strings.Fields(variant)), maxVariantWordCount, "variant=%q", variant)
	}
}

func TestMalformedPhrasePanics(t *testing.T) {
	for _, phrase := range []string{"(a|b", "a)", "[a)", "{undefined}"} {
		assert.Panics(t, func() { mustParsePhrases([]string{phrase}, nil) }, "phrase=%q", phrase)
	}
}
