package services

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

func findOrCreateAccount(queries *database.Queries, email string, now time.Time) (*models.Account, error) {
	account, err := queries.FindAccountByEmail(email)
	if err != nil || account != nil {
		return account, err
	}
	account = &models.Account{ID: uuid.NewString(), Email: email, CreatedAtMs: now.UnixMilli()}
	if err := queries.CreateAccount(account); err != nil {
		return nil, err
	}
	if err := queries.ClaimInvitesByAddress(account.ID, hashAddress(email)); err != nil {
		return nil, err
	}
	data, err := json.Marshal(api.UserData{
		AgeConfirmed: new(true),
		Subscription: new(api.SubscriptionFree),
		CreatedAt:    new(models.FormatInstant(now)),
	})
	if err != nil {
		return nil, err
	}
	// UpdatedAtMs is 0, so that any write from a phone wins.
	userRecord := &models.Record{Type: api.RecordTypeUser, ID: account.ID, Data: data}
	return account, queries.SaveRecords(account.ID, []*models.Record{userRecord})
}

func getUser(queries *database.Queries, userID string) (*models.Record, *api.UserData, error) {
	record, user, err := findLiveRecord[api.UserData](queries, userID, api.RecordTypeUser, userID)
	if err == nil && record == nil {
		err = fmt.Errorf("user record is missing for userID=%s", userID)
	}
	return record, user, err
}
