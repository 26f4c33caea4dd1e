package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

var (
	buildItem = testrecords.BuildItem
	getPath   = testrecords.GetDocumentPath
)

func TestPutDocumentComputesTotalsAndGroupSums(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	groupID := uuid.New()

	draft := workspace.CreateDraft(fields{"positions": []fields{
		{"id": groupID, "kind": "title", "text": "Painting"},
		buildItem(fields{"parentId": groupID, "qty": "60", "unitPrice": "2", "discountPct": "10"}),
		buildItem(fields{"parentId": groupID, "unitPrice": "40", "isOptional": true}),
	}})

	assert.Equal(t, "108", draft.Positions[0].LineNet.String())
	assert.Equal(t, "40", draft.Positions[2].LineNet.String())
	assert.Equal(t, "128.52", draft.GrossTotal.String())
}

func TestPutDocumentStoresEveryPositionField(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	productID := workspace.CreateProduct(nil).ID.String()
	expected := fields{
		"id": uuid.NewString(), "parentId": nil, "sort": 0.0, "kind": "item", "text": "Wall", "description": "Two coats",
		"productId": productID, "productNumber": "B-1", "productKind": "bundle", "qty": "2", "unit": "m²", "unitPrice": "15",
		"discountPct": "0", "vatRate": "0", "isOptional": true, "isPriceManual": true, "isDiscountManual": true,
		"unitCost": "9", "unitLaborPrice": "10", "timeEntryIds": []any{workspace.CreateTimeEntry(nil).ID.String()}, "lineNet": "30",
		"itemNumber": "01.0010", "sourcePositionId": uuid.NewString(),
		"components": []any{fields{
			"productId": productID, "productNumber": "M-1", "productKind": "material", "name": "Paint", "unit": "l",
			"qtyPerUnit": "0.25", "unitPrice": "20", "unitCost": "12",
		}},
	}

	draft := workspace.CreateDraft(fields{"positions": []fields{expected}})

	assert.Equal(t, []any{expected}, testserver.Decode[fields](workspace.Get(getPath(draft)))["positions"])
}

func TestPutDocumentIgnoresComputedFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	forged := fields{"number": "INV-9999", "status": "paid", "grossTotal": "1", "paidTotal": "1", "finalizedAt": "2027-01-01T00:00:00Z"}

	draft := testserver.Decode[fields](workspace.Update(getPath(workspace.CreateDraft(nil)), forged))

	assert.Subset(t, draft, fields{"number": nil, "status": "draft", "grossTotal": "1190", "paidTotal": "0", "finalizedAt": nil})
}

func TestPutDocumentTakesDefaultsFromCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"defaultVat": []string{"20", "5"}, "timeZone": "Pacific/Honolulu"})

	draft := workspace.CreateDraft(fields{"positions": []fields{buildItem(fields{"vatRate": nil})}})

	assert.Equal(t, "1200", draft.GrossTotal.String())
	assert.Equal(t, "2027-03-14", draft.Date.String())
}

func TestPutDocumentTakesTaxTreatmentFromContact(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	builder := workspace.CreateContact(fields{"taxTreatment": "reverseCharge"})

	assert.EqualValues(t, "reverseCharge", workspace.CreateDraft(fields{"contactId": builder.ID}).TaxTreatment)
}

func TestPutDocumentAcceptsIncompleteDraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	draft := workspace.CreateDraft(fields{"contactId": nil, "fixedPrice": "100", "positions": []fields{}})

	assert.Subset(t, testserver.Decode[fields](workspace.Get(getPath(draft))), fields{"grossTotal": "0", "positions": []any{}})
}

func TestPutDocumentReplacesPositions(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(nil)

	workspace.Update(getPath(draft), fields{"positions": []fields{buildItem(fields{"text": "Ceiling"})}}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Ceiling", workspace.ReloadDocument(draft).Positions[0].Text)
}

func TestPutDocumentRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	groupID := uuid.New()
	cases := map[string]struct {
		input         fields
		expectedField string
	}{
		"parent cycle":          {fields{"positions": []fields{{"id": groupID, "parentId": groupID, "kind": "lot"}}}, "positions"},
		"unknown product":       {fields{"positions": []fields{buildItem(fields{"productId": uuid.New()})}}, "positions"},
		"amount over the limit": {fields{"positions": []fields{buildItem(fields{"qty": "999999999999", "unitPrice": "9999"})}}, "positions"},
		"negative fixed price":  {fields{"fixedPrice": "-1"}, "fixedPrice"},
		"reminder":              {fields{"type": "reminder"}, "type"},
		"offer from an invoice": {fields{"type": "offer", "sourceDocId": workspace.CreateFinalDocument(nil).ID}, "sourceDocId"},
	}
	for name, testCase := range cases {
		t.Log(name)
		workspace.PutDraft(testCase.input).RequireFieldError(testCase.expectedField)
	}
}

func TestDeleteDocumentRemovesDraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := getPath(workspace.CreateDraft(nil))

	workspace.DeleteRecord(path).RequireStatus(http.StatusNoContent)

	workspace.Get(path).RequireStatus(http.StatusNotFound)
}

func TestDeleteDocumentRejectsSourceOfAnotherDraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order := workspace.CreateDraft(fields{"type": "order"})
	workspace.CreateDraft(fields{"sourceDocId": order.ID})

	workspace.DeleteRecord(getPath(order)).RequireProblem(http.StatusConflict, "record_in_use")
}
