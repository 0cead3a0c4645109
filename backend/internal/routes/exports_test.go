package routes_test

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/dev/fakes"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/testserver"
)

type unreachableStore struct{ fakes.ObjectStore }

func (*unreachableStore) Put(context.Context, string, io.ReadSeeker) error {
	return errors.New("connection refused")
}

type unreadableStore struct{ fakes.ObjectStore }

func (*unreadableStore) Get(context.Context, string) (io.ReadCloser, error) {
	return nil, errors.New("connection refused")
}

func createExport(member *testserver.Member) api.Export {
	return testserver.Decode[api.Export](member.Send(http.MethodPost, "/exports", nil))
}

func downloadArchive(t *testing.T, member *testserver.Member) []byte {
	response := member.Send(http.MethodGet, createExport(member).DownloadPath, nil)
	require.Equal(t, http.StatusOK, response.Status)
	return response.Body
}

func readArchiveFile(t *testing.T, content []byte, name string) []byte {
	reader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	file, err := fs.ReadFile(reader, name)
	require.NoError(t, err)
	return file
}

func TestCSVKeepsTextIntactAndInert(t *testing.T) {
	t.Parallel()
	const notes = "<loud> café, \"bad\" & 🥄\nsecond line"
	member := testserver.New(t).SignIn(memberEmail)
	task := testserver.BuildTask("a", "=1+1", baseTime)
	task["data"].(map[string]any)["notes"] = notes
	member.Sync(nil, task)
	rows, err := csv.NewReader(bytes.NewReader(readArchiveFile(t, downloadArchive(t, member), "csv/task.csv"))).ReadAll()
	require.NoError(t, err)
	require.Len(t, rows, 2)
	assert.Subset(t, rows[1], []string{notes, "'=1+1"})
}

func TestArchiveOmitsOtherMembersRecords(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignIn(contactEmail).Sync(nil, testserver.BuildTask("a", "Private title", baseTime))
	assert.NotContains(t, string(readArchiveFile(t, downloadArchive(t, server.SignIn(memberEmail)), "evenkeel.json")), "Private title")
}

func TestOnlyTheOwnerDownloadsAnExport(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	path := createExport(server.SignIn(memberEmail)).DownloadPath
	server.SignIn(contactEmail).Send(http.MethodGet, path, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestExportIsDeletedAfter24Hours(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.SignIn(memberEmail)
	path := createExport(member).DownloadPath
	require.Len(t, server.ObjectStore.ListKeys(), 1)
	server.Advance(day)
	assert.Empty(t, server.ObjectStore.ListKeys())
	member.Send(http.MethodGet, path, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestExportDoesNotDependOnTheObjectStore(t *testing.T) {
	t.Parallel()
	for name, configure := range map[string]func(*app.Options){
		"not configured": func(options *app.Options) { options.ObjectStore = nil },
		"unreachable":    func(options *app.Options) { options.ObjectStore = &unreachableStore{} },
		"unreadable":     func(options *app.Options) { options.ObjectStore = &unreadableStore{} },
	} {
		t.Run(name, func(t *testing.T) {
			member := testserver.New(t, configure).SignIn(memberEmail)
			member.Sync(nil, testserver.BuildTask("a", "Water the ferns", baseTime))
			assert.Contains(t, string(readArchiveFile(t, downloadArchive(t, member), "evenkeel.json")), "Water the ferns")
		})
	}
}
