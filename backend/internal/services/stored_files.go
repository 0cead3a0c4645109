package services

import (
	"bytes"
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/objectstore"
)

const (
	storedFileLifetime = 24 * time.Hour
	// storeTimeout leaves time within the HTTP write timeout to continue without the store.
	storeTimeout = 30 * time.Second
)

var errFileNotFound = models.NewError(models.KindNotFound, "not_found", "archive is unknown or expired")

// ObjectStore holds files by key.
type ObjectStore interface {
	Put(ctx context.Context, key string, content io.ReadSeeker) error
	Get(ctx context.Context, key string) (io.ReadCloser, error)
	Delete(ctx context.Context, key string) error
	DeleteByPrefix(ctx context.Context, prefix string) error
}

// StoredFiles keeps members' archives in the object store for storedFileLifetime.
type StoredFiles struct {
	Database *database.Database
	// Store is nil when no object store is configured.
	Store ObjectStore
	Now   func() time.Time
}

// DeleteExpired deletes the files that are older than storedFileLifetime.
func (s *StoredFiles) DeleteExpired(ctx context.Context) error {
	if s.Store == nil {
		return nil
	}
	files, err := s.Database.Read(ctx).ListExpiredStoredFiles(s.Now().UnixMilli())
	if err != nil {
		return err
	}
	for _, file := range files {
		if err := s.delete(ctx, file); err != nil {
			return err
		}
	}
	return nil
}

func (s *StoredFiles) create(ctx context.Context, userID string, content []byte) (*models.StoredFile, error) {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	file := &models.StoredFile{ID: uuid.NewString(), UserID: userID, ExpiresAtMs: s.Now().Add(storedFileLifetime).UnixMilli()}
	// The row is written first, so that DeleteExpired finds the object even after a crash.
	if err := s.Database.Write(ctx, func(queries *database.Queries) error { return queries.CreateStoredFile(file) }); err != nil {
		return nil, err
	}
	return file, s.Store.Put(ctx, getObjectKey(file), bytes.NewReader(content))
}

func (s *StoredFiles) read(ctx context.Context, userID, fileID string) ([]byte, error) {
	file, err := s.Database.Read(ctx).FindStoredFile(userID, fileID, s.Now().UnixMilli())
	if err != nil {
		return nil, err
	}
	if file == nil || s.Store == nil {
		return nil, errFileNotFound
	}
	reader, err := s.Store.Get(ctx, getObjectKey(file))
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, errFileNotFound
	}
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(reader)
}

func (s *StoredFiles) delete(ctx context.Context, file *models.StoredFile) error {
	if err := s.Store.Delete(ctx, getObjectKey(file)); err != nil {
		return err
	}
	return s.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteStoredFile(file) })
}

// deleteAccountFiles deletes every object of the account whose id has the digest idHash.
func (s *StoredFiles) deleteAccountFiles(ctx context.Context, idHash string) error {
	if s.Store == nil {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	return s.Store.DeleteByPrefix(ctx, idHash+"/")
}

func getObjectKey(file *models.StoredFile) string {
	return computeDigest(file.UserID) + "/" + file.ID + ".zip"
}
