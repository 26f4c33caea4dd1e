package database_test

import (
	"net/url"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/database"
	"corbel/server/internal/testserver"
)

func requireOneLineNamingVariable(t *testing.T, err error) {
	t.Helper()
	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

func TestOpenReportsUnreachableServerInOneLine(t *testing.T) {
	emptySocketDirectory := t.TempDir()

	_, err := database.Open(t.Context(), "postgres:///corbel?host="+url.QueryEscape(emptySocketDirectory), 2)

	requireOneLineNamingVariable(t, err)
}

func TestOpenReportsFailedLoginInOneLine(t *testing.T) {
	databaseURL, err := url.Parse(testserver.CreateEmptyDatabase(t))
	require.NoError(t, err)
	databaseURL.User = url.User("corbel_unknown_user")

	_, err = database.Open(t.Context(), databaseURL.String(), 2)

	requireOneLineNamingVariable(t, err)
	assert.ErrorContains(t, err, `login of user "corbel_unknown_user"`)
}

func TestCreateIfMissingCreatesDatabaseOnce(t *testing.T) {
	databaseURL, err := url.Parse(testserver.CreateEmptyDatabase(t))
	require.NoError(t, err)
	conn, err := database.ConnectToMaintenanceDatabase(t.Context(), databaseURL.String())
	require.NoError(t, err)
	_, err = conn.Exec(t.Context(), "DROP DATABASE "+path.Base(databaseURL.Path))
	require.NoError(t, err)
	require.NoError(t, conn.Close(t.Context()))

	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL.String()))
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL.String()))

	db, err := database.Open(t.Context(), databaseURL.String(), 2)
	require.NoError(t, err)
	assert.NoError(t, database.Close(db))
}
