package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/workoutcsv"
)

const maxExerciseNameCount = 2000

// plan is the rows that a file adds.
type plan struct {
	owner     member.Member
	now       time.Time
	exercises *exerciseResolver

	result               api.ImportResult
	workouts             []db.CopyWorkoutsParams
	sets                 []db.WorkoutSet
	loadTypeByExerciseID map[string]api.LoadType
	// appendedSets holds, per workout of an earlier import, the sets to append to it.
	appendedSets [][]db.WorkoutSet
	entries      []db.CopyImportedWorkoutsParams
}

func buildPlan(ctx context.Context, queries *db.Queries, content *catalog.Catalog, owner member.Member, now time.Time, file workoutcsv.File) (plan, error) {
	customRows, err := queries.ListCustomExercises(ctx, owner.ID)
	if err != nil {
		return plan{}, fmt.Errorf("list custom exercises: %w", err)
	}
	earlierEntries, err := queries.ListImportedWorkouts(ctx, owner.ID)
	if err != nil {
		return plan{}, fmt.Errorf("list imported workouts: %w", err)
	}
	longestEntryByKey := map[string]db.ImportedWorkout{}
	for _, entry := range earlierEntries {
		longestEntryByKey[entry.SourceKey] = entry
	}

	p := plan{
		owner:                owner,
		now:                  now,
		exercises:            newExerciseResolver(content, owner.ID, customRows, file),
		result:               api.ImportResult{Format: file.Format, NeedsWeightUnit: file.NeedsWeightUnit, SkippedRows: file.SkippedRows},
		loadTypeByExerciseID: map[string]api.LoadType{},
	}
	if nameCount := len(p.exercises.loadTypeByName); nameCount > maxExerciseNameCount {
		return plan{}, problem.New(api.ProblemCodeUnrecognizedFile, "file must name at most %d exercises, got %d", maxExerciseNameCount, nameCount)
	}
	for _, parsed := range file.Workouts {
		if entry, isDuplicate := longestEntryByKey[parsed.Key]; !isDuplicate {
			p.addWorkout(parsed)
		} else if err := p.extendWorkout(ctx, queries, parsed, entry); err != nil {
			return plan{}, err
		}
	}
	p.result.UnmatchedExercises = convert.Slice(p.exercises.addedRows, func(row db.CustomExercise) string { return row.Name })
	slices.Sort(p.result.UnmatchedExercises)
	return p, nil
}

func (p *plan) addWorkout(parsed *workoutcsv.Workout) {
	row := p.toWorkoutRow(parsed)
	p.workouts, p.sets = append(p.workouts, row), append(p.sets, p.toSetRows(parsed, row.ID)...)
	p.result.WorkoutCount++
	p.addEntry(parsed, len(parsed.Sets), db.CopyImportedWorkoutsParams{WorkoutID: row.ID})
}

// extendWorkout appends the sets that were added to a workout since an earlier export.
func (p *plan) extendWorkout(ctx context.Context, queries *db.Queries, parsed *workoutcsv.Workout, earlier db.ImportedWorkout) error {
	p.result.DuplicateWorkoutCount++
	addedSetCount := len(parsed.Sets) - earlier.SetCount
	if addedSetCount <= 0 {
		return nil
	}
	storedSets, err := queries.ListWorkoutSets(ctx, earlier.WorkoutID)
	if isDeleted := len(storedSets) == 0; err != nil || isDeleted {
		return err
	}
	storedCountByExerciseID := map[string]int{}
	for _, set := range storedSets {
		storedCountByExerciseID[set.ExerciseID]++
	}
	var newSets []db.WorkoutSet
	for _, set := range p.toSetRows(parsed, earlier.WorkoutID) {
		if storedCountByExerciseID[set.ExerciseID]--; storedCountByExerciseID[set.ExerciseID] < 0 {
			set.SetOrder = storedSets[len(storedSets)-1].SetOrder + 1 + len(newSets)
			newSets = append(newSets, set)
		}
	}
	// Any surplus is sets that the member has removed or renamed since.
	if newSets = newSets[max(0, len(newSets)-addedSetCount):]; len(newSets) > 0 {
		p.appendedSets = append(p.appendedSets, newSets)
		p.addEntry(parsed, len(newSets), db.CopyImportedWorkoutsParams{
			WorkoutID: earlier.WorkoutID, AppendedSetIds: convert.Slice(newSets, func(set db.WorkoutSet) uuid.UUID { return set.ID }),
		})
	}
	return nil
}

// addEntry relies on the workouts arriving oldest first.
func (p *plan) addEntry(parsed *workoutcsv.Workout, newSetCount int, entry db.CopyImportedWorkoutsParams) {
	entry.SourceKey, entry.SetCount = parsed.Key, len(parsed.Sets)
	p.entries = append(p.entries, entry)
	p.result.SetCount += newSetCount
	p.result.LastDate = new(calendar.DateOf(parsed.Start))
	p.result.FirstDate = cmp.Or(p.result.FirstDate, p.result.LastDate)
}
