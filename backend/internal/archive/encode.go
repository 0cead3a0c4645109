package archive

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/schema"
)

const (
	partNameFormat       = "part-%d.zip"
	partInstructionsName = "README.txt"
	partInstructions     = "Your archive is large, so it comes in parts. To bring it back, restore each part in Evenkeel, in any order.\n"
)

// limits are the sizes of a restorable archive.
type limits struct {
	archiveByteCount  int
	documentByteCount int
}

// Encode returns the ZIP file for records. When it would exceed the limits of a restore, the
// result holds several archives that are each within them.
func Encode(records []api.Record, exportedAt api.Instant) ([]byte, error) {
	return limits{MaxArchiveBytes, MaxDocumentBytes}.encode(records, exportedAt)
}

func (l limits) encode(records []api.Record, exportedAt api.Instant) ([]byte, error) {
	parts, err := l.encodeParts(records, exportedAt)
	if err != nil {
		return nil, err
	}
	if len(parts) == 1 {
		return parts[0], nil
	}
	return buildZip(func(zipWriter *zip.Writer) error {
		for index, part := range parts {
			if err := addFile(zipWriter, fmt.Sprintf(partNameFormat, index+1), part); err != nil {
				return err
			}
		}
		return addFile(zipWriter, partInstructionsName, []byte(partInstructions))
	})
}

// encodeParts halves records until each part is within the limits.
func (l limits) encodeParts(records []api.Record, exportedAt api.Instant) ([][]byte, error) {
	documentJSON, err := json.Marshal(document[[]api.Record]{formatName, currentVersion, exportedAt, records})
	if err != nil {
		return nil, err
	}
	isIndivisible := len(records) <= 1
	if isIndivisible || len(documentJSON) <= l.documentByteCount {
		content, err := encodePart(documentJSON, records)
		if err != nil || isIndivisible || len(content) <= l.archiveByteCount {
			return [][]byte{content}, err
		}
	}
	firstParts, err := l.encodeParts(records[:len(records)/2], exportedAt)
	if err != nil {
		return nil, err
	}
	lastParts, err := l.encodeParts(records[len(records)/2:], exportedAt)
	return append(firstParts, lastParts...), err
}

func encodePart(documentJSON []byte, records []api.Record) ([]byte, error) {
	return buildZip(func(zipWriter *zip.Writer) error {
		if err := addFile(zipWriter, documentName, documentJSON); err != nil {
			return err
		}
		for recordType := range schema.RecordRules {
			file, err := zipWriter.Create("csv/" + string(recordType) + ".csv")
			if err != nil {
				return err
			}
			if err := writeCSV(file, recordType, records); err != nil {
				return err
			}
		}
		return nil
	})
}

func buildZip(addFiles func(zipWriter *zip.Writer) error) ([]byte, error) {
	var buffer bytes.Buffer
	zipWriter := zip.NewWriter(&buffer)
	if err := addFiles(zipWriter); err != nil {
		return nil, err
	}
	err := zipWriter.Close()
	return buffer.Bytes(), err
}

func addFile(zipWriter *zip.Writer, name string, content []byte) error {
	file, err := zipWriter.Create(name)
	if err == nil {
		_, err = file.Write(content)
	}
	return err
}
