package models

import "evenkeel/backend/api"

// Purchase is the last known state of one store subscription. It unlocks the account UserID only.
type Purchase struct {
	Store    api.Store `gorm:"primaryKey"`
	ID       string    `gorm:"primaryKey"`
	UserID   string
	IsActive bool
	// IsReplaced marks a purchase that a newer one supersedes. It never becomes active again.
	IsReplaced  bool
	ExpiresAtMs int64
	// RecheckAtMs is nil when the store is not asked again.
	RecheckAtMs *int64
}
