package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/felixge/httpsnoop"
)

// logRequests logs and counts each request by its route pattern, never by its URL, which can hold a signed token.
func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		response := httpsnoop.CaptureMetrics(next, writer, request)
		s.Metrics.ObserveRequest(request.Pattern, response.Code, response.Duration)
		level := slog.LevelDebug
		if response.Code >= http.StatusBadRequest {
			level = slog.LevelInfo
		}
		s.Logger.LogAttrs(request.Context(), level, "request",
			slog.String("route", request.Pattern),
			slog.Int("status", response.Code),
			slog.Duration("duration", response.Duration),
		)
	})
}
