package s3_test

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/adapter/s3"
)

func openTestStore(t *testing.T) *s3.ObjectStore {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("tercet"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	t.Setenv("S3_ENDPOINT", server.URL)
	t.Setenv("S3_BUCKET", "tercet")
	t.Setenv("S3_ACCESS_KEY_ID", "test")
	t.Setenv("S3_SECRET_ACCESS_KEY", "test")
	store, err := s3.NewObjectStoreFromEnvironment()
	require.NoError(t, err)
	return store
}

func TestStoredObjectCanBeReadFromAnOffset(t *testing.T) {
	store := openTestStore(t)
	require.NoError(t, store.PutObject(t.Context(), "audio/track.m4a", "audio/mp4", strings.NewReader("0123456789"), 10))

	object, err := store.OpenObject(t.Context(), "audio/track.m4a")
	require.NoError(t, err)
	defer object.Close()
	_, err = object.Seek(6, io.SeekStart)
	require.NoError(t, err)
	actual, err := io.ReadAll(object)

	require.NoError(t, err)
	assert.Equal(t, "6789", string(actual))
	assert.Equal(t, "audio/mp4", object.ContentType)
}

func TestUnknownKeyDoesNotExist(t *testing.T) {
	_, err := openTestStore(t).OpenObject(t.Context(), "audio/unknown.m4a")

	require.ErrorIs(t, err, fs.ErrNotExist)
}
