//go:build integration

package live_test

import (
	"testing"

	"tercet/internal/apitest"
	"tercet/internal/app"
)

func TestTeammatesWorkoutReachesAnotherReplicaThroughRedis(t *testing.T) {
	t.Parallel()
	redisURL := apitest.RequireEnvironment(t, "TEST_REDIS_URL")

	// Database 1 keeps these workers from taking the tasks of other packages' tests.
	checkEventCrossesReplicas(t, func(config *app.Config, _ *app.Dependencies) { config.RedisURL = redisURL + "?db=1" })
}
