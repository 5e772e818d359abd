package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/internal/account"
	"tercet/internal/api"
)

// PrivateText is in every private text of Records.
const PrivateText = "private-to-the-owner"

// WorkoutFile is a FitNotes export of one set.
const WorkoutFile = "Date,Exercise,Weight (kgs),Reps\n2026-10-25,Deadlift,100,5\n"

// Records is an elite member with a row in every table, and the inputs that created them.
type Records struct {
	Owner, Coach *Member

	CheckIn        api.CheckInInput
	Workout        api.WorkoutInput
	Routine        api.RoutineInput
	CustomExercise api.CustomExerciseInput
	Completion     api.ChallengeCompletionInput
	JournalEntry   api.JournalEntryInput
	SpiritPractice api.SpiritPracticeInput
	BodyMetric     api.BodyMetricInput
	Photo          api.PhotoInput
	HealthBatch    api.HealthBatch
	Post           api.PostInput
	Comment        api.CommentInput
	Team           api.TeamInput
	FormVideo      api.FormVideoInput
	ChatMessage    api.ChatMessageInput

	TeamCode                        string
	ReplyID, EscalationID, ImportID uuid.UUID
}

// CreateRecords signs up a member who uses every feature.
func (s *Server) CreateRecords() Records {
	s.t.Helper()
	owner, coach := s.CreateCoachedMember()
	owner.SetAccess(account.Access{Role: new(api.RoleAdmin)})
	owner.UpdateProfile(api.UserPatch{HasAcceptedGuidelines: new(true)})
	r := s.newRecords(owner, coach)
	for path, input := range map[string]any{
		"/checkins": r.CheckIn, "/workouts": r.Workout, "/routines": r.Routine, "/custom-exercises": r.CustomExercise,
		"/challenge-completions": r.Completion, "/journal": r.JournalEntry, "/spirit-practices": r.SpiritPractice, "/body-metrics": r.BodyMetric,
		"/photos": r.Photo, "/health-readings": r.HealthBatch, "/community/posts": r.Post, "/form-videos": r.FormVideo,
	} {
		owner.Send(http.MethodPost, path, input, WithIdempotencyKey(path)).RequireStatus(http.StatusOK)
	}

	postPath := "/community/posts/" + r.Post.ID.String()
	owner.Send(http.MethodPost, postPath+"/comments", r.Comment).RequireStatus(http.StatusOK)
	owner.Send(http.MethodPut, postPath+"/like", nil).RequireStatus(http.StatusOK)
	owner.Send(http.MethodPut, "/community/blocks/"+coach.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
	owner.Send(http.MethodPut, "/device-token", api.DeviceToken{Token: uuid.NewString(), Platform: api.DevicePlatformIos}).RequireStatus(http.StatusNoContent)
	owner.Send(http.MethodDelete, "/workouts/"+owner.FinishWorkouts(1, StartTime).ID.String(), nil).RequireStatus(http.StatusNoContent)
	owner.Send(http.MethodPut, "/wearable-links/oauth", owner.ApproveWearable()).RequireStatus(http.StatusOK)
	owner.ApproveWearable()
	s.RequestCode(owner.User.Email, api.CodePurposePasswordReset)

	r.TeamCode = *owner.SaveTeam(r.Team).Code
	r.ReplyID = Decode[api.ChatExchange](owner.Send(http.MethodPost, "/concierge/messages", r.ChatMessage)).Reply.ID
	owner.Report(api.ContentKindConciergeReply, r.ReplyID)
	owner.AskCoach(PrivateText)
	r.EscalationID = coach.ListEscalations()[0].ID
	reply := api.ChatMessageInput{ID: uuid.New(), Text: PrivateText}
	coach.Send(http.MethodPost, "/coach/escalations/"+r.EscalationID.String()+"/replies", reply).RequireStatus(http.StatusOK)
	r.ImportID = *Decode[api.ImportResult](owner.SendImport("", WorkoutFile)).ID
	return r
}

func (s *Server) newRecords(owner, coach *Member) Records {
	now := MustParseTime(StartTime)
	importedSession := NewWatchWorkout("2026-10-25T06:00:00Z", "2026-10-25T06:30:00Z")
	importedSession.Mode = new(api.ModeStrength)
	r := Records{
		Owner:          owner,
		Coach:          coach,
		CheckIn:        NewCheckInInput(api.CheckInKindDaily, StartTime),
		Workout:        NewWorkoutInput(StartTime, NewSet("bench-press", 60, 8)),
		Routine:        NewRoutineInput("bench-press"),
		CustomExercise: NewCustomExerciseInput(api.LoadTypeExternal),
		Completion:     api.ChallengeCompletionInput{ID: uuid.New(), ChallengeID: s.Catalog.Challenges[0].ID, CompletedAt: now},
		JournalEntry:   api.JournalEntryInput{ID: uuid.New(), Kind: api.JournalKindJournal, CreatedAt: now, Body: PrivateText},
		SpiritPractice: api.SpiritPracticeInput{ID: uuid.New(), StartedAt: now, DurationSec: 60, PlayedSec: 60},
		BodyMetric:     api.BodyMetricInput{ID: uuid.New(), Date: StartDate, WeightKg: new(70.0)},
		Photo:          api.PhotoInput{ID: uuid.New(), TakenOn: StartDate, Pose: api.PoseFront, StorageKey: owner.UploadPhoto(api.MediaPurposeProgressPhoto)},
		HealthBatch: api.HealthBatch{
			Source:   api.HealthStoreHealthKit,
			Samples:  &[]api.HealthSample{{ID: "sample", Kind: api.HealthSampleKindHrv, StartedAt: now, Value: new(50.0)}},
			Workouts: &[]api.WatchWorkout{NewWatchWorkout("2026-10-26T06:00:00Z", "2026-10-26T06:30:00Z"), importedSession},
		},
		Post:        api.PostInput{ID: uuid.New(), Body: "Good session"},
		Comment:     api.CommentInput{ID: uuid.New(), Body: "Thank you"},
		Team:        NewTeamInput(api.TeamMetricWorkouts),
		FormVideo:   owner.UploadFormVideo(),
		ChatMessage: api.ChatMessageInput{ID: uuid.New(), Text: PrivateText},
	}
	r.CheckIn.Note, r.Workout.Title, r.FormVideo.Question = new(PrivateText), new(PrivateText), new(PrivateText)
	r.Routine.Name, r.CustomExercise.Name = PrivateText, PrivateText
	return r
}

// ApproveWearable starts an authorization and approves it at the fake provider.
func (m *Member) ApproveWearable() api.WearableAuthorizationResult {
	m.server.t.Helper()
	authorization := Decode[api.WearableAuthorization](m.Send(http.MethodPost, "/wearable-links/oauth/authorization", nil))
	result, err := m.server.WearableProvider.ApproveAuthorization(m.User.ID, authorization.AuthorizationURL)
	require.NoError(m.server.t, err)
	return result
}
