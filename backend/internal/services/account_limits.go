package services

import (
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

// AccountLimits bound what one account stores. A write that adds nothing is always accepted.
type AccountLimits struct {
	// RecordCount includes tombstones.
	RecordCount int64
	DataBytes   int64
}

// DefaultAccountLimits are over 20 times what five years of daily use produce.
var DefaultAccountLimits = AccountLimits{RecordCount: 500_000, DataBytes: 512 << 20}

// accountUsage tracks one batch against AccountLimits.
type accountUsage struct {
	limits      AccountLimits
	recordCount int64
	dataBytes   int64
}

func loadAccountUsage(queries *database.Queries, userID string, limits AccountLimits, batchSize int) (*accountUsage, error) {
	usage := &accountUsage{limits: limits}
	var err error
	// The last sequence is an upper bound of the record count, and unlike the count it needs no scan.
	usage.recordCount, usage.dataBytes, err = queries.GetUsage(userID)
	if err == nil && usage.recordCount+int64(batchSize) > limits.RecordCount {
		usage.recordCount, err = queries.CountRecords(userID)
	}
	return usage, err
}

// computeGrowth returns what replacing stored, which may be nil, with incoming adds to an account.
func computeGrowth(stored, incoming *models.Record) (recordCount, dataBytes int64) {
	if stored == nil {
		return 1, int64(len(incoming.Data))
	}
	return 0, int64(len(incoming.Data) - len(stored.Data))
}

func (u *accountUsage) checkWrite(stored, incoming *models.Record) error {
	addedCount, addedBytes := computeGrowth(stored, incoming)
	if (addedCount > 0 && u.recordCount >= u.limits.RecordCount) || (addedBytes > 0 && u.dataBytes+addedBytes > u.limits.DataBytes) {
		return models.NewError(models.KindInvalid, "record_limit", "an account is limited to %d records and %d bytes", u.limits.RecordCount, u.limits.DataBytes)
	}
	return nil
}

func (u *accountUsage) addWrite(stored, incoming *models.Record) {
	addedCount, addedBytes := computeGrowth(stored, incoming)
	u.recordCount += addedCount
	u.dataBytes += addedBytes
}
