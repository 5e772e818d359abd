package live

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const (
	closeUnauthenticated  = 4401
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	maxMessageBytes       = 4096
	bufferBytes           = 512
)

var (
	readyEvent = api.LiveEvent{Type: api.LiveEventTypeReady}

	upgrader = websocket.Upgrader{
		ReadBufferSize:  bufferBytes,
		WriteBufferSize: bufferBytes,
		// A connection carries no cookie, so another origin gains nothing without an access token.
		CheckOrigin: func(*http.Request) bool { return true },
	}
)

// connection is one WebSocket. While it is idle, only its reading goroutine exists.
type connection struct {
	socket                *websocket.Conn
	userID, authSessionID uuid.UUID
	writeMutex            sync.Mutex
}

// AcceptConnection upgrades request, or responds to its failed handshake. It returns at once, which
// frees the buffers of the HTTP connection.
func (h *Hub) AcceptConnection(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return
	}
	socket.SetReadLimit(maxMessageBytes)
	client := &connection{socket: socket}
	go func() { client.closeWithCode(h.serveConnection(client)) }()
}

func (h *Hub) serveConnection(client *connection) (closeCode int) {
	var authentication api.LiveAuthentication
	if client.socket.SetReadDeadline(time.Now().Add(authenticationTimeout)) != nil || client.socket.ReadJSON(&authentication) != nil {
		return websocket.ClosePolicyViolation
	}
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	caller, err := h.Authenticate(ctx, authentication.AccessToken)
	cancel()
	if _, isRejected := errors.AsType[*problem.Error](err); isRejected {
		return closeUnauthenticated
	}
	client.userID, client.authSessionID = caller.ID, caller.AuthSessionID
	if err != nil || !h.addConnection(client) {
		return websocket.CloseTryAgainLater
	}
	defer h.removeConnection(client)
	client.sendEvent(readyEvent)
	client.readUntilClosed()
	return websocket.CloseGoingAway
}

// readUntilClosed discards messages until the client closes or stops responding to pings.
func (c *connection) readUntilClosed() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.socket.NextReader()
	}
}

func (c *connection) sendEvent(event api.LiveEvent) {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	if c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || c.socket.WriteJSON(event) != nil {
		c.socket.Close()
	}
}

func (c *connection) sendPing() {
	if c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
		c.socket.Close()
	}
}

func (c *connection) closeWithCode(code int) {
	// The write fails only when the connection has already ended.
	_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	c.socket.Close()
}
