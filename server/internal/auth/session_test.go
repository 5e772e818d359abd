package auth_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func refreshSession(server *apitest.Server, refreshToken string) apitest.Response {
	return server.Send(http.MethodPost, "/auth/refresh", api.RefreshTokenRequest{RefreshToken: refreshToken})
}

func getUser(server *apitest.Server, accessToken string) apitest.Response {
	return server.Send(http.MethodGet, "/me", nil, apitest.WithAccessToken(accessToken))
}

func requireRevoked(server *apitest.Server, session api.AuthSession) {
	getUser(server, session.AccessToken).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
	refreshSession(server, session.RefreshToken).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestAccessTokenLasts15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	server.Clock.Advance(15*time.Minute - time.Second)
	getUser(server, member.AccessToken).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	getUser(server, member.AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	getUser(server, member.RefreshToken).RequireStatus(http.StatusUnauthorized)
	refreshSession(server, member.AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshCanBeRetriedAfterALostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	refreshSession(server, member.RefreshToken).RequireStatus(http.StatusOK)

	successor := apitest.Decode[api.AuthSession](refreshSession(server, member.RefreshToken))

	getUser(server, successor.AccessToken).RequireStatus(http.StatusOK)
}

func TestRefreshTokenIsInvalidatedWhenItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	successor := apitest.Decode[api.AuthSession](refreshSession(server, member.RefreshToken))

	refreshSession(server, successor.RefreshToken).RequireStatus(http.StatusOK)

	refreshSession(server, member.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestDatabaseFailureDoesNotRejectARefresh(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	server.Database.Close()

	assert.GreaterOrEqual(t, refreshSession(server, member.RefreshToken).Status, http.StatusInternalServerError)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	otherSession := apitest.Decode[api.AuthSession](signIn(server, member.User.Email, apitest.Password))

	server.Send(http.MethodPost, "/auth/sign-out", api.RefreshTokenRequest{RefreshToken: member.RefreshToken}).RequireStatus(http.StatusNoContent)

	requireRevoked(server, member.AuthSession)
	getUser(server, otherSession.AccessToken).RequireStatus(http.StatusOK)
}

func TestConcurrentRequestsEachActAsTheirOwnMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var group sync.WaitGroup

	for _, member := range []*apitest.Member{server.CreateMember(), server.CreateMember(), server.CreateMember()} {
		for range 20 {
			group.Go(func() { assert.Equal(t, member.User.ID, member.GetUser().ID) })
		}
	}
	group.Wait()
}

func TestRevokedSessionIsRejectedAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	active, revoked := server.CreateMember(), server.CreateMember()
	server.Send(http.MethodPost, "/auth/sign-out", api.RefreshTokenRequest{RefreshToken: revoked.RefreshToken}).RequireStatus(http.StatusNoContent)
	var group sync.WaitGroup

	for range 20 {
		group.Go(func() { getUser(server, active.AccessToken).RequireStatus(http.StatusOK) })
		group.Go(func() { getUser(server, revoked.AccessToken).RequireStatus(http.StatusUnauthorized) })
	}
	group.Wait()
}
