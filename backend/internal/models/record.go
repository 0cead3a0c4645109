package models

import (
	"time"

	"evenkeel/backend/api"
)

// RecordKey identifies a record within one account.
type RecordKey struct {
	Type api.RecordType
	ID   string
}

// Record is the stored version of a synced record. Data is nil in a tombstone.
type Record struct {
	UserID      string         `gorm:"primaryKey"`
	Type        api.RecordType `gorm:"primaryKey"`
	ID          string         `gorm:"primaryKey"`
	Sequence    int64
	UpdatedAtMs int64
	Deleted     bool
	Data        []byte
}

// Key returns the record's key within its account.
func (r *Record) Key() RecordKey { return RecordKey{Type: r.Type, ID: r.ID} }

// ToAPI returns the record in its wire format.
func (r *Record) ToAPI() api.Record {
	return api.Record{
		Type:      r.Type,
		ID:        r.ID,
		UpdatedAt: FormatInstant(time.UnixMilli(r.UpdatedAtMs)),
		Deleted:   r.Deleted,
		Data:      r.Data,
	}
}

// FormatInstant formats instant in UTC with millisecond precision, as JavaScript's toISOString does.
func FormatInstant(instant time.Time) string {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}

// FormatOptionalInstant formats a Unix time in milliseconds, and returns nil for nil.
func FormatOptionalInstant(instantMs *int64) *string {
	if instantMs == nil {
		return nil
	}
	return new(FormatInstant(time.UnixMilli(*instantMs)))
}
