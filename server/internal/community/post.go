// Package community stores the feed that all members share.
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
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
)

var postLimit = ratelimit.Limit{Name: "posts per member", MaxAttemptCount: 30, Window: time.Hour}

// CreatePost publishes a post. A repeated id returns the stored post and uses none of the limit.
func CreatePost(ctx context.Context, store *record.Store, author member.Member, input api.PostInput) (api.Post, error) {
	if err := problem.CheckNotBlank("body", input.Body); err != nil {
		return api.Post{}, err
	}
	if post, err := getOwnPost(ctx, store, author, input.ID); !errors.Is(err, pgx.ErrNoRows) {
		return post, err
	}
	if err := postLimit.CountAttempt(ctx, store, author.ID.String()); err != nil {
		return api.Post{}, err
	}
	err := store.CreatePost(ctx, db.CreatePostParams{ID: input.ID, UserID: author.ID, Body: input.Body, CreatedAt: store.Now()})
	if err != nil {
		return api.Post{}, fmt.Errorf("create post %s: %w", input.ID, err)
	}
	return getOwnPost(ctx, store, author, input.ID)
}

// ListPosts returns one page of the feed, newest first.
func ListPosts(ctx context.Context, store *record.Store, page keyset.Page) (api.PostPage, error) {
	rows, err := store.ListPosts(ctx, db.ListPostsParams{
		BeforeTime: page.Before.Time, BeforeID: page.Before.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return api.PostPage{}, fmt.Errorf("list posts: %w", err)
	}
	rows, nextCursor, err := keyset.TrimRows(page, rows, func(row db.ListPostsRow) keyset.Position {
		return keyset.Position{Time: row.Post.CreatedAt, ID: row.Post.ID}
	})
	return api.PostPage{Items: convert.Slice(rows, toPost), NextCursor: nextCursor}, err
}

// DeletePost removes one of author's posts. Deleting it again succeeds.
func DeletePost(ctx context.Context, store *record.Store, author member.Member, postID uuid.UUID) error {
	rowCount, err := store.DeletePost(ctx, db.DeletePostParams{ID: postID, UserID: author.ID})
	if err != nil {
		return fmt.Errorf("delete post %s: %w", postID, err)
	}
	if rowCount == 0 {
		return problem.ErrNotFound
	}
	return nil
}

func getOwnPost(ctx context.Context, store *record.Store, author member.Member, postID uuid.UUID) (api.Post, error) {
	row, err := store.GetPost(ctx, db.GetPostParams{ID: postID, UserID: author.ID})
	if err != nil {
		return api.Post{}, fmt.Errorf("get post %s: %w", postID, err)
	}
	if row.Post.IsDeleted {
		return api.Post{}, record.ErrDeleted
	}
	return toPost(db.ListPostsRow(row)), nil
}

func toPost(row db.ListPostsRow) api.Post {
	return api.Post{
		ID:        row.Post.ID,
		Author:    api.Author{ID: row.Post.UserID, DisplayName: row.DisplayName},
		Body:      row.Post.Body,
		CreatedAt: row.Post.CreatedAt,
	}
}
