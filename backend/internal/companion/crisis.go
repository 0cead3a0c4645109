package companion

import _ "embed"

//go:embed crisis-phrases.json
var crisisPhrasesJSON []byte

var crisisMatcher = mustCompileMatcher(crisisPhrasesJSON)

// MatchesCrisisPhrase reports whether text contains a phrase of crisis-phrases.json.
// Its running time is linear in len(text).
func MatchesCrisisPhrase(text string) bool {
	return len(crisisMatcher.findCategories(text)) > 0
}
