package services

import (
	"context"
	"log/slog"
	"maps"
	"reflect"
	"slices"
	"sync"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/archive"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const restoreBatchSize = 500

var restoreQuota = quota{name: "restores", limit: 10, window: time.Hour}

// Imports restores an archive through the sync write path.
type Imports struct {
	Database *database.Database
	Writer   *RecordWriter
	Files    *StoredFiles
	Logger   *slog.Logger
	Now      func() time.Time
	// restoreMutex keeps one decompressed archive in memory at a time.
	restoreMutex sync.Mutex
}

// Restore brings back the records of content that are missing, deleted or older, in one transaction.
// The upload is held in the object store, when there is one, until the restore ends.
func (i *Imports) Restore(ctx context.Context, userID string, content []byte) (*api.RestoreResult, error) {
	if err := restoreQuota.consumeAndCommit(ctx, i.Database, userID, i.Now()); err != nil {
		return nil, err
	}
	if i.Files.Store == nil {
		return i.applyArchive(ctx, userID, func() ([]byte, error) { return content, nil })
	}
	file, err := i.Files.create(ctx, userID, content)
	if err != nil {
		i.Logger.Error("storing an upload failed", "error", err)
		return nil, models.NewError(models.KindUnavailable, "storage_unavailable", "the object store did not accept the archive")
	}
	defer i.deleteUpload(ctx, file)
	return i.applyArchive(ctx, userID, func() ([]byte, error) { return i.Files.read(ctx, userID, file.ID) })
}

// deleteUpload only logs a failure, because StoredFiles.DeleteExpired deletes the file later.
func (i *Imports) deleteUpload(ctx context.Context, file *models.StoredFile) {
	if err := i.Files.delete(context.WithoutCancel(ctx), file); err != nil {
		i.Logger.Error("deleting an upload failed", "error", err)
	}
}

func (i *Imports) applyArchive(ctx context.Context, userID string, readContent func() ([]byte, error)) (*api.RestoreResult, error) {
	i.restoreMutex.Lock()
	defer i.restoreMutex.Unlock()
	content, err := readContent()
	if err != nil {
		return nil, err
	}
	parsed, err := parseArchive(userID, content, i.Now())
	if err != nil {
		return nil, err
	}
	var result api.RestoreResult
	err = i.Database.Write(ctx, func(queries *database.Queries) error {
		if parsed.otherAccountUser != nil {
			if err := mergeUserSettings(queries, userID, parsed.otherAccountUser, i.Now()); err != nil {
				return err
			}
		}
		for batch := range slices.Chunk(parsed.records, restoreBatchSize) {
			if err := restampDeletedRecords(queries, userID, batch, i.Now()); err != nil {
				return err
			}
			written, err := i.Writer.applyWrites(queries, userID, batch, sourceRestore)
			if err != nil {
				return err
			}
			result.RestoredCount += written.acceptedCount
			result.UnchangedCount += len(written.storedWinners)
			result.SkippedContactCount += len(written.rejections)
		}
		return nil
	})
	return &result, err
}

type parsedArchive struct {
	records []*models.Record
	// otherAccountUser is the user record among records, when another account exported the archive.
	otherAccountUser *models.Record
}

func parseArchive(userID string, content []byte, now time.Time) (*parsedArchive, error) {
	var parsed parsedArchive
	err := archive.Decode(content, func(index int, input api.UnvalidatedRecord) error {
		isOtherAccountUser := input["type"] == string(api.RecordTypeUser) && input["id"] != userID
		if isOtherAccountUser {
			input["id"] = userID
		}
		record, rejection := parseRecord(userID, input, now, sourceRestore)
		if rejection != nil {
			return archive.NewInvalidError("records[%d]: %s", index, rejection.Message)
		}
		// A restore never deletes.
		if record.Deleted {
			return nil
		}
		parsed.records = append(parsed.records, record)
		if isOtherAccountUser {
			parsed.otherAccountUser = record
		}
		return nil
	})
	return &parsed, err
}

// mergeUserSettings lets archived supply the settings that a newer stored user record has left unset.
// Without it, the record that onboarding writes would win over every archived setting.
func mergeUserSettings(queries *database.Queries, userID string, archived *models.Record, now time.Time) error {
	stored, storedFields, err := findLiveRecord[map[string]any](queries, userID, api.RecordTypeUser, userID)
	if err != nil || stored == nil || stored.UpdatedAtMs < archived.UpdatedAtMs {
		return err
	}
	archivedFields, err := decodeData[map[string]any](archived)
	if err != nil {
		return err
	}
	mergedFields := maps.Clone(*storedFields)
	for name, value := range *archivedFields {
		if storedValue := mergedFields[name]; storedValue == nil || storedValue == "" {
			mergedFields[name] = value
		}
	}
	if reflect.DeepEqual(mergedFields, *storedFields) {
		return nil
	}
	archived.UpdatedAtMs = getNextTimestampMs(stored, now)
	return setDataFields(archived, mergedFields)
}

// restampDeletedRecords makes each record win over its tombstone.
func restampDeletedRecords(queries *database.Queries, userID string, records []*models.Record, now time.Time) error {
	storedRecords, err := queries.FindRecords(userID, getRecordKeys(records))
	for _, record := range records {
		if stored := storedRecords[record.Key()]; stored != nil && stored.Deleted {
			record.UpdatedAtMs = max(record.UpdatedAtMs, getNextTimestampMs(stored, now))
		}
	}
	return err
}
