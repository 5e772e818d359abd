// Package photo keeps the timeline of a member's progress photos, which only that member sees.
package photo

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/tier"
)

// Save adds an uploaded photo to the timeline, or edits the date and pose of a stored one.
func Save(ctx context.Context, uploads *media.Service, owner member.Member, input api.PhotoInput) (api.Photo, error) {
	return record.Write(ctx, uploads.Store, owner, nil, func(tx *record.Tx) (api.Photo, error) {
		if err := tx.CheckDate(input.TakenOn); err != nil {
			return api.Photo{}, err
		}
		rowCount, err := tx.UpdatePhoto(ctx, db.UpdatePhotoParams{
			ID: input.ID, UserID: owner.ID, TakenOn: input.TakenOn, Pose: string(input.Pose),
		})
		if err == nil && rowCount == 0 {
			err = createPhoto(ctx, tx, input)
		}
		if err != nil {
			return api.Photo{}, fmt.Errorf("save photo %s: %w", input.ID, err)
		}
		return Get(ctx, tx.Queries, uploads, owner, input.ID)
	})
}

// Get returns one of owner's photos.
func Get(ctx context.Context, queries *db.Queries, uploads *media.Service, owner member.Member, photoID uuid.UUID) (api.Photo, error) {
	row, err := queries.GetPhoto(ctx, db.GetPhotoParams{ID: photoID, UserID: owner.ID})
	if err != nil {
		return api.Photo{}, fmt.Errorf("get photo %s: %w", photoID, err)
	}
	return toPhoto(uploads, db.ListPhotosRow(row))
}

// List returns one page of owner's timeline. A nil pose selects every pose.
func List(ctx context.Context, uploads *media.Service, owner member.Member, pose *api.Pose, page keyset.Page) (api.PhotoPage, error) {
	rows, err := uploads.Store.ListPhotos(ctx, db.ListPhotosParams{
		UserID: owner.ID, Pose: (*string)(pose), BeforeDate: calendar.DateOf(page.Before.Time), BeforeID: page.Before.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return api.PhotoPage{}, fmt.Errorf("list photos: %w", err)
	}
	rows, nextCursor, err := keyset.TrimRows(page, rows, func(row db.ListPhotosRow) keyset.Position {
		return keyset.Position{Time: row.Photo.TakenOn.Time(), ID: row.Photo.ID}
	})
	if err != nil {
		return api.PhotoPage{}, err
	}
	photos, err := convert.TrySlice(rows, func(row db.ListPhotosRow) (api.Photo, error) { return toPhoto(uploads, row) })
	return api.PhotoPage{Items: photos, NextCursor: nextCursor}, err
}

// Delete removes one of owner's photos. A job then removes its objects.
func Delete(ctx context.Context, store *record.Store, owner member.Member, photoID uuid.UUID) error {
	return store.RunTransaction(ctx, func(queries *db.Queries) error {
		storageKey, err := queries.DeletePhoto(ctx, db.DeletePhotoParams{ID: photoID, UserID: owner.ID})
		if err != nil {
			return fmt.Errorf("delete photo %s: %w", photoID, err)
		}
		return queries.DiscardUpload(ctx, storageKey)
	})
}

func createPhoto(ctx context.Context, tx *record.Tx, input api.PhotoInput) error {
	if err := tier.RequireFeature(tx.Member.Tier, api.FeatureProgressPhotos); err != nil {
		return err
	}
	if err := media.AttachUpload(ctx, tx.Queries, tx.Member.ID, api.MediaPurposeProgressPhoto, input.StorageKey); err != nil {
		return err
	}
	return tx.CreatePhoto(ctx, db.CreatePhotoParams{
		ID: input.ID, UserID: tx.Member.ID, TakenOn: input.TakenOn, Pose: string(input.Pose), StorageKey: input.StorageKey,
	})
}

func toPhoto(uploads *media.Service, row db.ListPhotosRow) (api.Photo, error) {
	signed, err := uploads.SignImage(row.Photo.StorageKey, *row.Width, *row.Height)
	return api.Photo{
		ID: row.Photo.ID, TakenOn: row.Photo.TakenOn, Pose: api.Pose(row.Photo.Pose), StorageKey: row.Photo.StorageKey, Image: signed,
	}, err
}
