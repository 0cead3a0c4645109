package database

import "evenkeel/backend/internal/models"

// CreateSignInCode inserts code and sets its ID.
func (q *Queries) CreateSignInCode(code *models.SignInCode) error {
	return q.db.Create(code).Error
}

// ListSignInCodes returns the codes for emailHash created after afterMs, oldest first.
func (q *Queries) ListSignInCodes(emailHash string, afterMs int64) ([]models.SignInCode, error) {
	var codes []models.SignInCode
	err := q.db.Where("email_hash = ? AND created_at_ms > ?", emailHash, afterMs).Order("id").Find(&codes).Error
	return codes, err
}

// UpdateSignInCode stores code.AttemptCount and code.IsUsed.
func (q *Queries) UpdateSignInCode(code *models.SignInCode) error {
	return q.db.Model(code).Select("attempt_count", "is_used").Updates(code).Error
}

// DeleteUnattemptedSignInCode deletes code unless it has a wrong attempt.
func (q *Queries) DeleteUnattemptedSignInCode(code *models.SignInCode) error {
	return q.db.Where("attempt_count = 0").Delete(code).Error
}

// DeleteSignInCodesBefore deletes the codes created at or before beforeMs.
func (q *Queries) DeleteSignInCodesBefore(beforeMs int64) error {
	return q.db.Where("created_at_ms <= ?", beforeMs).Delete(&models.SignInCode{}).Error
}

// DeleteSignInCodesByEmail deletes every code for emailHash.
func (q *Queries) DeleteSignInCodesByEmail(emailHash string) error {
	return q.db.Where("email_hash = ?", emailHash).Delete(&models.SignInCode{}).Error
}
