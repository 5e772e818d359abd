//go:build integration

package faulttest_test

import (
	"os"
	"os/exec"
	"testing"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
	"github.com/stretchr/testify/require"

	"tercet/internal/adapter/s3"
	"tercet/internal/apitest"
	"tercet/internal/app"
)

func startRedis(t *testing.T) *service {
	t.Helper()
	port, dataDirectory := allocatePort(t), t.TempDir()
	return startService(t, "127.0.0.1:"+port, func() *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", dataDirectory)
	})
}

const bucketName, accessKeyID, secretAccessKey = "tercet", "tercet-test", "tercet-test-secret"

// minioServer is a MinIO with one bucket.
type minioServer struct {
	*service
	client *minio.Client
}

func startMinio(t *testing.T) minioServer {
	t.Helper()
	address, dataDirectory := "127.0.0.1:"+allocatePort(t), t.TempDir()
	started := minioServer{service: startService(t, address, func() *exec.Cmd {
		command := exec.Command("minio", "server", "--quiet", "--address", address, dataDirectory)
		command.Env = append(os.Environ(),
			"MINIO_ROOT_USER="+accessKeyID, "MINIO_ROOT_PASSWORD="+secretAccessKey, "MINIO_UPDATE=off", "MINIO_BROWSER=off")
		return command
	})}
	apitest.WaitUntil(t, func() bool {
		var err error
		started.client, err = minio.New(address, &minio.Options{Creds: credentials.NewStaticV4(accessKeyID, secretAccessKey, "")})
		return err == nil && started.client.MakeBucket(t.Context(), bucketName, minio.MakeBucketOptions{}) == nil
	})
	return started
}

func (m minioServer) listSettings() []string {
	return []string{
		"S3_ENDPOINT=http://" + m.address, "S3_BUCKET=" + bucketName, "S3_ACCESS_KEY_ID=" + accessKeyID, "S3_SECRET_ACCESS_KEY=" + secretAccessKey,
	}
}

// withBucket makes a test server store its objects in m.
func withBucket(t *testing.T, m minioServer) apitest.Option {
	t.Helper()
	objects, err := s3.NewObjectStore(s3.Config{
		Endpoint: *m.client.EndpointURL(), Bucket: bucketName, AccessKeyID: accessKeyID, SecretAccessKey: secretAccessKey,
	})
	require.NoError(t, err)
	return func(_ *app.Config, dependencies *app.Dependencies) { dependencies.Objects = objects }
}
