//go:build integration

package faulttest_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/minio/minio-go/v7"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// restoreDatabase copies the database "postgres" to "restored" with the commands of docs/operations.md.
func restoreDatabase(database *cluster) {
	database.runTool("pg_dump", "--format=custom", "--file=tercet.dump", "postgres")
	database.runTool("createdb", "restored")
	database.runTool("pg_restore", "--single-transaction", "--no-owner", "--dbname=restored", "tercet.dump")
}

func copyBucket(t *testing.T, source, destination minioServer) {
	t.Helper()
	for listed := range source.client.ListObjects(t.Context(), bucketName, minio.ListObjectsOptions{Recursive: true}) {
		require.NoError(t, listed.Err)
		object, err := source.client.GetObject(t.Context(), bucketName, listed.Key, minio.GetObjectOptions{})
		require.NoError(t, err)
		info, err := object.Stat()
		require.NoError(t, err)
		_, err = destination.client.PutObject(t.Context(), bucketName, info.Key, object, info.Size, minio.PutObjectOptions{ContentType: info.ContentType})
		require.NoError(t, errors.Join(err, object.Close()))
	}
}

func signInAfterRestore(t *testing.T, restored *apitest.Server, member *apitest.Member) apitest.Header {
	t.Helper()
	require.NoError(t, restored.Database.FinishRestore(t.Context()))
	credentials := api.Credentials{Email: member.User.Email, Password: apitest.Password}
	return apitest.WithAccessToken(apitest.Decode[api.AuthSession](restored.Send(http.MethodPost, "/auth/session", credentials)).AccessToken)
}

func TestRestoredBackupServesTheSameData(t *testing.T) {
	t.Parallel()
	database := startCluster(t)
	original := database.startServer("postgres")
	seedAccount(t, original)
	member := original.CreateMember()

	restoreDatabase(database)

	restored := database.startServer("restored")
	tables := listTables(t, original.Database)
	assert.Equal(t, hashTables(t, original.Database, tables), hashTables(t, restored.Database, tables))
	authorization := signInAfterRestore(t, restored, member)
	response := restored.Send(http.MethodPost, "/journal", newJournalEntry(restored.Clock.Now()), authorization)
	assert.Equal(t, member.User.Revision+1, apitest.Decode[api.JournalEntry](response).Revision)
}

func TestRestoredBucketServesTheSamePhoto(t *testing.T) {
	t.Parallel()
	database, originalStore, restoredStore := startCluster(t), startMinio(t), startMinio(t)
	owner := createPhoto(database.startServer("postgres", withBucket(t, originalStore))).owner
	expected := owner.Send(http.MethodGet, apitest.Get[api.PhotoPage](owner, "/photos").Items[0].Image.URL, nil)

	restoreDatabase(database)
	copyBucket(t, originalStore, restoredStore)
	originalStore.killProcess()

	restored := database.startServer("restored", withBucket(t, restoredStore))
	photos := apitest.Decode[api.PhotoPage](restored.Send(http.MethodGet, "/photos", nil, signInAfterRestore(t, restored, owner)))
	actual := restored.Send(http.MethodGet, photos.Items[0].Image.URL, nil)
	actual.RequireStatus(http.StatusOK)
	assert.Equal(t, expected.Body, actual.Body)
	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
}
