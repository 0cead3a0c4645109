// Package billing verifies subscription purchases with the App Store and Google Play.
//
// Every verifier error wraps ErrInvalidPurchase or ErrStoreUnavailable.
// None holds a token or purchase id, so all are safe to log.
package billing

import (
	"context"
	"errors"
	"time"
)

var (
	// ErrInvalidPurchase reports a purchase that the store does not know,
	// or that belongs to another app, product or environment.
	ErrInvalidPurchase = errors.New("purchase is invalid")
	// ErrStoreUnavailable reports that the store returned no status: it is unreachable, failing,
	// or refuses this server's credentials. The last known status still applies.
	ErrStoreUnavailable = errors.New("store is unavailable")
)

// Purchase is a subscription's current state according to its store.
type Purchase struct {
	// ID is opaque, unique within the store and the same across renewals. On Play it is a secret: do not log it.
	ID string
	// ReplacedID is the ID of the Play purchase that this one supersedes, which must no longer unlock an account.
	ReplacedID string
	// AccountToken is the appAccountToken or obfuscatedAccountId that the app passed to the store.
	// It is empty for a purchase made outside the app. The caller must compare it with the account.
	AccountToken string
	// IsActive includes a billing grace period and the paid remainder of a cancelled subscription.
	IsActive bool
	// IsPending marks an inactive Play purchase whose first payment is not complete.
	IsPending bool
	// ExpiresAt is the end of the paid period or grace period. It can be zero when IsActive is false.
	ExpiresAt time.Time
}

// Verifier queries one store. Implementations are safe for concurrent use.
type Verifier interface {
	// VerifyPurchase looks up the purchaseToken that expo-iap gave the app.
	VerifyPurchase(ctx context.Context, purchaseToken string) (Purchase, error)
	// RecheckPurchase looks up the Purchase.ID of an earlier result.
	RecheckPurchase(ctx context.Context, purchaseID string) (Purchase, error)
}

var (
	_ Verifier = (*AppStoreVerifier)(nil)
	_ Verifier = (*PlayVerifier)(nil)
)
