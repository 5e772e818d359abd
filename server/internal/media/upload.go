package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/ratelimit"
	"tercet/internal/spool"
	"tercet/internal/tier"
)

const (
	maxPhotoBytes = 10 << 20
	// MaxVideoBytes is the size of the largest file of any purpose.
	MaxVideoBytes = 100 << 20
)

var uploadLimit = ratelimit.Limit{Name: "uploads per member", MaxAttemptCount: 120, Window: time.Hour}

var featureByPurpose = map[api.MediaPurpose]api.Feature{
	api.MediaPurposeProgressPhoto: api.FeatureProgressPhotos,
	api.MediaPurposeFormVideo:     api.FeatureFormVideos,
}

// Upload is a file as a client sends it.
type Upload struct {
	Purpose api.MediaPurpose
	// DeclaredType is the media type that the client gave the file. It may be empty.
	DeclaredType   string
	Content        io.Reader
	IdempotencyKey *string
}

// sanitizedFile is a checked upload without its metadata.
type sanitizedFile struct {
	format  fileFormat
	content *io.SectionReader
	// thumbnail, width and height are nil for a video, and durationSec for a photo.
	thumbnail                  *io.SectionReader
	width, height, durationSec *int
}

// SaveUpload spools upload to disk, checks it, removes its metadata and stores it.
func (s *Service) SaveUpload(ctx context.Context, owner member.Member, upload Upload) (api.Media, error) {
	if stored, err := s.getEarlierUpload(ctx, owner, upload); !errors.Is(err, pgx.ErrNoRows) {
		return stored, err
	}
	if feature, isPaid := featureByPurpose[upload.Purpose]; isPaid {
		if err := tier.RequireFeature(owner.Tier, feature); err != nil {
			return api.Media{}, err
		}
	}
	if err := uploadLimit.CountAttempt(ctx, s.Store, owner.ID.String()); err != nil {
		return api.Media{}, err
	}
	file, err := spool.Create()
	if err != nil {
		return api.Media{}, err
	}
	defer file.Close()

	sanitized, err := sanitizeUpload(ctx, file, upload)
	if err != nil {
		return api.Media{}, err
	}
	return s.storeFile(ctx, owner, upload, sanitized)
}

func sanitizeUpload(ctx context.Context, spoolFile spool.File, upload Upload) (sanitizedFile, error) {
	isVideo := upload.Purpose == api.MediaPurposeFormVideo
	maxBytes := int64(maxPhotoBytes)
	if isVideo {
		maxBytes = MaxVideoBytes
	}
	sizeBytes, err := spoolFile.ReceiveUpload(upload.Content, maxBytes)
	if err != nil {
		return sanitizedFile{}, err
	}
	format, err := checkFormat(spoolFile, upload.DeclaredType, isVideo)
	if err != nil {
		return sanitizedFile{}, err
	}
	if isVideo {
		return sanitizeVideo(spoolFile.File, sizeBytes, format)
	}
	return sanitizeImage(ctx, spoolFile, sizeBytes)
}

func (s *Service) storeFile(ctx context.Context, owner member.Member, upload Upload, file sanitizedFile) (api.Media, error) {
	storageKey := "uploads/" + uuid.NewString() + file.format.extension
	err := s.Store.CreateUpload(ctx, db.CreateUploadParams{
		StorageKey:     storageKey,
		UserID:         &owner.ID,
		Purpose:        string(upload.Purpose),
		IdempotencyKey: upload.IdempotencyKey,
		ContentType:    file.format.contentType,
		SizeBytes:      file.content.Size(),
		Width:          file.width,
		Height:         file.height,
		DurationSec:    file.durationSec,
		CreatedAt:      s.Store.Now(),
	})
	if err != nil {
		return api.Media{}, fmt.Errorf("create upload %s: %w", storageKey, err)
	}
	for key, content := range map[string]*io.SectionReader{storageKey: file.content, getThumbnailKey(storageKey): file.thumbnail} {
		if content == nil {
			continue
		}
		if err := s.Objects.PutObject(ctx, key, file.format.contentType, content, content.Size()); err != nil {
			return api.Media{}, fmt.Errorf("put object %s: %w: %w", key, ErrStoreUnavailable, err)
		}
	}
	row, err := s.Store.CompleteUpload(ctx, storageKey)
	if postgres.IsUniqueViolation(err) {
		// A concurrent request with the same idempotency key finished first. This copy expires unattached.
		return s.getEarlierUpload(ctx, owner, upload)
	}
	return toMedia(row), err
}

func (s *Service) getEarlierUpload(ctx context.Context, owner member.Member, upload Upload) (api.Media, error) {
	row, err := s.Store.GetUploadByIdempotencyKey(ctx, db.GetUploadByIdempotencyKeyParams{
		UserID: &owner.ID, Purpose: string(upload.Purpose), IdempotencyKey: upload.IdempotencyKey,
	})
	return toMedia(row), err
}

func toMedia(row db.Upload) api.Media {
	return api.Media{
		StorageKey:  row.StorageKey,
		ContentType: row.ContentType,
		SizeBytes:   row.SizeBytes,
		Width:       row.Width,
		Height:      row.Height,
		DurationSec: row.DurationSec,
	}
}
