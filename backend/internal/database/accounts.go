package database

import (
	"gorm.io/gorm/clause"

	"evenkeel/backend/internal/models"
)

// FindAccountByEmail returns nil when no account has the normalized email.
func (q *Queries) FindAccountByEmail(email string) (*models.Account, error) {
	return findOne[models.Account](q.db.Where("email = ?", email))
}

// CreateAccount inserts account.
func (q *Queries) CreateAccount(account *models.Account) error {
	return q.db.Create(account).Error
}

// FindAccount returns nil when the account does not exist.
func (q *Queries) FindAccount(userID string) (*models.Account, error) {
	return findOne[models.Account](q.db.Where("id = ?", userID))
}

// DeleteAccount deletes the account and, through foreign keys, every row that it owns.
func (q *Queries) DeleteAccount(account *models.Account) error {
	return q.db.Delete(account).Error
}

// SaveDeletedAccount inserts or replaces account.
func (q *Queries) SaveDeletedAccount(account *models.DeletedAccount) error {
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(account).Error
}

// FindDeletedAccount returns nil unless the account with idHash was deleted.
func (q *Queries) FindDeletedAccount(idHash string) (*models.DeletedAccount, error) {
	return findOne[models.DeletedAccount](q.db.Where("id_hash = ?", idHash))
}

// ListDueFileCleanups returns the deleted accounts whose file cleanup is due at or before nowMs.
func (q *Queries) ListDueFileCleanups(nowMs int64) ([]*models.DeletedAccount, error) {
	return findAll[*models.DeletedAccount](q.db.Where("file_cleanup_at_ms <= ?", nowMs))
}
