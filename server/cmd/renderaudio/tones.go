package main

import (
	"math"

	"tercet/internal/api"
)

const (
	bellDurationSec = 6.0
	bellAttackSec   = 0.01
	bellReleaseSec  = 2.0

	breathLowHz     = 330.0
	breathHighHz    = 440.0
	breathAmplitude = 0.04
	breathFadeSec   = 0.8
)

// The first two partials are 1.5 Hz apart, which makes the bell beat slowly.
var bellPartials = []struct{ frequencyHz, amplitude, decaySec float64 }{
	{330, 0.15, 2.2},
	{331.5, 0.07, 2.2},
	{894, 0.06, 1.2},
	{1700, 0.025, 0.5},
}

func generateBell() samples {
	bell := newSilence(bellDurationSec)
	for index := range bell {
		timeSec := float64(index) / sampleRateHz
		envelope := min(1, timeSec/bellAttackSec, (bellDurationSec-timeSec)/bellReleaseSec)
		for _, partial := range bellPartials {
			amplitude := envelope * partial.amplitude * math.Exp(-timeSec/partial.decaySec)
			bell[index] += float32(amplitude * math.Sin(2*math.Pi*partial.frequencyHz*timeSec))
		}
	}
	return bell
}

// generateBreathTone rises for an inhale and falls for an exhale. A hold is silent.
func generateBreathTone(breath api.BreathPhase) samples {
	durationSec := breath.EndSec - breath.StartSec
	switch breath.Action {
	case api.BreathActionInhale:
		return generateSweep(breathLowHz, breathHighHz, durationSec)
	case api.BreathActionExhale:
		return generateSweep(breathHighHz, breathLowHz, durationSec)
	default:
		return nil
	}
}

func generateSweep(startHz, endHz, durationSec float64) samples {
	sweep := newSilence(durationSec)
	phaseRad := 0.0
	for index := range sweep {
		timeSec := float64(index) / sampleRateHz
		frequencyHz := startHz + (endHz-startHz)*timeSec/durationSec
		phaseRad += 2 * math.Pi * frequencyHz / sampleRateHz
		envelope := min(1, timeSec/breathFadeSec, (durationSec-timeSec)/breathFadeSec)
		sweep[index] = float32(breathAmplitude * envelope * math.Sin(phaseRad))
	}
	return sweep
}
