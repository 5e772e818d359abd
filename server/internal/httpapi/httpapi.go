// Package httpapi serves the operations of openapi.yaml on net/http, one file per resource.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"tercet"
	"tercet/internal/api"
	"tercet/internal/assistant"
	"tercet/internal/auth"
	"tercet/internal/catalog"
	"tercet/internal/formvideo"
	"tercet/internal/live"
	"tercet/internal/media"
	"tercet/internal/metrics"
	"tercet/internal/purchase"
	"tercet/internal/record"
	"tercet/internal/wearable"
)

// Server implements the generated handler interface by calling the features.
type Server struct {
	Logger  *slog.Logger
	Metrics *metrics.Recorder
	// TrustedProxyCount is the number of reverse proxies that append to X-Forwarded-For.
	TrustedProxyCount int

	Store      *record.Store
	Catalog    *catalog.Catalog
	Auth       *auth.Service
	Media      *media.Service
	Wearables  *wearable.Service
	Live       *live.Hub
	FormVideos formvideo.Service
	Assistant  *assistant.Assistant
	// ReceiptVerifier is nil while purchases are closed.
	ReceiptVerifier purchase.ReceiptVerifier
}

// NewHandler returns the handler of the whole API.
func NewHandler(server *Server) (http.Handler, error) {
	document, err := openapi3.NewLoader().LoadFromData(tercet.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	strictHandler := api.NewStrictHandlerWithOptions(server, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  server.writeDecodingError,
		ResponseErrorHandlerFunc: server.writeResponseError,
	})
	handler := api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       newRouter(server, document),
		ErrorHandlerFunc: server.writeDecodingError,
	})
	return server.logRequests(handler), nil
}
