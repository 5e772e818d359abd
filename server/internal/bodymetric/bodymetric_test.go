package bodymetric_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestMeasurementNeedsAValue(t *testing.T) {
	t.Parallel()
	input := api.BodyMetricInput{ID: uuid.New(), Date: apitest.StartDate}

	apitest.NewServer(t).CreateMember().Send(http.MethodPost, "/body-metrics", input).RequireInvalidField("weightKg")
}

func TestMeasurementAfterTomorrowIsRejected(t *testing.T) {
	t.Parallel()
	input := api.BodyMetricInput{ID: uuid.New(), Date: apitest.StartDate + 2, WaistCm: new(80.0)}

	response := apitest.NewServer(t).CreateMember().Send(http.MethodPost, "/body-metrics", input)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeDateOutOfRange)
}
