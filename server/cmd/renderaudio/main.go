// Command renderaudio renders the guided titles and the timer tracks. Run it in the server directory:
//
//	go run ./cmd/renderaudio [id…]
//
// An id is a directory of content/audio, or "timers". Without ids it renders everything.
package main

import (
	"encoding/json"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"tercet/internal/api"
)

const (
	audioDirectory = "content/audio"
	timerDirectory = "../assets/audio"
	timersID       = "timers"
)

func main() {
	log.SetFlags(0)
	if err := renderTitles(os.Args[1:]); err != nil {
		log.Fatal(err)
	}
}

func renderTitles(ids []string) error {
	entries, err := os.ReadDir(audioDirectory)
	if err != nil {
		return fmt.Errorf("the working directory must be the server directory: %w", err)
	}
	if len(ids) == 0 {
		ids = []string{timersID}
		for _, entry := range entries {
			if entry.IsDir() {
				ids = append(ids, entry.Name())
			}
		}
	}
	for _, id := range ids {
		if id == timersID {
			err = renderTimers(timerDirectory)
		} else {
			err = renderTitle(filepath.Join(audioDirectory, id))
		}
		if err != nil {
			return fmt.Errorf("render %s: %w", id, err)
		}
		log.Printf("rendered %s", id)
	}
	return nil
}

// renderTitle writes one track per voice and timeline.json beside the script in directory.
func renderTitle(directory string) error {
	source, err := readScript(directory)
	if err != nil {
		return err
	}
	clipsByVoice, err := synthesizeVoices(source.listPhrases())
	if err != nil {
		return err
	}
	plan, err := buildSchedule(source, measureLongestClips(clipsByVoice))
	if err != nil {
		return err
	}
	for voice, clips := range clipsByVoice {
		track, err := mixTitle(plan, clips)
		if err != nil {
			return fmt.Errorf("mix voice %s: %w", voice, err)
		}
		if err := encodeTrack(track, titleEncoding, getVoicePath(directory, voice)); err != nil {
			return err
		}
	}
	encoded, err := json.MarshalIndent(plan.timeline, "", "  ")
	if err != nil {
		return fmt.Errorf("encode timeline: %w", err)
	}
	return os.WriteFile(filepath.Join(directory, "timeline.json"), append(encoded, '\n'), 0o644)
}

func getVoicePath(directory string, voice api.Voice) string {
	return filepath.Join(directory, string(voice)+".m4a")
}
