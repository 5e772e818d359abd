package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/tier"
)

// applyAccess changes access in the transaction of queries, and keeps the invariant that the members
// with a coach are the elite ones. It returns the signals to add after the commit.
func applyAccess(ctx context.Context, queries *db.Queries, userID uuid.UUID, access Access, now time.Time) ([]record.Signal, error) {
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

	signals, err := assignWaitingMembers(ctx, queries, now)
	if err != nil {
		return nil, err
	}
	for _, memberID := range append(releasedIDs, userID) {
		signals = append(signals, record.Signal{Kind: record.SignalCoachingChanged, ID: memberID})
	}
	if user.CoachID != nil {
		signals = append(signals, record.Signal{Kind: record.SignalDashboardChanged, ID: *user.CoachID})
	}
	if access.CoachID == nil || *access.CoachID == convert.ValueOrZero(user.CoachID) {
		return signals, nil
	}
	coachSignals, err := notifyNewCoach(ctx, queries, *access.CoachID, userID, now)
	return append(signals, coachSignals...), err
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

func assignWaitingMembers(ctx context.Context, queries *db.Queries, now time.Time) ([]record.Signal, error) {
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
		coachSignals, err := notifyNewCoach(ctx, queries, coachID, memberID, now)
		if err != nil {
			return nil, err
		}
		signals = append(append(signals, coachSignals...), record.Signal{Kind: record.SignalCoachingChanged, ID: memberID})
	}
	return signals, nil
}

// notifyNewCoach notifies coachID of the open escalation of memberID, if there is one. It returns the
// signals that refresh the coach's dashboard and inbox.
func notifyNewCoach(ctx context.Context, queries *db.Queries, coachID, memberID uuid.UUID, now time.Time) ([]record.Signal, error) {
	dashboardSignal := record.Signal{Kind: record.SignalDashboardChanged, ID: coachID}
	escalation, err := queries.GetOpenEscalation(ctx, memberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return []record.Signal{dashboardSignal}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get open escalation of member %s: %w", memberID, err)
	}
	signals, err := notification.NotifyEscalation(ctx, queries, coachID, escalation, now)
	return append(signals, dashboardSignal), err
}
