package seed_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/dev/seed"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
)

func readAccount(t *testing.T, key string) seed.Account {
	t.Helper()
	accounts, err := seed.ReadAccounts("../../../dev/accounts.json")
	require.NoError(t, err)
	return accounts[slices.IndexFunc(accounts, func(account seed.Account) bool { return account.Key == key })]
}

func seedAndSignIn(t *testing.T, server *apitest.Server, account seed.Account) api.AuthSession {
	t.Helper()
	require.NoError(t, seed.ClaimDatabase(t.Context(), server.Database))
	require.NoError(t, seed.CreateAccounts(t.Context(), server.App, server.WearableProvider, []seed.Account{account}))
	return apitest.Decode[api.AuthSession](server.Send(http.MethodPost, "/auth/session", account.Credentials))
}

func TestDatabaseWithOtherMembersIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMember()

	require.ErrorContains(t, seed.ClaimDatabase(t.Context(), server.Database), "DATABASE_URL must name an empty database")
}

func TestHistoryEndsYesterday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := seedAndSignIn(t, server, readAccount(t, "aligned"))

	today := apitest.Decode[api.Today](server.Send(http.MethodGet, "/today", nil, apitest.WithAccessToken(session.AccessToken)))

	lastDates := convert.Slice(today.Streaks, func(streak api.Streak) string { return streak.LastDate.String() })
	assert.Equal(t, []string{"2026-10-25", "2026-10-25", "2026-10-25"}, lastDates)
}

func TestPendingOnboardingAccountHasNoProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := seedAndSignIn(t, server, readAccount(t, "pendingOnboarding")).User

	assert.False(t, actual.IsOnboarded)
	assert.Empty(t, actual.DisplayName)
}

func TestSecondRunKeepsASeededAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := readAccount(t, "pendingOnboarding")
	expected := seedAndSignIn(t, server, account).User

	assert.Equal(t, expected, seedAndSignIn(t, server, account).User)
}

func TestAccountOfAnInterruptedRunIsSeededAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := readAccount(t, "pendingOnboarding")
	require.NoError(t, seed.ClaimDatabase(t.Context(), server.Database))
	incompleteUser, err := seed.CreateMember(t.Context(), server.Store, account, server.Auth.BcryptCost)
	require.NoError(t, err)

	assert.NotEqual(t, incompleteUser.ID, seedAndSignIn(t, server, account).User.ID)
}
