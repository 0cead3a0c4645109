package backup_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/backup"
	"evenkeel/backend/internal/config"
	"evenkeel/backend/internal/testserver"
)

const memberEmail = "sam@example.test"

func createBackup(server *testserver.Server) string {
	backupPath, err := backup.Create(server.Options.DatabasePath, server.T.TempDir(), time.Now())
	require.NoError(server.T, err)
	return backupPath
}

// restoreBackup restarts server on a database restored from backupPath.
func restoreBackup(server *testserver.Server, backupPath string) {
	storage := config.Storage{DatabasePath: filepath.Join(filepath.Dir(server.Options.DatabasePath), "restored.db"), RevocationLogPath: server.RevocationLogPath}
	require.NoError(server.T, backup.Restore(server.T.Context(), backupPath, storage))
	server.Options.DatabasePath = storage.DatabasePath
	server.Restart()
}

func createMember(t *testing.T) (*testserver.Server, *testserver.Member) {
	server := testserver.New(t)
	return server, server.SignIn(memberEmail)
}

func TestRestoreBringsBackTheRecords(t *testing.T) {
	t.Parallel()
	server, member := createMember(t)
	member.Sync(nil, testserver.BuildTask("a", "Before the backup", time.Now()))
	restoreBackup(server, createBackup(server))
	assert.Equal(t, "Before the backup", server.SignIn(memberEmail).GetData(api.RecordTypeTask, "a")["title"])
}

func TestRestoreRevokesSessions(t *testing.T) {
	t.Parallel()
	server, member := createMember(t)
	restoreBackup(server, createBackup(server))
	member.Send(http.MethodGet, "/records/task", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRestoreInvalidatesCursors(t *testing.T) {
	t.Parallel()
	server, member := createMember(t)
	request := api.SyncRequest{Cursor: new(member.Sync(nil).Cursor), Records: []api.UnvalidatedRecord{}}
	restoreBackup(server, createBackup(server))
	server.SignIn(memberEmail).Send(http.MethodPost, "/sync", request).RequireError(http.StatusConflict, "cursor_invalid")
}

func TestAnAccountNewerThanTheBackupGetsItsIDBack(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	backupPath := createBackup(server)
	member := server.SignIn(memberEmail)
	restoreBackup(server, backupPath)
	assert.Equal(t, member.UserID, server.SignIn(memberEmail).UserID)
}

func TestRestoreReappliesAnAccountDeletion(t *testing.T) {
	t.Parallel()
	server, member := createMember(t)
	backupPath := createBackup(server)
	member.Send(http.MethodDelete, "/account", nil)
	restoreBackup(server, backupPath)
	member.Send(http.MethodGet, "/records/task", nil).RequireError(http.StatusGone, "account_deleted")
	content, err := os.ReadFile(server.Options.DatabasePath)
	require.NoError(t, err)
	assert.NotContains(t, string(content), memberEmail)
}

func TestRestoreReappliesWhatHappenedToAnAcceptedInvite(t *testing.T) {
	t.Parallel()
	for expectedState, change := range map[string]func(*testserver.Server, *testserver.Member){
		"declined": func(server *testserver.Server, _ *testserver.Member) { server.Respond(server.GetInvitePath(), "stop") },
		"revoked":  func(_ *testserver.Server, member *testserver.Member) { member.Save(api.RecordTypeContact, "jo", nil) },
		"accepted": func(server *testserver.Server, _ *testserver.Member) {
			server.Respond(server.GetInvitePath(), "stop")
			server.Respond(server.GetInvitePath(), "accept")
		},
	} {
		t.Run(expectedState, func(t *testing.T) {
			server, member := createMember(t)
			member.SaveContact("jo", nil)
			server.Respond(server.GetInvitePath(), "accept")
			backupPath := createBackup(server)
			change(server, member)
			restoreBackup(server, backupPath)
			assert.Equal(t, expectedState, server.SignIn(memberEmail).GetContact("jo")["inviteState"])
		})
	}
}

func TestAContactThatDeclinedAfterTheBackupIsNotInvitedAgain(t *testing.T) {
	t.Parallel()
	server, member := createMember(t)
	backupPath := createBackup(server)
	member.SaveContact("jo", nil)
	server.Respond(server.GetInvitePath(), "decline")
	restoreBackup(server, backupPath)
	server.SignIn(memberEmail).SaveContact("jo", nil)
	assert.Len(t, server.ListMessages("invite"), 1)
}

func TestARejectedUploadKeepsADeclineFromAfterTheBackup(t *testing.T) {
	t.Parallel()
	server, member := createMember(t)
	backupPath := createBackup(server)
	member.SaveContact("jo", nil)
	server.Respond(server.GetInvitePath(), "decline")
	restoreBackup(server, backupPath)
	member = server.SignIn(memberEmail)
	for index := range 20 {
		member.SaveContact(fmt.Sprint(index), map[string]any{"address": fmt.Sprintf("+141555502%02d", index)})
		server.Clock.Advance(3 * time.Hour)
	}
	require.Equal(t, "contact_limit", member.SaveContact("jo", nil)[0].Code)
	member.Save(api.RecordTypeContact, "0", nil)
	member.SaveContact("jo", nil)
	assert.Equal(t, "declined", member.GetContact("jo")["inviteState"])
}

func TestRestoreRevokesTheInviteOfAContactWhoSignedUpAndDeletedTheirAccount(t *testing.T) {
	t.Parallel()
	const contactEmail = "jo@example.test"
	server, member := createMember(t)
	member.SaveContact("jo", map[string]any{"method": "push", "address": contactEmail})
	server.Respond(server.GetInvitePath(), "accept")
	backupPath := createBackup(server)
	server.SignIn(contactEmail).Send(http.MethodDelete, "/account", nil)
	restoreBackup(server, backupPath)
	assert.Equal(t, "revoked", server.SignIn(memberEmail).GetContact("jo")["inviteState"])
}

func TestRestoreRefusesToReplaceADatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	storage := config.Storage{DatabasePath: server.Options.DatabasePath, RevocationLogPath: server.RevocationLogPath}
	assert.ErrorContains(t, backup.Restore(t.Context(), createBackup(server), storage), "exists")
}

func TestRestoreRequiresTheRevocationLog(t *testing.T) {
	t.Parallel()
	storage := config.Storage{DatabasePath: filepath.Join(t.TempDir(), "new.db"), RevocationLogPath: filepath.Join(t.TempDir(), "missing")}
	assert.ErrorContains(t, backup.Restore(t.Context(), createBackup(testserver.New(t)), storage), "REVOCATION_LOG_PATH")
}

func TestBackupDeletesThoseFrom30DaysAgo(t *testing.T) {
	t.Parallel()
	databasePath, directory := testserver.New(t).Options.DatabasePath, t.TempDir()
	var createdPaths []string
	for _, dayCount := range []int{0, 2, 30} {
		backupPath, err := backup.Create(databasePath, directory, time.Now().AddDate(0, 0, dayCount))
		require.NoError(t, err)
		createdPaths = append(createdPaths, backupPath)
	}
	remainingPaths, err := filepath.Glob(filepath.Join(directory, "*"))
	require.NoError(t, err)
	assert.Equal(t, createdPaths[1:], remainingPaths)
}
