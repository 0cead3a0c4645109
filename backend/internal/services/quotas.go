package services

import (
	"context"
	"time"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

// quota allows limit uses of an action within window, per account. Its uses survive a restart.
type quota struct {
	name   string
	limit  int
	window time.Duration
}

// withSubject returns a quota that counts separately for each subject.
func (q quota) withSubject(subject string) quota {
	q.name += " for " + subject
	return q
}

// consume records one use, or returns a rate limit error that says when to retry.
func (q quota) consume(queries *database.Queries, userID string, now time.Time) error {
	uses, err := queries.ListQuotaUses(userID, q.name, now.UnixMilli())
	if err != nil {
		return err
	}
	if len(uses) >= q.limit {
		retryTime := time.UnixMilli(uses[0].ExpiresAtMs)
		return models.NewRateLimitError(retryTime.Sub(now), "%s are limited to %d per %s; retry at %s", q.name, q.limit, q.window, models.FormatInstant(retryTime))
	}
	return queries.CreateQuotaUse(&models.QuotaUse{UserID: userID, Name: q.name, ExpiresAtMs: now.Add(q.window).UnixMilli()})
}

// consumeAndCommit is consume in a transaction of its own.
func (q quota) consumeAndCommit(ctx context.Context, db *database.Database, userID string, now time.Time) error {
	return db.Write(ctx, func(queries *database.Queries) error { return q.consume(queries, userID, now) })
}

// DeleteExpiredQuotaUses deletes the uses that no longer count towards a limit.
func DeleteExpiredQuotaUses(ctx context.Context, db *database.Database, now time.Time) error {
	return db.Write(ctx, func(queries *database.Queries) error { return queries.DeleteExpiredQuotaUses(now.UnixMilli()) })
}
