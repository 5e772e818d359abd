package wearable_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/dev/fake"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/app"
)

func TestServerWithoutAProviderListsNoLinks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.WearableProviders = nil })

	assert.JSONEq(t, "[]", string(server.CreateMember().Send(http.MethodGet, "/wearable-links", nil).Body))
}

func TestFreeTierCannotConnect(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).CreateMember().Send(http.MethodPost, linkPath+"/authorization", nil)

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeTierRequired)
}

func TestAuthorizationCompletesOnlyForItsMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.owner.ApproveWearable()

	f.CreateMemberInTier(api.TierAligned).Send(http.MethodPut, linkPath, result).RequireProblem(http.StatusBadRequest, api.ProblemCodeAuthorizationFailed)

	f.owner.Send(http.MethodPut, linkPath, result).RequireStatus(http.StatusOK)
}

func TestAuthorizationCompletesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.owner.ApproveWearable()
	f.owner.Send(http.MethodPut, linkPath, result).RequireStatus(http.StatusOK)

	f.owner.Send(http.MethodPut, linkPath, result).RequireProblem(http.StatusBadRequest, api.ProblemCodeAuthorizationFailed)
}

func TestAuthorizationExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.owner.ApproveWearable()

	f.Clock.Advance(10 * time.Minute)

	f.owner.Send(http.MethodPut, linkPath, result).RequireProblem(http.StatusBadRequest, api.ProblemCodeAuthorizationFailed)
}

func TestCodeOfAnotherAuthorizationFailsPKCE(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := api.WearableAuthorizationResult{Code: f.owner.ApproveWearable().Code, State: f.owner.ApproveWearable().State}

	f.owner.Send(http.MethodPut, linkPath, result).RequireProblem(http.StatusBadRequest, api.ProblemCodeAuthorizationFailed)
}

func (f fixture) readStoredToken() (encrypted []byte) {
	require.NoError(f.t, f.Database.Pool.QueryRow(f.t.Context(), "SELECT encrypted_token FROM wearable_links").Scan(&encrypted))
	return encrypted
}

func TestTokenIsStoredEncrypted(t *testing.T) {
	t.Parallel()

	actual := newConnectedFixture(t).readStoredToken()

	assert.NotEmpty(t, actual)
	assert.NotRegexp(t, "access|refresh", string(actual))
}

func TestSyncMovesTheTokenToTheCurrentKey(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	newKey := strings.Repeat("n", 32)

	for _, keys := range [][]string{{newKey, apitest.WearableTokenKey}, {newKey}} {
		f.Clock.Advance(24 * time.Hour)
		f.StartReplica(func(config *app.Config, _ *app.Dependencies) { config.WearableTokenKeys = keys }).RunPendingJobs()
	}

	assert.True(t, f.isSyncedNow())
}

func TestRevokingInvalidatesTheTokenAtTheProvider(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.owner.Send(http.MethodDelete, linkPath, nil).RequireStatus(http.StatusNoContent)

	f.accessAccount(func(state *fake.WearableAccount) { assert.True(t, state.IsRevoked) })
}

func TestRevokingDeletesTheTokenWhileTheProviderIsDown(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) { state.FailureStatus = http.StatusBadGateway })

	f.owner.Send(http.MethodDelete, linkPath, nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, f.readStoredToken())
}

func TestRevokedLinkStopsSyncingAndKeepsItsDays(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	expected := f.owner.ListChanges(0).Records.RecoveryDays

	f.owner.Send(http.MethodDelete, linkPath, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.WearableLinkStatusRevoked, *f.syncLinkAfter(48 * time.Hour).Status)
	assert.ElementsMatch(t, expected, f.owner.ListChanges(0).Records.RecoveryDays)
}
