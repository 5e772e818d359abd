package achievement_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/calendar"
	"tercet/internal/convert"
)

func getBadge(owner *apitest.Member, badgeType api.BadgeType) api.Badge {
	badges := apitest.Decode[api.Badges](owner.Send(http.MethodGet, "/badges", nil))
	return badges[slices.IndexFunc(badges, func(badge api.Badge) bool { return badge.Type == badgeType })]
}

func listTitles(owner *apitest.Member) []string {
	return convert.Slice(owner.ListNotifications(), func(item api.Notification) string { return item.Title })
}

func TestAcceptance11TenthWorkoutGivesOneNotificationAndOneBadge(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	owner.FinishWorkouts(9, apitest.StartTime)
	require.Empty(t, listTitles(owner))
	tenthWorkout := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8))

	owner.SaveWorkout(tenthWorkout)
	owner.SaveWorkout(tenthWorkout)
	owner.FinishWorkouts(1, apitest.StartTime)

	assert.Equal(t, []string{"Milestone: 10 workouts"}, listTitles(owner))
	assert.Equal(t, &tenthWorkout.ID, getBadge(owner, api.BadgeTypeWorkouts10).WorkoutID)
}

func TestConcurrentWorkoutsFireAMilestoneOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	var group sync.WaitGroup
	for range 12 {
		group.Go(func() { owner.FinishWorkouts(1, apitest.StartTime) })
	}
	group.Wait()

	assert.Len(t, listTitles(owner), 1)
}

func TestMilestoneDoesNotFireAgainAfterADeletion(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	tenthWorkout := owner.FinishWorkouts(10, apitest.StartTime)
	expected := owner.ListNotifications()

	owner.Send(http.MethodDelete, "/workouts/"+tenthWorkout.ID.String(), nil).RequireStatus(http.StatusNoContent)
	assert.NotNil(t, getBadge(owner, api.BadgeTypeWorkouts10).EarnedAt)
	owner.FinishWorkouts(1, apitest.StartTime)

	assert.Equal(t, expected, owner.ListNotifications())
}

func TestProgressCountsOnlyWorkoutsWithAWorkingSet(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	owner.FinishWorkouts(2, apitest.StartTime)
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime))

	assert.Equal(t, 2, getBadge(owner, api.BadgeTypeWorkouts10).Progress)
}

func TestWeekMilestoneFiresWithTheFirstWorkoutInOrAfterItsWeek(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	owner.FinishWorkouts(1, "2026-08-05T12:00:00Z")

	owner.FinishWorkouts(1, "2026-08-25T12:00:00Z")
	assert.Empty(t, listTitles(owner))
	owner.FinishWorkouts(1, "2026-08-26T12:00:00Z")
	assert.Equal(t, []string{"Milestone: Week 4"}, listTitles(owner))
	owner.FinishWorkouts(1, "2026-10-10T12:00:00Z")
	assert.ElementsMatch(t, []string{"Milestone: Week 4", "Milestone: Week 8"}, listTitles(owner))
}

func TestLateDayCompletesAStreakBadge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	server.Clock.Advance(6 * 24 * time.Hour)
	markDays := func(offsets ...calendar.Date) {
		for _, offset := range offsets {
			path := "/pillar-days/" + (apitest.StartDate + offset).String()
			owner.Send(http.MethodPut, path, api.PillarDayFlags{SpiritDone: new(true)}).RequireStatus(http.StatusOK)
		}
	}

	markDays(0, 1, 2, 3, 5, 6)
	assert.Equal(t, 2, getBadge(owner, api.BadgeTypeSpiritStreak7).Progress)
	markDays(4)
	assert.NotNil(t, getBadge(owner, api.BadgeTypeSpiritStreak7).EarnedAt)
}

func TestWorkoutThatCompletesTheDayEarnsItsBadge(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	owner.Send(http.MethodPut, "/pillar-days/2026-10-26", api.PillarDayFlags{MentalDone: new(true), SpiritDone: new(true)}).RequireStatus(http.StatusOK)

	finished := owner.FinishWorkouts(1, apitest.StartTime)

	assert.Equal(t, &finished.ID, getBadge(owner, api.BadgeTypeCompleteDays1).WorkoutID)
}

func TestBadgesAreTheTypesOfTheContract(t *testing.T) {
	t.Parallel()
	document, err := openapi3.NewLoader().LoadFromData(tercet.OpenAPIDocument)
	require.NoError(t, err)

	badges := apitest.Decode[api.Badges](apitest.NewServer(t).CreateMember().Send(http.MethodGet, "/badges", nil))

	actual := convert.Slice(badges, func(badge api.Badge) any { return string(badge.Type) })
	assert.Equal(t, document.Components.Schemas["BadgeType"].Value.Enum, actual)
}
