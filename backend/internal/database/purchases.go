package database

import (
	"gorm.io/gorm/clause"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

// FindPurchase returns nil when no account holds the purchase.
func (q *Queries) FindPurchase(store api.Store, purchaseID string) (*models.Purchase, error) {
	return findOne[models.Purchase](q.db.Where("store = ? AND id = ?", store, purchaseID))
}

// FindCurrentPurchase returns an active purchase of userID, otherwise the latest to expire, otherwise nil.
func (q *Queries) FindCurrentPurchase(userID string) (*models.Purchase, error) {
	return findOne[models.Purchase](q.db.Where("user_id = ?", userID).Order("is_active DESC, expires_at_ms DESC"))
}

// ListDuePurchases returns up to limit purchases whose recheck is due at or before nowMs.
func (q *Queries) ListDuePurchases(nowMs int64, limit int) ([]*models.Purchase, error) {
	return findAll[*models.Purchase](q.db.Where("recheck_at_ms <= ?", nowMs).Order("recheck_at_ms").Limit(limit))
}

// SavePurchase inserts or replaces purchase.
func (q *Queries) SavePurchase(purchase *models.Purchase) error {
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(purchase).Error
}

// UpdatePurchaseRecheckTime stores purchase.RecheckAtMs.
func (q *Queries) UpdatePurchaseRecheckTime(purchase *models.Purchase) error {
	return q.db.Model(purchase).Update("recheck_at_ms", purchase.RecheckAtMs).Error
}
