package metrics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func scrapeMetrics(server *apitest.Server) string {
	return assert.HTTPBody(server.Metrics.Handler.ServeHTTP, http.MethodGet, "/metrics", nil)
}

func TestRequestsAreCountedByRouteAndStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 2 {
		server.Send(http.MethodGet, "/workouts/"+uuid.NewString(), nil)
	}

	actual := scrapeMetrics(server)
	assert.Contains(t, actual, `tercet_http_requests_total{route="GET /workouts/{id}",status="401"} 2`)
	assert.Contains(t, actual, `tercet_http_request_duration_seconds_count{route="GET /workouts/{id}"} 2`)
}

func TestAcquiredConnectionsAreCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	connection, err := server.Database.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()

	assert.Contains(t, scrapeMetrics(server), "tercet_pool_acquired_connections 1")
}

func TestLiveConnectionsAreCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, server.OpenSocket(server.CreateMember().AccessToken).ReadJSON(&api.LiveEvent{}))

	assert.Contains(t, scrapeMetrics(server), "tercet_live_connections 1")
}

func TestPendingWorkIsCountedByJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMember().UploadPhoto(api.MediaPurposePostPhoto)
	server.Clock.Advance(25 * time.Hour)

	server.RunPendingJobs()

	assert.Contains(t, scrapeMetrics(server), `tercet_pending_jobs{job_name="removeUpload"} 1`)
}

func TestAPIAddressServesNoMetrics(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Send(http.MethodGet, "/metrics", nil).RequireStatus(http.StatusNotFound)
}
