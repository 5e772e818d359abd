package calendar_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/internal/calendar"
)

func FuzzParsedDateFormatsAsItsText(f *testing.F) {
	for _, text := range []string{"2026-10-26", "1969-12-31", "0000-01-01", "9999-12-31", "2026-02-30"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		var date calendar.Date
		if date.UnmarshalText([]byte(text)) == nil {
			require.Equal(t, text, date.String())
		}
	})
}
