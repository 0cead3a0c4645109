package apiclient_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient"
	"evenkeel/backend/internal/apiclient/apitest"
)

func TestSendFollowsNoRedirect(t *testing.T) {
	server := apitest.StartServer(t, apitest.Response{StatusCode: http.StatusFound, Header: http.Header{"Location": {"/other"}}})
	response, err := apiclient.Send(t.Context(), http.DefaultTransport, apiclient.Request{Method: http.MethodGet, URL: server.URL})
	require.NoError(t, err)
	assert.Equal(t, http.StatusFound, response.StatusCode)
	assert.Equal(t, 1, server.CountRequests())
}

type deadlineTransport struct{ hasDeadline bool }

func (d *deadlineTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	_, d.hasDeadline = request.Context().Deadline()
	return nil, context.DeadlineExceeded
}

func TestSendSetsADeadline(t *testing.T) {
	transport := &deadlineTransport{}
	_, err := apiclient.Send(t.Context(), transport, apiclient.Request{Method: http.MethodGet, URL: "http://127.0.0.1"})
	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.True(t, transport.hasDeadline)
}

func TestParseBaseURLRemovesTheTrailingSlash(t *testing.T) {
	baseURL, err := apiclient.ParseBaseURL("API_URL", "https://example.test/api/")
	require.NoError(t, err)
	assert.Equal(t, "https://example.test/api", baseURL)
}

func TestParseBaseURLRejectsAnInvalidValueWithoutQuotingIt(t *testing.T) {
	for _, value := range []string{"", "secret.test", "ftp://secret.test", "https://user:secret@example.test", "https://example.test?password=secret"} {
		_, err := apiclient.ParseBaseURL("API_URL", value)
		require.ErrorContains(t, err, "API_URL", value)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestServiceAccountReusesItsAccessToken(t *testing.T) {
	server := apitest.StartOAuthServer(t)
	account, err := apiclient.ParseServiceAccount(server.KeyJSON, "scope")
	require.NoError(t, err)
	for range 2 {
		accessToken, err := account.GetAccessToken()
		require.NoError(t, err)
		assert.Equal(t, apitest.AccessToken, accessToken)
	}
	assert.Equal(t, 1, server.CountRequests())
}

func TestParseServiceAccountNamesTheInvalidField(t *testing.T) {
	for keyJSON, expectedText := range map[string]string{
		`not JSON`:                              "JSON",
		`{"project_id":"p","client_email":"e"}`: "token_uri",
		`{"project_id":"p","client_email":"e","token_uri":"u","private_key":"k"}`: "private_key",
	} {
		_, err := apiclient.ParseServiceAccount(keyJSON, "scope")
		assert.ErrorContains(t, err, expectedText)
	}
}
