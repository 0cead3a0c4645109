package database

import "evenkeel/backend/internal/models"

// CreateNotification inserts notification.
func (q *Queries) CreateNotification(notification *models.Notification) error {
	return q.db.Create(notification).Error
}

// ListDueNotifications returns the notifications due at or before nowMs, oldest first.
func (q *Queries) ListDueNotifications(nowMs int64) ([]*models.Notification, error) {
	return findAll[*models.Notification](q.db.Where("due_at_ms <= ?", nowMs).Order("due_at_ms"))
}

// UpdateNotification stores notification.DueAtMs and notification.AttemptCount, and reports whether the row exists.
func (q *Queries) UpdateNotification(notification *models.Notification) (bool, error) {
	result := q.db.Model(notification).Select("due_at_ms", "attempt_count").Updates(notification)
	return result.RowsAffected > 0, result.Error
}

// DeleteNotification deletes one notification.
func (q *Queries) DeleteNotification(notification *models.Notification) error {
	return q.db.Delete(notification).Error
}

// RescheduleNotifications sets the due time of the invite's notifications of kind.
func (q *Queries) RescheduleNotifications(inviteID string, kind models.NotificationKind, dueAtMs int64) error {
	return q.db.Model(&models.Notification{}).Where("invite_id = ? AND kind = ?", inviteID, kind).Update("due_at_ms", dueAtMs).Error
}

// DeleteNotifications deletes the invite's notifications of kind.
func (q *Queries) DeleteNotifications(inviteID string, kind models.NotificationKind) error {
	return q.db.Where("invite_id = ? AND kind = ?", inviteID, kind).Delete(&models.Notification{}).Error
}
