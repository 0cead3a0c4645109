package services

import (
	"encoding/json"
	"errors"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

// RecordWriter is the write path that sync, PUT and restore share.
type RecordWriter struct {
	Invites *Invites
	Limits  AccountLimits
}

// writeResult says what became of each record of a batch.
type writeResult struct {
	acceptedCount int
	// storedWinners are the stored versions that won over an incoming record.
	storedWinners []*models.Record
	rejections    []api.Rejection
}

// writeSource says where a batch came from. A restore sends no invites.
type writeSource int

const (
	sourceSync writeSource = iota
	sourceRestore
)

// applyWrites stores each incoming record whose updatedAt is later than the stored version's.
func (w *RecordWriter) applyWrites(queries *database.Queries, userID string, incomingRecords []*models.Record, source writeSource) (writeResult, error) {
	var result writeResult
	storedRecords, err := queries.FindRecords(userID, getRecordKeys(incomingRecords))
	if err != nil {
		return result, err
	}
	usage, err := loadAccountUsage(queries, userID, w.Limits, len(incomingRecords))
	if err != nil {
		return result, err
	}
	var acceptedRecords []*models.Record
	for _, incoming := range sortTombstonesFirst(incomingRecords) {
		stored := storedRecords[incoming.Key()]
		if stored != nil && stored.UpdatedAtMs >= incoming.UpdatedAtMs {
			result.storedWinners = append(result.storedWinners, stored)
			continue
		}
		err := usage.checkWrite(stored, incoming)
		switch {
		case err != nil:
			if source == sourceRestore {
				return result, err
			}
		case incoming.Type == api.RecordTypeContact:
			err = w.Invites.applyContactWrite(queries, userID, incoming, source)
		default:
			err = copyServerFields(stored, incoming)
		}
		if refusal, isRefusal := errors.AsType[*models.Error](err); isRefusal {
			result.rejections = append(result.rejections, api.Rejection{Type: string(incoming.Type), ID: incoming.ID, Code: refusal.Code, Message: refusal.Message})
			continue
		}
		if err != nil {
			return result, err
		}
		usage.addWrite(stored, incoming)
		storedRecords[incoming.Key()] = incoming
		acceptedRecords = append(acceptedRecords, incoming)
	}
	result.acceptedCount = len(acceptedRecords)
	if err := queries.SaveRecords(userID, acceptedRecords); err != nil {
		return result, err
	}
	if err := queries.SetDataBytes(userID, usage.dataBytes); err != nil {
		return result, err
	}
	return result, deleteOrphanedReplies(queries, userID, acceptedRecords)
}

func getRecordKeys(records []*models.Record) []models.RecordKey {
	keys := make([]models.RecordKey, len(records))
	for index, record := range records {
		keys[index] = record.Key()
	}
	return keys
}

// sortTombstonesFirst lets a removed contact free its address for another record of the same batch.
func sortTombstonesFirst(records []*models.Record) []*models.Record {
	var tombstones, liveRecords []*models.Record
	for _, record := range records {
		if record.Deleted {
			tombstones = append(tombstones, record)
		} else {
			liveRecords = append(liveRecords, record)
		}
	}
	return append(tombstones, liveRecords...)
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
