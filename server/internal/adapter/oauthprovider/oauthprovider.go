// Package oauthprovider reads wearable data from any OAuth 2.0 service that serves the contract in
// docs/wearables.md.
package oauthprovider

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/oauth2"

	"tercet/internal/wearable"
)

const (
	// ID is the provider's id in links and in the API's paths.
	ID             = "oauth"
	requestTimeout = 10 * time.Second
)

// Config names the provider, its addresses and this server's client credentials.
type Config struct {
	Name             string   `env:"WEARABLE_PROVIDER_NAME,notEmpty"`
	ClientID         string   `env:"WEARABLE_CLIENT_ID,notEmpty"`
	ClientSecret     string   `env:"WEARABLE_CLIENT_SECRET,notEmpty"`
	Scopes           []string `env:"WEARABLE_SCOPES"`
	AuthorizationURL string   `env:"WEARABLE_AUTHORIZATION_URL,notEmpty"`
	TokenURL         string   `env:"WEARABLE_TOKEN_URL,notEmpty"`
	RevocationURL    string   `env:"WEARABLE_REVOCATION_URL,notEmpty"`
	DataURL          string   `env:"WEARABLE_DATA_URL,notEmpty"`
}

type provider struct {
	config      Config
	oauthConfig oauth2.Config
	client      *http.Client
}

// LoadFromEnvironment returns no provider when WEARABLE_PROVIDER_NAME is unset.
func LoadFromEnvironment() (map[string]wearable.Provider, error) {
	if os.Getenv("WEARABLE_PROVIDER_NAME") == "" {
		return nil, nil
	}
	config, err := env.ParseAs[Config]()
	if err != nil {
		return nil, err
	}
	for _, address := range []string{config.AuthorizationURL, config.TokenURL, config.RevocationURL, config.DataURL} {
		if !strings.HasPrefix(address, "https://") && !strings.HasPrefix(address, "http://") {
			return nil, fmt.Errorf("each WEARABLE_*_URL must start with https:// or http://, got %q", address)
		}
	}
	return NewProviders(config), nil
}

// NewProviders returns the provider of config under its ID. It does not connect.
func NewProviders(config Config) map[string]wearable.Provider {
	return map[string]wearable.Provider{ID: &provider{
		config: config,
		client: &http.Client{Timeout: requestTimeout},
		oauthConfig: oauth2.Config{
			ClientID:     config.ClientID,
			ClientSecret: config.ClientSecret,
			Scopes:       config.Scopes,
			RedirectURL:  wearable.RedirectURL,
			Endpoint:     oauth2.Endpoint{AuthURL: config.AuthorizationURL, TokenURL: config.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
		},
	}}
}

func (p *provider) Name() string {
	return p.config.Name
}

func (p *provider) BuildAuthorizationURL(state, codeVerifier string) string {
	return p.oauthConfig.AuthCodeURL(state, oauth2.S256ChallengeOption(codeVerifier))
}

func (p *provider) ExchangeCode(ctx context.Context, code, codeVerifier string) (wearable.Token, error) {
	ctx = context.WithValue(ctx, oauth2.HTTPClient, p.client)
	return toToken(p.oauthConfig.Exchange(ctx, code, oauth2.VerifierOption(codeVerifier)))
}

func (p *provider) RefreshToken(ctx context.Context, current wearable.Token) (wearable.Token, error) {
	if current.RefreshToken == "" {
		return wearable.Token{}, wearable.ErrAccessDenied
	}
	ctx = context.WithValue(ctx, oauth2.HTTPClient, p.client)
	return toToken(p.oauthConfig.TokenSource(ctx, &oauth2.Token{RefreshToken: current.RefreshToken}).Token())
}

// RevokeToken follows RFC 7009.
func (p *provider) RevokeToken(ctx context.Context, current wearable.Token) error {
	form := url.Values{
		"token":         {cmp.Or(current.RefreshToken, current.AccessToken)},
		"client_id":     {p.config.ClientID},
		"client_secret": {p.config.ClientSecret},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.config.RevocationURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := p.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	return checkStatus(response)
}

// toToken drops the text of an oauth2.RetrieveError, which quotes the response's body.
func toToken(issued *oauth2.Token, err error) (wearable.Token, error) {
	retrieveError, isRetrieveError := errors.AsType[*oauth2.RetrieveError](err)
	switch {
	case isRetrieveError && (retrieveError.Response.StatusCode == http.StatusTooManyRequests || retrieveError.Response.StatusCode >= http.StatusInternalServerError):
		return wearable.Token{}, checkStatus(retrieveError.Response)
	case isRetrieveError:
		return wearable.Token{}, fmt.Errorf("%w with error code %q", wearable.ErrAccessDenied, retrieveError.ErrorCode)
	case err != nil:
		return wearable.Token{}, err
	default:
		return wearable.Token{AccessToken: issued.AccessToken, RefreshToken: issued.RefreshToken}, nil
	}
}

func checkStatus(response *http.Response) error {
	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		return nil
	case http.StatusUnauthorized:
		return wearable.ErrAccessTokenRejected
	case http.StatusForbidden:
		return wearable.ErrAccessDenied
	case http.StatusTooManyRequests:
		return &wearable.RateLimitError{RetryAfter: parseRetryAfter(response.Header.Get("Retry-After"))}
	default:
		return fmt.Errorf("the provider responded with status %d", response.StatusCode)
	}
}

// parseRetryAfter returns zero for a missing or malformed header.
func parseRetryAfter(header string) time.Duration {
	if retryAt, err := http.ParseTime(header); err == nil {
		return time.Until(retryAt)
	}
	delaySec, err := strconv.ParseUint(header, 10, 32)
	if err != nil {
		return 0
	}
	return time.Duration(delaySec) * time.Second
}
