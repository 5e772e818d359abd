// Package coaching gives a coach access to their assigned members, and to nobody else.
package coaching

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
	"tercet/internal/tier"
)

// GetStatus returns owner's coach, or why there is none.
func GetStatus(ctx context.Context, store *record.Store, owner member.Member) (api.Coaching, error) {
	coach, err := FindCoach(ctx, store.Queries, owner.ID)
	switch {
	case coach != nil:
		return api.Coaching{Status: api.CoachingStatusAssigned, Coach: coach}, nil
	case slices.Contains(tier.ListTiers(api.FeatureCoaching), owner.Tier):
		return api.Coaching{Status: api.CoachingStatusWaiting}, err
	default:
		return api.Coaching{Status: api.CoachingStatusLocked}, err
	}
}

// FindCoach returns nil for a member without a coach.
func FindCoach(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (*api.Author, error) {
	row, err := queries.GetCoach(ctx, memberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get coach of member %s: %w", memberID, err)
	}
	return new(api.Author(row)), nil
}

// SignalCoach tells the coach of tx's member to refetch the dashboard, and returns that coach or nil.
func SignalCoach(ctx context.Context, tx *record.Tx) (*api.Author, error) {
	coach, err := FindCoach(ctx, tx.Queries, tx.Member.ID)
	if coach != nil {
		tx.AddSignal(record.SignalDashboardChanged, coach.ID)
	}
	return coach, err
}

// WriteAsCoach is record.Write on the records of memberID. It checks the assignment under that
// member's row lock, so no write follows a reassignment.
func WriteAsCoach[T any](
	ctx context.Context, store *record.Store, coach member.Member, memberID uuid.UUID, idempotencyKey *string,
	apply func(tx *record.Tx, coachName string) (T, error),
) (T, error) {
	return record.Write(ctx, store, member.Member{ID: memberID}, idempotencyKey, func(tx *record.Tx) (T, error) {
		assigned, err := SignalCoach(ctx, tx)
		if assigned == nil || assigned.ID != coach.ID {
			var zero T
			return zero, cmp.Or[error](err, problem.ErrNotFound)
		}
		return apply(tx, cmp.Or(assigned.DisplayName, "Your coach"))
	})
}
