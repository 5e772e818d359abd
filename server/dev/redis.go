package main

import (
	"fmt"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
)

// startRedis returns REDIS_URL or, without it, the URL of a miniredis in this process.
func startRedis() (redisURL string, stop func(), err error) {
	if configuredURL := os.Getenv("REDIS_URL"); configuredURL != "" {
		return configuredURL, func() {}, nil
	}
	server, err := miniredis.Run()
	if err != nil {
		return "", nil, fmt.Errorf("start miniredis: %w", err)
	}
	go func() {
		// miniredis expires keys only when its clock is advanced.
		for range time.Tick(time.Second) {
			server.FastForward(time.Second)
		}
	}()
	return "redis://" + server.Addr(), server.Close, nil
}
