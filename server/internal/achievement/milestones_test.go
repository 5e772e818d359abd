package achievement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/apitest"
)

func TestHundredWorkoutsFireEachWorkoutMilestoneOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	owner.FinishWorkouts(101, apitest.StartTime)

	expected := []string{"Milestone: 10 workouts", "Milestone: 25 workouts", "Milestone: 50 workouts", "Milestone: 100 workouts"}
	assert.ElementsMatch(t, expected, listTitles(owner))
}

func TestSixteenWeeksFireEachWeekMilestoneOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	for _, date := range []string{"2026-07-01", "2026-07-22", "2026-08-19", "2026-09-16", "2026-10-14", "2026-10-21"} {
		owner.FinishWorkouts(1, date+"T12:00:00Z")
	}

	expected := []string{"Milestone: Week 4", "Milestone: Week 8", "Milestone: Week 12", "Milestone: Week 16"}
	assert.ElementsMatch(t, expected, listTitles(owner))
}
