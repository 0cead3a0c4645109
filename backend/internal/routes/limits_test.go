package routes_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/services"
	"evenkeel/backend/internal/testserver"
)

func buildTaskWithField(id, fieldName string, value any) api.UnvalidatedRecord {
	task := testserver.BuildTask(id, "Task", baseTime)
	task["data"].(map[string]any)[fieldName] = value
	return task
}

func TestBodyOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Send(http.MethodPost, "/sync", strings.Repeat(" ", 8<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestRecordOverALimitIsRejected(t *testing.T) {
	t.Parallel()
	var nestedValue any = 1
	for range 8 {
		nestedValue = []any{nestedValue}
	}
	member := testserver.New(t).SignIn(memberEmail)
	for expectedText, record := range map[string]api.UnvalidatedRecord{
		"nesting exceeds 8": buildTaskWithField("a", "unknown", nestedValue),
		"size exceeds":      buildTaskWithField("a", "unknown", strings.Repeat("a", 512<<10)),
		"data.notes":        buildTaskWithField("a", "notes", strings.Repeat("a", 10_001)),
	} {
		assert.Contains(t, member.Sync(nil, record).Rejected[0].Message, expectedText)
	}
}

func TestUnknownFieldsAreKept(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	member.Sync(nil, buildTaskWithField("a", "futureField", "kept"))
	assert.Equal(t, "kept", member.GetData(api.RecordTypeTask, "a")["futureField"])
}

func TestFullAccountRejectsOnlyNewRecords(t *testing.T) {
	t.Parallel()
	member := testserver.New(t, func(options *app.Options) {
		options.AccountLimits = services.AccountLimits{RecordCount: 2, DataBytes: 1 << 20}
	}).SignIn(memberEmail)
	member.Sync(nil, testserver.BuildTask("existing", "Task", baseTime))
	rejections := member.Sync(nil, testserver.BuildTask("new", "Task", baseTime), testserver.BuildTask("existing", "Edited", time.Now())).Rejected
	require.Len(t, rejections, 1)
	assert.Equal(t, []string{"new", "record_limit"}, []string{rejections[0].ID, rejections[0].Code})
}

func TestLargeRecordsShortenAPage(t *testing.T) {
	t.Parallel()
	var tasks []api.UnvalidatedRecord
	for index := range 10 {
		tasks = append(tasks, buildTaskWithField(fmt.Sprint(index), "unknown", strings.Repeat("a", 500<<10)))
	}
	assert.True(t, testserver.New(t).SignIn(memberEmail).Sync(nil, tasks...).HasMore)
}

func TestRequestRateIsLimitedPerMember(t *testing.T) {
	t.Parallel()
	member := testserver.New(t, func(options *app.Options) {
		options.RateLimits.PerMember = routes.RateLimit{Interval: time.Hour, Burst: 1}
	}).SignIn(memberEmail)
	member.Sync(nil)
	member.Send(http.MethodGet, "/records/task", nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestDeletingARecordFreesItsBytes(t *testing.T) {
	t.Parallel()
	member := testserver.New(t, func(options *app.Options) {
		options.AccountLimits = services.AccountLimits{RecordCount: 100, DataBytes: 1500}
	}).SignIn(memberEmail)
	buildLargeTask := func(id string) api.UnvalidatedRecord {
		return buildTaskWithField(id, "notes", strings.Repeat("a", 1000))
	}
	require.Len(t, member.Sync(nil, buildLargeTask("first"), buildLargeTask("second")).Rejected, 1)
	member.Save(api.RecordTypeTask, "first", nil)
	assert.Empty(t, member.Sync(nil, buildLargeTask("second")).Rejected)
}

func TestWinnersOverThePageSizeArriveByPaging(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	var largeTasks []api.UnvalidatedRecord
	for index := range 10 {
		largeTasks = append(largeTasks, buildTaskWithField(fmt.Sprint(index), "unknown", strings.Repeat("a", 500<<10)))
	}
	cursor := member.Sync(new(member.Sync(nil, largeTasks...).Cursor)).Cursor
	assert.Len(t, member.Sync(&cursor, buildTasks("", 10)...).Records, 10)
}

func TestFieldInAnotherLetterCaseDoesNotReplaceTheValidatedOne(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Send(http.MethodPost, "/auth/request-code", "", `{"email": "sam@example.test", "EMAIL": "not an address"}`)
	assert.Equal(t, memberEmail, server.Outbox.ListMessages()[0].To)
}

func TestRecordFieldInAnotherLetterCaseIsNotActedOn(t *testing.T) {
	server, _ := createInvite(t, map[string]any{"QUIETSTART": "00:00", "QUIETEND": "23:59"})
	assert.Len(t, server.ListMessages("invite"), 1)
}
