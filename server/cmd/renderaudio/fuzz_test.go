package main

import (
	"math"
	"testing"
)

func FuzzScheduledScriptFillsItsDurationInOrder(f *testing.F) {
	for _, steps := range []string{
		`{"bell": true}, {"say": ["One.", "Two."], "pauseSec": 45}`,
		`{"breathe": {"cycleCount": 3, ` + inhalePhases + `, "cues": ["In.", "", "Again."]}, "pauseSec": 47}`,
		`{"breathe": {"cycleCount": 9000000000000000000, ` + inhalePhases + `, "cues": ["In."]}, "pauseSec": 47}`,
		`{"say": ["One."], "pauseSec": 1e308}, {"bell": true, "pauseSec": 1e308}`,
	} {
		f.Add([]byte(`{"durationMin": 1, "steps": [` + steps + `]}`))
	}
	f.Fuzz(func(t *testing.T, encoded []byte) {
		source, err := parseScript(encoded)
		if err != nil {
			return
		}
		phraseDurationsSec := map[string]float64{}
		for _, phrase := range source.listPhrases() {
			phraseDurationsSec[phrase] = 1
		}
		plan, err := buildSchedule(source, phraseDurationsSec)
		if err != nil {
			return
		}

		assertEqual(t, float64(source.DurationMin)*60, math.Round(plan.endSec))
		assertEqual(t, len(source.listPhrases()), len(plan.timeline.Captions))
		previousStartSec := 0.0
		for _, caption := range plan.timeline.Captions {
			if caption.StartSec <= previousStartSec || caption.EndSec > math.Round(plan.endSec) {
				t.Fatalf("caption must be between %g and %g s, got %+v", previousStartSec, plan.endSec, caption)
			}
			previousStartSec = caption.StartSec
		}
	})
}
