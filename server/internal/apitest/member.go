package apitest

import (
	"fmt"
	"net/http"
	"regexp"
	"sync"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
)

// Password is the password of every test member.
const Password = "correct horse battery"

var codePattern = regexp.MustCompile(`\d{6}`)

// Member is a signed-in account.
type Member struct {
	api.AuthSession

	server   *Server
	mutex    sync.Mutex
	issuedAt time.Time
}

// CreateMember signs up a new address through the API.
func (s *Server) CreateMember() *Member {
	s.t.Helper()
	email := uuid.NewString() + "@example.com"
	credentials := api.CredentialsWithCode{Email: email, Password: Password, Code: s.RequestCode(email, api.CodePurposeSignUp)}
	session := Decode[api.AuthSession](s.Send(http.MethodPost, "/auth/accounts", credentials))
	return &Member{AuthSession: session, server: s, issuedAt: s.Clock.Now()}
}

// CreateMemberInTier signs up a new member who has purchased memberTier.
func (s *Server) CreateMemberInTier(memberTier api.Tier) *Member {
	s.t.Helper()
	created := s.CreateMember()
	created.User = created.PurchaseTier(memberTier)
	return created
}

// RequestCode asks for a verification code and returns the one that was mailed.
func (s *Server) RequestCode(email string, purpose api.CodePurpose) string {
	s.t.Helper()
	request := api.VerificationCodeRequest{Email: email, Purpose: purpose}
	s.Send(http.MethodPost, "/auth/codes", request).RequireStatus(http.StatusNoContent)
	mail, _ := s.Mailer.GetLastMail(email)
	return codePattern.FindString(mail.Body)
}

// Send makes a request as the member, first refreshing the tokens if the clock has moved.
func (m *Member) Send(method, path string, body any, headers ...Header) Response {
	m.server.t.Helper()
	return m.server.Send(method, path, body, append([]Header{WithAccessToken(m.getAccessToken())}, headers...)...)
}

// GetToday returns the member's current day.
func (m *Member) GetToday() api.Today {
	m.server.t.Helper()
	return Decode[api.Today](m.Send(http.MethodGet, "/today", nil))
}

// UpdateProfile applies patch and returns the user.
func (m *Member) UpdateProfile(patch api.UserPatch) api.User {
	m.server.t.Helper()
	return Decode[api.User](m.Send(http.MethodPatch, "/me", patch))
}

// SaveWorkout posts input and returns the stored workout.
func (m *Member) SaveWorkout(input api.WorkoutInput) api.Workout {
	m.server.t.Helper()
	return Decode[api.Workout](m.Send(http.MethodPost, "/workouts", input))
}

// PurchaseTier redeems the fake receipt for tier and returns the user.
func (m *Member) PurchaseTier(tier api.Tier) api.User {
	m.server.t.Helper()
	return Decode[api.User](m.Send(http.MethodPost, "/purchases", api.Purchase{Receipt: "fake:" + string(tier)}))
}

// ListChanges returns the sync page that follows cursor.
func (m *Member) ListChanges(cursor int64) api.ChangePage {
	m.server.t.Helper()
	return Decode[api.ChangePage](m.Send(http.MethodGet, fmt.Sprintf("/sync?cursor=%d", cursor), nil))
}

// GetUser returns the member's current profile.
func (m *Member) GetUser() api.User {
	m.server.t.Helper()
	return Decode[api.User](m.Send(http.MethodGet, "/me", nil))
}

func (m *Member) getAccessToken() string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if now := m.server.Clock.Now(); !now.Equal(m.issuedAt) {
		request := api.RefreshTokenRequest{RefreshToken: m.RefreshToken}
		session := Decode[api.AuthSession](m.server.Send(http.MethodPost, "/auth/refresh", request))
		m.AccessToken, m.RefreshToken, m.issuedAt = session.AccessToken, session.RefreshToken, now
	}
	return m.AccessToken
}

// Get returns the response body of a GET request to path as caller.
func Get[Body any](caller *Member, path string) Body {
	caller.server.t.Helper()
	return Decode[Body](caller.Send(http.MethodGet, path, nil))
}
