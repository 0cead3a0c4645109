package routes_test

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/schema"
	"evenkeel/backend/internal/testserver"
)

const (
	privateText      = "A private message"
	otherMemberEmail = "other@example.test"
)

// otherMemberCase is a request that names the owner's ids. A route without ids acts on the caller's own account.
type otherMemberCase struct {
	path           string
	body           any
	expectedStatus int
}

// createOwner returns a member with one of everything, and a case for each route that needs a session.
func createOwner(t *testing.T) (*testserver.Server, *testserver.Member, map[string]otherMemberCase) {
	server, owner, invitePath := createAcceptedInvite(t, pushFields)
	owner.Sync(nil, testserver.BuildTask("a", privateText, baseTime))
	owner.VerifyPurchase(purchaseToken)
	requestID := sendRequest(owner, privateText).Record.ID
	receivedPath := "/received-invites/" + listReceivedInvites(server.SignIn(contactEmail))[0].ID
	overwrite := testserver.BuildTask("a", "Overwritten", server.Clock.Now())
	quietHours := api.QuietHours{QuietStart: "01:00", QuietEnd: "02:00", Timezone: "UTC"}
	purchase := api.VerifyPurchaseRequest{Store: api.StoreApple, PurchaseToken: purchaseToken}
	alteredToken := strings.ToLower(path.Base(invitePath))

	return server, owner, map[string]otherMemberCase{
		"POST /auth/renew":                       {"/auth/renew", nil, http.StatusOK},
		"POST /auth/sign-out":                    {"/auth/sign-out", nil, http.StatusNoContent},
		"POST /sync":                             {"/sync", api.SyncRequest{Records: []api.UnvalidatedRecord{overwrite}}, http.StatusOK},
		"GET /records/{type}":                    {"/records/task", nil, http.StatusOK},
		"GET /records/{type}/{id}":               {"/records/task/a", nil, http.StatusNotFound},
		"PUT /records/{type}/{id}":               {"/records/user/" + owner.UserID, testserver.BuildRecord(api.RecordTypeUser, owner.UserID, server.Clock.Now(), map[string]any{}), http.StatusBadRequest},
		"POST /contacts/{id}/invite":             {"/contacts/jo/invite", nil, http.StatusNotFound},
		"GET /contacts/{id}/share-link":          {"/contacts/jo/share-link", nil, http.StatusNotFound},
		"POST /contacts/{id}/requests":           {"/contacts/jo/requests", api.SupportRequestRequest{Message: "Hello"}, http.StatusNotFound},
		"GET /received-invites":                  {"/received-invites", nil, http.StatusOK},
		"POST /received-invites/claim":           {"/received-invites/claim", map[string]any{"token": alteredToken}, http.StatusNotFound},
		"POST /received-invites/{id}/response":   {receivedPath + "/response", map[string]any{"action": "stop"}, http.StatusNotFound},
		"PUT /received-invites/{id}/quiet-hours": {receivedPath + "/quiet-hours", quietHours, http.StatusNotFound},
		"POST /received-invites/{id}/requests/{requestId}/answer": {
			receivedPath + "/requests/" + requestID + "/answer", map[string]any{"answer": "here"}, http.StatusNotFound,
		},
		"PUT /devices/current":      {"/devices/current", api.DeviceRequest{Platform: api.PlatformIos, Token: "abcdef"}, http.StatusNoContent},
		"DELETE /devices/current":   {"/devices/current", nil, http.StatusNoContent},
		"GET /subscription":         {"/subscription", nil, http.StatusOK},
		"POST /subscription/verify": {"/subscription/verify", purchase, http.StatusConflict},
		"POST /exports":             {"/exports", nil, http.StatusOK},
		"GET /exports/{id}":         {createExport(owner).DownloadPath, nil, http.StatusNotFound},
		"POST /imports":             {"/imports", string(downloadArchive(t, owner)), http.StatusOK},
		"DELETE /account":           {"/account", nil, http.StatusNoContent},
	}
}

func TestNoRouteLetsAnotherMemberReadOrChangeAnAccount(t *testing.T) {
	t.Parallel()
	server, owner, cases := createOwner(t)
	expectedRecords := owner.Sync(nil).Records
	for pathTemplate, item := range schema.Document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security != nil {
				continue
			}
			route := method + " " + pathTemplate
			require.Contains(t, cases, route, "add a case to createOwner")
			otherMember := server.SignIn(operation.OperationID + otherMemberEmail)
			response := otherMember.Send(method, cases[route].path, cases[route].body)
			assert.Equal(t, cases[route].expectedStatus, response.Status, route)
			assert.NotContains(t, string(response.Body), privateText, route)
			assert.Equal(t, expectedRecords, owner.Sync(nil).Records, route)
		}
	}
}

func TestEveryInvitePageRefusesAnAlteredToken(t *testing.T) {
	t.Parallel()
	server, _, invitePath := createAcceptedInvite(t, nil)
	const form = "action=stop&answer=here&quietStart=01:00&quietEnd=02:00&timezone=UTC"
	for pathTemplate, item := range schema.Document.Paths.Map() {
		rest, isInvitePage := strings.CutPrefix(pathTemplate, "/invites/{token}")
		for method := range item.Operations() {
			if isInvitePage {
				assert.Equal(t, http.StatusNotFound, server.Send(method, strings.ToLower(invitePath)+rest, "", form).Status, pathTemplate)
			}
		}
	}
}
