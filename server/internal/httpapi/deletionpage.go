package httpapi

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/datarights"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

var (
	//go:embed deletionpage.tmpl
	deletionPageSource   string
	deletionPageTemplate = template.Must(template.New("deletionPage").Parse(deletionPageSource))
)

type deletionPage struct {
	Email        string
	ErrorText    string
	IsDeleted    bool
	ContactEmail string
}

func (s *Server) showDeletionPage(writer http.ResponseWriter, _ *http.Request) {
	s.renderDeletionPage(writer, http.StatusOK, deletionPage{})
}

// submitDeletionPage needs no CSRF token, because the form itself carries the password.
func (s *Server) submitDeletionPage(writer http.ResponseWriter, request *http.Request) {
	ctx, cancel := context.WithTimeout(context.WithValue(request.Context(), requestKey{}, request), requestTimeout)
	defer cancel()
	request.Body = http.MaxBytesReader(writer, request.Body, maxBodyBytes)
	page := deletionPage{Email: request.PostFormValue("email")}
	if request.PostFormValue("isConfirmed") == "" {
		page.ErrorText = "Tick the box to confirm."
		s.renderDeletionPage(writer, http.StatusBadRequest, page)
		return
	}

	user, err := s.Auth.VerifyCredentials(ctx, api.Credentials{Email: page.Email, Password: request.PostFormValue("password")}, s.resolveClientAddress(ctx))
	if err == nil {
		err = datarights.DeleteAccount(ctx, s.Wearables, user.ID)
	}
	if err == nil {
		s.renderDeletionPage(writer, http.StatusOK, deletionPage{IsDeleted: true})
		return
	}
	status := statusByProblemCode[classifyError(err).Code]
	switch {
	case status == http.StatusTooManyRequests:
		page.ErrorText = "Too many attempts. Try again in 15 minutes."
	case status >= http.StatusInternalServerError:
		s.Logger.ErrorContext(ctx, "request failed", "route", request.Pattern, "error", err)
		page.ErrorText = "We could not delete your account just now. Try again in a moment."
	default:
		status, page.ErrorText = http.StatusBadRequest, "That email and password do not match an account."
	}
	s.renderDeletionPage(writer, status, page)
}

func (s *Server) renderDeletionPage(writer http.ResponseWriter, status int, page deletionPage) {
	page.ContactEmail = convert.ValueOrZero(s.Catalog.ContactEmail)
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", pageSecurityPolicy)
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	// Rendering fails only when the client has disconnected.
	_ = deletionPageTemplate.Execute(writer, page)
}
