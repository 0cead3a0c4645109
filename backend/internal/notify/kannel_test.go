package notify_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/notify"
)

const (
	kannelPassword = "gateway-password"
	phoneNumber    = "+12025550123"
	smsText        = "PrivateText"
)

func createKannelClient(t *testing.T) (*notify.KannelClient, *apitest.Server) {
	server := apitest.StartServer(t, apitest.Response{StatusCode: http.StatusAccepted, Body: "0: Accepted for delivery"})
	settings := notify.KannelSettings{URL: server.URL + "/cgi-bin/sendsms", Username: "evenkeel", Password: kannelPassword, From: "Evenkeel"}
	client, err := notify.NewKannelClient(settings, getFixedTime)
	require.NoError(t, err)
	return client, server
}

func assertOmitsQueryValues(t *testing.T, err error) {
	require.Error(t, err)
	for _, value := range []string{kannelPassword, strings.TrimPrefix(phoneNumber, "+"), smsText} {
		assert.NotContains(t, err.Error(), value)
	}
}

func TestKannelRequestHoldsTheSendsmsParameters(t *testing.T) {
	client, server := createKannelClient(t)
	require.NoError(t, client.Send(t.Context(), phoneNumber, "Zoë & Sam 💚 +1"))
	request := server.GetLastRequest(t)
	assert.Equal(t, "/cgi-bin/sendsms", request.URL.Path)
	assert.Equal(t, url.Values{
		"username": {"evenkeel"},
		"password": {kannelPassword},
		"from":     {"Evenkeel"},
		"to":       {phoneNumber},
		"text":     {"Zoë & Sam 💚 +1"},
		"charset":  {"UTF-8"},
		"coding":   {"2"},
	}, request.URL.Query())
}

func TestKannelUsesSevenBitCodingOnlyForGSMText(t *testing.T) {
	client, server := createKannelClient(t)
	for text, expectedCoding := range map[string]string{"Hi Sam,\nhttps://example.test/a_b": "0", "a`b": "2", "I’m here": "2"} {
		require.NoError(t, client.Send(t.Context(), phoneNumber, text))
		assert.Equal(t, expectedCoding, server.GetLastRequest(t).URL.Query().Get("coding"), text)
	}
}

func TestKannelFailuresAreClassified(t *testing.T) {
	client, server := createKannelClient(t)
	for statusCode, expectedClass := range map[int]string{200: classPermanent, 400: classPermanent, 403: classPermanent, 503: classTemporary} {
		server.SetResponse(apitest.Response{StatusCode: statusCode})
		assert.Equal(t, expectedClass, classifyError(t, client.Send(t.Context(), phoneNumber, smsText)), statusCode)
	}
}

func TestKannelConnectionFailureIsTemporary(t *testing.T) {
	client, server := createKannelClient(t)
	server.Close()
	assert.Equal(t, classTemporary, classifyError(t, client.Send(t.Context(), phoneNumber, smsText)))
}

func TestKannelConnectionErrorOmitsTheQuery(t *testing.T) {
	client, server := createKannelClient(t)
	server.Close()
	assertOmitsQueryValues(t, client.Send(t.Context(), phoneNumber, smsText))
}

func TestKannelRefusalErrorOmitsTheResponseBody(t *testing.T) {
	client, server := createKannelClient(t)
	server.SetResponse(apitest.Response{StatusCode: http.StatusBadRequest, Body: "Denied receivers are: " + phoneNumber})
	assertOmitsQueryValues(t, client.Send(t.Context(), phoneNumber, smsText))
}

func TestKannelRecipientListIsNotSent(t *testing.T) {
	client, server := createKannelClient(t)
	assert.ErrorContains(t, client.Send(t.Context(), phoneNumber+" +12025550124", smsText), "E.164")
	assert.Zero(t, server.CountRequests())
}

func TestKannelLengthLimitCountsUTF16CodeUnits(t *testing.T) {
	client, _ := createKannelClient(t)
	assert.NoError(t, client.Send(t.Context(), phoneNumber, strings.Repeat("💚", 502)))
	assert.ErrorIs(t, client.Send(t.Context(), phoneNumber, strings.Repeat("💚", 503)), notify.ErrMessageTooLarge)
}
