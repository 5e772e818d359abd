package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet"
	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestEveryPrivateOperationRequiresAnAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	document, err := openapi3.NewLoader().LoadFromData(tercet.OpenAPIDocument)
	require.NoError(t, err)
	publicPrefixes := []string{"/healthz", "/readyz", "/auth/", "/objects/", "/live"}

	for path, pathItem := range document.Paths.Map() {
		if slices.ContainsFunc(publicPrefixes, func(prefix string) bool { return strings.HasPrefix(path, prefix) }) {
			continue
		}
		for method := range pathItem.Operations() {
			server.Send(method, path, nil).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
		}
	}
}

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
