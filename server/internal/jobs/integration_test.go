//go:build integration

package jobs_test

import (
	"testing"

	"tercet/internal/apitest"
)

func TestScheduleRunsPendingWorkOnRedis(t *testing.T) {
	t.Parallel()

	apitest.WaitUntil(t, startQueue(t, apitest.RequireEnvironment(t, "TEST_REDIS_URL")))
}
