package services

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/billing"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const (
	// recheckInterval bounds how long a refund, or a recovered payment, goes unnoticed.
	recheckInterval = 24 * time.Hour
	// recheckRetryDelay follows a check that gave no status, or an active status with a past expiry.
	recheckRetryDelay = 15 * time.Minute
	// billingRetryPeriod is how long the stores keep trying to collect a failed renewal.
	billingRetryPeriod = 60 * 24 * time.Hour
	maxRecheckCount    = 20
)

var (
	verifyQuota = quota{name: "purchase verifications", limit: 60, window: time.Hour}

	errPurchaseInUse = models.NewError(models.KindConflict, "purchase_in_use", "this purchase belongs to another account")
)

// Store is one configured app store.
type Store struct {
	Verifier  billing.Verifier
	ProductID string
}

// Subscriptions sets the user record's subscription from what the stores report.
type Subscriptions struct {
	Database *database.Database
	Stores   map[api.Store]Store
	Logger   *slog.Logger
	Now      func() time.Time
}

// ListOffers returns the stores whose purchases this server can verify.
func (s *Subscriptions) ListOffers() []api.StoreOffer {
	offers := []api.StoreOffer{}
	for _, name := range slices.Sorted(maps.Keys(s.Stores)) {
		offers = append(offers, api.StoreOffer{Store: name, ProductID: s.Stores[name].ProductID})
	}
	return offers
}

// GetStatus returns the last known status. It does not contact a store.
func (s *Subscriptions) GetStatus(ctx context.Context, userID string) (*api.SubscriptionStatus, error) {
	return getSubscriptionStatus(s.Database.Read(ctx), userID)
}

// Verify asks the store about a purchase, and binds it to userID.
func (s *Subscriptions) Verify(ctx context.Context, userID string, request api.VerifyPurchaseRequest) (*api.SubscriptionStatus, error) {
	store, isConfigured := s.Stores[request.Store]
	if !isConfigured {
		return nil, models.NewError(models.KindConflict, "store_not_configured", "this server cannot verify purchases for store=%s", request.Store)
	}
	if err := verifyQuota.consumeAndCommit(ctx, s.Database, userID, s.Now()); err != nil {
		return nil, err
	}
	purchase, err := store.Verifier.VerifyPurchase(ctx, request.PurchaseToken)
	switch {
	case errors.Is(err, billing.ErrInvalidPurchase):
		return nil, models.NewError(models.KindInvalid, "purchase_invalid", "the store does not know purchaseToken as a purchase of this product")
	case err != nil:
		s.Logger.Error("purchase verification failed", "store", request.Store, "error", err)
		return nil, models.NewError(models.KindUnavailable, "store_unavailable", "the store did not respond; the last known status applies")
	case purchase.IsPending:
		return nil, models.NewError(models.KindConflict, "purchase_pending", "the first payment is not complete")
	}
	if err := s.Database.Write(ctx, func(queries *database.Queries) error { return s.bindPurchase(queries, userID, request.Store, purchase) }); err != nil {
		return nil, err
	}
	return s.GetStatus(ctx, userID)
}

// RecheckDue asks the stores about the purchases that expired or were last checked recheckInterval ago.
func (s *Subscriptions) RecheckDue(ctx context.Context) error {
	rows, err := s.Database.Read(ctx).ListDuePurchases(s.Now().UnixMilli(), maxRecheckCount)
	for _, row := range rows {
		err = errors.Join(err, s.recheck(ctx, row))
	}
	return err
}

func (s *Subscriptions) recheck(ctx context.Context, row *models.Purchase) error {
	purchase, err := billing.Purchase{}, billing.ErrStoreUnavailable
	if store, isConfigured := s.Stores[row.Store]; isConfigured {
		purchase, err = store.Verifier.RecheckPurchase(ctx, row.ID)
	}
	if err != nil && !errors.Is(err, billing.ErrInvalidPurchase) {
		s.Logger.Warn("purchase recheck failed", "store", row.Store, "error", err)
		row.RecheckAtMs = new(s.Now().Add(recheckRetryDelay).UnixMilli())
		return s.Database.Write(ctx, func(queries *database.Queries) error { return queries.UpdatePurchaseRecheckTime(row) })
	}
	return s.Database.Write(ctx, func(queries *database.Queries) error {
		// The account can be deleted while the store is being asked.
		current, err := queries.FindPurchase(row.Store, row.ID)
		if err != nil || current == nil {
			return err
		}
		return s.savePurchase(queries, current, purchase)
	})
}

func (s *Subscriptions) bindPurchase(queries *database.Queries, userID string, store api.Store, purchase billing.Purchase) error {
	row, err := findOrBuildPurchase(queries, userID, store, purchase.ID)
	if err != nil {
		return err
	}
	// The buyer's account has the only claim for as long as it exists.
	buyer, err := queries.FindAccount(strings.ToLower(purchase.AccountToken))
	if err != nil {
		return err
	}
	if row.UserID != userID || (buyer != nil && buyer.ID != userID) {
		return errPurchaseInUse
	}
	if purchase.ReplacedID != "" {
		replaced, err := findOrBuildPurchase(queries, userID, store, purchase.ReplacedID)
		if err != nil {
			return err
		}
		replaced.IsReplaced = true
		if err := s.savePurchase(queries, replaced, billing.Purchase{}); err != nil {
			return err
		}
	}
	return s.savePurchase(queries, row, purchase)
}

// savePurchase stores the store's state in row, and the resulting status in the owner's user record.
func (s *Subscriptions) savePurchase(queries *database.Queries, row *models.Purchase, purchase billing.Purchase) error {
	row.IsActive = purchase.IsActive && !row.IsReplaced
	if !purchase.ExpiresAt.IsZero() {
		row.ExpiresAtMs = purchase.ExpiresAt.UnixMilli()
	}
	row.RecheckAtMs = getRecheckTimeMs(row, s.Now())
	if err := queries.SavePurchase(row); err != nil {
		return err
	}
	status, err := getSubscriptionStatus(queries, row.UserID)
	if err != nil {
		return err
	}
	record, user, err := getUser(queries, row.UserID)
	if err != nil || *user.Subscription == *status.Status {
		return err
	}
	return saveDataFields(queries, record, map[string]any{"subscription": status.Status})
}

func getRecheckTimeMs(row *models.Purchase, now time.Time) *int64 {
	expiryTime := time.UnixMilli(row.ExpiresAtMs)
	switch {
	case row.IsActive && expiryTime.After(now):
		return new(min(row.ExpiresAtMs, now.Add(recheckInterval).UnixMilli()))
	case row.IsActive:
		return new(now.Add(recheckRetryDelay).UnixMilli())
	case row.IsReplaced || now.Sub(expiryTime) > billingRetryPeriod:
		return nil
	default:
		return new(now.Add(recheckInterval).UnixMilli())
	}
}

func findOrBuildPurchase(queries *database.Queries, userID string, store api.Store, purchaseID string) (*models.Purchase, error) {
	row, err := queries.FindPurchase(store, purchaseID)
	if row == nil {
		row = &models.Purchase{Store: store, ID: purchaseID, UserID: userID}
	}
	return row, err
}

func getSubscriptionStatus(queries *database.Queries, userID string) (*api.SubscriptionStatus, error) {
	row, err := queries.FindCurrentPurchase(userID)
	if err != nil || row == nil {
		return &api.SubscriptionStatus{Status: new(api.SubscriptionFree)}, err
	}
	status := &api.SubscriptionStatus{Status: new(api.SubscriptionExpired), Store: &row.Store}
	if row.IsActive {
		status.Status = new(api.SubscriptionActive)
	}
	if row.ExpiresAtMs > 0 {
		status.ExpiresAt = models.FormatOptionalInstant(&row.ExpiresAtMs)
	}
	return status, nil
}
