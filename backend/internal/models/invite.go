package models

import "evenkeel/backend/api"

// Invite is one address's consent to hear from one member. The contact record mirrors it.
type Invite struct {
	ID      string
	OwnerID string
	// ContactID is nil when the member removed a contact that had declined.
	ContactID             *string
	AddressHash           string
	State                 api.ContactDataInviteState
	ContactUserID         *string
	IsClaimedByShareLink  bool
	ContactQuietHours     *api.QuietHours `gorm:"serializer:json"`
	Delivery              *api.InviteDelivery
	QueuedUntilMs         *int64
	InvitedAtMs           *int64
	HasScheduledReminders bool
	ReminderCount         int
	LastReminderAtMs      *int64
}

// NotificationKind is the purpose of a message to a contact.
type NotificationKind string

// Notification kinds.
const (
	NotificationInvite         NotificationKind = "invite"
	NotificationInviteReminder NotificationKind = "inviteReminder"
	NotificationSupportRequest NotificationKind = "supportRequest"
)

// Notification is an invite or reminder that is not delivered yet.
type Notification struct {
	ID           int64
	InviteID     string
	Kind         NotificationKind
	DueAtMs      int64
	AttemptCount int
}

// SupportRequest links the supportRequest record with the same ID to the invite that may read it.
type SupportRequest struct {
	ID          string
	InviteID    string
	CreatedAtMs int64
}

// Device is the push token of one session.
type Device struct {
	SessionID string `gorm:"primaryKey"`
	Platform  api.Platform
	Token     string
}

// RestoredDecline is a decline that happened after the backup that this database was restored from.
type RestoredDecline struct {
	ConsentKey string `gorm:"primaryKey"`
	InviteID   string
}
