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
	if ctx.Err() != nil {
		return ctx.Err()
	}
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
	if isStarted, err := d.startAttempt(ctx, notification); !isStarted {
		return err
	}
	// A shutdown waits for the result, because a cancelled request may have been delivered.
	result, err := d.Notifier.send(context.WithoutCancel(ctx), details, buildContactMessage(notification.Kind, details))
	switch {
	case err != nil:
		return d.handleFailure(ctx, notification, result, err)
	case result == api.DeliveryResultSent:
		return d.finish(ctx, notification, api.InviteDeliverySent)
	default:
		return d.finish(ctx, notification, api.InviteDeliveryRefused)
	}
}

// startAttempt schedules the retry before the send, so that nothing is sent while its outcome cannot be
// stored. It returns false when a resend or a removal has deleted notification.
func (d *InviteDelivery) startAttempt(ctx context.Context, notification *models.Notification) (bool, error) {
	notification.DueAtMs = d.Invites.Now().Add(initialRetryDelay << notification.AttemptCount).UnixMilli()
	notification.AttemptCount++
	var exists bool
	err := d.Invites.Database.Write(ctx, func(queries *database.Queries) (err error) {
		exists, err = queries.UpdateNotification(notification)
		return err
	})
	return exists && err == nil, err
}

func (d *InviteDelivery) handleFailure(ctx context.Context, notification *models.Notification, result api.DeliveryResult, cause error) error {
	d.Logger.Warn("notification failed", "kind", notification.Kind, "attemptCount", notification.AttemptCount, "error", cause)
	if result != api.DeliveryResultQueued || notification.AttemptCount >= maxDeliveryAttemptCount {
		return d.finish(ctx, notification, api.InviteDeliveryFailed)
	}
	retryAtMs := notification.DueAtMs
	if temporaryError, isTemporary := errors.AsType[*notify.TemporaryError](cause); isTemporary {
		retryAtMs = max(retryAtMs, d.Invites.Now().Add(temporaryError.RetryAfter).UnixMilli())
	}
	return d.postpone(ctx, notification, time.UnixMilli(retryAtMs), api.InviteDeliverySending)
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
		_, err := queries.UpdateNotification(notification)
		return err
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
