package routes_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/billing"
	"evenkeel/backend/internal/services"
	"evenkeel/backend/internal/testserver"
)

const purchaseToken = "fake:first"

// stubVerifier returns purchase and err for any token.
type stubVerifier struct {
	purchase billing.Purchase
	err      error
}

func (v *stubVerifier) VerifyPurchase(context.Context, string) (billing.Purchase, error) {
	return v.purchase, v.err
}

func (v *stubVerifier) RecheckPurchase(context.Context, string) (billing.Purchase, error) {
	return v.purchase, v.err
}

func createServerWithStubVerifier(t *testing.T) (*testserver.Server, *stubVerifier) {
	verifier := &stubVerifier{purchase: billing.Purchase{ID: "first", IsActive: true, ExpiresAt: time.Now().Add(time.Hour)}}
	return testserver.New(t, func(options *app.Options) { options.Stores[api.StoreApple] = services.Store{Verifier: verifier} }), verifier
}

func getSubscription(member *testserver.Member) any {
	return member.GetData(api.RecordTypeUser, member.UserID)["subscription"]
}

func TestNewAccountIsFree(t *testing.T) {
	t.Parallel()
	assert.JSONEq(t, `{"status": "free"}`, string(testserver.New(t).SignIn(memberEmail).Send(http.MethodGet, "/subscription", nil).Body))
}

func TestVerifiedPurchaseActivatesTheSubscription(t *testing.T) {
	t.Parallel()
	member := testserver.New(t).SignIn(memberEmail)
	assert.Equal(t, api.SubscriptionActive, *testserver.Decode[api.SubscriptionStatus](member.VerifyPurchase(purchaseToken)).Status)
	assert.Equal(t, "active", getSubscription(member))
}

func TestUnconfirmedPurchaseLeavesTheAccountFree(t *testing.T) {
	t.Parallel()
	for expectedCode, testCase := range map[string]struct {
		result         stubVerifier
		expectedStatus int
	}{
		"purchase_invalid":  {stubVerifier{err: billing.ErrInvalidPurchase}, http.StatusBadRequest},
		"store_unavailable": {stubVerifier{err: billing.ErrStoreUnavailable}, http.StatusServiceUnavailable},
		"purchase_pending":  {stubVerifier{purchase: billing.Purchase{ID: "first", IsPending: true}}, http.StatusConflict},
	} {
		server, verifier := createServerWithStubVerifier(t)
		*verifier = testCase.result
		member := server.SignIn(memberEmail)
		member.VerifyPurchase(purchaseToken).RequireError(testCase.expectedStatus, expectedCode)
		assert.Equal(t, "free", getSubscription(member))
	}
}

func TestOnePurchaseUnlocksOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignIn(memberEmail).VerifyPurchase(purchaseToken)
	server.SignIn(contactEmail).VerifyPurchase(purchaseToken).RequireError(http.StatusConflict, "purchase_in_use")
}

func TestPurchaseBelongsToTheAccountThatItNames(t *testing.T) {
	t.Parallel()
	server, verifier := createServerWithStubVerifier(t)
	verifier.purchase.AccountToken = server.SignIn(memberEmail).UserID
	server.SignIn(contactEmail).VerifyPurchase(purchaseToken).RequireError(http.StatusConflict, "purchase_in_use")
}

func TestPurchaseOfADeletedAccountCanBeRestored(t *testing.T) {
	t.Parallel()
	server, verifier := createServerWithStubVerifier(t)
	firstAccount := server.SignIn(memberEmail)
	verifier.purchase.AccountToken = firstAccount.UserID
	firstAccount.VerifyPurchase(purchaseToken)
	deleteAccount(t, firstAccount)
	secondAccount := server.SignIn(memberEmail)
	secondAccount.VerifyPurchase(purchaseToken)
	assert.Equal(t, "active", getSubscription(secondAccount))
}

func TestReplacedPurchaseNoLongerUnlocks(t *testing.T) {
	t.Parallel()
	server, verifier := createServerWithStubVerifier(t)
	member, firstPurchase := server.SignIn(memberEmail), verifier.purchase
	member.VerifyPurchase(purchaseToken)
	verifier.purchase.ID, verifier.purchase.ReplacedID = "second", "first"
	server.SignIn(contactEmail).VerifyPurchase(purchaseToken)
	verifier.purchase = firstPurchase
	member.VerifyPurchase(purchaseToken)
	assert.Equal(t, "expired", getSubscription(member))
}

func TestRecheckAtExpiryAppliesTheStoresStatus(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		result         stubVerifier
		expectedStatus string
	}{
		"renewed":           {stubVerifier{purchase: billing.Purchase{IsActive: true, ExpiresAt: time.Now().Add(30 * day)}}, "active"},
		"lapsed":            {stubVerifier{}, "expired"},
		"unknown to store":  {stubVerifier{err: billing.ErrInvalidPurchase}, "expired"},
		"store unreachable": {stubVerifier{err: billing.ErrStoreUnavailable}, "active"},
	} {
		t.Run(name, func(t *testing.T) {
			server, verifier := createServerWithStubVerifier(t)
			member := server.SignIn(memberEmail)
			member.VerifyPurchase(purchaseToken)
			*verifier = testCase.result
			server.Advance(time.Hour)
			assert.Equal(t, testCase.expectedStatus, getSubscription(member))
		})
	}
}

func TestRecoveredPaymentReactivatesTheSubscription(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	server.StoreVerifier.SetExpired(purchaseToken, true)
	member.VerifyPurchase(purchaseToken)
	server.StoreVerifier.SetExpired(purchaseToken, false)
	server.Advance(day)
	assert.Equal(t, "active", getSubscription(member))
}

func TestUnconfiguredStoreVerifiesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(options *app.Options) { options.Stores = nil })
	server.SignIn(memberEmail).VerifyPurchase(purchaseToken).RequireError(http.StatusConflict, "store_not_configured")
}

func TestFeaturesListOnlyWhatIsConfigured(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(options *app.Options) {
		delete(options.Stores, api.StoreApple)
		options.CompanionModel, options.SMSSender, options.TermsURL = nil, nil, new("https://evenkeel.test/terms")
	})
	assert.JSONEq(t, `{"companion": false, "stores": [{"store": "google", "productId": "evenkeel_plus_monthly"}],
		"channels": ["email", "push"], "termsUrl": "https://evenkeel.test/terms", "privacyUrl": null}`,
		string(server.Send(http.MethodGet, "/features", "", nil).Body))
}
