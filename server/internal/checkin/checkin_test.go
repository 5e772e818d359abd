package checkin_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func saveCheckIn(member *apitest.Member, input api.CheckInInput) api.CheckIn {
	return apitest.Decode[api.CheckIn](member.Send(http.MethodPost, "/checkins", input))
}

func TestSecondCheckInOfADateEditsTheFirst(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	first := saveCheckIn(member, apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime))
	second := apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime)
	second.Mood = 5

	saveCheckIn(member, second)

	actual := member.GetToday().CheckIn
	assert.Equal(t, first.ID, actual.ID)
	assert.Equal(t, 5, actual.Mood)
}

func TestWeeklyCheckInBelongsToTheSundayOnWhichItOpened(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	actual := saveCheckIn(member, apitest.NewCheckInInput(api.CheckInKindWeekly, apitest.StartTime))

	assert.Equal(t, "2026-10-25", actual.LocalDate.String())
}

func TestDailyNoteHoldsAtMost280CodePoints(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime)

	input.Note = new(strings.Repeat("🌿", 280))
	member.Send(http.MethodPost, "/checkins", input).RequireStatus(http.StatusOK)
	input.Note = new(strings.Repeat("🌿", 281))
	member.Send(http.MethodPost, "/checkins", input).RequireInvalidField("note")
}
