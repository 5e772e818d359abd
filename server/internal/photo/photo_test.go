package photo_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/calendar"
)

func newPhotoInput(storageKey string) api.PhotoInput {
	return api.PhotoInput{ID: uuid.New(), TakenOn: apitest.StartDate, Pose: api.PoseFront, StorageKey: storageKey}
}

func createPhoto(owner *apitest.Member, takenOn calendar.Date, pose api.Pose) api.Photo {
	input := newPhotoInput(owner.UploadPhoto(api.MediaPurposeProgressPhoto))
	input.TakenOn, input.Pose = takenOn, pose
	return apitest.Decode[api.Photo](owner.Send(http.MethodPost, "/photos", input))
}

func listPhotos(owner *apitest.Member, query string) api.PhotoPage {
	return apitest.Decode[api.PhotoPage](owner.Send(http.MethodGet, "/photos?"+query, nil))
}

func setUpPhoto(t *testing.T) (*apitest.Server, *apitest.Member, api.Photo) {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.CreateMemberInTier(api.TierAligned)
	return server, owner, createPhoto(owner, apitest.StartDate, api.PoseFront)
}

func TestTimelinePagesOnePoseByDate(t *testing.T) {
	t.Parallel()
	_, owner, newer := setUpPhoto(t)
	older := createPhoto(owner, apitest.StartDate-30, api.PoseFront)
	createPhoto(owner, apitest.StartDate-10, api.PoseSide)

	firstPage := listPhotos(owner, "pose=front&limit=1")
	lastPage := listPhotos(owner, "pose=front&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Photo{newer, older}, append(firstPage.Items, lastPage.Items...))
}

func TestRepeatedIDEditsThePhoto(t *testing.T) {
	t.Parallel()
	_, owner, expected := setUpPhoto(t)
	expected.Pose = api.PoseBack

	owner.Send(http.MethodPost, "/photos", expected).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Photo{expected}, listPhotos(owner, "").Items)
}

func TestOnlyAnOwnUnusedProgressPhotoCanBeAttached(t *testing.T) {
	t.Parallel()
	server, owner, stored := setUpPhoto(t)
	foreignKey := server.CreateMemberInTier(api.TierAligned).UploadPhoto(api.MediaPurposeProgressPhoto)

	for _, storageKey := range []string{foreignKey, stored.StorageKey, owner.UploadPhoto(api.MediaPurposePostPhoto)} {
		owner.Send(http.MethodPost, "/photos", newPhotoInput(storageKey)).RequireStatus(http.StatusNotFound)
	}
}

func TestAnotherMembersPhotoReturnsNotFound(t *testing.T) {
	t.Parallel()
	server, _, stored := setUpPhoto(t)
	otherMember := server.CreateMemberInTier(api.TierAligned)
	stored.StorageKey = otherMember.UploadPhoto(api.MediaPurposeProgressPhoto)

	otherMember.Send(http.MethodGet, "/photos/"+stored.ID.String(), nil).RequireStatus(http.StatusNotFound)
	otherMember.Send(http.MethodDelete, "/photos/"+stored.ID.String(), nil).RequireStatus(http.StatusNotFound)
	otherMember.Send(http.MethodPost, "/photos", stored).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listPhotos(otherMember, "").Items)
}

func TestPhotoCanBeViewedAfterADowngrade(t *testing.T) {
	t.Parallel()
	server, owner, _ := setUpPhoto(t)

	owner.PurchaseTier(api.TierFree)

	server.Send(http.MethodGet, listPhotos(owner, "").Items[0].Image.ThumbnailURL, nil).RequireStatus(http.StatusOK)
}

func TestPhotoCanBeDeletedAfterADowngrade(t *testing.T) {
	t.Parallel()
	_, owner, stored := setUpPhoto(t)

	owner.PurchaseTier(api.TierFree)

	owner.Send(http.MethodDelete, "/photos/"+stored.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func TestAttachedUploadOutlivesTheAttachTimeout(t *testing.T) {
	t.Parallel()
	server, owner, _ := setUpPhoto(t)

	server.Clock.Advance(48 * time.Hour)
	server.RunPendingJobs()

	server.Send(http.MethodGet, listPhotos(owner, "").Items[0].Image.URL, nil).RequireStatus(http.StatusOK)
}

func TestDeletingAPhotoRemovesItsObjects(t *testing.T) {
	t.Parallel()
	server, owner, stored := setUpPhoto(t)

	owner.Send(http.MethodDelete, "/photos/"+stored.ID.String(), nil).RequireStatus(http.StatusNoContent)
	server.RunPendingJobs()

	server.Send(http.MethodGet, stored.Image.URL, nil).RequireStatus(http.StatusNotFound)
	server.Send(http.MethodGet, stored.Image.ThumbnailURL, nil).RequireStatus(http.StatusNotFound)
}

func TestDeletingAUserRemovesTheirObjects(t *testing.T) {
	t.Parallel()
	server, _, stored := setUpPhoto(t)

	_, err := server.Database.Pool.Exec(t.Context(), "DELETE FROM users")
	require.NoError(t, err)
	server.RunPendingJobs()

	server.Send(http.MethodGet, stored.Image.URL, nil).RequireStatus(http.StatusNotFound)
}
