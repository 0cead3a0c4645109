package database

import "evenkeel/backend/internal/models"

// CreateQuotaUse inserts use.
func (q *Queries) CreateQuotaUse(use *models.QuotaUse) error {
	return q.db.Create(use).Error
}

// ListQuotaUses returns the uses that expire after nowMs, earliest expiry first.
func (q *Queries) ListQuotaUses(userID, name string, nowMs int64) ([]models.QuotaUse, error) {
	return findAll[models.QuotaUse](q.db.Where("user_id = ? AND name = ? AND expires_at_ms > ?", userID, name, nowMs).Order("expires_at_ms"))
}

// DeleteExpiredQuotaUses deletes the uses that expired at or before nowMs.
func (q *Queries) DeleteExpiredQuotaUses(nowMs int64) error {
	return q.db.Where("expires_at_ms <= ?", nowMs).Delete(&models.QuotaUse{}).Error
}
