package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/coaching"
	"tercet/internal/keyset"
)

func (s *Server) GetCoaching(ctx context.Context, _ api.GetCoachingRequestObject) (api.GetCoachingResponseObject, error) {
	status, err := coaching.GetStatus(ctx, s.Store, getMember(ctx))
	return api.GetCoaching200JSONResponse(status), err
}

func (s *Server) GetCoachDashboard(ctx context.Context, _ api.GetCoachDashboardRequestObject) (api.GetCoachDashboardResponseObject, error) {
	dashboard, err := coaching.GetDashboard(ctx, s.Store, getMember(ctx))
	return api.GetCoachDashboard200JSONResponse(dashboard), err
}

func (s *Server) GetCoachedMember(ctx context.Context, request api.GetCoachedMemberRequestObject) (api.GetCoachedMemberResponseObject, error) {
	detail, err := coaching.GetMemberDetail(ctx, s.Store, getMember(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	videos, err := s.FormVideos.List(ctx, detail.Member.ID, keyset.NewFirstPage(keyset.DefaultLimit))
	detail.FormVideos = videos.Items
	return api.GetCoachedMember200JSONResponse(detail), err
}

func (s *Server) ListCoachedWorkouts(ctx context.Context, request api.ListCoachedWorkoutsRequestObject) (api.ListCoachedWorkoutsResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	workouts, err := coaching.ListWorkouts(ctx, s.Store, getMember(ctx), request.ID, page)
	return api.ListCoachedWorkouts200JSONResponse(workouts), err
}

func (s *Server) GetCoachedWorkout(ctx context.Context, request api.GetCoachedWorkoutRequestObject) (api.GetCoachedWorkoutResponseObject, error) {
	stored, err := coaching.GetWorkout(ctx, s.Store, getMember(ctx), request.ID, request.WorkoutID)
	return api.GetCoachedWorkout200JSONResponse(stored), err
}

func (s *Server) AssignRoutine(ctx context.Context, request api.AssignRoutineRequestObject) (api.AssignRoutineResponseObject, error) {
	assigned, err := coaching.AssignRoutine(ctx, s.Store, getMember(ctx), request.ID, *request.Body)
	return api.AssignRoutine200JSONResponse(assigned), err
}
