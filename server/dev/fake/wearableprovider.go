package fake

import (
	"cmp"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/wearable"
)

// WearableProvider serves the contract in docs/wearables.md on loopback. It checks PKCE, and each
// refresh invalidates both old tokens.
type WearableProvider struct {
	*httptest.Server

	mutex       sync.Mutex
	accountByID map[string]*WearableAccount
	grantByCode map[string]authorizationGrant
}

// WearableAccount is one member's state at the provider.
type WearableAccount struct {
	// SleepsByDate replaces the generated record of a date.
	SleepsByDate map[calendar.Date][]oauthprovider.SleepRecord
	Workouts     []api.WatchWorkout
	// FailureStatus, unless it is zero, is the status of every data and revocation response.
	FailureStatus        int
	IsAccessTokenExpired bool
	IsRevoked            bool
	// TokenGeneration counts the issued pairs. Only the latest is valid.
	TokenGeneration int
}

type authorizationGrant struct{ accountID, codeChallenge string }

// StartWearableProvider serves until Close is called.
func StartWearableProvider() *WearableProvider {
	p := &WearableProvider{accountByID: map[string]*WearableAccount{}, grantByCode: map[string]authorizationGrant{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", p.issueToken)
	mux.HandleFunc("POST /revoke", p.revokeToken)
	mux.HandleFunc("GET /data/{collection}", p.listRecords)
	p.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		writer.Header().Set("Content-Type", "application/json")
		mux.ServeHTTP(writer, request)
	}))
	return p
}

// NewAdapters returns the real adapter, configured for this provider.
func (p *WearableProvider) NewAdapters(authorizationURL string) map[string]wearable.Provider {
	return oauthprovider.NewProviders(oauthprovider.Config{
		Name:             "Demo Ring",
		ClientID:         "tercet",
		AuthorizationURL: authorizationURL,
		TokenURL:         p.URL + "/token",
		RevocationURL:    p.URL + "/revoke",
		DataURL:          p.URL + "/data",
	})
}

// ApproveAuthorization gives userID's consent to the request in authorizationURL.
func (p *WearableProvider) ApproveAuthorization(userID uuid.UUID, authorizationURL string) (api.WearableAuthorizationResult, error) {
	parsedURL, err := url.Parse(authorizationURL)
	if err != nil {
		return api.WearableAuthorizationResult{}, err
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	code := rand.Text()
	p.grantByCode[code] = authorizationGrant{accountID: userID.String(), codeChallenge: parsedURL.Query().Get("code_challenge")}
	return api.WearableAuthorizationResult{Code: code, State: parsedURL.Query().Get("state")}, nil
}

// AccessAccount lets access read or change the account of userID.
func (p *WearableProvider) AccessAccount(userID uuid.UUID, access func(*WearableAccount)) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	access(p.getAccount(userID.String()))
}

func (p *WearableProvider) getAccount(accountID string) *WearableAccount {
	if p.accountByID[accountID] == nil {
		p.accountByID[accountID] = &WearableAccount{SleepsByDate: map[calendar.Date][]oauthprovider.SleepRecord{}}
	}
	return p.accountByID[accountID]
}

// verifyToken returns the account id of a current token of kind, or "" for any other text.
func (p *WearableProvider) verifyToken(kind, text string) string {
	var (
		generation int
		accountID  string
	)
	if _, err := fmt.Sscanf(text, kind+".%d.%s", &generation, &accountID); err != nil {
		return ""
	}
	state := p.getAccount(accountID)
	// Adopting the first generation seen keeps links connected across a restart of the dev server.
	state.TokenGeneration = cmp.Or(state.TokenGeneration, generation)
	if state.IsRevoked || generation != state.TokenGeneration {
		return ""
	}
	return accountID
}

func (p *WearableProvider) issueToken(writer http.ResponseWriter, request *http.Request) {
	accountID := p.verifyToken("refresh", request.FormValue("refresh_token"))
	if grant := p.grantByCode[request.FormValue("code")]; grant.codeChallenge == oauth2.S256ChallengeFromVerifier(request.FormValue("code_verifier")) {
		accountID = grant.accountID
	}
	delete(p.grantByCode, request.FormValue("code"))
	if accountID == "" {
		writer.WriteHeader(http.StatusBadRequest)
		_ = json.NewEncoder(writer).Encode(map[string]string{"error": "invalid_grant"})
		return
	}
	state := p.getAccount(accountID)
	state.TokenGeneration++
	state.IsRevoked, state.IsAccessTokenExpired = false, false
	suffix := fmt.Sprintf(".%d.%s", state.TokenGeneration, accountID)
	_ = json.NewEncoder(writer).Encode(oauth2.Token{TokenType: "Bearer", AccessToken: "access" + suffix, RefreshToken: "refresh" + suffix})
}

func (p *WearableProvider) revokeToken(writer http.ResponseWriter, request *http.Request) {
	state := p.getAccount(p.verifyToken("refresh", request.FormValue("token")))
	if state.FailureStatus != 0 {
		writer.WriteHeader(state.FailureStatus)
		return
	}
	state.IsRevoked = true
}
