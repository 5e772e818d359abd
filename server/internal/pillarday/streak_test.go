package pillarday_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/calendar"
	"tercet/internal/streak"
)

func saveWorkoutAt(member *apitest.Member, startedAt string) {
	member.SaveWorkout(apitest.NewWorkoutInput(startedAt, apitest.NewSet("bench-press", 60, 8)))
}

func getPhysicalStreak(member *apitest.Member) int {
	return member.GetToday().Streaks[0].Current
}

func TestStreakRuleCases(t *testing.T) {
	t.Parallel()
	type streakCase struct {
		DoneDates       []calendar.Date
		Today           calendar.Date
		ExpectedCurrent int
		ExpectedBest    int
	}
	apitest.RunRuleCases(t, "streak", func(t *testing.T, ruleCase streakCase) {
		actual := streak.Compute(ruleCase.DoneDates)

		assert.Equal(t, ruleCase.ExpectedCurrent, actual.CurrentOn(ruleCase.Today))
		assert.Equal(t, ruleCase.ExpectedBest, actual.Best)
	})
}

func TestMondaysStreakLastsThroughTuesday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	saveWorkoutAt(member, apitest.StartTime)

	server.Clock.Set("2026-10-27T21:00:00Z")
	assert.Equal(t, 1, getPhysicalStreak(member))
	server.Clock.Set("2026-10-28T00:00:00Z")
	assert.Equal(t, 0, getPhysicalStreak(member))
}

func TestStreakContinuesAcrossTheEndOfDaylightSaving(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	member.UpdateProfile(api.UserPatch{TimeZone: new("America/New_York")})

	for _, startedAt := range []string{"2026-10-31T23:30:00-04:00", "2026-11-01T23:30:00-05:00", "2026-11-02T00:10:00-05:00"} {
		server.Clock.Set(startedAt)
		saveWorkoutAt(member, startedAt)
	}

	assert.Equal(t, 3, getPhysicalStreak(member))
}

func TestLateDayJoinsTheRunsAroundIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	server.Clock.Set("2026-10-28T20:00:00Z")
	saveWorkoutAt(member, "2026-10-26T18:00:00Z")
	saveWorkoutAt(member, "2026-10-28T18:00:00Z")

	saveWorkoutAt(member, "2026-10-27T18:00:00Z")

	assert.Equal(t, 3, getPhysicalStreak(member))
}

func TestSecondWorkoutOfADayDoesNotRaiseTheStreak(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	saveWorkoutAt(member, apitest.StartTime)

	saveWorkoutAt(member, apitest.StartTime)

	assert.Equal(t, 1, getPhysicalStreak(member))
}
