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

// createUserID derives the id from email, skipping ids of deleted accounts. An account that a restored
// backup lacks therefore gets its id back at the next sign-in, and its phone can upload its records.
func createUserID(queries *database.Queries, secret []byte, email string) (string, error) {
	for generation := 0; ; generation++ {
		seed := computeKeyedHash(secret, "userID", fmt.Sprintf("%s %d", email, generation))
		userID := uuid.NewSHA1(uuid.Nil, []byte(seed)).String()
		deletedAccount, err := queries.FindDeletedAccount(computeDigest(userID))
		if err != nil || deletedAccount == nil {
			return userID, err
		}
	}
}

func findOrCreateAccount(queries *database.Queries, secret []byte, email string, now time.Time) (*models.Account, error) {
	account, err := queries.FindAccountByEmail(email)
	if err != nil || account != nil {
		return account, err
	}
	userID, err := createUserID(queries, secret, email)
	if err != nil {
		return nil, err
	}
	account = &models.Account{ID: userID, Email: email, CreatedAtMs: now.UnixMilli()}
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
