// Package problem defines the errors that features report to API clients.
package problem

import (
	"fmt"
	"strings"
	"time"

	"tercet/internal/api"
)

// Error is a failure whose code and detail are safe to send to the client.
type Error struct {
	Code   api.ProblemCode
	Detail string
	// Field is the dotted path of the request field at fault, if there is one.
	Field string
	// RetryAfter is how long the client must wait, if it is known.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Detail
}

// New returns an Error with a formatted detail.
func New(code api.ProblemCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewInvalidField returns an invalidRequest Error whose detail starts with the field's name.
func NewInvalidField(field, format string, arguments ...any) *Error {
	detail := field + " " + fmt.Sprintf(format, arguments...)
	return &Error{Code: api.ProblemCodeInvalidRequest, Detail: detail, Field: field}
}

// CheckNotBlank returns a field error when text holds only white space.
func CheckNotBlank(field, text string) error {
	if strings.TrimSpace(text) == "" {
		return NewInvalidField(field, "must not be blank")
	}
	return nil
}

// ErrNotFound is the error for both a missing record and another member's record.
var ErrNotFound = New(api.ProblemCodeNotFound, "the resource does not exist")

// ErrIncompleteBody is the error for a request whose upload stalled. A 4xx would make the client reject a valid write.
var ErrIncompleteBody = New(api.ProblemCodeUnavailable, "the request body did not arrive completely")

// RequireRows takes the result of a statement, and returns ErrNotFound when it affected no row.
func RequireRows(rowCount int64, err error) error {
	if err == nil && rowCount == 0 {
		return ErrNotFound
	}
	return err
}
