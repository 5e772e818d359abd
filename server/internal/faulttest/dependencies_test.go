//go:build integration

package faulttest_test

import (
	"os"
	"os/exec"
	"testing"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"tercet/internal/apitest"
)

func startRedis(t *testing.T) *service {
	t.Helper()
	port, dataDirectory := allocatePort(t), t.TempDir()
	return startService(t, "127.0.0.1:"+port, func() *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", dataDirectory)
	})
}

// startMinio returns a MinIO with one empty bucket, and the server's settings for that bucket.
func startMinio(t *testing.T) (*service, map[string]string) {
	t.Helper()
	const bucket, accessKeyID, secretAccessKey = "tercet", "tercet-test", "tercet-test-secret"
	address, dataDirectory := "127.0.0.1:"+allocatePort(t), t.TempDir()
	started := startService(t, address, func() *exec.Cmd {
		command := exec.Command("minio", "server", "--quiet", "--address", address, dataDirectory)
		command.Env = append(os.Environ(),
			"MINIO_ROOT_USER="+accessKeyID, "MINIO_ROOT_PASSWORD="+secretAccessKey, "MINIO_UPDATE=off", "MINIO_BROWSER=off")
		return command
	})
	apitest.WaitUntil(t, func() bool {
		client, err := minio.New(address, &minio.Options{Creds: credentials.NewStaticV4(accessKeyID, secretAccessKey, "")})
		return err == nil && client.MakeBucket(t.Context(), bucket, minio.MakeBucketOptions{}) == nil
	})
	return started, map[string]string{
		"S3_ENDPOINT": "http://" + address, "S3_BUCKET": bucket, "S3_ACCESS_KEY_ID": accessKeyID, "S3_SECRET_ACCESS_KEY": secretAccessKey,
	}
}
