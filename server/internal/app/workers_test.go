package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
)

func TestWorkoutIsSavedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Redis.SetError("ERR unavailable")
	server.StartWorkers()
	owner := server.CreateMember()

	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8)))

	assert.True(t, owner.GetToday().PillarDay.PhysicalDone)
}

func TestOnlyExpiredRowsAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	owner.Send(http.MethodPatch, "/me", api.UserPatch{}, apitest.WithIdempotencyKey("key")).RequireStatus(http.StatusOK)
	server.RequestCode(owner.User.Email, api.CodePurposePasswordReset)
	tableNames := []string{"auth_sessions", "verification_codes", "rate_limit_windows", "idempotency_keys"}

	server.RunPendingJobs()
	assert.NotContains(t, convert.Slice(tableNames, server.CountRows), 0)

	server.Clock.Advance(181 * 24 * time.Hour)
	server.RunPendingJobs()
	assert.Equal(t, []int{0, 0, 0, 0}, convert.Slice(tableNames, server.CountRows))
}
