package main

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/apitest"
)

// newDevServer returns a test server whose requests pass through the dev handler.
func newDevServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	devServer := httptest.NewServer(newHandler(routes{
		application: server.App, mailer: server.Mailer, wearableProvider: server.WearableProvider, pushSender: server.PushSender,
	}))
	t.Cleanup(devServer.Close)
	server.URL = devServer.URL
	return server
}

func TestCreatedMemberHasTheRequestedOptions(t *testing.T) {
	t.Parallel()
	body := []byte(`{"tier":"elite","role":"coach","ageDays":3,"profile":{"timeZone":"Asia/Tokyo"}}`)

	actual := apitest.Decode[memberResponse](newDevServer(t).Send(http.MethodPost, "/dev/members", body)).User

	assert.Equal(t, api.TierElite, actual.Tier)
	assert.Equal(t, api.RoleCoach, actual.Role)
	assert.Equal(t, apitest.MustParseTime("2026-10-23T12:00:00Z"), actual.CreatedAt)
	assert.Equal(t, "Asia/Tokyo", actual.TimeZone)
}

func TestCreatedMemberSignsInOnboarded(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	member := apitest.Decode[memberResponse](server.Send(http.MethodPost, "/dev/members", nil))

	response := server.Send(http.MethodPost, "/auth/session", api.Credentials{Email: member.User.Email, Password: member.Password})

	assert.True(t, apitest.Decode[api.AuthSession](response).User.IsOnboarded)
}

func TestMailRouteReturnsTheLastMail(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	server.RequestCode("maya@example.com", api.CodePurposePasswordReset)
	code := server.RequestCode("maya@example.com", api.CodePurposeSignUp)

	actual := apitest.Decode[mailResponse](server.Send(http.MethodGet, "/dev/mail?to=Maya@example.com", nil))

	assert.Contains(t, actual.Body, "Your code is "+code)
}

func TestCORSAllowsOnlyLoopbackOrigins(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)

	for origin, expected := range map[string]string{"http://localhost:8081": "http://localhost:8081", "https://example.com": ""} {
		response := server.Send(http.MethodOptions, "/me", nil,
			apitest.Header{Name: "Origin", Value: origin},
			apitest.Header{Name: "Access-Control-Request-Method", Value: http.MethodPatch},
			apitest.Header{Name: "Access-Control-Request-Headers", Value: "authorization,idempotency-key,if-none-match,range"})
		assert.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

// createLinkedMember links a new member to the fake provider through the approval route.
func createLinkedMember(t *testing.T, server *apitest.Server) *apitest.Member {
	t.Helper()
	owner := server.CreateMemberInTier(api.TierAligned)
	authorization := owner.Send(http.MethodPost, "/wearable-links/oauth/authorization", nil).Body
	redirectURL, err := url.Parse(apitest.Decode[api.WearableAuthorization](server.Send(http.MethodPost, "/dev/wearable/approvals", authorization)).RedirectURL)
	require.NoError(t, err)
	result := api.WearableAuthorizationResult{Code: redirectURL.Query().Get("code"), State: redirectURL.Query().Get("state")}
	owner.Send(http.MethodPut, "/wearable-links/oauth", result).RequireStatus(http.StatusOK)
	return owner
}

func TestRecoveryRouteSetsTheEnergyState(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	owner := createLinkedMember(t, server)

	server.Send(http.MethodPut, "/dev/members/"+owner.User.ID.String()+"/recovery", []byte(`{"recoveryPct":20}`)).RequireStatus(http.StatusOK)

	assert.Equal(t, api.EnergyStateRecover, owner.GetToday().RecoveryDay.Energy.State)
}

func TestDeletedWearableTokenPutsTheLinkInError(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	owner := createLinkedMember(t, server)

	link := apitest.Decode[api.WearableLink](server.Send(http.MethodDelete, "/dev/members/"+owner.User.ID.String()+"/wearable-token", nil))

	assert.Equal(t, api.WearableLinkStatusError, *link.Status)
}

func TestCreatedMemberGetsTheRequestedCoach(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	_, coach := server.CreateCoachedMember()
	server.CreateCoach()

	response := server.Send(http.MethodPost, "/dev/members", account.Access{Tier: new(api.TierElite), CoachID: &coach.User.ID})

	assert.Equal(t, &coach.User.ID, apitest.Decode[memberResponse](response).User.CoachID)
}
