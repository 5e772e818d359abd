// Package community stores the feed that all members share, and their reports and blocks.
package community

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
)

var postLimit = ratelimit.Limit{Name: "posts per member", MaxAttemptCount: 30, Window: time.Hour}

// CreatePost publishes a post. A repeated id returns the stored post and uses none of the limit.
func CreatePost(ctx context.Context, uploads *media.Service, author member.Member, input api.PostInput) (api.Post, error) {
	if err := problem.CheckNotBlank("body", input.Body); err != nil {
		return api.Post{}, err
	}
	stored, err := uploads.Store.GetOwnPost(ctx, db.GetOwnPostParams{ID: input.ID, UserID: author.ID})
	if errors.Is(err, pgx.ErrNoRows) {
		stored, err = insertPost(ctx, uploads.Store, author, input)
	}
	if err != nil {
		return api.Post{}, fmt.Errorf("create post %s: %w", input.ID, err)
	}
	if stored.IsDeleted {
		return api.Post{}, record.ErrDeleted
	}
	return loadPost(ctx, uploads, author, input.ID)
}

// DeletePost removes one of author's posts with its photo, comments and likes. Deleting it again succeeds.
func DeletePost(ctx context.Context, store *record.Store, author member.Member, postID uuid.UUID) error {
	return store.RunTransaction(ctx, func(queries *db.Queries) error {
		stored, err := queries.GetOwnPost(ctx, db.GetOwnPostParams{ID: postID, UserID: author.ID})
		if err == nil && stored.PhotoKey != nil {
			err = queries.DiscardUpload(ctx, *stored.PhotoKey)
		}
		if err != nil {
			return fmt.Errorf("delete post %s: %w", postID, err)
		}
		return queries.DeletePost(ctx, postID)
	})
}

// authorizePublishing requires that author has accepted the guidelines and is within limit.
func authorizePublishing(ctx context.Context, store *record.Store, author member.Member, limit ratelimit.Limit) error {
	user, err := store.GetUser(ctx, author.ID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", author.ID, err)
	}
	if !user.HasAcceptedGuidelines {
		return problem.New(api.ProblemCodeGuidelinesNotAccepted, "hasAcceptedGuidelines must be true before publishing")
	}
	return limit.CountAttempt(ctx, store, author.ID.String())
}

func insertPost(ctx context.Context, store *record.Store, author member.Member, input api.PostInput) (db.Post, error) {
	if err := authorizePublishing(ctx, store, author, postLimit); err != nil {
		return db.Post{}, err
	}
	params := db.CreatePostParams{
		ID: input.ID, UserID: author.ID, Body: input.Body, PhotoKey: input.PhotoKey, BadgeType: (*string)(input.BadgeType), CreatedAt: store.Now(),
	}
	if input.BadgeType != nil {
		if _, err := store.GetBadge(ctx, db.GetBadgeParams{UserID: author.ID, Type: *params.BadgeType}); err != nil {
			return db.Post{}, fmt.Errorf("get badge %s: %w", *input.BadgeType, err)
		}
	}
	if input.WorkoutID != nil {
		totals, err := store.GetWorkoutTotals(ctx, db.GetWorkoutTotalsParams{ID: *input.WorkoutID, UserID: author.ID})
		if err != nil {
			return db.Post{}, fmt.Errorf("get workout %s: %w", input.WorkoutID, err)
		}
		params.Workout = toSharedWorkout(totals)
	}
	err := store.RunTransaction(ctx, func(queries *db.Queries) error {
		if rowCount, err := queries.CreatePost(ctx, params); err != nil || rowCount == 0 || input.PhotoKey == nil {
			return err
		}
		return media.AttachUpload(ctx, queries, author.ID, api.MediaPurposePostPhoto, *input.PhotoKey)
	})
	if isPhotoInUse := postgres.IsUniqueViolation(err); isPhotoInUse {
		return db.Post{}, problem.ErrNotFound
	}
	if err != nil {
		return db.Post{}, err
	}
	return store.GetOwnPost(ctx, db.GetOwnPostParams{ID: input.ID, UserID: author.ID})
}

func toSharedWorkout(row db.GetWorkoutTotalsRow) *api.SharedWorkout {
	shared := &api.SharedWorkout{
		LocalDate:     row.Workout.LocalDate,
		Title:         row.Workout.Title,
		Muscles:       convert.Strings[api.MuscleGroup](row.Workout.Muscles),
		Modes:         convert.Strings[api.Mode](row.Workout.Modes),
		ExerciseCount: row.ExerciseCount,
		SetCount:      row.SetCount,
		VolumeKg:      row.VolumeKg,
		RecordCount:   row.Workout.RecordCount,
	}
	if row.Workout.EndedAt != nil {
		shared.DurationSec = new(int(row.Workout.EndedAt.Sub(row.Workout.StartedAt).Seconds()))
	}
	return shared
}
