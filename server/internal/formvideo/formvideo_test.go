package formvideo_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func saveFeedback(coach *apitest.Member, video api.FormVideo, feedback string) {
	coach.Send(http.MethodPut, "/coach/form-videos/"+video.ID.String()+"/feedback", api.FormFeedback{Feedback: feedback}).RequireStatus(http.StatusOK)
}

func TestAcceptance10FeedbackNotifiesTheMemberAndMarksTheVideoReviewed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, coach := server.CreateCoachedMember()
	owner.Send(http.MethodPut, "/device-token", api.DeviceToken{Token: "phone", Platform: api.DevicePlatformIos}).RequireStatus(http.StatusNoContent)
	video := owner.SendFormVideo()
	require.Equal(t, api.FormVideoStatusPending, video.Status)

	saveFeedback(coach, video, "Sit back a little more.")
	server.RunPendingJobs()

	actual := apitest.Get[api.FormVideoPage](owner, "/form-videos").Items[0]
	assert.Equal(t, api.FormVideoStatusReviewed, actual.Status)
	assert.Equal(t, new("Sit back a little more."), actual.Feedback)
	assert.Equal(t, "Daniel reviewed Back squat.", owner.ListNotifications()[0].Body)
	assert.Equal(t, video.ID.String(), server.PushSender.ListPushes("phone")[0].Data["targetId"])
}

func TestEditedFeedbackAddsNoNotification(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	video := owner.SendFormVideo()

	saveFeedback(coach, video, "Good.")
	saveFeedback(coach, video, "Good depth.")

	assert.Len(t, owner.ListNotifications(), 1)
}

func TestQueueListsPendingVideosOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, coach := server.CreateCoachedMember()
	saveFeedback(coach, owner.SendFormVideo(), "Good.")
	older := owner.SendFormVideo()
	server.Clock.Advance(time.Minute)
	newer := owner.SendFormVideo()

	assert.Equal(t, api.FormVideos{older, newer}, apitest.Get[api.FormVideos](coach, "/coach/form-videos"))
}

func TestRepeatedIDReturnsTheStoredVideo(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierElite)
	input := owner.UploadFormVideo()
	expected := apitest.Decode[api.FormVideo](owner.Send(http.MethodPost, "/form-videos", input))

	assert.Equal(t, expected, apitest.Decode[api.FormVideo](owner.Send(http.MethodPost, "/form-videos", input)))
}

func TestDowngradedMemberCanDeleteAVideoAndItsFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMemberInTier(api.TierElite)
	video := owner.SendFormVideo()
	owner.PurchaseTier(api.TierFree)
	server.Send(http.MethodGet, video.URL, nil).RequireStatus(http.StatusOK)

	owner.Send(http.MethodDelete, "/form-videos/"+video.ID.String(), nil).RequireStatus(http.StatusNoContent)
	server.RunPendingJobs()

	server.Send(http.MethodGet, video.URL, nil).RequireStatus(http.StatusNotFound)
}
