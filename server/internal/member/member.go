// Package member describes the authenticated caller that features act for.
package member

import (
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
)

// Member is read from PostgreSQL on every request, so a change of role or tier applies at once.
type Member struct {
	ID            uuid.UUID
	AuthSessionID uuid.UUID
	Role          api.Role
	Tier          api.Tier
	Zones         calendar.ZoneSchedule
	CreatedAt     time.Time
}

// westernmostZone gives the earliest date that any member can have had at an instant. The zone at
// sign-up is not stored, and travel must not put the sign-up day out of range.
var westernmostZone = time.FixedZone("UTC-12", -12*60*60)

// SignUpDate returns the first date of the member's practice.
func (m Member) SignUpDate() calendar.Date {
	return calendar.DateOf(m.CreatedAt.In(westernmostZone))
}
