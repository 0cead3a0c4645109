package services

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

var supportRequestQuota = quota{name: "requests", limit: 10, window: time.Hour}

// SupportRequests sends a member's request to a contact at once, or not at all.
type SupportRequests struct {
	Invites  *Invites
	Notifier *Notifier
	Logger   *slog.Logger
}

// Send delivers text and stores a supportRequest record. A refusal stores nothing.
func (s *SupportRequests) Send(ctx context.Context, userID, contactID, text string) (*api.SupportRequestResult, error) {
	db, now := s.Invites.Database, s.Invites.Now()
	details, err := getOwnedInvite(db.Read(ctx), userID, contactID)
	if err != nil {
		return nil, err
	}
	if refusal, err := checkAvailability(details, now); refusal != nil || err != nil {
		return refusal, err
	}
	if err := supportRequestQuota.withSubject(details.ID).consumeAndCommit(ctx, db, userID, now); err != nil {
		return nil, err
	}
	message := buildContactMessage(models.NotificationSupportRequest, details)
	message.memberText = text
	// A dropped connection must not leave the contact with a message that has no record.
	result, err := s.Notifier.send(context.WithoutCancel(ctx), details, message)
	// A request is never retried later, so a temporary failure is a refusal too.
	if err != nil {
		s.Logger.Error("support request failed", "error", err)
		return newRefusal(api.RefusalReasonDeliveryFailed), nil
	}
	if result == api.DeliveryResultRefused {
		return newRefusal(api.RefusalReasonChannelUnavailable), nil
	}
	record, err := s.store(ctx, details.Invite, api.SupportRequestData{ContactID: contactID, Message: text, At: models.FormatInstant(now)})
	if err != nil {
		return nil, err
	}
	return &api.SupportRequestResult{Result: result, Record: new(record.ToAPI())}, nil
}

func (s *SupportRequests) store(ctx context.Context, invite *models.Invite, data api.SupportRequestData) (record *models.Record, err error) {
	now := s.Invites.Now()
	key := models.RecordKey{Type: api.RecordTypeSupportRequest, ID: uuid.NewString()}
	err = s.Invites.Database.Write(ctx, func(queries *database.Queries) (err error) {
		if record, err = createServerRecord(queries, invite.OwnerID, key, data, now); err != nil {
			return err
		}
		// The member can remove the contact while the message is being delivered.
		if invite, err = queries.FindInvite(invite.ID); err != nil || invite == nil {
			return err
		}
		s.Invites.publishUpdate(queries, invite)
		return queries.CreateSupportRequest(&models.SupportRequest{ID: key.ID, InviteID: invite.ID, CreatedAtMs: now.UnixMilli()})
	})
	return record, err
}

// checkAvailability returns nil when the contact has accepted and is outside quiet hours.
func checkAvailability(details *inviteDetails, now time.Time) (*api.SupportRequestResult, error) {
	if details.State != stateAccepted {
		return newRefusal(api.RefusalReasonNotAccepted), nil
	}
	availableTime, err := getNextAvailableTime(getQuietHours(details.Invite, details.contact), now)
	if err != nil || availableTime == nil {
		return nil, err
	}
	refusal := newRefusal(api.RefusalReasonQuietHours)
	refusal.NextAvailableAt = new(models.FormatInstant(*availableTime))
	return refusal, nil
}

func newRefusal(reason api.RefusalReason) *api.SupportRequestResult {
	return &api.SupportRequestResult{Result: api.DeliveryResultRefused, Reason: &reason}
}
