package billing_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/billing"
)

const playToken = "abcdefghijklmnop.AO-J1Oy_purchase-token"

type playFixture struct {
	settings    billing.PlaySettings
	server      *apitest.Server
	oauthServer *apitest.OAuthServer
}

// createPlayFixture starts a store that reports an active subscription.
func createPlayFixture(t *testing.T) *playFixture {
	fixture := &playFixture{server: apitest.StartServer(t, buildPlayResponse(t, nil)), oauthServer: apitest.StartOAuthServer(t)}
	fixture.settings = parseSettings[billing.PlaySettings](t, map[string]string{"PLAY_URL": fixture.server.URL})
	fixture.settings.ServiceAccountKey = fixture.oauthServer.KeyJSON
	return fixture
}

func (f *playFixture) createVerifier(t *testing.T) *billing.PlayVerifier {
	verifier, err := billing.NewPlayVerifier(f.settings, getFixedTime)
	require.NoError(t, err)
	return verifier
}

// verifySubscription verifies playToken against the default subscription with overrides applied.
func (f *playFixture) verifySubscription(t *testing.T, overrides map[string]any) (billing.Purchase, error) {
	f.server.SetResponse(buildPlayResponse(t, overrides))
	return f.createVerifier(t).VerifyPurchase(t.Context(), playToken)
}

func buildLineItems(productID string, expiryTime time.Time) []any {
	return []any{map[string]any{"productId": productID, "expiryTime": expiryTime.Format("2006-01-02T15:04:05.000Z")}}
}

func buildPlayResponse(t *testing.T, overrides map[string]any) apitest.Response {
	subscription := map[string]any{
		"kind":                       "androidpublisher#subscriptionPurchaseV2",
		"subscriptionState":          "SUBSCRIPTION_STATE_ACTIVE",
		"externalAccountIdentifiers": map[string]string{"obfuscatedExternalAccountId": accountToken},
		"lineItems":                  buildLineItems("evenkeel_plus_monthly", paidPeriodEnd),
	}
	maps.Copy(subscription, overrides)
	body, err := json.Marshal(subscription)
	require.NoError(t, err)
	return apitest.Response{StatusCode: http.StatusOK, Body: string(body)}
}

func buildPlayFailure(statusCode int, reason string) apitest.Response {
	return apitest.Response{
		StatusCode: statusCode,
		Body:       fmt.Sprintf(`{"error": {"code": %d, "errors": [{"domain": "androidpublisher", "reason": %q}]}}`, statusCode, reason),
	}
}

func TestPlayVerifiesAnActivePurchase(t *testing.T) {
	purchase, err := createPlayFixture(t).verifySubscription(t, nil)
	require.NoError(t, err)
	assert.Equal(t, billing.Purchase{ID: playToken, AccountToken: accountToken, IsActive: true, ExpiresAt: paidPeriodEnd}, purchase)
}

func TestPlayRequestIsAuthorizedForThePackage(t *testing.T) {
	fixture := createPlayFixture(t)
	_, err := fixture.verifySubscription(t, nil)
	require.NoError(t, err)
	request := fixture.server.GetLastRequest(t)
	assert.Equal(t, "/androidpublisher/v3/applications/app.evenkeel/purchases/subscriptionsv2/tokens/"+playToken, request.URL.Path)
	assert.Equal(t, "Bearer "+apitest.AccessToken, request.Header.Get("Authorization"))
	assert.Equal(t, "https://www.googleapis.com/auth/androidpublisher", fixture.oauthServer.VerifyLastAssertion(t)["scope"])
}

func TestPlayStateDecidesAccess(t *testing.T) {
	fixture := createPlayFixture(t)
	for state, expectedIsActive := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PENDING_PURCHASE_CANCELED": false, "ON_HOLD": false, "PAUSED": false, "EXPIRED": false,
	} {
		purchase, err := fixture.verifySubscription(t, map[string]any{"subscriptionState": "SUBSCRIPTION_STATE_" + state})
		require.NoError(t, err)
		assert.Equal(t, expectedIsActive, purchase.IsActive, state)
	}
}

func TestPlayCanceledPurchaseIsInactiveAtItsExpiry(t *testing.T) {
	purchase, err := createPlayFixture(t).verifySubscription(t, map[string]any{
		"subscriptionState": "SUBSCRIPTION_STATE_CANCELED",
		"lineItems":         buildLineItems("evenkeel_plus_monthly", fixedTime),
	})
	require.NoError(t, err)
	assert.False(t, purchase.IsActive)
}

func TestPlayReportsAPendingPurchase(t *testing.T) {
	purchase, err := createPlayFixture(t).verifySubscription(t, map[string]any{
		"subscriptionState": "SUBSCRIPTION_STATE_PENDING",
		"lineItems":         []any{map[string]string{"productId": "evenkeel_plus_monthly"}},
	})
	require.NoError(t, err)
	assert.Equal(t, billing.Purchase{ID: playToken, AccountToken: accountToken, IsPending: true}, purchase)
}

func TestPlayLinkedPurchaseIsReplacedOnlyAfterPayment(t *testing.T) {
	fixture := createPlayFixture(t)
	for state, expectedReplacedID := range map[string]string{"ACTIVE": "previous-token", "PENDING": "", "PENDING_PURCHASE_CANCELED": ""} {
		purchase, err := fixture.verifySubscription(t, map[string]any{
			"subscriptionState": "SUBSCRIPTION_STATE_" + state, "linkedPurchaseToken": "previous-token",
		})
		require.NoError(t, err)
		assert.Equal(t, expectedReplacedID, purchase.ReplacedID, state)
	}
}

func TestPlayRejectsAnotherProduct(t *testing.T) {
	_, err := createPlayFixture(t).verifySubscription(t, map[string]any{"lineItems": buildLineItems("other_product", paidPeriodEnd)})
	assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
}

func TestPlayAcceptsATestPurchaseWhenAllowed(t *testing.T) {
	purchase, err := createPlayFixture(t).verifySubscription(t, map[string]any{"testPurchase": struct{}{}})
	require.NoError(t, err)
	assert.True(t, purchase.IsActive)
}

func TestPlayRejectsATestPurchaseWhenDisallowed(t *testing.T) {
	fixture := createPlayFixture(t)
	fixture.settings.AllowTestPurchases = false
	_, err := fixture.verifySubscription(t, map[string]any{"testPurchase": struct{}{}})
	assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
}

func TestPlayRecheckOfADiscardedPurchaseIsInactive(t *testing.T) {
	fixture := createPlayFixture(t)
	fixture.server.SetResponse(buildPlayFailure(http.StatusGone, "subscriptionPurchaseNoLongerAvailable"))
	purchase, err := fixture.createVerifier(t).RecheckPurchase(t.Context(), playToken)
	require.NoError(t, err)
	assert.Equal(t, billing.Purchase{ID: playToken}, purchase)
}

func TestPlayMalformedPurchaseTokenIsNotSent(t *testing.T) {
	fixture := createPlayFixture(t)
	for _, purchaseToken := range []string{"", "..", "two words", strings.Repeat("a", 4097)} {
		_, err := fixture.createVerifier(t).VerifyPurchase(t.Context(), purchaseToken)
		assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
	}
	assert.Zero(t, fixture.server.CountRequests())
}

func TestPlayRejectsAnAliasOfAPurchaseToken(t *testing.T) {
	fixture := createPlayFixture(t)
	for _, purchaseToken := range []string{playToken + "/", playToken + "?a=1", playToken + "#a", "a/../" + playToken} {
		_, err := fixture.createVerifier(t).VerifyPurchase(t.Context(), purchaseToken)
		assert.ErrorIs(t, err, billing.ErrInvalidPurchase, purchaseToken)
	}
}

func TestPlayFailuresAreClassified(t *testing.T) {
	fixture := createPlayFixture(t)
	for _, testCase := range []struct {
		response      apitest.Response
		expectedError error
	}{
		{buildPlayFailure(400, "invalid"), billing.ErrInvalidPurchase},
		{buildPlayFailure(400, "purchaseTokenDoesNotMatchPackageName"), billing.ErrInvalidPurchase},
		{buildPlayFailure(404, "purchaseTokenNotFound"), billing.ErrInvalidPurchase},
		{buildPlayFailure(410, "purchaseTokenNoLongerValid"), billing.ErrInvalidPurchase},
		{buildPlayFailure(401, "permissionDenied"), billing.ErrStoreUnavailable},
		{buildPlayFailure(403, "rateLimitExceeded"), billing.ErrStoreUnavailable},
		{buildPlayFailure(404, "applicationNotFound"), billing.ErrStoreUnavailable},
		{buildPlayFailure(503, "backendError"), billing.ErrStoreUnavailable},
		{apitest.Response{StatusCode: 404, Body: "<html></html>"}, billing.ErrStoreUnavailable},
		{apitest.Response{StatusCode: 200, Body: "{}"}, billing.ErrStoreUnavailable},
	} {
		fixture.server.SetResponse(testCase.response)
		_, err := fixture.createVerifier(t).VerifyPurchase(t.Context(), playToken)
		assert.ErrorIs(t, err, testCase.expectedError, testCase.response)
	}
}

func TestPlayOAuthRefusalIsUnavailable(t *testing.T) {
	fixture := createPlayFixture(t)
	fixture.oauthServer.SetResponse(apitest.Response{StatusCode: http.StatusBadRequest, Body: `{"error":"invalid_grant"}`})
	_, err := fixture.verifySubscription(t, nil)
	assert.ErrorIs(t, err, billing.ErrStoreUnavailable)
}

func TestPlayConnectionFailureIsUnavailableAndOmitsTheToken(t *testing.T) {
	fixture := createPlayFixture(t)
	fixture.server.Close()
	_, err := fixture.createVerifier(t).RecheckPurchase(t.Context(), playToken)
	require.ErrorIs(t, err, billing.ErrStoreUnavailable)
	assert.NotContains(t, err.Error(), playToken)
}
