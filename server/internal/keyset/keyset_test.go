package keyset_test

import (
	"encoding/base64"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/internal/keyset"
	"tercet/internal/problem"
)

func FuzzMalformedCursorIsAProblem(f *testing.F) {
	f.Add([]byte(`{"time":"2026-10-26T12:00:00Z","id":"` + uuid.Nil.String() + `"}`))
	f.Fuzz(func(t *testing.T, position []byte) {
		page, err := keyset.ParsePage(new(base64.RawURLEncoding.EncodeToString(position)), nil)
		if err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		} else {
			require.Equal(t, keyset.DefaultLimit+1, page.RowLimit)
		}
	})
}
