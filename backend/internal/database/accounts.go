package database

import "evenkeel/backend/internal/models"

// FindAccountByEmail returns nil when no account has the normalized email.
func (q *Queries) FindAccountByEmail(email string) (*models.Account, error) {
	return findOne[models.Account](q.db.Where("email = ?", email))
}

// CreateAccount inserts account.
func (q *Queries) CreateAccount(account *models.Account) error {
	return q.db.Create(account).Error
}
