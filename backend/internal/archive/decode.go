package archive

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"
	"io/fs"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

// maxRecordBytes is above the size of any stored record. A decoded value is many times its JSON's size.
const maxRecordBytes = 4 << 20

// Decode passes each unvalidated record of a ZIP file to handleRecord, one at a time, so that the first
// invalid one ends the work. Its own errors are *models.Error values that name the cause.
func Decode(content []byte, handleRecord func(index int, record api.UnvalidatedRecord) error) error {
	documentJSON, err := readDocument(content)
	if err != nil {
		return err
	}
	// The version is read first, because another version can give records another shape.
	var header document[json.RawMessage]
	if err := json.Unmarshal(documentJSON, &header); err != nil || header.Format != formatName {
		return NewInvalidError("%s is not a JSON document with format=%s", documentName, formatName)
	}
	if header.Version != currentVersion {
		return models.NewError(models.KindInvalid, "archive_version_unsupported", "archive has version=%d; this server reads version=%d", header.Version, currentVersion)
	}
	decoder := json.NewDecoder(bytes.NewReader(header.Records))
	if token, _ := decoder.Token(); token != json.Delim('[') {
		return NewInvalidError("%s has no records array", documentName)
	}
	for index := 0; decoder.More(); index++ {
		var encodedRecord json.RawMessage
		var record api.UnvalidatedRecord
		if decoder.Decode(&encodedRecord) != nil || len(encodedRecord) > maxRecordBytes || json.Unmarshal(encodedRecord, &record) != nil {
			return NewInvalidError("records[%d] is not an object of at most %d bytes", index, maxRecordBytes)
		}
		if err := handleRecord(index, record); err != nil {
			return err
		}
	}
	return nil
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
	if _, err := fs.Stat(zipReader, fmt.Sprintf(partNameFormat, 1)); err == nil {
		return nil, NewInvalidError("archive has several parts; unzip it and restore each part")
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
