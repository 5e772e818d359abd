package recovery_test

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

// parseTime reads a day and UTC time of October 2026, such as "26T08:00".
func parseTime(dayAndTime string) time.Time {
	return apitest.MustParseTime("2026-10-" + dayAndTime + ":00Z")
}

func newSleep(start, end string) api.HealthSample {
	return api.HealthSample{ID: uuid.NewString(), Kind: api.HealthSampleKindSleep, StartedAt: parseTime(start), EndedAt: new(parseTime(end))}
}

func newHRV(start string, hrvMs float64) api.HealthSample {
	return api.HealthSample{ID: uuid.NewString(), Kind: api.HealthSampleKindHrv, StartedAt: parseTime(start), Value: &hrvMs}
}

func saveSamples(owner *apitest.Member, samples ...api.HealthSample) api.HealthBatchResult {
	batch := api.HealthBatch{Source: api.HealthStoreHealthKit, Samples: &samples}
	return apitest.Decode[api.HealthBatchResult](owner.Send(http.MethodPost, "/health-readings", batch))
}

func TestSleepOfTheWakeDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		samples  []api.HealthSample
		expected *int
	}{
		"excludes a nap":         {[]api.HealthSample{newSleep("26T00:00", "26T08:00"), newSleep("26T13:00", "26T14:00")}, new(480)},
		"excludes a lone nap":    {[]api.HealthSample{newSleep("26T13:00", "26T14:00"), newHRV("26T09:00", 50)}, nil},
		"merges overlaps":        {[]api.HealthSample{newSleep("25T23:00", "26T06:00"), newSleep("26T01:00", "26T02:00"), newSleep("26T05:00", "26T07:00")}, new(480)},
		"leaves out time awake":  {[]api.HealthSample{newSleep("25T22:00", "25T23:30"), newSleep("26T00:30", "26T06:00")}, new(420)},
		"keeps a two-hour night": {[]api.HealthSample{newSleep("26T03:00", "26T05:00")}, new(120)},
	} {
		owner := server.CreateMemberInTier(api.TierAligned)

		for _, sample := range testCase.samples {
			saveSamples(owner, sample)
		}

		assert.Equal(t, testCase.expected, owner.GetToday().RecoveryDay.SleepMin, name)
	}
}

func TestNightBelongsToItsLocalWakeDate(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	owner.UpdateProfile(api.UserPatch{TimeZone: new("Asia/Tokyo")})

	saveSamples(owner, newSleep("25T14:00", "25T22:00"))

	assert.Equal(t, new(480), owner.GetToday().RecoveryDay.SleepMin)
}

func TestHRVIsTheMeanOfTheNight(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)

	saveSamples(owner, newSleep("25T23:00", "26T07:00"), newHRV("25T23:30", 60), newHRV("26T04:00", 70), newHRV("26T11:00", 20))

	assert.Equal(t, new(65.0), owner.GetToday().RecoveryDay.HrvMs)
}

func TestImpossibleSamplesAreSkippedAndTheRestStored(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)

	result := saveSamples(owner, newHRV("26T04:00", -3), newHRV("26T05:00", 9000), newHRV("30T05:00", 50), newSleep("26T08:00", "26T00:00"), newHRV("26T06:00", 55))

	assert.Equal(t, 4, result.SkippedCount)
	assert.Equal(t, new(55.0), owner.GetToday().RecoveryDay.HrvMs)
}

func TestYesterdaysReadingGivesTodayNoEnergy(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)

	saveSamples(owner, newHRV("25T06:00", 55))

	assert.Nil(t, owner.GetToday().RecoveryDay)
}

func TestBackfillUpdatesTodaysEnergy(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	saveSamples(owner, newHRV("26T06:00", 55))

	saveSamples(owner, newHRV("14T06:00", 50), newHRV("15T06:00", 50), newHRV("16T06:00", 50))

	assert.Equal(t, api.EnergyStatePush, owner.GetToday().RecoveryDay.Energy.State)
}

func TestRepeatedSampleChangesNoDay(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	sample := newHRV("26T06:00", 55)
	saveSamples(owner, sample)
	firstPage := owner.ListChanges(0)
	require.Len(t, firstPage.Records.RecoveryDays, 1)

	saveSamples(owner, sample)

	assert.Empty(t, owner.ListChanges(firstPage.Cursor).Records.RecoveryDays)
}

func TestDeletedSampleLeavesItsDayWithoutEnergy(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	sample := newHRV("26T06:00", 55)
	saveSamples(owner, sample)

	batch := api.HealthBatch{Source: api.HealthStoreHealthKit, DeletedSampleIds: &[]string{sample.ID}}
	owner.Send(http.MethodPost, "/health-readings", batch).RequireStatus(http.StatusOK)

	assert.Nil(t, owner.GetToday().RecoveryDay.Energy)
}

func TestFreeTierCannotSaveReadings(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).CreateMember().Send(http.MethodPost, "/health-readings", api.HealthBatch{Source: api.HealthStoreHealthKit})

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeTierRequired)
}
