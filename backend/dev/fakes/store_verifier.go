package fakes

import (
	"context"
	"strings"
	"sync"
	"time"

	"evenkeel/backend/internal/billing"
)

const (
	// PurchaseTokenPrefix starts every token that StoreVerifier accepts.
	PurchaseTokenPrefix = "fake:"
	// ProductID is the product of the fake stores.
	ProductID = "evenkeel_plus_monthly"

	subscriptionPeriod = 30 * 24 * time.Hour
)

// StoreVerifier reports each purchase as renewing, unless SetExpired marked it.
type StoreVerifier struct {
	Clock         *Clock
	isExpiredByID sync.Map
}

// SetExpired changes what the store reports for purchaseID.
func (v *StoreVerifier) SetExpired(purchaseID string, isExpired bool) {
	v.isExpiredByID.Store(purchaseID, isExpired)
}

// VerifyPurchase uses purchaseToken as the purchase's ID.
func (v *StoreVerifier) VerifyPurchase(ctx context.Context, purchaseToken string) (billing.Purchase, error) {
	if !strings.HasPrefix(purchaseToken, PurchaseTokenPrefix) {
		return billing.Purchase{}, billing.ErrInvalidPurchase
	}
	return v.RecheckPurchase(ctx, purchaseToken)
}

// RecheckPurchase returns the state of purchaseID.
func (v *StoreVerifier) RecheckPurchase(_ context.Context, purchaseID string) (billing.Purchase, error) {
	if isExpired, _ := v.isExpiredByID.Load(purchaseID); isExpired == true {
		return billing.Purchase{ID: purchaseID, ExpiresAt: v.Clock.Now()}, nil
	}
	return billing.Purchase{ID: purchaseID, IsActive: true, ExpiresAt: v.Clock.Now().Add(subscriptionPeriod)}, nil
}
