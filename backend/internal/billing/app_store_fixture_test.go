package billing_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/billing"
)

const (
	accountToken          = "7e3fb20b-4cdb-47cc-936d-99d65f608138"
	originalTransactionID = "2000000123456789"
)

var (
	fixedTime      = time.Date(2027, time.April, 5, 10, 0, 0, 0, time.UTC)
	paidPeriodEnd  = fixedTime.AddDate(0, 1, 0)
	gracePeriodEnd = paidPeriodEnd.AddDate(0, 0, 16)
)

func getFixedTime() time.Time { return fixedTime }

type appStoreFixture struct {
	settings   billing.AppStoreSettings
	production *apitest.Server
	sandbox    *apitest.Server
	key        apitest.AppleKey
}

// createAppStoreFixture starts both environments. Each reports that it has no transaction.
func createAppStoreFixture(t *testing.T) *appStoreFixture {
	notFound := apitest.Response{StatusCode: http.StatusNotFound, Body: `{"errorCode":4040010}`}
	fixture := &appStoreFixture{
		production: apitest.StartServer(t, notFound),
		sandbox:    apitest.StartServer(t, notFound),
		key:        apitest.GenerateAppleKey(t),
	}
	fixture.settings = parseSettings[billing.AppStoreSettings](t, map[string]string{
		"APP_STORE_URL":         fixture.production.URL,
		"APP_STORE_SANDBOX_URL": fixture.sandbox.URL,
		"APP_STORE_ISSUER_ID":   "ISSUER",
		"APP_STORE_KEY_ID":      "KEY",
	})
	fixture.settings.PrivateKey = fixture.key.PEM
	return fixture
}

func (f *appStoreFixture) createVerifier(t *testing.T) *billing.AppStoreVerifier {
	verifier, err := billing.NewAppStoreVerifier(f.settings, getFixedTime)
	require.NoError(t, err)
	return verifier
}

// verifyTransaction verifies a purchase token that holds the default transaction with overrides applied.
func (f *appStoreFixture) verifyTransaction(t *testing.T, overrides jwt.MapClaims) (billing.Purchase, error) {
	return f.createVerifier(t).VerifyPurchase(t.Context(), f.signTransaction(t, overrides))
}

func (f *appStoreFixture) signClaims(t *testing.T, claims jwt.MapClaims) string {
	jws, err := jwt.NewWithClaims(jwt.SigningMethodES256, claims).SignedString(f.key.PrivateKey)
	require.NoError(t, err)
	return jws
}

func (f *appStoreFixture) signTransaction(t *testing.T, overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"transactionId":         "2000000999999999",
		"originalTransactionId": originalTransactionID,
		"bundleId":              "app.evenkeel",
		"productId":             "evenkeel_plus_monthly",
		"type":                  "Auto-Renewable Subscription",
		"environment":           "Production",
		"appAccountToken":       accountToken,
		"expiresDate":           paidPeriodEnd.UnixMilli(),
	}
	maps.Copy(claims, overrides)
	return f.signClaims(t, claims)
}

// buildStatusResponse lists an unrelated active subscription before the one under test.
func (f *appStoreFixture) buildStatusResponse(t *testing.T, status int, overrides jwt.MapClaims) apitest.Response {
	renewalInfo := f.signClaims(t, jwt.MapClaims{"autoRenewStatus": 1, "gracePeriodExpiresDate": gracePeriodEnd.UnixMilli()})
	return apitest.Response{StatusCode: http.StatusOK, Body: fmt.Sprintf(`{"bundleId": "app.evenkeel", "data": [
		{"subscriptionGroupIdentifier": "1", "lastTransactions": [{"originalTransactionId": "1", "status": 1}]},
		{"subscriptionGroupIdentifier": "2", "lastTransactions": [
			{"originalTransactionId": %q, "status": %d, "signedTransactionInfo": %q, "signedRenewalInfo": %q}
		]}
	]}`, originalTransactionID, status, f.signTransaction(t, overrides), renewalInfo)}
}
