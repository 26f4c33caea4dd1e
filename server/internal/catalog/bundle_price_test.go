package catalog_test

import (
	"cmp"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testcases"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type bundleCase struct {
	Name     string
	Products []struct {
		Key, SellPrice, BuyPrice, UnitFactor string
		Components                           map[string]string
	}
	Expected struct{ UnitPrice, UnitCost string }
}

func createCaseProducts(workspace *testrecords.Workspace, testCase bundleCase) map[string]api.Product {
	productByKey := map[string]api.Product{}
	for _, product := range testCase.Products {
		input := fields{"sellPrice": product.SellPrice, "buyPrice": product.BuyPrice, "unitFactor": cmp.Or(product.UnitFactor, "1")}
		if product.Components != nil {
			var items []fields
			for key, qtyPerUnit := range product.Components {
				items = append(items, fields{"productId": productByKey[key].ID, "qtyPerUnit": qtyPerUnit})
			}
			input = fields{"kind": "bundle", "bundleItems": items}
		}
		productByKey[product.Key] = workspace.CreateProduct(input)
	}
	return productByKey
}

func TestPutProductPricesBundleAsInSharedCases(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	cases := testcases.Read[bundleCase](t, "bundles.json")

	for _, testCase := range cases {
		bundle := createCaseProducts(workspace, testCase)["bundle"]

		assert.Equal(t, testCase.Expected.UnitPrice, bundle.SellPrice.String(), testCase.Name)
		assert.Equal(t, testCase.Expected.UnitCost, bundle.BuyPrice.String(), testCase.Name)
	}
}

func TestPutProductStoresComponents(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	expected := []any{fields{"productId": workspace.CreateProduct(nil).ID.String(), "qtyPerUnit": "0.25"}}

	bundle := workspace.CreateProduct(fields{"kind": "bundle", "bundleItems": expected})

	assert.Equal(t, expected, testserver.Decode[fields](workspace.Get(getProductPath(bundle)))["bundleItems"])
}

func TestPutProductRepricesEnclosingBundles(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	component := workspace.CreateProduct(fields{"sellPrice": "10"})
	outer := workspace.CreateProduct(buildBundle(workspace.CreateProduct(buildBundle(component))))

	workspace.Update(getProductPath(component), fields{"sellPrice": "12"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "12", testserver.Decode[api.Product](workspace.Get(getProductPath(outer))).SellPrice.String())
}

func TestRepricingKeepsBundleVersion(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	component := workspace.CreateProduct(nil)
	bundle := workspace.CreateProduct(buildBundle(component))

	workspace.Update(getProductPath(component), fields{"buyPrice": "3"}).RequireStatus(http.StatusOK)

	assert.Equal(t, bundle.Version, testserver.Decode[api.Product](workspace.Get(getProductPath(bundle))).Version)
}

func TestPutProductRejectsBundlePriceBeyondDecimalRange(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	component := workspace.CreateProduct(fields{"sellPrice": "999999999999"})

	workspace.PutProduct(fields{"kind": "bundle", "bundleItems": []fields{{"productId": component.ID, "qtyPerUnit": "2"}}}).
		RequireFieldError("sellPrice")
}
