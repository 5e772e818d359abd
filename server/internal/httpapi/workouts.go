package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/keyset"
	"tercet/internal/personalrecord"
	"tercet/internal/workout"
)

func (s *Server) ListWorkouts(ctx context.Context, request api.ListWorkoutsRequestObject) (api.ListWorkoutsResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	workouts, err := workout.ListFinished(ctx, s.Store, getMember(ctx), page)
	return api.ListWorkouts200JSONResponse(workouts), err
}

func (s *Server) GetWorkout(ctx context.Context, request api.GetWorkoutRequestObject) (api.GetWorkoutResponseObject, error) {
	stored, err := workout.Get(ctx, s.Store, getMember(ctx), request.ID)
	return api.GetWorkout200JSONResponse{WorkoutJSONResponse: api.WorkoutJSONResponse(stored)}, err
}

func (s *Server) SaveWorkout(ctx context.Context, request api.SaveWorkoutRequestObject) (api.SaveWorkoutResponseObject, error) {
	stored, err := workout.Save(ctx, s.Store, s.Catalog, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveWorkout200JSONResponse{WorkoutJSONResponse: api.WorkoutJSONResponse(stored)}, err
}

func (s *Server) SaveWorkoutSets(ctx context.Context, request api.SaveWorkoutSetsRequestObject) (api.SaveWorkoutSetsResponseObject, error) {
	stored, err := workout.SaveSets(ctx, s.Store, s.Catalog, getMember(ctx), request.Params.IdempotencyKey, request.ID, request.Body.Sets)
	return api.SaveWorkoutSets200JSONResponse{WorkoutJSONResponse: api.WorkoutJSONResponse(stored)}, err
}

func (s *Server) DeleteWorkout(ctx context.Context, request api.DeleteWorkoutRequestObject) (api.DeleteWorkoutResponseObject, error) {
	return api.DeleteWorkout204Response{}, workout.Delete(ctx, s.Store, getMember(ctx), request.ID)
}

func (s *Server) ListPersonalRecords(ctx context.Context, _ api.ListPersonalRecordsRequestObject) (api.ListPersonalRecordsResponseObject, error) {
	records, err := personalrecord.ListRecords(ctx, s.Store, getMember(ctx))
	return api.ListPersonalRecords200JSONResponse(records), err
}
