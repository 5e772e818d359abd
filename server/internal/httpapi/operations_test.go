package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"tercet"
	"tercet/internal/apitest"
)

// nonOwnerStatuses are the response statuses for the callers without access to the owner's records.
type nonOwnerStatuses struct{ anonymous, otherMember, lowerTier, unassignedCoach, teamAdmin int }

var (
	// An operation that is open to members acts on the caller's own data, or on the community's.
	openWithBody    = expectStatusForMembers(http.StatusOK)
	openWithoutBody = expectStatusForMembers(http.StatusNoContent)
	ownerOnly       = expectStatusForMembers(http.StatusNotFound)
	paidTier        = nonOwnerStatuses{401, 200, 403, 200, 200}
	paidOwnerOnly   = nonOwnerStatuses{401, 404, 403, 404, 404}
	anyCoach        = nonOwnerStatuses{401, 403, 403, 200, 403}
	assignedCoach   = nonOwnerStatuses{401, 403, 403, 404, 403}
	owningAdmin     = nonOwnerStatuses{401, 403, 403, 403, 404}
)

func expectStatusForMembers(status int) nonOwnerStatuses {
	return nonOwnerStatuses{http.StatusUnauthorized, status, status, status, status}
}

func expectStatusForEveryone(status int) nonOwnerStatuses {
	return nonOwnerStatuses{status, status, status, status, status}
}

// operationCase is a well-formed request that names the owner's records wherever it can.
type operationCase struct {
	operationID string
	expected    nonOwnerStatuses
	body        any
	pathValues  []any

	method, pathTemplate string
	operation            *openapi3.Operation
	parameters           openapi3.Parameters
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type sendFunc func(method, path string, body any, headers ...apitest.Header) apitest.Response

func newCase(operationID string, expected nonOwnerStatuses, body any, pathValues ...any) operationCase {
	return operationCase{operationID: operationID, expected: expected, body: body, pathValues: pathValues}
}

func (c operationCase) sendRequest(send sendFunc, query url.Values, headers ...apitest.Header) apitest.Response {
	if c.operation.RequestBody != nil && c.getBodySchema() == nil {
		headers = append(headers, apitest.MultipartHeader)
	}
	path := fmt.Sprintf(pathParameterPattern.ReplaceAllString(c.pathTemplate, "%v"), c.pathValues...)
	return send(c.method, path+"?"+query.Encode(), c.body, headers...)
}

// getBodySchema returns nil unless the operation takes JSON.
func (c operationCase) getBodySchema() *openapi3.Schema {
	if body := c.operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema.Value
	}
	return nil
}

func (c operationCase) selectAuthorizedCaller(records apitest.Records) *apitest.Member {
	if strings.HasPrefix(c.pathTemplate, "/coach/") {
		return records.Coach
	}
	return records.Owner
}

// loadCases fails the test unless the cases are exactly the operations of openapi.yaml.
func loadCases(t *testing.T, server *apitest.Server, records apitest.Records) []operationCase {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(tercet.OpenAPIDocument)
	require.NoError(t, err)
	cases := listCases(t, server, records)
	operationCount := 0
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			index := slices.IndexFunc(cases, func(c operationCase) bool { return c.operationID == operation.OperationID })
			require.GreaterOrEqual(t, index, 0, "listCases must contain a case for operation %s", operation.OperationID)
			c := &cases[index]
			c.method, c.pathTemplate, c.operation, c.parameters = method, path, operation, slices.Concat(pathItem.Parameters, operation.Parameters)
			operationCount++
		}
	}
	require.Len(t, cases, operationCount)
	return cases
}
