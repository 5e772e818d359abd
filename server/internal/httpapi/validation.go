package httpapi

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"tercet/internal/api"
	"tercet/internal/problem"
)

var validationOptions = &openapi3filter.Options{
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
}

// requestValidator checks requests against one OpenAPI operation.
type requestValidator struct {
	route              *routers.Route
	pathParameterNames []string
}

func newRequestValidator(route *routers.Route) requestValidator {
	validator := requestValidator{route: route}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		if parameter.Value.In == openapi3.ParameterInPath {
			validator.pathParameterNames = append(validator.pathParameterNames, parameter.Value.Name)
		}
	}
	return validator
}

func (v requestValidator) validateRequest(request *http.Request) error {
	pathParameters := make(map[string]string, len(v.pathParameterNames))
	for _, name := range v.pathParameterNames {
		pathParameters[name] = request.PathValue(name)
	}
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParameters, Route: v.route, Options: validationOptions,
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

// describeValidationError uses the validator's reasons only: its full messages quote the request,
// passwords included.
func describeValidationError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if isSchemaError {
		schemaError = findInnermostSchemaError(schemaError)
	}
	switch {
	case isRequestError && requestError.Parameter != nil && isSchemaError:
		return problem.NewInvalidField(requestError.Parameter.Name, "is invalid: %s", schemaError.Reason)
	case isRequestError && requestError.Parameter != nil:
		return problem.NewInvalidField(requestError.Parameter.Name, "is missing or malformed")
	case isSchemaError && len(schemaError.JSONPointer()) > 0:
		return problem.NewInvalidField(strings.Join(schemaError.JSONPointer(), "."), "is invalid: %s", schemaError.Reason)
	case isSchemaError:
		return problem.New(api.ProblemCodeInvalidRequest, "the request body is invalid: %s", schemaError.Reason)
	default:
		return problem.New(api.ProblemCodeInvalidRequest, "the request body must be well-formed application/json")
	}
}

// findInnermostSchemaError unwraps the error of an allOf, which does not name the field itself.
func findInnermostSchemaError(schemaError *openapi3.SchemaError) *openapi3.SchemaError {
	if cause, hasCause := errors.AsType[*openapi3.SchemaError](schemaError.Origin); hasCause {
		return findInnermostSchemaError(cause)
	}
	return schemaError
}
