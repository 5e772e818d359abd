package recovery

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/calendar"
	"tercet/internal/postgres/db"
)

func TestEnergyAppliesItsRulesInOrder(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		hrvMs               float64
		restingHR, sleepMin int
		recoveryPct         *int
		expected            string
	}{
		"recovery 67":                        {30, 70, 200, new(67), "push highRecovery"},
		"HRV at baseline, recovery 10":       {60, 55, 480, new(10), "push hrvAtBaseline"},
		"recovery 66":                        {59, 55, 480, new(66), "steady moderateRecovery"},
		"recovery 34 with every sign":        {30, 70, 200, new(34), "steady moderateRecovery"},
		"recovery 33":                        {59, 55, 480, new(33), "recover lowRecovery"},
		"low HRV and short sleep":            {47.9, 55, 359, nil, "recover severalStrainSigns"},
		"short sleep and high resting HR":    {59, 60, 359, nil, "recover severalStrainSigns"},
		"HRV at 80% and short sleep":         {48, 59, 359, nil, "steady fewStrainSigns"},
		"low HRV and exactly 6 hours' sleep": {40, 59, 360, nil, "steady fewStrainSigns"},
	} {
		day := db.RecoveryDay{HrvMs: &testCase.hrvMs, RestingHr: &testCase.restingHR, SleepMin: &testCase.sleepMin, RecoveryPct: testCase.recoveryPct}

		actual := computeEnergy(day, new(60.0), new(55.0))

		assert.Equal(t, testCase.expected, fmt.Sprint(actual.State, " ", actual.Reason), name)
	}
}

func newHRVReading(date calendar.Date, source, method string, hrvMs float64) db.RecoveryReading {
	return db.RecoveryReading{LocalDate: date, Source: source, HrvMethod: method, HrvMs: &hrvMs}
}

func TestBaselineCoversThe14DaysBeforeTheDay(t *testing.T) {
	t.Parallel()
	var readings []db.RecoveryReading
	for date, hrvMs := range map[calendar.Date]float64{85: 200, 86: 50, 90: 60, 99: 70, 100: 200, 101: 200} {
		readings = append(readings, newHRVReading(date, "provider", "rmssd", hrvMs))
	}

	assert.Equal(t, new(60.0), deriveDay(readings, 100).Energy.BaselineHrvMs)
}

func TestBaselineNeedsThreeReadingsOfOneSourceAndMethod(t *testing.T) {
	t.Parallel()
	readings := []db.RecoveryReading{
		newHRVReading(97, "provider", "sdnn", 50),
		newHRVReading(98, "provider", "rmssd", 50),
		newHRVReading(99, "provider", "rmssd", 50),
		newHRVReading(100, "provider", "rmssd", 60),
		newHRVReading(96, "healthConnect", "rmssd", 50),
	}

	assert.Nil(t, deriveDay(readings, 100).Energy.BaselineHrvMs)
}
