package billing

import (
	"fmt"
	"slices"
	"time"
)

const (
	playStatePending         = "SUBSCRIPTION_STATE_PENDING"
	playStatePendingCanceled = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
)

// entitledPlayStates grant access until expiryTime, which Play extends during a grace period.
var entitledPlayStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
	"SUBSCRIPTION_STATE_CANCELED",
}

// playSubscription is a SubscriptionPurchaseV2 resource.
type playSubscription struct {
	State               string         `json:"subscriptionState"`
	LineItems           []playLineItem `json:"lineItems"`
	LinkedPurchaseToken string         `json:"linkedPurchaseToken"`
	TestPurchase        *struct{}      `json:"testPurchase"`
	AccountIdentifiers  struct {
		ObfuscatedAccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
}

type playLineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

// buildPurchase checks the subscription against settings and evaluates its expiry at now.
func (s *playSubscription) buildPurchase(settings PlaySettings, purchaseToken string, now time.Time) (Purchase, error) {
	if s.TestPurchase != nil && !settings.AllowTestPurchases {
		return Purchase{}, fmt.Errorf("%w: a test purchase requires PLAY_ALLOW_TEST_PURCHASES", ErrInvalidPurchase)
	}
	itemIndex := slices.IndexFunc(s.LineItems, func(item playLineItem) bool { return item.ProductID == settings.ProductID })
	if itemIndex < 0 {
		return Purchase{}, fmt.Errorf("%w: no line item has productId=%q", ErrInvalidPurchase, settings.ProductID)
	}
	expiresAt := s.LineItems[itemIndex].ExpiryTime
	purchase := Purchase{
		ID:           purchaseToken,
		AccountToken: s.AccountIdentifiers.ObfuscatedAccountID,
		IsActive:     slices.Contains(entitledPlayStates, s.State) && expiresAt.After(now),
		IsPending:    s.State == playStatePending,
		ExpiresAt:    expiresAt,
	}
	// The linked purchase stays valid until its replacement is paid.
	if s.State != playStatePending && s.State != playStatePendingCanceled {
		purchase.ReplacedID = s.LinkedPurchaseToken
	}
	return purchase, nil
}
