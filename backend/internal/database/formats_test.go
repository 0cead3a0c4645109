package database_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/testserver"
)

// signInToFixture opens a copy of testdata/<name>, which migrates it, and signs its member in.
func signInToFixture(t *testing.T, name string) *testserver.Member {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, database.Copy(filepath.Join("testdata", name), path))
	return testserver.New(t, func(options *app.Options) { options.DatabasePath = path }).SignIn("sam@example.test")
}

func TestFormat1OpensWithEveryRecord(t *testing.T) {
	assert.Len(t, signInToFixture(t, "format1.db").Sync(nil).Records, 74)
}

func TestFormat1KeepsConsent(t *testing.T) {
	assert.Equal(t, "accepted", signInToFixture(t, "format1.db").GetData(api.RecordTypeContact, "jo")["inviteState"])
}

func TestFormat1KeepsTheSubscription(t *testing.T) {
	member := signInToFixture(t, "format1.db")
	assert.Equal(t, "active", member.GetData(api.RecordTypeUser, member.UserID)["subscription"])
}
