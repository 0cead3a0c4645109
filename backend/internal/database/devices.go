package database

import "evenkeel/backend/internal/models"

// SaveDevice replaces the session's device, and takes the token from any other session.
func (q *Queries) SaveDevice(device *models.Device) error {
	return q.db.Exec("REPLACE INTO devices (session_id, platform, token) VALUES (?, ?, ?)", device.SessionID, device.Platform, device.Token).Error
}

// ListDevices returns the devices of the sessions of userID.
func (q *Queries) ListDevices(userID string) ([]models.Device, error) {
	return findAll[models.Device](q.db.Joins("JOIN sessions ON sessions.id = devices.session_id").Where("user_id = ?", userID))
}

// DeleteSessionDevice deletes the device of one session.
func (q *Queries) DeleteSessionDevice(sessionID string) error {
	return q.db.Where("session_id = ?", sessionID).Delete(&models.Device{}).Error
}

// DeleteDeviceToken deletes the device that has token.
func (q *Queries) DeleteDeviceToken(token string) error {
	return q.db.Where("token = ?", token).Delete(&models.Device{}).Error
}
