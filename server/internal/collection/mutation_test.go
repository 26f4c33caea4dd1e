package collection_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/contact"
	"corbel/server/internal/testserver"
)

// These tests use contacts as the example of a collection.

func createContact(client *testserver.Client, name string) (id uuid.UUID, path string) {
	id = uuid.New()
	path = "/contacts/" + id.String()
	client.Put(path, api.ContactInput{Name: name}).RequireStatus(http.StatusOK)
	return id, path
}

func readName(client *testserver.Client, path string) string {
	return testserver.Decode[api.Contact](client.Get(path)).Name
}

func requireReferences(t *testing.T, server *testserver.Server, companyID uuid.UUID, ids ...uuid.UUID) error {
	t.Helper()
	return server.App.Feed.Transact(t.Context(), companyID, func(tx *changefeed.Tx) error {
		return contact.NewService(server.App.Feed).RequireReferences(tx, "contactId", ids...)
	})
}

func TestPutAcceptsRecordAsItWasRead(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Ada")
	created := testserver.Decode[api.Contact](client.Get(path))

	updated := testserver.Decode[api.Contact](client.Put(path, created))

	expected := created
	expected.Version, expected.UpdatedAt = 2, updated.UpdatedAt
	assert.Equal(t, expected, testserver.Decode[api.Contact](client.Get(path)))
}

func TestPutClearsOmittedFields(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := "/contacts/" + uuid.NewString()
	client.Put(path, api.ContactInput{Name: "Ada", Phone: "0123", PaymentTermDays: new(7), Attributes: api.TextMap{"a": "b"}})

	client.Put(path, api.ContactInput{Version: 1, Name: "Ada"}).RequireStatus(http.StatusOK)

	stored := testserver.Decode[api.Contact](client.Get(path))
	assert.Empty(t, stored.Phone)
	assert.Nil(t, stored.PaymentTermDays)
	assert.Empty(t, stored.Attributes)
}

func TestPutRejectsStaleVersion(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Ada")

	client.Put(path, api.ContactInput{Version: 0, Name: "Eve"}).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, "Ada", readName(client, path))
}

func TestOnlyOneOfConcurrentPutsSucceeds(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Ada")

	statuses := make([]int, 4)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = client.Put(path, api.ContactInput{Version: 1, Name: "Eve"}).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{200, 409, 409, 409}, statuses)
}

func TestPutRejectsNilUUID(t *testing.T) {
	client := testserver.Start(t).SignIn()

	client.Put("/contacts/"+uuid.Nil.String(), api.ContactInput{Name: "Ada"}).RequireFieldError("id")
}

func TestDeleteRejectsStaleVersion(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Ada")

	client.Delete(path+"?version=2").RequireProblem(http.StatusConflict, "stale_version")
}

func TestDeletedRecordIsNotFound(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Ada")
	createContact(client, "Kept")

	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	client.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	client.Put(path, api.ContactInput{Version: 1, Name: "Ada"}).RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, []string{"Kept"}, listNames(client, ""))
}

func TestPutWithVersionZeroRecreatesDeletedRecord(t *testing.T) {
	client := testserver.Start(t).SignIn()
	_, path := createContact(client, "Ada")
	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	client.Put(path, api.ContactInput{Name: "Ada King"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Ada King", readName(client, path))
}

func TestReferenceRestoresDeletedRecord(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	id, path := createContact(client, "Ada")
	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	require.NoError(t, requireReferences(t, server, client.CompanyID, id, id))

	assert.Equal(t, "Ada", readName(client, path))
}

func TestOtherCompanyCannotReferenceRecord(t *testing.T) {
	server := testserver.Start(t)
	id, _ := createContact(server.SignIn(), "Ada")

	err := requireReferences(t, server, server.SignIn().CompanyID, id)

	assert.True(t, apperror.HasCode(err, apperror.CodeValidationFailed), "actual error: %v", err)
}

func TestOtherCompanyCannotReadRecord(t *testing.T) {
	server := testserver.Start(t)
	_, path := createContact(server.SignIn(), "Ada")
	other := server.SignIn()

	other.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	assert.Empty(t, listNames(other, ""))
	assert.Empty(t, listNames(other, "ada"))
}

func TestOtherCompanyCannotWriteRecord(t *testing.T) {
	server := testserver.Start(t)
	_, path := createContact(server.SignIn(), "Ada")
	other := server.SignIn()

	other.Put(path, api.ContactInput{Version: 1, Name: "Eve"}).RequireProblem(http.StatusNotFound, "not_found")
	other.Post(path+"/archive", nil).RequireProblem(http.StatusNotFound, "not_found")
	other.Delete(path+"?version=1").RequireProblem(http.StatusNotFound, "not_found")
}

func TestSameIDInTwoCompaniesNamesTwoRecords(t *testing.T) {
	server := testserver.Start(t)
	owner, other := server.SignIn(), server.SignIn()
	_, path := createContact(owner, "Ada")

	other.Put(path, api.ContactInput{Name: "Eve"}).RequireStatus(http.StatusOK)
	other.Put(path, api.ContactInput{Version: 1, Name: "Eve"}).RequireStatus(http.StatusOK)
	other.Delete(path + "?version=2").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Ada", readName(owner, path))
}
