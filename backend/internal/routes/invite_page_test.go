package routes_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/testserver"
)

func removeSMSChannel(options *app.Options) { options.SMSSender = nil }

// createSharedInvite returns the path of a share link, on a server without SMS.
func createSharedInvite(t *testing.T) (*testserver.Server, *testserver.Member, string) {
	server, member := createInvite(t, nil, removeSMSChannel)
	require.Equal(t, "refused", member.GetContact(contactID)["inviteDelivery"])
	link := testserver.Decode[api.ShareLink](member.Send(http.MethodGet, "/contacts/jo/share-link", nil))
	return server, member, testserver.FindInvitePath(link.Message)
}

func TestMailScannerLeavesTheInvitePending(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	path := server.GetInvitePath()
	for _, method := range []string{http.MethodHead, http.MethodGet} {
		assert.Equal(t, http.StatusOK, server.Send(method, path, "", nil).Status)
	}
	assert.Equal(t, "pending", member.GetContact(contactID)["inviteState"])
	assert.Equal(t, http.StatusSeeOther, server.Respond(path, "accept").Status)
}

func TestPrivateLinkAcceptsStopsAndReopens(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	path := server.GetInvitePath()
	var actualStates []any
	for _, action := range []string{"accept", "accept", "stop", "accept", "decline"} {
		require.Equal(t, path, server.Respond(path, action).Header.Get("Location"))
		actualStates = append(actualStates, member.GetContact(contactID)["inviteState"])
	}
	assert.Equal(t, []any{"accepted", "accepted", "declined", "accepted", "declined"}, actualStates)
}

func TestUnknownAndRevokedLinksGetTheSamePage(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	path := server.GetInvitePath()
	alteredPage := server.Send(http.MethodGet, path[:len(path)-4]+"AAAA", "", nil)
	member.Save(api.RecordTypeContact, contactID, nil)
	assert.Equal(t, http.StatusNotFound, alteredPage.Status)
	assert.Contains(t, string(alteredPage.Body), "This link is not active")
	assert.Equal(t, alteredPage.Body, server.Send(http.MethodGet, path, "", nil).Body)
	assert.Equal(t, alteredPage.Body, server.Send(http.MethodGet, "/invites/x", "", nil).Body)
}

func TestPageEscapesTheMembersText(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, nil)
	member.Save(api.RecordTypeUser, member.UserID, map[string]any{"displayName": "<b>Sam</b>"})
	sendRequest(member, "<script>alert(1)</script>")
	page := string(server.Send(http.MethodGet, path, "", nil).Body)
	assert.Contains(t, page, "&lt;script&gt;")
	assert.NotRegexp(t, "<script|<b>", page)
}

func TestPageOmitsTheMembersNotesAboutTheContact(t *testing.T) {
	t.Parallel()
	server, _, path := createAcceptedInvite(t, map[string]any{"name": "Nickname", "preferences": "Private note"})
	assert.NotRegexp(t, "Nickname|Private note|"+memberEmail, string(server.Send(http.MethodGet, path, "", nil).Body))
}

func TestPageSendsNoReferrerAndAllowsNoScript(t *testing.T) {
	t.Parallel()
	server, _ := createInvite(t, nil)
	header := server.Send(http.MethodGet, server.GetInvitePath(), "", nil).Header
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.True(t, strings.HasPrefix(header.Get("Content-Security-Policy"), "default-src 'none'"))
}

func TestInvalidFormGetsAPageAndChangesNothing(t *testing.T) {
	t.Parallel()
	server, member, path := createAcceptedInvite(t, nil)
	response := server.Send(http.MethodPost, path+"/quiet-hours", "", "quietStart=25:00&quietEnd=07:00&timezone=UTC")
	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, string(response.Body), "That was not saved")
	assert.Nil(t, member.GetContact(contactID)["contactQuietHours"])
}

func TestShareLinkIsRefusedWhenAChannelExists(t *testing.T) {
	t.Parallel()
	server, member := createInvite(t, nil)
	server.GetInvitePath()
	member.Send(http.MethodGet, "/contacts/jo/share-link", nil).RequireError(http.StatusConflict, "share_link_unavailable")
}

func TestShareLinkAcceptsAPendingInvite(t *testing.T) {
	t.Parallel()
	server, member, path := createSharedInvite(t)
	server.Respond(path, "accept")
	assert.Equal(t, "accepted", member.GetContact(contactID)["inviteState"])
}

func TestShareLinkNeverReopens(t *testing.T) {
	t.Parallel()
	server, member, path := createSharedInvite(t)
	server.Respond(path, "stop")
	assert.Equal(t, http.StatusConflict, server.Respond(path, "accept").Status)
	assert.Equal(t, "declined", member.GetContact(contactID)["inviteState"])
}

func TestShareLinkCannotSetQuietHours(t *testing.T) {
	t.Parallel()
	server, _, path := createSharedInvite(t)
	assert.Equal(t, http.StatusForbidden, server.Send(http.MethodPost, path+"/quiet-hours", "", "quietStart=07:00&quietEnd=07:00&timezone=UTC").Status)
}

func TestAppLinkFilesComeFromSettings(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(options *app.Options) {
		options.AppLinks = routes.AppLinkSettings{BundleID: "app.evenkeel", AppleTeamID: "TEAM", AndroidFingerprints: []string{"AA:BB"}}
	})
	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["TEAM.app.evenkeel"], "components": [{"/": "/invites/*"}]}]}}`,
		string(server.Send(http.MethodGet, "/.well-known/apple-app-site-association", "", nil).Body))
	assert.JSONEq(t, `[{"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.evenkeel", "sha256_cert_fingerprints": ["AA:BB"]}}]`,
		string(server.Send(http.MethodGet, "/.well-known/assetlinks.json", "", nil).Body))
}
