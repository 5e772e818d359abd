package live_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func readEvent(t *testing.T, socket *websocket.Conn) (event api.LiveEvent) {
	t.Helper()
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

// openSubscribedSocket starts server's workers, and reads the events for authentication and for the subscription.
func openSubscribedSocket(t *testing.T, server *apitest.Server, owner *apitest.Member) *websocket.Conn {
	t.Helper()
	socket := server.OpenSocket(owner.AccessToken)
	require.Equal(t, api.LiveEventTypeReady, readEvent(t, socket).Type)
	server.StartWorkers()
	require.Equal(t, api.LiveEventTypeReady, readEvent(t, socket).Type)
	return socket
}

func requireUnauthenticatedClose(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, 4401), "got %v", err)
}

// checkEventCrossesReplicas also shows that the admin gets none of the teammate's own events.
func checkEventCrossesReplicas(t *testing.T, options ...apitest.Option) {
	t.Helper()
	server := apitest.NewServer(t, options...)
	admin := server.CreateAdmin()
	created := admin.SaveTeam(apitest.NewTeamInput(api.TeamMetricWorkouts))
	teammate := server.CreateMember()
	teammate.SendJoin(*created.Code).RequireStatus(http.StatusOK)
	server.Store.Signals.Drain()
	server.StartWorkers()
	socket := openSubscribedSocket(t, server.StartReplica(options...), admin)

	teammate.FinishWorkouts(1, apitest.StartTime)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeTeam, TeamID: &created.ID}, readEvent(t, socket))
}

func TestTeammatesWorkoutReachesAnotherReplica(t *testing.T) {
	t.Parallel()

	checkEventCrossesReplicas(t)
}

func TestMilestoneSendsInboxAndBadgeEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	owner.FinishWorkouts(9, apitest.StartTime)
	server.Store.Signals.Drain()
	socket := openSubscribedSocket(t, server, owner)

	owner.FinishWorkouts(1, apitest.StartTime)

	actual := []api.LiveEventType{readEvent(t, socket).Type, readEvent(t, socket).Type}
	assert.ElementsMatch(t, []api.LiveEventType{api.LiveEventTypeNotifications, api.LiveEventTypeBadges}, actual)
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()

	requireUnauthenticatedClose(t, apitest.NewServer(t).OpenSocket("invalid"))
}

func TestSigningOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	socket := openSubscribedSocket(t, server, owner)

	server.Send(http.MethodPost, "/auth/sign-out", api.RefreshTokenRequest{RefreshToken: owner.RefreshToken}).RequireStatus(http.StatusNoContent)

	requireUnauthenticatedClose(t, socket)
}

func TestFormVideoSendsADashboardEventToTheCoach(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, coach := server.CreateCoachedMember()
	server.Store.Signals.Drain()
	socket := openSubscribedSocket(t, server, coach)

	owner.SendFormVideo()

	assert.Equal(t, api.LiveEventTypeDashboard, readEvent(t, socket).Type)
}

func TestBlockRefreshesTheBlockedMembersLeaderboards(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, blocked := server.CreateMember(), server.CreateMember()
	server.Store.Signals.Drain()
	socket := openSubscribedSocket(t, server, blocked)

	blocker.Block(blocked)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeTeam}, readEvent(t, socket))
}
