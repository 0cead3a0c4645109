package routes_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/archive"
	"evenkeel/backend/internal/testserver"
)

func restoreArchive(member *testserver.Member, content []byte) api.RestoreResult {
	return testserver.Decode[api.RestoreResult](member.Send(http.MethodPost, "/imports", string(content)))
}

func buildZip(t *testing.T, name, content string) string {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	file, err := writer.Create(name)
	require.NoError(t, err)
	_, err = io.WriteString(file, content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

// buildZipWithDeclaredSize returns a ZIP file whose document has byteCount in its header, and no content.
func buildZipWithDeclaredSize(t *testing.T, byteCount uint64) string {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "evenkeel.json", Method: zip.Deflate, UncompressedSize64: byteCount})
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

// restoreIntoNewAccount exports member, deletes the account, signs up again and restores.
func restoreIntoNewAccount(t *testing.T, server *testserver.Server, member *testserver.Member) (*testserver.Member, api.RestoreResult) {
	content := downloadArchive(t, member)
	deleteAccount(t, member)
	newMember := server.SignIn(memberEmail)
	return newMember, restoreArchive(newMember, content)
}

func TestRestoreIntoANewAccountReturnsEveryRecord(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, nil)
	requestID := sendRequest(member, "Hello").Record.ID
	member.Sync(nil, buildTasks("a", 500)...)
	member.Sync(nil, buildTasks("b", 100)...)
	newMember, result := restoreIntoNewAccount(t, server, member)
	assert.Equal(t, api.RestoreResult{RestoredCount: 603}, result)
	assert.Equal(t, "Sam", newMember.GetData(api.RecordTypeUser, newMember.UserID)["displayName"])
	assert.Equal(t, "Hello", newMember.GetData(api.RecordTypeSupportRequest, requestID)["message"])
}

func TestFiveYearsOfCheckInsAreRestored(t *testing.T) {
	t.Parallel()
	const checkInCount = 5478
	answers := make([]map[string]any, 11)
	for index := range answers {
		answers[index] = map[string]any{"questionId": fmt.Sprint("question", index), "value": 0.5, "text": "Has an upsetting thought kept coming back this hour?"}
	}
	checkIns := make([]api.Record, checkInCount)
	for index := range checkIns {
		at := baseTime.Add(time.Duration(-8*index) * time.Hour)
		data, err := json.Marshal(map[string]any{"kind": "morning", "at": at, "localDate": at.Format(time.DateOnly), "answers": answers, "dimensionScores": map[string]any{}})
		require.NoError(t, err)
		checkIns[index] = api.Record{Type: api.RecordTypeCheckIn, ID: fmt.Sprint(index), UpdatedAt: at.Format(time.RFC3339), Data: data}
	}
	content, err := archive.Encode(checkIns, baseTime.Format(time.RFC3339))
	require.NoError(t, err)
	assert.Equal(t, api.RestoreResult{RestoredCount: checkInCount}, restoreArchive(testserver.New(t).SignIn(memberEmail), content))
}

// saveUser writes the member's user record with an updatedAt of baseTime plus offset.
func saveUser(member *testserver.Member, offset time.Duration, data map[string]any) {
	member.Sync(nil, testserver.BuildRecord(api.RecordTypeUser, member.UserID, baseTime.Add(offset), data))
}

// onboardAfterExport returns the archive of a deleted account, and a new account whose user record is newer.
func onboardAfterExport(t *testing.T) ([]byte, *testserver.Member) {
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	saveUser(member, -time.Hour, map[string]any{"displayName": "Sam", "dayStartTime": "04:00", "pausedUntil": "2027-05-01", "region": "GB"})
	content := downloadArchive(t, member)
	deleteAccount(t, member)
	newMember := server.SignIn(memberEmail)
	saveUser(newMember, 0, map[string]any{"displayName": "", "pausedUntil": nil, "region": "IE", "onboardingCompleted": true})
	return content, newMember
}

func TestRestoreFillsOnlyTheSettingsThatANewAccountLeftUnset(t *testing.T) {
	t.Parallel()
	content, member := onboardAfterExport(t)
	restoreArchive(member, content)
	expectedFields := map[string]any{"displayName": "Sam", "dayStartTime": "04:00", "pausedUntil": "2027-05-01", "region": "IE", "onboardingCompleted": true}
	assert.Subset(t, member.GetData(api.RecordTypeUser, member.UserID), expectedFields)
}

func TestSecondRestoreIntoANewAccountChangesNothing(t *testing.T) {
	t.Parallel()
	content, member := onboardAfterExport(t)
	restoreArchive(member, content)
	assert.Equal(t, api.RestoreResult{UnchangedCount: 1}, restoreArchive(member, content))
}

func TestRestoreIntoTheSameAccountKeepsAClearedSetting(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	saveUser(member, -time.Hour, map[string]any{"displayName": "Sam"})
	content := downloadArchive(t, member)
	saveUser(member, 0, map[string]any{"displayName": ""})
	restoreArchive(member, content)
	assert.Empty(t, member.GetData(api.RecordTypeUser, member.UserID)["displayName"])
}

func TestRestoreGrantsNoSubscription(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	member.VerifyPurchase(purchaseToken)
	newMember, _ := restoreIntoNewAccount(t, server, member)
	assert.Equal(t, "free", getSubscription(newMember))
}

func TestRestoredContactIsNotInvitedUntilTheMemberSends(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, nil)
	newMember, _ := restoreIntoNewAccount(t, server, member)
	newMember.SaveContact(contactID, map[string]any{"name": "Joanna"})
	assert.Equal(t, "notInvited", newMember.GetContact(contactID)["inviteState"])
	assert.Len(t, server.ListMessages("invite"), 1)
	newMember.Send(http.MethodPost, "/contacts/jo/invite", nil)
	assert.Len(t, server.ListMessages("invite"), 2)
}

func TestInviteToARestoredContactReachesTheirDevice(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, pushFields)
	registerDevice(t, server.SignIn(contactEmail))
	newMember, _ := restoreIntoNewAccount(t, server, member)
	newMember.Send(http.MethodPost, "/contacts/jo/invite", nil)
	assert.Equal(t, "push", server.ListMessages("invite")[1].Channel)
}

func TestRestoreSkipsAContactWhoseAddressIsTaken(t *testing.T) {
	t.Parallel()
	_, member := createInvite(t, nil)
	content := downloadArchive(t, member)
	member.Save(api.RecordTypeContact, contactID, nil)
	member.SaveContact("second", nil)
	assert.Equal(t, api.RestoreResult{UnchangedCount: 1, SkippedContactCount: 1}, restoreArchive(member, content))
}

func TestRestoreRevivesDeletedRecordsAndKeepsNewerOnes(t *testing.T) {
	t.Parallel()
	member := testserver.New(t, func(options *app.Options) { options.ObjectStore = nil }).SignIn(memberEmail)
	member.Sync(nil, buildTasks("a", 2)...)
	content := downloadArchive(t, member)
	member.Save(api.RecordTypeTask, "a0", nil)
	member.Sync(nil, testserver.BuildTask("a1", "Renamed", baseTime.Add(time.Hour)))
	restoreArchive(member, content)
	assert.Equal(t, "Task", member.GetData(api.RecordTypeTask, "a0")["title"])
	assert.Equal(t, "Renamed", member.GetData(api.RecordTypeTask, "a1")["title"])
}

func TestSecondRestoreChangesNothing(t *testing.T) {
	t.Parallel()
	_, member, _ := createAcceptedInvite(t, nil)
	content := downloadArchive(t, member)
	member.Save(api.RecordTypeContact, contactID, nil)
	restoreArchive(member, content)
	cursor := member.Sync(nil).Cursor
	assert.Zero(t, restoreArchive(member, content).RestoredCount)
	assert.Equal(t, cursor, member.Sync(nil).Cursor)
}

func TestBadArchiveNamesTheCauseAndChangesNothing(t *testing.T) {
	t.Parallel()
	const header = `{"format": "evenkeel-archive", "version": 1, "records": `
	const task = `{"type": "task", "id": "a", "updatedAt": "2026-04-05T10:00:00Z",
		"data": {"title": "Task", "urgent": true, "load": "low", "recurrence": "none", "status": "open"}}`
	buildArchive := func(document string) string { return buildZip(t, "evenkeel.json", document) }
	validArchive := buildArchive(header + "[" + task + "]}")
	for name, testCase := range map[string]struct {
		content, expectedCode, expectedText string
		expectedStatus                      int
	}{
		"not a ZIP":      {"TYPE,CONTENT", "archive_invalid", "not a ZIP", 400},
		"truncated":      {validArchive[:len(validArchive)/2], "archive_invalid", "truncated", 400},
		"another ZIP":    {buildZip(t, "notes.txt", "Hello"), "archive_invalid", "no evenkeel.json", 400},
		"another format": {buildArchive(`{"version": 1}`), "archive_invalid", "format=", 400},
		"newer version":  {buildArchive(`{"format": "evenkeel-archive", "version": 2, "records": {}}`), "archive_version_unsupported", "version=2", 400},
		"invalid record": {buildArchive(header + "[" + task + ", null]}"), "archive_invalid", "records[1]", 400},
		"no records":     {buildArchive(header + "null}"), "archive_invalid", "no records array", 400},
		"large record":   {buildArchive(header + `[{"data": "` + strings.Repeat("a", 4<<20) + `"}]}`), "archive_invalid", "at most", 400},
		"large upload":   {strings.Repeat("a", archive.MaxArchiveBytes+1), "archive_too_large", "32 MiB", 413},
		"large document": {buildZipWithDeclaredSize(t, archive.MaxDocumentBytes+1), "archive_too_large", "100 MiB", 413},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			member := server.SignIn(memberEmail)
			message := member.Send(http.MethodPost, "/imports", testCase.content).RequireError(testCase.expectedStatus, testCase.expectedCode)
			assert.Contains(t, message, testCase.expectedText)
			assert.Len(t, member.Sync(nil).Records, 1)
			assert.Empty(t, server.ObjectStore.ListKeys())
		})
	}
}
