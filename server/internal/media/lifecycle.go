package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
)

// attachTimeout is how long an upload is kept while nothing refers to it.
const attachTimeout = 24 * time.Hour

// AttachUpload keeps an upload for the record that the transaction of queries creates. A storageKey
// of another member or purpose, or one that is already attached, is problem.ErrNotFound.
func AttachUpload(ctx context.Context, queries *db.Queries, ownerID uuid.UUID, purpose api.MediaPurpose, storageKey string) error {
	return problem.RequireRows(queries.AttachUpload(ctx, db.AttachUploadParams{
		StorageKey: storageKey, UserID: &ownerID, Purpose: string(purpose),
	}))
}

// ListRemovableUploads discards the abandoned uploads, and returns the keys of all discarded ones.
func (s *Service) ListRemovableUploads(ctx context.Context) ([]string, error) {
	if err := s.Store.DiscardAbandonedUploads(ctx, s.Store.Now().Add(-attachTimeout)); err != nil {
		return nil, fmt.Errorf("discard abandoned uploads: %w", err)
	}
	return s.Store.ListDiscardedUploads(ctx)
}

// RemoveUpload deletes the objects of a discarded upload, and then its row.
func (s *Service) RemoveUpload(ctx context.Context, storageKey string) error {
	for _, key := range []string{storageKey, getThumbnailKey(storageKey)} {
		if err := s.Objects.DeleteObject(ctx, key); err != nil {
			return fmt.Errorf("delete object %s: %w", key, err)
		}
	}
	return s.Store.DeleteUpload(ctx, storageKey)
}
