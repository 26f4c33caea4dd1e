package masterdata_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/testrecords"
)

func exportCSV(workspace *testrecords.Workspace, target string) string {
	return string(workspace.Get("/exports/" + target).RequireStatus(200).Body)
}

func createCatalog(workspace *testrecords.Workspace) {
	paint := workspace.CreateProduct(fields{
		"number": "007", "name": "=Paint; \"matt\"", "description": "Two\nlines", "sellPrice": "1.125", "sellUnit": "l", "vatRate": "19",
		"unitFactor": "15", "buyUnit": "tub", "supplierId": workspace.Customer.ID, "revenueAccountId": workspace.CreateAccount(nil).ID,
		"techData": fields{"Name": "-5 °C"}, "discountTiers": []fields{{"minQty": "10", "percent": "2.5"}},
	})
	bundle := workspace.CreateProduct(fields{"name": "(Kit)", "kind": "bundle", "bundleItems": []fields{{"productId": paint.ID, "qtyPerUnit": "8"}}})
	workspace.Post("/products/"+bundle.ID.String()+"/archive", nil)
}

func TestProductExportImportsIntoAnotherCompanyUnchanged(t *testing.T) {
	for _, locale := range []string{"en-US", "de-DE"} {
		t.Run(locale, func(t *testing.T) {
			source := testrecords.StartWorkspace(t)
			target := testrecords.NewWorkspace(source.Server)
			source.UpdateCompany(fields{"locale": locale})
			target.UpdateCompany(fields{"locale": locale})
			target.CreateAccount(nil)
			createCatalog(source)

			report := importProducts(target.Client, exportCSV(source, "products"), nil)

			require.Equal(t, 2, report.CreatedCount, report.SkippedRows)
			assert.Equal(t, exportCSV(source, "products"), exportCSV(target, "products"))
		})
	}
}

func TestUpdatingFromAnExportChangesNoProduct(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	createCatalog(workspace)
	expected := listProducts(workspace.Client)

	report := importProducts(workspace.Client, exportCSV(workspace, "products"), updateExisting)

	require.Equal(t, 2, report.UpdatedCount)
	assert.Equal(t, expected, listProducts(workspace.Client))
}

func TestProductExportPairsTechnicalDataWithManyKeys(t *testing.T) {
	source := testrecords.StartWorkspace(t)
	for _, name := range []string{"Brush", "Tape"} {
		techData := fields{}
		for index := range 101 {
			techData[fmt.Sprint(name, index)] = "x"
		}
		source.CreateProduct(fields{"name": name, "techData": techData})
	}
	target, content := source.Server.SignIn(), exportCSV(source, "products")

	importProducts(target, content, nil)

	assert.Contains(t, content, "Attribute 101 name")
	assert.Equal(t, listProducts(source.Client)[1].TechData, listProducts(target)[1].TechData)
}

func TestContactExportImportsIntoAnotherCompanyUnchanged(t *testing.T) {
	source := testrecords.StartWorkspace(t)
	expected := source.CreateContact(fields{
		"name": "Alder Homes", "roles": []string{"supplier", "customer"}, "email": "office@alder.example", "phone": "+44 113 496 0000",
		"persons":   []fields{{"name": "Ann"}, {"name": "Ben", "phone": "0113"}, {"email": "cy@alder.example"}},
		"addresses": []fields{{"type": "delivery", "city": "York"}, {"type": "billing", "street": "1 Mill Lane", "zip": "01067", "country": "GB"}},
		"vatId":     "GB123", "buyerReference": "04011000-1", "paymentTermDays": 0, "taxTreatment": "reverseCharge", "attributes": fields{"Gate": "@1234"},
	})
	target := source.Server.SignIn()

	importContacts(target, exportCSV(source, "contacts"), nil)

	actual := listContacts(target)[0]
	actual.ID, actual.CompanyID, actual.CreatedAt, actual.UpdatedAt = expected.ID, expected.CompanyID, expected.CreatedAt, expected.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestExportEscapesFormulas(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateContact(fields{"name": "=1+1"})

	assert.Contains(t, exportCSV(workspace, "contacts"), "\n'=1+1")
}

func TestExportKeepsTheSpacesAroundAText(t *testing.T) {
	source := testrecords.StartWorkspace(t)
	expected := source.CreateProduct(fields{"description": "  - two coats\n", "techData": fields{"Color ": " red", "Note": "' quoted '"}})
	target := source.Server.SignIn()

	importProducts(target, exportCSV(source, "products"), nil)

	actual := listProducts(target)[0]
	assert.Equal(t, []any{expected.Description, expected.TechData}, []any{actual.Description, actual.TechData})
}

func createSameNameContacts(workspace *testrecords.Workspace) {
	for _, flat := range []string{"Ground floor", "Attic"} {
		workspace.CreateContact(fields{"name": "John Smith", "attributes": fields{"Flat": flat}})
	}
}

func TestContactExportImportsEachOfTwoSameNameContacts(t *testing.T) {
	source := testrecords.StartWorkspace(t)
	createSameNameContacts(source)

	report := importContacts(source.Server.SignIn(), exportCSV(source, "contacts"), nil)

	assert.Len(t, listContacts(source.Client), report.CreatedCount)
}

func TestUpdatingFromAnExportChangesNoSameNameContact(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	createSameNameContacts(workspace)
	expected := listContacts(workspace.Client)

	report := importContacts(workspace.Client, exportCSV(workspace, "contacts"), updateExisting)

	require.Empty(t, report.SkippedRows)
	assert.Equal(t, expected, listContacts(workspace.Client))
}
