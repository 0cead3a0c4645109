package archive_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/archive"
	"evenkeel/backend/internal/models"
)

func FuzzDecode(f *testing.F) {
	content, err := archive.Encode([]api.Record{{Type: api.RecordTypeTask, ID: "a", Data: []byte(`{"title":"Task"}`)}}, "2027-01-01T00:00:00.000Z")
	require.NoError(f, err)
	f.Add(content)
	f.Add(content[:len(content)/2])
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := archive.Decode(content); err != nil {
			require.IsType(t, &models.Error{}, err)
		}
	})
}
