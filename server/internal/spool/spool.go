// Package spool keeps large request and response bodies on disk instead of in memory.
package spool

import (
	"errors"
	"fmt"
	"io"
	"os"

	"tercet/internal/api"
	"tercet/internal/problem"
)

// File is a temporary file without a name, so not even a crash leaves a member's data behind.
type File struct{ *os.File }

// Create returns an empty file.
func Create() (File, error) {
	file, err := os.CreateTemp("", "tercet-spool-*")
	if err != nil {
		return File{}, fmt.Errorf("create spool file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return File{}, errors.Join(fmt.Errorf("unlink spool file: %w", err), file.Close())
	}
	return File{file}, nil
}

// ReceiveUpload copies upload to the file, and returns a fileTooLarge problem past maxBytes.
func (f File) ReceiveUpload(upload io.Reader, maxBytes int64) (sizeBytes int64, err error) {
	sizeBytes, err = io.Copy(f.File, io.LimitReader(upload, maxBytes+1))
	if err != nil {
		return 0, fmt.Errorf("spool upload: %w: %w", problem.ErrIncompleteBody, err)
	}
	if sizeBytes > maxBytes {
		return 0, problem.New(api.ProblemCodeFileTooLarge, "file must have at most %d bytes", maxBytes)
	}
	return sizeBytes, nil
}
