package main

import (
	"fmt"
	"math"

	"tercet/internal/api"
)

const (
	leadInSec    = 0.5
	phraseGapSec = 1.2

	// Outside this range the rendered pacing would no longer be the one in the script.
	minPauseScale = 0.75
	maxPauseScale = 1.25
)

// schedule holds the position of every sound in a title.
type schedule struct {
	timeline      api.AudioTimeline
	bellStartsSec []float64
	endSec        float64
	cycleCount    int
}

// buildSchedule scales all pauses by one factor so that the title lasts exactly source.DurationMin.
func buildSchedule(source script, phraseDurationsSec map[string]float64) (schedule, error) {
	unscaled, err := scheduleSteps(source, phraseDurationsSec, 1)
	if err != nil {
		return schedule{}, err
	}
	missingSec := float64(unscaled.timeline.DurationSec) - unscaled.endSec
	pauseScale := 1 + missingSec/source.sumPauseSec()
	if pauseScale < minPauseScale || pauseScale > maxPauseScale {
		return schedule{}, fmt.Errorf("steps last %.0f s but durationMin is %d: change the total pauseSec by %+.0f",
			unscaled.endSec, source.DurationMin, missingSec)
	}
	return scheduleSteps(source, phraseDurationsSec, pauseScale)
}

func scheduleSteps(source script, phraseDurationsSec map[string]float64, pauseScale float64) (schedule, error) {
	plan := schedule{
		timeline: api.AudioTimeline{DurationSec: source.DurationMin * 60, BreathPhases: []api.BreathPhase{}},
		endSec:   leadInSec,
	}
	for index, current := range source.Steps {
		switch {
		case current.Bell:
			plan.bellStartsSec = append(plan.bellStartsSec, roundToMillisecond(plan.endSec))
			plan.endSec += bellDurationSec
		case current.Breathe != nil:
			if err := plan.addBreathCycles(*current.Breathe, phraseDurationsSec); err != nil {
				return schedule{}, fmt.Errorf("steps[%d]: %w", index, err)
			}
		default:
			for _, phrase := range current.Say {
				plan.addCaption(phrase, phraseDurationsSec[phrase])
				plan.endSec += phraseDurationsSec[phrase] + phraseGapSec
			}
		}
		plan.endSec += current.PauseSec * pauseScale
	}
	return plan, nil
}

func (s *schedule) addBreathCycles(cycles breathCycles, phraseDurationsSec map[string]float64) error {
	cues := make([]string, cycles.CycleCount*len(cycles.Phases))
	copy(cues, cycles.Cues)
	for index, cue := range cues {
		current := cycles.Phases[index%len(cycles.Phases)]
		if cue != "" {
			cueSec := phraseDurationsSec[cue]
			if cueSec > current.DurationSec {
				return fmt.Errorf("cue %q lasts %.1f s, longer than its %g s phase", cue, cueSec, current.DurationSec)
			}
			s.addCaption(cue, cueSec)
		}
		s.timeline.BreathPhases = append(s.timeline.BreathPhases, api.BreathPhase{
			Action:      current.Action,
			CycleNumber: s.cycleCount + index/len(cycles.Phases) + 1,
			StartSec:    roundToMillisecond(s.endSec),
			EndSec:      roundToMillisecond(s.endSec + current.DurationSec),
		})
		s.endSec += current.DurationSec
	}
	s.cycleCount += cycles.CycleCount
	return nil
}

// addCaption does not advance endSec, because a cue overlaps its breath phase.
func (s *schedule) addCaption(text string, durationSec float64) {
	s.timeline.Captions = append(s.timeline.Captions, api.Caption{
		Text:     text,
		StartSec: roundToMillisecond(s.endSec),
		EndSec:   roundToMillisecond(s.endSec + durationSec),
	})
}

func roundToMillisecond(timeSec float64) float64 {
	return math.Round(timeSec*1000) / 1000
}
