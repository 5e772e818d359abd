package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
)

func TestUUIDCodecAgreesWithTextForm(t *testing.T) {
	t.Parallel()
	expected := uuid.New()
	var (
		encoded string
		scanned uuid.UUID
	)

	row := apitest.OpenDatabase(t).Pool.QueryRow(t.Context(), "SELECT $1::uuid::text, $2::text::uuid", expected, expected.String())

	require.NoError(t, row.Scan(&encoded, &scanned))
	assert.Equal(t, expected.String(), encoded)
	assert.Equal(t, expected, scanned)
}

func TestUUIDCodecMapsNullToNilPointer(t *testing.T) {
	t.Parallel()
	actual := new(uuid.New())

	row := apitest.OpenDatabase(t).Pool.QueryRow(t.Context(), "SELECT $1::uuid", (*uuid.UUID)(nil))

	require.NoError(t, row.Scan(&actual))
	assert.Nil(t, actual)
}
