package services

import (
	"encoding/json"
	"maps"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

// findLiveRecord returns a record with its decoded data, or nil for both when it is missing or deleted.
func findLiveRecord[Data any](queries *database.Queries, userID string, recordType api.RecordType, id string) (*models.Record, *Data, error) {
	record, err := queries.FindRecord(userID, models.RecordKey{Type: recordType, ID: id})
	if err != nil || record == nil || record.Deleted {
		return nil, nil, err
	}
	data, err := decodeData[Data](record)
	return record, data, err
}

func decodeData[Data any](record *models.Record) (*Data, error) {
	var data Data
	err := schema.DecodeJSON(record.Data, &data)
	return &data, err
}

// createServerRecord stores a record that the server wrote.
func createServerRecord(queries *database.Queries, userID string, key models.RecordKey, data any, now time.Time) (*models.Record, error) {
	encodedData, err := json.Marshal(data)
	if err != nil {
		return nil, err
	}
	record := &models.Record{Type: key.Type, ID: key.ID, UpdatedAtMs: now.UnixMilli(), Data: encodedData}
	return record, queries.SaveRecords(userID, []*models.Record{record})
}

// saveDataFields overwrites fields of a stored record. It advances the sequence but not UpdatedAtMs.
func saveDataFields(queries *database.Queries, record *models.Record, fields map[string]any) error {
	if err := setDataFields(record, fields); err != nil {
		return err
	}
	return queries.SaveRecords(record.UserID, []*models.Record{record})
}

// setDataFields overwrites fields in record.Data and keeps the others, known or not.
func setDataFields(record *models.Record, fields map[string]any) (err error) {
	var data map[string]any
	if err := json.Unmarshal(record.Data, &data); err != nil {
		return err
	}
	maps.Copy(data, fields)
	record.Data, err = json.Marshal(data)
	return err
}

// getNextTimestampMs returns an UpdatedAtMs that wins over stored.
func getNextTimestampMs(stored *models.Record, now time.Time) int64 {
	return max(now.UnixMilli(), stored.UpdatedAtMs+1)
}
