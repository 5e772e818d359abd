// Package wearable connects members to wearable providers, keeps their tokens and syncs their data.
package wearable

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/record"
	"tercet/internal/recovery"
)

// RedirectURL is where a provider returns the member after authorization. It opens the app.
const RedirectURL = "tercet://wearable-authorization"

var (
	// ErrAccessTokenRejected reports an access token that a refresh may replace.
	ErrAccessTokenRejected = errors.New("the provider rejected the access token")
	// ErrAccessDenied reports a failure that only a new authorization can fix.
	ErrAccessDenied = errors.New("the provider denied access")
)

// RateLimitError reports that the provider's quota is used up.
type RateLimitError struct {
	// RetryAfter is zero when the provider did not say.
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("the provider's rate limit ends in %s", e.RetryAfter)
}

// Token is a member's pair of credentials at a provider.
type Token struct {
	AccessToken  string
	RefreshToken string
}

// Records is a member's data over a range of dates.
type Records struct {
	// Readings has at most one item per date.
	Readings []recovery.Reading
	Workouts []api.WatchWorkout
}

// Provider is a wearable's cloud service. Its errors must hold no token and no health data.
type Provider interface {
	Name() string
	BuildAuthorizationURL(state, codeVerifier string) string
	ExchangeCode(ctx context.Context, code, codeVerifier string) (Token, error)
	// RefreshToken may invalidate both parts of current.
	RefreshToken(ctx context.Context, current Token) (Token, error)
	RevokeToken(ctx context.Context, current Token) error
	// FetchRecords reads every page from firstDate through lastDate.
	FetchRecords(ctx context.Context, accessToken string, firstDate, lastDate calendar.Date) (Records, error)
}

// Service holds the dependencies of the link operations.
type Service struct {
	Store *record.Store
	// Providers is keyed by the id that links store.
	Providers map[string]Provider
	// Cipher is nil when there are no providers.
	Cipher *TokenCipher
	Logger *slog.Logger
}

// linkKey identifies a link. It converts to the parameters of the queries on one link.
type linkKey struct {
	UserID   uuid.UUID
	Provider string
}
