package importer

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/catalog"
	"tercet/internal/workoutcsv"
)

func TestEveryNameAndAliasSelectsItsOwnExercise(t *testing.T) {
	t.Parallel()
	content, err := catalog.Load()
	require.NoError(t, err)
	resolver := newExerciseResolver(content, uuid.Nil, nil, workoutcsv.File{})
	namesByExerciseID := maps.Clone(content.AliasesByExerciseID)
	for _, exercise := range content.Exercises {
		namesByExerciseID[exercise.ID] = append(namesByExerciseID[exercise.ID], exercise.Name)
	}

	for expected, names := range namesByExerciseID {
		for _, name := range names {
			assert.Equal(t, expected, resolver.resolveExercise(workoutcsv.Set{ExerciseName: name, DurationSec: 1}).ID, name)
		}
	}
}
