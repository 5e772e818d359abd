package auth_test

import (
	"net/http"
	"testing"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestChangedPasswordReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()

	changePassword(owner, apitest.Password).RequireStatus(http.StatusNoContent)

	signIn(server, owner.User.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	signIn(server, owner.User.Email, "another password").RequireStatus(http.StatusOK)
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	otherSession := apitest.Decode[api.AuthSession](signIn(server, owner.User.Email, apitest.Password))

	changePassword(owner, apitest.Password).RequireStatus(http.StatusNoContent)

	owner.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
	server.Send(http.MethodGet, "/me", nil, apitest.WithAccessToken(otherSession.AccessToken)).RequireStatus(http.StatusUnauthorized)
}

func TestTenIncorrectCurrentPasswordsThrottleTheChange(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	for range 10 {
		changePassword(owner, "incorrect password").RequireProblem(http.StatusForbidden, api.ProblemCodeIncorrectPassword)
	}

	changePassword(owner, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func changePassword(owner *apitest.Member, currentPassword string) apitest.Response {
	return owner.Send(http.MethodPut, "/me/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: "another password"})
}
