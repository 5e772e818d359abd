package app

import "log/slog"

// DatabaseConfig is the only setting of the commands that just use the database.
type DatabaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings that both entries read from the environment.
type Config struct {
	DatabaseConfig
	RedisURL    string     `env:"REDIS_URL,notEmpty"`
	HTTPAddress string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// TokenSecrets sign tokens and URLs. The first signs; all of them verify.
	TokenSecrets      []string `env:"TOKEN_SECRETS,notEmpty"`
	TrustedProxyCount int      `env:"TRUSTED_PROXY_COUNT" envDefault:"0"`
	BcryptCost        int      `env:"BCRYPT_COST" envDefault:"12"`
	// WearableTokenKeys encrypt provider tokens. The first encrypts; all of them decrypt.
	WearableTokenKeys []string `env:"WEARABLE_TOKEN_KEYS"`
	// MetricsAddress is the private address of GET /metrics. Nothing listens when it is empty.
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// ContactEmail is where members reach the operator.
	ContactEmail string `env:"CONTACT_EMAIL"`
}
