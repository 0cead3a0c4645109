package notify_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/notify"
)

const fcmDeviceToken = "instance:registration-token"

func createFCMClient(t *testing.T) (*notify.FCMClient, *apitest.Server, *apitest.OAuthServer) {
	oauthServer := apitest.StartOAuthServer(t)
	server := apitest.StartServer(t, apitest.Response{StatusCode: http.StatusOK, Body: `{"name":"projects/evenkeel-test/messages/1"}`})
	client, err := notify.NewFCMClient(notify.FCMSettings{URL: server.URL, ServiceAccountKey: oauthServer.KeyJSON}, getFixedTime)
	require.NoError(t, err)
	return client, server, oauthServer
}

func buildFCMFailure(statusCode int, errorCode string) apitest.Response {
	return apitest.Response{StatusCode: statusCode, Body: fmt.Sprintf(`{"error": {"code": %d, "message": "Failed for %s", "details": [
		{"@type": "type.googleapis.com/google.rpc.BadRequest"},
		{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q}
	]}}`, statusCode, fcmDeviceToken, errorCode)}
}

func TestFCMRequestIsAuthorizedForTheProject(t *testing.T) {
	client, server, oauthServer := createFCMClient(t)
	require.NoError(t, client.Send(t.Context(), fcmDeviceToken, testMessage))
	request := server.GetLastRequest(t)
	assert.Equal(t, http.MethodPost, request.Method)
	assert.Equal(t, "/v1/projects/evenkeel-test/messages:send", request.URL.Path)
	assert.Equal(t, "Bearer "+apitest.AccessToken, request.Header.Get("Authorization"))
	assert.Equal(t, "https://www.googleapis.com/auth/firebase.messaging", oauthServer.VerifyLastAssertion(t)["scope"])
}

func TestFCMPayloadHasTheExpoLayout(t *testing.T) {
	client, server, _ := createFCMClient(t)
	require.NoError(t, client.Send(t.Context(), fcmDeviceToken, testMessage))
	assert.JSONEq(t, `{"message": {
		"token": "instance:registration-token",
		"android": {"priority": "HIGH", "ttl": "3600s"},
		"data": {
			"title": "Evenkeel",
			"message": "Sam would like some company.",
			"body": "{\"kind\":\"supportRequest\"}",
			"channelId": "requests"
		}
	}}`, server.GetLastRequest(t).Body)
}

func TestFCMPayloadOmitsUnsetFields(t *testing.T) {
	client, server, _ := createFCMClient(t)
	require.NoError(t, client.Send(t.Context(), "token", notify.Message{Title: "Title", Body: "Text"}))
	assert.JSONEq(t, `{"message": {"token": "token", "android": {"priority": "HIGH"}, "data": {"title": "Title", "message": "Text"}}}`,
		server.GetLastRequest(t).Body)
}

func TestFCMFailuresAreClassified(t *testing.T) {
	client, server, _ := createFCMClient(t)
	for _, testCase := range []struct {
		statusCode    int
		errorCode     string
		expectedClass string
	}{
		{404, "UNREGISTERED", classTokenInvalid},
		{429, "QUOTA_EXCEEDED", classTemporary},
		{500, "INTERNAL", classTemporary},
		{503, "UNAVAILABLE", classTemporary},
		{400, "INVALID_ARGUMENT", classPermanent},
		{403, "SENDER_ID_MISMATCH", classPermanent},
		{404, "", classPermanent},
	} {
		server.SetResponse(buildFCMFailure(testCase.statusCode, testCase.errorCode))
		err := client.Send(t.Context(), fcmDeviceToken, testMessage)
		assert.Equal(t, testCase.expectedClass, classifyError(t, err), testCase)
	}
}

func TestFCMErrorOmitsTheResponseMessage(t *testing.T) {
	client, server, _ := createFCMClient(t)
	server.SetResponse(buildFCMFailure(http.StatusBadRequest, "INVALID_ARGUMENT"))
	err := client.Send(t.Context(), fcmDeviceToken, testMessage)
	require.ErrorContains(t, err, "INVALID_ARGUMENT")
	assert.NotContains(t, err.Error(), fcmDeviceToken)
}

func TestFCMOAuthFailuresAreClassified(t *testing.T) {
	client, _, oauthServer := createFCMClient(t)
	for statusCode, expectedClass := range map[int]string{400: classPermanent, 503: classTemporary} {
		oauthServer.SetResponse(apitest.Response{StatusCode: statusCode})
		assert.Equal(t, expectedClass, classifyError(t, client.Send(t.Context(), fcmDeviceToken, testMessage)), statusCode)
	}
}

func TestFCMConnectionFailureIsTemporary(t *testing.T) {
	client, server, _ := createFCMClient(t)
	server.Close()
	assert.Equal(t, classTemporary, classifyError(t, client.Send(t.Context(), fcmDeviceToken, testMessage)))
}

func TestFCMOversizedPayloadIsNotSent(t *testing.T) {
	client, server, _ := createFCMClient(t)
	err := client.Send(t.Context(), fcmDeviceToken, notify.Message{Data: map[string]string{"key": strings.Repeat("a", 4096)}})
	assert.ErrorIs(t, err, notify.ErrMessageTooLarge)
	assert.Zero(t, server.CountRequests())
}
