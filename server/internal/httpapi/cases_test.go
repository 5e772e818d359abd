package httpapi_test

import (
	"net/http"
	"path"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const ownerPassword = "known only to the owner"

// listCases is in an order in which the authorized caller can make every request.
func listCases(t *testing.T, server *apitest.Server, r apitest.Records) []operationCase {
	t.Helper()
	change := api.PasswordChange{CurrentPassword: apitest.Password, NewPassword: ownerPassword}
	r.Owner.Send(http.MethodPut, "/me/password", change).RequireStatus(http.StatusNoContent)
	return slices.Concat(listPublicCases(r), listRecordCases(r), listMediaCases(t, server, r), listCommunityCases(r), listCoachingCases(r), listRemovalCases(r))
}

func listPublicCases(r apitest.Records) []operationCase {
	invalidCredentials := api.CredentialsWithCode{Email: "nobody@example.com", Password: apitest.Password, Code: "123456"}
	misusedToken := api.RefreshTokenRequest{RefreshToken: r.Owner.AccessToken}
	return []operationCase{
		newCase("getHealth", expectStatusForEveryone(200), nil),
		newCase("getReadiness", expectStatusForEveryone(200), nil),
		newCase("sendVerificationCode", expectStatusForEveryone(204), api.VerificationCodeRequest{Email: "new@example.com", Purpose: api.CodePurposeSignUp}),
		newCase("createAccount", expectStatusForEveryone(400), invalidCredentials),
		newCase("resetPassword", expectStatusForEveryone(400), invalidCredentials),
		newCase("createAuthSession", expectStatusForEveryone(401), api.Credentials{Email: r.Owner.User.Email, Password: apitest.Password}),
		newCase("refreshAuthSession", expectStatusForEveryone(401), misusedToken),
		newCase("revokeAuthSession", expectStatusForEveryone(401), misusedToken),
		newCase("getObject", expectStatusForEveryone(403), nil, r.Owner.AccessToken, path.Base(r.Photo.StorageKey)),
		newCase("openLiveConnection", expectStatusForEveryone(400), nil),
	}
}

func listRecordCases(r apitest.Records) []operationCase {
	return []operationCase{
		newCase("getUser", openWithBody, nil),
		newCase("updateUser", openWithBody, api.UserPatch{HasAcceptedGuidelines: new(true)}),
		newCase("changePassword", expectStatusForMembers(403), api.PasswordChange{CurrentPassword: ownerPassword, NewPassword: ownerPassword}),
		newCase("getToday", openWithBody, nil),
		newCase("getCatalog", openWithBody, nil),
		newCase("listChanges", openWithBody, nil),
		newCase("exportRecords", openWithBody, nil),
		newCase("mergePillarDay", openWithBody, api.PillarDayFlags{Celebrated: new(true)}, apitest.StartDate),
		newCase("saveCheckIn", ownerOnly, r.CheckIn),
		newCase("listWorkouts", openWithBody, nil),
		newCase("saveWorkout", ownerOnly, r.Workout),
		newCase("getWorkout", ownerOnly, nil, r.Workout.ID),
		newCase("saveWorkoutSets", ownerOnly, api.WorkoutSetsInput{Sets: *r.Workout.Sets}, r.Workout.ID),
		newCase("listPersonalRecords", openWithBody, nil),
		newCase("saveRoutine", ownerOnly, r.Routine),
		newCase("saveCustomExercise", ownerOnly, r.CustomExercise),
		newCase("saveChallengeCompletion", ownerOnly, r.Completion),
		newCase("listJournalEntries", openWithBody, nil),
		newCase("saveJournalEntry", ownerOnly, r.JournalEntry),
		newCase("saveSpiritPractice", ownerOnly, r.SpiritPractice),
		newCase("saveBodyMetric", ownerOnly, r.BodyMetric),
		newCase("saveHealthReadings", paidTier, r.HealthBatch),
		newCase("listWearableLinks", openWithBody, nil),
		newCase("completeWearableAuthorization", expectStatusForMembers(400), r.Owner.ApproveWearable(), "oauth"),
		newCase("startWearableAuthorization", paidTier, nil, "oauth"),
		newCase("syncWearableLink", openWithBody, nil, "oauth"),
		newCase("listImports", openWithBody, nil),
		newCase("importWorkouts", openWithBody, apitest.EncodeFilePart(apitest.WorkoutFile)),
	}
}

func listMediaCases(t *testing.T, server *apitest.Server, r apitest.Records) []operationCase {
	t.Helper()
	paidIndex := slices.IndexFunc(server.Catalog.AudioSessions, func(session api.AudioSession) bool { return !session.IsFree })
	upload := slices.Concat(
		[]byte("--test-boundary\r\nContent-Disposition: form-data; name=purpose\r\n\r\nprogressPhoto\r\n"),
		apitest.EncodeFilePart(string(apitest.EncodeImage(t, imaging.JPEG, 3, 4))),
	)
	return []operationCase{
		newCase("getAudioPlayback", paidTier, nil, server.Catalog.AudioSessions[paidIndex].ID),
		newCase("uploadMedia", paidTier, upload),
		newCase("listPhotos", openWithBody, nil),
		newCase("savePhoto", paidOwnerOnly, r.Photo),
		newCase("getPhoto", ownerOnly, nil, r.Photo.ID),
	}
}

func listCommunityCases(r apitest.Records) []operationCase {
	return []operationCase{
		newCase("listPosts", openWithBody, nil),
		newCase("createPost", ownerOnly, r.Post),
		newCase("getPost", openWithBody, nil, r.Post.ID),
		newCase("likePost", openWithBody, nil, r.Post.ID),
		newCase("unlikePost", openWithBody, nil, r.Post.ID),
		newCase("listComments", openWithBody, nil, r.Post.ID),
		newCase("createComment", ownerOnly, r.Comment, r.Post.ID),
		newCase("reportContent", ownerOnly, api.ReportInput{Kind: api.ContentKindConciergeReply, ContentID: r.ReplyID, Reason: api.ReportReasonSpam}),
		newCase("listBlockedMembers", openWithBody, nil),
		newCase("blockMember", openWithoutBody, nil, r.Coach.User.ID),
		newCase("unblockMember", openWithoutBody, nil, r.Coach.User.ID),
		newCase("listTeams", openWithBody, nil),
		newCase("saveTeam", owningAdmin, r.Team),
		newCase("getLeaderboard", ownerOnly, nil, r.Team.ID),
		newCase("previewTeam", openWithBody, api.TeamCodeInput{Code: r.TeamCode}),
		newCase("joinTeam", openWithBody, api.TeamCodeInput{Code: r.TeamCode}),
		newCase("replaceTeamCode", owningAdmin, nil, r.Team.ID),
		newCase("listBadges", openWithBody, nil),
		newCase("listNotifications", openWithBody, nil),
		newCase("getUnreadCount", openWithBody, nil),
		newCase("markNotificationsRead", openWithBody, api.NotificationSelection{Ids: &[]uuid.UUID{r.Owner.ListNotifications()[0].ID}}),
		newCase("saveDeviceToken", openWithoutBody, api.DeviceToken{Token: "token", Platform: api.DevicePlatformIos}),
	}
}

func listCoachingCases(r apitest.Records) []operationCase {
	coachRoutine := apitest.Decode[api.Routine](r.Coach.Send(http.MethodPost, "/routines", apitest.NewRoutineInput("deadlift")))
	decision := api.ModerationInput{Kind: api.ContentKindConciergeReply, ContentID: r.ReplyID, Decision: api.ModerationDecisionRemove}
	return []operationCase{
		newCase("getCoaching", openWithBody, nil),
		newCase("listFormVideos", openWithBody, nil),
		newCase("createFormVideo", paidOwnerOnly, r.FormVideo),
		newCase("getFormVideo", ownerOnly, nil, r.FormVideo.ID),
		newCase("getConcierge", openWithBody, nil),
		newCase("listChatMessages", openWithBody, nil),
		newCase("sendChatMessage", paidOwnerOnly, r.ChatMessage),
		newCase("askCoach", paidOwnerOnly, api.EscalationInput{ID: uuid.New(), MessageID: &r.ChatMessage.ID}),
		newCase("getCoachDashboard", anyCoach, nil),
		newCase("getCoachedMember", assignedCoach, nil, r.Owner.User.ID),
		newCase("listCoachedWorkouts", assignedCoach, nil, r.Owner.User.ID),
		newCase("getCoachedWorkout", assignedCoach, nil, r.Owner.User.ID, r.Workout.ID),
		newCase("assignRoutine", assignedCoach, api.RoutineAssignment{ID: uuid.New(), RoutineID: coachRoutine.ID}, r.Owner.User.ID),
		newCase("listPendingFormVideos", anyCoach, nil),
		newCase("getCoachedFormVideo", assignedCoach, nil, r.FormVideo.ID),
		newCase("saveFormFeedback", assignedCoach, api.FormFeedback{Feedback: "Good"}, r.FormVideo.ID),
		newCase("listEscalations", anyCoach, nil),
		newCase("getEscalation", assignedCoach, nil, r.EscalationID),
		newCase("replyToEscalation", assignedCoach, api.ChatMessageInput{ID: uuid.New(), Text: "Hello"}, r.EscalationID),
		newCase("resolveEscalation", assignedCoach, nil, r.EscalationID),
		newCase("listReportedContent", anyCoach, nil),
		newCase("moderateContent", assignedCoach, decision),
	}
}

func listRemovalCases(r apitest.Records) []operationCase {
	return []operationCase{
		newCase("deleteWorkout", ownerOnly, nil, r.Workout.ID),
		newCase("deleteRoutine", ownerOnly, nil, r.Routine.ID),
		newCase("deleteJournalEntry", ownerOnly, nil, r.JournalEntry.ID),
		newCase("deleteBodyMetric", ownerOnly, nil, r.BodyMetric.ID),
		newCase("deletePhoto", ownerOnly, nil, r.Photo.ID),
		newCase("deleteFormVideo", ownerOnly, nil, r.FormVideo.ID),
		newCase("deleteComment", ownerOnly, nil, r.Comment.ID),
		newCase("deletePost", ownerOnly, nil, r.Post.ID),
		newCase("undoImport", ownerOnly, nil, r.ImportID),
		newCase("removeTeamMember", ownerOnly, nil, r.Team.ID, r.Owner.User.ID),
		newCase("deleteDeviceToken", openWithoutBody, nil),
		newCase("clearChatMessages", openWithoutBody, nil),
		newCase("revokeWearableLink", openWithoutBody, nil, "oauth"),
		newCase("deleteRecoveryData", openWithoutBody, nil),
		newCase("redeemPurchase", openWithBody, api.Purchase{Receipt: "fake:free"}),
		newCase("deleteAccount", expectStatusForMembers(403), api.PasswordConfirmation{Password: ownerPassword}),
	}
}
