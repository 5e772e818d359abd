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
}

// UpdateAccess sets the role or tier of userID, with effect from the member's next request.
func UpdateAccess(ctx context.Context, store *record.Store, userID uuid.UUID, access Access) (api.User, error) {
	if access.Role != nil && !access.Role.Valid() {
		return api.User{}, fmt.Errorf("role must be member, coach or admin, got %q", *access.Role)
	}
	if access.Tier != nil && !access.Tier.Valid() {
		return api.User{}, fmt.Errorf("tier must be free, aligned or elite, got %q", *access.Tier)
	}
	row, err := store.UpdateUserAccess(ctx, db.UpdateUserAccessParams{
		ID: userID, Role: (*string)(access.Role), Tier: (*string)(access.Tier),
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update access of user %s: %w", userID, err)
	}
	return toUser(row, store.Now())
}

// GetMember returns userID as the member that a background job acts for.
func GetMember(ctx context.Context, store *record.Store, userID uuid.UUID) (member.Member, error) {
	row, err := store.GetUser(ctx, userID)
	if err != nil {
		return member.Member{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	zones, err := calendar.LoadZoneSchedule(row.TimeZone, row.NextTimeZone, row.NextTimeZoneAt)
	return member.Member{ID: userID, Role: api.Role(row.Role), Tier: api.Tier(row.Tier), Zones: zones, CreatedAt: row.CreatedAt}, err
}
