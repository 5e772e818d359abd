package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/community"
)

func (s *Server) ReportContent(ctx context.Context, request api.ReportContentRequestObject) (api.ReportContentResponseObject, error) {
	return api.ReportContent204Response{}, community.ReportContent(ctx, s.Store, getMember(ctx), *request.Body)
}

func (s *Server) ListBlockedMembers(ctx context.Context, _ api.ListBlockedMembersRequestObject) (api.ListBlockedMembersResponseObject, error) {
	members, err := community.ListBlockedMembers(ctx, s.Store, getMember(ctx))
	return api.ListBlockedMembers200JSONResponse(members), err
}

func (s *Server) BlockMember(ctx context.Context, request api.BlockMemberRequestObject) (api.BlockMemberResponseObject, error) {
	return api.BlockMember204Response{}, community.BlockMember(ctx, s.Store, getMember(ctx), request.ID)
}

func (s *Server) UnblockMember(ctx context.Context, request api.UnblockMemberRequestObject) (api.UnblockMemberResponseObject, error) {
	return api.UnblockMember204Response{}, community.UnblockMember(ctx, s.Store, getMember(ctx), request.ID)
}

func (s *Server) ListReportedContent(ctx context.Context, _ api.ListReportedContentRequestObject) (api.ListReportedContentResponseObject, error) {
	items, err := community.ListReportedContent(ctx, s.Media, getMember(ctx))
	return api.ListReportedContent200JSONResponse(items), err
}

func (s *Server) ModerateContent(ctx context.Context, request api.ModerateContentRequestObject) (api.ModerateContentResponseObject, error) {
	return api.ModerateContent204Response{}, community.ModerateContent(ctx, s.Store, getMember(ctx), *request.Body)
}
