package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestUnknownPathIsAProblem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Send(http.MethodPost, "/dev/members", nil).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestUnsupportedMethodListsTheAllowedOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Send(http.MethodPut, "/today", nil)

	response.RequireProblem(http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed)
	assert.Equal(t, http.MethodGet, response.Header.Get("Allow"))
}

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Send(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusOK)

	server.Database.Close()

	server.Send(http.MethodGet, "/readyz", nil).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	server.Send(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusOK)
}

func TestRecordsAreServedWithCacheControlNoStore(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).CreateMember().Send(http.MethodGet, "/sync", nil)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
