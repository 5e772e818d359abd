package routine_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestUnknownExerciseIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPost, "/routines", apitest.NewRoutineInput("unknown-lift")).RequireInvalidField("prescriptions.0.exerciseId")
}

func TestEditReplacesThePrescriptions(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	original, edit := apitest.NewRoutineInput("bench-press"), apitest.NewRoutineInput("push-up")
	edit.ID = original.ID
	member.Send(http.MethodPost, "/routines", original).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.Routine](member.Send(http.MethodPost, "/routines", edit))

	assert.Equal(t, edit.Prescriptions, actual.Prescriptions)
}
