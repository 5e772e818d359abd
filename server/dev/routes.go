package main

import (
	"cmp"
	"crypto/rand"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/rs/cors"
	"golang.org/x/crypto/bcrypt"

	"tercet/dev/fake"
	"tercet/dev/seed"
	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/app"
	"tercet/internal/auth"
	"tercet/internal/convert"
	"tercet/internal/record"
)

type memberRequest struct {
	account.Access
	// AgeDays is the number of days since the member signed up.
	AgeDays int           `json:"ageDays"`
	Profile api.UserPatch `json:"profile"`
}

type memberResponse struct {
	api.AuthSession
	Password string `json:"password"`
}

type mailResponse struct {
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// routes are the endpoints through which the app's tests create members and control the fakes.
type routes struct {
	application      *app.App
	mailer           *fake.Mailer
	wearableProvider *fake.WearableProvider
	pushSender       *fake.PushSender
}

// newHandler adds the dev routes to the API, and allows CORS requests from loopback origins.
func newHandler(devRoutes routes) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", devRoutes.application.Handler)
	mux.HandleFunc("GET /dev/mail", devRoutes.getLastMail)
	mux.HandleFunc("GET /dev/pushes", devRoutes.listPushes)
	mux.HandleFunc("POST /dev/members", devRoutes.createMember)
	mux.HandleFunc("GET "+authorizationPath, reportError(devRoutes.redirectAuthorization))
	mux.HandleFunc("POST /dev/wearable/approvals", reportError(devRoutes.approveAuthorization))
	mux.HandleFunc("PUT /dev/members/{id}/recovery", reportError(devRoutes.setTodaysRecovery))
	mux.HandleFunc("DELETE /dev/members/{id}/wearable-token", reportError(devRoutes.invalidateWearableToken))
	return cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*", "http://[::1]:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"ETag", "Accept-Ranges", "Content-Range", "Retry-After"},
		MaxAge:         int(time.Hour.Seconds()),
	}).Handler(mux)
}

func (r routes) getLastMail(writer http.ResponseWriter, request *http.Request) {
	recipient, err := auth.NormalizeEmail(request.URL.Query().Get("to"))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	mail, isFound := r.mailer.GetLastMail(recipient)
	if !isFound {
		http.Error(writer, "no mail was sent to "+recipient, http.StatusNotFound)
		return
	}
	writeJSON(writer, mailResponse{Subject: mail.Subject, Body: mail.Body})
}

func (r routes) listPushes(writer http.ResponseWriter, request *http.Request) {
	writeJSON(writer, r.pushSender.ListPushes(request.URL.Query().Get("token")))
}

func (r routes) createMember(writer http.ResponseWriter, request *http.Request) {
	var options memberRequest
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&options); err != nil && !errors.Is(err, io.EOF) {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	options.Profile.TimeZone = cmp.Or(options.Profile.TimeZone, new("UTC"))
	if convert.ValueOrZero(options.Tier) == api.TierElite && options.CoachID == nil {
		// The automatic choice would put this member on the dashboard of a parallel test's coach.
		coach, err := seed.CreateMember(request.Context(), r.application.Store, seed.Account{
			Credentials: generateCredentials(),
			Access:      account.Access{Role: new(api.RoleCoach)},
			Profile:     &api.UserPatch{DisplayName: new("Sam Carter")},
		}, bcrypt.MinCost)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		options.CoachID = &coach.ID
	}
	credentials := generateCredentials()
	definition := seed.Account{Credentials: credentials, Access: options.Access, Profile: &options.Profile}
	createdAt := r.application.Store.Now().UTC().AddDate(0, 0, -options.AgeDays)
	backdatedStore := &record.Store{Database: r.application.Store.Database, Now: func() time.Time { return createdAt }}
	if _, err := seed.CreateMember(request.Context(), backdatedStore, definition, r.application.Auth.BcryptCost); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	session, err := r.application.Auth.SignIn(request.Context(), credentials, request.RemoteAddr)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writeJSON(writer, memberResponse{AuthSession: session, Password: credentials.Password})
}

func generateCredentials() api.Credentials {
	return api.Credentials{Email: uuid.NewString() + "@tercet.test", Password: rand.Text()}
}

// reportError responds with status 400 and the text of handle's error.
func reportError(handle func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if err := handle(writer, request); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
		}
	}
}

func writeJSON[Body any](writer http.ResponseWriter, body Body) {
	writer.Header().Set("Content-Type", "application/json")
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}
