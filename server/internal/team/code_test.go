package team

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCodeOmitsAmbiguousCharacters(t *testing.T) {
	t.Parallel()
	for range 200 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, generateCode())
	}
}

func FuzzNormalizingACodeAgainChangesNothing(f *testing.F) {
	f.Add(" ab3-k7q\x00")
	f.Fuzz(func(t *testing.T, rawCode string) {
		expected := normalizeCode(rawCode)
		assert.Equal(t, expected, normalizeCode(expected))
		assert.NotContains(t, expected, "\x00")
	})
}
