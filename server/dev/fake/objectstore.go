package fake

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"strings"

	"tercet/internal/media"
)

const contentTypeSuffix = ".content-type"

// ObjectStore keeps each object as a file under Directory, with its content type in a second file.
type ObjectStore struct {
	Directory string
}

// OpenObject implements media.ObjectStore.
func (s ObjectStore) OpenObject(_ context.Context, key string) (media.Object, error) {
	path, err := s.resolvePath(key)
	if err != nil {
		return media.Object{}, err
	}
	contentType, err := os.ReadFile(path + contentTypeSuffix)
	if err != nil {
		return media.Object{}, err
	}
	info, err := os.Stat(path)
	if err != nil {
		return media.Object{}, err
	}
	file, err := os.Open(path)
	if err != nil {
		return media.Object{}, err
	}
	return media.Object{ReadSeekCloser: file, ContentType: string(contentType), ModifiedAt: info.ModTime()}, nil
}

// PutObject implements media.ObjectStore.
func (s ObjectStore) PutObject(_ context.Context, key, contentType string, content io.Reader, _ int64) error {
	path, err := s.resolvePath(key)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	if err := writeFileAtomically(path+contentTypeSuffix, strings.NewReader(contentType)); err != nil {
		return err
	}
	return writeFileAtomically(path, content)
}

// DeleteObject implements media.ObjectStore.
func (s ObjectStore) DeleteObject(_ context.Context, key string) error {
	path, err := s.resolvePath(key)
	if err != nil {
		return err
	}
	return errors.Join(os.RemoveAll(path), os.RemoveAll(path+contentTypeSuffix))
}

func (s ObjectStore) resolvePath(key string) (string, error) {
	relativePath, err := filepath.Localize(key)
	return filepath.Join(s.Directory, relativePath), err
}

// writeFileAtomically keeps dev servers that share the directory from reading a partial file.
func writeFileAtomically(path string, content io.Reader) error {
	file, err := os.CreateTemp(filepath.Dir(path), "upload-*")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	_, err = io.Copy(file, content)
	if err := errors.Join(err, file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), path)
}
