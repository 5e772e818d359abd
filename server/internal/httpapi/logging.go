package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/felixge/httpsnoop"
)

// logRequests logs the route pattern and never the URL, which can hold a signed token.
func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		metrics := httpsnoop.CaptureMetrics(next, writer, request)
		level := slog.LevelDebug
		if metrics.Code >= http.StatusBadRequest {
			level = slog.LevelInfo
		}
		s.Logger.LogAttrs(request.Context(), level, "request",
			slog.String("route", request.Pattern),
			slog.Int("status", metrics.Code),
			slog.Duration("duration", metrics.Duration),
		)
	})
}
