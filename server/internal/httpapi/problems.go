package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net"
	"net/http"
	"strconv"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tercet/internal/api"
	"tercet/internal/problem"
)

var statusByProblemCode = map[api.ProblemCode]int{
	api.ProblemCodeInvalidRequest:        http.StatusBadRequest,
	api.ProblemCodeInvalidCode:           http.StatusBadRequest,
	api.ProblemCodeInvalidCredentials:    http.StatusUnauthorized,
	api.ProblemCodeUnauthenticated:       http.StatusUnauthorized,
	api.ProblemCodeAccountDeleted:        http.StatusUnauthorized,
	api.ProblemCodeForbidden:             http.StatusForbidden,
	api.ProblemCodeTierRequired:          http.StatusForbidden,
	api.ProblemCodePurchasesClosed:       http.StatusForbidden,
	api.ProblemCodeNotFound:              http.StatusNotFound,
	api.ProblemCodeMethodNotAllowed:      http.StatusMethodNotAllowed,
	api.ProblemCodeRecordDeleted:         http.StatusGone,
	api.ProblemCodeBodyTooLarge:          http.StatusRequestEntityTooLarge,
	api.ProblemCodeDateOutOfRange:        http.StatusUnprocessableEntity,
	api.ProblemCodeFileTooLarge:          http.StatusRequestEntityTooLarge,
	api.ProblemCodeUnsupportedMediaType:  http.StatusUnsupportedMediaType,
	api.ProblemCodeMediaTypeMismatch:     http.StatusUnsupportedMediaType,
	api.ProblemCodeMediaCorrupt:          http.StatusUnprocessableEntity,
	api.ProblemCodeTooManyPixels:         http.StatusUnprocessableEntity,
	api.ProblemCodeVideoTooLong:          http.StatusUnprocessableEntity,
	api.ProblemCodeAuthorizationFailed:   http.StatusBadRequest,
	api.ProblemCodeGuidelinesNotAccepted: http.StatusForbidden,
	api.ProblemCodeRoleRequired:          http.StatusForbidden,
	api.ProblemCodeTeamCodeNotFound:      http.StatusNotFound,
	api.ProblemCodeChallengeEnded:        http.StatusConflict,
	api.ProblemCodeEndBeforeStart:        http.StatusUnprocessableEntity,
	api.ProblemCodeIncorrectPassword:     http.StatusForbidden,
	api.ProblemCodeUnrecognizedFile:      http.StatusUnprocessableEntity,
	api.ProblemCodeUnsupportedEncoding:   http.StatusUnprocessableEntity,
	api.ProblemCodeAmbiguousDates:        http.StatusUnprocessableEntity,
	api.ProblemCodeWeightUnitRequired:    http.StatusUnprocessableEntity,
	api.ProblemCodeRateLimited:           http.StatusTooManyRequests,
	api.ProblemCodeInternal:              http.StatusInternalServerError,
	api.ProblemCodeUnavailable:           http.StatusServiceUnavailable,
}

// writeError responds with the RFC 9457 problem for err. The text of other errors goes only to the log.
func (s *Server) writeError(writer http.ResponseWriter, request *http.Request, err error) {
	cause := classifyError(err)
	status := statusByProblemCode[cause.Code]
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		s.Logger.ErrorContext(request.Context(), "request failed", "route", request.Pattern, "error", err)
	}
	body := api.Problem{Title: http.StatusText(status), Status: status, Code: cause.Code, Detail: cause.Detail}
	if cause.Field != "" {
		body.Errors = &[]api.FieldError{{Field: cause.Field, Detail: cause.Detail}}
	}
	if cause.RetryAfter > 0 {
		writer.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(cause.RetryAfter.Seconds()))))
	}
	writer.Header().Set("Content-Type", "application/problem+json")
	writer.WriteHeader(status)
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}

// writeResponseError is writeError, except when the client's own connection failed in mid-response.
func (s *Server) writeResponseError(writer http.ResponseWriter, request *http.Request, err error) {
	if cause, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError && cause.Op == "write" && errors.Is(request.Context().Err(), context.Canceled) {
		return
	}
	s.writeError(writer, request, err)
}

// writeDecodingError responds to a request that passed validation but does not fit the Go types,
// such as the date 2026-02-30.
func (s *Server) writeDecodingError(writer http.ResponseWriter, request *http.Request, err error) {
	s.writeError(writer, request, problem.New(api.ProblemCodeInvalidRequest, "%v", err))
}

func classifyError(err error) *problem.Error {
	if cause, isProblem := errors.AsType[*problem.Error](err); isProblem {
		return cause
	}
	if cause, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(api.ProblemCodeBodyTooLarge, "the request body must have at most %d bytes", cause.Limit)
	}
	if cause, isPostgres := errors.AsType[*pgconn.PgError](err); isPostgres {
		switch cause.Code {
		case pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter:
			return problem.New(api.ProblemCodeInvalidRequest, "text must be valid UTF-8 without U+0000")
		case pgerrcode.ForeignKeyViolation:
			return problem.ErrNotFound
		case pgerrcode.CheckViolation:
			return problem.New(api.ProblemCodeInvalidRequest, "a value is outside its allowed range")
		}
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.ErrNotFound
	}
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError || errors.Is(err, context.DeadlineExceeded) {
		return problem.New(api.ProblemCodeUnavailable, "a dependency did not respond in time")
	}
	return problem.New(api.ProblemCodeInternal, "the server could not complete the request")
}
