package media_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// latitude is in the metadata of the test videos and of newRotatedJPEG.
const latitude = "+51.5007"

func readVideo(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

// newRotatedJPEG returns 40 × 20 pixels, with Exif data that holds a quarter turn and a location.
func newRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x02" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation 6
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // GPS directory at offset 38
		"\x00\x01\x00\x1c\x00\x07\x00\x00\x00\x08\x00\x00\x00\x38\x00\x00\x00\x00" + latitude
	encoded := apitest.EncodeImage(t, imaging.JPEG, 40, 20)
	return slices.Concat(encoded[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, []byte(exif), encoded[2:])
}

func uploadAndDownload(t *testing.T, purpose api.MediaPurpose, contentType string, content []byte) (api.Media, []byte) {
	t.Helper()
	server := apitest.NewServer(t)
	stored := apitest.Decode[api.Media](server.CreateMemberInTier(api.TierElite).SendUpload(purpose, contentType, content))
	signedURL, err := server.Media.SignURL(stored.StorageKey, server.Clock.Now().Add(time.Minute))
	require.NoError(t, err)
	response := server.Send(http.MethodGet, signedURL, nil)
	response.RequireStatus(http.StatusOK)
	return stored, response.Body
}

func TestPhotoIsServedWithoutItsLocation(t *testing.T) {
	t.Parallel()

	_, actual := uploadAndDownload(t, api.MediaPurposeProgressPhoto, "image/jpeg", newRotatedJPEG(t))

	assert.NotContains(t, string(actual), latitude)
	assert.NotContains(t, string(actual), "Exif")
}

func TestRotatedPhotoIsStoredUpright(t *testing.T) {
	t.Parallel()

	actual, _ := uploadAndDownload(t, api.MediaPurposeProgressPhoto, "application/octet-stream", newRotatedJPEG(t))

	assert.Equal(t, image.Pt(20, 40), image.Pt(*actual.Width, *actual.Height))
}

func TestLargePNGIsStoredAsADownsizedJPEG(t *testing.T) {
	t.Parallel()
	_, content := uploadAndDownload(t, api.MediaPurposePostPhoto, "image/png", apitest.EncodeImage(t, imaging.PNG, 4096, 20))

	actual, err := jpeg.DecodeConfig(bytes.NewReader(content))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(2048, 10), image.Pt(actual.Width, actual.Height))
}

func TestVideoIsServedWithoutItsLocation(t *testing.T) {
	t.Parallel()
	for name, contentType := range map[string]string{"moov-first.mp4": "video/mp4", "moov-last.mov": "video/quicktime"} {
		original := readVideo(t, name)
		require.Contains(t, string(original), latitude)

		stored, actual := uploadAndDownload(t, api.MediaPurposeFormVideo, contentType, original)

		assert.NotContains(t, string(actual), latitude)
		assert.Len(t, actual, len(original))
		assert.Equal(t, contentType, stored.ContentType)
		assert.Equal(t, new(2), stored.DurationSec)
	}
}

func TestRejectedFileNamesTheCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMemberInTier(api.TierElite)
	const photoPurpose, videoPurpose = api.MediaPurposeProgressPhoto, api.MediaPurposeFormVideo
	validJPEG, validMP4 := apitest.EncodeImage(t, imaging.JPEG, 400, 400), readVideo(t, "moov-first.mp4")

	for _, testCase := range []struct {
		purpose        api.MediaPurpose
		contentType    string
		content        []byte
		expectedStatus int
		expectedCode   api.ProblemCode
	}{
		{photoPurpose, "image/jpeg", make([]byte, 10<<20+1), 413, api.ProblemCodeFileTooLarge},
		{videoPurpose, "video/mp4", make([]byte, 100<<20+1), 413, api.ProblemCodeFileTooLarge},
		{photoPurpose, "image/png", validJPEG, 415, api.ProblemCodeMediaTypeMismatch},
		{photoPurpose, "image/jpeg", validMP4, 415, api.ProblemCodeUnsupportedMediaType},
		{videoPurpose, "video/mp4", validJPEG, 415, api.ProblemCodeUnsupportedMediaType},
		{videoPurpose, "video/mp4", readVideo(t, "fragmented.mp4"), 415, api.ProblemCodeUnsupportedMediaType},
		{videoPurpose, "video/mp4", readVideo(t, "audio-only.mp4"), 415, api.ProblemCodeUnsupportedMediaType},
		{videoPurpose, "video/mp4", bytes.ReplaceAll(validMP4, []byte("avc1"), []byte("gpmd")), 415, api.ProblemCodeUnsupportedMediaType},
		{photoPurpose, "image/jpeg", nil, 422, api.ProblemCodeMediaCorrupt},
		{photoPurpose, "image/jpeg", validJPEG[:len(validJPEG)/2], 422, api.ProblemCodeMediaCorrupt},
		{videoPurpose, "video/mp4", validMP4[:len(validMP4)-10], 422, api.ProblemCodeMediaCorrupt},
		{photoPurpose, "image/png", apitest.EncodeImage(t, imaging.PNG, 5001, 5000), 422, api.ProblemCodeTooManyPixels},
		{videoPurpose, "video/mp4", readVideo(t, "61-seconds.mp4"), 422, api.ProblemCodeVideoTooLong},
		{"avatar", "image/jpeg", validJPEG, 400, api.ProblemCodeInvalidRequest},
	} {
		owner.SendUpload(testCase.purpose, testCase.contentType, testCase.content).RequireProblem(testCase.expectedStatus, testCase.expectedCode)
	}
	assert.Zero(t, server.CountRows("uploads"))
}

func TestFreeTierUploadsOnlyPostPhotos(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	owner.UploadPhoto(api.MediaPurposePostPhoto)
	for _, purpose := range []api.MediaPurpose{api.MediaPurposeProgressPhoto, api.MediaPurposeFormVideo} {
		owner.SendUpload(purpose, "", newRotatedJPEG(t)).RequireProblem(http.StatusForbidden, api.ProblemCodeTierRequired)
	}
}

func TestConcurrentRetriesReturnOneUpload(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	storageKeys := make([]string, 4)

	var group sync.WaitGroup
	for index := range storageKeys {
		group.Go(func() {
			storageKeys[index] = owner.UploadPhoto(api.MediaPurposePostPhoto, apitest.WithIdempotencyKey("key"))
		})
	}
	group.Wait()

	assert.Len(t, slices.Compact(storageKeys), 1)
}

func TestUnattachedUploadIsRemovedAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	objectPath := filepath.Join(server.Objects.Directory, server.CreateMember().UploadPhoto(api.MediaPurposePostPhoto))
	server.RunPendingJobs()
	require.FileExists(t, objectPath)

	server.Clock.Advance(25 * time.Hour)
	server.RunPendingJobs()

	assert.NoFileExists(t, objectPath)
}

func TestUploadCanBeRetriedWhileTheStoreIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, os.WriteFile(filepath.Join(server.Objects.Directory, "uploads"), nil, 0o600))

	response := server.CreateMember().SendUpload(api.MediaPurposePostPhoto, "image/jpeg", newRotatedJPEG(t))

	response.RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
}

func TestUploadWithAnEarlyResponseIsReadToItsEnd(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	key, content := apitest.WithIdempotencyKey("first"), make([]byte, 8<<20)
	owner.UploadPhoto(api.MediaPurposePostPhoto, key)

	for purpose, expectedStatus := range map[api.MediaPurpose]int{
		api.MediaPurposePostPhoto: http.StatusOK, api.MediaPurposeFormVideo: http.StatusForbidden,
	} {
		response := owner.SendUpload(purpose, "", content, key)

		response.RequireStatus(expectedStatus)
		assert.False(t, response.IsConnectionClosed, purpose)
	}
}

func TestUploadsAreLimitedTo120PerHour(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	content := apitest.EncodeImage(t, imaging.JPEG, 1, 1)
	for range 120 {
		owner.SendUpload(api.MediaPurposePostPhoto, "image/jpeg", content).RequireStatus(http.StatusOK)
	}

	owner.SendUpload(api.MediaPurposePostPhoto, "image/jpeg", content).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}
