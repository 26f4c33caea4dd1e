package changefeed_test

import (
	"errors"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/testserver"
)

func buildContactPath() string { return "/contacts/" + uuid.NewString() }

func readPage(client *testserver.Client, cursor string) api.ChangePage {
	return testserver.Decode[api.ChangePage](client.Get("/sync/changes?cursor=" + cursor))
}

func readCursor(client *testserver.Client) string { return readPage(client, "").NextCursor }

func TestFeedListsEditedRecordOnceInItsLatestState(t *testing.T) {
	client, path := testserver.Start(t).SignIn(), buildContactPath()
	cursor := readCursor(client)
	client.Put(path, api.ContactInput{Name: "Ada"})
	expected := testserver.Decode[testserver.Object](client.Put(path, api.ContactInput{Version: 1, Name: "Ada King"}))

	page := readPage(client, cursor)

	require.Len(t, page.Changes, 1)
	assert.Equal(t, "contact", page.Changes[0].EntityType)
	assert.Equal(t, expected, page.Changes[0].Record)
}

func TestFeedListsTombstoneOfDeletedRecord(t *testing.T) {
	client, path := testserver.Start(t).SignIn(), buildContactPath()
	created := testserver.Decode[api.Contact](client.Put(path, api.ContactInput{Name: "Ada"}))
	cursor := readCursor(client)

	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Change{{EntityType: "contact", ID: created.ID, IsDeleted: true}}, readPage(client, cursor).Changes)
}

func TestFeedOmitsOtherCompanies(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	expected := readPage(client, "")

	server.SignIn().Put(buildContactPath(), api.ContactInput{Name: "Ada"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, readPage(client, ""))
}

func TestRolledBackWriteLeavesFeedUnchanged(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	cursor := readCursor(client)

	err := server.App.Feed.Transact(t.Context(), client.CompanyID, func(tx *changefeed.Tx) error {
		tx.RecordDeletion("contact", uuid.New())
		return errors.New("write failed")
	})

	require.Error(t, err)
	assert.Equal(t, api.ChangePage{Changes: []api.Change{}, NextCursor: cursor}, readPage(client, cursor))
}

func TestPageCanEndInsideOneTransaction(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	cursor := readCursor(client)
	records := make([]*contact.Contact, 520)
	for index := range records {
		records[index] = &contact.Contact{Base: collection.Base{ID: uuid.New()}, Name: "Ada"}
	}
	require.NoError(t, server.App.Feed.Transact(t.Context(), client.CompanyID, func(tx *changefeed.Tx) error {
		return contact.NewService(server.App.Feed).Insert(tx, records...)
	}))

	firstPage := readPage(client, cursor)

	assert.True(t, firstPage.HasMore)
	assert.Equal(t, 20, firstPage.RemainingCount)
	assert.Len(t, readPage(client, firstPage.NextCursor).Changes, 20)
}

func TestPageIsBoundedInBytes(t *testing.T) {
	client := testserver.Start(t).SignIn()
	cursor := readCursor(client)
	attributesOf400KB := api.TextMap{}
	for index := range 200 {
		attributesOf400KB[strconv.Itoa(index)] = strings.Repeat("x", 2000)
	}
	for range 7 {
		client.Put(buildContactPath(), api.ContactInput{Name: "Ada", Attributes: attributesOf400KB}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 2, readPage(client, cursor).RemainingCount)
}

func TestCursorMissesNothingDuringConcurrentWrites(t *testing.T) {
	const recordCount = 40
	client := testserver.Start(t).SignIn()
	cursor := readCursor(client)
	var writers sync.WaitGroup
	defer writers.Wait()
	for range recordCount {
		writers.Go(func() { client.Put(buildContactPath(), api.ContactInput{Name: "Ada"}) })
	}

	changeCount := 0
	testserver.WaitUntil(t, "the feed has listed every record", func() bool {
		page := readPage(client, cursor)
		cursor, changeCount = page.NextCursor, changeCount+len(page.Changes)
		return changeCount == recordCount
	})
}

func TestFeedRejectsMalformedCursor(t *testing.T) {
	testserver.Start(t).SignIn().Get("/sync/changes?cursor=abc").RequireFieldError("cursor")
}
