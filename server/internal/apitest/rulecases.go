package apitest

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// ruleCasesPath is relative to a package directly under internal.
const ruleCasesPath = "../../testdata/rule-cases.json"

// RunRuleCases runs checkCase as a subtest for each case in one section of rule-cases.json, the
// file that also tests the app's copies of these rules.
func RunRuleCases[Case any](t *testing.T, section string, checkCase func(t *testing.T, ruleCase Case)) {
	t.Helper()
	encoded, err := os.ReadFile(ruleCasesPath)
	require.NoError(t, err)
	var casesBySection map[string][]json.RawMessage
	require.NoError(t, json.Unmarshal(encoded, &casesBySection))
	require.NotEmpty(t, casesBySection[section])
	for _, encodedCase := range casesBySection[section] {
		var label struct{ Name string }
		var ruleCase Case
		require.NoError(t, json.Unmarshal(encodedCase, &label))
		require.NoError(t, json.Unmarshal(encodedCase, &ruleCase))
		t.Run(label.Name, func(t *testing.T) { checkCase(t, ruleCase) })
	}
}
