package services

import (
	"context"
	"errors"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/mail"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/notify"
)

// supportRequestTimeToLive keeps a request from reaching an offline phone much later, or in quiet hours.
const supportRequestTimeToLive = 30 * time.Minute

// errNoChannel reports that a channel is not configured, or has no device for the contact.
var errNoChannel = errors.New("channel cannot reach the contact")

// SMSSender sends one text message. kind names its purpose.
type SMSSender func(ctx context.Context, phoneNumber, kind, text string) error

// PushSender sends one notification to a device of its platform.
type PushSender interface {
	Send(ctx context.Context, deviceToken string, message notify.Message) error
}

// Notifier delivers a message to a contact. Its callers check consent and quiet hours first.
type Notifier struct {
	Database *database.Database
	Links    InviteLinks
	Mailer   Mailer
	// SMSSender is nil, and PushSenders lacks a platform, when that channel is not configured.
	SMSSender   SMSSender
	PushSenders map[api.Platform]PushSender
}

// ListChannels returns the configured channels.
func (n *Notifier) ListChannels() []api.Channel {
	channels := []api.Channel{api.ChannelEmail}
	if n.SMSSender != nil {
		channels = append(channels, api.ChannelSms)
	}
	if len(n.PushSenders) > 0 {
		channels = append(channels, api.ChannelPush)
	}
	return channels
}

// send tries the contact's channels in order. The result is sent when one accepts the message, queued
// when a failure is temporary and the caller may retry, and otherwise refused. The error holds the
// failures; it is nil for a refusal that only means that no channel is configured.
func (n *Notifier) send(ctx context.Context, details *inviteDetails, message contactMessage) (api.DeliveryResult, error) {
	channels := []func(context.Context, *inviteDetails, contactMessage) error{n.sendPush, n.sendEmail}
	if details.contact.Method == api.ContactDataMethodSms {
		channels = []func(context.Context, *inviteDetails, contactMessage) error{n.sendSMS, n.sendPush}
	}
	var failures error
	for _, sendByChannel := range channels {
		err := sendByChannel(ctx, details, message)
		if err == nil {
			return api.DeliveryResultSent, nil
		}
		if !errors.Is(err, errNoChannel) {
			failures = errors.Join(failures, err)
		}
	}
	if _, isTemporary := errors.AsType[*notify.TemporaryError](failures); isTemporary {
		return api.DeliveryResultQueued, failures
	}
	return api.DeliveryResultRefused, failures
}

func (n *Notifier) sendSMS(ctx context.Context, details *inviteDetails, message contactMessage) error {
	if n.SMSSender == nil {
		return errNoChannel
	}
	return n.SMSSender(ctx, details.contact.Address, string(message.kind), message.formatSMSBody(n.Links.buildURL(details.ID, privateLink)))
}

func (n *Notifier) sendEmail(ctx context.Context, details *inviteDetails, message contactMessage) error {
	body := message.formatBody(n.Links.buildURL(details.ID, privateLink))
	err := n.Mailer.Send(ctx, mail.Message{To: normalizeEmail(details.contact.Address), Kind: string(message.kind), Subject: message.subject, Body: body})
	if err != nil {
		return &notify.TemporaryError{Err: err}
	}
	return nil
}

// sendPush succeeds when at least one of the contact's devices is reached.
func (n *Notifier) sendPush(ctx context.Context, details *inviteDetails, message contactMessage) error {
	if details.ContactUserID == nil {
		return errNoChannel
	}
	devices, err := n.Database.Read(ctx).ListDevices(*details.ContactUserID)
	if err != nil {
		return &notify.TemporaryError{Err: err}
	}
	result := errNoChannel
	for _, device := range devices {
		err := n.sendToDevice(ctx, device, n.buildPushMessage(details.Invite, message))
		if result != nil && !errors.Is(err, errNoChannel) {
			result = err
		}
	}
	return result
}

func (n *Notifier) sendToDevice(ctx context.Context, device models.Device, message notify.Message) error {
	sender := n.PushSenders[device.Platform]
	if sender == nil {
		return errNoChannel
	}
	err := sender.Send(ctx, device.Token, message)
	if !errors.Is(err, notify.ErrDeviceTokenInvalid) {
		return err
	}
	if err := n.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteDeviceToken(device.Token) }); err != nil {
		return err
	}
	return errNoChannel
}

// buildPushMessage omits the member's text and the role, because a lock screen shows the result.
func (n *Notifier) buildPushMessage(invite *models.Invite, message contactMessage) notify.Message {
	kind := privateLink
	if invite.IsClaimedByShareLink {
		kind = shareLink
	}
	pushMessage := notify.Message{
		Title:            "Evenkeel",
		AndroidChannelID: "contacts",
		Body:             message.pushText,
		Data:             map[string]string{"kind": string(message.kind), "inviteId": invite.ID, "url": n.Links.buildURL(invite.ID, kind)},
	}
	if message.kind == models.NotificationSupportRequest {
		pushMessage.TimeToLive = supportRequestTimeToLive
	}
	return pushMessage
}
