package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/community"
	"tercet/internal/keyset"
)

func (s *Server) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	posts, err := community.ListPosts(ctx, s.Media, getMember(ctx), page)
	return api.ListPosts200JSONResponse(posts), err
}

func (s *Server) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	post, err := community.CreatePost(ctx, s.Media, getMember(ctx), *request.Body)
	return api.CreatePost200JSONResponse(post), err
}

func (s *Server) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, community.DeletePost(ctx, s.Store, getMember(ctx), request.ID)
}

func (s *Server) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := community.GetPost(ctx, s.Media, getMember(ctx), request.ID)
	return api.GetPost200JSONResponse(post), err
}

func (s *Server) LikePost(ctx context.Context, request api.LikePostRequestObject) (api.LikePostResponseObject, error) {
	post, err := community.SetLike(ctx, s.Media, getMember(ctx), request.ID, true)
	return api.LikePost200JSONResponse(post), err
}

func (s *Server) UnlikePost(ctx context.Context, request api.UnlikePostRequestObject) (api.UnlikePostResponseObject, error) {
	post, err := community.SetLike(ctx, s.Media, getMember(ctx), request.ID, false)
	return api.UnlikePost200JSONResponse(post), err
}

func (s *Server) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	comments, err := community.ListComments(ctx, s.Store, getMember(ctx), request.ID, page)
	return api.ListComments200JSONResponse(comments), err
}

func (s *Server) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	comment, err := community.CreateComment(ctx, s.Store, getMember(ctx), request.ID, *request.Body)
	return api.CreateComment200JSONResponse(comment), err
}

func (s *Server) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, community.DeleteComment(ctx, s.Store, getMember(ctx), request.ID)
}
