package chatmodel

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzDecodeTurn(f *testing.F) {
	f.Add(`{"choices":[{"message":{"role":"system","content":null,"tool_calls":[{"id":"1","function":{"name":"a","arguments":"{}"}}]}}]}`)
	f.Fuzz(func(t *testing.T, body string) {
		if turn, err := decodeTurn(strings.NewReader(body)); err == nil {
			assert.Equal(t, "assistant", turn.Role)
		}
	})
}
