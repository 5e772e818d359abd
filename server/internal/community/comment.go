package community

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
)

var commentLimit = ratelimit.Limit{Name: "comments per member", MaxAttemptCount: 120, Window: time.Hour}

// CreateComment publishes a comment on a post that author may see. A repeated id returns the stored comment.
func CreateComment(ctx context.Context, store *record.Store, author member.Member, postID uuid.UUID, input api.CommentInput) (api.Comment, error) {
	key := db.GetOwnCommentParams{ID: input.ID, UserID: author.ID}
	row, err := store.GetOwnComment(ctx, key)
	if errors.Is(err, pgx.ErrNoRows) {
		if err = insertComment(ctx, store, author, postID, input); err == nil {
			row, err = store.GetOwnComment(ctx, key)
		}
	}
	if err != nil {
		return api.Comment{}, fmt.Errorf("create comment %s: %w", input.ID, err)
	}
	if row.Comment.IsDeleted {
		return api.Comment{}, record.ErrDeleted
	}
	return toComment(db.ListCommentsRow(row)), nil
}

// ListComments returns one page of the comments on a post that viewer may see, newest first.
func ListComments(ctx context.Context, store *record.Store, viewer member.Member, postID uuid.UUID, page keyset.Page) (api.CommentPage, error) {
	if err := checkPostVisible(ctx, store, viewer, postID); err != nil {
		return api.CommentPage{}, err
	}
	rows, err := store.ListComments(ctx, db.ListCommentsParams{
		PostID: postID, ViewerID: viewer.ID, BeforeTime: page.Before.Time, BeforeID: page.Before.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return api.CommentPage{}, fmt.Errorf("list comments of post %s: %w", postID, err)
	}
	rows, nextCursor, err := keyset.TrimRows(page, rows, func(row db.ListCommentsRow) keyset.Position {
		return keyset.Position{Time: row.Comment.CreatedAt, ID: row.Comment.ID}
	})
	return api.CommentPage{Items: convert.Slice(rows, toComment), NextCursor: nextCursor}, err
}

// DeleteComment removes one of author's comments. Deleting it again succeeds.
func DeleteComment(ctx context.Context, store *record.Store, author member.Member, commentID uuid.UUID) error {
	return problem.RequireRows(store.DeleteComment(ctx, db.DeleteCommentParams{ID: commentID, UserID: author.ID}))
}

func insertComment(ctx context.Context, store *record.Store, author member.Member, postID uuid.UUID, input api.CommentInput) error {
	if err := cmp.Or(problem.CheckNotBlank("body", input.Body), checkPostVisible(ctx, store, author, postID)); err != nil {
		return err
	}
	if err := authorizePublishing(ctx, store, author, commentLimit); err != nil {
		return err
	}
	return store.CreateComment(ctx, db.CreateCommentParams{
		ID: input.ID, PostID: postID, UserID: author.ID, Body: input.Body, CreatedAt: store.Now(),
	})
}

func toComment(row db.ListCommentsRow) api.Comment {
	return api.Comment{
		ID:        row.Comment.ID,
		PostID:    row.Comment.PostID,
		Author:    api.Author{ID: row.Comment.UserID, DisplayName: row.DisplayName},
		Body:      row.Comment.Body,
		CreatedAt: row.Comment.CreatedAt,
	}
}
