package routes_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/testserver"
)

func buildSeedRecords(f *testing.F) string {
	records, err := json.Marshal([]api.UnvalidatedRecord{
		testserver.BuildTask("a", "Task", baseTime),
		testserver.BuildRecord(api.RecordTypeContact, "jo", baseTime, testserver.BuildContactData(nil)),
		testserver.BuildRecord(api.RecordTypeCompanionMessage, "b", baseTime, nil),
		testserver.BuildRecord(api.RecordTypeUser, "c", baseTime, map[string]any{"loadBudget": map[string]any{"GO": 8, "Caution": 4, "Stop": 0}}),
	})
	require.NoError(f, err)
	return string(records)
}

// fuzzRoute requires that no body causes a server error, in its own response or in the next sync.
func fuzzRoute(f *testing.F, path string, buildBody func(t *testing.T, input string) string) {
	server := testserver.New(f, func(options *app.Options) { options.DatabasePath = database.InMemoryPath })
	f.Cleanup(func() { server.T = f })
	f.Fuzz(func(t *testing.T, input string) {
		server.T = t
		// Passing an hour renews the limits on codes and restores.
		server.Clock.Advance(time.Hour)
		member := server.SignIn(memberEmail)
		response := member.Send(http.MethodPost, path, buildBody(t, input))
		require.Less(t, response.Status, http.StatusInternalServerError, string(response.Body))
		member.Sync(nil)
	})
}

func FuzzSync(f *testing.F) {
	f.Add(`{"cursor":null,"records":` + buildSeedRecords(f) + `}`)
	fuzzRoute(f, "/sync", func(_ *testing.T, input string) string { return input })
}

func FuzzArchiveDocument(f *testing.F) {
	f.Add(`{"format":"evenkeel-archive","version":1,"records":` + buildSeedRecords(f) + `}`)
	f.Add(`{"format":"evenkeel-archive","version":1,"records":[null]}`)
	fuzzRoute(f, "/imports", func(t *testing.T, input string) string { return buildZip(t, "evenkeel.json", input) })
}
