package apitest

import (
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
)

// OpenSocket connects to /live and sends accessToken. The socket closes with the test.
func (s *Server) OpenSocket(accessToken string) *websocket.Conn {
	s.t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), "ws"+strings.TrimPrefix(s.URL, "http")+"/live", nil)
	require.NoError(s.t, err)
	defer response.Body.Close()
	s.t.Cleanup(func() { socket.Close() })
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(s.t, socket.WriteJSON(api.LiveAuthentication{AccessToken: accessToken}))
	return socket
}
