package spool_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/spool"
)

func TestOpenFileHasNoDirectoryEntry(t *testing.T) {
	t.Parallel()

	file, err := spool.Create()

	require.NoError(t, err)
	defer file.Close()
	assert.NoFileExists(t, file.Name())
}
