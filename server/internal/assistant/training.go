package assistant

import (
	"context"
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/personalrecord"
	"tercet/internal/postgres/db"
	"tercet/internal/workout"
)

const maxListedRecordCount = 5

// trainingHistory is what the answers about lifts share.
type trainingHistory struct {
	weightUnit api.WeightUnit
	exercises  []namedExercise
	// records are newest first.
	records []api.PersonalRecord
}

func (q inquiry) loadTrainingHistory(ctx context.Context) (history trainingHistory, err error) {
	user, err := q.Store.GetUser(ctx, q.owner.ID)
	if err != nil {
		return history, fmt.Errorf("get user %s: %w", q.owner.ID, err)
	}
	history.weightUnit = api.WeightUnit(user.WeightUnit)
	if history.exercises, err = q.listExercises(ctx); err != nil {
		return history, fmt.Errorf("list exercises: %w", err)
	}
	history.records, err = personalrecord.ListRecords(ctx, q.Store, q.owner)
	return history, err
}

// describeNamedLift has no text when text names no exercise.
func (q inquiry) describeNamedLift(ctx context.Context, text string) (Reply, error) {
	history, err := q.loadTrainingHistory(ctx)
	if err != nil {
		return Reply{}, err
	}
	exercise, isFound := findExercise(text, history.exercises, history.records)
	if !isFound {
		return Reply{}, nil
	}
	sets, err := q.Store.ListLastExerciseSets(ctx, db.ListLastExerciseSetsParams{UserID: q.owner.ID, ExerciseID: exercise.id})
	if len(sets) == 0 {
		return newReply(exercise.name+" is not in your history yet.", physicalAction), err
	}

	phrases := convert.Slice(sets, func(set db.ListLastExerciseSetsRow) string {
		if set.Reps == nil {
			return formatCount(convert.ValueOrZero(set.DurationSec), "second")
		}
		return history.formatSet(set.WeightKg, *set.Reps)
	})
	summary := fmt.Sprintf("%s, last done %s: %s.", exercise.name, q.formatDate(sets[0].LocalDate), strings.Join(phrases, ", "))
	for _, best := range history.records {
		if best.ExerciseID == exercise.id {
			summary += fmt.Sprintf(" Your record is %s, set %s.", history.formatSet(best.WeightKg, best.Reps), q.formatDate(best.Date))
		}
	}
	return newReply(summary, newWorkoutAction(sets[0].WorkoutID),
		api.ChatAction{Type: api.ChatActionTypeOpenExercise, Label: "See progress", TargetID: &exercise.id}), nil
}

func (q inquiry) describeRecords(ctx context.Context, _ string) (Reply, error) {
	history, err := q.loadTrainingHistory(ctx)
	if len(history.records) == 0 {
		return newReply("You have no records yet. Your first finished workout sets them.", physicalAction), err
	}
	lines := convert.Slice(history.records[:min(len(history.records), maxListedRecordCount)], func(best api.PersonalRecord) string {
		return fmt.Sprintf("%s: %s %s",
			getExercise(history.exercises, best.ExerciseID).name, history.formatSet(best.WeightKg, best.Reps), q.formatDate(best.Date))
	})
	return newReply("Your latest records:\n"+strings.Join(lines, "\n"), newWorkoutAction(history.records[0].WorkoutID)), nil
}

func (q inquiry) describeLastWorkout(ctx context.Context, _ string) (Reply, error) {
	page, err := workout.ListFinished(ctx, q.Store, q.owner, keyset.NewFirstPage(1))
	if len(page.Items) == 0 {
		return newReply("You have not finished a workout yet.", physicalAction), err
	}
	last := page.Items[0]
	totals, err := q.Store.GetWorkoutTotals(ctx, db.GetWorkoutTotalsParams{ID: last.ID, UserID: q.owner.ID})
	summary := "Your last workout was " + strings.TrimSpace(convert.ValueOrZero(last.Title)+" "+q.formatDate(last.LocalDate))
	if totals.SetCount > 0 {
		summary += fmt.Sprintf(", with %s across %s", formatCount(totals.SetCount, "set"), formatCount(totals.ExerciseCount, "exercise"))
	}
	return newReply(summary+".", newWorkoutAction(last.ID)), err
}

func (h trainingHistory) formatSet(weightKg *float64, reps int) string {
	weight := convert.ValueOrZero(weightKg)
	if weight == 0 {
		return formatCount(reps, "rep")
	}
	if h.weightUnit == api.WeightUnitLb {
		weight /= convert.KilogramsPerPound
	}
	return fmt.Sprintf("%g %s × %d", math.Round(weight*100)/100, h.weightUnit, reps)
}

func newWorkoutAction(workoutID uuid.UUID) api.ChatAction {
	return api.ChatAction{Type: api.ChatActionTypeOpenWorkout, Label: "Open workout", TargetID: new(workoutID.String())}
}
