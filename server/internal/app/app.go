// Package app wires the features together for the release entry, the dev entry and the tests.
package app

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"golang.org/x/crypto/bcrypt"

	"tercet/internal/auth"
	"tercet/internal/catalog"
	"tercet/internal/httpapi"
	"tercet/internal/media"
	"tercet/internal/postgres"
	"tercet/internal/purchase"
	"tercet/internal/record"
	"tercet/internal/token"
)

// Dependencies are the adapters, or their stand-ins, that an entry hands in.
type Dependencies struct {
	Logger   *slog.Logger
	Now      func() time.Time
	Database *postgres.Database
	Mailer   auth.Mailer
	Objects  media.ObjectStore
	// ReceiptVerifier is nil while purchases are closed.
	ReceiptVerifier purchase.ReceiptVerifier
}

// App is the API's handler and the services behind it.
type App struct {
	Handler http.Handler
	Store   *record.Store
	Catalog *catalog.Catalog
	Auth    *auth.Service
}

// New builds the API from config and dependencies.
func New(config Config, dependencies Dependencies) (*App, error) {
	if config.BcryptCost < bcrypt.MinCost || config.BcryptCost > bcrypt.MaxCost {
		return nil, fmt.Errorf("BCRYPT_COST must be between %d and %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, config.BcryptCost)
	}
	signer, err := token.NewSigner(config.TokenSecrets, dependencies.Now)
	if err != nil {
		return nil, err
	}
	content, err := catalog.Load()
	if err != nil {
		return nil, err
	}
	store := &record.Store{Database: dependencies.Database, Now: dependencies.Now}
	authService := &auth.Service{Store: store, Signer: signer, Mailer: dependencies.Mailer, BcryptCost: config.BcryptCost}
	handler, err := httpapi.NewHandler(&httpapi.Server{
		Logger:            dependencies.Logger,
		TrustedProxyCount: config.TrustedProxyCount,
		Store:             store,
		Catalog:           content,
		Auth:              authService,
		Media:             &media.Service{Objects: dependencies.Objects, Signer: signer},
		ReceiptVerifier:   dependencies.ReceiptVerifier,
	})
	if err != nil {
		return nil, err
	}
	return &App{Handler: handler, Store: store, Catalog: content, Auth: authService}, nil
}
