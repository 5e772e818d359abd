package main

import (
	"cmp"
	"os"

	"github.com/caarlos0/env/v11"

	"tercet/dev/fake"
	"tercet/internal/adapter/s3"
	"tercet/internal/app"
	"tercet/internal/media"
)

const (
	defaultDatabaseURL = "postgres:///tercet_dev"
	// defaultTokenSecret is fixed, so sessions survive a restart.
	defaultTokenSecret = "tercet-development-token-secret-0"
	objectDirectory    = "dev/data"
)

func readConfig(redisURL string) (app.Config, error) {
	environment := env.ToMap(os.Environ())
	environment["DATABASE_URL"] = cmp.Or(environment["DATABASE_URL"], defaultDatabaseURL)
	environment["REDIS_URL"] = redisURL
	environment["TOKEN_SECRETS"] = cmp.Or(environment["TOKEN_SECRETS"], defaultTokenSecret)
	environment["WEARABLE_TOKEN_KEYS"] = cmp.Or(environment["WEARABLE_TOKEN_KEYS"], defaultTokenSecret)
	environment["CONTACT_EMAIL"] = cmp.Or(environment["CONTACT_EMAIL"], "support@tercet.test")
	return env.ParseAsWithOptions[app.Config](env.Options{Environment: environment})
}

func openObjectStore() (media.ObjectStore, error) {
	if os.Getenv("S3_ENDPOINT") == "" {
		return fake.ObjectStore{Directory: objectDirectory}, nil
	}
	return s3.NewObjectStoreFromEnvironment()
}
