// Package audiosession loads the guided audio into the object store and signs its URLs.
package audiosession

import (
	"path"
	"time"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/problem"
	"tercet/internal/tier"
)

const (
	keyPrefix = "audio/"
	// urlLifetime outlasts the longest title and a long pause, since players fetch ranges as they go.
	urlLifetime = time.Hour
)

// GetPlayback returns the signed URLs and the timeline of a title that owner's tier includes.
func GetPlayback(
	content *catalog.Catalog, mediaService *media.Service, owner member.Member, audioSessionID string, now time.Time,
) (api.AudioPlayback, error) {
	session, isFound := content.FindAudioSession(audioSessionID)
	if !isFound {
		return api.AudioPlayback{}, problem.ErrNotFound
	}
	if !session.IsFree {
		if err := tier.RequireFeature(owner.Tier, api.FeatureFullLibrary); err != nil {
			return api.AudioPlayback{}, err
		}
	}
	expiresAt := now.Add(urlLifetime).Truncate(time.Second).UTC()
	coachURL, err := mediaService.SignURL(keyPrefix+getTrackPath(session, api.VoiceCoach), expiresAt)
	if err != nil {
		return api.AudioPlayback{}, err
	}
	guideURL, err := mediaService.SignURL(keyPrefix+getTrackPath(session, api.VoiceGuide), expiresAt)
	if err != nil {
		return api.AudioPlayback{}, err
	}
	return api.AudioPlayback{CoachURL: coachURL, GuideURL: guideURL, ExpiresAt: expiresAt, Timeline: content.GetTimeline(session)}, nil
}

func getTrackPath(session api.AudioSession, voice api.Voice) string {
	return path.Join(session.ID, string(voice)+".m4a")
}
