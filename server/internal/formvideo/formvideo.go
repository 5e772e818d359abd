// Package formvideo stores the clips that members send to their coach, and the coach's feedback.
package formvideo

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/coaching"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/tier"
)

// Service holds the dependencies of the form video operations.
type Service struct {
	Store   *record.Store
	Catalog *catalog.Catalog
	Media   *media.Service
}

// Create sends an uploaded clip to owner's coach. A repeated id returns the stored video.
func (s Service) Create(ctx context.Context, owner member.Member, input api.FormVideoInput) (api.FormVideo, error) {
	if err := s.Catalog.CheckExerciseID("exerciseId", input.ExerciseID); err != nil {
		return api.FormVideo{}, err
	}
	key := db.GetFormVideoParams{ID: input.ID, UserID: owner.ID}
	row, err := record.Write(ctx, s.Store, owner, nil, func(tx *record.Tx) (db.FormVideoDetail, error) {
		if stored, err := tx.GetFormVideo(ctx, key); !errors.Is(err, pgx.ErrNoRows) {
			return stored, err
		}
		if err := insertVideo(ctx, tx, input); err != nil {
			return db.FormVideoDetail{}, err
		}
		return tx.GetFormVideo(ctx, key)
	})
	if err != nil {
		return api.FormVideo{}, fmt.Errorf("create form video %s: %w", input.ID, err)
	}
	return s.toFormVideo(row)
}

// Get returns one of owner's videos.
func (s Service) Get(ctx context.Context, owner member.Member, videoID uuid.UUID) (api.FormVideo, error) {
	row, err := s.Store.GetFormVideo(ctx, db.GetFormVideoParams{ID: videoID, UserID: owner.ID})
	if err != nil {
		return api.FormVideo{}, fmt.Errorf("get form video %s: %w", videoID, err)
	}
	return s.toFormVideo(row)
}

// List returns one page of the videos of ownerID, newest first.
func (s Service) List(ctx context.Context, ownerID uuid.UUID, page keyset.Page) (api.FormVideoPage, error) {
	rows, nextCursor, err := keyset.ListOwnedRows(ctx, s.Store.ListFormVideos, ownerID, page, func(row db.FormVideoDetail) keyset.Position {
		return keyset.Position{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return api.FormVideoPage{}, err
	}
	videos, err := convert.TrySlice(rows, s.toFormVideo)
	return api.FormVideoPage{Items: videos, NextCursor: nextCursor}, err
}

// Delete removes one of owner's videos. A job then removes its object.
func (s Service) Delete(ctx context.Context, owner member.Member, videoID uuid.UUID) error {
	return record.WriteWithoutResult(ctx, s.Store, owner, nil, func(tx *record.Tx) error {
		storageKey, err := tx.DeleteFormVideo(ctx, db.DeleteFormVideoParams{ID: videoID, UserID: owner.ID})
		if err != nil {
			return fmt.Errorf("delete form video %s: %w", videoID, err)
		}
		if _, err := coaching.SignalCoach(ctx, tx); err != nil {
			return err
		}
		if err := notification.DeleteForTarget(ctx, tx, owner.ID, videoID.String()); err != nil {
			return err
		}
		return tx.DiscardUpload(ctx, storageKey)
	})
}

func insertVideo(ctx context.Context, tx *record.Tx, input api.FormVideoInput) error {
	if err := tier.RequireFeature(tx.Member.Tier, api.FeatureFormVideos); err != nil {
		return err
	}
	if err := media.AttachUpload(ctx, tx.Queries, tx.Member.ID, api.MediaPurposeFormVideo, input.StorageKey); err != nil {
		return err
	}
	if _, err := coaching.SignalCoach(ctx, tx); err != nil {
		return err
	}
	return tx.CreateFormVideo(ctx, db.CreateFormVideoParams{
		ID:         input.ID,
		UserID:     tx.Member.ID,
		ExerciseID: input.ExerciseID,
		Question:   convert.OmitZero(strings.TrimSpace(convert.ValueOrZero(input.Question))),
		StorageKey: input.StorageKey,
		CreatedAt:  tx.Now,
	})
}

func (s Service) getExerciseName(row db.FormVideoDetail) string {
	return cmp.Or(convert.ValueOrZero(row.CustomName), s.Catalog.GetExerciseName(row.ExerciseID))
}

func (s Service) toFormVideo(row db.FormVideoDetail) (api.FormVideo, error) {
	expiresAt := s.Media.ComputeURLExpiry()
	signedURL, err := s.Media.SignURL(row.StorageKey, expiresAt)
	video := api.FormVideo{
		ID:           row.ID,
		Member:       api.Author{ID: row.UserID, DisplayName: row.DisplayName},
		ExerciseID:   row.ExerciseID,
		ExerciseName: s.getExerciseName(row),
		Question:     row.Question,
		Status:       api.FormVideoStatusPending,
		URL:          signedURL,
		ExpiresAt:    expiresAt,
		DurationSec:  convert.ValueOrZero(row.DurationSec),
		CreatedAt:    row.CreatedAt,
		Feedback:     row.Feedback,
		ReviewedAt:   row.ReviewedAt,
		ReviewerName: row.ReviewerName,
	}
	if row.ReviewedAt != nil {
		video.Status = api.FormVideoStatusReviewed
	}
	return video, err
}
