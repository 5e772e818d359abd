// Command dev runs the API with fakes for every outside service but PostgreSQL, on a seeded
// database. REDIS_URL and S3_ENDPOINT select a real Redis and object store.
// Run it from the server directory.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"tercet/dev/fake"
	"tercet/dev/seed"
	"tercet/internal/adapter/chatmodel"
	"tercet/internal/app"
	"tercet/internal/audiosession"
)

const (
	accountsPath   = "../dev/accounts.json"
	audioDirectory = "content/audio"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	redisURL, stopRedis, err := startRedis()
	if err != nil {
		return err
	}
	defer stopRedis()
	config, err := readConfig(redisURL)
	if err != nil {
		return err
	}
	objects, err := openObjectStore()
	if err != nil {
		return err
	}
	chatModel, err := chatmodel.LoadFromEnvironment()
	if err != nil {
		return err
	}
	database, err := prepareDatabase(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	mailer := &fake.Mailer{Output: os.Stdout}
	pushSender := &fake.PushSender{}
	wearableProvider := fake.StartWearableProvider()
	defer wearableProvider.Close()
	publicURL := cmp.Or(os.Getenv("EXPO_PUBLIC_API_URL"), "http://"+config.HTTPAddress)
	application, err := app.New(config, app.Dependencies{
		Logger: logger, Now: time.Now, Database: database, Mailer: mailer, Objects: objects, ReceiptVerifier: fake.ReceiptVerifier{},
		WearableProviders: wearableProvider.NewAdapters(publicURL + authorizationPath),
		PushSender:        pushSender,
		ChatModel:         chatModel,
	})
	if err != nil {
		return err
	}
	if _, err := audiosession.LoadTracks(ctx, objects, application.Catalog.AudioSessions, os.DirFS(audioDirectory)); err != nil {
		logger.Error("audio tracks were not loaded", "directory", audioDirectory, "error", err)
	}
	if err := seedAccounts(ctx, application, wearableProvider); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	devRoutes := routes{application: application, mailer: mailer, wearableProvider: wearableProvider, pushSender: pushSender}
	return application.Run(ctx, listener, newHandler(devRoutes))
}

func seedAccounts(ctx context.Context, application *app.App, wearableProvider *fake.WearableProvider) error {
	accounts, err := seed.ReadAccounts(accountsPath)
	if err != nil {
		return err
	}
	if err := seed.CreateAccounts(ctx, application, wearableProvider, accounts); err != nil {
		return err
	}
	fmt.Println("Dev logins:")
	for _, account := range accounts {
		fmt.Printf("  %-18s %-20s %s\n", account.Key, account.Email, account.Password)
	}
	return nil
}
