package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"

	"evenkeel/backend/internal/mail"
)

// OutboxMessage is one recorded delivery. Channel is "email", "sms" or "push".
type OutboxMessage struct {
	Channel string `json:"channel"`
	To      string `json:"to"`
	Kind    string `json:"kind"`
	Body    string `json:"body"`
}

// Outbox records deliveries in memory and prints each to Output.
type Outbox struct {
	Output   io.Writer
	mutex    sync.Mutex
	messages []OutboxMessage
}

// Add records message.
func (o *Outbox) Add(message OutboxMessage) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
	_, _ = fmt.Fprintf(o.Output, "--- %s %s to %s\n%s\n", message.Kind, message.Channel, message.To, message.Body)
}

// ListMessages returns the recorded messages, oldest first.
func (o *Outbox) ListMessages() []OutboxMessage {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return append([]OutboxMessage{}, o.messages...)
}

// Mailer delivers email to an Outbox.
type Mailer struct {
	Outbox *Outbox
}

// Send records message.
func (m Mailer) Send(_ context.Context, message mail.Message) error {
	m.Outbox.Add(OutboxMessage{Channel: "email", To: message.To, Kind: message.Kind, Body: message.Body})
	return nil
}
