// Package s3 stores objects in a bucket of any server that speaks the S3 protocol.
package s3

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"

	"github.com/caarlos0/env/v11"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"tercet/internal/media"
)

// Config names an existing bucket and the credentials for it.
type Config struct {
	Endpoint        url.URL `env:"S3_ENDPOINT,notEmpty"`
	Region          string  `env:"S3_REGION"`
	Bucket          string  `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string  `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string  `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// ObjectStore implements media.ObjectStore on one bucket.
type ObjectStore struct {
	client *minio.Client
	bucket string
}

// NewObjectStoreFromEnvironment is NewObjectStore with the S3_* variables.
func NewObjectStoreFromEnvironment() (*ObjectStore, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return nil, err
	}
	return NewObjectStore(config)
}

// NewObjectStore validates config. It does not connect.
func NewObjectStore(config Config) (*ObjectStore, error) {
	if config.Endpoint.Scheme != "https" && config.Endpoint.Scheme != "http" {
		return nil, fmt.Errorf("S3_ENDPOINT must start with https:// or http://, got %q", config.Endpoint.Redacted())
	}
	client, err := minio.New(config.Endpoint.Host+config.Endpoint.Path, &minio.Options{
		Creds:  credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure: config.Endpoint.Scheme == "https",
		Region: config.Region,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_ENDPOINT: %w", err)
	}
	return &ObjectStore{client: client, bucket: config.Bucket}, nil
}

// OpenObject reads the object's metadata. Its content is fetched as it is read.
func (s *ObjectStore) OpenObject(ctx context.Context, key string) (media.Object, error) {
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return media.Object{}, err
	}
	info, err := object.Stat()
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		err = fs.ErrNotExist
	}
	if err != nil {
		return media.Object{}, errors.Join(err, object.Close())
	}
	return media.Object{ReadSeekCloser: object, ContentType: info.ContentType, ModifiedAt: info.LastModified}, nil
}

// PutObject creates or replaces the object at key. It sends one request, because a multipart upload
// buffers its parallel parts and leaves them in the bucket when it is interrupted.
func (s *ObjectStore) PutObject(ctx context.Context, key, contentType string, content io.Reader, sizeBytes int64) error {
	_, err := s.client.PutObject(ctx, s.bucket, key, content, sizeBytes, minio.PutObjectOptions{ContentType: contentType, DisableMultipart: true})
	return err
}

// DeleteObject removes the object at key, if there is one.
func (s *ObjectStore) DeleteObject(ctx context.Context, key string) error {
	return s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{})
}
