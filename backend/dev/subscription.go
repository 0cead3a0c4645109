package main

import (
	"cmp"
	"context"

	"evenkeel/backend/api"
	"evenkeel/backend/dev/fakes"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/services"
)

// setSubscription changes the account's purchase at the fake store, then verifies it as the app would.
// An account without a purchase gets one.
func setSubscription(ctx context.Context, subscriptions *services.Subscriptions, verifier *fakes.StoreVerifier, userID string, isExpired bool) (*api.SubscriptionStatus, error) {
	account, err := subscriptions.Database.Read(ctx).FindAccount(userID)
	if account == nil {
		return nil, cmp.Or[error](err, models.NewError(models.KindNotFound, "not_found", "no account has this userId"))
	}
	request := api.VerifyPurchaseRequest{Store: api.StoreApple, PurchaseToken: fakes.PurchaseTokenPrefix + userID}
	for {
		purchase, err := subscriptions.Database.Read(ctx).FindCurrentPurchase(userID)
		if err != nil {
			return nil, err
		}
		if purchase != nil {
			request = api.VerifyPurchaseRequest{Store: purchase.Store, PurchaseToken: purchase.ID}
		}
		verifier.SetExpired(request.PurchaseToken, isExpired)
		status, err := subscriptions.Verify(ctx, userID, request)
		// An account with several active purchases expires with the last of them.
		if err != nil || !isExpired || *status.Status == api.SubscriptionExpired {
			return status, err
		}
	}
}
