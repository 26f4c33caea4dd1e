package changefeed_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

const day = 24 * time.Hour

func withFixedKey(client *testserver.Client) *testserver.Client {
	return client.WithHeader("Idempotency-Key", "key-1")
}

func TestReplayReturnsCurrentRecordAndChangesNothing(t *testing.T) {
	client, path := testserver.Start(t).SignIn(), buildContactPath()
	withFixedKey(client).Put(path, api.ContactInput{Name: "Ada"})
	expected := testserver.Decode[api.Contact](client.Put(path, api.ContactInput{Version: 1, Name: "Ada King"}))

	actual := testserver.Decode[api.Contact](withFixedKey(client).Put(path, api.ContactInput{Name: "Ada"}))

	assert.Equal(t, expected, actual)
}

func TestReplayOfDeletionSucceeds(t *testing.T) {
	client, path := testserver.Start(t).SignIn(), buildContactPath()
	client.Put(path, api.ContactInput{Name: "Ada"})
	withFixedKey(client).Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	withFixedKey(client).Delete(path + "?version=1").RequireStatus(http.StatusNoContent)
}

func TestConcurrentRequestsWithOneKeyWriteOnce(t *testing.T) {
	client, path := withFixedKey(testserver.Start(t).SignIn()), buildContactPath()

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, client.Put(path, api.ContactInput{Name: "Ada"}).Status) })
	}
	requests.Wait()

	assert.Equal(t, 1, testserver.Decode[api.Contact](client.Get(path)).Version)
}

func TestRejectedRequestDoesNotRecordItsKey(t *testing.T) {
	client, path := withFixedKey(testserver.Start(t).SignIn()), buildContactPath()
	client.Put(path, api.ContactInput{Name: " "}).RequireFieldError("name")

	assert.Equal(t, "Ada", testserver.Decode[api.Contact](client.Put(path, api.ContactInput{Name: "Ada"})).Name)
}

func TestKeyReusedOnAnotherRouteIsRejected(t *testing.T) {
	client := withFixedKey(testserver.Start(t).SignIn())
	client.Put(buildContactPath(), api.ContactInput{Name: "Ada"})

	response := client.Put(buildContactPath(), api.ContactInput{Name: "Eve"})

	response.RequireProblem(http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestKeysAreScopedToTheirCompany(t *testing.T) {
	server, path := testserver.Start(t), buildContactPath()
	withFixedKey(server.SignIn()).Put(path, api.ContactInput{Name: "Ada"})

	response := withFixedKey(server.SignIn()).Put(path, api.ContactInput{Name: "Eve"})

	assert.Equal(t, "Eve", testserver.Decode[api.Contact](response).Name)
}

func TestKeyIsKeptFor180Days(t *testing.T) {
	for age, expectedStatus := range map[time.Duration]int{179 * day: http.StatusOK, 181 * day: http.StatusConflict} {
		t.Run(age.String(), func(t *testing.T) {
			server, path := testserver.Start(t), buildContactPath()
			client := withFixedKey(server.SignIn())
			client.Put(path, api.ContactInput{Name: "Ada"})
			server.Clock.Advance(age)

			server.RunPeriodicTasks()

			client.Put(path, api.ContactInput{Name: "Ada"}).RequireStatus(expectedStatus)
		})
	}
}
