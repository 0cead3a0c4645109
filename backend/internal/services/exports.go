package services

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/archive"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

// streamedExportID names the archive that is built for each download, without the object store.
const streamedExportID = "current"

var archiveBuildQuota = quota{name: "exports", limit: 10, window: time.Hour}

// Exports builds a member's complete archive.
type Exports struct {
	Database *database.Database
	Files    *StoredFiles
	Logger   *slog.Logger
	Now      func() time.Time
	// buildMutex keeps one account's records in memory at a time.
	buildMutex sync.Mutex
}

// Create stores an archive and returns its path. When the store is missing or fails, the path streams one.
func (e *Exports) Create(ctx context.Context, userID string) (*api.Export, error) {
	export := &api.Export{DownloadPath: "/exports/" + streamedExportID, FileName: e.GetFileName()}
	if e.Files.Store == nil {
		return export, nil
	}
	content, err := e.buildArchive(ctx, userID)
	if err != nil {
		return nil, err
	}
	if file, err := e.Files.create(ctx, userID, content); err != nil {
		e.Logger.Error("storing an export failed", "error", err)
	} else {
		export.DownloadPath, export.ExpiresAt = "/exports/"+file.ID, models.FormatOptionalInstant(&file.ExpiresAtMs)
	}
	return export, nil
}

// Read returns the ZIP file of an export that userID owns. When the store fails, it builds a new one.
func (e *Exports) Read(ctx context.Context, userID, exportID string) ([]byte, error) {
	if exportID == streamedExportID {
		return e.buildArchive(ctx, userID)
	}
	content, err := e.Files.read(ctx, userID, exportID)
	if err == nil || errors.Is(err, errFileNotFound) || ctx.Err() != nil {
		return content, err
	}
	e.Logger.Error("reading an export failed", "error", err)
	return e.buildArchive(ctx, userID)
}

// GetFileName returns the name under which an archive is saved.
func (e *Exports) GetFileName() string {
	return "evenkeel-" + e.Now().UTC().Format(time.DateOnly) + ".zip"
}

func (e *Exports) buildArchive(ctx context.Context, userID string) ([]byte, error) {
	if err := archiveBuildQuota.consumeAndCommit(ctx, e.Database, userID, e.Now()); err != nil {
		return nil, err
	}
	e.buildMutex.Lock()
	defer e.buildMutex.Unlock()
	rows, err := e.Database.Read(ctx).ListAllLiveRecords(userID)
	if err != nil {
		return nil, err
	}
	records := make([]api.Record, len(rows))
	for index, row := range rows {
		records[index] = row.ToAPI()
	}
	return archive.Encode(records, models.FormatInstant(e.Now()))
}
