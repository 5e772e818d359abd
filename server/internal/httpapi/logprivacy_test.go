package httpapi_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
	"tercet/internal/app"
)

func TestDebugLogOfEveryOperationHoldsNoTextOrToken(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	server := apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	records := server.CreateRecords()

	for _, c := range loadCases(t, server, records) {
		c.sendRequest(server.Send, nil)
		c.sendRequest(c.selectAuthorizedCaller(records).Send, nil)
	}

	actual, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(actual), "/objects/")
	// Every access, refresh and object token is a JWT, which starts with this encoding of `{"`.
	const tokenPrefix = "eyJ"
	for _, secret := range []string{apitest.PrivateText, apitest.Password, records.Owner.User.Email, tokenPrefix} {
		assert.NotContains(t, string(actual), secret)
	}
}
