package routes_test

import (
	"database/sql"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/testserver"
)

func deleteAccount(t *testing.T, member *testserver.Member) {
	require.Equal(t, http.StatusNoContent, member.Send(http.MethodDelete, "/account", nil).Status)
}

// countRowsByTable covers every table except those that no account writes to.
func countRowsByTable(t *testing.T, server *testserver.Server) map[string]int {
	db, err := sql.Open("sqlite3", server.Options.DatabasePath)
	require.NoError(t, err)
	defer db.Close()
	tables, err := db.Query("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('database_epoch', 'goose_db_version', 'restored_declines', 'sqlite_sequence')")
	require.NoError(t, err)
	defer tables.Close()
	rowCounts := map[string]int{}
	for tables.Next() {
		var name string
		var rowCount int
		require.NoError(t, tables.Scan(&name))
		require.NoError(t, db.QueryRow("SELECT count(*) FROM "+name).Scan(&rowCount))
		rowCounts[name] = rowCount
	}
	require.NoError(t, tables.Err())
	return rowCounts
}

// createMemberWithAllData uses every feature that stores a row.
func createMemberWithAllData(t *testing.T) (*testserver.Server, *testserver.Member) {
	server, member, _ := createAcceptedInvite(t, nil)
	sendRequest(member, "A private message")
	member.VerifyPurchase(purchaseToken)
	registerDevice(t, member)
	createExport(member)
	return server, member
}

func TestDeletionLeavesNoRowInAnyTable(t *testing.T) {
	t.Parallel()
	server, member := createMemberWithAllData(t)
	expectedCounts := map[string]int{"deleted_accounts": 1}
	for table, rowCount := range countRowsByTable(t, server) {
		if table != "deleted_accounts" {
			require.Positive(t, rowCount, "createMemberWithAllData must write to table=%s", table)
			expectedCounts[table] = 0
		}
	}
	deleteAccount(t, member)
	assert.Equal(t, expectedCounts, countRowsByTable(t, server))
}

func TestDeletedTextLeavesTheDatabaseFiles(t *testing.T) {
	t.Parallel()
	server, member := createMemberWithAllData(t)
	deleteAccount(t, member)
	server.Advance(time.Minute)
	paths, err := filepath.Glob(server.Options.DatabasePath + "*")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		assert.NotRegexp(t, "A private message|"+memberEmail+"|"+member.UserID, string(content), path)
	}
}

func TestDeletionRemovesOnlyThatAccountsFiles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createExport(server.SignIn(contactEmail))
	expectedKeys := server.ObjectStore.ListKeys()
	member := server.SignIn(memberEmail)
	createExport(member)
	deleteAccount(t, member)
	assert.Equal(t, expectedKeys, server.ObjectStore.ListKeys())
}

func TestFilesThatDeletionMissedAreRemovedLater(t *testing.T) {
	t.Parallel()
	server, member := createMemberWithAllData(t)
	server.Options.ObjectStore = &unreachableStore{}
	server.Restart()
	deleteAccount(t, member)
	server.Options.ObjectStore = server.ObjectStore
	server.Restart()
	server.Advance(5 * time.Minute)
	assert.Empty(t, server.ObjectStore.ListKeys())
}

func TestAnotherPhoneCannotSyncIntoANewAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherPhone := server.SignIn(memberEmail)
	deleteAccount(t, server.SignIn(memberEmail))
	newAccount := server.SignIn(memberEmail)
	otherPhone.Send(http.MethodPost, "/sync", api.SyncRequest{Records: buildTasks("a", 1)}).RequireError(http.StatusGone, "account_deleted")
	assert.NotEqual(t, otherPhone.UserID, newAccount.UserID)
}

func TestExpiredTokenOfADeletedAccountGets410(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	deleteAccount(t, member)
	server.Advance(400 * day)
	member.Send(http.MethodGet, "/subscription", nil).RequireError(http.StatusGone, "account_deleted")
}

func TestMissingAccountIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	token := testserver.New(t).SignIn(memberEmail).Token
	testserver.New(t).Send(http.MethodGet, "/subscription", token, nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletingTheMemberRevokesTheirLinks(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, nil)
	deleteAccount(t, member)
	assert.Equal(t, http.StatusNotFound, server.Send(http.MethodGet, path, "", nil).Status)
}

func TestDeletingTheContactRevokesTheInvite(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, pushFields)
	deleteAccount(t, server.SignIn(contactEmail))
	assert.Subset(t, member.GetContact(contactID), map[string]any{"inviteState": "revoked", "contactUserId": nil})
	assert.Equal(t, http.StatusNotFound, server.Send(http.MethodGet, path, "", nil).Status)
}

func TestDeclineOutlastsTheContactsAccount(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, pushFields)
	server.Respond(server.GetInvitePath(), "decline")
	deleteAccount(t, server.SignIn(contactEmail))
	member.Send(http.MethodPost, "/contacts/jo/invite", nil).RequireError(http.StatusConflict, "invite_answered")
}
