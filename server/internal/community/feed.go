package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/achievement"
	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// ListPosts returns one page of the posts that viewer may see, newest first.
func ListPosts(ctx context.Context, uploads *media.Service, viewer member.Member, page keyset.Page) (api.PostPage, error) {
	rows, err := uploads.Store.ListFeedPosts(ctx, db.ListFeedPostsParams{
		ViewerID: viewer.ID, BeforeTime: page.Before.Time, BeforeID: page.Before.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return api.PostPage{}, fmt.Errorf("list posts: %w", err)
	}
	rows, nextCursor, err := keyset.TrimRows(page, rows, func(row db.PostDetail) keyset.Position {
		return keyset.Position{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return api.PostPage{}, err
	}
	posts, err := convert.TrySlice(rows, func(row db.PostDetail) (api.Post, error) { return toPost(uploads, row) })
	return api.PostPage{Items: posts, NextCursor: nextCursor}, err
}

// GetPost returns a post that viewer may see.
func GetPost(ctx context.Context, uploads *media.Service, viewer member.Member, postID uuid.UUID) (api.Post, error) {
	if err := checkPostVisible(ctx, uploads.Store, viewer, postID); err != nil {
		return api.Post{}, err
	}
	return loadPost(ctx, uploads, viewer, postID)
}

// SetLike adds or removes viewer's one like of a post.
func SetLike(ctx context.Context, uploads *media.Service, viewer member.Member, postID uuid.UUID, isLiked bool) (api.Post, error) {
	err := checkPostVisible(ctx, uploads.Store, viewer, postID)
	if err != nil {
		return api.Post{}, err
	}
	if isLiked {
		err = uploads.Store.CreateLike(ctx, db.CreateLikeParams{PostID: postID, UserID: viewer.ID})
	} else {
		err = uploads.Store.DeleteLike(ctx, db.DeleteLikeParams{PostID: postID, UserID: viewer.ID})
	}
	if err != nil {
		return api.Post{}, fmt.Errorf("set like of post %s: %w", postID, err)
	}
	return loadPost(ctx, uploads, viewer, postID)
}

func checkPostVisible(ctx context.Context, store *record.Store, viewer member.Member, postID uuid.UUID) error {
	if _, err := store.GetVisiblePostID(ctx, db.GetVisiblePostIDParams{ID: postID, ViewerID: viewer.ID}); err != nil {
		return fmt.Errorf("get post %s: %w", postID, err)
	}
	return nil
}

func loadPost(ctx context.Context, uploads *media.Service, viewer member.Member, postID uuid.UUID) (api.Post, error) {
	row, err := uploads.Store.GetPostDetails(ctx, db.GetPostDetailsParams{ViewerID: viewer.ID, ID: postID})
	if err != nil {
		return api.Post{}, fmt.Errorf("get post %s: %w", postID, err)
	}
	return toPost(uploads, row)
}

func toPost(uploads *media.Service, row db.PostDetail) (api.Post, error) {
	post := api.Post{
		ID:           row.ID,
		Author:       api.Author{ID: row.UserID, DisplayName: row.DisplayName},
		Body:         row.Body,
		CreatedAt:    row.CreatedAt,
		LikeCount:    row.LikeCount,
		CommentCount: row.CommentCount,
		IsLiked:      row.IsLiked,
		Workout:      row.Workout,
		Badge:        achievement.FindDefinition(api.BadgeType(convert.ValueOrZero(row.BadgeType))),
	}
	if row.PhotoKey == nil {
		return post, nil
	}
	signed, err := uploads.SignImage(*row.PhotoKey, *row.Width, *row.Height)
	post.Photo = &signed
	return post, err
}
