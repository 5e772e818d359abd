package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestPatchKeepsTheFieldsThatItOmits(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.UpdateProfile(api.UserPatch{Injuries: &api.BodyParts{api.BodyPartKnee}})

	actual := member.UpdateProfile(api.UserPatch{DisplayName: new("Maya")})

	assert.Equal(t, api.BodyParts{api.BodyPartKnee}, actual.Injuries)
}

func TestEmptyListClearsInjuries(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.UpdateProfile(api.UserPatch{Injuries: &api.BodyParts{api.BodyPartKnee}})

	assert.Empty(t, member.UpdateProfile(api.UserPatch{Injuries: &api.BodyParts{}}).Injuries)
}

func TestBlankDisplayNameIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPatch, "/me", api.UserPatch{DisplayName: new(" \n")}).RequireInvalidField("displayName")
}

func TestPatchCannotRaiseRoleOrTier(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	for _, body := range []string{`{"role":"coach"}`, `{"tier":"elite"}`, `{"TIER":"elite"}`} {
		member.Send(http.MethodPatch, "/me", []byte(body)).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}
}

func TestReplayedPatchKeepsALaterEdit(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	firstPatch := api.UserPatch{DisplayName: new("First")}
	member.Send(http.MethodPatch, "/me", firstPatch, apitest.WithIdempotencyKey("key")).RequireStatus(http.StatusOK)
	expected := member.UpdateProfile(api.UserPatch{DisplayName: new("Second")})

	member.Send(http.MethodPatch, "/me", firstPatch, apitest.WithIdempotencyKey("key")).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, member.GetUser())
}

func TestReplayedPatchReturnsTheStoredRevision(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	patch := api.UserPatch{DisplayName: new("Maya")}
	expected := apitest.Decode[api.User](member.Send(http.MethodPatch, "/me", patch, apitest.WithIdempotencyKey("key")))

	actual := apitest.Decode[api.User](member.Send(http.MethodPatch, "/me", patch, apitest.WithIdempotencyKey("key")))

	assert.Equal(t, expected, actual)
}

func TestFirstTimeZoneTakesEffectAtOnce(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.UpdateProfile(api.UserPatch{TimeZone: new("Pacific/Auckland")})

	assert.Equal(t, "2026-10-27", member.GetToday().LocalDate.String())
}

func TestLaterTimeZoneTakesEffectAtTheOldZonesMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	member.UpdateProfile(api.UserPatch{TimeZone: new("Europe/Berlin")})

	member.UpdateProfile(api.UserPatch{TimeZone: new("Asia/Tokyo")})

	server.Clock.Set("2026-10-26T22:59:59Z")
	assert.Equal(t, "Europe/Berlin", member.GetUser().TimeZone)
	server.Clock.Advance(time.Second)
	assert.Equal(t, "Asia/Tokyo", member.GetUser().TimeZone)
}

func TestTimeZoneObservedOfflineCountsFromItsObservation(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.UpdateProfile(api.UserPatch{TimeZone: new("Europe/Berlin")})
	observedAt := apitest.MustParseTime("2026-10-24T12:00:00Z")

	actual := member.UpdateProfile(api.UserPatch{TimeZone: new("Asia/Tokyo"), TimeZoneObservedAt: &observedAt})

	assert.Equal(t, "Asia/Tokyo", actual.TimeZone)
}

func TestReturningToTheCurrentZoneCancelsTheChange(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.UpdateProfile(api.UserPatch{TimeZone: new("Europe/Berlin")})
	member.UpdateProfile(api.UserPatch{TimeZone: new("Europe/London")})

	assert.Nil(t, member.UpdateProfile(api.UserPatch{TimeZone: new("Europe/Berlin")}).TimeZoneChange)
}

func TestUnknownTimeZoneIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	for _, zoneName := range []string{"Mars/Olympus", "Local", "Europe", "Europe//Paris"} {
		member.Send(http.MethodPatch, "/me", api.UserPatch{TimeZone: &zoneName}).RequireInvalidField("timeZone")
	}
}
