package s3_test

import (
	"context"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
	"github.com/stretchr/testify/require"

	"tercet/internal/adapter/s3"
	"tercet/internal/apitest"
)

// openTestStore creates a bucket that ends with the test on the S3 server at host.
func openTestStore(t *testing.T, host, accessKeyID, secretAccessKey string) *s3.ObjectStore {
	t.Helper()
	client, err := minio.New(host, &minio.Options{Creds: credentials.NewStaticV4(accessKeyID, secretAccessKey, "")})
	require.NoError(t, err)
	bucket := "tercet-test-" + uuid.NewString()
	require.NoError(t, client.MakeBucket(t.Context(), bucket, minio.MakeBucketOptions{}))
	t.Cleanup(func() {
		ctx := context.Background()
		for object := range client.ListObjects(ctx, bucket, minio.ListObjectsOptions{Recursive: true}) {
			require.NoError(t, client.RemoveObject(ctx, bucket, object.Key, minio.RemoveObjectOptions{}))
		}
		require.NoError(t, client.RemoveBucket(ctx, bucket))
	})
	t.Setenv("S3_ENDPOINT", "http://"+host)
	t.Setenv("S3_BUCKET", bucket)
	t.Setenv("S3_ACCESS_KEY_ID", accessKeyID)
	t.Setenv("S3_SECRET_ACCESS_KEY", secretAccessKey)
	store, err := s3.NewObjectStoreFromEnvironment()
	require.NoError(t, err)
	return store
}

func TestObjectStoreContractOnASimulator(t *testing.T) {
	server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
	t.Cleanup(server.Close)

	apitest.RunObjectStoreTests(t, openTestStore(t, server.Listener.Addr().String(), "test", "test"))
}
