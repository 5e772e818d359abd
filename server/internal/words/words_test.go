package words_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/internal/words"
)

// The result goes into a full-text query, so it must hold no operator and no U+0000.
func FuzzNormalizedTextHoldsOnlyWords(f *testing.F) {
	f.Add("I can’t  do 5×5 (Ｂench) & | ! \x00 \xff")
	f.Fuzz(func(t *testing.T, text string) {
		require.Regexp(t, `^([\pL\p{Nd}]+( [\pL\p{Nd}]+)*)?$`, words.Normalize(text))
	})
}
