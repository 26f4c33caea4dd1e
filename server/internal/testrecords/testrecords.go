// Package testrecords builds and reads records through the API, for the tests of any feature.
package testrecords

import (
	"fmt"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

// Fields are the JSON fields of a request. The ones passed to a builder replace its defaults.
type Fields = testserver.Object

// Workspace is the client of a company that has completed its setup.
type Workspace struct {
	*testserver.Client
	Server *testserver.Server
	// Customer is the default contact of documents.
	Customer api.Contact
}

// StartWorkspace starts a server and returns a workspace on it.
func StartWorkspace(tb testing.TB) *Workspace {
	tb.Helper()
	return NewWorkspace(testserver.Start(tb))
}

// NewWorkspace signs up a company on server.
func NewWorkspace(server *testserver.Server) *Workspace {
	workspace := &Workspace{Client: server.SignIn(), Server: server}
	workspace.UpdateCompany(Fields{"name": "Northfield Painting", "email": "office@northfield.example"})
	workspace.Customer = workspace.CreateContact(nil)
	return workspace
}

// Update reads the record at path and puts it back with changes.
func (w *Workspace) Update(path string, changes Fields) *testserver.Response {
	return w.Put(path, mergeFields(testserver.Decode[Fields](w.Get(path)), changes))
}

// UpdateCompany changes the company and requires success.
func (w *Workspace) UpdateCompany(changes Fields) {
	w.Update("/company", changes).RequireStatus(http.StatusOK)
}

// DeleteRecord deletes the record at path in its current version.
func (w *Workspace) DeleteRecord(path string) *testserver.Response {
	return w.Delete(fmt.Sprintf("%s?version=%v", path, testserver.Decode[Fields](w.Get(path))["version"]))
}

// CreateContact stores a contact.
func (w *Workspace) CreateContact(fields Fields) api.Contact {
	return testserver.Decode[api.Contact](w.putNew("/contacts", Fields{"name": "Mill Lane Estates"}, fields))
}

// PutAccount requests a new revenue account.
func (w *Workspace) PutAccount(fields Fields) *testserver.Response {
	return w.putNew("/accounts", Fields{"number": "4050", "name": "Scaffold hire", "type": "revenue"}, fields)
}

// CreateAccount stores a revenue account.
func (w *Workspace) CreateAccount(fields Fields) api.Account {
	return testserver.Decode[api.Account](w.PutAccount(fields))
}

// PutProduct requests a new product.
func (w *Workspace) PutProduct(fields Fields) *testserver.Response {
	return w.putNew("/products", Fields{"name": "Wall paint"}, fields)
}

// CreateProduct stores a product.
func (w *Workspace) CreateProduct(fields Fields) api.Product {
	return testserver.Decode[api.Product](w.PutProduct(fields))
}

// BuildItem returns a position of 1,000.00 net at 19%.
func BuildItem(fields Fields) Fields {
	defaults := Fields{"id": uuid.New(), "kind": "item", "text": "Walls, two coats", "qty": "1", "unitPrice": "1000", "vatRate": "19"}
	return mergeFields(defaults, fields)
}

// PutDraft requests a new draft, by default an invoice of 1,190.00 for Customer.
func (w *Workspace) PutDraft(fields Fields) *testserver.Response {
	defaults := Fields{"type": "invoice", "contactId": w.Customer.ID, "positions": []Fields{BuildItem(nil)}}
	return w.putNew("/documents", defaults, fields)
}

// CreateDraft stores a draft with the defaults of PutDraft.
func (w *Workspace) CreateDraft(fields Fields) api.Document {
	return testserver.Decode[api.Document](w.PutDraft(fields))
}

// Finalize requests that draft is finalized.
func (w *Workspace) Finalize(draft api.Document) *testserver.Response {
	return w.Post(GetDocumentPath(draft)+"/finalize", Fields{"version": draft.Version})
}

// CreateFinalDocument stores a draft with the defaults of PutDraft and finalizes it.
func (w *Workspace) CreateFinalDocument(fields Fields) api.Document {
	return testserver.Decode[api.Document](w.Finalize(w.CreateDraft(fields)))
}

// ReloadDocument returns document as it is stored now.
func (w *Workspace) ReloadDocument(document api.Document) api.Document {
	return testserver.Decode[api.Document](w.Get(GetDocumentPath(document)))
}

// GetDocumentPath returns the URL path of document.
func GetDocumentPath(document api.Document) string { return "/documents/" + document.ID.String() }

// PostPayment requests a payment, by default of the gross total of invoice.
func (w *Workspace) PostPayment(invoice api.Document, fields Fields) *testserver.Response {
	return w.Post("/payments", mergeFields(Fields{"id": uuid.New(), "documentId": invoice.ID, "amount": invoice.GrossTotal}, fields))
}

// CreatePayment stores a payment with the defaults of PostPayment.
func (w *Workspace) CreatePayment(invoice api.Document, fields Fields) api.Payment {
	return testserver.Decode[api.Payment](w.PostPayment(invoice, fields))
}

// GetAccountsByNumber returns the chart of accounts.
func (w *Workspace) GetAccountsByNumber() map[string]api.Account {
	accounts := map[string]api.Account{}
	for _, account := range testserver.Decode[api.AccountPage](w.Get("/accounts?limit=500")).Items {
		accounts[account.Number] = account
	}
	return accounts
}

// ListJournalEntries returns the entries of document, newest first.
func (w *Workspace) ListJournalEntries(document api.Document) []api.JournalEntry {
	return testserver.Decode[api.JournalEntryPage](w.Get("/journal-entries?documentId=" + document.ID.String())).Items
}

// FormatLatestEntry returns the lines of the newest entry of document, such as "1100 debit 1190.00".
func (w *Workspace) FormatLatestEntry(document api.Document) []string {
	numbersByID := map[uuid.UUID]string{}
	for number, account := range w.GetAccountsByNumber() {
		numbersByID[account.ID] = number
	}
	var formatted []string
	for _, line := range w.ListJournalEntries(document)[0].Lines {
		side, amount := "debit", line.Debit
		if amount.IsZero() {
			side, amount = "credit", line.Credit
		}
		formatted = append(formatted, fmt.Sprintf("%s %s %s", numbersByID[line.AccountID], side, amount.StringFixed(2)))
	}
	return formatted
}

func (w *Workspace) putNew(collectionPath string, defaults, fields Fields) *testserver.Response {
	defaults["version"] = 0
	return w.Put(collectionPath+"/"+uuid.NewString(), mergeFields(defaults, fields))
}

func mergeFields(defaults, fields Fields) Fields {
	maps.Copy(defaults, fields)
	return defaults
}
