package main

import (
	"fmt"
	"strconv"
	"strings"
)

const (
	speechLoudnessLUFS = -19.0
	// peakLimit is −4 dBFS. Breath tones and AAC overshoot then stay under a true peak of −1.5 dB.
	peakLimit = 0.63
)

// mixTitle normalizes the speech before it adds bells and tones, which have fixed levels.
func mixTitle(plan schedule, clips phraseClips) (samples, error) {
	speech := newSilence(float64(plan.timeline.DurationSec))
	for _, caption := range plan.timeline.Captions {
		speech.addClip(clips[caption.Text], caption.StartSec)
	}
	track, err := normalizeSpeech(speech)
	if err != nil {
		return nil, err
	}
	for _, startSec := range plan.bellStartsSec {
		track.addClip(generateBell(), startSec)
	}
	for _, breath := range plan.timeline.BreathPhases {
		track.addClip(generateBreathTone(breath), breath.StartSec)
	}
	return track, nil
}

func normalizeSpeech(speech samples) (samples, error) {
	loudnessLUFS, err := measureLoudness(speech)
	if err != nil {
		return nil, fmt.Errorf("measure loudness: %w", err)
	}
	filter := fmt.Sprintf("volume=%.2fdB,alimiter=limit=%g:level=false:latency=true",
		speechLoudnessLUFS-loudnessLUFS, peakLimit)
	pcm, err := runFFmpeg(speech, "-af", filter, "-f", "f32le", "-")
	if err != nil {
		return nil, err
	}
	return decodeSamples(pcm)
}

// measureLoudness returns the integrated loudness in LUFS: the last running value that FFmpeg prints.
func measureLoudness(track samples) (float64, error) {
	output, err := runFFmpeg(track, "-af", "ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-", "-f", "null", "-")
	if err != nil {
		return 0, err
	}
	report := strings.TrimSpace(string(output))
	return strconv.ParseFloat(report[strings.LastIndex(report, "=")+1:], 64)
}
