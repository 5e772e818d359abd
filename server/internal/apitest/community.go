package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"tercet/internal/account"
	"tercet/internal/api"
)

// CreateAdmin signs up a new member and makes them a team admin.
func (s *Server) CreateAdmin() *Member {
	s.t.Helper()
	admin := s.CreateMember()
	admin.SetAccess(account.Access{Role: new(api.RoleAdmin)})
	return admin
}

// NewTeamInput returns a challenge of the week that starts on StartDate.
func NewTeamInput(metric api.TeamMetric) api.TeamInput {
	return api.TeamInput{ID: uuid.New(), Name: "Reset", Metric: metric, StartDate: StartDate, EndDate: StartDate + 6}
}

// SaveTeam posts input and returns the challenge.
func (m *Member) SaveTeam(input api.TeamInput) api.Team {
	m.server.t.Helper()
	return Decode[api.Team](m.Send(http.MethodPost, "/teams", input))
}

// SendJoin asks to join the challenge with code.
func (m *Member) SendJoin(code string) Response {
	m.server.t.Helper()
	return m.Send(http.MethodPost, "/teams/join", api.TeamCodeInput{Code: code})
}

// Block hides the member and blocked from each other.
func (m *Member) Block(blocked *Member) {
	m.server.t.Helper()
	m.Send(http.MethodPut, "/community/blocks/"+blocked.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

// FinishWorkouts saves count equal workouts that started at an RFC 3339 timestamp, and returns the last.
func (m *Member) FinishWorkouts(count int, startedAt string) (last api.Workout) {
	m.server.t.Helper()
	for range count {
		last = m.SaveWorkout(NewWorkoutInput(startedAt, NewSet("bench-press", 60, 8)))
	}
	return last
}

// ListNotifications returns the first page of the member's inbox.
func (m *Member) ListNotifications() []api.Notification {
	m.server.t.Helper()
	return Decode[api.NotificationPage](m.Send(http.MethodGet, "/notifications", nil)).Items
}
