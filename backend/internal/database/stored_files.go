package database

import "evenkeel/backend/internal/models"

// CreateStoredFile inserts file.
func (q *Queries) CreateStoredFile(file *models.StoredFile) error {
	return q.db.Create(file).Error
}

// FindStoredFile returns nil unless userID owns the file and it expires after nowMs.
func (q *Queries) FindStoredFile(userID, fileID string, nowMs int64) (*models.StoredFile, error) {
	return findOne[models.StoredFile](q.db.Where("user_id = ? AND id = ? AND expires_at_ms > ?", userID, fileID, nowMs))
}

// ListExpiredStoredFiles returns the files that expired at or before nowMs.
func (q *Queries) ListExpiredStoredFiles(nowMs int64) ([]*models.StoredFile, error) {
	return findAll[*models.StoredFile](q.db.Where("expires_at_ms <= ?", nowMs))
}

// DeleteStoredFile deletes the row of file.
func (q *Queries) DeleteStoredFile(file *models.StoredFile) error {
	return q.db.Delete(file).Error
}
