package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const jsonMediaType = "application/json"

var errMalformedBody = problem.New(api.ProblemCodeInvalidRequest, "the request body must be well-formed %s in UTF-8", jsonMediaType)

// uuidFormatOption makes a malformed UUID a field error. The validator skips that format by default.
var uuidFormatOption = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

// validateBody checks the JSON body against schema, and replaces it with the checked properties.
// Decoding the original bytes into a struct would admit unchecked values, because encoding/json
// matches names in any letter case and merges the values of repeated names.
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
	if err := schema.VisitJSON(value, openapi3.VisitAsRequest(), uuidFormatOption); err != nil {
		return describeValidationError(err)
	}
	removeUndeclaredProperties(value, schema)
	if encoded, err = json.Marshal(value); err != nil {
		return fmt.Errorf("encode validated body: %w", err)
	}
	request.Body = io.NopCloser(bytes.NewReader(encoded))
	return nil
}

func removeUndeclaredProperties(value any, schema *openapi3.Schema) {
	switch value := value.(type) {
	case []any:
		for _, item := range value {
			removeUndeclaredProperties(item, schema.Items.Value)
		}
	case map[string]any:
		for name, property := range value {
			if propertySchema := findPropertySchema(schema, name); propertySchema != nil {
				removeUndeclaredProperties(property, propertySchema.Value)
			} else {
				delete(value, name)
			}
		}
	}
}

func findPropertySchema(schema *openapi3.Schema, name string) *openapi3.SchemaRef {
	if property, isDeclared := schema.Properties[name]; isDeclared {
		return property
	}
	for _, subschema := range schema.AllOf {
		if property := findPropertySchema(subschema.Value, name); property != nil {
			return property
		}
	}
	return schema.AdditionalProperties.Schema
}
