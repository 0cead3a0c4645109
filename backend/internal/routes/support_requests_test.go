package routes_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/notify"
	"evenkeel/backend/internal/testserver"
)

func createAcceptedInvite(t *testing.T, fields map[string]any, configure ...func(*app.Options)) (*testserver.Server, *testserver.Member, string) {
	server, member := createInvite(t, fields, configure...)
	path := server.GetInvitePath()
	require.Equal(t, http.StatusSeeOther, server.Respond(path, "accept").Status)
	return server, member, path
}

func sendRequest(member *testserver.Member, message string) api.SupportRequestResult {
	return testserver.Decode[api.SupportRequestResult](member.Send(http.MethodPost, "/contacts/jo/requests", api.SupportRequestRequest{Message: message}))
}

func buildRefusal(reason api.RefusalReason) api.SupportRequestResult {
	return api.SupportRequestResult{Result: api.DeliveryResultRefused, Reason: &reason}
}

func TestRequestCarriesTheMessageAndTheLink(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, nil)
	assert.Equal(t, api.DeliveryResultSent, sendRequest(member, "Can you call?").Result)
	body := server.ListMessages("supportRequest")[0].Body
	assert.Contains(t, body, "Can you call?")
	assert.Contains(t, body, "https://evenkeel.test"+path)
}

func TestLongestRequestFitsInAnSMS(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, nil)
	sendRequest(member, strings.Repeat("🥄", 500))
	body := server.ListMessages("supportRequest")[0].Body
	assert.True(t, notify.FitsInSMS(body))
	assert.Contains(t, body, "🥄…")
}

func TestPushOmitsTheMembersMessage(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, pushFields)
	registerDevice(t, server.SignIn(contactEmail))
	sendRequest(member, "I am in a flare")
	message := server.ListMessages("supportRequest")[0]
	assert.Equal(t, "push", message.Channel)
	assert.NotContains(t, message.Body, "flare")
}

func TestRequestNeedsConsent(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	assert.Equal(t, buildRefusal(api.RefusalReasonNotAccepted), sendRequest(member, "Hello"))
	server.Respond(server.GetInvitePath(), "stop")
	assert.Equal(t, buildRefusal(api.RefusalReasonNotAccepted), sendRequest(member, "Hello"))
}

func TestRequestInQuietHoursIsRefusedAndNeverSent(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, nightQuietFields)
	server.Advance(11 * time.Hour)
	result := sendRequest(member, "Hello")
	server.Advance(12 * time.Hour)
	assert.Equal(t, new(api.RefusalReasonQuietHours), result.Reason)
	assert.Contains(t, *result.NextAvailableAt, "T07:00:00.000Z")
	assert.Empty(t, server.ListMessages("supportRequest"))
}

func TestQuietHoursThatTheContactSetOutlastTheMembersEdit(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, nil)
	server.Send(http.MethodPost, path+"/quiet-hours", "", "quietStart=17:00&quietEnd=18:00&timezone=Asia%2FKolkata")
	member.SaveContact(contactID, map[string]any{"contactQuietHours": nil})
	assert.Contains(t, *sendRequest(member, "Hello").NextAvailableAt, "T12:30:00.000Z")
}

func TestRequestWithoutAChannelIsRefused(t *testing.T) {
	t.Parallel()
	server, member, sharePath := createSharedInvite(t)
	server.Respond(sharePath, "accept")
	assert.Equal(t, buildRefusal(api.RefusalReasonChannelUnavailable), sendRequest(member, "Hello"))
}

func TestFailedRequestIsRefusedAndNotStored(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, nil)
	server.Options.SMSSender = func(context.Context, string, string, string) error { return errGatewayBusy }
	server.Restart()
	assert.Equal(t, buildRefusal(api.RefusalReasonDeliveryFailed), sendRequest(member, "Hello"))
	assert.Empty(t, testserver.Decode[api.RecordPage](member.Send(http.MethodGet, "/records/supportRequest", nil)).Records)
}

func TestEleventhRequestOfAnHourIsLimited(t *testing.T) {
	t.Parallel()
	_, member, _ := createAcceptedInvite(t, nil)
	for range 10 {
		sendRequest(member, "Hello")
	}
	member.Send(http.MethodPost, "/contacts/jo/requests", api.SupportRequestRequest{Message: "Hello"}).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAnswerOnThePageReachesTheMember(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, nil)
	requestID := sendRequest(member, "Hello").Record.ID
	server.Send(http.MethodPost, path+"/requests/"+requestID+"/answer", "", "answer=later")
	assert.Equal(t, "later", member.GetData(api.RecordTypeSupportRequest, requestID)["answer"])
}

func TestAnswerInTheAppReachesTheMember(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, pushFields)
	sendRequest(member, "Hello")
	contact := server.SignIn(contactEmail)
	invite := listReceivedInvites(contact)[0]
	contact.Send(http.MethodPost, "/received-invites/"+invite.ID+"/requests/"+invite.Requests[0].ID+"/answer", api.SupportAnswerRequest{Answer: "here"})
	assert.Equal(t, "here", member.GetData(api.RecordTypeSupportRequest, invite.Requests[0].ID)["answer"])
}

func TestNewAddressCannotReachEarlierRequests(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, nil)
	requestID := sendRequest(member, "For the first address").Record.ID
	member.SaveContact(contactID, pushFields)
	path := server.GetInvitePath()
	server.Respond(path, "accept")
	assert.NotContains(t, string(server.Send(http.MethodGet, path, "", nil).Body), "For the first address")
	assert.Equal(t, http.StatusNotFound, server.Send(http.MethodPost, path+"/requests/"+requestID+"/answer", "", "answer=here").Status)
}
