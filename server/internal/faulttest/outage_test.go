//go:build integration

package faulttest_test

import (
	"io/fs"
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/app"
)

// storedPhoto is a progress photo whose deletion needs a background job.
type storedPhoto struct {
	api.PhotoInput
	server *apitest.Server
	owner  *apitest.Member
}

func createPhoto(server *apitest.Server) storedPhoto {
	owner := server.CreateMemberInTier(api.TierAligned)
	input := api.PhotoInput{
		ID: uuid.New(), TakenOn: apitest.StartDate, Pose: api.PoseFront, StorageKey: owner.UploadPhoto(api.MediaPurposeProgressPhoto),
	}
	owner.Send(http.MethodPost, "/photos", input).RequireStatus(http.StatusOK)
	return storedPhoto{PhotoInput: input, server: server, owner: owner}
}

func (p storedPhoto) deleteRecord() {
	p.owner.Send(http.MethodDelete, "/photos/"+p.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func (p storedPhoto) requireObjectRemoved(t *testing.T) {
	t.Helper()
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		object, err := p.server.Media.Objects.OpenObject(t.Context(), p.StorageKey)
		if err == nil {
			defer object.Close()
		}
		assert.ErrorIs(attempt, err, fs.ErrNotExist)
	}, recoveryTimeout, 10*requestInterval)
}

func TestServerRecoversFromAPostgreSQLCrash(t *testing.T) {
	t.Parallel()
	database := startCluster(t)
	server := database.startServer("postgres")
	photo, writes := createPhoto(server), startLoad(t, server)

	photo.deleteRecord()
	database.killProcess()
	apitest.WaitUntil(t, func() bool { return writes.failureCount.Load() >= 20 })
	readiness := server.Send(http.MethodGet, "/readyz", nil)
	database.startProcess()

	assert.Equal(t, http.StatusServiceUnavailable, readiness.Status)
	writes.requireNothingLost()
	photo.requireObjectRemoved(t)
}

func startServerOnRedis(t *testing.T) (*apitest.Server, *service) {
	t.Helper()
	redisServer := startRedis(t)
	setRedisURL := func(config *app.Config, _ *app.Dependencies) { config.RedisURL = "redis://" + redisServer.address }
	return apitest.NewServer(t, setRedisURL), redisServer
}

func TestEmptyingRedisLosesNoJob(t *testing.T) {
	t.Parallel()
	server, redisServer := startServerOnRedis(t)
	client := redis.NewClient(&redis.Options{Addr: redisServer.address})
	defer client.Close()
	photo, writes := createPhoto(server), startLoad(t, server)

	photo.deleteRecord()
	for range 10 {
		writes.waitForWrites()
		require.NoError(t, client.FlushAll(t.Context()).Err())
	}

	writes.requireNothingLost()
	photo.requireObjectRemoved(t)
	assert.Zero(t, writes.failureCount.Load())
}

func TestRedisOutageOnlyDelaysJobs(t *testing.T) {
	t.Parallel()
	server, redisServer := startServerOnRedis(t)
	photo, writes := createPhoto(server), startLoad(t, server)

	redisServer.killProcess()
	photo.deleteRecord()
	for range 10 {
		writes.waitForWrites()
	}
	redisServer.startProcess()

	writes.requireNothingLost()
	photo.requireObjectRemoved(t)
	assert.Zero(t, writes.failureCount.Load())
}

func TestObjectStoreOutageFailsOnlyMedia(t *testing.T) {
	t.Parallel()
	objectStore := startMinio(t)
	server := apitest.NewServer(t, withBucket(t, objectStore))
	photo, writes := createPhoto(server), startLoad(t, server)

	objectStore.killProcess()
	photo.deleteRecord()
	upload := photo.owner.SendUpload(api.MediaPurposeProgressPhoto, "image/jpeg", apitest.EncodeImage(t, imaging.JPEG, 30, 40))
	writes.waitForWrites()
	objectStore.startProcess()

	upload.RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	writes.requireNothingLost()
	photo.requireObjectRemoved(t)
	assert.Zero(t, writes.failureCount.Load())
}
