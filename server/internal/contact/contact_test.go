package contact_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/contact"
	"corbel/server/internal/testserver"
)

func createContact(client *testserver.Client, input api.ContactInput) (path string) {
	path = "/contacts/" + uuid.NewString()
	client.Put(path, input).RequireStatus(http.StatusOK)
	return path
}

func TestPutContactStoresEveryField(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := "/contacts/" + uuid.NewString()
	input := testserver.Object{
		"version": 0, "name": "Sample Roofing Ltd", "roles": []any{"customer", "supplier"},
		"email": "office@example.com", "phone": "0123", "vatId": "DE123456789", "buyerReference": "04011000-1",
		"paymentTermDays": 0.0, "taxTreatment": "reverseCharge",
		"persons":    []any{testserver.Object{"name": "Ada", "phone": "0456", "email": "ada@example.com"}},
		"addresses":  []any{testserver.Object{"type": "delivery", "street": "1 Lane", "zip": "01067", "city": "Dresden", "country": "DE"}},
		"attributes": testserver.Object{"Gate code": "4711"},
	}

	client.Put(path, input).RequireStatus(http.StatusOK)

	delete(input, "version")
	assert.Subset(t, testserver.Decode[testserver.Object](client.Get(path)), input)
}

func TestPutContactRejectsBlankName(t *testing.T) {
	client := testserver.Start(t).SignIn()

	client.Put("/contacts/"+uuid.NewString(), api.ContactInput{Name: "  "}).RequireFieldError("name")
}

func TestListContactsFiltersByRole(t *testing.T) {
	client := testserver.Start(t).SignIn()
	createContact(client, api.ContactInput{Name: "No role"})
	createContact(client, api.ContactInput{Name: "Buyer", Roles: []api.ContactRole{"customer"}})
	createContact(client, api.ContactInput{Name: "Merchant", Roles: []api.ContactRole{"customer", "supplier"}})

	page := testserver.Decode[api.ContactPage](client.Get("/contacts?role=supplier"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Merchant", page.Items[0].Name)
}

func TestListContactsSearchesPersonsAndAddresses(t *testing.T) {
	client := testserver.Start(t).SignIn()
	createContact(client, api.ContactInput{Name: "Other"})
	createContact(client, api.ContactInput{
		Name: "Match", Persons: []api.Person{{Name: "Ada"}}, Addresses: []api.ContactAddress{{City: "Leeds"}},
	})

	page := testserver.Decode[api.ContactPage](client.Get("/contacts?search=ada+leeds"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Match", page.Items[0].Name)
}

func TestArchiveContactTwiceKeepsFirstResult(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := createContact(client, api.ContactInput{Name: "Ada"})
	first := testserver.Decode[api.Contact](client.Post(path+"/archive", nil))

	second := testserver.Decode[api.Contact](client.Post(path+"/archive", nil))

	assert.NotNil(t, first.ArchivedAt)
	assert.Equal(t, first, second)
}

func TestRestoreContactClearsArchivedAt(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := createContact(client, api.ContactInput{Name: "Ada"})
	client.Post(path+"/archive", nil).RequireStatus(http.StatusOK)

	client.Post(path+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, testserver.Decode[api.Contact](client.Get(path)).ArchivedAt)
}

func TestPutContactKeepsArchivedAt(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := createContact(client, api.ContactInput{Name: "Ada"})
	archived := testserver.Decode[api.Contact](client.Post(path+"/archive", nil))

	updated := testserver.Decode[api.Contact](client.Put(path, api.ContactInput{Version: archived.Version, Name: "Ada King"}))

	assert.Equal(t, archived.ArchivedAt, updated.ArchivedAt)
}

func TestGetBillingAddressPrefersBillingType(t *testing.T) {
	customer := contact.Contact{Addresses: []contact.Address{{Type: "delivery", City: "York"}, {Type: "billing", City: "Leeds"}}}

	assert.Equal(t, "Leeds", customer.GetBillingAddress().City)
}
