// Package media stores uploads and gives access to stored objects through short-lived signed URLs.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"time"

	"tercet/internal/api"
	"tercet/internal/problem"
	"tercet/internal/record"
	"tercet/internal/token"
)

const (
	objectAudience = "object"
	// uploadURLPeriod is how long an upload keeps the same URL, and also its shortest lifetime.
	uploadURLPeriod = 30 * time.Minute
)

// ErrStoreUnavailable is the error for a request that the object store failed.
var ErrStoreUnavailable = problem.New(api.ProblemCodeUnavailable, "the object store is unreachable")

// Object is an open stored object.
type Object struct {
	io.ReadSeekCloser
	ContentType string
	ModifiedAt  time.Time
}

// ObjectStore holds files under slash-separated keys.
type ObjectStore interface {
	// OpenObject returns an error that wraps fs.ErrNotExist for an unknown key.
	OpenObject(ctx context.Context, key string) (Object, error)
	PutObject(ctx context.Context, key, contentType string, content io.Reader, sizeBytes int64) error
	// DeleteObject succeeds for an unknown key.
	DeleteObject(ctx context.Context, key string) error
}

// Service holds the dependencies of the media operations.
type Service struct {
	Store   *record.Store
	Objects ObjectStore
	Signer  *token.Signer
}

// ComputeURLExpiry returns the expiry for the URL of an upload, which changes only once per period.
func (s *Service) ComputeURLExpiry() time.Time {
	return s.Store.Now().UTC().Truncate(uploadURLPeriod).Add(2 * uploadURLPeriod)
}

// SignURL returns the path that serves the object at key until expiresAt.
func (s *Service) SignURL(key string, expiresAt time.Time) (string, error) {
	signed, err := s.Signer.Sign(token.Claims{Audience: objectAudience, Subject: key, ExpiresAt: expiresAt})
	if err != nil {
		return "", err
	}
	return path.Join("/objects", signed, path.Base(key)), nil
}

// OpenSignedObject opens the object that the token of a signed URL names.
func (s *Service) OpenSignedObject(ctx context.Context, signed string) (Object, error) {
	claims, err := s.Signer.Verify(signed, objectAudience)
	if err != nil {
		return Object{}, problem.New(api.ProblemCodeForbidden, "the signed URL is invalid or expired")
	}
	object, err := s.Objects.OpenObject(ctx, claims.Subject)
	if errors.Is(err, fs.ErrNotExist) {
		return Object{}, problem.ErrNotFound
	}
	if err != nil {
		return Object{}, fmt.Errorf("open object %s: %w: %w", claims.Subject, ErrStoreUnavailable, err)
	}
	return object, nil
}
