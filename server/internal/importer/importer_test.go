package importer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const (
	header    = "Date,Exercise,Weight (kgs),Reps\n"
	benchFile = header + "2026-10-26,Bench Press (Barbell),60,8\n2026-10-26,Bench Press (Barbell),60,6\n"
)

func importText(owner *apitest.Member, text string) api.ImportResult {
	return apitest.Decode[api.ImportResult](owner.SendImport("", text))
}

func undoImport(owner *apitest.Member, result api.ImportResult) {
	owner.Send(http.MethodDelete, "/imports/"+result.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func listWorkouts(owner *apitest.Member) []api.Workout {
	return owner.ListChanges(0).Records.Workouts
}

func TestPreviewMatchesTheImportAndStoresNothing(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	text := benchFile + "2026-03-02,Zercher Squat,70,5\n2026-03-02,Deadlift,100,877777\n"
	expected := api.ImportResult{
		Format: api.ImportFormatFitNotes, WorkoutCount: 2, SetCount: 3, FirstDate: new(apitest.StartDate - 238), LastDate: &apitest.StartDate,
		UnmatchedExercises: []string{"Zercher Squat"},
		SkippedRows:        []api.SkippedRow{{LineNumber: 5, Reason: api.SkipReasonInvalidReps, Value: new("877777")}},
	}

	assert.Equal(t, expected, apitest.Decode[api.ImportResult](owner.SendImport("dryRun=true", text)))
	actual := importText(owner, text)
	expected.ID = &apitest.Get[api.Imports](owner, "/imports")[0].ID
	assert.Equal(t, expected, actual)
}

func TestImportedSetsDetermineRecords(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	importText(owner, benchFile)

	assert.Equal(t, new(76.0), apitest.Get[[]api.PersonalRecord](owner, "/personal-records")[0].E1RmKg)
}

func TestImportedSetsHaveTargetReps(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	importText(owner, benchFile)

	assert.Equal(t, new(8), listWorkouts(owner)[0].Sets[1].TargetReps)
}

func TestImportedWorkoutEarnsNothingEvenAfterAnEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateAdmin()
	teamID := owner.SaveTeam(apitest.NewTeamInput(api.TeamMetricWorkouts)).ID
	importText(owner, benchFile)
	edit := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 90, 8))
	edit.ID = listWorkouts(owner)[0].ID
	importText(owner, header+"2026-03-02,Bench press,50,8\n")

	owner.SaveWorkout(edit)

	for _, table := range []string{"pillar_days", "streaks", "badges", "notifications"} {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.Zero(t, apitest.Get[api.Leaderboard](owner, "/teams/"+teamID.String()+"/leaderboard").OwnRow.Total)
}

func TestTimesAreTheMembersLocalTimes(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	owner.UpdateProfile(api.UserPatch{TimeZone: new("America/Phoenix")})

	importText(owner, header+"2026-03-02 22:00,Deadlift,100,5\n")

	actual := listWorkouts(owner)[0]
	assert.Equal(t, "2026-03-02", actual.LocalDate.String())
	assert.Equal(t, apitest.MustParseTime("2026-03-03T05:00:00Z"), actual.StartedAt)
}

func TestDifferentLiftsAreNeverMerged(t *testing.T) {
	t.Parallel()
	names := []string{"Bench Press (Cable)", "Cable Fly High to Low", "Cable Fly Low to High", "Squat (Dumbbell)"}

	actual := importText(apitest.NewServer(t).CreateMember(), header+"2026-03-02,"+strings.Join(names, ",20,8\n2026-03-02,")+",20,8")

	assert.Equal(t, names, actual.UnmatchedExercises)
}

func TestSameFileAddsNothing(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	importText(owner, benchFile)
	expected := listWorkouts(owner)

	assert.Equal(t, 1, importText(owner, benchFile).DuplicateWorkoutCount)
	assert.Equal(t, expected, listWorkouts(owner))
}

const extendedBenchFile = benchFile + "2026-10-26,Bench Press (Barbell),60,5\n2026-10-27,Deadlift,100,5\n"

func TestLongerExportAddsOnlyWhatIsNew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	importText(owner, benchFile)

	result := importText(owner, extendedBenchFile)

	assert.Equal(t, []int{1, 2, 4}, []int{result.WorkoutCount, result.SetCount, server.CountRows("workout_sets")})
}

func TestLargeImportSyncsInSmallPages(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	text := header
	for date := apitest.StartDate - 250; date < apitest.StartDate; date++ {
		text += date.String() + ",Deadlift,100,5\n"
	}

	importText(owner, text)

	firstPage := owner.ListChanges(0)
	assert.Len(t, firstPage.Records.Workouts, 200)
	assert.Len(t, owner.ListChanges(firstPage.Cursor).Records.Workouts, 50)
}

const ambiguousFile = "Date,Exercise,Weight,Reps\n01/02/2026,Deadlift,100,5\n"

func TestAmbiguousDatesRequireADateOrder(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	owner.SendImport("weightUnit=kg", ambiguousFile).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeAmbiguousDates)
}

func TestWeightsWithoutAUnitRequireAWeightUnit(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	owner.SendImport("dateOrder=monthFirst", ambiguousFile).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeWeightUnitRequired)
}

func TestDateOrderResolvesAmbiguousDates(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	actual := apitest.Decode[api.ImportResult](owner.SendImport("weightUnit=kg&dateOrder=monthFirst", ambiguousFile))

	assert.Equal(t, "2026-01-02", actual.FirstDate.String())
}

func TestRejectedFileNamesTheCause(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	owner.SendImport("", "name,price\ntea,3\n").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeUnrecognizedFile)
	owner.SendImport("", header+"2026-03-02,\xc9l\xe9vation,5,5\n").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeUnsupportedEncoding)
	owner.SendImport("", strings.Repeat("a", 50<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeFileTooLarge)
}
