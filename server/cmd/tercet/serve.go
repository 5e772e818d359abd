package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"runtime/debug"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"tercet/internal/adapter/chatmodel"
	"tercet/internal/adapter/gorush"
	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/adapter/s3"
	"tercet/internal/adapter/smtp"
	"tercet/internal/app"
	"tercet/internal/postgres"
)

// defaultGCPercent makes garbage collections less frequent. The live heap is a few MiB, so at Go's default of 100
// they run many times a second under load.
const defaultGCPercent = 150

type serveConfig struct {
	App    app.Config
	SMTP   smtp.Config
	Gorush gorush.Config
}

func serveAPI(ctx context.Context, _ *cli.Command) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	config, err := env.ParseAs[serveConfig]()
	if err != nil {
		return err
	}
	mailer, err := smtp.NewMailer(config.SMTP)
	if err != nil {
		return err
	}
	objects, err := s3.NewObjectStoreFromEnvironment()
	if err != nil {
		return err
	}
	wearableProviders, err := oauthprovider.LoadFromEnvironment()
	if err != nil {
		return err
	}
	chatModel, err := chatmodel.LoadFromEnvironment()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, config.App.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()

	logger := newLogger(config.App.LogLevel)
	application, err := app.New(config.App, app.Dependencies{
		Logger: logger, Now: time.Now, Database: database, Mailer: mailer, Objects: objects,
		WearableProviders: wearableProviders,
		PushSender:        gorush.NewPushSender(config.Gorush),
		ChatModel:         chatModel,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.App.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return application.Run(ctx, listener, application.Handler)
}
