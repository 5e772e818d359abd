package httpapi

import (
	"context"
	"net/http"

	"github.com/gorilla/websocket"

	"tercet/internal/api"
	"tercet/internal/live"
	"tercet/internal/problem"
)

func (s *Server) OpenLiveConnection(ctx context.Context, _ api.OpenLiveConnectionRequestObject) (api.OpenLiveConnectionResponseObject, error) {
	if !websocket.IsWebSocketUpgrade(getRequest(ctx)) {
		return nil, problem.New(api.ProblemCodeInvalidRequest, "the request must be a WebSocket handshake")
	}
	return upgradeResponse{hub: s.Live, request: getRequest(ctx)}, nil
}

// upgradeResponse takes over the connection, which the generated response cannot.
type upgradeResponse struct {
	hub     *live.Hub
	request *http.Request
}

func (r upgradeResponse) VisitOpenLiveConnectionResponse(writer http.ResponseWriter) error {
	r.hub.AcceptConnection(writer, r.request)
	return nil
}
