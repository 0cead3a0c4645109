package routes_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/testserver"
)

func listReceivedInvites(contact *testserver.Member) []api.ReceivedInvite {
	return testserver.Decode[api.ReceivedInviteList](contact.Send(http.MethodGet, "/received-invites", nil)).Invites
}

func claimInvite(contact *testserver.Member, invitePath string) testserver.Response {
	return contact.Send(http.MethodPost, "/received-invites/claim", api.ClaimInviteRequest{Token: path.Base(invitePath)})
}

func respondInApp(contact *testserver.Member, action api.InviteAction) testserver.Response {
	return contact.Send(http.MethodPost, "/received-invites/"+listReceivedInvites(contact)[0].ID+"/response", api.InviteResponseRequest{Action: action})
}

func TestSigningInWithAnInvitedEmailShowsTheInvite(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, pushFields)
	invites := listReceivedInvites(server.SignIn(contactEmail))
	require.Len(t, invites, 1)
	expectedInvite := api.ReceivedInvite{ID: invites[0].ID, MemberName: "Sam", Role: "buddy", State: "pending", CanAccept: true, Requests: []api.ReceivedRequest{}}
	assert.Equal(t, expectedInvite, invites[0])
}

func TestMemberLearnsOfTheContactsAccountOnlyOnAcceptance(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	contact := server.SignIn(contactEmail)
	claimInvite(contact, server.GetInvitePath())
	assert.Nil(t, member.GetContact(contactID)["contactUserId"])
	respondInApp(contact, api.InviteActionAccept)
	assert.Equal(t, contact.UserID, member.GetContact(contactID)["contactUserId"])
}

func TestContactReopensInTheApp(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, pushFields)
	contact := server.SignIn(contactEmail)
	respondInApp(contact, api.InviteActionStop)
	assert.Equal(t, api.ReceivedInviteStateAccepted, testserver.Decode[api.ReceivedInvite](respondInApp(contact, api.InviteActionAccept)).State)
}

func TestRemovedInviteIsNotListed(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, pushFields)
	contact := server.SignIn(contactEmail)
	respondInApp(contact, api.InviteActionDecline)
	member.Save(api.RecordTypeContact, contactID, nil)
	assert.Empty(t, listReceivedInvites(contact))
}

func TestMemberCannotActOnTheirContactsInvite(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, pushFields)
	invitePath := "/received-invites/" + listReceivedInvites(server.SignIn(contactEmail))[0].ID
	member.Send(http.MethodPost, invitePath+"/response", api.InviteResponseRequest{Action: "accept"}).RequireError(http.StatusNotFound, "not_found")
	member.Send(http.MethodPut, invitePath+"/quiet-hours", api.QuietHours{QuietStart: "01:00", QuietEnd: "02:00", Timezone: "UTC"}).RequireError(http.StatusNotFound, "not_found")
	member.Send(http.MethodPost, invitePath+"/requests/a/answer", api.SupportAnswerRequest{Answer: "here"}).RequireError(http.StatusNotFound, "not_found")
}

func TestMemberCannotClaimTheirOwnShareLink(t *testing.T) {
	t.Parallel()
	_, member, sharePath := createSharedInvite(t)
	claimInvite(member, sharePath).RequireError(http.StatusConflict, "own_invite")
}

func TestShareLinkCannotTakeAClaimedInvite(t *testing.T) {
	t.Parallel()
	server, _, sharePath := createSharedInvite(t)
	claimInvite(server.SignIn(contactEmail), sharePath)
	claimInvite(server.SignIn("other@example.test"), sharePath).RequireError(http.StatusNotFound, "not_found")
}

func TestAccountThatClaimedAShareLinkCannotReopen(t *testing.T) {
	t.Parallel()
	server, _, sharePath := createSharedInvite(t)
	contact := server.SignIn(contactEmail)
	claimInvite(contact, sharePath)
	server.Respond(sharePath, "stop")
	respondInApp(contact, api.InviteActionAccept).RequireError(http.StatusConflict, "invite_closed")
}

func TestPushToAShareLinkClaimCarriesNoPrivateLink(t *testing.T) {
	t.Parallel()
	server, member, sharePath := createSharedInvite(t)
	contact := server.SignIn(contactEmail)
	registerDevice(t, contact)
	claimInvite(contact, sharePath)
	respondInApp(contact, api.InviteActionAccept)
	sendRequest(member, "Hello")
	assert.Equal(t, sharePath, testserver.FindInvitePath(server.ListMessages("supportRequest")[0].Body))
}
