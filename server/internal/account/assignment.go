package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/tier"
)

// applyAccess changes access in the transaction of queries, and keeps the invariant that the members
// with a coach are the elite ones. It returns the signals to add after the commit.
func applyAccess(ctx context.Context, queries *db.Queries, userID uuid.UUID, access Access) ([]record.Signal, error) {
	if err := queries.LockCoachAssignments(ctx); err != nil {
		return nil, err
	}
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	if err := checkChosenCoach(ctx, queries, user, access); err != nil {
		return nil, err
	}
	err = queries.UpdateUserAccess(ctx, db.UpdateUserAccessParams{
		ID: userID, Role: (*string)(access.Role), Tier: (*string)(access.Tier), CoachID: access.CoachID,
	})
	if err != nil {
		return nil, err
	}
	releasedIDs, err := queries.ReleaseInvalidAssignments(ctx, userID)
	if err != nil {
		return nil, err
	}

	signals, err := assignWaitingMembers(ctx, queries)
	for _, memberID := range append(releasedIDs, userID) {
		signals = append(signals, record.Signal{Kind: record.SignalCoachingChanged, ID: memberID})
	}
	for _, coachID := range []*uuid.UUID{user.CoachID, access.CoachID} {
		if coachID != nil {
			signals = append(signals, record.Signal{Kind: record.SignalDashboardChanged, ID: *coachID})
		}
	}
	return signals, err
}

func checkChosenCoach(ctx context.Context, queries *db.Queries, user db.User, access Access) error {
	if access.CoachID == nil {
		return nil
	}
	coach, err := queries.GetUser(ctx, *access.CoachID)
	switch {
	case err != nil:
		return fmt.Errorf("get coach %s: %w", access.CoachID, err)
	case api.Role(coach.Role) != api.RoleCoach:
		return fmt.Errorf("the role of %s must be coach, got %s", coach.Email, coach.Role)
	case coach.ID == user.ID:
		return errors.New("the coach must be another account")
	default:
		return tier.RequireFeature(cmp.Or(convert.ValueOrZero(access.Tier), api.Tier(user.Tier)), api.FeatureCoaching)
	}
}

func assignWaitingMembers(ctx context.Context, queries *db.Queries) ([]record.Signal, error) {
	memberIDs, err := queries.ListWaitingMemberIDs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list waiting members: %w", err)
	}
	var signals []record.Signal
	for _, memberID := range memberIDs {
		coachID, err := queries.GetCoachWithFewestMembers(ctx, memberID)
		if errors.Is(err, pgx.ErrNoRows) {
			// The member is the only coach.
			continue
		}
		if err == nil {
			err = queries.UpdateUserAccess(ctx, db.UpdateUserAccessParams{ID: memberID, CoachID: &coachID})
		}
		if err != nil {
			return nil, fmt.Errorf("assign a coach to member %s: %w", memberID, err)
		}
		signals = append(signals,
			record.Signal{Kind: record.SignalCoachingChanged, ID: memberID}, record.Signal{Kind: record.SignalDashboardChanged, ID: coachID})
	}
	return signals, nil
}
