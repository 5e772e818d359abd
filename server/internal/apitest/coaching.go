package apitest

import (
	"net/http"
	"os"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/dev/fake"
	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/record"
	"tercet/internal/recovery"
)

// videoPath is relative to a package directly under internal.
const videoPath = "../media/testdata/moov-first.mp4"

// CreateCoach signs up a new member and makes them a coach named Daniel.
func (s *Server) CreateCoach() *Member {
	s.t.Helper()
	coach := s.CreateMember()
	coach.UpdateProfile(api.UserPatch{DisplayName: new("Daniel")})
	coach.SetAccess(account.Access{Role: new(api.RoleCoach)})
	return coach
}

// CreateCoachedMember returns a new elite member and their new coach.
func (s *Server) CreateCoachedMember() (owner, coach *Member) {
	s.t.Helper()
	owner, coach = s.CreateMember(), s.CreateCoach()
	owner.SetAccess(account.Access{Tier: new(api.TierElite), CoachID: &coach.User.ID})
	return owner, coach
}

// SetAccess applies access as the operator does.
func (m *Member) SetAccess(access account.Access) {
	m.server.t.Helper()
	var err error
	m.User, err = account.UpdateAccess(m.server.t.Context(), m.server.Store, m.User.ID, access)
	require.NoError(m.server.t, err)
}

// UploadFormVideo stores a short clip and returns the input that sends it.
func (m *Member) UploadFormVideo() api.FormVideoInput {
	m.server.t.Helper()
	clip, err := os.ReadFile(videoPath)
	require.NoError(m.server.t, err)
	stored := Decode[api.Media](m.SendUpload(api.MediaPurposeFormVideo, "video/mp4", clip))
	return api.FormVideoInput{ID: uuid.New(), ExerciseID: "back-squat", StorageKey: stored.StorageKey}
}

// SendFormVideo sends a short clip to the coach.
func (m *Member) SendFormVideo() api.FormVideo {
	m.server.t.Helper()
	return Decode[api.FormVideo](m.Send(http.MethodPost, "/form-videos", m.UploadFormVideo()))
}

// SendChatMessage sends text to the concierge.
func (m *Member) SendChatMessage(text string) api.ChatExchange {
	m.server.t.Helper()
	return Decode[api.ChatExchange](m.Send(http.MethodPost, "/concierge/messages", api.ChatMessageInput{ID: uuid.New(), Text: text}))
}

// AskCoach escalates a note.
func (m *Member) AskCoach(note string) {
	m.server.t.Helper()
	m.Send(http.MethodPost, "/concierge/escalations", api.EscalationInput{ID: uuid.New(), Note: &note}).RequireStatus(http.StatusOK)
}

// ListEscalations returns a coach's open escalations.
func (m *Member) ListEscalations() []api.Escalation {
	m.server.t.Helper()
	return Get[api.Escalations](m, "/coach/escalations")
}

// Report reports an item as spam.
func (m *Member) Report(kind api.ContentKind, contentID uuid.UUID) {
	m.server.t.Helper()
	input := api.ReportInput{Kind: kind, ContentID: contentID, Reason: api.ReportReasonSpam}
	m.Send(http.MethodPost, "/community/reports", input).RequireStatus(http.StatusNoContent)
}

// SaveRecovery stores a provider's reading for StartDate, with recovery 74 and an HRV of 61 ms.
func (m *Member) SaveRecovery() {
	t := m.server.t
	t.Helper()
	owner, err := account.GetMember(t.Context(), m.server.Store, m.User.ID)
	require.NoError(t, err)
	reading := fake.GenerateReading(StartDate, StartDate)
	reading.HRVMs = new(61.0)
	require.NoError(t, record.WriteWithoutResult(t.Context(), m.server.Store, owner, nil, func(tx *record.Tx) error {
		return recovery.SaveReadings(t.Context(), tx, api.RecoverySourceProvider, []recovery.Reading{reading})
	}))
}
