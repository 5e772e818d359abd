// Package live tells connected apps what to refetch, over WebSockets and across replicas.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"tercet/internal/member"
	"tercet/internal/record"
)

const (
	channelName          = "tercet:live"
	sessionCheckInterval = 2 * time.Second
	pingInterval         = 30 * time.Second
	maxConnectionCount   = 20
)

// Hub holds this replica's authenticated connections.
type Hub struct {
	Store        *record.Store
	Redis        *redis.Client
	Authenticate func(ctx context.Context, accessToken string) (member.Member, error)
	Logger       *slog.Logger

	mutex               sync.Mutex
	connectionsByUserID map[uuid.UUID][]*connection
}

// Run delivers every replica's events and watches the connections, until ctx ends.
func (h *Hub) Run(ctx context.Context) error {
	subscription := h.Redis.Subscribe(ctx, channelName)
	messages, sessionChecks, pings := subscription.ChannelWithSubscriptions(), time.Tick(sessionCheckInterval), time.Tick(pingInterval)
	for {
		var err error
		select {
		case message := <-messages:
			err = h.deliverMessage(message)
		case <-sessionChecks:
			err = h.closeRevokedConnections(ctx)
		case <-pings:
			for _, client := range h.listAllConnections() {
				go client.sendPing()
			}
		case <-ctx.Done():
			for _, client := range h.listAllConnections() {
				go client.closeWithCode(websocket.CloseGoingAway)
			}
			return subscription.Close()
		}
		if err != nil && ctx.Err() == nil {
			h.Logger.Error("live connections were not updated", "error", err)
		}
	}
}

func (h *Hub) deliverMessage(message any) error {
	published, isEvent := message.(*redis.Message)
	if !isEvent {
		// The subscription has started or resumed, so clients may have missed events.
		for _, client := range h.listAllConnections() {
			go client.sendEvent(readyEvent)
		}
		return nil
	}
	var addressed addressedEvent
	if err := json.Unmarshal([]byte(published.Payload), &addressed); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range addressed.UserIDs {
		for _, client := range h.connectionsByUserID[userID] {
			go client.sendEvent(addressed.Event)
		}
	}
	return nil
}

// closeRevokedConnections asks PostgreSQL, so it covers every way in which a session ends and works without Redis.
func (h *Hub) closeRevokedConnections(ctx context.Context) error {
	connectionsBySessionID := map[uuid.UUID][]*connection{}
	for _, client := range h.listAllConnections() {
		connectionsBySessionID[client.authSessionID] = append(connectionsBySessionID[client.authSessionID], client)
	}
	if len(connectionsBySessionID) == 0 {
		return nil
	}
	revokedIDs, err := h.Store.ListRevokedSessionIDs(ctx, slices.Collect(maps.Keys(connectionsBySessionID)))
	for _, sessionID := range revokedIDs {
		for _, client := range connectionsBySessionID[sessionID] {
			go client.closeWithCode(closeUnauthenticated)
		}
	}
	return err
}

// CountConnections returns the number of authenticated connections.
func (h *Hub) CountConnections() int {
	return len(h.listAllConnections())
}

func (h *Hub) listAllConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Concat(slices.Collect(maps.Values(h.connectionsByUserID))...)
}

// addConnection returns false when the member already has maxConnectionCount connections.
func (h *Hub) addConnection(client *connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.connectionsByUserID[client.userID]) >= maxConnectionCount {
		return false
	}
	if h.connectionsByUserID == nil {
		h.connectionsByUserID = map[uuid.UUID][]*connection{}
	}
	h.connectionsByUserID[client.userID] = append(h.connectionsByUserID[client.userID], client)
	return true
}

func (h *Hub) removeConnection(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.connectionsByUserID[client.userID], func(other *connection) bool { return other == client })
	if len(remaining) == 0 {
		delete(h.connectionsByUserID, client.userID)
	} else {
		h.connectionsByUserID[client.userID] = remaining
	}
}
