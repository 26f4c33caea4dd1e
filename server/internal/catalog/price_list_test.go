package catalog_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func buildPriceListPath() string { return "/price-lists/" + uuid.NewString() }

func buildPriceList(overrides fields) fields {
	input := fields{"version": 0, "name": "Trade"}
	maps.Copy(input, overrides)
	return input
}

func buildEntry(product api.Product) fields {
	return fields{"productId": product.ID.String(), "price": "7.25"}
}

func TestPutPriceListStoresEveryField(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := buildPriceListPath()
	expected := fields{
		"name":       "Landlords",
		"contactIds": []any{workspace.Customer.ID.String()},
		"entries":    []any{buildEntry(workspace.CreateProduct(nil))},
	}

	workspace.Put(path, buildPriceList(expected)).RequireStatus(http.StatusOK)

	assert.Subset(t, testserver.Decode[fields](workspace.Get(path)), expected)
}

func TestPutPriceListRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	otherCompany := testrecords.NewWorkspace(workspace.Server)
	entry := buildEntry(workspace.CreateProduct(nil))
	cases := map[string]struct {
		input         fields
		expectedField string
	}{
		"blank name":                 {fields{"name": " "}, "name"},
		"repeated product":           {fields{"entries": []fields{entry, entry}}, "entries.1.productId"},
		"product of another company": {fields{"entries": []fields{buildEntry(otherCompany.CreateProduct(nil))}}, "entries"},
		"contact of another company": {fields{"contactIds": []any{otherCompany.Customer.ID}}, "contactIds"},
	}
	for name, testCase := range cases {
		t.Log(name)
		workspace.Put(buildPriceListPath(), buildPriceList(testCase.input)).RequireFieldError(testCase.expectedField)
	}
}

func TestPutPriceListKeepsListedProductDeleted(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	product, path := workspace.CreateProduct(nil), buildPriceListPath()
	workspace.Put(path, buildPriceList(fields{"entries": []fields{buildEntry(product)}})).RequireStatus(http.StatusOK)
	workspace.DeleteRecord(getProductPath(product)).RequireStatus(http.StatusNoContent)

	workspace.Update(path, fields{"name": "Landlords"}).RequireStatus(http.StatusOK)

	workspace.Get(getProductPath(product)).RequireStatus(http.StatusNotFound)
}

func TestListPriceListsOmitsOtherCompanies(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	testrecords.NewWorkspace(workspace.Server).Put(buildPriceListPath(), buildPriceList(nil)).RequireStatus(http.StatusOK)

	assert.Empty(t, testserver.Decode[api.PriceListPage](workspace.Get("/price-lists")).Items)
}

func TestDeletePriceListRemovesIt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := buildPriceListPath()
	workspace.Put(path, buildPriceList(nil)).RequireStatus(http.StatusOK)

	workspace.DeleteRecord(path).RequireStatus(http.StatusNoContent)

	workspace.Get(path).RequireStatus(http.StatusNotFound)
}
