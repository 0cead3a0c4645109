package database

import (
	"gorm.io/gorm/clause"

	"evenkeel/backend/internal/models"
)

// FindInvite returns nil when the invite does not exist.
func (q *Queries) FindInvite(inviteID string) (*models.Invite, error) {
	return findOne[models.Invite](q.db.Where("id = ?", inviteID))
}

// FindInviteByContact returns nil when ownerID has no live contact with contactID.
func (q *Queries) FindInviteByContact(ownerID, contactID string) (*models.Invite, error) {
	return findOne[models.Invite](q.db.Where("owner_id = ? AND contact_id = ?", ownerID, contactID))
}

// FindInviteByAddress returns nil when ownerID has no invite for addressHash.
func (q *Queries) FindInviteByAddress(ownerID, addressHash string) (*models.Invite, error) {
	return findOne[models.Invite](q.db.Where("owner_id = ? AND address_hash = ?", ownerID, addressHash))
}

// ListOwnedInvites returns one invite for each live contact of ownerID.
func (q *Queries) ListOwnedInvites(ownerID string) ([]*models.Invite, error) {
	return findAll[*models.Invite](q.db.Where("owner_id = ? AND contact_id IS NOT NULL", ownerID))
}

// ListReceivedInvites returns the invites that userID claimed or that name emailHash, newest first.
func (q *Queries) ListReceivedInvites(userID, emailHash string) ([]*models.Invite, error) {
	return findAll[*models.Invite](q.db.Where("contact_user_id = ? OR address_hash = ?", userID, emailHash).Order("invited_at_ms DESC"))
}

// SaveInvite inserts or replaces invite.
func (q *Queries) SaveInvite(invite *models.Invite) error {
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(invite).Error
}

// DeleteInvite deletes invite with its notifications and support requests.
func (q *Queries) DeleteInvite(invite *models.Invite) error {
	return q.db.Delete(invite).Error
}

// CreateSupportRequest inserts request.
func (q *Queries) CreateSupportRequest(request *models.SupportRequest) error {
	return q.db.Create(request).Error
}

// ListSupportRequestRecords returns up to limit live records sent through invite after afterMs, newest first.
func (q *Queries) ListSupportRequestRecords(invite *models.Invite, afterMs int64, limit int) ([]*models.Record, error) {
	return findAll[*models.Record](q.db.Joins("JOIN support_requests ON support_requests.id = records.id").
		Where("invite_id = ? AND created_at_ms > ?", invite.ID, afterMs).
		Where("user_id = ? AND type = 'supportRequest' AND NOT deleted", invite.OwnerID).
		Order("support_requests.rowid DESC").Limit(limit))
}

// ClaimInvitesByAddress links the unclaimed invites for addressHash to userID.
func (q *Queries) ClaimInvitesByAddress(userID, addressHash string) error {
	return q.db.Model(&models.Invite{}).Where("address_hash = ? AND contact_user_id IS NULL", addressHash).Update("contact_user_id", userID).Error
}
