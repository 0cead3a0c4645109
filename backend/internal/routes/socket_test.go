package routes_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/testserver"
)

func TestHandshakeAcceptsTheAuthObjectFromAnotherOrigin(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	header := http.Header{"Origin": {"http://localhost:8081"}}
	assert.NotEmpty(t, server.DialSocket(header, `{"token":"`+server.SignIn(memberEmail).Token+`"}`).ReadSessionID())
}

func TestHandshakeWithoutATokenIsRefused(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "unauthorized", testserver.New(t).DialSocket(nil, "").ReadConnectError())
}

func TestEndingASessionClosesItsSocket(t *testing.T) {
	t.Parallel()
	for path, method := range map[string]string{"/auth/sign-out": http.MethodPost, "/account": http.MethodDelete} {
		member := testserver.New(t).SignIn(memberEmail)
		socket := member.Connect()
		member.Send(method, path, nil)
		err := socket.ReadUntilClosed()
		assert.False(t, os.IsTimeout(err), "path=%s", path)
	}
}

func TestInviteChangeIsEmittedToBothSides(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, pushFields)
	path := server.GetInvitePath()
	contact := server.SignIn(contactEmail)
	memberSocket, contactSocket := member.Connect(), contact.Connect()
	server.Respond(path, "accept")
	assert.Equal(t, api.InviteUpdateEvent{ContactID: new(contactID)}, testserver.ReadEvent[api.InviteUpdateEvent](memberSocket, "invite:update"))
	assert.Equal(t, api.InviteUpdateEvent{InviteID: &listReceivedInvites(contact)[0].ID}, testserver.ReadEvent[api.InviteUpdateEvent](contactSocket, "invite:update"))
}

func TestRequestAndRemovalAreEmittedToTheContact(t *testing.T) {
	t.Parallel()
	server, member, _ := createAcceptedInvite(t, pushFields)
	socket := server.SignIn(contactEmail).Connect()
	sendRequest(member, "Hello")
	assert.NotNil(t, testserver.ReadEvent[api.InviteUpdateEvent](socket, "invite:update").InviteID)
	member.Save(api.RecordTypeContact, contactID, nil)
	assert.NotNil(t, testserver.ReadEvent[api.InviteUpdateEvent](socket, "invite:update").InviteID)
}
