package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"mime"
	"net/http"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const jsonMediaType = "application/json"

var errMalformedBody = problem.New(api.ProblemCodeInvalidRequest, "the request body must be well-formed %s in UTF-8", jsonMediaType)

// formatOption checks formats with the parsers that later read them, so a bad value is a field error.
var formatOption = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
})

// validatedBody passes the checked value to the generated handlers, which bind it by exact names.
// Decoding the original bytes would admit unchecked values, because encoding/json matches names
// in any letter case and merges the values of repeated names.
type validatedBody struct {
	io.Closer
	value any
}

// ValidatedValue implements the interface that runtime.BindJSONBody looks for.
func (b validatedBody) ValidatedValue() any {
	return b.value
}

// Read is called only when the value does not fit the handler's type.
func (validatedBody) Read([]byte) (int, error) {
	return 0, errors.New("an integer must fit in 64 bits")
}

// validateBody checks the JSON body against schema, and replaces it with the checked value.
func validateBody(request *http.Request, schema *openapi3.Schema) error {
	encoded, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return problem.ErrIncompleteBody
	}
	var value any
	mediaType, _, _ := mime.ParseMediaType(request.Header.Get("Content-Type"))
	if mediaType != jsonMediaType || !utf8.Valid(encoded) || json.Unmarshal(encoded, &value) != nil {
		return errMalformedBody
	}
	if err := schema.VisitJSON(value, openapi3.VisitAsRequest(), formatOption); err != nil {
		return describeValidationError(err)
	}
	request.Body = validatedBody{Closer: request.Body, value: value}
	return nil
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		_, err := time.Parse(layout, text)
		return err
	})
}
