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
	"tercet/internal/problem"
	"tercet/internal/record"
)

// ListPosts returns one page of the posts that viewer may see, newest first.
func ListPosts(ctx context.Context, uploads *media.Service, viewer member.Member, page keyset.Page) (api.PostPage, error) {
	rows, err := uploads.Store.ListFeedPositions(ctx, db.ListFeedPositionsParams{
		ViewerID: viewer.ID, BeforeTime: page.Before.Time, BeforeID: page.Before.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return api.PostPage{}, fmt.Errorf("list posts: %w", err)
	}
	rows, nextCursor, err := keyset.TrimRows(page, rows, func(row db.ListFeedPositionsRow) keyset.Position { return keyset.Position(row) })
	if err != nil {
		return api.PostPage{}, err
	}
	posts, err := loadPosts(ctx, uploads, viewer, convert.Slice(rows, func(row db.ListFeedPositionsRow) uuid.UUID { return row.ID }))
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
	posts, err := loadPosts(ctx, uploads, viewer, []uuid.UUID{postID})
	if err := problem.RequireRows(int64(len(posts)), err); err != nil {
		return api.Post{}, err
	}
	return posts[0], nil
}

func loadPosts(ctx context.Context, uploads *media.Service, viewer member.Member, postIDs []uuid.UUID) ([]api.Post, error) {
	rows, err := uploads.Store.ListPostDetails(ctx, db.ListPostDetailsParams{ViewerID: viewer.ID, PostIds: postIDs})
	if err != nil {
		return nil, fmt.Errorf("list post details: %w", err)
	}
	return convert.TrySlice(rows, func(row db.ListPostDetailsRow) (api.Post, error) { return toPost(uploads, row) })
}

func toPost(uploads *media.Service, row db.ListPostDetailsRow) (api.Post, error) {
	post := api.Post{
		ID:           row.Post.ID,
		Author:       api.Author{ID: row.Post.UserID, DisplayName: row.DisplayName},
		Body:         row.Post.Body,
		CreatedAt:    row.Post.CreatedAt,
		LikeCount:    row.LikeCount,
		CommentCount: row.CommentCount,
		IsLiked:      row.IsLiked,
		Workout:      row.Post.Workout,
		Badge:        achievement.FindDefinition(api.BadgeType(convert.ValueOrZero(row.Post.BadgeType))),
	}
	if row.Post.PhotoKey == nil {
		return post, nil
	}
	signed, err := uploads.SignImage(*row.Post.PhotoKey, *row.Width, *row.Height)
	post.Photo = &signed
	return post, err
}
