package notify_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/notify"
)

const apnsDeviceToken = "00fc13adff785122b4ad28809a342098"

var testMessage = notify.Message{
	Title:            "Evenkeel",
	Body:             "Sam would like some company.",
	Data:             map[string]string{"kind": "supportRequest"},
	AndroidChannelID: "requests",
	TimeToLive:       time.Hour,
}

type apnsFixture struct {
	client *notify.APNsClient
	server *apitest.Server
	key    apitest.AppleKey
	now    time.Time
}

func createAPNsFixture(t *testing.T) *apnsFixture {
	fixture := &apnsFixture{
		server: apitest.StartServer(t, apitest.Response{StatusCode: http.StatusOK}),
		key:    apitest.GenerateAppleKey(t),
		now:    fixedTime,
	}
	settings := notify.APNsSettings{URL: fixture.server.URL, Topic: "app.evenkeel", TeamID: "TEAM", KeyID: "KEY", PrivateKey: fixture.key.PEM}
	client, err := notify.NewAPNsClient(settings, func() time.Time { return fixture.now })
	require.NoError(t, err)
	fixture.client = client
	return fixture
}

// sendTestMessage returns the request that APNs received.
func (f *apnsFixture) sendTestMessage(t *testing.T) apitest.Request {
	require.NoError(t, f.client.Send(t.Context(), apnsDeviceToken, testMessage))
	return f.server.GetLastRequest(t)
}

func TestAPNsRequestFollowsTheProviderAPI(t *testing.T) {
	request := createAPNsFixture(t).sendTestMessage(t)
	assert.Equal(t, "HTTP/2.0", request.Protocol)
	assert.Equal(t, http.MethodPost, request.Method)
	assert.Equal(t, "/3/device/"+apnsDeviceToken, request.URL.Path)
	assert.Equal(t, "app.evenkeel", request.Header.Get("apns-topic"))
	assert.Equal(t, "alert", request.Header.Get("apns-push-type"))
	assert.Equal(t, strconv.FormatInt(fixedTime.Add(time.Hour).Unix(), 10), request.Header.Get("apns-expiration"))
}

func TestAPNsPayloadHasTheExpoLayout(t *testing.T) {
	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "Evenkeel", "body": "Sam would like some company."}, "sound": "default"},
		"body": {"kind": "supportRequest"}
	}`, createAPNsFixture(t).sendTestMessage(t).Body)
}

func TestAPNsProviderTokenIdentifiesTheTeamAndKey(t *testing.T) {
	fixture := createAPNsFixture(t)
	token := fixture.key.VerifyBearerToken(t, fixture.sendTestMessage(t).Header)
	assert.Equal(t, "KEY", token.Header["kid"])
	assert.Equal(t, jwt.MapClaims{"iss": "TEAM", "iat": float64(fixedTime.Unix())}, token.Claims)
}

func TestAPNsProviderTokenIsReusedFor20Minutes(t *testing.T) {
	fixture := createAPNsFixture(t)
	firstToken := fixture.sendTestMessage(t).Header.Get("Authorization")
	fixture.now = fixedTime.Add(20 * time.Minute)
	assert.Equal(t, firstToken, fixture.sendTestMessage(t).Header.Get("Authorization"))
}

func TestAPNsProviderTokenIsRenewedWithinAnHour(t *testing.T) {
	fixture := createAPNsFixture(t)
	fixture.sendTestMessage(t)
	fixture.now = fixedTime.Add(59 * time.Minute)
	token := fixture.key.VerifyBearerToken(t, fixture.sendTestMessage(t).Header)
	assert.Equal(t, float64(fixture.now.Unix()), token.Claims.(jwt.MapClaims)["iat"])
}

func TestAPNsProviderTokenIsRenewedAfterAPNsReportsExpiry(t *testing.T) {
	fixture := createAPNsFixture(t)
	fixture.server.SetResponse(apitest.Response{StatusCode: http.StatusForbidden, Body: `{"reason":"ExpiredProviderToken"}`})
	require.Error(t, fixture.client.Send(t.Context(), apnsDeviceToken, testMessage))
	expiredToken := fixture.server.GetLastRequest(t).Header.Get("Authorization")
	fixture.server.SetResponse(apitest.Response{StatusCode: http.StatusOK})
	assert.NotEqual(t, expiredToken, fixture.sendTestMessage(t).Header.Get("Authorization"))
}

func TestAPNsFailuresAreClassified(t *testing.T) {
	for _, testCase := range []struct {
		statusCode    int
		reason        string
		expectedClass string
	}{
		{410, "Unregistered", classTokenInvalid},
		{410, "ExpiredToken", classTokenInvalid},
		{400, "BadDeviceToken", classTokenInvalid},
		{400, "IdleTimeout", classTemporary},
		{403, "ExpiredProviderToken", classTemporary},
		{429, "TooManyRequests", classTemporary},
		{500, "InternalServerError", classTemporary},
		{503, "Shutdown", classTemporary},
		{400, "DeviceTokenNotForTopic", classPermanent},
		{403, "InvalidProviderToken", classPermanent},
		{413, "PayloadTooLarge", classPermanent},
	} {
		t.Run(testCase.reason, func(t *testing.T) {
			fixture := createAPNsFixture(t)
			fixture.server.SetResponse(apitest.Response{StatusCode: testCase.statusCode, Body: `{"reason":"` + testCase.reason + `"}`})
			err := fixture.client.Send(t.Context(), apnsDeviceToken, testMessage)
			assert.Equal(t, testCase.expectedClass, classifyError(t, err))
		})
	}
}

func TestAPNsConnectionFailureIsTemporaryAndOmitsTheDeviceToken(t *testing.T) {
	fixture := createAPNsFixture(t)
	fixture.server.Close()
	err := fixture.client.Send(t.Context(), apnsDeviceToken, testMessage)
	assert.Equal(t, classTemporary, classifyError(t, err))
	assert.NotContains(t, err.Error(), apnsDeviceToken)
}

func TestAPNsMalformedDeviceTokenIsNotSent(t *testing.T) {
	fixture := createAPNsFixture(t)
	assert.ErrorIs(t, fixture.client.Send(t.Context(), "../other", testMessage), notify.ErrDeviceTokenInvalid)
	assert.Zero(t, fixture.server.CountRequests())
}

func TestAPNsOversizedPayloadIsNotSent(t *testing.T) {
	fixture := createAPNsFixture(t)
	err := fixture.client.Send(t.Context(), apnsDeviceToken, notify.Message{Body: strings.Repeat("é", 2048)})
	assert.ErrorIs(t, err, notify.ErrMessageTooLarge)
	assert.Zero(t, fixture.server.CountRequests())
}
