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

var validationOptions = &openapi3filter.Options{SkipSettingDefaults: true}

// validateRequest checks the parameters and the body against the route's OpenAPI operation.
func validateRequest(request *http.Request, route *routers.Route) error {
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		name := parameter.Value.Name
		input := &openapi3filter.RequestValidationInput{
			Request: request, PathParams: map[string]string{name: request.PathValue(name)}, Route: route, Options: validationOptions,
		}
		if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
			return describeValidationError(err)
		}
	}
	if body := route.Operation.RequestBody; body != nil && !isUpload(route.Operation) {
		return validateBody(request, body.Value.Content.Get(jsonMediaType).Schema.Value)
	}
	return nil
}

// describeValidationError uses the validator's reasons only: its full messages quote the request,
// passwords included.
func describeValidationError(err error) error {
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
		return errMalformedBody
	}
}

// findInnermostSchemaError unwraps the error of an allOf, which does not name the field itself.
func findInnermostSchemaError(schemaError *openapi3.SchemaError) *openapi3.SchemaError {
	if cause, hasCause := errors.AsType[*openapi3.SchemaError](schemaError.Origin); hasCause {
		return findInnermostSchemaError(cause)
	}
	return schemaError
}
