// Package app wires the features together for the release entry, the dev entry and the tests.
package app

import (
	"log/slog"
	"net/http"
	"time"

	"tercet/internal/auth"
	"tercet/internal/catalog"
	"tercet/internal/httpapi"
	"tercet/internal/postgres"
	"tercet/internal/record"
	"tercet/internal/token"
)

// Dependencies are the adapters, or their stand-ins, that an entry hands in.
type Dependencies struct {
	Logger   *slog.Logger
	Now      func() time.Time
	Database *postgres.Database
	Mailer   auth.Mailer
}

// NewHandler builds the API from config and dependencies.
func NewHandler(config Config, dependencies Dependencies) (http.Handler, error) {
	signer, err := token.NewSigner(config.TokenSecrets, dependencies.Now)
	if err != nil {
		return nil, err
	}
	content, err := catalog.Load()
	if err != nil {
		return nil, err
	}
	store := &record.Store{Database: dependencies.Database, Now: dependencies.Now}
	return httpapi.NewHandler(&httpapi.Server{
		Logger:            dependencies.Logger,
		TrustedProxyCount: config.TrustedProxyCount,
		Store:             store,
		Catalog:           content,
		Auth:              &auth.Service{Store: store, Signer: signer, Mailer: dependencies.Mailer, BcryptCost: config.BcryptCost},
	})
}
