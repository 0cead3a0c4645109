package companion

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
)

// phrases.go, syntax.go and search.go implement the same algorithm as frontend/domain/crisisPhrases.js.
// Change them together.

const maxVariantWordCount = 4

var (
	// Combining marks, apostrophes, soft hyphens and zero-width characters.
	ignoredCharacterPattern = regexp.MustCompile("[\u0300-\u036f'`\u00b4\u02bc\u2018\u2019\u00ad\u200b-\u200d\u2060\ufeff]")
	// A word, or the punctuation that ends a clause.
	tokenPattern = regexp.MustCompile(`([a-z0-9]+)|[.,;:!?] |[\n…—]`)
)

// phraseList is the content of a phrase file.
type phraseList struct {
	Categories  map[string][]string `json:"categories"`
	Idioms      []string            `json:"idioms"`
	WordGroups  map[string][]string `json:"wordGroups"`
	Spellings   map[string][]string `json:"spellings"`
	FillerWords []string            `json:"fillerWords"`
}

// phraseMatcher is a parsed phraseList. It is safe for concurrent use.
type phraseMatcher struct {
	phrasesByCategory map[string]choice
	idioms            choice
	spellingByVariant map[string]string
	fillerWords       []string
}

// mustCompileMatcher panics if the embedded listJSON is malformed.
func mustCompileMatcher(listJSON []byte) *phraseMatcher {
	var list phraseList
	if err := json.Unmarshal(listJSON, &list); err != nil {
		panic(fmt.Errorf("decode phrase list: %w", err))
	}
	matcher := &phraseMatcher{
		phrasesByCategory: map[string]choice{},
		idioms:            mustParsePhrases(list.Idioms, list.WordGroups),
		spellingByVariant: map[string]string{},
		fillerWords:       list.FillerWords,
	}
	for category, phrases := range list.Categories {
		matcher.phrasesByCategory[category] = mustParsePhrases(phrases, list.WordGroups)
	}
	for spelling, variants := range list.Spellings {
		for _, variant := range variants {
			matcher.spellingByVariant[variant] = spelling
		}
	}
	return matcher
}

// findCategories returns the categories that have a phrase in text, outside its idioms.
func (m *phraseMatcher) findCategories(text string) []string {
	tokens := m.correctSpellings(m.splitTokens(text))
	for end, start := range newTokenSearch(tokens, false).findSpans(m.idioms) {
		for index := start; index < end; index++ {
			tokens[index] = idiomToken
		}
	}
	search := newTokenSearch(tokens, true)
	var categories []string
	for category, phrases := range m.phrasesByCategory {
		if len(search.findSpans(phrases)) > 0 {
			categories = append(categories, category)
		}
	}
	return categories
}

// splitTokens returns the lower-case words of text, without fillers, and a clauseEndToken around each clause.
func (m *phraseMatcher) splitTokens(text string) []string {
	text = shortenLetterRuns(ignoredCharacterPattern.ReplaceAllString(strings.ToLower(text), ""))
	tokens := []string{clauseEndToken}
	for _, match := range tokenPattern.FindAllStringSubmatch(text+"\n", -1) {
		word := match[1]
		if word != "" && !slices.Contains(m.fillerWords, word) {
			tokens = append(tokens, word)
		} else if word == "" && tokens[len(tokens)-1] != clauseEndToken {
			tokens = append(tokens, clauseEndToken)
		}
	}
	return tokens
}

// shortenLetterRuns reduces each run of one letter to two characters.
func shortenLetterRuns(text string) string {
	shortened := make([]byte, 0, len(text))
	for index, character := range []byte(text) {
		isLetter := character >= 'a' && character <= 'z'
		if !isLetter || index < 2 || text[index-1] != character || text[index-2] != character {
			shortened = append(shortened, character)
		}
	}
	return string(shortened)
}

// correctSpellings replaces the longest variant at each index with its spelling.
func (m *phraseMatcher) correctSpellings(tokens []string) []string {
	corrected := make([]string, 0, len(tokens))
	for index := 0; index < len(tokens); {
		spelling, wordCount := tokens[index], 1
		for length := 1; length <= min(maxVariantWordCount, len(tokens)-index); length++ {
			if match, isVariant := m.spellingByVariant[strings.Join(tokens[index:index+length], " ")]; isVariant {
				spelling, wordCount = match, length
			}
		}
		corrected = append(corrected, strings.Fields(spelling)...)
		index += wordCount
	}
	return corrected
}
