package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const (
	recordID  = "0b8f6a52-7c1d-4e0a-9a55-3f2d1c4b5a69"
	setFields = `"id":"` + recordID + `","exerciseId":"bench-press","order":0,"done":true,"isWarmup":false`
)

// encodeWorkout returns a valid workout body followed by extraFields.
func encodeWorkout(extraFields string) []byte {
	return fmt.Appendf(nil, `{"id":%q,"startedAt":%q,"status":"done","muscles":[],"modes":[],%s}`, recordID, apitest.StartTime, extraFields)
}

func TestMalformedBodyIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	bodies := [][]byte{
		{},
		[]byte(`{"id":`),
		[]byte(`null`),
		[]byte(`[]`),
		[]byte(`{}`),
		bytes.Repeat([]byte("["), 100_000),
		append(encodeWorkout(`"title":"first"`), `{"title":"second"}`...),
		encodeWorkout(`"startedAt":"2026-02-30T12:00:00Z"`),
		encodeWorkout(`"status":"paused"`),
		encodeWorkout(`"timeZone":"Mars/Olympus"`),
		encodeWorkout(`"title":"a\u0000b"`),
		encodeWorkout("\"title\":\"\xff\""),
		encodeWorkout(`"exerciseNotes":{"bench-press":"a\u0000b"}`),
		encodeWorkout(`"sets":[null]`),
		encodeWorkout(`"sets":[{` + setFields + `,"reps":1.5}]`),
		encodeWorkout(`"sets":[{` + setFields + `,"weightKg":"60"}]`),
		encodeWorkout(`"sets":[{` + setFields + `,"weightKg":1e999}]`),
	}

	for _, body := range bodies {
		member.Send(http.MethodPost, "/workouts", body).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}
}

func TestMalformedUUIDIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPost, "/workouts", encodeWorkout(`"removedSetIds":["first"]`)).RequireInvalidField("removedSetIds.0")
}

func TestImpossibleDateIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPost, "/workouts", encodeWorkout(`"endedAt":"2026-11-31T12:00:00Z"`)).RequireInvalidField("endedAt")
}

func TestMalformedParameterIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	paths := []string{
		"/workouts/not-a-uuid", "/workouts?limit=0", "/workouts?limit=ten", "/workouts?cursor=abc", "/journal?limit=101",
		"/journal?limit=1&limit=1000", "/sync?cursor=-1", "/sync?cursor=99999999999999999999", "/audio-sessions/A%00/playback",
	}

	for _, path := range paths {
		member.Send(http.MethodGet, path, nil).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}
}

func TestMalformedDateInThePathIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	for _, localDate := range []string{"2026-02-30", "20752", "today"} {
		member.Send(http.MethodPut, "/pillar-days/"+localDate, api.PillarDayFlags{}).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}
}

func TestBodyOfAnotherMediaTypeIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	response := member.Send(http.MethodPatch, "/me", api.UserPatch{}, apitest.Header{Name: "Content-Type", Value: "text/plain"})

	response.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestPropertyInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	body := encodeWorkout(`"sets":[{` + setFields + `,"REPS":1000,"RESTSEC":-5}]`)

	actual := apitest.Decode[api.Workout](member.Send(http.MethodPost, "/workouts", body))

	assert.Nil(t, actual.Sets[0].Reps)
	assert.Nil(t, actual.Sets[0].RestSec)
}

func TestRepeatedPropertyKeepsOnlyItsLastValue(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	body := encodeWorkout(`"sets":[{"restSec":-5}],"sets":[{` + setFields + `}]`)

	assert.Nil(t, apitest.Decode[api.Workout](member.Send(http.MethodPost, "/workouts", body)).Sets[0].RestSec)
}

func TestServerOwnedPropertiesAreIgnored(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	body := encodeWorkout(`"localDate":"2020-01-01","revision":99,"source":"watch"`)

	actual := apitest.Decode[map[string]any](member.Send(http.MethodPost, "/workouts", body))

	assert.Subset(t, actual, map[string]any{"localDate": "2026-10-26", "revision": 1.0, "source": "app"})
}

func TestBodyOver1MiBIsTooLarge(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	body := encodeWorkout(`"padding":"` + strings.Repeat("a", 1<<20) + `"`)

	member.Send(http.MethodPost, "/workouts", body).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge)
}
