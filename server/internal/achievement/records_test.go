package achievement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func createMemberWithHistory(t *testing.T) *apitest.Member {
	t.Helper()
	owner := apitest.NewServer(t).CreateMember()
	owner.SaveWorkout(apitest.NewWorkoutInput("2026-10-25T12:00:00Z", apitest.NewSet("bench-press", 60, 5), apitest.NewSet("deadlift", 100, 5)))
	return owner
}

func TestOneNotificationNamesAllRecordsOfAWorkout(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)
	input := apitest.NewWorkoutInput(apitest.StartTime,
		apitest.NewSet("bench-press", 62.5, 5), apitest.NewSet("bench-press", 65, 5), apitest.NewSet("deadlift", 100, 6))

	owner.SaveWorkout(input)
	owner.SaveWorkout(input)

	actual := owner.ListNotifications()
	require.Len(t, actual, 1)
	assert.Equal(t, "Bench press and Deadlift", actual[0].Body)
	assert.Equal(t, api.NotificationTarget{Type: api.NotificationTargetTypeWorkout, ID: input.ID.String()}, actual[0].Target)
	assert.Equal(t, 2, getBadge(owner, api.BadgeTypeRecords10).Progress)
}

func TestEqualOrFirstLiftAnnouncesNoRecord(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)

	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 5), apitest.NewSet("back-squat", 80, 5)))

	assert.Empty(t, owner.ListNotifications())
}

func TestCorrectedSetWithdrawsItsRecordNotification(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)
	input := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 400, 5))
	owner.SaveWorkout(input)

	(*input.Sets)[0].WeightKg = new(40.0)
	owner.SaveWorkout(input)

	assert.Empty(t, owner.ListNotifications())
}

func TestDeletedWorkoutWithdrawsItsRecordNotification(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)
	saved := owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 70, 5)))

	deleteWorkout(owner, saved.ID)

	assert.Empty(t, owner.ListNotifications())
}
