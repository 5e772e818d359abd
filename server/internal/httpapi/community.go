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
	posts, err := community.ListPosts(ctx, s.Store, page)
	return api.ListPosts200JSONResponse(posts), err
}

func (s *Server) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	post, err := community.CreatePost(ctx, s.Store, getMember(ctx), *request.Body)
	return api.CreatePost200JSONResponse(post), err
}

func (s *Server) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, community.DeletePost(ctx, s.Store, getMember(ctx), request.ID)
}
