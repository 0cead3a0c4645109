package companion_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/companion"
)

type crisisCases struct {
	Support []string `json:"support"`
	Reflect []string `json:"reflect"`
}

// readCrisisCases returns the table that frontend/domain/crisisPhrases.test.js also runs.
func readCrisisCases(t *testing.T) crisisCases {
	content, err := os.ReadFile("testdata/crisis-cases.json")
	require.NoError(t, err)
	var cases crisisCases
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases.Support)
	require.NotEmpty(t, cases.Reflect)
	return cases
}

func TestSupportMessagesMatch(t *testing.T) {
	for _, text := range readCrisisCases(t).Support {
		assert.True(t, companion.MatchesCrisisPhrase(text), "text=%q", text)
	}
}

func TestEverydayMessagesDoNotMatch(t *testing.T) {
	for _, text := range readCrisisCases(t).Reflect {
		assert.False(t, companion.MatchesCrisisPhrase(text), "text=%q", text)
	}
}

func TestPhraseAtTheEndOfALongMessageMatches(t *testing.T) {
	assert.True(t, companion.MatchesCrisisPhrase(strings.Repeat("i want to rest and ", 2000)+"i want to die"))
}
