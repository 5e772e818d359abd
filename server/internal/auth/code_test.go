package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const newEmail = "maya@example.com"

func createAccount(server *apitest.Server, email, code string) apitest.Response {
	return server.Send(http.MethodPost, "/auth/accounts", api.CredentialsWithCode{Email: email, Password: apitest.Password, Code: code})
}

func resetPassword(server *apitest.Server, email, password, code string) apitest.Response {
	return server.Send(http.MethodPost, "/auth/password-reset", api.CredentialsWithCode{Email: email, Password: password, Code: code})
}

func sendIncorrectCodes(server *apitest.Server, correctCode string, attemptCount int) {
	incorrectCode := "000000"
	if correctCode == incorrectCode {
		incorrectCode = "000001"
	}
	for range attemptCount {
		createAccount(server, newEmail, incorrectCode).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidCode)
	}
}

func TestSignUpCreatesAFreeMemberAwaitingOnboarding(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	assert.Equal(t, api.RoleMember, member.User.Role)
	assert.Equal(t, api.TierFree, member.User.Tier)
	assert.False(t, member.User.IsOnboarded)
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(newEmail, api.CodePurposeSignUp)

	server.Clock.Advance(15 * time.Minute)

	createAccount(server, newEmail, code).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidCode)
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(newEmail, api.CodePurposeSignUp)

	sendIncorrectCodes(server, code, 4)

	createAccount(server, newEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeIsRejectedAfterFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(newEmail, api.CodePurposeSignUp)

	sendIncorrectCodes(server, code, 5)

	createAccount(server, newEmail, code).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidCode)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	code := server.RequestCode(member.User.Email, api.CodePurposePasswordReset)
	resetPassword(server, member.User.Email, "first password", code).RequireStatus(http.StatusOK)

	resetPassword(server, member.User.Email, "second password", code).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidCode)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(newEmail, api.CodePurposeSignUp)

	createAccount(server, "other@example.com", code).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidCode)
}

func TestSignUpRequestForAnExistingAccountSucceedsWithoutACode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	assert.Empty(t, server.RequestCode(member.User.Email, api.CodePurposeSignUp))
}

func TestResetRequestForAnUnknownAddressSucceedsWithoutACode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Empty(t, server.RequestCode(newEmail, api.CodePurposePasswordReset))
}

func TestSixthCodeRequestInAnHourIsThrottled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		server.RequestCode(newEmail, api.CodePurposeSignUp)
	}

	response := server.Send(http.MethodPost, "/auth/codes", api.VerificationCodeRequest{Email: newEmail, Purpose: api.CodePurposeSignUp})

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	assert.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestMalformedEmailIsAFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{"", "maya", "Maya <maya@example.com>", "maya@example.com\r\nBcc: other@example.com"} {
		server.Send(http.MethodPost, "/auth/codes", api.VerificationCodeRequest{Email: email, Purpose: api.CodePurposeSignUp}).RequireInvalidField("email")
	}
}

func TestResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	email := member.User.Email

	resetPassword(server, email, "new password", server.RequestCode(email, api.CodePurposePasswordReset)).RequireStatus(http.StatusOK)

	signIn(server, email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	signIn(server, email, "new password").RequireStatus(http.StatusOK)
}

func TestResetRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	email := member.User.Email
	secondSession := apitest.Decode[api.AuthSession](signIn(server, email, apitest.Password))

	resetPassword(server, email, "new password", server.RequestCode(email, api.CodePurposePasswordReset)).RequireStatus(http.StatusOK)

	requireRevoked(server, member.AuthSession)
	requireRevoked(server, secondSession)
}
