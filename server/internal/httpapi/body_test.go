package httpapi

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet"
	"tercet/internal/api"
	"tercet/internal/convert"
)

func FuzzValidatedBodyHoldsOnlyCheckedValues(f *testing.F) {
	document, err := openapi3.NewLoader().LoadFromData(tercet.OpenAPIDocument)
	require.NoError(f, err)
	f.Add(`{"sets":[{"id":"` + uuid.Nil.String() + `","exerciseId":"a","order":0,"reps":8,"REPS":101,"done":true,"isWarmup":false}]}`)
	f.Fuzz(func(t *testing.T, body string) {
		request := httptest.NewRequest(http.MethodPost, "/", strings.NewReader(body))
		request.Header.Set("Content-Type", jsonMediaType)
		var input api.WorkoutSetsInput
		if validateBody(request, document.Components.Schemas["WorkoutSetsInput"].Value) != nil || runtime.BindJSONBody(request, &input) != nil {
			return
		}
		for _, set := range input.Sets {
			assert.LessOrEqual(t, convert.ValueOrZero(set.Reps), 100)
		}
	})
}
