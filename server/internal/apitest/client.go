package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/internal/api"
)

// Header is a request header for Send.
type Header struct{ Name, Value string }

// WithIdempotencyKey returns the Idempotency-Key header.
func WithIdempotencyKey(key string) Header {
	return Header{"Idempotency-Key", key}
}

// WithAccessToken returns the Authorization header.
func WithAccessToken(accessToken string) Header {
	return Header{"Authorization", "Bearer " + accessToken}
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// IsConnectionClosed is true when the server left much of the request unread.
	IsConnectionClosed bool

	t testing.TB
}

// Send makes an unauthenticated request. A []byte body is sent as it is, any other as JSON.
func (s *Server) Send(method, path string, body any, headers ...Header) Response {
	s.t.Helper()
	encoded, isRaw := body.([]byte)
	if body != nil && !isRaw {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(s.t, err)
	}
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.URL+path, bytes.NewReader(encoded))
	require.NoError(s.t, err)
	request.Header.Set("Content-Type", "application/json")
	for _, header := range headers {
		request.Header.Set(header.Name, header.Value)
	}
	response, err := s.client.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, IsConnectionClosed: response.Close, t: s.t}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with the expected status and code.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ProblemCode) api.Problem {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.Equal(r.t, "application/problem+json", r.Header.Get("Content-Type"))
	var actual api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, actual.Detail)
	return actual
}

// RequireInvalidField fails the test unless the response is a 400 problem that names expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	actual := r.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	require.NotNil(r.t, actual.Errors, actual.Detail)
	require.Equal(r.t, expectedField, (*actual.Errors)[0].Field)
}

// Decode returns the body of a 200 response, and fails the test for any other status.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
