package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func submitDeletionForm(server *apitest.Server, email, password, isConfirmed string) apitest.Response {
	form := url.Values{"email": {email}, "password": {password}, "isConfirmed": {isConfirmed}}
	return server.Send(http.MethodPost, "/delete-account", []byte(form.Encode()), apitest.Header{Name: "Content-Type", Value: "application/x-www-form-urlencoded"})
}

func TestDeletionPageDeletesTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := submitDeletionForm(server, server.CreateMember().User.Email, apitest.Password, "on")

	assert.Contains(t, string(response.Body), "Your account is deleted")
	assert.Zero(t, server.CountRows("users"))
}

func TestDeletionPageNeedsThePasswordAndTheConfirmation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateMember().User.Email

	submitDeletionForm(server, email, "incorrect password", "on").RequireStatus(http.StatusBadRequest)
	submitDeletionForm(server, email, apitest.Password, "").RequireStatus(http.StatusBadRequest)

	assert.Equal(t, 1, server.CountRows("users"))
}

func TestDeletionPageSharesTheSignInThrottle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateMember().User.Email
	for range 10 {
		server.Send(http.MethodPost, "/auth/session", api.Credentials{Email: email, Password: "incorrect password"})
	}

	submitDeletionForm(server, email, apitest.Password, "on").RequireStatus(http.StatusTooManyRequests)
}

func TestDeletionPageEscapesTheTypedEmail(t *testing.T) {
	t.Parallel()
	response := submitDeletionForm(apitest.NewServer(t), `"><b>`, apitest.Password, "on")

	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
}
