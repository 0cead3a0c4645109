package database

import (
	"errors"
	"fmt"
	"os"

	"gorm.io/gorm/clause"

	"evenkeel/backend/internal/models"
)

// Copy writes a consistent copy of the database at sourcePath to targetPath, which must not exist.
// A server may be using the source.
func Copy(sourcePath, targetPath string) error {
	source, err := openPool("file:"+sourcePath+"?mode=ro&_busy_timeout=5000", 1)
	if err != nil {
		return fmt.Errorf("open database path=%s: %w", sourcePath, err)
	}
	// SQLite accepts an empty target, which lets the file be private from its creation.
	target, err := os.OpenFile(targetPath, os.O_CREATE|os.O_EXCL|os.O_WRONLY, 0o600)
	if err != nil {
		return errors.Join(err, closePool(source))
	}
	err = errors.Join(source.Exec("VACUUM INTO ?", targetPath).Error, target.Sync(), target.Close(), closePool(source))
	if err != nil {
		return errors.Join(fmt.Errorf("copy database path=%s: %w", sourcePath, err), os.Remove(targetPath))
	}
	return nil
}

// CheckIntegrity returns an error unless SQLite's integrity_check passes.
func (q *Queries) CheckIntegrity() error {
	var result string
	if err := q.db.Raw("PRAGMA integrity_check(1)").Scan(&result).Error; err != nil || result == "ok" {
		return err
	}
	return fmt.Errorf("integrity_check failed: %s", result)
}

// DeleteAllSessions signs out every device.
func (q *Queries) DeleteAllSessions() error {
	return q.db.Exec("DELETE FROM sessions").Error
}

// ListAllAccounts returns every account.
func (q *Queries) ListAllAccounts() ([]*models.Account, error) {
	return findAll[*models.Account](q.db)
}

// ListAllInvites returns every invite.
func (q *Queries) ListAllInvites() ([]*models.Invite, error) {
	return findAll[*models.Invite](q.db)
}

// SaveRestoredDecline inserts or replaces decline.
func (q *Queries) SaveRestoredDecline(decline *models.RestoredDecline) error {
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(decline).Error
}

// TakeRestoredDecline deletes and returns the decline with consentKey, or returns nil.
func (q *Queries) TakeRestoredDecline(consentKey string) (*models.RestoredDecline, error) {
	decline, err := findOne[models.RestoredDecline](q.db.Where("consent_key = ?", consentKey))
	if decline == nil {
		return nil, err
	}
	return decline, q.db.Delete(decline).Error
}
