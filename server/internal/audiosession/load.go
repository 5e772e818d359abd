package audiosession

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"tercet/internal/api"
	"tercet/internal/media"
)

const trackContentType = "audio/mp4"

// LoadTracks copies both voices of each session from <id>/<voice>.m4a in directory to objects.
// It skips tracks that are stored unchanged, and returns the number that it wrote.
func LoadTracks(ctx context.Context, objects media.ObjectStore, sessions []api.AudioSession, directory fs.FS) (int, error) {
	writtenCount := 0
	for _, session := range sessions {
		for _, voice := range []api.Voice{api.VoiceCoach, api.VoiceGuide} {
			trackPath := getTrackPath(session, voice)
			track, err := fs.ReadFile(directory, trackPath)
			if err != nil {
				return writtenCount, fmt.Errorf("read track: %w", err)
			}
			key := keyPrefix + trackPath
			isUnchanged, err := hasSameContent(ctx, objects, key, track)
			if err != nil {
				return writtenCount, fmt.Errorf("read object %s: %w", key, err)
			}
			if isUnchanged {
				continue
			}
			if err := objects.PutObject(ctx, key, trackContentType, bytes.NewReader(track), int64(len(track))); err != nil {
				return writtenCount, fmt.Errorf("put object %s: %w", key, err)
			}
			writtenCount++
		}
	}
	return writtenCount, nil
}

func hasSameContent(ctx context.Context, objects media.ObjectStore, key string, content []byte) (bool, error) {
	object, err := objects.OpenObject(ctx, key)
	if errors.Is(err, fs.ErrNotExist) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	defer object.Close()
	storedContent, err := io.ReadAll(object)
	return bytes.Equal(storedContent, content), err
}
