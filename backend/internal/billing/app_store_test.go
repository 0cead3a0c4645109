package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/billing"
)

var sandboxClaims = jwt.MapClaims{"environment": "Sandbox"}

func TestAppStoreVerifiesAnActivePurchase(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.SetResponse(fixture.buildStatusResponse(t, 1, nil))
	purchase, err := fixture.verifyTransaction(t, nil)
	require.NoError(t, err)
	assert.Equal(t, billing.Purchase{
		ID: "Production:" + originalTransactionID, AccountToken: accountToken, IsActive: true, ExpiresAt: paidPeriodEnd,
	}, purchase)
}

func TestAppStoreRequestIsSignedForTheApp(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.SetResponse(fixture.buildStatusResponse(t, 1, nil))
	_, err := fixture.verifyTransaction(t, nil)
	require.NoError(t, err)
	request := fixture.production.GetLastRequest(t)
	assert.Equal(t, "/inApps/v1/subscriptions/"+originalTransactionID, request.URL.Path)
	token := fixture.key.VerifyBearerToken(t, request.Header)
	assert.Equal(t, map[string]any{"alg": "ES256", "kid": "KEY", "typ": "JWT"}, token.Header)
	assert.Equal(t, jwt.MapClaims{
		"iss": "ISSUER", "aud": "appstoreconnect-v1", "bid": "app.evenkeel",
		"iat": float64(fixedTime.Unix()), "exp": float64(fixedTime.Add(5 * time.Minute).Unix()),
	}, token.Claims)
}

func TestAppStoreStatusDecidesAccess(t *testing.T) {
	fixture := createAppStoreFixture(t)
	for status, expectedIsActive := range map[int]bool{1: true, 2: false, 3: false, 4: true, 5: false} {
		fixture.production.SetResponse(fixture.buildStatusResponse(t, status, nil))
		purchase, err := fixture.verifyTransaction(t, nil)
		require.NoError(t, err)
		assert.Equal(t, expectedIsActive, purchase.IsActive, status)
	}
}

func TestAppStoreGracePeriodExtendsTheExpiry(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.SetResponse(fixture.buildStatusResponse(t, 4, nil))
	purchase, err := fixture.verifyTransaction(t, nil)
	require.NoError(t, err)
	assert.Equal(t, gracePeriodEnd, purchase.ExpiresAt)
}

func TestAppStoreIgnoresTheExpiryInThePurchaseToken(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.SetResponse(fixture.buildStatusResponse(t, 1, nil))
	purchase, err := fixture.verifyTransaction(t, jwt.MapClaims{"expiresDate": fixedTime.AddDate(10, 0, 0).UnixMilli()})
	require.NoError(t, err)
	assert.Equal(t, paidPeriodEnd, purchase.ExpiresAt)
}

func TestAppStoreRejectsAPurchaseTokenWithAnotherAccountToken(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.SetResponse(fixture.buildStatusResponse(t, 1, nil))
	_, err := fixture.verifyTransaction(t, jwt.MapClaims{"appAccountToken": "00000000-0000-4000-8000-000000000000"})
	assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
}

func TestAppStoreRejectsAnotherAppProductOrEnvironment(t *testing.T) {
	fixture := createAppStoreFixture(t)
	for claimName, value := range map[string]string{"bundleId": "app.other", "productId": "other_product", "environment": "Sandbox"} {
		fixture.production.SetResponse(fixture.buildStatusResponse(t, 1, jwt.MapClaims{claimName: value}))
		_, err := fixture.verifyTransaction(t, nil)
		assert.ErrorIs(t, err, billing.ErrInvalidPurchase, claimName)
	}
}

func TestAppStoreRejectsATransactionThatTheResponseOmits(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.SetResponse(fixture.buildStatusResponse(t, 1, nil))
	_, err := fixture.verifyTransaction(t, jwt.MapClaims{"originalTransactionId": "42"})
	assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
}

func TestAppStoreVerifiesASandboxPurchaseWithoutTheProductionHost(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.sandbox.SetResponse(fixture.buildStatusResponse(t, 1, sandboxClaims))
	purchase, err := fixture.verifyTransaction(t, sandboxClaims)
	require.NoError(t, err)
	assert.Equal(t, billing.Purchase{
		ID: "Sandbox:" + originalTransactionID, AccountToken: accountToken, IsActive: true, ExpiresAt: paidPeriodEnd,
	}, purchase)
	assert.Zero(t, fixture.production.CountRequests())
}

func TestAppStoreRejectsASandboxPurchaseWhenDisallowed(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.settings.AllowSandbox = false
	fixture.sandbox.SetResponse(fixture.buildStatusResponse(t, 1, sandboxClaims))
	_, err := fixture.verifyTransaction(t, sandboxClaims)
	assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
}

func TestAppStoreRecheckReturnsTheCurrentStatus(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.sandbox.SetResponse(fixture.buildStatusResponse(t, 1, sandboxClaims))
	purchase, err := fixture.verifyTransaction(t, sandboxClaims)
	require.NoError(t, err)
	fixture.sandbox.SetResponse(fixture.buildStatusResponse(t, 2, sandboxClaims))
	recheckedPurchase, err := fixture.createVerifier(t).RecheckPurchase(t.Context(), purchase.ID)
	require.NoError(t, err)
	assert.Equal(t, purchase.ID, recheckedPurchase.ID)
	assert.False(t, recheckedPurchase.IsActive)
}

func TestAppStoreMalformedPurchaseTokenIsNotSent(t *testing.T) {
	fixture := createAppStoreFixture(t)
	for _, purchaseToken := range []string{
		"",
		"not.a.jws",
		fixture.signTransaction(t, jwt.MapClaims{"originalTransactionId": "../history/1"}),
		fixture.signTransaction(t, jwt.MapClaims{"environment": "Xcode"}),
	} {
		_, err := fixture.createVerifier(t).VerifyPurchase(t.Context(), purchaseToken)
		assert.ErrorIs(t, err, billing.ErrInvalidPurchase)
	}
	assert.Zero(t, fixture.production.CountRequests()+fixture.sandbox.CountRequests())
}

func TestAppStoreFailuresAreClassified(t *testing.T) {
	fixture := createAppStoreFixture(t)
	for _, testCase := range []struct {
		statusCode    int
		body          string
		expectedError error
	}{
		{http.StatusBadRequest, `{"errorCode":4000006}`, billing.ErrInvalidPurchase},
		{http.StatusNotFound, `{"errorCode":4040010}`, billing.ErrInvalidPurchase},
		{http.StatusNotFound, `{"errorCode":4040002}`, billing.ErrStoreUnavailable},
		{http.StatusNotFound, `<html></html>`, billing.ErrStoreUnavailable},
		{http.StatusUnauthorized, ``, billing.ErrStoreUnavailable},
		{http.StatusTooManyRequests, `{"errorCode":4290000}`, billing.ErrStoreUnavailable},
		{http.StatusInternalServerError, `{"errorCode":5000001}`, billing.ErrStoreUnavailable},
		{http.StatusOK, `{}`, billing.ErrStoreUnavailable},
	} {
		fixture.production.SetResponse(apitest.Response{StatusCode: testCase.statusCode, Body: testCase.body})
		_, err := fixture.verifyTransaction(t, nil)
		assert.ErrorIs(t, err, testCase.expectedError, testCase)
	}
}

func TestAppStoreConnectionFailureIsUnavailableAndOmitsTheTransaction(t *testing.T) {
	fixture := createAppStoreFixture(t)
	fixture.production.Close()
	_, err := fixture.verifyTransaction(t, nil)
	require.ErrorIs(t, err, billing.ErrStoreUnavailable)
	assert.NotContains(t, err.Error(), originalTransactionID)
}
