// Package app wires the features together for the release entry, the dev entry and the tests.
package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"tercet/internal/assistant"
	"tercet/internal/auth"
	"tercet/internal/catalog"
	"tercet/internal/formvideo"
	"tercet/internal/httpapi"
	"tercet/internal/jobs"
	"tercet/internal/live"
	"tercet/internal/media"
	"tercet/internal/metrics"
	"tercet/internal/notification"
	"tercet/internal/postgres"
	"tercet/internal/purchase"
	"tercet/internal/record"
	"tercet/internal/token"
	"tercet/internal/wearable"
)

// Dependencies are the adapters, or their fakes, that an entry injects.
type Dependencies struct {
	Logger   *slog.Logger
	Now      func() time.Time
	Database *postgres.Database
	Mailer   auth.Mailer
	Objects  media.ObjectStore
	// ReceiptVerifier is nil while purchases are closed.
	ReceiptVerifier purchase.ReceiptVerifier
	// WearableProviders is keyed by the id that links store. It may be empty.
	WearableProviders map[string]wearable.Provider
	// PushSender is nil on a server that sends no pushes.
	PushSender notification.PushSender
	// ChatModel is nil when only the built-in responder answers in the concierge.
	ChatModel assistant.Model
}

// App is the API's handler and the services behind it.
type App struct {
	Handler   http.Handler
	Store     *record.Store
	Catalog   *catalog.Catalog
	Auth      *auth.Service
	Media     *media.Service
	Wearables *wearable.Service
	Assistant *assistant.Assistant
	Jobs      []jobs.Job
	Metrics   *metrics.Recorder

	logger         *slog.Logger
	redisClient    *redis.Client
	queue          *jobs.Queue
	hub            *live.Hub
	metricsAddress string
}

// New builds the API from config and dependencies. It connects to neither Redis nor the object store.
func New(config Config, dependencies Dependencies) (*App, error) {
	if config.BcryptCost < bcrypt.MinCost || config.BcryptCost > bcrypt.MaxCost {
		return nil, fmt.Errorf("BCRYPT_COST must be between %d and %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, config.BcryptCost)
	}
	signer, err := token.NewSigner(config.TokenSecrets, dependencies.Now)
	if err != nil {
		return nil, err
	}
	content, err := catalog.Load()
	if err == nil {
		err = content.SetContactEmail(config.ContactEmail)
	}
	if err != nil {
		return nil, err
	}
	var tokenCipher *wearable.TokenCipher
	if len(dependencies.WearableProviders) > 0 {
		if tokenCipher, err = wearable.NewTokenCipher(config.WearableTokenKeys); err != nil {
			return nil, err
		}
	}
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, password included.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/database")
	}
	redisClient := redis.NewClient(redisOptions)
	store := &record.Store{Database: dependencies.Database, Now: dependencies.Now}
	application := &App{
		Store:   store,
		Catalog: content,
		Auth:    &auth.Service{Store: store, Signer: signer, Mailer: dependencies.Mailer, BcryptCost: config.BcryptCost},
		Media:   &media.Service{Store: store, Objects: dependencies.Objects, Signer: signer},
		Wearables: &wearable.Service{
			Store: store, Providers: dependencies.WearableProviders, Cipher: tokenCipher, Logger: dependencies.Logger,
		},
		Assistant:      &assistant.Assistant{Store: store, Catalog: content, Model: dependencies.ChatModel, Logger: dependencies.Logger},
		logger:         dependencies.Logger,
		redisClient:    redisClient,
		metricsAddress: config.MetricsAddress,
		queue:          jobs.NewQueue(redisClient, dependencies.Logger),
	}
	application.hub = &live.Hub{Store: store, Redis: redisClient, Authenticate: application.Auth.Authenticate, Logger: dependencies.Logger}
	application.Metrics = metrics.NewRecorder(store.Pool, application.hub.CountConnections)
	application.Jobs = application.listJobs(notification.Pusher{Store: store, Sender: dependencies.PushSender})
	application.Handler, err = httpapi.NewHandler(&httpapi.Server{
		Logger:            dependencies.Logger,
		Metrics:           application.Metrics,
		TrustedProxyCount: config.TrustedProxyCount,
		Store:             store,
		Catalog:           content,
		Auth:              application.Auth,
		Media:             application.Media,
		Wearables:         application.Wearables,
		Live:              application.hub,
		FormVideos:        formvideo.Service{Store: store, Catalog: content, Media: application.Media},
		Assistant:         application.Assistant,
		ReceiptVerifier:   dependencies.ReceiptVerifier,
	})
	return application, err
}
