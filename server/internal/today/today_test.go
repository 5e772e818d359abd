package today_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestNewAccountHasNoDonePillarAndNoStreak(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	actual := member.GetToday()

	assert.Equal(t, api.PillarDay{LocalDate: actual.LocalDate}, actual.PillarDay)
	assert.Equal(t, []api.Streak{{Pillar: api.PillarPhysical}, {Pillar: api.PillarMental}, {Pillar: api.PillarSpirit}}, actual.Streaks)
}

func TestTodayRollsOverAtLocalMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	member.UpdateProfile(api.UserPatch{TimeZone: new("America/Phoenix")})

	server.Clock.Set("2026-10-26T23:59:59-07:00")
	assert.Equal(t, "2026-10-26", member.GetToday().LocalDate.String())
	server.Clock.Advance(time.Second)
	assert.Equal(t, "2026-10-27", member.GetToday().LocalDate.String())
}

func TestWeekStartsOnMonday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	member.Send(http.MethodPut, "/pillar-days/2026-10-26", api.PillarDayFlags{MentalDone: new(true)}).RequireStatus(http.StatusOK)

	server.Clock.Set("2026-11-01T23:59:59Z")
	assert.Len(t, member.GetToday().Week, 1)
	server.Clock.Advance(time.Second)
	assert.Empty(t, member.GetToday().Week)
}
