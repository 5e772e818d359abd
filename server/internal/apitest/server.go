// Package apitest runs the whole API on an isolated PostgreSQL database, with an injected clock.
package apitest

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tercet/dev/fake"
	"tercet/internal/app"
	"tercet/internal/calendar"
	"tercet/internal/postgres"
)

// StartTime is the clock's initial value, a Monday.
const StartTime = "2026-10-26T12:00:00Z"

// WearableTokenKey is the default key that encrypts provider tokens.
const WearableTokenKey = "wearable-token-key-of-the-test-server"

// StartDate is the date of StartTime.
var StartDate = calendar.DateOf(MustParseTime(StartTime))

// Server is a running API together with the fakes that it was given.
type Server struct {
	*app.App
	URL              string
	Database         *postgres.Database
	Clock            *Clock
	Mailer           *fake.Mailer
	Objects          fake.ObjectStore
	Redis            *miniredis.Miniredis
	WearableProvider *fake.WearableProvider
	PushSender       *fake.PushSender

	t      testing.TB
	client *http.Client
}

// Option changes the configuration or the dependencies before the server starts.
type Option func(config *app.Config, dependencies *app.Dependencies)

// NewServer starts a server on a new database. Both end with the test.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{
		Database:         OpenDatabase(t),
		Clock:            &Clock{},
		Mailer:           &fake.Mailer{Output: io.Discard},
		Objects:          fake.ObjectStore{Directory: t.TempDir()},
		Redis:            miniredis.RunT(t),
		WearableProvider: fake.StartWearableProvider(),
		PushSender:       &fake.PushSender{},
		t:                t,
	}
	t.Cleanup(server.WearableProvider.Close)
	server.Clock.Set(StartTime)
	return server.StartReplica(options...)
}

// StartReplica starts another instance of the API on the same database and fakes.
func (s *Server) StartReplica(options ...Option) *Server {
	t, server := s.t, new(*s)
	t.Helper()
	config := app.Config{
		RedisURL:          "redis://" + server.Redis.Addr(),
		TokenSecrets:      []string{strings.Repeat("s", 32)},
		BcryptCost:        bcrypt.MinCost,
		WearableTokenKeys: []string{WearableTokenKey},
	}
	dependencies := app.Dependencies{
		Logger:            slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:               server.Clock.Now,
		Database:          server.Database,
		Mailer:            server.Mailer,
		Objects:           server.Objects,
		ReceiptVerifier:   fake.ReceiptVerifier{},
		PushSender:        server.PushSender,
		WearableProviders: server.WearableProvider.NewAdapters("https://provider.example/authorize"),
	}
	for _, applyOption := range options {
		applyOption(&config, &dependencies)
	}
	var err error
	server.App, err = app.New(config, dependencies)
	require.NoError(t, err)

	httpServer := httptest.NewServer(server.Handler)
	t.Cleanup(httpServer.Close)
	server.URL, server.client = httpServer.URL, httpServer.Client()
	return server
}
