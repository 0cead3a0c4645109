package services

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/notify"
)

const (
	maxConcurrentDeliveryCount = 8
	maxDeliveryAttemptCount    = 6
	// initialRetryDelay doubles after each failed attempt.
	initialRetryDelay = time.Minute
)

var reminderDelays = []time.Duration{48 * time.Hour, 7 * 24 * time.Hour}

// InviteDelivery sends the stored invite and reminder notifications.
type InviteDelivery struct {
	Invites  *Invites
	Notifier *Notifier
	Logger   *slog.Logger
	// sweepMutex keeps two sweeps from sending the same notification.
	sweepMutex sync.Mutex
}

// DeliverDue attempts every due notification once.
func (d *InviteDelivery) DeliverDue(ctx context.Context) error {
	d.sweepMutex.Lock()
	defer d.sweepMutex.Unlock()
	notifications, err := d.Invites.Database.Read(ctx).ListDueNotifications(d.Invites.Now().UnixMilli())
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(maxConcurrentDeliveryCount)
	for _, notification := range notifications {
		group.Go(func() error { return d.deliver(ctx, notification) })
	}
	return group.Wait()
}

func (d *InviteDelivery) deliver(ctx context.Context, notification *models.Notification) error {
	queries := d.Invites.Database.Read(ctx)
	invite, err := queries.FindInvite(notification.InviteID)
	if err != nil || invite == nil {
		return err
	}
	if invite.State != statePending {
		return d.Invites.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteNotification(notification) })
	}
	details, err := getInviteDetails(queries, invite)
	if err != nil {
		return err
	}
	availableTime, err := getNextAvailableTime(getQuietHours(invite, details.contact), d.Invites.Now())
	if err != nil {
		return err
	}
	if availableTime != nil {
		return d.postpone(ctx, notification, *availableTime, api.InviteDeliveryQueued)
	}
	result, err := d.Notifier.send(ctx, details, buildContactMessage(notification.Kind, details))
	switch {
	case err != nil:
		return d.handleFailure(ctx, notification, result, err)
	case result == api.DeliveryResultSent:
		return d.finish(ctx, notification, api.InviteDeliverySent)
	default:
		return d.finish(ctx, notification, api.InviteDeliveryRefused)
	}
}

func (d *InviteDelivery) handleFailure(ctx context.Context, notification *models.Notification, result api.DeliveryResult, cause error) error {
	// A shutdown is not a failed attempt; the notification stays due.
	if ctx.Err() != nil {
		return ctx.Err()
	}
	retryDelay := initialRetryDelay << notification.AttemptCount
	if temporaryError, isTemporary := errors.AsType[*notify.TemporaryError](cause); isTemporary {
		retryDelay = max(retryDelay, temporaryError.RetryAfter)
	}
	notification.AttemptCount++
	d.Logger.Warn("notification failed", "kind", notification.Kind, "attemptCount", notification.AttemptCount, "error", cause)
	if result != api.DeliveryResultQueued || notification.AttemptCount >= maxDeliveryAttemptCount {
		return d.finish(ctx, notification, api.InviteDeliveryFailed)
	}
	return d.postpone(ctx, notification, d.Invites.Now().Add(retryDelay), api.InviteDeliverySending)
}

// postpone moves notification to dueTime. delivery is queued for quiet hours and sending for a retry.
func (d *InviteDelivery) postpone(ctx context.Context, notification *models.Notification, dueTime time.Time, delivery api.InviteDelivery) error {
	notification.DueAtMs = dueTime.UnixMilli()
	return d.updateInvite(ctx, notification.InviteID, func(queries *database.Queries, invite *models.Invite) error {
		if notification.Kind == models.NotificationInvite && invite.State == statePending {
			invite.Delivery, invite.QueuedUntilMs = &delivery, nil
			if delivery == api.InviteDeliveryQueued {
				invite.QueuedUntilMs = &notification.DueAtMs
			}
		}
		return queries.UpdateNotification(notification)
	})
}

// finish deletes notification and records its outcome.
func (d *InviteDelivery) finish(ctx context.Context, notification *models.Notification, delivery api.InviteDelivery) error {
	isDelivered := delivery == api.InviteDeliverySent
	return d.updateInvite(ctx, notification.InviteID, func(queries *database.Queries, invite *models.Invite) error {
		if err := queries.DeleteNotification(notification); err != nil {
			return err
		}
		if notification.Kind == models.NotificationInviteReminder {
			if isDelivered {
				invite.ReminderCount++
				invite.LastReminderAtMs = new(d.Invites.Now().UnixMilli())
			}
			return nil
		}
		invite.Delivery, invite.QueuedUntilMs = &delivery, nil
		if isDelivered && !invite.HasScheduledReminders {
			return d.scheduleReminders(queries, invite)
		}
		return nil
	})
}

func (d *InviteDelivery) scheduleReminders(queries *database.Queries, invite *models.Invite) error {
	invite.HasScheduledReminders = true
	for _, delay := range reminderDelays {
		reminder := &models.Notification{InviteID: invite.ID, Kind: models.NotificationInviteReminder, DueAtMs: *invite.InvitedAtMs + delay.Milliseconds()}
		if err := queries.CreateNotification(reminder); err != nil {
			return err
		}
	}
	return nil
}

// updateInvite reads the invite again, because it can change or be revoked during a delivery.
func (d *InviteDelivery) updateInvite(ctx context.Context, inviteID string, change func(*database.Queries, *models.Invite) error) error {
	return d.Invites.Database.Write(ctx, func(queries *database.Queries) error {
		invite, err := queries.FindInvite(inviteID)
		if err != nil || invite == nil {
			return err
		}
		if err := change(queries, invite); err != nil {
			return err
		}
		return d.Invites.saveInvite(queries, invite)
	})
}
