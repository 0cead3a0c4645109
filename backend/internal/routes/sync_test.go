package routes_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/testserver"
)

var baseTime = time.Date(2026, time.April, 5, 10, 0, 0, 0, time.UTC)

func buildTasks(idPrefix string, taskCount int) []api.UnvalidatedRecord {
	tasks := make([]api.UnvalidatedRecord, taskCount)
	for index := range tasks {
		tasks[index] = testserver.BuildTask(fmt.Sprint(idPrefix, index), "Task", baseTime)
	}
	return tasks
}

func TestLastWriteWins(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		offset        time.Duration
		expectedTitle string
	}{
		"later write replaces": {time.Millisecond, "Second"},
		"tie keeps stored":     {0, "First"},
		"earlier write loses":  {-time.Millisecond, "First"},
	} {
		t.Run(name, func(t *testing.T) {
			member := testserver.New(t).SignIn(memberEmail)
			member.Sync(nil, testserver.BuildTask("a", "First", baseTime))
			member.Sync(nil, testserver.BuildTask("a", "Second", baseTime.Add(testCase.offset)))
			assert.Equal(t, testCase.expectedTitle, member.GetData(api.RecordTypeTask, "a")["title"])
		})
	}
}

func TestLosingWriteReturnsTheWinner(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	cursor := member.Sync(nil, testserver.BuildTask("a", "Winner", baseTime)).Cursor
	response := member.Sync(&cursor, testserver.BuildTask("a", "Stale", baseTime.Add(-time.Hour)))
	require.Len(t, response.Records, 1)
	assert.Contains(t, string(response.Records[0].Data), "Winner")
}

func TestLatestDuplicateInOneBatchWins(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Sync(nil,
		testserver.BuildTask("a", "First", baseTime),
		testserver.BuildTask("a", "Third", baseTime.Add(2*time.Second)),
		testserver.BuildTask("a", "Second", baseTime.Add(time.Second)))
	assert.Equal(t, "Third", member.GetData(api.RecordTypeTask, "a")["title"])
}

func TestReplayedBatchDoesNotAdvanceTheCursor(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	cursor := member.Sync(nil, buildTasks("a", 3)...).Cursor
	assert.Equal(t, cursor, member.Sync(&cursor, buildTasks("a", 3)...).Cursor)
}

func TestFutureTimestampIsRejectedAsClockSkew(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	response := member.Sync(nil, testserver.BuildTask("a", "Task", time.Now().Add(6*time.Minute)))
	require.Len(t, response.Rejected, 1)
	assert.Equal(t, "clock_skew", response.Rejected[0].Code)
}

func TestInvalidRecordDoesNotFailItsBatch(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	response := member.Sync(nil, testserver.BuildTask("invalid", "", baseTime), testserver.BuildTask("valid", "Task", baseTime))
	require.Len(t, response.Rejected, 1)
	assert.Equal(t, "invalid", response.Rejected[0].ID)
	assert.Equal(t, "Task", member.GetData(api.RecordTypeTask, "valid")["title"])
}

func TestRejectionNamesTheField(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	for fieldName, value := range map[string]any{"dueDate": "2027-02-30", "load": "huge", "projectId": "a b", "urgent": "yes"} {
		task := testserver.BuildTask("a", "Task", baseTime)
		task["data"].(map[string]any)[fieldName] = value
		assert.Contains(t, member.Sync(nil, task).Rejected[0].Message, "data."+fieldName)
	}
}

func TestOptionalFieldsAcceptNull(t *testing.T) {
	t.Parallel()
	task := testserver.BuildTask("a", "Task", baseTime)
	task["data"].(map[string]any)["dueDate"] = nil
	task["data"].(map[string]any)["projectId"] = nil
	assert.Empty(t, testserver.New(t).SignIn(memberEmail).Sync(nil, task).Rejected)
}

func TestTombstoneSyncsWithoutData(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	cursor := member.Sync(nil, testserver.BuildTask("a", "Task", baseTime)).Cursor
	response := member.Sync(&cursor, testserver.BuildRecord(api.RecordTypeTask, "a", baseTime.Add(time.Second), nil))
	assert.Equal(t, []api.Record{{Type: api.RecordTypeTask, ID: "a", UpdatedAt: "2026-04-05T10:00:01.000Z", Deleted: true}}, response.Records)
}

func TestPullIsPaged(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Sync(nil, buildTasks("a", 500)...)
	firstPage := member.Sync(nil, buildTasks("b", 500)...)
	secondPage := member.Sync(&firstPage.Cursor)
	assert.Equal(t, []int{1000, 1}, []int{len(firstPage.Records), len(secondPage.Records)})
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
}

func TestBatchOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).SignIn(memberEmail).Send(http.MethodPost, "/sync", api.SyncRequest{Records: buildTasks("a", 501)})
	assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request"), "body.records")
}

func TestCursorFromAnotherDatabaseIsInvalid(t *testing.T) {
	t.Parallel()
	cursor := testserver.New(t).SignIn(memberEmail).Sync(nil).Cursor
	request := api.SyncRequest{Cursor: &cursor, Records: buildTasks("a", 1)}
	testserver.New(t).SignIn(memberEmail).Send(http.MethodPost, "/sync", request).RequireError(http.StatusConflict, "cursor_invalid")
}

func TestClientCannotWriteSubscription(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Sync(nil, testserver.BuildRecord(api.RecordTypeUser, member.UserID, baseTime, map[string]any{"subscription": "active"}))
	assert.Equal(t, "free", member.GetData(api.RecordTypeUser, member.UserID)["subscription"])
}

func TestRecordsAreScopedToTheirOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignIn(memberEmail).Sync(nil, buildTasks("a", 1)...)
	server.SignIn("jo@example.test").Send(http.MethodGet, "/records/task/a0", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestRecordsSurviveARestart(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	member.Sync(nil, buildTasks("a", 1)...)
	server.Restart()
	assert.Equal(t, "Task", member.GetData(api.RecordTypeTask, "a0")["title"])
}

func TestPutReturnsTheStoredWinner(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Send(http.MethodPut, "/records/task/a", testserver.BuildTask("a", "Winner", baseTime))
	response := member.Send(http.MethodPut, "/records/task/a", testserver.BuildTask("a", "Stale", baseTime.Add(-time.Hour)))
	assert.Contains(t, string(testserver.Decode[api.Record](response).Data), "Winner")
}

func TestListOmitsTombstones(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Sync(nil, testserver.BuildTask("live", "Task", baseTime), testserver.BuildRecord(api.RecordTypeTask, "deleted", baseTime, nil))
	page := testserver.Decode[api.RecordPage](member.Send(http.MethodGet, "/records/task", nil))
	require.Len(t, page.Records, 1)
	assert.Equal(t, "live", page.Records[0].ID)
}
