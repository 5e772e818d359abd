//go:build integration

package faulttest_test

import (
	"net/http"
	"os"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const freeAudioSessionID = "evening-stillness"

func (d *deployment) signUpMember(email string) {
	d.t.Helper()
	d.sendRequest(http.MethodPost, "/auth/codes", api.VerificationCodeRequest{Email: email, Purpose: api.CodePurposeSignUp})
	apitest.WaitUntil(d.t, func() bool { return len(d.mailBodies) > 0 })
	code := regexp.MustCompile(`\d{6}`).Find(<-d.mailBodies)
	credentials := api.CredentialsWithCode{Email: email, Password: apitest.Password, Code: string(code)}
	d.accessToken = decodeJSON[api.AuthSession](d.t, d.sendRequest(http.MethodPost, "/auth/accounts", credentials)).AccessToken
	d.sendRequest(http.MethodPatch, "/me", api.UserPatch{DisplayName: new("Maya"), TimeZone: new("Europe/London"), IsOnboarded: new(true)})
}

func TestReleaseBinaryServesAFullDayOutsideTheCheckout(t *testing.T) {
	t.Parallel()
	expectedTrack, err := os.Stat("../../content/audio/" + freeAudioSessionID + "/guide.m4a")
	require.NoError(t, err)
	release := deployRelease(t)
	release.signUpMember("maya@tercet.test")
	now := time.Now().Truncate(time.Second)

	release.sendRequest(http.MethodPost, "/checkins", apitest.NewCheckInInput(api.CheckInKindDaily, now.Format(time.RFC3339)))
	release.sendRequest(http.MethodPost, "/workouts", apitest.NewWorkoutInput(now.Format(time.RFC3339), apitest.NewSet("bench-press", 60, 8)))
	release.sendRequest(http.MethodPost, "/journal", newJournalEntry(now))
	playback := decodeJSON[api.AudioPlayback](t, release.sendRequest(http.MethodGet, "/audio-sessions/"+freeAudioSessionID+"/playback", nil))
	trackSizeBytes := int64(len(release.sendRequest(http.MethodGet, playback.GuideURL, nil)))
	release.sendRequest(http.MethodPost, "/spirit-practices", api.SpiritPracticeInput{
		ID: uuid.New(), AudioSessionID: new(freeAudioSessionID), StartedAt: now,
		DurationSec: playback.Timeline.DurationSec, PlayedSec: playback.Timeline.DurationSec,
	})

	assert.Equal(t, expectedTrack.Size(), trackSizeBytes)
	days := decodeJSON[api.ChangePage](t, release.sendRequest(http.MethodGet, "/sync?cursor=0", nil)).Records.PillarDays
	require.Len(t, days, 1)
	assert.Equal(t, 90, days[0].Score)
}

func TestReleaseBinaryServesMetricsOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	metrics := deployment{t: t, address: "127.0.0.1:" + allocatePort(t)}

	deployRelease(t, "METRICS_ADDRESS="+metrics.address)

	waitForListener(t, metrics.address)
	assert.Contains(t, string(metrics.sendRequest(http.MethodGet, "/metrics", nil)), "tercet_live_connections 0")
}
