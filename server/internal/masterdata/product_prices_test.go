package masterdata_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestImportProductsConvertsGrossPrices(t *testing.T) {
	server := testserver.Start(t)

	for name, content := range map[string]string{
		"at the default rate":     "Name,Price (incl. VAT)\nBrush,2.38\n",
		"at the rate of the row":  "Bezeichnung;VK brutto (€);MwSt\nBuch;2,14;7\n",
		"with a price quantity":   "Name,Gross price,Price per\nScrew,238,100\n",
		"unless a net one is set": "Name,Gross price,Net price\nBrush,9,2\n",
	} {
		client := server.SignIn()

		importProducts(client, content, nil)

		assert.Equal(t, "2", listProducts(client)[0].SellPrice.String(), name)
	}
}

func TestImportProductsKeepsTheGrossPriceOfAnExemptCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"taxTreatment": "exempt"})

	importProducts(workspace.Client, "Name,EK brutto\nBrush,2.38\n", nil)

	assert.Equal(t, "2.38", listProducts(workspace.Client)[0].BuyPrice.String())
}

func TestImportProductsRejectsAnUnrecognizedPriceColumn(t *testing.T) {
	client := testserver.Start(t).SignIn()

	for _, content := range []string{
		"SKU,Name,Bruttopreis\nA,Brush,3\n",
		"SKU,Name,Price (per 100)\nA,Screw,3\n",
		"SKU,Name,Price (cents)\nA,Brush,300\n",
		"SKU,Name,Each\nA,Brush,2.50\n",
		"SKU,Name,2027\nA,Brush,£3\n",
	} {
		client.Upload("/imports/products", []byte(content), nil).RequireProblem(http.StatusUnprocessableEntity, "price_column_unknown")
	}
}

func TestImportProductsAcceptsAMappingThatIgnoresThePrice(t *testing.T) {
	options := form{"mapping": `[{"field":"name"},{"field":"ignore"}]`}

	report := importProducts(testserver.Start(t).SignIn(), "Name,Bruttopreis\nBrush,3\n", options)

	assert.Equal(t, 1, report.CreatedCount)
}

func TestImportProductsAcceptsAFileWithOnlyTechnicalData(t *testing.T) {
	report := importProducts(testserver.Start(t).SignIn(), "SKU,Name,Weight (kg)\nA,Brush,0.25\n", nil)

	assert.Equal(t, 1, report.CreatedCount)
}

func TestImportProductsCountsNewProductsWithoutASalesPrice(t *testing.T) {
	report := importProducts(testserver.Start(t).SignIn(), "Name,Price\nBrush,2\nTape,\n", nil)

	assert.Equal(t, 1, report.UnpricedCount)
}

func TestImportProductsTellsPricesApartByTheirNotes(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, "Bezeichnung;Preis (EK);Preis (VK)\nPinsel;2;3\n", nil)

	product := listProducts(client)[0]
	assert.Equal(t, []string{"2", "3"}, []string{product.BuyPrice.String(), product.SellPrice.String()})
}
