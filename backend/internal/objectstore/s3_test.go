package objectstore_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/objectstore"
)

const (
	bucketName = "archives"
	objectKey  = "member-1/archive.zip"
)

func createStore(t *testing.T, endpoint string) *objectstore.S3Store {
	store, err := objectstore.NewS3Store(objectstore.Settings{
		Endpoint: endpoint, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "ACCESS", SecretAccessKey: "secret",
	})
	require.NoError(t, err)
	return store
}

// startS3Server returns a store for an in-process S3 server with an empty bucket, and that server's storage.
func startS3Server(t *testing.T) (*objectstore.S3Store, *s3mem.Backend) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return createStore(t, server.URL), backend
}

func putText(t *testing.T, store *objectstore.S3Store, key, text string) {
	require.NoError(t, store.Put(t.Context(), key, strings.NewReader(text)))
}

func listKeys(t *testing.T, backend *s3mem.Backend) []string {
	objects, err := backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}

func TestGetReturnsTheLatestContent(t *testing.T) {
	store, _ := startS3Server(t)
	putText(t, store, objectKey, "first")
	putText(t, store, objectKey, "second\x00\xff")
	reader, err := store.Get(t.Context(), objectKey)
	require.NoError(t, err)
	defer reader.Close()
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, "second\x00\xff", string(content))
}

func TestGetOfAMissingKeyIsNotFound(t *testing.T) {
	store, _ := startS3Server(t)
	_, err := store.Get(t.Context(), objectKey)
	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestMissingBucketIsNotReportedAsAMissingKey(t *testing.T) {
	store, backend := startS3Server(t)
	require.NoError(t, backend.DeleteBucket(bucketName))
	_, err := store.Get(t.Context(), objectKey)
	assert.ErrorContains(t, err, "NoSuchBucket")
	assert.NotErrorIs(t, err, objectstore.ErrNotFound)
}

func TestDeleteIsIdempotent(t *testing.T) {
	store, backend := startS3Server(t)
	putText(t, store, objectKey, "content")
	require.NoError(t, store.Delete(t.Context(), objectKey))
	require.NoError(t, store.Delete(t.Context(), objectKey))
	assert.Empty(t, listKeys(t, backend))
}

func TestDeleteByPrefixKeepsOtherKeys(t *testing.T) {
	store, backend := startS3Server(t)
	for _, key := range []string{"member-1/a", "member-1/nested/b", "member-10/a"} {
		putText(t, store, key, "content")
	}
	require.NoError(t, store.DeleteByPrefix(t.Context(), "member-1/"))
	assert.Equal(t, []string{"member-10/a"}, listKeys(t, backend))
}

func TestDeleteByPrefixReadsEveryPage(t *testing.T) {
	store, backend := startS3Server(t)
	for index := range gofakes3.DefaultMaxBucketKeys + 1 {
		putText(t, store, fmt.Sprintf("member-1/%d", index), "content")
	}
	require.NoError(t, store.DeleteByPrefix(t.Context(), "member-1/"))
	assert.Empty(t, listKeys(t, backend))
}

func TestDeleteByPrefixRejectsAnEmptyPrefix(t *testing.T) {
	store, backend := startS3Server(t)
	putText(t, store, objectKey, "content")
	assert.ErrorContains(t, store.DeleteByPrefix(t.Context(), ""), "prefix")
	assert.Equal(t, []string{objectKey}, listKeys(t, backend))
}

func TestRequestIsSignedWithTheConfiguredCredentials(t *testing.T) {
	t.Setenv("AWS_ACCESS_KEY_ID", "OTHER")
	server := apitest.StartServer(t, apitest.Response{StatusCode: http.StatusOK})
	putText(t, createStore(t, server.URL), objectKey, "content")
	assert.Contains(t, server.GetLastRequest(t).Header.Get("Authorization"), "AWS4-HMAC-SHA256 Credential=ACCESS/")
}

func TestRefusalErrorsOmitTheKey(t *testing.T) {
	server := apitest.StartServer(t, apitest.Response{
		StatusCode: http.StatusForbidden,
		Body:       "<Error><Code>AccessDenied</Code><Message>No access to " + objectKey + "</Message></Error>",
	})
	store := createStore(t, server.URL)
	_, getError := store.Get(t.Context(), objectKey)
	for _, err := range []error{
		getError,
		store.Put(t.Context(), objectKey, strings.NewReader("content")),
		store.Delete(t.Context(), objectKey),
		store.DeleteByPrefix(t.Context(), objectKey),
	} {
		require.ErrorContains(t, err, "AccessDenied")
		assert.NotContains(t, err.Error(), objectKey)
	}
}

func TestConnectionErrorOmitsTheKey(t *testing.T) {
	server := apitest.StartServer(t, apitest.Response{StatusCode: http.StatusOK})
	server.Close()
	err := createStore(t, server.URL).Delete(t.Context(), objectKey)
	require.ErrorContains(t, err, "DeleteObject")
	assert.NotContains(t, err.Error(), objectKey)
}

func TestDefaultsConfigureNoStore(t *testing.T) {
	settings, err := env.ParseAsWithOptions[objectstore.Settings](env.Options{Environment: map[string]string{}})
	require.NoError(t, err)
	assert.False(t, settings.IsConfigured())
}

func TestPartialSettingsNameTheMissingOnes(t *testing.T) {
	settings := objectstore.Settings{Region: "us-east-1", Bucket: bucketName, AccessKeyID: "ACCESS"}
	require.True(t, settings.IsConfigured())
	_, err := objectstore.NewS3Store(settings)
	assert.ErrorContains(t, err, "S3_ENDPOINT")
	assert.ErrorContains(t, err, "S3_SECRET_ACCESS_KEY")
}
