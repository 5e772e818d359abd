package apitest

import (
	"io"
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/media"
)

// RunObjectStoreTests checks the contract that every media.ObjectStore must meet.
func RunObjectStoreTests(t *testing.T, store media.ObjectStore) {
	putObject := func(t *testing.T, key, content string) {
		require.NoError(t, store.PutObject(t.Context(), key, "audio/mp4", strings.NewReader(content), int64(len(content))))
	}
	openObject := func(t *testing.T, key string) media.Object {
		object, err := store.OpenObject(t.Context(), key)
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, object.Close()) })
		return object
	}
	readObject := func(t *testing.T, key string, offset int64) string {
		object := openObject(t, key)
		_, err := object.Seek(offset, io.SeekStart)
		require.NoError(t, err)
		content, err := io.ReadAll(object)
		require.NoError(t, err)
		return string(content)
	}

	t.Run("reads from an offset", func(t *testing.T) {
		putObject(t, "test/offset", "0123456789")
		assert.Equal(t, "6789", readObject(t, "test/offset", 6))
	})
	t.Run("keeps the content type", func(t *testing.T) {
		putObject(t, "test/type", "content")
		assert.Equal(t, "audio/mp4", openObject(t, "test/type").ContentType)
	})
	t.Run("replaces an object", func(t *testing.T) {
		putObject(t, "test/replaced", "the first content")
		putObject(t, "test/replaced", "second")
		assert.Equal(t, "second", readObject(t, "test/replaced", 0))
	})
	t.Run("reports a deleted object as missing", func(t *testing.T) {
		putObject(t, "test/deleted", "content")
		require.NoError(t, store.DeleteObject(t.Context(), "test/deleted"))
		_, err := store.OpenObject(t.Context(), "test/deleted")
		require.ErrorIs(t, err, fs.ErrNotExist)
	})
	t.Run("deletes an unknown key without an error", func(t *testing.T) {
		require.NoError(t, store.DeleteObject(t.Context(), "unknown/key"))
	})
}
