package importer

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/workout"
	"tercet/internal/workoutcsv"
)

// maxNoteLength is the limit of ExerciseNotes in openapi.yaml.
const maxNoteLength = 500

var musclesByGroup = map[api.MuscleGroup]api.Muscles{
	api.MuscleGroupChest:     {api.MuscleChest},
	api.MuscleGroupBack:      {api.MuscleLats, api.MuscleUpperBack, api.MuscleTraps, api.MuscleLowerBack},
	api.MuscleGroupShoulders: {api.MuscleFrontDelts, api.MuscleSideDelts, api.MuscleRearDelts},
	api.MuscleGroupArms:      {api.MuscleBiceps, api.MuscleTriceps, api.MuscleForearms},
	api.MuscleGroupLegs:      {api.MuscleQuads, api.MuscleHamstrings, api.MuscleAdductors, api.MuscleHipFlexors, api.MuscleCalves},
	api.MuscleGroupGlutes:    {api.MuscleGlutes},
	api.MuscleGroupCore:      {api.MuscleAbs, api.MuscleObliques},
}

func (p *plan) toWorkoutRow(parsed *workoutcsv.Workout) db.CopyWorkoutsParams {
	zone, start := p.owner.Zones.ZoneAt(p.now), parsed.Start
	row := db.CopyWorkoutsParams{
		ID:            generateID(),
		UserID:        p.owner.ID,
		LocalDate:     calendar.DateOf(start),
		StartedAt:     time.Date(start.Year(), start.Month(), start.Day(), start.Hour(), start.Minute(), start.Second(), 0, zone),
		TimeZone:      zone.String(),
		Source:        string(api.WorkoutSourceImport),
		Status:        string(api.WorkoutStatusDone),
		Muscles:       []string{},
		Title:         convert.OmitZero(convert.Truncate(parsed.Title, maxNameLength)),
		ExerciseNotes: api.ExerciseNotes{},
		RemovedSetIds: []uuid.UUID{},
	}
	if parsed.Duration > 0 {
		row.EndedAt = new(row.StartedAt.Add(parsed.Duration))
	}
	// A workout has no note of its own, so the first exercise keeps it.
	appendNote(row.ExerciseNotes, p.exercises.resolveExercise(parsed.Sets[0]).ID, parsed.Note)
	for _, set := range parsed.Sets {
		exercise := p.exercises.resolveExercise(set)
		appendNote(row.ExerciseNotes, exercise.ID, set.Note)
		row.Modes = appendDistinct(row.Modes, string(exercise.Mode))
		for group, muscles := range musclesByGroup {
			if len(exercise.Muscles) > 0 && slices.Contains(muscles, exercise.Muscles[0]) {
				row.Muscles = appendDistinct(row.Muscles, string(group))
			}
		}
	}
	return row
}

// toSetRows gives each working set the reps of its exercise's first one as its target.
func (p *plan) toSetRows(parsed *workoutcsv.Workout, workoutID uuid.UUID) []db.WorkoutSet {
	rows := make([]db.WorkoutSet, len(parsed.Sets))
	targetRepsByExerciseID := map[string]int{}
	for index, set := range parsed.Sets {
		exercise := p.exercises.resolveExercise(set)
		p.loadTypeByExerciseID[exercise.ID] = exercise.LoadType
		rows[index] = db.WorkoutSet{
			ID:          generateID(),
			WorkoutID:   workoutID,
			ExerciseID:  exercise.ID,
			SetOrder:    index,
			WeightKg:    convert.OmitZero(set.WeightKg),
			Reps:        convert.OmitZero(set.Reps),
			DurationSec: convert.OmitZero(set.DurationSec),
			Done:        true,
			IsWarmup:    set.IsWarmup,
			Mode:        (*string)(&exercise.Mode),
		}
		if !set.IsWarmup && set.Reps > 0 {
			targetRepsByExerciseID[exercise.ID] = cmp.Or(targetRepsByExerciseID[exercise.ID], set.Reps)
			rows[index].TargetReps = new(targetRepsByExerciseID[exercise.ID])
		}
	}
	return rows
}

// generateID returns ascending ids, so that a bulk insert touches few index pages.
func generateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

func appendNote(notes api.ExerciseNotes, exerciseID, note string) {
	if stored, isListed := notes[exerciseID]; !strings.Contains(stored, note) && (isListed || len(notes) < workout.MaxNoteCount) {
		notes[exerciseID] = convert.Truncate(strings.TrimSpace(stored+"\n"+note), maxNoteLength)
	}
}

func appendDistinct(items []string, item string) []string {
	if slices.Contains(items, item) {
		return items
	}
	return append(items, item)
}
