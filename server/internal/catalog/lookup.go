package catalog

import (
	"slices"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/problem"
)

// GetDailyIndex returns the index of localDate's item in a list that rotates daily.
func GetDailyIndex(localDate calendar.Date, itemCount int) int {
	return int(localDate) % itemCount
}

// FindLoadType returns the load type of a catalog exercise.
func (c *Catalog) FindLoadType(exerciseID string) (api.LoadType, bool) {
	loadType, isFound := c.loadTypeByExerciseID[exerciseID]
	return loadType, isFound
}

// GetExerciseName returns the name of a catalog exercise, or "" for another id.
func (c *Catalog) GetExerciseName(exerciseID string) string {
	for _, exercise := range c.Exercises {
		if exercise.ID == exerciseID {
			return exercise.Name
		}
	}
	return ""
}

// CheckExerciseID accepts a catalog slug or any UUID, because a custom exercise can be synced
// after the record that refers to it.
func (c *Catalog) CheckExerciseID(field, exerciseID string) error {
	if _, isFound := c.FindLoadType(exerciseID); isFound {
		return nil
	}
	if customID, err := uuid.Parse(exerciseID); err == nil && customID.String() == exerciseID {
		return nil
	}
	return problem.NewInvalidField(field, "must be a catalog exercise id or a UUID, got %q", exerciseID)
}

// HasChallenge reports whether challengeID names a daily challenge.
func (c *Catalog) HasChallenge(challengeID string) bool {
	return slices.ContainsFunc(c.Challenges, func(challenge api.DailyChallenge) bool { return challenge.ID == challengeID })
}

// FindAudioSession returns the title with audioSessionID.
func (c *Catalog) FindAudioSession(audioSessionID string) (api.AudioSession, bool) {
	for _, session := range c.AudioSessions {
		if session.ID == audioSessionID {
			return session, true
		}
	}
	return api.AudioSession{}, false
}

// GetTimeline returns the captions and breath phases of a catalog title.
func (c *Catalog) GetTimeline(session api.AudioSession) api.AudioTimeline {
	return c.timelineByAudioSessionID[session.ID]
}
