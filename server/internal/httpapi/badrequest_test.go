package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
)

const placeholder = "replaced-by-a-bad-value"

var (
	invalidValuesOfAnyType = []string{`null`, `true`, `[null]`, `{"\u0000":"\u0000"}`}
	invalidValuesByType    = map[string][]string{
		"string":    {`1`, `""`, `" "`, `"password\u0000"`, `"\ud800"`, `"` + strings.Repeat("é", 3000) + `"`},
		"uuid":      {`"\u0000"`, `"` + uuid.Nil.String() + `"`},
		"date":      {`"0000-01-01"`, `"9999-12-31"`, `"2026-02-30"`},
		"date-time": {`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`, `"2026-10-26T23:59:60Z"`},
		"integer":   {`"1"`, `-1`, `0`, `0.5`, `2147483648`, `9223372036854775807`, `1e999`},
		"number":    {`"1"`, `-1e308`, `0`, `1e308`, `1e999`},
		"array":     {`[]`, strings.Repeat("[", 20_000) + strings.Repeat("]", 20_000)},
		"object":    {`{}`, `{`, strings.Repeat(`{"a":`, 5000) + "1" + strings.Repeat("}", 5000)},
	}
	invalidParameters = []string{
		"a", "\x00", "\xff", "-1", "1e99", "2147483648", "9223372036854775807", "9223372036854775808", "0000-01-01", "9999-12-31",
		uuid.Nil.String(), strings.Repeat("a", 3000), base64.RawURLEncoding.EncodeToString([]byte(`{"time":"0000-01-01T00:00:00+23:59"}`)),
	}
	idPropertyPattern = regexp.MustCompile(`"id":"[0-9a-f-]{36}"`)
)

// visitPositions calls visit once per position that schema declares, with a copy of value that holds placeholder there.
func visitPositions(schema *openapi3.Schema, value any, visit func(position *openapi3.Schema, marked any)) {
	visit(schema, placeholder)
	for _, subschema := range schema.AllOf {
		visitPositions(subschema.Value, value, visit)
	}
	object, _ := value.(map[string]any)
	for name, property := range schema.Properties {
		visitPositions(property.Value, object[name], func(position *openapi3.Schema, marked any) {
			markedObject := map[string]any{}
			maps.Copy(markedObject, object)
			markedObject[name] = marked
			visit(position, markedObject)
		})
	}
	if items, _ := value.([]any); schema.Items != nil {
		visitPositions(schema.Items.Value, append(items, nil)[0], func(position *openapi3.Schema, marked any) { visit(position, []any{marked}) })
	}
}

func listInvalidBodies(t *testing.T, c operationCase) (bodies []string) {
	t.Helper()
	if upload, isUpload := c.body.([]byte); isUpload {
		return []string{"", "{}", strings.ReplaceAll(string(upload), "name=file", "name=other"), string(apitest.EncodeFilePart("\x00"))}
	}
	if c.body == nil {
		return nil
	}
	encodeJSON := func(value any) []byte {
		encoded, err := json.Marshal(value)
		require.NoError(t, err)
		return encoded
	}
	var validBody any
	require.NoError(t, json.Unmarshal(encodeJSON(c.body), &validBody))

	visitPositions(c.getBodySchema(), validBody, func(position *openapi3.Schema, marked any) {
		for _, invalidValue := range slices.Concat(invalidValuesOfAnyType, invalidValuesByType[strings.Join(position.Type.Slice(), "")], invalidValuesByType[position.Format]) {
			// New ids keep the request from being handled as a replay.
			body := idPropertyPattern.ReplaceAllStringFunc(string(encodeJSON(marked)), func(string) string { return `"id":"` + uuid.NewString() + `"` })
			bodies = append(bodies, strings.Replace(body, strconv.Quote(placeholder), invalidValue, 1))
		}
	})
	return bodies
}

func TestNoInvalidBodyGivesAServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	records := server.CreateRecords()

	for _, c := range loadCases(t, server, records) {
		if isLastCase := c.operationID == "deleteAccount"; isLastCase {
			requireReadable(records.Owner)
		}
		for _, body := range listInvalidBodies(t, c) {
			c.body = []byte(body)
			status := c.sendRequest(c.selectAuthorizedCaller(records).Send, nil).Status
			assert.True(t, status < 500 && status != http.StatusTooManyRequests, "%s returned status %d for %.600s", c.operationID, status, body)
		}
	}
}

// requireReadable shows that no accepted value has broken a later read.
func requireReadable(owner *apitest.Member) {
	for _, path := range []string{"/sync", "/export", "/today", "/teams", "/photos", "/badges", "/workouts"} {
		owner.Send(http.MethodGet, path, nil).RequireStatus(http.StatusOK)
	}
}

func TestNoInvalidParameterGivesAServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	records := server.CreateRecords()

	for _, c := range loadCases(t, server, records) {
		for _, parameter := range c.parameters {
			for _, invalidValue := range invalidParameters {
				status := sendWithParameter(c, c.selectAuthorizedCaller(records).Send, parameter.Value, invalidValue).Status
				assert.Less(t, status, 500, "%s with %s=%.40q", c.operationID, parameter.Value.Name, invalidValue)
			}
		}
	}
}

func sendWithParameter(c operationCase, send sendFunc, parameter *openapi3.Parameter, value string) apitest.Response {
	switch parameter.In {
	case openapi3.ParameterInQuery:
		return c.sendRequest(send, url.Values{parameter.Name: {value}})
	case openapi3.ParameterInHeader:
		// No HTTP header can carry U+0000.
		return c.sendRequest(send, nil, apitest.Header{Name: parameter.Name, Value: strings.ReplaceAll(value, "\x00", "")})
	default:
		c.pathValues = slices.Clone(c.pathValues)
		c.pathValues[slices.Index(pathParameterPattern.FindAllString(c.pathTemplate, -1), "{"+parameter.Name+"}")] = url.PathEscape(value)
		return c.sendRequest(send, nil)
	}
}
