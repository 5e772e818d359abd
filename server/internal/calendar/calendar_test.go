package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
	"tercet/internal/calendar"
)

type zoneCase struct {
	Instant  time.Time
	TimeZone string
	Expected string
}

func TestLocalDateRuleCases(t *testing.T) {
	t.Parallel()
	apitest.RunRuleCases(t, "localDate", func(t *testing.T, ruleCase zoneCase) {
		schedule, err := calendar.LoadZoneSchedule(&ruleCase.TimeZone, nil, nil)
		require.NoError(t, err)

		assert.Equal(t, ruleCase.Expected, schedule.DateAt(ruleCase.Instant).String())
	})
}

func TestNextMidnightRuleCases(t *testing.T) {
	t.Parallel()
	apitest.RunRuleCases(t, "nextMidnight", func(t *testing.T, ruleCase zoneCase) {
		schedule, err := calendar.LoadZoneSchedule(&ruleCase.TimeZone, nil, nil)
		require.NoError(t, err)

		assert.Equal(t, ruleCase.Expected, schedule.ScheduleChange(time.UTC, ruleCase.Instant).NextZoneAt.Format(time.RFC3339))
	})
}
