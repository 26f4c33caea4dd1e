package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

func listSessions(client *testserver.Client) []api.DeviceSession {
	return testserver.Decode[api.SessionList](client.Get("/sessions")).Items
}

func TestListSessionsMarksCurrentSession(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	server.SignInAs(client.Email)

	sessions := listSessions(client)

	require.Len(t, sessions, 2)
	assert.False(t, sessions[0].IsCurrent)
	assert.True(t, sessions[1].IsCurrent)
}

func TestListSessionsOmitsExpiredSession(t *testing.T) {
	server := testserver.Start(t)
	expired := server.SignIn()
	server.Clock.Advance(366 * 24 * time.Hour)

	assert.Len(t, listSessions(server.SignInAs(expired.Email)), 1)
}

func TestRequestUpdatesLastUse(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	server.Clock.Advance(time.Hour)

	assert.WithinDuration(t, server.Clock.Now(), listSessions(client)[0].LastUsedAt, time.Minute)
}

func TestRevokeSessionSignsOutOnlyThatDevice(t *testing.T) {
	server := testserver.Start(t)
	revoked := server.SignIn()
	sessionID := listSessions(revoked)[0].ID
	client := server.SignInAs(revoked.Email)

	client.Delete("/sessions/" + sessionID.String()).RequireStatus(http.StatusNoContent)

	revoked.Get("/company").RequireStatus(http.StatusUnauthorized)
	client.Get("/company").RequireStatus(http.StatusOK)
}
