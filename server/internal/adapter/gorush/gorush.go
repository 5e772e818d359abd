// Package gorush sends pushes through a self-hosted Gorush gateway.
package gorush

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"tercet/internal/api"
	"tercet/internal/notification"
)

const (
	requestTimeout   = 30 * time.Second
	maxResponseBytes = 1 << 20
	iosPlatform      = 1
	androidPlatform  = 2
)

// Config locates the gateway.
type Config struct {
	URL string `env:"GORUSH_URL"`
	// IOSTopic is the app's bundle identifier.
	IOSTopic string `env:"GORUSH_IOS_TOPIC" envDefault:"app.tercet"`
}

type pushSender struct {
	config Config
	client *http.Client
}

type pushRequest struct {
	Tokens   []string          `json:"tokens"`
	Platform int               `json:"platform"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Data     map[string]string `json:"data"`
	// Topic must stay empty on Android, where it would broadcast.
	Topic string `json:"topic,omitempty"`
}

// NewPushSender returns nil when config has no URL. It does not connect.
func NewPushSender(config Config) notification.PushSender {
	if config.URL == "" {
		return nil
	}
	return pushSender{config: config, client: &http.Client{Timeout: requestTimeout}}
}

// SendPush makes one request per device, since the gateway masks the tokens in its failure log.
func (s pushSender) SendPush(ctx context.Context, push notification.Push) error {
	item := pushRequest{Tokens: []string{push.Token}, Platform: androidPlatform, Title: push.Title, Message: push.Message, Data: push.Data}
	if push.Platform == api.DevicePlatformIos {
		item.Platform, item.Topic = iosPlatform, s.config.IOSTopic
	}
	body, err := json.Marshal(map[string][]pushRequest{"notifications": {item}})
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, strings.TrimSuffix(s.config.URL, "/")+"/api/push", bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to GORUSH_URL: %w", err)
	}
	defer response.Body.Close()
	return checkDelivery(response, push.Token)
}

// checkDelivery reads the log, because the gateway responds with 200 even when delivery fails.
func checkDelivery(response *http.Response, deviceToken string) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("the push gateway responded with status %d", response.StatusCode)
	}
	var result struct {
		Logs []struct{ Type, Error string }
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return fmt.Errorf("decode the push gateway's response: %w", err)
	}
	for _, entry := range result.Logs {
		if strings.Contains(strings.ToLower(entry.Error), "unregistered") {
			return notification.ErrUnregistered
		}
		if entry.Type == "failed-push" {
			// A network error quotes the APNs URL, which ends with the token.
			return fmt.Errorf("the push failed: %s", strings.ReplaceAll(entry.Error, deviceToken, "[token]"))
		}
	}
	return nil
}
