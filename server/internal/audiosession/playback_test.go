package audiosession_test

import (
	"net/http"
	"path"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/audiosession"
)

func findSession(server *apitest.Server, isFree bool) api.AudioSession {
	sessions := server.Catalog.AudioSessions
	return sessions[slices.IndexFunc(sessions, func(session api.AudioSession) bool { return session.IsFree == isFree })]
}

func getPlayback(member *apitest.Member, audioSessionID string) apitest.Response {
	return member.Send(http.MethodGet, "/audio-sessions/"+audioSessionID+"/playback", nil)
}

// loadFreePlayback stores the tracks of a free title and returns a free member's playback of it.
func loadFreePlayback(t *testing.T, server *apitest.Server) api.AudioPlayback {
	t.Helper()
	sessions := []api.AudioSession{findSession(server, true)}
	_, err := audiosession.LoadTracks(t.Context(), server.Objects, sessions, newTrackDirectory(sessions))
	require.NoError(t, err)
	return apitest.Decode[api.AudioPlayback](getPlayback(server.CreateMember(), sessions[0].ID))
}

func TestSignedURLsServeEachVoiceWithoutAnAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	playback := loadFreePlayback(t, server)

	for expected, signedURL := range map[string]string{"coach.m4a": playback.CoachURL, "guide.m4a": playback.GuideURL} {
		response := server.Send(http.MethodGet, signedURL, nil)
		assert.Equal(t, "audio/mp4", response.Header.Get("Content-Type"))
		assert.Equal(t, findSession(server, true).ID+"/"+expected, string(response.Body))
	}
}

func TestCatalogLengthComesFromTheTimeline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	expected := loadFreePlayback(t, server).Timeline.DurationSec

	actual := findSession(server, true)
	require.Positive(t, expected)
	assert.Equal(t, expected, actual.DurationSec)
	assert.InDelta(t, expected, actual.Minutes*60, 30)
}

func TestRangeRequestReturnsPartialContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	playback := loadFreePlayback(t, server)

	response := server.Send(http.MethodGet, playback.CoachURL, nil, apitest.Header{Name: "Range", Value: "bytes=-9"})

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "coach.m4a", string(response.Body))
}

func TestSignedURLWorksUntilExpiresAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	playback := loadFreePlayback(t, server)

	server.Clock.Advance(playback.ExpiresAt.Sub(server.Clock.Now()) - time.Second)
	server.Send(http.MethodGet, playback.CoachURL, nil).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	server.Send(http.MethodGet, playback.CoachURL, nil).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestFileNameDoesNotSelectTheObject(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	coachURL := loadFreePlayback(t, server).CoachURL

	response := server.Send(http.MethodGet, path.Dir(coachURL)+"/guide.m4a", nil)

	assert.Contains(t, string(response.Body), "coach.m4a")
}

func TestAccessTokenIsNotAnObjectToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	response := server.Send(http.MethodGet, "/objects/"+member.AccessToken+"/coach.m4a", nil)

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestTrackThatWasNeverLoadedReturnsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	playback := apitest.Decode[api.AudioPlayback](getPlayback(member, findSession(server, true).ID))

	server.Send(http.MethodGet, playback.CoachURL, nil).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestUnknownTitleReturnsNotFound(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	getPlayback(member, "unknown-title").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestFreeMemberCannotObtainALockedTitle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	getPlayback(member, findSession(server, false).ID).RequireProblem(http.StatusForbidden, api.ProblemCodeTierRequired)
}

func TestTierChangeAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	lockedID := findSession(server, false).ID

	member.PurchaseTier(api.TierAligned)
	getPlayback(member, lockedID).RequireStatus(http.StatusOK)
	member.PurchaseTier(api.TierFree)
	getPlayback(member, lockedID).RequireStatus(http.StatusForbidden)
}
