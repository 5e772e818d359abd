package main

import (
	"reflect"
	"strings"
	"testing"
)

const inhalePhases = `"phases": [{"action": "inhale", "durationSec": 4}]`

func assertEqual[Value any](t *testing.T, expected, actual Value) {
	t.Helper()
	if !reflect.DeepEqual(expected, actual) {
		t.Errorf("expected %+v, got %+v", expected, actual)
	}
}

func assertErrorContains(t *testing.T, err error, expected string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("expected an error containing %q, got %v", expected, err)
	}
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func parseOneMinuteScript(steps string) (script, error) {
	return parseScript([]byte(`{"durationMin": 1, "steps": [` + steps + `]}`))
}

func TestListPhrasesIncludesCuesAndSkipsEmptyOnes(t *testing.T) {
	source, err := parseOneMinuteScript(`{"bell": true}, {"say": ["One.", "Two."], "pauseSec": 5},
		{"breathe": {"cycleCount": 3, ` + inhalePhases + `, "cues": ["In.", "", "Again."]}}`)

	requireNoError(t, err)
	assertEqual(t, []string{"One.", "Two.", "In.", "Again."}, source.listPhrases())
}

func TestParseScriptRejectsMissingDuration(t *testing.T) {
	_, err := parseScript([]byte(`{"steps": [{"say": ["One."], "pauseSec": 5}]}`))

	assertErrorContains(t, err, "durationMin must be at least 1, got 0")
}

func TestParseScriptRejectsInvalidSteps(t *testing.T) {
	testCases := map[string]struct{ steps, expected string }{
		"unknown field":  {`{"say": ["One."], "pause": 5}`, `unknown field "pause"`},
		"no kind":        {`{"bell": true}, {"pauseSec": 5}`, "steps[1]: exactly one of"},
		"two kinds":      {`{"bell": true, "say": ["One."]}`, "steps[0]: exactly one of"},
		"negative pause": {`{"say": ["One."], "pauseSec": -1}`, "pauseSec must not be negative"},
		"no pause":       {`{"say": ["One."]}`, "one pauseSec"},
		"no phrase":      {`{"bell": true, "pauseSec": 5}`, "at least one phrase"},
		"blank phrase":   {`{"say": [" "]}`, "1 to 90 characters"},
		"long phrase":    {`{"say": ["` + strings.Repeat("a", 91) + `"]}`, "1 to 90 characters"},
		"no cycles":      {`{"breathe": {` + inhalePhases + `}}`, "cycleCount"},
		"excess cues":    {`{"breathe": {"cycleCount": 1, ` + inhalePhases + `, "cues": ["In.", "Out."]}}`, "at most 1"},
		"unknown action": {`{"breathe": {"cycleCount": 1, "phases": [{"action": "sigh"}]}}`, `unknown action "sigh"`},
		"empty phase":    {`{"breathe": {"cycleCount": 1, "phases": [{"action": "inhale"}]}}`, "must be positive"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := parseOneMinuteScript(testCase.steps)

			assertErrorContains(t, err, testCase.expected)
		})
	}
}
