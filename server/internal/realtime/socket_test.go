package realtime_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

const terminateListenerSQL = `
	SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
	WHERE datname = current_database() AND query LIKE 'LISTEN %'`

func openSocket(t *testing.T, server *testserver.Server, token string) *websocket.Conn {
	t.Helper()
	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/sync/socket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, conn.Close()) })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(20*time.Second)))
	require.NoError(t, conn.WriteJSON(testserver.Object{"token": token}))
	return conn
}

func readRevision(t *testing.T, conn *websocket.Conn) int {
	t.Helper()
	var message map[string]int
	require.NoError(t, conn.ReadJSON(&message))
	return message["revision"]
}

func requireClosedAsUnauthenticated(t *testing.T, conn *websocket.Conn) {
	t.Helper()
	_, _, err := conn.ReadMessage()
	require.True(t, websocket.IsCloseError(err, 4401), "actual error: %v", err)
}

func createContact(client *testserver.Client) {
	client.Put("/contacts/"+uuid.NewString(), api.ContactInput{Name: "Ada"}).RequireStatus(http.StatusOK)
}

func TestSocketStartsWithCursorOfFeed(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()

	revision := readRevision(t, openSocket(t, server, client.Token))

	assert.Equal(t, testserver.Decode[api.ChangePage](client.Get("/sync/changes")).NextCursor, strconv.Itoa(revision))
}

func TestSocketAnnouncesCommitOfAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	conn := openSocket(t, server.StartSecondInstance(), client.Token)
	initialRevision := readRevision(t, conn)

	createContact(client)

	assert.Equal(t, initialRevision+1, readRevision(t, conn))
}

func TestSocketIgnoresOtherCompanies(t *testing.T) {
	server := testserver.Start(t)
	client, other := server.SignIn(), server.SignIn()
	createContact(other)
	conn := openSocket(t, server, client.Token)
	initialRevision := readRevision(t, conn)

	createContact(other)
	createContact(client)

	assert.Equal(t, initialRevision+1, readRevision(t, conn))
}

func TestSocketAnnouncesCommitMissedWhileListenerWasDisconnected(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	conn := openSocket(t, server, client.Token)
	initialRevision := readRevision(t, conn)
	testserver.WaitUntil(t, "the listener is disconnected", func() bool { return server.DB.Exec(terminateListenerSQL).RowsAffected > 0 })

	createContact(client)

	assert.Equal(t, initialRevision+1, readRevision(t, conn))
}

func TestSocketRejectsInvalidToken(t *testing.T) {
	requireClosedAsUnauthenticated(t, openSocket(t, testserver.Start(t), "invalid"))
}

func TestSignOutClosesSocket(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	conn := openSocket(t, server, client.Token)
	readRevision(t, conn)

	client.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	requireClosedAsUnauthenticated(t, conn)
}

func TestRevocationClosesSocketOnAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	revoked := server.SignIn()
	sessionID := testserver.Decode[api.SessionList](revoked.Get("/sessions")).Items[0].ID
	conn := openSocket(t, server.StartSecondInstance(), revoked.Token)
	readRevision(t, conn)

	server.SignInAs(revoked.Email).Delete("/sessions/" + sessionID.String()).RequireStatus(http.StatusNoContent)

	requireClosedAsUnauthenticated(t, conn)
}
