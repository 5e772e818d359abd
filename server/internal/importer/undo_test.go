package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestUndoOfALongerExportRestoresTheEarlierSets(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	importText(owner, benchFile)
	expectedSets := listWorkouts(owner)[0].Sets

	undoImport(owner, importText(owner, extendedBenchFile))

	assert.Equal(t, expectedSets, listWorkouts(owner)[0].Sets)
}

const customExerciseFile = header + "2026-03-02,Zercher Squat,70,5\n"

func TestUndoSyncsItsDeletions(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	undoImport(owner, importText(owner, customExerciseFile))

	assert.Len(t, owner.ListChanges(0).Deletions, 1)
}

func TestUndoArchivesTheExercisesThatTheImportCreated(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	undoImport(owner, importText(owner, customExerciseFile))

	assert.True(t, owner.ListChanges(0).Records.CustomExercises[0].IsArchived)
}

func TestUndoRemovesTheImportedRecords(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	undoImport(owner, importText(owner, customExerciseFile))

	assert.Empty(t, apitest.Get[[]api.PersonalRecord](owner, "/personal-records"))
}

func TestUndoneFileCanBeImportedAgain(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	undoImport(owner, importText(owner, customExerciseFile))

	assert.Equal(t, 1, importText(owner, customExerciseFile).WorkoutCount)
}
