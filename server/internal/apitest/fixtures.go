package apitest

import (
	"github.com/google/uuid"

	"tercet/internal/api"
)

// NewSet returns a done working set.
func NewSet(exerciseID string, weightKg float64, reps int) api.WorkoutSet {
	return api.WorkoutSet{ID: uuid.New(), ExerciseID: exerciseID, WeightKg: &weightKg, Reps: &reps, Done: true}
}

// NewWorkoutInput returns a finished workout that started at an RFC 3339 timestamp.
func NewWorkoutInput(startedAt string, sets ...api.WorkoutSet) api.WorkoutInput {
	return api.WorkoutInput{
		ID:        uuid.New(),
		StartedAt: MustParseTime(startedAt),
		Status:    api.WorkoutStatusDone,
		Muscles:   api.MuscleGroups{api.MuscleGroupChest},
		Modes:     api.Modes{api.ModeStrength},
		Sets:      new(append(api.WorkoutSets{}, sets...)),
	}
}

// NewRoutineInput returns a routine of one exercise.
func NewRoutineInput(exerciseID string) api.RoutineInput {
	return api.RoutineInput{
		ID:            uuid.New(),
		Name:          "Push",
		Muscles:       api.MuscleGroups{api.MuscleGroupChest},
		Modes:         api.Modes{api.ModeStrength},
		Prescriptions: []api.Prescription{{ExerciseID: exerciseID, Mode: api.ModeStrength, SetCount: 3, TargetReps: new(8), RestSec: 90}},
	}
}

// NewCustomExerciseInput returns a strength exercise with loadType.
func NewCustomExerciseInput(loadType api.LoadType) api.CustomExerciseInput {
	return api.CustomExerciseInput{
		ID:              uuid.New(),
		Name:            "Sandbag press",
		Muscles:         api.Muscles{api.MuscleChest},
		Mode:            api.ExerciseModeStrength,
		Equipment:       api.EquipmentList{},
		LoadsParts:      api.BodyParts{api.BodyPartShoulder},
		MovementPattern: api.MovementPatternHorizontalPush,
		LoadType:        loadType,
	}
}

// NewCheckInInput returns a check-in that was logged at an RFC 3339 timestamp.
func NewCheckInInput(kind api.CheckInKind, loggedAt string) api.CheckInInput {
	return api.CheckInInput{ID: uuid.New(), Kind: kind, LoggedAt: MustParseTime(loggedAt), Mood: 3, Energy: 3, Soreness: 3}
}

// NewWatchWorkout returns a run between two RFC 3339 timestamps.
func NewWatchWorkout(startedAt, endedAt string) api.WatchWorkout {
	return api.WatchWorkout{ID: uuid.NewString(), StartedAt: MustParseTime(startedAt), EndedAt: MustParseTime(endedAt), AverageBpm: new(140.0)}
}
