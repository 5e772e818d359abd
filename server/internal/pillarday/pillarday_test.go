package pillarday_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/pillarday"
)

func mergeFlags(member *apitest.Member, localDate string, flags api.PillarDayFlags) apitest.Response {
	return member.Send(http.MethodPut, "/pillar-days/"+localDate, flags)
}

func TestScoreRuleCases(t *testing.T) {
	t.Parallel()
	type scoreCase struct {
		DoneCount   int
		RecoveryPct *int
		Expected    int
	}
	apitest.RunRuleCases(t, "score", func(t *testing.T, ruleCase scoreCase) {
		assert.Equal(t, ruleCase.Expected, pillarday.ComputeScore(ruleCase.DoneCount, ruleCase.RecoveryPct))
	})
}

func TestFlagsMergeByOr(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	mergeFlags(member, "2026-10-26", api.PillarDayFlags{PhysicalDone: new(true), Celebrated: new(true)}).RequireStatus(http.StatusOK)

	flags := api.PillarDayFlags{PhysicalDone: new(false), MentalDone: new(true), Celebrated: new(false)}
	actual := apitest.Decode[api.PillarDay](mergeFlags(member, "2026-10-26", flags))

	expected := api.PillarDay{LocalDate: actual.LocalDate, PhysicalDone: true, MentalDone: true, Celebrated: true, Score: 60, Revision: 2}
	assert.Equal(t, expected, actual)
}

func TestFlagsAreAcceptedForTomorrow(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	mergeFlags(member, "2026-10-27", api.PillarDayFlags{SpiritDone: new(true)}).RequireStatus(http.StatusOK)
}

func TestFlagsBeforeSignUpOrAfterTomorrowAreRejected(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	for _, localDate := range []string{"2026-10-25", "2026-10-28"} {
		mergeFlags(member, localDate, api.PillarDayFlags{SpiritDone: new(true)}).
			RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeDateOutOfRange)
	}
}
