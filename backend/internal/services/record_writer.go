package services

import (
	"encoding/json"
	"maps"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

// applyWrites stores each incoming record whose updatedAt is later than the stored version's.
// It returns the stored versions that won instead.
func applyWrites(queries *database.Queries, userID string, incomingRecords []*models.Record) ([]*models.Record, error) {
	keys := make([]models.RecordKey, len(incomingRecords))
	for index, record := range incomingRecords {
		keys[index] = record.Key()
	}
	storedRecords, err := queries.FindRecords(userID, keys)
	if err != nil {
		return nil, err
	}
	var acceptedRecords, storedWinners []*models.Record
	for _, incoming := range incomingRecords {
		stored := storedRecords[incoming.Key()]
		if stored != nil && stored.UpdatedAtMs >= incoming.UpdatedAtMs {
			storedWinners = append(storedWinners, stored)
			continue
		}
		if err := copyServerFields(stored, incoming); err != nil {
			return nil, err
		}
		storedRecords[incoming.Key()] = incoming
		acceptedRecords = append(acceptedRecords, incoming)
	}
	return storedWinners, queries.SaveRecords(userID, acceptedRecords)
}

// copyServerFields carries the server-owned fields of stored over to incoming.
func copyServerFields(stored, incoming *models.Record) error {
	fieldNames := schema.RecordRules[incoming.Type].ServerFields
	if len(fieldNames) == 0 || stored == nil || stored.Deleted || incoming.Deleted {
		return nil
	}
	var storedData map[string]any
	if err := json.Unmarshal(stored.Data, &storedData); err != nil {
		return err
	}
	serverFields := map[string]any{}
	for _, fieldName := range fieldNames {
		if value, exists := storedData[fieldName]; exists {
			serverFields[fieldName] = value
		}
	}
	return setDataFields(incoming, serverFields)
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
