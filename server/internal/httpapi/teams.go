package httpapi

import (
	"cmp"
	"context"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/team"
)

func (s *Server) ListTeams(ctx context.Context, _ api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	teams, err := team.List(ctx, s.Store, getMember(ctx))
	return api.ListTeams200JSONResponse(teams), err
}

func (s *Server) SaveTeam(ctx context.Context, request api.SaveTeamRequestObject) (api.SaveTeamResponseObject, error) {
	stored, err := team.Save(ctx, s.Store, getMember(ctx), *request.Body)
	return api.SaveTeam200JSONResponse(stored), err
}

func (s *Server) PreviewTeam(ctx context.Context, request api.PreviewTeamRequestObject) (api.PreviewTeamResponseObject, error) {
	preview, err := team.Preview(ctx, s.Store, getMember(ctx), request.Body.Code)
	return api.PreviewTeam200JSONResponse(preview), err
}

func (s *Server) JoinTeam(ctx context.Context, request api.JoinTeamRequestObject) (api.JoinTeamResponseObject, error) {
	joined, err := team.Join(ctx, s.Store, getMember(ctx), request.Body.Code)
	return api.JoinTeam200JSONResponse(joined), err
}

func (s *Server) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	leaderboard, err := team.GetLeaderboard(ctx, s.Store, getMember(ctx), request.ID,
		convert.ValueOrZero(request.Params.Offset), cmp.Or(convert.ValueOrZero(request.Params.Limit), keyset.DefaultLimit))
	return api.GetLeaderboard200JSONResponse(leaderboard), err
}

func (s *Server) ReplaceTeamCode(ctx context.Context, request api.ReplaceTeamCodeRequestObject) (api.ReplaceTeamCodeResponseObject, error) {
	stored, err := team.ReplaceCode(ctx, s.Store, getMember(ctx), request.ID)
	return api.ReplaceTeamCode200JSONResponse(stored), err
}

func (s *Server) RemoveTeamMember(ctx context.Context, request api.RemoveTeamMemberRequestObject) (api.RemoveTeamMemberResponseObject, error) {
	return api.RemoveTeamMember204Response{}, team.RemoveMember(ctx, s.Store, getMember(ctx), request.ID, request.UserID)
}
