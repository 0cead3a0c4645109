package database

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

// recordInsertBatchSize keeps a statement below SQLite's limit of 32,766 variables.
const recordInsertBatchSize = 500

var replaceRecord = clause.OnConflict{
	Columns:   []clause.Column{{Name: "user_id"}, {Name: "type"}, {Name: "id"}},
	DoUpdates: clause.AssignmentColumns([]string{"sequence", "updated_at_ms", "deleted", "data"}),
}

// PageLimit ends a page at RecordCount records, or with the record that takes its data past ByteCount.
type PageLimit struct {
	RecordCount int
	ByteCount   int
}

// Page is a run of records in sequence order.
type Page struct {
	Records []models.Record
	HasMore bool
}

// FindRecord returns the record or its tombstone, or nil when neither exists.
func (q *Queries) FindRecord(userID string, key models.RecordKey) (*models.Record, error) {
	return findOne[models.Record](q.db.Where("user_id = ? AND type = ? AND id = ?", userID, key.Type, key.ID))
}

// FindRecords returns the stored records and tombstones among keys.
func (q *Queries) FindRecords(userID string, keys []models.RecordKey) (map[models.RecordKey]*models.Record, error) {
	idsByType := map[api.RecordType][]string{}
	for _, key := range keys {
		idsByType[key.Type] = append(idsByType[key.Type], key.ID)
	}
	recordsByKey := make(map[models.RecordKey]*models.Record, len(keys))
	for recordType, ids := range idsByType {
		var records []*models.Record
		if err := q.db.Where("user_id = ? AND type = ? AND id IN ?", userID, recordType, ids).Find(&records).Error; err != nil {
			return nil, err
		}
		for _, record := range records {
			recordsByKey[record.Key()] = record
		}
	}
	return recordsByKey, nil
}

// GetLastSequence returns the account's highest sequence, or 0 when it has no records.
func (q *Queries) GetLastSequence(userID string) (int64, error) {
	var sequence int64
	err := q.db.Raw("SELECT coalesce(max(sequence), 0) FROM records WHERE user_id = ?", userID).Row().Scan(&sequence)
	return sequence, err
}

// SaveRecords inserts or replaces records, and assigns each the account's next sequence.
func (q *Queries) SaveRecords(userID string, records []*models.Record) error {
	if len(records) == 0 {
		return nil
	}
	sequence, err := q.GetLastSequence(userID)
	if err != nil {
		return err
	}
	for _, record := range records {
		sequence++
		record.UserID, record.Sequence = userID, sequence
	}
	return q.db.Clauses(replaceRecord).CreateInBatches(records, recordInsertBatchSize).Error
}

// GetUsage returns the account's highest sequence and the size last stored with SetDataBytes.
func (q *Queries) GetUsage(userID string) (lastSequence, dataBytes int64, err error) {
	err = q.db.Raw(`SELECT (SELECT coalesce(max(sequence), 0) FROM records WHERE user_id = accounts.id), data_bytes
		FROM accounts WHERE id = ?`, userID).Row().Scan(&lastSequence, &dataBytes)
	return lastSequence, dataBytes, err
}

// SetDataBytes stores the total size of the account's record data.
func (q *Queries) SetDataBytes(userID string, dataBytes int64) error {
	return q.db.Exec("UPDATE accounts SET data_bytes = ? WHERE id = ?", dataBytes, userID).Error
}

// CountRecords returns the number of the account's records and tombstones.
func (q *Queries) CountRecords(userID string) (int64, error) {
	var recordCount int64
	err := q.db.Model(&models.Record{}).Where("user_id = ?", userID).Count(&recordCount).Error
	return recordCount, err
}

// ListChanges returns the records and tombstones after afterSequence.
func (q *Queries) ListChanges(userID string, afterSequence int64, limit PageLimit) (Page, error) {
	return readPage(q.db.Where("user_id = ? AND sequence > ?", userID, afterSequence), limit)
}

// ListLiveRecords returns the records of recordType after afterSequence, without tombstones.
func (q *Queries) ListLiveRecords(userID string, recordType api.RecordType, afterSequence int64, limit PageLimit) (Page, error) {
	return readPage(q.db.Where("user_id = ? AND sequence > ? AND type = ? AND NOT deleted", userID, afterSequence, recordType), limit)
}

// readPage reads row by row, so that memory use is bounded by limit. It leaves UserID empty.
func readPage(query *gorm.DB, limit PageLimit) (Page, error) {
	var page Page
	rows, err := query.Table("records").Select("type, id, sequence, updated_at_ms, deleted, data").Order("sequence").Rows()
	if err != nil {
		return page, err
	}
	defer rows.Close()
	byteCount := 0
	for rows.Next() {
		if page.HasMore = len(page.Records) == limit.RecordCount || byteCount > limit.ByteCount; page.HasMore {
			break
		}
		var record models.Record
		if err := rows.Scan(&record.Type, &record.ID, &record.Sequence, &record.UpdatedAtMs, &record.Deleted, &record.Data); err != nil {
			return page, err
		}
		byteCount += len(record.Data)
		page.Records = append(page.Records, record)
	}
	return page, rows.Err()
}

// ListAllLiveRecords returns every record of userID except tombstones, ordered by type and id.
func (q *Queries) ListAllLiveRecords(userID string) ([]*models.Record, error) {
	return findAll[*models.Record](q.db.Where("user_id = ? AND NOT deleted", userID).Order("type, id"))
}

// ListLatestRecords returns up to limit live records of recordType written after afterMs whose id
// ends with idSuffix, newest first.
func (q *Queries) ListLatestRecords(userID string, recordType api.RecordType, idSuffix string, afterMs int64, limit int) ([]*models.Record, error) {
	return findAll[*models.Record](q.db.Where("user_id = ? AND type = ? AND NOT deleted", userID, recordType).
		Where("id GLOB ? AND updated_at_ms > ?", "*"+idSuffix, afterMs).Order("updated_at_ms DESC, sequence DESC").Limit(limit))
}
