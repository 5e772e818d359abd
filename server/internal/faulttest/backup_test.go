//go:build integration

package faulttest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestRestoredBackupServesTheSameData(t *testing.T) {
	t.Parallel()
	database := startCluster(t)
	original := database.startServer("postgres")
	seedAccount(t, original)
	member := original.CreateMember()

	database.runTool("pg_dump", "--format=custom", "--file=tercet.dump", "postgres")
	database.runTool("createdb", "restored")
	database.runTool("pg_restore", "--single-transaction", "--no-owner", "--dbname=restored", "tercet.dump")

	restored := database.startServer("restored")
	tables := listTables(t, original.Database)
	assert.Equal(t, hashTables(t, original.Database, tables), hashTables(t, restored.Database, tables))
	require.NoError(t, restored.Database.FinishRestore(t.Context()))
	credentials := api.Credentials{Email: member.User.Email, Password: apitest.Password}
	session := apitest.Decode[api.AuthSession](restored.Send(http.MethodPost, "/auth/session", credentials))
	response := restored.Send(http.MethodPost, "/journal", newJournalEntry(restored.Clock.Now()), apitest.WithAccessToken(session.AccessToken))
	assert.Equal(t, member.User.Revision+1, apitest.Decode[api.JournalEntry](response).Revision)
}
