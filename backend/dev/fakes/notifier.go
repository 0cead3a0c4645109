package fakes

import (
	"context"

	"evenkeel/backend/internal/notify"
)

// SendSMS records a text message. It is a services.SMSSender.
func (o *Outbox) SendSMS(_ context.Context, phoneNumber, kind, text string) error {
	o.Add(OutboxMessage{Channel: "sms", To: phoneNumber, Kind: kind, Body: text})
	return nil
}

// PushSender delivers push notifications to an Outbox.
type PushSender struct {
	Outbox *Outbox
}

// Send records message, with its link on the last line.
func (p PushSender) Send(_ context.Context, deviceToken string, message notify.Message) error {
	p.Outbox.Add(OutboxMessage{Channel: "push", To: deviceToken, Kind: message.Data["kind"], Body: message.Body + "\n" + message.Data["url"]})
	return nil
}
