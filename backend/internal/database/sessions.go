package database

import "evenkeel/backend/internal/models"

// CreateSession inserts session.
func (q *Queries) CreateSession(session *models.Session) error {
	return q.db.Create(session).Error
}

// FindSession returns nil when the session does not exist.
func (q *Queries) FindSession(sessionID string) (*models.Session, error) {
	return findOne[models.Session](q.db.Where("id = ?", sessionID))
}

// UpdateSessionExpiry stores session.ExpiresAtMs.
func (q *Queries) UpdateSessionExpiry(session *models.Session) error {
	return q.db.Model(session).Update("expires_at_ms", session.ExpiresAtMs).Error
}

// DeleteSession revokes one session.
func (q *Queries) DeleteSession(sessionID string) error {
	return q.db.Where("id = ?", sessionID).Delete(&models.Session{}).Error
}

// DeleteExpiredSessions deletes the sessions that expired at or before nowMs.
func (q *Queries) DeleteExpiredSessions(nowMs int64) error {
	return q.db.Where("expires_at_ms <= ?", nowMs).Delete(&models.Session{}).Error
}
