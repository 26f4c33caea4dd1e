package isolation_test

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type record = testserver.Object

const (
	positionsJSON = `"positions": [{"id": "${newID}", "kind": "item", "text": "${marker}", "qty": "1", "unit": "h", "unitPrice": "1000", "vatRate": "19"}]`
	documentJSON  = `"version": 0, "contactId": "${contact}", "siteId": "${site}", ` + positionsJSON
	addressJSON   = `{"street": "Werkstrasse 1", "zip": "10115", "city": "Berlin", "country": "DE"}`
)

// recordSources maps each record name to the request that creates one. Of a list, the first item is taken.
var recordSources = map[string]request{
	"account":           {"PUT /accounts/${newID}", `{"version": 0, "number": "${accountNumber}", "name": "${marker}", "type": "revenue"}`},
	"accountAssignment": {"PUT /account-assignments/${newID}", `{"version": 0, "role": "revenue", "vatRate": "${uniqueRate}", "accountId": "${account}"}`},
	"apiKey":            {"POST /api-keys", `{"name": "${marker}"}`},
	"bill": {"PUT /bills/${newID}", `{"version": 0, "date": "${today}", "description": "${marker}", "contactId": "${contact}", "siteId": "${site}",
		"purchaseOrderId": "${purchaseOrder}", "receiptUrls": ["/media/${media}"], "lines": [{"net": "200", "accountId": "${expenseAccount}"}]}`},
	"company": {"GET /company", ""},
	"contact": {"PUT /contacts/${newID}", `{"version": 0, "name": "${marker}", "email": "contact@example.com", "buyerReference": "991-1",
		"roles": ["customer", "supplier"], "addresses": [` + addressJSON + `]}`},
	"draft":          {"PUT /documents/${newID}", `{"type": "invoice", "date": "${pastDate}", "dueDate": "${pastDate}", ` + documentJSON + `}`},
	"expenseAccount": {"PUT /accounts/${newID}", `{"version": 0, "number": "${accountNumber}", "name": "${marker}", "type": "expense"}`},
	"invoice":        {"POST /documents/${draft}/finalize", `{"version": 1}`},
	"manualEntry": {"PUT /manual-entries/${newID}", `{"version": 0, "date": "${today}", "description": "${marker}", "lines": [
		{"accountId": "${expenseAccount}", "debit": "5", "credit": "0"}, {"accountId": "${account}", "debit": "0", "credit": "5"}]}`},
	"measurement": {"PUT /measurements/${newID}", `{"version": 0, "siteId": "${site}", "label": "${marker}", "shape": "rectangle",
		"dims": {"width": "5", "height": "3"}, "result": "15", "unit": "m2"}`},
	"note":               {"PUT /notes/${newID}", `{"version": 0, "targetType": "contact", "targetId": "${contact}", "text": "${marker}"}`},
	"numberRange":        {"GET /number-ranges", ""},
	"offer":              {"POST /documents/${offerDraft}/finalize", `{"version": 1}`},
	"offerDraft":         {"PUT /documents/${newID}", `{"type": "offer", ` + documentJSON + `}`},
	"openingReceivable":  {"POST /opening-receivables", `{"id": "${newID}", "contactId": "${contact}", "number": "OLD-${sequence}", "date": "${pastDate}", "amount": "119"}`},
	"order":              {"POST /documents/${orderDraft}/finalize", `{"version": 1}`},
	"orderDraft":         {"PUT /documents/${newID}", `{"type": "order", ` + documentJSON + `}`},
	"payment":            {"POST /payments", `{"id": "${newID}", "documentId": "${invoice}", "amount": "10"}`},
	"priceList":          {"PUT /price-lists/${newID}", `{"version": 0, "name": "${marker}", "contactIds": ["${contact}"], "entries": [{"productId": "${product}", "price": "5"}]}`},
	"product":            {"PUT /products/${newID}", `{"version": 0, "name": "${marker}", "supplierId": "${contact}", "revenueAccountId": "${account}", "imageUrls": ["/media/${media}"]}`},
	"purchaseOrder":      {"POST /documents/${purchaseOrderDraft}/finalize", `{"version": 1}`},
	"purchaseOrderDraft": {"PUT /documents/${newID}", `{"type": "purchaseOrder", ` + documentJSON + `}`},
	"sampleProject":      {"PUT /sample-projects/${newID}", `{"version": 0, "name": "${marker}", ` + positionsJSON + `}`},
	"signature":          {"POST /documents/${offer}/signatures", `{"id": "${newID}", "signerName": "${marker}", "strokes": [[[0.1, 0.1], [0.9, 0.3]]]}`},
	"site":               {"PUT /sites/${newID}", `{"version": 0, "name": "${marker}", "contactId": "${contact}"}`},
	"template":           {"PUT /templates/${newID}", `{"version": 0, "docType": "reminder", "isVariant": true, "name": "${marker} ${sequence}", "blocks": [{"type": "image", "imageUrl": "/media/${media}"}]}`},
	"tender": {"POST /imports/gaeb", uploadPrefix + `<GAEB><Award><DP>83</DP><BoQ>
		<BoQInfo><Name>${marker}</Name><BoQBkdn><Type>Item</Type><Length>1</Length></BoQBkdn></BoQInfo>
		<BoQBody><Itemlist><Item RNoPart="1"><Qty>5</Qty></Item></Itemlist></BoQBody></BoQ></Award></GAEB>`},
	"timeEntry": {"PUT /time-entries/${newID}", `{"version": 0, "date": "${today}", "start": "08:00", "end": "12:00", "activity": "${marker}", "siteId": "${site}"}`},
	"writeOff":  {"POST /write-offs", `{"id": "${newID}", "documentId": "${invoice}", "kind": "badDebt", "amount": "10"}`},
}

// recordSet creates a company's records on first use, so that no request depends on an earlier one.
type recordSet struct {
	t       *testing.T
	company *company
	byName  map[string]record
}

// company has a marker, a text that occurs in its records and in no others.
type company struct {
	*testrecords.Workspace
	marker   string
	sequence int
}

func newCompany(server *testserver.Server, marker string) *company {
	workspace := testrecords.NewWorkspace(server)
	workspace.UpdateCompany(record{
		"name": marker, "ownerName": marker, "phone": "030 123456", "taxId": "DE123456789", "iban": "DE89370400440532013000",
		"address":       record{"street": "Werkstrasse 1", "zip": "10115", "city": "Berlin", "country": "DE"},
		"chartTemplate": "skr04",
	})
	return &company{Workspace: workspace, marker: marker}
}

func (c *company) newRecordSet(t *testing.T) *recordSet {
	return &recordSet{t: t, company: c, byName: map[string]record{}}
}

func (c *company) incrementSequence() int {
	c.sequence++
	return c.sequence
}

func (s *recordSet) getRecord(name string) record {
	if s.byName[name] == nil {
		s.byName[name] = s.createRecord(name)
	}
	return s.byName[name]
}

func (s *recordSet) createRecord(name string) record {
	switch name {
	case "apiKey":
		return testserver.Decode[struct{ Key record }](s.send(recordSources[name])).Key
	case "media":
		id := uuid.NewString()
		s.uploadImage(id, 2)
		return record{"id": id}
	case "session":
		return decodeRecord(s.company.Server.SignInAs(s.company.Email).Get("/sessions"))
	case "tender":
		return record{"id": decodeRecord(s.send(recordSources[name]))["documentId"]}
	default:
		require.Contains(s.t, recordSources, name)
		return decodeRecord(s.send(recordSources[name]))
	}
}

func (s *recordSet) uploadImage(id string, size int) {
	var content bytes.Buffer
	require.NoError(s.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, size, size))))
	decodeRecord(s.company.Upload("/media", content.Bytes(), map[string]string{"id": id}))
}

func decodeRecord(response *testserver.Response) record {
	if page := testserver.Decode[struct{ Items []record }](response); len(page.Items) > 0 {
		return page.Items[0]
	}
	return testserver.Decode[record](response)
}
