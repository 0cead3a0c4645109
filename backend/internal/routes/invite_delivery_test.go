package routes_test

import (
	"context"
	"database/sql"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/notify"
	"evenkeel/backend/internal/testserver"
)

var (
	errGatewayBusy  = &notify.TemporaryError{Err: errors.New("status=503")}
	noonQuietFields = map[string]any{"quietStart": "11:00", "quietEnd": "13:00"}
)

type failingPushSender struct{ err error }

func (s failingPushSender) Send(context.Context, string, notify.Message) error { return s.err }

// failSMS makes the first failureCount text messages fail with err.
func failSMS(failureCount int32, err error) func(*app.Options) {
	return func(options *app.Options) {
		var attemptCount atomic.Int32
		sendSMS := options.SMSSender
		options.SMSSender = func(ctx context.Context, phoneNumber, kind, text string) error {
			if attemptCount.Add(1) <= failureCount {
				return err
			}
			return sendSMS(ctx, phoneNumber, kind, text)
		}
	}
}

func registerDevice(t *testing.T, member *testserver.Member) {
	response := member.Send(http.MethodPut, "/devices/current", api.DeviceRequest{Platform: api.PlatformIos, Token: "abc123"})
	require.Equal(t, http.StatusNoContent, response.Status)
}

func TestInviteGoesOutWithoutASweepAndDoesNotBlockSync(t *testing.T) {
	t.Parallel()
	texts := make(chan string)
	createInvite(t, nil, func(options *app.Options) {
		options.SMSSender = func(_ context.Context, _, _, text string) error {
			texts <- text
			return nil
		}
	})
	assert.Contains(t, <-texts, "Sam invited you to be their wellness buddy")
}

func TestReplayedBatchSendsOneInvite(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	record := testserver.BuildRecord(api.RecordTypeContact, contactID, baseTime, testserver.BuildContactData(nil))
	member.Sync(nil, record, record)
	member.Sync(nil, record)
	assert.Len(t, server.ListMessages("invite"), 1)
}

func TestRemindersGoAfter48HoursAnd7Days(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	server.GetInvitePath()
	var actualCounts []int
	for _, duration := range []time.Duration{47 * time.Hour, time.Hour, 4 * day, day, 30 * day} {
		server.Advance(duration)
		actualCounts = append(actualCounts, len(server.ListMessages("inviteReminder")))
	}
	assert.Equal(t, []int{0, 1, 1, 2, 2}, actualCounts)
	assert.EqualValues(t, 2, member.GetContact(contactID)["reminderCount"])
}

func TestReminderSurvivesARestart(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	server.GetInvitePath()
	server.Restart()
	server.Advance(2 * day)
	assert.NotNil(t, member.GetContact(contactID)["lastReminderAt"])
}

func TestAnsweredInviteGetsNoReminder(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, nil)
	server.Respond(server.GetInvitePath(), "accept")
	server.Advance(8 * day)
	assert.Empty(t, server.ListMessages("inviteReminder"))
}

func TestReminderWaitsForQuietHoursToEnd(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, nightQuietFields)
	server.GetInvitePath()
	server.Advance(2*day + 11*time.Hour)
	assert.Empty(t, server.ListMessages("inviteReminder"))
	server.Advance(8 * time.Hour)
	assert.Len(t, server.ListMessages("inviteReminder"), 1)
}

func TestInviteInQuietHoursIsQueuedUntilTheyEnd(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, noonQuietFields)
	contact := member.GetContact(contactID)
	assert.Equal(t, "queued", contact["inviteDelivery"])
	assert.Contains(t, contact["inviteQueuedUntil"], "T13:00:00.000Z")
	assert.Empty(t, server.ListMessages("invite"))
	server.Advance(time.Hour)
	assert.Equal(t, "sent", member.GetContact(contactID)["inviteDelivery"])
}

func TestRemovingQuietHoursReleasesAQueuedInvite(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, noonQuietFields)
	member.SaveContact(contactID, nil)
	assert.Len(t, server.ListMessages("invite"), 1)
}

func TestNothingIsSentWhileTheOutcomeCannotBeStored(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, noonQuietFields)
	db, err := sql.Open("sqlite3", server.Options.DatabasePath)
	require.NoError(t, err)
	defer db.Close()
	_, err = db.Exec(`CREATE TRIGGER fail_update BEFORE UPDATE ON notifications BEGIN SELECT RAISE(ABORT, 'disk full'); END;
		CREATE TRIGGER fail_delete BEFORE DELETE ON notifications BEGIN SELECT RAISE(ABORT, 'disk full'); END`)
	require.NoError(t, err)
	server.Advance(time.Hour)
	assert.Empty(t, server.ListMessages("invite"))
}

func TestShutdownDuringASendDoesNotRepeatTheInvite(t *testing.T) {
	t.Parallel()
	sweepContext, shutDown := context.WithCancel(t.Context())
	server, _ := createInvite(t, noonQuietFields, func(options *app.Options) {
		sendSMS := options.SMSSender
		options.SMSSender = func(ctx context.Context, phoneNumber, kind, text string) error {
			shutDown()
			if err := errors.Join(sendSMS(ctx, phoneNumber, kind, text), ctx.Err()); err != nil {
				return &notify.TemporaryError{Err: err}
			}
			return nil
		}
	})
	server.Clock.Advance(time.Hour)
	server.App.RunDueJobs(sweepContext)
	server.Advance(time.Hour)
	assert.Len(t, server.ListMessages("invite"), 1)
}

func TestTemporaryFailureIsRetried(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil, failSMS(1, errGatewayBusy))
	assert.Equal(t, "sending", member.GetContact(contactID)["inviteDelivery"])
	server.Advance(time.Minute)
	assert.Equal(t, "sent", member.GetContact(contactID)["inviteDelivery"])
}

func TestInviteFailsAfterTheLastAttempt(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil, failSMS(6, errGatewayBusy))
	for range 7 {
		server.Advance(time.Hour)
	}
	assert.Equal(t, "failed", member.GetContact(contactID)["inviteDelivery"])
}

func TestPermanentFailureIsNotRetried(t *testing.T) {
	t.Parallel()
	_, member := createInvite(t, nil, failSMS(1, errors.New("status=403")))
	assert.Equal(t, "failed", member.GetContact(contactID)["inviteDelivery"])
}

func TestPushContactWithoutADeviceGetsEmail(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, pushFields)
	message := server.ListMessages("invite")[0]
	assert.Equal(t, []string{"email", contactEmail}, []string{message.Channel, message.To})
}

func TestInviteChannelFollowsTheContactsDevice(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		method, path, expectedChannel string
	}{
		"registered":   {http.MethodGet, "/healthz", "push"},
		"unregistered": {http.MethodDelete, "/devices/current", "email"},
		"signed out":   {http.MethodPost, "/auth/sign-out", "email"},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			contact := server.SignIn(contactEmail)
			registerDevice(t, contact)
			contact.Send(testCase.method, testCase.path, nil)
			server.SignIn(memberEmail).SaveContact(contactID, pushFields)
			assert.Equal(t, testCase.expectedChannel, server.ListMessages("invite")[0].Channel)
		})
	}
}

func TestDeviceTokenMovesToTheLatestSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	registerDevice(t, server.SignIn(contactEmail))
	member := server.SignIn(memberEmail)
	registerDevice(t, member)
	member.SaveContact(contactID, pushFields)
	assert.Equal(t, "email", server.ListMessages("invite")[0].Channel)
}

func TestInvalidDeviceTokenIsDeletedAndEmailIsSent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(options *app.Options) {
		options.PushSenders[api.PlatformIos] = failingPushSender{notify.ErrDeviceTokenInvalid}
	})
	registerDevice(t, server.SignIn(contactEmail))
	server.SignIn(memberEmail).SaveContact(contactID, pushFields)
	assert.Equal(t, "email", server.ListMessages("invite")[0].Channel)
	assert.Zero(t, countRowsByTable(t, server)["devices"])
}

func TestControlCharactersInANameDoNotReachAMessage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	member.Save(api.RecordTypeUser, member.UserID, map[string]any{"displayName": "Sam\r\nBcc:\u202e {{link}}"})
	member.SaveContact(contactID, nil)
	assert.Contains(t, server.ListMessages("invite")[0].Body, "Sam Bcc: {{link}} invited")
}
