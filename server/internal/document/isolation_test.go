package document_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestDocumentIsHiddenFromOtherCompany(t *testing.T) {
	owner := testrecords.StartWorkspace(t)
	otherCompany := testrecords.NewWorkspace(owner.Server)
	invoice := owner.CreateFinalDocument(nil)
	path := getPath(invoice)

	responses := map[string]*testserver.Response{
		"get":      otherCompany.Get(path),
		"put":      otherCompany.Put(path, fields{"version": invoice.Version, "type": "invoice"}),
		"delete":   otherCompany.Delete(fmt.Sprintf("%s?version=%d", path, invoice.Version)),
		"finalize": otherCompany.Finalize(invoice),
		"archive":  otherCompany.Post(path+"/archive", nil),
		"pdf":      otherCompany.Get(path + "/pdf"),
		"preview":  otherCompany.Post("/previews", fields{"documentId": invoice.ID}),
		"send":     sendDocument(otherCompany, invoice),
		"payment":  otherCompany.PostPayment(invoice, nil),
	}

	for operation, response := range responses {
		assert.Equal(t, http.StatusNotFound, response.Status, operation)
	}
}

func TestListsExcludeRecordsOfOtherCompany(t *testing.T) {
	owner := testrecords.StartWorkspace(t)
	owner.CreateProduct(nil)
	owner.CreatePayment(owner.CreateFinalDocument(nil), nil)
	otherCompany := testrecords.NewWorkspace(owner.Server)

	for _, path := range []string{"/documents", "/products", "/payments", "/journal-entries"} {
		assert.Empty(t, testserver.Decode[fields](otherCompany.Get(path))["items"], path)
	}
}

func TestDraftAndPreviewRejectReferencesToOtherCompany(t *testing.T) {
	owner := testrecords.StartWorkspace(t)
	otherCompany := testrecords.NewWorkspace(owner.Server)
	references := fields{"contactId": owner.Customer.ID, "sourceDocId": owner.CreateFinalDocument(fields{"type": "order"}).ID}

	for field, id := range references {
		otherCompany.PutDraft(fields{field: id}).RequireFieldError(field)
		otherCompany.Post("/previews", fields{"document": fields{"version": 0, "type": "invoice", field: id}}).RequireFieldError(field)
	}
}
