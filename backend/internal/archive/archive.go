// Package archive encodes and decodes a member's export: a ZIP with versioned JSON and one CSV per record type.
package archive

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

const (
	// MaxArchiveBytes limits the ZIP file.
	MaxArchiveBytes = 32 << 20
	// MaxDocumentBytes limits the JSON document after decompression.
	MaxDocumentBytes = 100 << 20

	documentName   = "evenkeel.json"
	formatName     = "evenkeel-archive"
	currentVersion = 1
)

// ErrTooLarge reports an archive over MaxArchiveBytes or MaxDocumentBytes.
var ErrTooLarge = models.NewError(models.KindTooLarge, "archive_too_large",
	"archive exceeds %d MiB, or %d MiB after decompression", MaxArchiveBytes>>20, MaxDocumentBytes>>20)

type document[Records any] struct {
	Format     string  `json:"format"`
	Version    int     `json:"version"`
	ExportedAt string  `json:"exportedAt"`
	Records    Records `json:"records"`
}

// Encode returns the ZIP file for records.
func Encode(records []api.Record, exportedAt api.Instant) ([]byte, error) {
	var buffer bytes.Buffer
	zipWriter := zip.NewWriter(&buffer)
	file, err := zipWriter.Create(documentName)
	if err != nil {
		return nil, err
	}
	if err := json.NewEncoder(file).Encode(document[[]api.Record]{formatName, currentVersion, exportedAt, records}); err != nil {
		return nil, err
	}
	for recordType := range schema.RecordRules {
		file, err := zipWriter.Create("csv/" + string(recordType) + ".csv")
		if err != nil {
			return nil, err
		}
		if err := writeCSV(file, recordType, records); err != nil {
			return nil, err
		}
	}
	err = zipWriter.Close()
	return buffer.Bytes(), err
}

// Decode returns the unvalidated records of a ZIP file. Every error is a *models.Error that names the cause.
func Decode(content []byte) ([]json.RawMessage, error) {
	documentJSON, err := readDocument(content)
	if err != nil {
		return nil, err
	}
	// The version is read first, because another version can give records another shape.
	var header document[json.RawMessage]
	if err := json.Unmarshal(documentJSON, &header); err != nil || header.Format != formatName {
		return nil, NewInvalidError("%s is not a JSON document with format=%s", documentName, formatName)
	}
	if header.Version != currentVersion {
		return nil, models.NewError(models.KindInvalid, "archive_version_unsupported", "archive has version=%d; this server reads version=%d", header.Version, currentVersion)
	}
	var records []json.RawMessage
	if err := json.Unmarshal(header.Records, &records); err != nil {
		return nil, NewInvalidError("%s has no records array", documentName)
	}
	return records, nil
}

// NewInvalidError returns the error for an archive that cannot be restored.
func NewInvalidError(format string, arguments ...any) error {
	return models.NewError(models.KindInvalid, "archive_invalid", format, arguments...)
}

func readDocument(content []byte) ([]byte, error) {
	zipReader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, NewInvalidError("file is not a ZIP archive, or is truncated")
	}
	info, err := fs.Stat(zipReader, documentName)
	if err != nil {
		return nil, NewInvalidError("archive has no %s", documentName)
	}
	// archive/zip fails a read that exceeds the declared size, so this check bounds the memory used.
	if uint64(info.Size()) > MaxDocumentBytes {
		return nil, ErrTooLarge
	}
	documentJSON, err := fs.ReadFile(zipReader, documentName)
	if err != nil {
		return nil, NewInvalidError("%s is damaged: %v", documentName, err)
	}
	return documentJSON, nil
}
