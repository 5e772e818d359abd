package main

import (
	"fmt"
	"path/filepath"
)

var timerDurationsMin = []int{5, 10, 15, 20, 25, 30}

// renderTimers writes the unguided tracks. The closing bell ends with the track.
func renderTimers(directory string) error {
	bell := generateBell()
	for _, durationMin := range timerDurationsMin {
		durationSec := float64(durationMin * 60)
		track := newSilence(durationSec)
		track.addClip(bell, leadInSec)
		track.addClip(bell, durationSec-bellDurationSec)
		if err := encodeTrack(track, timerEncoding, getTimerPath(directory, durationMin)); err != nil {
			return err
		}
	}
	return nil
}

func getTimerPath(directory string, durationMin int) string {
	return filepath.Join(directory, fmt.Sprintf("timer-%d.m4a", durationMin))
}
