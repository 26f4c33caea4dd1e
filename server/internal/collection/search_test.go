package collection_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestRepeatedSearchFindsAddedRecordInListOrder(t *testing.T) {
	client := testserver.Start(t).SignIn()
	createContact(client, "Zeller Roofing")
	require.Len(t, listNames(client, "roofing"), 1)

	createContact(client, "Adler Roofing")

	assert.Equal(t, []string{"Adler Roofing", "Zeller Roofing"}, listNames(client, "roofing"))
}

func TestRepeatedSearchFindsRenamedRecordOnce(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Adler Roofing")
	for _, name := range []string{"Becker Roofing", "Meyer Roofing", "Novak Roofing"} {
		createContact(client, name)
	}
	require.Len(t, listNames(client, "roofing"), 4)

	client.Put(path, api.ContactInput{Version: 1, Name: "Zeller Roofing"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Becker Roofing", "Meyer Roofing", "Novak Roofing", "Zeller Roofing"}, listNames(client, "roofing"))
}

func TestRepeatedSearchOmitsDeletedRecord(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Adler Roofing")
	require.Len(t, listNames(client, "roofing"), 1)

	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNames(client, "roofing"))
}

func TestRepeatedSearchFindsRestoredRecord(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	id, path := createContact(client, "Adler Roofing")
	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)
	require.Empty(t, listNames(client, "roofing"))

	require.NoError(t, requireReferences(t, server, client.CompanyID, id))

	assert.Equal(t, []string{"Adler Roofing"}, listNames(client, "roofing"))
}

func TestRepeatedSearchFindsRecordOfAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	require.Empty(t, listNames(client, "roofing"))

	createContact(server.StartSecondInstance().NewClient(client.Token), "Adler Roofing")

	assert.Equal(t, []string{"Adler Roofing"}, listNames(client, "roofing"))
}

func TestSearchIsIndependentOfAnotherCompanysSearch(t *testing.T) {
	server := testserver.Start(t)
	first, second := server.SignIn(), server.SignIn()
	createContact(first, "Adler Roofing")
	createContact(second, "Zeller Roofing")
	require.Len(t, listNames(first, "roofing"), 1)

	assert.Equal(t, []string{"Zeller Roofing"}, listNames(second, "roofing"))
}

func TestFilteredSearchLooksPastMatchesThatFilterRemoves(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	for index := range 4 {
		workspace.CreateProduct(testrecords.Fields{"name": fmt.Sprintf("Paint %d", index), "kind": "material"})
	}
	service := workspace.CreateProduct(testrecords.Fields{"name": "Painting walls", "kind": "service"})

	page := testserver.Decode[api.ProductPage](workspace.Get("/products?limit=2&kind=service&search=paint"))

	assert.Equal(t, []api.Product{service}, page.Items)
}

func TestSearchSkipsNoMatchWhenOthersAreRenamedConcurrently(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	_, firstPath := createContact(client, "Adler Roofing")
	_, secondPath := createContact(client, "Becker Roofing")
	createContact(client, "Meyer Roofing")
	renameContacts := sync.OnceFunc(func() {
		client.Put(firstPath, api.ContactInput{Version: 1, Name: "Young Roofing"}).RequireStatus(http.StatusOK)
		client.Put(secondPath, api.ContactInput{Version: 1, Name: "Zeller Roofing"}).RequireStatus(http.StatusOK)
	})
	// List calls Filter after it has searched the index, and before it reads the rows.
	query := collection.Query{Limit: 1, Search: "roofing", Filter: func(statement *gorm.DB) *gorm.DB {
		renameContacts()
		return statement
	}}

	page, err := contact.NewService(server.App.Feed).List(t.Context(), client.CompanyID, query)

	require.NoError(t, err)
	assert.Equal(t, "Meyer Roofing", page.Items[0].Name)
}

func TestSearchPagesThroughDescendingList(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	for _, date := range []string{"2026-03-02", "2026-03-03", "2026-03-01"} {
		workspace.CreateDraft(testrecords.Fields{"subject": "Loft", "date": date})
	}

	var dates []string
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.DocumentPage](workspace.Get("/documents?limit=1&search=loft&cursor=" + *cursor))
		dates, cursor = append(dates, page.Items[0].Date.String()), page.NextCursor
	}

	assert.Equal(t, []string{"2026-03-03", "2026-03-02", "2026-03-01"}, dates)
}
