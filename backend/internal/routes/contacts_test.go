package routes_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/testserver"
)

const (
	contactID    = "jo"
	contactEmail = "jo@example.test"
	day          = 24 * time.Hour
)

var (
	pushFields       = map[string]any{"method": "push", "address": contactEmail}
	nightQuietFields = map[string]any{"quietStart": "22:00", "quietEnd": "07:00"}
)

// createInvite returns a member named Sam who has saved one contact with fields.
func createInvite(t *testing.T, fields map[string]any, configure ...func(*app.Options)) (*testserver.Server, *testserver.Member) {
	server := testserver.New(t, configure...)
	server.SetUTCTimeOfDay(12 * time.Hour)
	member := server.SignIn(memberEmail)
	member.Save(api.RecordTypeUser, member.UserID, map[string]any{"displayName": "Sam"})
	require.Empty(t, member.SaveContact(contactID, fields))
	return server, member
}

func saveNumberedContact(member *testserver.Member, number int) []api.Rejection {
	return member.SaveContact(fmt.Sprint("contact", number), map[string]any{"address": fmt.Sprintf("+141555502%02d", number)})
}

func getRejectionCode(t *testing.T, rejections []api.Rejection) string {
	require.Len(t, rejections, 1)
	return rejections[0].Code
}

func TestInvalidAddressIsRejectedByField(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	for _, fields := range []map[string]any{{"address": "415 555 0123"}, {"address": "+1415"}, {"address": contactEmail}, {"method": "push"}} {
		rejections := member.SaveContact(contactID, fields)
		require.Len(t, rejections, 1)
		assert.Contains(t, rejections[0].Message, "data.address")
	}
}

func TestClientCannotWriteInviteState(t *testing.T) {
	t.Parallel()
	_, member := createInvite(t, map[string]any{"inviteState": "accepted"})
	assert.Equal(t, "pending", member.GetContact(contactID)["inviteState"])
}

func TestEditingAContactKeepsItsConsent(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	server.Respond(server.GetInvitePath(), "accept")
	member.SaveContact(contactID, map[string]any{"name": "Joanna"})
	assert.Equal(t, "accepted", member.GetContact(contactID)["inviteState"])
}

func TestChangedAddressResetsConsent(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	oldPath := server.GetInvitePath()
	server.Respond(oldPath, "accept")
	member.SaveContact(contactID, pushFields)
	assert.Equal(t, "pending", member.GetContact(contactID)["inviteState"])
	assert.Equal(t, http.StatusNotFound, server.Send(http.MethodGet, oldPath, "", nil).Status)
}

func TestRemovalRevokesTheLinkAndTheReminders(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	path := server.GetInvitePath()
	member.Save(api.RecordTypeContact, contactID, nil)
	server.Advance(8 * day)
	assert.Equal(t, http.StatusNotFound, server.Respond(path, "accept").Status)
	assert.Empty(t, server.ListMessages("inviteReminder"))
}

func TestOfflineRemovalWinsOverALaterAcceptance(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	removalTime := server.Clock.Now().Add(time.Minute)
	server.Advance(time.Hour)
	server.Respond(server.GetInvitePath(), "accept")
	member.Sync(nil, testserver.BuildRecord(api.RecordTypeContact, contactID, removalTime, nil))
	member.Send(http.MethodGet, "/records/contact/"+contactID, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestAcceptanceAdvancesTheCursor(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	path := server.GetInvitePath()
	cursor := member.Sync(nil).Cursor
	server.Respond(path, "accept")
	records := member.Sync(&cursor).Records
	require.Len(t, records, 1)
	assert.Contains(t, string(records[0].Data), `"inviteState":"accepted"`)
}

func TestDeclinedAddressCannotBeInvitedAgain(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, pushFields)
	server.Respond(server.GetInvitePath(), "decline")
	member.Save(api.RecordTypeContact, contactID, nil)
	member.SaveContact("again", map[string]any{"method": "push", "address": " JO@example.test"})
	assert.Equal(t, "declined", member.GetContact("again")["inviteState"])
	member.Send(http.MethodPost, "/contacts/again/invite", nil).RequireError(http.StatusConflict, "invite_answered")
	assert.Len(t, server.ListMessages("invite"), 1)
}

func TestChangingTheAddressAndBackKeepsADecline(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	server.Respond(server.GetInvitePath(), "stop")
	member.SaveContact(contactID, pushFields)
	member.SaveContact(contactID, nil)
	assert.Equal(t, "declined", member.GetContact(contactID)["inviteState"])
}

func TestDuplicateAddressIsRejected(t *testing.T) {
	t.Parallel()
	_, member := createInvite(t, nil)
	assert.Equal(t, "duplicate_contact", getRejectionCode(t, member.SaveContact("second", nil)))
}

func TestOneBatchCanRemoveAndAddTheSameAddress(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	now := server.Clock.Now().Add(time.Second)
	response := member.Sync(nil,
		testserver.BuildRecord(api.RecordTypeContact, "second", now, testserver.BuildContactData(nil)),
		testserver.BuildRecord(api.RecordTypeContact, contactID, now, nil))
	assert.Empty(t, response.Rejected)
}

func TestEleventhInviteOfADayIsRejected(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	for number := range 10 {
		require.Empty(t, saveNumberedContact(member, number))
	}
	rejections := saveNumberedContact(member, 10)
	assert.Equal(t, "invite_limit", getRejectionCode(t, rejections))
	assert.Contains(t, rejections[0].Message, "retry at")
}

func TestTwentyFirstContactIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	for number := range 20 {
		require.Empty(t, saveNumberedContact(member, number))
		server.Clock.Advance(3 * time.Hour)
	}
	assert.Equal(t, "contact_limit", getRejectionCode(t, saveNumberedContact(member, 20)))
}

func TestResendIsLimitedToOnceADay(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	server.GetInvitePath()
	require.Equal(t, http.StatusOK, member.Send(http.MethodPost, "/contacts/jo/invite", nil).Status)
	response := member.Send(http.MethodPost, "/contacts/jo/invite", nil)
	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	assert.Len(t, server.ListMessages("invite"), 2)
}

func TestContactRoutesRefuseAnotherMember(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, nil)
	other := server.SignIn("other@example.test")
	other.Send(http.MethodPost, "/contacts/jo/invite", nil).RequireError(http.StatusNotFound, "not_found")
	other.Send(http.MethodGet, "/contacts/jo/share-link", nil).RequireError(http.StatusNotFound, "not_found")
	other.Send(http.MethodPost, "/contacts/jo/requests", api.SupportRequestRequest{Message: "Hello"}).RequireError(http.StatusNotFound, "not_found")
}
