package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func sendPost(author *apitest.Member, input api.PostInput) apitest.Response {
	input.ID, input.Body = uuid.New(), "Hello"
	return author.Send(http.MethodPost, postsPath, input)
}

func TestPostPhotoIsServedUntilThePostIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	sendPost(author, api.PostInput{PhotoKey: new(author.UploadPhoto(api.MediaPurposePostPhoto))}).RequireStatus(http.StatusOK)
	post := listPosts(server.CreateMember(), "").Items[0]
	server.Send(http.MethodGet, post.Photo.URL, nil).RequireStatus(http.StatusOK)

	author.Send(http.MethodDelete, postsPath+"/"+post.ID.String(), nil).RequireStatus(http.StatusNoContent)
	server.RunPendingJobs()

	server.Send(http.MethodGet, post.Photo.URL, nil).RequireStatus(http.StatusNotFound)
}

func TestSharedWorkoutTotalsItsWorkingSets(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	warmupSet := apitest.NewSet("deadlift", 40, 10)
	warmupSet.IsWarmup = true
	input := apitest.NewWorkoutInput(apitest.StartTime, warmupSet, apitest.NewSet("bench-press", 60, 8), apitest.NewSet("bench-press", 60, 7))
	input.EndedAt = new(input.StartedAt.Add(time.Hour))
	author.SaveWorkout(input)

	actual := apitest.Decode[api.Post](sendPost(author, api.PostInput{WorkoutID: &input.ID})).Workout

	assert.Equal(t, &api.SharedWorkout{
		LocalDate: apitest.StartDate, Muscles: input.Muscles, Modes: input.Modes, DurationSec: new(3600), ExerciseCount: 1, SetCount: 2, VolumeKg: 900,
	}, actual)
}

func TestEarnedBadgeCanBeShared(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	author.FinishWorkouts(1, apitest.StartTime)

	actual := apitest.Decode[api.Post](sendPost(author, api.PostInput{BadgeType: new(api.BadgeTypeWorkouts1)}))

	assert.Equal(t, "First workout", actual.Badge.Title)
}

func TestAnotherMembersPhotoWorkoutOrBadgeCannotBeShared(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, owner := createAuthor(server), server.CreateMember()

	for _, input := range []api.PostInput{
		{PhotoKey: new(owner.UploadPhoto(api.MediaPurposePostPhoto))},
		{WorkoutID: new(owner.FinishWorkouts(1, apitest.StartTime).ID)},
		{BadgeType: new(api.BadgeTypeWorkouts1)},
	} {
		sendPost(author, input).RequireStatus(http.StatusNotFound)
	}
	assert.Empty(t, listPosts(author, "").Items)
}

func TestUnknownOrAttachedPhotoKeyIsNotFound(t *testing.T) {
	t.Parallel()
	author := apitest.NewServer(t).CreateMember()
	author.UpdateProfile(api.UserPatch{HasAcceptedGuidelines: new(true)})
	sendWithPhoto := func(photoKey string) apitest.Response {
		return author.Send(http.MethodPost, "/community/posts", api.PostInput{ID: uuid.New(), Body: "Hello", PhotoKey: &photoKey})
	}
	attachedKey := author.UploadPhoto(api.MediaPurposePostPhoto)
	sendWithPhoto(attachedKey).RequireStatus(http.StatusOK)

	sendWithPhoto(attachedKey).RequireStatus(http.StatusNotFound)
	sendWithPhoto("unknown").RequireStatus(http.StatusNotFound)
}
