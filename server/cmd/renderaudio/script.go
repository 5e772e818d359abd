package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"unicode/utf8"

	"tercet/internal/api"
)

const (
	// maxPhraseLength keeps a caption short enough for the player.
	maxPhraseLength = 90
	maxDurationMin  = 60
	maxCycleCount   = 1000
)

// script is the content of a script.json, which docs/audio.md describes.
type script struct {
	DurationMin int    `json:"durationMin"`
	Steps       []step `json:"steps"`
}

// step has exactly one of Bell, Say and Breathe, followed by an optional pause.
type step struct {
	Bell     bool          `json:"bell"`
	Say      []string      `json:"say"`
	Breathe  *breathCycles `json:"breathe"`
	PauseSec float64       `json:"pauseSec"`
}

type breathCycles struct {
	CycleCount int     `json:"cycleCount"`
	Phases     []phase `json:"phases"`
	// Cues are spoken one per phase, counting across cycles. An empty cue leaves its phase unspoken.
	Cues []string `json:"cues"`
}

type phase struct {
	Action      api.BreathAction `json:"action"`
	DurationSec float64          `json:"durationSec"`
}

func readScript(directory string) (script, error) {
	encoded, err := os.ReadFile(filepath.Join(directory, "script.json"))
	if err != nil {
		return script{}, err
	}
	return parseScript(encoded)
}

func parseScript(encoded []byte) (script, error) {
	var parsed script
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&parsed); err != nil {
		return script{}, fmt.Errorf("decode script: %w", err)
	}
	if parsed.DurationMin < 1 {
		return script{}, fmt.Errorf("durationMin must be at least 1, got %d", parsed.DurationMin)
	}
	if parsed.DurationMin > maxDurationMin {
		return script{}, fmt.Errorf("durationMin must be at most %d, got %d", maxDurationMin, parsed.DurationMin)
	}
	for index, current := range parsed.Steps {
		if err := validateStep(current); err != nil {
			return script{}, fmt.Errorf("steps[%d]: %w", index, err)
		}
	}
	if len(parsed.listPhrases()) == 0 || parsed.sumPauseSec() == 0 {
		return script{}, errors.New("steps must contain at least one phrase and one pauseSec")
	}
	return parsed, nil
}

func validateStep(current step) error {
	kindCount := 0
	for _, isSet := range []bool{current.Bell, len(current.Say) > 0, current.Breathe != nil} {
		if isSet {
			kindCount++
		}
	}
	if kindCount != 1 {
		return fmt.Errorf("exactly one of bell, say and breathe must be set, got %d", kindCount)
	}
	if current.PauseSec < 0 {
		return fmt.Errorf("pauseSec must not be negative, got %g", current.PauseSec)
	}
	if current.PauseSec > maxDurationMin*60 {
		return fmt.Errorf("pauseSec must be at most %d, got %g", maxDurationMin*60, current.PauseSec)
	}
	for _, phrase := range current.listPhrases() {
		if strings.TrimSpace(phrase) == "" || utf8.RuneCountInString(phrase) > maxPhraseLength {
			return fmt.Errorf("a phrase must have 1 to %d characters, got %q", maxPhraseLength, phrase)
		}
	}
	if current.Breathe != nil {
		return validateBreathCycles(*current.Breathe)
	}
	return nil
}

func validateBreathCycles(cycles breathCycles) error {
	if cycles.CycleCount < 1 || cycles.CycleCount > maxCycleCount {
		return fmt.Errorf("cycleCount must be between 1 and %d, got %d", maxCycleCount, cycles.CycleCount)
	}
	if len(cycles.Phases) == 0 {
		return errors.New("phases must have at least 1 item")
	}
	if phaseCount := cycles.CycleCount * len(cycles.Phases); len(cycles.Cues) > phaseCount {
		return fmt.Errorf("cues must have at most %d items, got %d", phaseCount, len(cycles.Cues))
	}
	for _, current := range cycles.Phases {
		if !current.Action.Valid() {
			return fmt.Errorf("unknown action %q", current.Action)
		}
		if current.DurationSec <= 0 {
			return fmt.Errorf("durationSec must be positive, got %g", current.DurationSec)
		}
	}
	return nil
}

// listPhrases returns everything that is spoken, in order.
func (s script) listPhrases() []string {
	var phrases []string
	for _, current := range s.Steps {
		phrases = append(phrases, current.listPhrases()...)
	}
	return phrases
}

func (s step) listPhrases() []string {
	if s.Breathe == nil {
		return s.Say
	}
	return slices.DeleteFunc(slices.Clone(s.Breathe.Cues), func(cue string) bool { return cue == "" })
}

func (s script) sumPauseSec() float64 {
	totalSec := 0.0
	for _, current := range s.Steps {
		totalSec += current.PauseSec
	}
	return totalSec
}
