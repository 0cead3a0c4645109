package archive

import (
	"archive/zip"
	"bytes"
	"crypto/rand"
	"fmt"
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

const exportedAt = "2027-01-01T00:00:00.000Z"

func buildRecords(recordCount int) (records []api.Record, ids []string) {
	for index := range recordCount {
		ids = append(ids, fmt.Sprint(index))
		records = append(records, api.Record{Type: api.RecordTypeTask, ID: ids[index], Data: []byte(`{"title":"` + rand.Text() + `"}`)})
	}
	return records, ids
}

func ignoreRecord(int, api.UnvalidatedRecord) error { return nil }

func readParts(t *testing.T, content []byte) [][]byte {
	zipReader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	names, err := fs.Glob(zipReader, "*.zip")
	require.NoError(t, err)
	parts := make([][]byte, len(names))
	for index, name := range names {
		parts[index], err = fs.ReadFile(zipReader, name)
		require.NoError(t, err)
	}
	return parts
}

func TestExportOverALimitIsSplitIntoRestorableParts(t *testing.T) {
	for name, smallLimits := range map[string]limits{
		"archive limit":  {archiveByteCount: 12_000, documentByteCount: MaxDocumentBytes},
		"document limit": {archiveByteCount: MaxArchiveBytes, documentByteCount: 20_000},
	} {
		t.Run(name, func(t *testing.T) {
			records, expectedIDs := buildRecords(400)
			content, err := smallLimits.encode(records, exportedAt)
			require.NoError(t, err)
			var actualIDs []string
			for _, part := range readParts(t, content) {
				documentJSON, err := readDocument(part)
				require.NoError(t, err)
				assert.LessOrEqual(t, len(part), smallLimits.archiveByteCount)
				assert.LessOrEqual(t, len(documentJSON), smallLimits.documentByteCount)
				require.NoError(t, Decode(part, func(_ int, record api.UnvalidatedRecord) error {
					actualIDs = append(actualIDs, record["id"].(string))
					return nil
				}))
			}
			assert.Equal(t, expectedIDs, actualIDs)
		})
	}
}

func TestDecodingASplitExportSaysToRestoreEachPart(t *testing.T) {
	records, _ := buildRecords(2)
	content, err := limits{}.encode(records, exportedAt)
	require.NoError(t, err)
	assert.ErrorContains(t, Decode(content, ignoreRecord), "restore each part")
}

func FuzzDecode(f *testing.F) {
	records, _ := buildRecords(1)
	content, err := Encode(records, exportedAt)
	require.NoError(f, err)
	f.Add(content)
	f.Add(content[:len(content)/2])
	f.Fuzz(func(t *testing.T, content []byte) {
		if err := Decode(content, ignoreRecord); err != nil {
			require.IsType(t, &models.Error{}, err)
		}
	})
}
