package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestAcceptance2WorkoutAt2200InUTCMinus7AppearsUnderThatLocalDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	member.UpdateProfile(api.UserPatch{TimeZone: new("America/Phoenix")})
	server.Clock.Set("2026-10-26T22:50:00-07:00")

	member.SaveWorkout(apitest.NewWorkoutInput("2026-10-26T22:00:00-07:00", newBenchSet(0)))

	history := listHistory(member, "")
	require.Len(t, history.Items, 1)
	assert.Equal(t, "2026-10-26", history.Items[0].LocalDate.String())
}

func TestWorkoutSyncedDaysLaterKeepsTheDateOfItsOwnZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	input := apitest.NewWorkoutInput("2026-10-26T22:00:00-07:00")
	input.TimeZone = new("America/Phoenix")

	server.Clock.Set("2026-10-29T12:00:00Z")

	assert.Equal(t, "2026-10-26", member.SaveWorkout(input).LocalDate.String())
}

func TestWorkoutAcrossMidnightBelongsToItsStartDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	server.Clock.Set("2026-10-27T00:40:00Z")
	input := apitest.NewWorkoutInput("2026-10-26T23:50:00Z")
	input.EndedAt = new(server.Clock.Now())

	assert.Equal(t, "2026-10-26", member.SaveWorkout(input).LocalDate.String())
}

func TestEditKeepsLocalDate(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewWorkoutInput(apitest.StartTime)
	member.SaveWorkout(input)

	input.StartedAt = apitest.MustParseTime("2026-10-20T12:00:00Z")
	input.EndedAt = new(input.StartedAt.Add(time.Hour))

	assert.Equal(t, "2026-10-26", member.SaveWorkout(input).LocalDate.String())
}

func TestWorkoutAfterTomorrowIsRejected(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	response := member.Send(http.MethodPost, "/workouts", apitest.NewWorkoutInput("2026-10-28T00:00:00Z"))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeDateOutOfRange)
}
