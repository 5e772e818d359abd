// Package ratelimit counts attempts in fixed windows in PostgreSQL, so limits hold across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// Limit allows each subject, such as an email address, MaxAttemptCount attempts per Window.
type Limit struct {
	Name            string
	MaxAttemptCount int
	Window          time.Duration
}

// CountAttempt records an attempt by subject and returns a rateLimited problem past the limit.
// Call it outside a transaction, so that a rollback does not undo the count.
func (l Limit) CountAttempt(ctx context.Context, store *record.Store, subject string) error {
	now := store.Now()
	window, err := store.CountRateLimitAttempt(ctx, db.CountRateLimitAttemptParams{
		KeyHash: l.hashKey(subject), Now: now, ExpiresAt: now.Add(l.Window),
	})
	if err != nil {
		return fmt.Errorf("count attempt for limit %q: %w", l.Name, err)
	}
	if window.AttemptCount <= l.MaxAttemptCount {
		return nil
	}
	return &problem.Error{
		Code:       api.ProblemCodeRateLimited,
		Detail:     fmt.Sprintf("the limit on %s is %d in %s", l.Name, l.MaxAttemptCount, l.Window),
		RetryAfter: window.ExpiresAt.Sub(now),
	}
}

// RefundAttempt decrements the attempt count, for limits that apply to failures only.
func (l Limit) RefundAttempt(ctx context.Context, store *record.Store, subject string) error {
	if err := store.RefundRateLimitAttempt(ctx, l.hashKey(subject)); err != nil {
		return fmt.Errorf("refund attempt for limit %q: %w", l.Name, err)
	}
	return nil
}

func (l Limit) hashKey(subject string) []byte {
	hash := sha256.Sum256([]byte(l.Name + "\n" + subject))
	return hash[:]
}
