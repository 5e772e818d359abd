package main

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"tercet/internal/api"
)

const serverDirectory = "../.."

func readJSON[Value any](t *testing.T, path string) Value {
	t.Helper()
	encoded, err := os.ReadFile(path)
	requireNoError(t, err)
	var decoded Value
	requireNoError(t, json.Unmarshal(encoded, &decoded))
	return decoded
}

func readSessions(t *testing.T) []api.AudioSession {
	t.Helper()
	return readJSON[[]api.AudioSession](t, filepath.Join(serverDirectory, "content/audio-sessions.json"))
}

func getSessionDirectory(session api.AudioSession) string {
	return filepath.Join(serverDirectory, audioDirectory, session.ID)
}

func assertTotalSizeUnder(t *testing.T, paths []string, maxBytes int64) {
	t.Helper()
	var totalBytes int64
	for _, path := range paths {
		info, err := os.Stat(path)
		requireNoError(t, err)
		if info.Size() == 0 {
			t.Errorf("%s is empty", path)
		}
		totalBytes += info.Size()
	}
	if totalBytes >= maxBytes {
		t.Errorf("expected under %d bytes, got %d", maxBytes, totalBytes)
	}
}

func TestCommittedTimelinesMatchScripts(t *testing.T) {
	for _, session := range readSessions(t) {
		t.Run(session.ID, func(t *testing.T) {
			source, err := readScript(getSessionDirectory(session))
			requireNoError(t, err)
			timeline := readJSON[api.AudioTimeline](t, filepath.Join(getSessionDirectory(session), "timeline.json"))
			var captionTexts []string
			for _, caption := range timeline.Captions {
				captionTexts = append(captionTexts, caption.Text)
			}

			assertEqual(t, source.listPhrases(), captionTexts)
			assertEqual(t, source.DurationMin*60, timeline.DurationSec)
		})
	}
}

func TestBreathworkScriptsWarnAboutDizziness(t *testing.T) {
	for _, session := range readSessions(t) {
		source, err := readScript(getSessionDirectory(session))
		requireNoError(t, err)
		hasWarning := strings.Contains(strings.Join(source.listPhrases(), " "), "dizzy")
		if session.Kind == api.AudioKindBreathwork && !hasWarning {
			t.Errorf("%s does not mention dizziness", session.ID)
		}
	}
}

func TestEveryTitleHasBothVoicesWithinSizeLimit(t *testing.T) {
	var paths []string
	for _, session := range readSessions(t) {
		for voice := range speechEngines {
			paths = append(paths, getVoicePath(getSessionDirectory(session), voice))
		}
	}

	assertTotalSizeUnder(t, paths, 40_000_000)
}

func TestEveryTimerTrackExistsWithinSizeLimit(t *testing.T) {
	var paths []string
	for _, durationMin := range timerDurationsMin {
		paths = append(paths, getTimerPath(filepath.Join(serverDirectory, timerDirectory), durationMin))
	}

	assertTotalSizeUnder(t, paths, 700_000)
}
