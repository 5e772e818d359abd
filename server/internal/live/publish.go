package live

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// lateEntryDayCount is how long after a challenge's end an entry that syncs late still sends an event.
const lateEntryDayCount = 7

var eventTypeByMemberSignal = map[record.SignalKind]api.LiveEventType{
	record.SignalNotificationsChanged: api.LiveEventTypeNotifications,
	record.SignalBadgeEarned:          api.LiveEventTypeBadges,
	record.SignalMembershipEnded:      api.LiveEventTypeTeam,
	record.SignalBlockChanged:         api.LiveEventTypeTeam,
	record.SignalCoachingChanged:      api.LiveEventTypeCoaching,
	record.SignalThreadChanged:        api.LiveEventTypeConcierge,
	record.SignalDashboardChanged:     api.LiveEventTypeDashboard,
}

// addressedEvent is the message between replicas.
type addressedEvent struct {
	UserIDs []uuid.UUID
	Event   api.LiveEvent
}

// PublishSignals sends the events that follow from drained signals to every replica.
func (h *Hub) PublishSignals(ctx context.Context, idsByKind map[record.SignalKind]uuid.UUIDs) error {
	if len(idsByKind[record.SignalReportsChanged]) > 0 {
		coachIDs, err := h.Store.ListCoachIDs(ctx)
		if err != nil {
			return fmt.Errorf("list coaches: %w", err)
		}
		idsByKind[record.SignalDashboardChanged] = coachIDs
	}
	for kind, eventType := range eventTypeByMemberSignal {
		if err := h.publishEvent(ctx, idsByKind[kind], api.LiveEvent{Type: eventType}); err != nil {
			return err
		}
	}
	teamIDs := idsByKind[record.SignalTeamChanged]
	if activeUserIDs := idsByKind[record.SignalActivityChanged]; len(activeUserIDs) > 0 {
		activeTeamIDs, err := h.Store.ListRecentTeamIDs(ctx, db.ListRecentTeamIDsParams{
			UserIds: activeUserIDs, MinEndDate: calendar.DateOf(h.Store.Now()) - lateEntryDayCount,
		})
		if err != nil {
			return fmt.Errorf("list teams of active members: %w", err)
		}
		teamIDs = append(teamIDs, activeTeamIDs...)
	}
	for _, teamID := range teamIDs {
		userIDs, err := h.Store.ListTeamViewerIDs(ctx, teamID)
		if err != nil {
			return fmt.Errorf("list members of team %s: %w", teamID, err)
		}
		if err := h.publishEvent(ctx, userIDs, api.LiveEvent{Type: api.LiveEventTypeTeam, TeamID: &teamID}); err != nil {
			return err
		}
	}
	return nil
}

func (h *Hub) publishEvent(ctx context.Context, userIDs []uuid.UUID, event api.LiveEvent) error {
	if len(userIDs) == 0 {
		return nil
	}
	payload, err := json.Marshal(addressedEvent{UserIDs: userIDs, Event: event})
	if err != nil {
		return fmt.Errorf("encode event: %w", err)
	}
	return h.Redis.Publish(ctx, channelName, payload).Err()
}
