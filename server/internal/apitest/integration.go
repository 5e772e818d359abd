//go:build integration

package apitest

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// RequireEnvironment returns the value of a variable that an integration test needs.
func RequireEnvironment(t testing.TB, name string) string {
	t.Helper()
	value := os.Getenv(name)
	require.NotEmpty(t, value, "the integration tests need %s", name)
	return value
}
