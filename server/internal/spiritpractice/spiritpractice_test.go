package spiritpractice_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/spiritpractice"
)

func newTimerInput(playedSec int) api.SpiritPracticeInput {
	return api.SpiritPracticeInput{ID: uuid.New(), StartedAt: apitest.MustParseTime(apitest.StartTime), DurationSec: 300, PlayedSec: playedSec}
}

func savePractice(member *apitest.Member, input api.SpiritPracticeInput) api.SpiritPractice {
	return apitest.Decode[api.SpiritPractice](member.Send(http.MethodPost, "/spirit-practices", input))
}

func TestPracticeCompletionRuleCases(t *testing.T) {
	t.Parallel()
	type completionCase struct {
		DurationSec, PlayedSec int
		Expected               bool
	}
	apitest.RunRuleCases(t, "practiceCompletion", func(t *testing.T, ruleCase completionCase) {
		assert.Equal(t, ruleCase.Expected, spiritpractice.IsComplete(ruleCase.DurationSec, ruleCase.PlayedSec))
	})
}

func TestSpiritPillarCompletesAt80PercentPlayed(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := newTimerInput(239)
	savePractice(member, input)
	require.False(t, member.GetToday().PillarDay.SpiritDone)

	input.PlayedSec = 240
	savePractice(member, input)

	assert.True(t, member.GetToday().PillarDay.SpiritDone)
}

func TestPlayedSecNeverDecreases(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := newTimerInput(200)
	savePractice(member, input)

	input.PlayedSec = 100

	assert.Equal(t, 200, savePractice(member, input).PlayedSec)
}

func TestUnknownAudioSessionIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := newTimerInput(300)
	input.AudioSessionID = new("unknown-title")

	member.Send(http.MethodPost, "/spirit-practices", input).RequireInvalidField("audioSessionId")
}
