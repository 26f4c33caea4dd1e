package documentreport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
)

type fields = testrecords.Fields

func TestGetBillOfQuantitiesPrintsADraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetDocumentPath(workspace.CreateDraft(fields{"type": "offer"}))

	response := workspace.Get(path + "/bill-of-quantities").RequireStatus(http.StatusOK)

	assert.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}

func TestPrintBillOfMaterialsReturnsAPDF(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetDocumentPath(workspace.CreateFinalDocument(fields{"type": "order"}))

	response := workspace.Post(path+"/bill-of-materials", fields{"rows": []fields{{"name": "Paint", "neededQty": "25", "purchaseQty": "3"}}})

	assert.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}

func TestGetBillOfQuantitiesIsHiddenFromAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetDocumentPath(workspace.CreateDraft(nil))

	testrecords.NewWorkspace(workspace.Server).Get(path + "/bill-of-quantities").RequireStatus(http.StatusNotFound)
}
