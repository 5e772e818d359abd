package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/postgres"
)

func runCommand(t *testing.T, arguments ...string) error {
	t.Helper()
	command := newCommand()
	command.Writer = t.Output()
	return command.Run(t.Context(), append([]string{"tercet"}, arguments...))
}

// startServer starts a test server whose database the commands then use.
func startServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.Database.Pool.Config().ConnString())
	return server
}

func TestServeFailsWithoutTokenSecrets(t *testing.T) {
	t.Setenv("TOKEN_SECRETS", "")

	require.ErrorContains(t, runCommand(t, "serve"), "TOKEN_SECRETS")
}

func TestMigrateCreatesTheSchema(t *testing.T) {
	databaseURL := apitest.CreateDatabaseURL(t)
	t.Setenv("DATABASE_URL", databaseURL)

	require.NoError(t, runCommand(t, "migrate"))

	database, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer database.Close()
	_, err = database.ListStreaks(t.Context(), uuid.New())
	require.NoError(t, err)
}

func TestFinishRestoreReplacesTheEpoch(t *testing.T) {
	server := startServer(t)
	previousEpoch := server.CreateMember().ListChanges(0).Epoch

	require.NoError(t, runCommand(t, "finish-restore"))

	assert.NotEqual(t, previousEpoch, server.CreateMember().ListChanges(0).Epoch)
}

func TestFinishRestoreRevokesEverySession(t *testing.T) {
	member := startServer(t).CreateMember()

	require.NoError(t, runCommand(t, "finish-restore"))

	member.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusUnauthorized)
}

func TestSetTierAppliesToAnOpenSession(t *testing.T) {
	member := startServer(t).CreateMember()

	require.NoError(t, runCommand(t, "user", "set-tier", strings.ToUpper(member.User.Email), "elite"))

	assert.Equal(t, api.TierElite, member.GetUser().Tier)
}

func TestSetRoleAppliesToAnOpenSession(t *testing.T) {
	member := startServer(t).CreateMember()

	require.NoError(t, runCommand(t, "user", "set-role", member.User.Email, "coach"))

	assert.Equal(t, api.RoleCoach, member.GetUser().Role)
}

func TestSetTierNamesTheInvalidArgument(t *testing.T) {
	email := startServer(t).CreateMember().User.Email

	require.EqualError(t, runCommand(t, "user", "set-tier", email, "gold"), `tier must be free, aligned or elite, got "gold"`)
	require.EqualError(t, runCommand(t, "user", "set-tier", "nobody@example.com", "free"), "no account has the email nobody@example.com")
	require.EqualError(t, runCommand(t, "user", "set-tier", email), "usage: tercet user set-tier EMAIL free|aligned|elite")
}

func TestSetCoachMovesAnEliteMember(t *testing.T) {
	server := startServer(t)
	owner, _ := server.CreateCoachedMember()
	expected := server.CreateCoach().User

	require.NoError(t, runCommand(t, "user", "set-coach", owner.User.Email, expected.Email))

	assert.Equal(t, &expected.ID, owner.GetUser().CoachID)
}

func TestSetCoachRejectsAnAccountWithoutTheCoachRole(t *testing.T) {
	server := startServer(t)
	owner, _ := server.CreateCoachedMember()

	require.ErrorContains(t, runCommand(t, "user", "set-coach", owner.User.Email, server.CreateMember().User.Email), "must be coach, got member")
}
