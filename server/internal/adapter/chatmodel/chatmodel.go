// Package chatmodel calls a self-hosted server that speaks the chat-completions protocol.
package chatmodel

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"

	"tercet/internal/assistant"
	"tercet/internal/convert"
)

const maxResponseBytes = 1 << 20

type config struct {
	// URL is the server's base address, with or without /v1.
	URL    url.URL `env:"CHAT_MODEL_URL"`
	Name   string  `env:"CHAT_MODEL_NAME,notEmpty"`
	APIKey string  `env:"CHAT_MODEL_API_KEY"`
}

type model struct{ config }

// LoadFromEnvironment returns nil when CHAT_MODEL_URL is not set. It does not connect.
func LoadFromEnvironment() (assistant.Model, error) {
	if os.Getenv("CHAT_MODEL_URL") == "" {
		return nil, nil
	}
	settings, err := env.ParseAs[config]()
	if err != nil {
		return nil, err
	}
	if settings.URL.Scheme != "https" && settings.URL.Scheme != "http" {
		return nil, fmt.Errorf("CHAT_MODEL_URL must start with https:// or http://, got %q", settings.URL.Redacted())
	}
	settings.URL.Path = strings.TrimSuffix(strings.TrimSuffix(settings.URL.Path, "/"), "/v1") + "/v1/chat/completions"
	return model{settings}, nil
}

// CompleteChat never quotes the server's error message, which can repeat the prompt.
func (m model) CompleteChat(ctx context.Context, turns []assistant.Turn, tools []assistant.Tool) (assistant.Turn, error) {
	body, err := json.Marshal(completionRequest{
		Model: m.Name, Messages: convert.Slice(turns, toMessage), Tools: convert.Slice(tools, toToolDefinition),
	})
	if err != nil {
		return assistant.Turn{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, m.URL.String(), bytes.NewReader(body))
	if err != nil {
		return assistant.Turn{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if m.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+m.APIKey)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return assistant.Turn{}, fmt.Errorf("post to CHAT_MODEL_URL: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return assistant.Turn{}, fmt.Errorf("the chat model responded with status %d", response.StatusCode)
	}
	return decodeTurn(io.LimitReader(response.Body, maxResponseBytes))
}
