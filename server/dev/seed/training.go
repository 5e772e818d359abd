package seed

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/catalog"
	"tercet/internal/challenge"
	"tercet/internal/convert"
	"tercet/internal/routine"
	"tercet/internal/workout"
)

const (
	setsPerLift = 3
	restSec     = 90
	// finalGain is the share by which a lift's load, or a bodyweight lift's reps, grows over the history.
	finalGain = 0.25
)

// lift is an exercise at an intermediate member's starting load. A bodyweight lift has no stepKg.
type lift struct {
	exerciseID string
	targetReps int
	startKg    float64
	stepKg     float64
}

var plans = []struct {
	name    string
	muscles api.MuscleGroups
	lifts   []lift
}{
	{"Push", api.MuscleGroups{api.MuscleGroupChest, api.MuscleGroupShoulders}, []lift{
		{"bench-press", 8, 50, 2.5},
		{"overhead-press", 8, 30, 2.5},
		{"incline-dumbbell-press", 10, 16, 2},
		{"cable-fly", 12, 12.5, 2.5},
		{"lateral-raise", 12, 6, 1},
		{"push-up", 12, 0, 0},
	}},
	{"Pull", api.MuscleGroups{api.MuscleGroupBack, api.MuscleGroupArms}, []lift{
		{"deadlift", 5, 80, 5},
		{"pull-up", 6, 0, 0},
		{"barbell-row", 8, 45, 2.5},
		{"lat-pulldown", 10, 40, 2.5},
		{"dumbbell-curl", 12, 9, 1},
		{"triceps-pushdown", 12, 20, 2.5},
	}},
	{"Legs", api.MuscleGroups{api.MuscleGroupLegs, api.MuscleGroupGlutes}, []lift{
		{"back-squat", 8, 65, 5},
		{"romanian-deadlift", 8, 60, 5},
		{"leg-press", 10, 110, 5},
		{"hip-thrust", 10, 70, 5},
		{"leg-curl", 12, 30, 2.5},
	}},
}

var (
	workoutWeekdays        = []time.Weekday{time.Monday, time.Tuesday, time.Thursday, time.Saturday}
	loadFactorByExperience = map[api.Experience]float64{
		api.ExperienceBeginner: 0.7, api.ExperienceIntermediate: 1, api.ExperienceAdvanced: 1.3,
	}
)

func (h *history) saveTraining(ctx context.Context) error {
	if slices.Contains(workoutWeekdays, h.now.Weekday()) || len(h.catalog.Challenges) == 0 {
		return h.saveWorkout(ctx)
	}
	dailyChallenge := h.catalog.Challenges[catalog.GetDailyIndex(calendar.DateOf(h.now), len(h.catalog.Challenges))]
	_, err := challenge.SaveCompletion(ctx, h.store, h.catalog, h.owner, nil, api.ChallengeCompletionInput{
		ID: uuid.New(), ChallengeID: dailyChallenge.ID, IsGentle: h.random.IntN(4) == 0, CompletedAt: h.now,
	})
	return err
}

func (h *history) saveWorkout(ctx context.Context) error {
	plan := plans[h.workoutCount%len(plans)]
	h.workoutCount++
	var sets []api.WorkoutSet
	for _, planned := range plan.lifts {
		for range setsPerLift {
			sets = append(sets, h.createSet(planned, len(sets)))
		}
		if isLastSetShort := h.random.IntN(3) == 0; isLastSetShort {
			*sets[len(sets)-1].Reps -= 1 + h.random.IntN(2)
		}
	}
	saved, err := workout.Save(ctx, h.store, h.catalog, h.owner, nil, api.WorkoutInput{
		ID:        uuid.New(),
		StartedAt: h.now,
		EndedAt:   new(h.now.Add(time.Duration(44+h.random.IntN(14)) * time.Minute)),
		Status:    api.WorkoutStatusDone,
		Muscles:   plan.muscles,
		Modes:     api.Modes{api.ModeStrength},
		Title:     &plan.name,
		Sets:      &sets,
	})
	h.lastWorkoutIDByTitle[plan.name] = &saved.ID
	return err
}

func (h *history) createSet(planned lift, order int) api.WorkoutSet {
	factor := loadFactorByExperience[h.experience] * (1 + finalGain*float64(h.dayIndex)/historyDayCount)
	set := api.WorkoutSet{
		ID: uuid.New(), ExerciseID: planned.exerciseID, Order: order, Done: true, Mode: new(api.ModeStrength), RestSec: new(restSec),
	}
	reps := planned.targetReps
	if planned.stepKg == 0 {
		reps = int(math.Round(float64(reps) * factor))
	} else {
		set.WeightKg = new(math.Round(planned.startKg*factor/planned.stepKg) * planned.stepKg)
	}
	set.Reps, set.TargetReps = new(reps), new(reps)
	return set
}

func (h *history) saveRoutines(ctx context.Context) error {
	for _, plan := range plans {
		_, err := routine.Save(ctx, h.store, h.catalog, h.owner, nil, api.RoutineInput{
			ID:            uuid.New(),
			Name:          plan.name,
			Muscles:       plan.muscles,
			Modes:         api.Modes{api.ModeStrength},
			Prescriptions: convert.Slice(plan.lifts, toPrescription),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func toPrescription(planned lift) api.Prescription {
	return api.Prescription{
		ExerciseID: planned.exerciseID, Mode: api.ModeStrength, SetCount: setsPerLift, TargetReps: &planned.targetReps, RestSec: restSec,
	}
}
