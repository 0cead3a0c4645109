package services

import (
	"context"
	"log/slog"
	"time"

	"golang.org/x/sync/singleflight"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/companion"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

var companionQuota = quota{name: "companion messages", limit: 60, window: time.Hour}

// CompanionModel returns the model's unchecked reply to a conversation.
type CompanionModel interface {
	GenerateReply(ctx context.Context, conversation []companion.Message) (string, error)
}

// Companion answers a member's message with a checked reflection.
type Companion struct {
	Database *database.Database
	// Model is nil when this server has no companion.
	Model  CompanionModel
	Logger *slog.Logger
	Now    func() time.Time
	// activeReplies makes a retry share the model call of the attempt that is still running.
	activeReplies singleflight.Group
}

// Admit validates a message event and applies the limits. Crisis text passes without any check,
// so that nothing stands between the member and Support.
func (c *Companion) Admit(ctx context.Context, userID string, payload any) (api.CompanionMessageEvent, error) {
	var message api.CompanionMessageEvent
	fields, _ := payload.(map[string]any)
	message.ID, _ = fields["id"].(string)
	message.Text, _ = fields["text"].(string)
	if companion.MatchesCrisisPhrase(message.Text) {
		return message, nil
	}
	if err := schema.Validate("CompanionMessageEvent", "message", payload); err != nil {
		return message, models.NewError(models.KindInvalid, "invalid_request", "%v", err)
	}
	if c.Model == nil {
		return message, models.NewError(models.KindUnavailable, "companion_unavailable", "this server has no companion model")
	}
	return message, c.Database.Write(ctx, func(queries *database.Queries) error {
		if err := checkCompanionAccess(queries, userID); err != nil {
			return err
		}
		return companionQuota.consume(queries, userID, c.Now())
	})
}

// Reply returns the outcome for a message that Admit passed.
func (c *Companion) Reply(ctx context.Context, userID string, message api.CompanionMessageEvent) api.CompanionReplyEvent {
	if companion.MatchesCrisisPhrase(message.Text) {
		return api.CompanionReplyEvent{MessageID: message.ID, Outcome: api.CompanionOutcomeSupport}
	}
	result, err, _ := c.activeReplies.Do(userID+" "+message.ID, func() (any, error) { return c.createReply(ctx, userID, message) })
	event := result.(api.CompanionReplyEvent)
	if err != nil {
		c.Logger.Error("companion reply failed", "error", err)
		event = buildReplyEvent(nil)
	}
	event.MessageID = message.ID
	return event
}

func (c *Companion) createReply(ctx context.Context, userID string, message api.CompanionMessageEvent) (event api.CompanionReplyEvent, err error) {
	queries := c.Database.Read(ctx)
	reply, isDeleted, err := findReply(queries, userID, message.ID)
	if err != nil || reply != nil || isDeleted {
		return buildReplyEvent(reply), err
	}
	history, err := listHistory(queries, userID, c.Now())
	if err != nil {
		return event, err
	}
	text, err := c.Model.GenerateReply(ctx, append(history, companion.Message{Role: companion.RoleUser, Text: message.Text}))
	if err != nil {
		return event, err
	}
	switch companion.ClassifyReply(text) {
	case companion.VerdictOpenSupport:
		return api.CompanionReplyEvent{Outcome: api.CompanionOutcomeSupport}, nil
	case companion.VerdictReplace:
		text = companion.NeutralReply
	}
	reply, err = c.storeReply(ctx, userID, message.ID, text)
	return buildReplyEvent(reply), err
}

// storeReply returns nil when the member deleted the message or opted out during the model call.
func (c *Companion) storeReply(ctx context.Context, userID, messageID, text string) (reply *models.Record, err error) {
	err = c.Database.Write(ctx, func(queries *database.Queries) error {
		_, isDeleted, err := findReply(queries, userID, messageID)
		if err != nil || isDeleted {
			return err
		}
		_, user, err := getUser(queries, userID)
		if err != nil || !hasOptedIn(user) {
			return err
		}
		data := api.CompanionMessageData{Role: api.CompanionMessageDataRoleAlly, Text: text, At: models.FormatInstant(c.Now())}
		reply, err = createServerRecord(queries, userID, getReplyKey(messageID), data, c.Now())
		return err
	})
	return reply, err
}

func buildReplyEvent(reply *models.Record) api.CompanionReplyEvent {
	if reply == nil {
		return api.CompanionReplyEvent{Outcome: api.CompanionOutcomeUnavailable}
	}
	return api.CompanionReplyEvent{Outcome: api.CompanionOutcomeReplied, Record: new(reply.ToAPI())}
}

func checkCompanionAccess(queries *database.Queries, userID string) error {
	_, user, err := getUser(queries, userID)
	switch {
	case err != nil:
		return err
	case *user.Subscription != api.SubscriptionActive:
		return models.NewError(models.KindForbidden, "subscription_required", "the companion requires subscription=active")
	case !hasOptedIn(user):
		return models.NewError(models.KindForbidden, "opt_in_required", "the companion requires companionOptIn=true in the synced user record")
	}
	return nil
}

func hasOptedIn(user *api.UserData) bool {
	return user.CompanionOptIn != nil && *user.CompanionOptIn
}
