package companion

import (
	"encoding/json"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
)

// This file and frontend/domain/crisisPhrases.js implement one algorithm; change them together.
// docs/crisis-matching.md defines the phrase syntax.

// Markers are upper case, so no normalized word equals one.
const (
	clauseEndMarker = "END "
	idiomMarker     = "IDIOM "
)

var (
	// Apostrophes, combining marks, soft hyphens and zero-width characters.
	ignoredCharacterPattern = regexp.MustCompile("['`\u00b4\u02bc\u2018\u2019\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]")
	clauseEndPattern        = regexp.MustCompile(`[.,;:!?] |[\n…—]`)
	separatorPattern        = regexp.MustCompile(`[^a-zA-Z0-9]+`)
	clauseEndRunPattern     = regexp.MustCompile(`(?:END )+`)
	phraseTokenPattern      = regexp.MustCompile(`\{\w+\}|[a-z0-9#]+|\.\.\.|.`)
)

var patternByOperator = map[string]string{
	" ":   "",
	"(":   "(?:",
	"|":   "|",
	")":   ")",
	"[":   "(?:",
	"]":   ")?",
	"...": "(?:[a-z0-9]+ ){0,4}",
	".":   clauseEndMarker,
}

// phraseList is the content of a phrase file.
type phraseList struct {
	Categories map[string][]string `json:"categories"`
	Idioms     []string            `json:"idioms"`
	WordGroups map[string][]string `json:"wordGroups"`
	Spellings  map[string][]string `json:"spellings"`
}

// phraseMatcher is a compiled phraseList. It is safe for concurrent use.
type phraseMatcher struct {
	spellingByVariant map[string]string
	variantPattern    *regexp.Regexp
	idiomPattern      *regexp.Regexp
	patternByCategory map[string]*regexp.Regexp
}

// mustCompileMatcher panics if the embedded listJSON is malformed.
func mustCompileMatcher(listJSON []byte) *phraseMatcher {
	var list phraseList
	if err := json.Unmarshal(listJSON, &list); err != nil {
		panic(fmt.Errorf("decode phrase list: %w", err))
	}
	matcher := &phraseMatcher{
		spellingByVariant: map[string]string{},
		// An idiom cannot span a clause end; a category's phrase can.
		idiomPattern:      regexp.MustCompile(`\b` + list.translatePhrases(list.Idioms, " ")),
		patternByCategory: map[string]*regexp.Regexp{},
	}
	for category, phrases := range list.Categories {
		matcher.patternByCategory[category] = regexp.MustCompile(`\b` + list.translatePhrases(phrases, " (?:END )?"))
	}
	for spelling, variants := range list.Spellings {
		for _, variant := range variants {
			matcher.spellingByVariant[variant] = spelling
		}
	}
	// In descending order, a variant precedes any variant that is its prefix.
	variants := slices.Sorted(maps.Keys(matcher.spellingByVariant))
	slices.Reverse(variants)
	matcher.variantPattern = regexp.MustCompile(`\b(?:` + strings.Join(variants, "|") + `)\b`)
	return matcher
}

// translatePhrases returns a regular expression for any of phrases, with wordSuffix after each word.
func (l phraseList) translatePhrases(phrases []string, wordSuffix string) string {
	return "(?:" + phraseTokenPattern.ReplaceAllStringFunc(strings.Join(phrases, "|"), func(token string) string {
		if pattern, isOperator := patternByOperator[token]; isOperator {
			return pattern
		}
		if strings.HasPrefix(token, "{") {
			group, isDefined := l.WordGroups[strings.Trim(token, "{}")]
			if !isDefined {
				panic("phrase list has no word group " + token)
			}
			return l.translatePhrases(group, wordSuffix)
		}
		return strings.ReplaceAll(token, "#", "[0-9]") + wordSuffix
	}) + ")"
}

// normalizeText returns the lower-case words and markers of text, each followed by one space.
func (m *phraseMatcher) normalizeText(text string) string {
	text = ignoredCharacterPattern.ReplaceAllString(strings.ToLower(text), "")
	text = clauseEndPattern.ReplaceAllString("\n"+shortenLetterRuns(text)+"\n", " "+clauseEndMarker)
	text = separatorPattern.ReplaceAllString(text, " ")
	text = clauseEndRunPattern.ReplaceAllString(text, clauseEndMarker)
	text = m.variantPattern.ReplaceAllStringFunc(text, func(variant string) string { return m.spellingByVariant[variant] })
	return m.idiomPattern.ReplaceAllString(text, idiomMarker)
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

// matchesText reports whether text contains a phrase of any category.
func (m *phraseMatcher) matchesText(text string) bool {
	normalizedText := m.normalizeText(text)
	for _, pattern := range m.patternByCategory {
		if pattern.MatchString(normalizedText) {
			return true
		}
	}
	return false
}
