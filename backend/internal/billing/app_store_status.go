package billing

import (
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// The other statuses are inactive: 2 is expired, 3 is billing retry and 5 is revoked.
const (
	appStoreStatusActive      = 1
	appStoreStatusGracePeriod = 4
)

// statusResponse lists all of one customer's subscriptions to the app, by subscription group.
type statusResponse struct {
	BundleID string `json:"bundleId"`
	Groups   []struct {
		LastTransactions []subscriptionStatus `json:"lastTransactions"`
	} `json:"data"`
}

type subscriptionStatus struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

type transactionClaims struct {
	jwt.RegisteredClaims
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDateMs         int64  `json:"expiresDate"`
}

type renewalClaims struct {
	jwt.RegisteredClaims
	GracePeriodExpiresDateMs int64 `json:"gracePeriodExpiresDate"`
}

// decodeClaims reads the payload of jws without verifying its signature.
// The claims are authentic only when jws came from Apple's host over TLS.
func decodeClaims(jws string, claims jwt.Claims) error {
	_, _, err := jwt.NewParser().ParseUnverified(jws, claims)
	return err
}

func (r *statusResponse) findSubscription(originalTransactionID string) (subscriptionStatus, bool) {
	for _, group := range r.Groups {
		for _, subscription := range group.LastTransactions {
			if subscription.OriginalTransactionID == originalTransactionID {
				return subscription, true
			}
		}
	}
	return subscriptionStatus{}, false
}

// buildPurchase checks the latest transaction against settings and environment.
func (s subscriptionStatus) buildPurchase(settings AppStoreSettings, environment string) (Purchase, error) {
	var transaction transactionClaims
	if decodeClaims(s.SignedTransactionInfo, &transaction) != nil {
		return Purchase{}, fmt.Errorf("%w: signedTransactionInfo is not a JWS", ErrStoreUnavailable)
	}
	if transaction.BundleID != settings.BundleID || transaction.ProductID != settings.ProductID || transaction.Environment != environment {
		return Purchase{}, fmt.Errorf("%w: transaction has bundleId=%q productId=%q environment=%q",
			ErrInvalidPurchase, transaction.BundleID, transaction.ProductID, transaction.Environment)
	}
	expiresAtMs := transaction.ExpiresDateMs
	if s.Status == appStoreStatusGracePeriod {
		var renewal renewalClaims
		if decodeClaims(s.SignedRenewalInfo, &renewal) != nil {
			return Purchase{}, fmt.Errorf("%w: signedRenewalInfo is not a JWS", ErrStoreUnavailable)
		}
		expiresAtMs = max(expiresAtMs, renewal.GracePeriodExpiresDateMs)
	}
	return Purchase{
		// The prefix keeps a sandbox transaction from colliding with a production one.
		ID:           environment + ":" + s.OriginalTransactionID,
		AccountToken: strings.ToLower(transaction.AppAccountToken),
		IsActive:     s.Status == appStoreStatusActive || s.Status == appStoreStatusGracePeriod,
		ExpiresAt:    time.UnixMilli(expiresAtMs).UTC(),
	}, nil
}
