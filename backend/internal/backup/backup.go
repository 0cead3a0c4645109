// Package backup copies the live database and restores such a copy.
package backup

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/config"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/revocations"
)

const (
	fileNameLayout = "evenkeel-20060102T150405Z.db"
	// With a daily backup, a deleted account leaves the last one within 30 days.
	retention = 29 * 24 * time.Hour
)

// Create writes a backup into directory, deletes the expired ones there, and returns the new one's path.
func Create(databasePath, directory string, now time.Time) (string, error) {
	backupPath := filepath.Join(directory, now.UTC().Format(fileNameLayout))
	if err := database.Copy(databasePath, backupPath); err != nil {
		return "", err
	}
	files, err := os.ReadDir(directory)
	for _, file := range files {
		if createdAt, parseError := time.Parse(fileNameLayout, file.Name()); parseError == nil && now.Sub(createdAt) > retention {
			err = errors.Join(err, os.Remove(filepath.Join(directory, file.Name())))
		}
	}
	return backupPath, err
}

// Restore creates the database of storage from backupPath. The database appears only once it is complete.
func Restore(ctx context.Context, backupPath string, storage config.Storage) error {
	for _, path := range []string{storage.DatabasePath, storage.DatabasePath + "-wal"} {
		if _, err := os.Stat(path); err == nil {
			return fmt.Errorf("%s exists; stop the server and move it away first", path)
		}
	}
	entries, err := revocations.Read(storage.RevocationLogPath)
	if err != nil {
		return err
	}
	temporaryDirectory, err := os.MkdirTemp(filepath.Dir(storage.DatabasePath), "restore-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(temporaryDirectory)
	temporaryPath := filepath.Join(temporaryDirectory, "restored.db")
	if err := database.Copy(backupPath, temporaryPath); err != nil {
		return err
	}
	if err := prepareDatabase(ctx, temporaryPath, entries); err != nil {
		return err
	}
	return os.Rename(temporaryPath, storage.DatabasePath)
}

// prepareDatabase wires the services without any outside system, so it sends nothing.
func prepareDatabase(ctx context.Context, path string, entries []revocations.Entry) error {
	application, err := app.New(ctx, app.Options{DatabasePath: path, Logger: slog.Default(), Now: time.Now})
	if err != nil {
		return err
	}
	return errors.Join(application.Services.AccountDeletion.PrepareRestoredDatabase(ctx, entries), application.Close())
}
