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
