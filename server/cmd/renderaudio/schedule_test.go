package main

import (
	"testing"

	"tercet/internal/api"
)

func buildOneMinuteSchedule(t *testing.T, steps string) (schedule, error) {
	t.Helper()
	source, err := parseOneMinuteScript(steps)
	requireNoError(t, err)
	return buildSchedule(source, map[string]float64{"Short.": 2, "Long.": 5})
}

func TestBuildScheduleSeparatesPhrasesByFixedGap(t *testing.T) {
	plan, err := buildOneMinuteSchedule(t, `{"say": ["Short.", "Long."], "pauseSec": 45}`)

	requireNoError(t, err)
	assertEqual(t, []api.Caption{
		{StartSec: 0.5, EndSec: 2.5, Text: "Short."},
		{StartSec: 3.7, EndSec: 8.7, Text: "Long."},
	}, plan.timeline.Captions)
}

func TestBuildScheduleScalesPausesSoClosingBellEndsWithTitle(t *testing.T) {
	plan, err := buildOneMinuteSchedule(t, `{"bell": true}, {"say": ["Short."], "pauseSec": 40}, {"bell": true}`)

	requireNoError(t, err)
	assertEqual(t, []float64{0.5, 54}, plan.bellStartsSec)
}

func TestBuildScheduleRejectsScriptThatIsTooShort(t *testing.T) {
	_, err := buildOneMinuteSchedule(t, `{"say": ["Short."], "pauseSec": 10}`)

	assertErrorContains(t, err, "change the total pauseSec by +46")
}

func TestBuildScheduleRejectsScriptThatIsTooLong(t *testing.T) {
	_, err := buildOneMinuteSchedule(t, `{"say": ["Short."], "pauseSec": 100}`)

	assertErrorContains(t, err, "change the total pauseSec by -44")
}

func TestBuildScheduleNumbersCyclesAcrossSteps(t *testing.T) {
	plan, err := buildOneMinuteSchedule(t, `{"breathe": {"cycleCount": 2, `+inhalePhases+`, "cues": ["Short."]}},
		{"pauseSec": 40, "breathe": {"cycleCount": 1, "phases": [
			{"action": "holdFull", "durationSec": 2}, {"action": "exhale", "durationSec": 6}]}}`)

	requireNoError(t, err)
	assertEqual(t, []api.BreathPhase{
		{StartSec: 0.5, EndSec: 4.5, Action: api.BreathActionInhale, CycleNumber: 1},
		{StartSec: 4.5, EndSec: 8.5, Action: api.BreathActionInhale, CycleNumber: 2},
		{StartSec: 8.5, EndSec: 10.5, Action: api.BreathActionHoldFull, CycleNumber: 3},
		{StartSec: 10.5, EndSec: 16.5, Action: api.BreathActionExhale, CycleNumber: 3},
	}, plan.timeline.BreathPhases)
}

func TestBuildScheduleStartsCueWithItsPhase(t *testing.T) {
	plan, err := buildOneMinuteSchedule(t,
		`{"breathe": {"cycleCount": 2, `+inhalePhases+`, "cues": ["", "Short."]}, "pauseSec": 50}`)

	requireNoError(t, err)
	assertEqual(t, []api.Caption{{StartSec: 4.5, EndSec: 6.5, Text: "Short."}}, plan.timeline.Captions)
}

func TestBuildScheduleRejectsCueLongerThanItsPhase(t *testing.T) {
	_, err := buildOneMinuteSchedule(t,
		`{"breathe": {"cycleCount": 2, `+inhalePhases+`, "cues": ["Long."]}, "pauseSec": 50}`)

	assertErrorContains(t, err, `steps[0]: cue "Long." lasts 5.0 s, longer than its 4 s phase`)
}

func TestMeasureLongestClipsTakesSlowerVoicePerPhrase(t *testing.T) {
	actual := measureLongestClips(map[api.Voice]phraseClips{
		api.VoiceCoach: {"One.": newSilence(2), "Two.": newSilence(1)},
		api.VoiceGuide: {"One.": newSilence(1), "Two.": newSilence(3)},
	})

	assertEqual(t, map[string]float64{"One.": 2, "Two.": 3}, actual)
}
