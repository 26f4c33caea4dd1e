package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func getProductPath(product api.Product) string { return "/products/" + product.ID.String() }

func buildBundle(component api.Product) fields {
	return fields{"kind": "bundle", "bundleItems": []fields{{"productId": component.ID, "qtyPerUnit": "1"}}}
}

func TestPutProductStoresEveryField(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	expected := fields{
		"number": "S-1", "kind": "service", "name": "Paint a wall", "description": "Two coats",
		"techData": fields{"Sheen": "Matt"}, "buyPrice": "45.5", "buyUnit": "tub", "sellPrice": "0.0349", "sellUnit": "m²",
		"unitFactor": "12.5", "buyMin": "2", "buyMultiple": "4", "sellMin": "5", "sellMultiple": "0.5", "vatRate": "0",
		"supplierId":       workspace.Customer.ID.String(),
		"revenueAccountId": workspace.CreateAccount(nil).ID.String(),
		"imageUrls":        []any{"/media/" + uuid.NewString()},
		"discountTiers":    []any{fields{"minQty": "10", "percent": "5"}},
	}

	product := workspace.CreateProduct(expected)

	assert.Subset(t, testserver.Decode[fields](workspace.Get(getProductPath(product))), expected)
}

func TestPutProductAssignsNumberAfterHighestOne(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateProduct(fields{"number": "p-0041"})

	assert.Equal(t, "P-0042", workspace.CreateProduct(nil).Number)
}

func TestPutProductRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	otherCompany := testrecords.NewWorkspace(workspace.Server)
	paint := workspace.CreateProduct(fields{"number": "Öl-1"})
	cases := map[string]struct {
		input         fields
		expectedField string
	}{
		"blank name":                   {fields{"name": " "}, "name"},
		"number in another case":       {fields{"number": " öL-1"}, "number"},
		"negative multiple":            {fields{"sellMultiple": "-1"}, "sellMultiple"},
		"repeated tier":                {fields{"discountTiers": []fields{{"minQty": "5", "percent": "1"}, {"minQty": "5.0", "percent": "2"}}}, "discountTiers.1.minQty"},
		"components outside a bundle":  {fields{"bundleItems": buildBundle(paint)["bundleItems"]}, "bundleItems"},
		"component of another company": {buildBundle(otherCompany.CreateProduct(nil)), "bundleItems"},
		"supplier of another company":  {fields{"supplierId": otherCompany.Customer.ID}, "supplierId"},
		"account of another company":   {fields{"revenueAccountId": otherCompany.CreateAccount(nil).ID}, "revenueAccountId"},
		"account of another type":      {fields{"revenueAccountId": workspace.GetAccountsByNumber()["1100"].ID}, "revenueAccountId"},
	}
	for name, testCase := range cases {
		t.Log(name)
		workspace.PutProduct(testCase.input).RequireFieldError(testCase.expectedField)
	}
}

func TestPutProductRejectsIndirectBundleCycle(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	inner := workspace.CreateProduct(fields{"kind": "bundle"})
	outer := workspace.CreateProduct(buildBundle(workspace.CreateProduct(buildBundle(inner))))

	message := workspace.Update(getProductPath(inner), buildBundle(outer)).RequireFieldError("bundleItems")

	assert.Contains(t, message, "can't contain itself")
}

func TestDeleteProductRejectsBundleComponent(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	component := workspace.CreateProduct(nil)
	workspace.CreateProduct(buildBundle(component))

	workspace.DeleteRecord(getProductPath(component)).RequireProblem(http.StatusConflict, "record_in_use")
}

func TestBundleRestoresDeletedComponentUnderAvailableNumber(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	deleted := workspace.CreateProduct(fields{"number": "A1"})
	workspace.DeleteRecord(getProductPath(deleted)).RequireStatus(http.StatusNoContent)
	workspace.CreateProduct(fields{"number": "A1"})

	workspace.CreateProduct(buildBundle(deleted))

	assert.Equal(t, "P-0001", testserver.Decode[api.Product](workspace.Get(getProductPath(deleted))).Number)
}

func TestDraftDoesNotRestoreDeletedProduct(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	deleted := workspace.CreateProduct(nil)
	workspace.DeleteRecord(getProductPath(deleted)).RequireStatus(http.StatusNoContent)

	workspace.CreateDraft(fields{"positions": []fields{testrecords.BuildItem(fields{"productId": deleted.ID})}})

	workspace.Get(getProductPath(deleted)).RequireStatus(http.StatusNotFound)
}

func TestInvoicePostsToRevenueAccountOfDeletedProduct(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	account := workspace.CreateAccount(nil)
	deleted := workspace.CreateProduct(fields{"revenueAccountId": account.ID})
	workspace.DeleteRecord(getProductPath(deleted)).RequireStatus(http.StatusNoContent)

	workspace.CreateFinalDocument(fields{"positions": []fields{testrecords.BuildItem(fields{"productId": deleted.ID})}})

	assert.Len(t, workspace.QueryJournal("accountId="+account.ID.String()), 1)
}

func TestPutProductDoesNotRestoreDeletedSupplier(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	supplier := workspace.CreateContact(nil)
	supplierPath := "/contacts/" + supplier.ID.String()
	product := workspace.CreateProduct(fields{"supplierId": supplier.ID})
	workspace.DeleteRecord(supplierPath).RequireStatus(http.StatusNoContent)

	workspace.Update(getProductPath(product), fields{"sellPrice": "11"}).RequireStatus(http.StatusOK)

	workspace.Get(supplierPath).RequireStatus(http.StatusNotFound)
}

func TestPutProductKeepsArchivedAt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := getProductPath(workspace.CreateProduct(nil))
	workspace.Post(path+"/archive", nil).RequireStatus(http.StatusOK)

	updated := testserver.Decode[api.Product](workspace.Update(path, fields{"name": "Primer"}))

	assert.NotNil(t, updated.ArchivedAt)
}

func TestRestoreProductClearsArchivedAt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := getProductPath(workspace.CreateProduct(nil))
	workspace.Post(path+"/archive", nil).RequireStatus(http.StatusOK)

	workspace.Post(path+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, testserver.Decode[api.Product](workspace.Get(path)).ArchivedAt)
}

func TestListProductsCombinesKindWithSearchInTechnicalData(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	expected := workspace.CreateProduct(fields{"techData": fields{"Sheen": "Matt"}})
	workspace.CreateProduct(fields{"kind": "service", "name": "Matt finish"})
	workspace.CreateProduct(nil)

	page := testserver.Decode[api.ProductPage](workspace.Get("/products?kind=material&search=matt"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, expected.ID, page.Items[0].ID)
}
