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
