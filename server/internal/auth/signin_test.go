package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/app"
	"tercet/internal/auth"
)

func signIn(server *apitest.Server, email, password string, headers ...apitest.Header) apitest.Response {
	return server.Send(http.MethodPost, "/auth/session", api.Credentials{Email: email, Password: password}, headers...)
}

func exhaustSignInAttempts(server *apitest.Server, email string, headers ...apitest.Header) {
	for range 10 {
		signIn(server, email, "incorrect password", headers...).RequireStatus(http.StatusUnauthorized)
	}
}

func withForwardedFor(addresses string) apitest.Header {
	return apitest.Header{Name: "X-Forwarded-For", Value: addresses}
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	actual := apitest.Decode[api.AuthSession](signIn(server, "  "+strings.ToUpper(member.User.Email)+" ", apitest.Password))

	assert.Equal(t, member.User.ID, actual.User.ID)
}

func TestFailedSignInDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	expected := signIn(server, member.User.Email, "incorrect password").RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)
	actual := signIn(server, newEmail, "incorrect password").RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)

	assert.Equal(t, expected, actual)
}

func TestPasswordOutside8CharactersTo72BytesIsAFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/auth/accounts", "/auth/password-reset", "/auth/session"} {
		for _, password := range []string{strings.Repeat("é", 7), strings.Repeat("é", 36) + "a"} {
			server.Send(http.MethodPost, path, api.CredentialsWithCode{Email: newEmail, Password: password, Code: "123456"}).RequireInvalidField("password")
		}
	}
}

func TestTenFailuresThrottleEvenTheCorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	exhaustSignInAttempts(server, member.User.Email)

	signIn(server, member.User.Email, apitest.Password).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestSignInThrottleEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	exhaustSignInAttempts(server, member.User.Email)

	server.Clock.Advance(15 * time.Minute)

	signIn(server, member.User.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInsAreNotThrottled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	for range 11 {
		signIn(server, member.User.Email, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestThrottleIgnoresForwardedForWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	exhaustSignInAttempts(server, member.User.Email, withForwardedFor("192.0.2.1"))

	signIn(server, member.User.Email, apitest.Password, withForwardedFor("192.0.2.2")).RequireStatus(http.StatusTooManyRequests)
}

func TestFailuresOfAnotherClientDoNotLockTheOwnerOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *app.Config, _ *app.Dependencies) { config.TrustedProxyCount = 1 })
	email := server.CreateMember().User.Email

	exhaustSignInAttempts(server, email, withForwardedFor("192.0.2.2, 192.0.2.1"))

	signIn(server, email, apitest.Password, withForwardedFor("192.0.2.2")).RequireStatus(http.StatusOK)
}

func TestSignInThrottleHoldsAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateMember().User.Email

	exhaustSignInAttempts(server, email)

	signIn(server.StartReplica(), email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestForgedForwardedForDoesNotEvadeTheThrottleBehindAProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *app.Config, _ *app.Dependencies) { config.TrustedProxyCount = 1 })
	email := server.CreateMember().User.Email

	exhaustSignInAttempts(server, email, withForwardedFor("192.0.2.1"))

	signIn(server, email, apitest.Password, withForwardedFor("192.0.2.9, 192.0.2.1")).RequireStatus(http.StatusTooManyRequests)
}

func TestAddressesOfOneIPv6NetworkShareAThrottle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *app.Config, _ *app.Dependencies) { config.TrustedProxyCount = 1 })
	email := server.CreateMember().User.Email

	exhaustSignInAttempts(server, email, withForwardedFor("2001:db8::1"))

	signIn(server, email, apitest.Password, withForwardedFor("[2001:db8::2]:5000")).RequireStatus(http.StatusTooManyRequests)
}

func TestFailuresForOtherEmailsDoNotLockOutASharedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for index := range 10 {
		exhaustSignInAttempts(server, fmt.Sprintf("colleague%d@example.com", index))
	}

	signIn(server, server.CreateMember().User.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func FuzzNormalizedEmailCannotBreakAMailHeader(f *testing.F) {
	f.Add(" Maya@Example.com\r\n")
	f.Fuzz(func(t *testing.T, rawEmail string) {
		email, _ := auth.NormalizeEmail(rawEmail)
		assert.False(t, strings.ContainsAny(email, "\r\n\x00"))
	})
}
