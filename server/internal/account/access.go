package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// Access is what no member can grant to themselves. A nil field stays as it is.
type Access struct {
	Role *api.Role `json:"role"`
	Tier *api.Tier `json:"tier"`
	// CoachID overrides the automatic choice of a coach.
	CoachID *uuid.UUID `json:"coachId"`
}

// UpdateAccess sets the role, tier or coach of userID, with effect from everyone's next request.
func UpdateAccess(ctx context.Context, store *record.Store, userID uuid.UUID, access Access) (api.User, error) {
	if access.Role != nil && !access.Role.Valid() {
		return api.User{}, fmt.Errorf("role must be member, coach or admin, got %q", *access.Role)
	}
	if access.Tier != nil && !access.Tier.Valid() {
		return api.User{}, fmt.Errorf("tier must be free, aligned or elite, got %q", *access.Tier)
	}
	var signals []record.Signal
	err := store.RunTransaction(ctx, func(queries *db.Queries) (err error) {
		signals, err = applyAccess(ctx, queries, userID, access, store.Now())
		return err
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update access of user %s: %w", userID, err)
	}
	store.Signals.Add(signals...)
	return GetUser(ctx, store.Queries, userID, store.Now())
}

// GetMember returns userID as the member that a background job acts for.
func GetMember(ctx context.Context, store *record.Store, userID uuid.UUID) (member.Member, error) {
	row, err := store.GetUser(ctx, userID)
	if err != nil {
		return member.Member{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return ToMember(row)
}

// ToMember converts a row to the member that features act for.
func ToMember(row db.User) (member.Member, error) {
	zones, err := calendar.LoadZoneSchedule(row.TimeZone, row.NextTimeZone, row.NextTimeZoneAt)
	return member.Member{ID: row.ID, Role: api.Role(row.Role), Tier: api.Tier(row.Tier), Zones: zones, CreatedAt: row.CreatedAt}, err
}
