package masterdata_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

const ambiguousFile = "Name;Price\nSprayer;1,234\n"

func TestImportProductsReadsAGermanPriceList(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, "Preisliste 2027\n\nArt.-Nr.;Bezeichnung;Preis (€);ME;MwSt;Farbton\n007;Wandfarbe;1.234,50 €;l;19 %;weiß\n", nil)

	product := listProducts(client)[0]
	actual := []string{product.Number, product.Name, product.SellPrice.String(), product.SellUnit, product.VatRate.String(), product.TechData["Farbton"]}
	assert.Equal(t, []string{"007", "Wandfarbe", "1234.5", "l", "19", "weiß"}, actual)
}

func TestImportProductsListsBadRowsAndImportsTheRest(t *testing.T) {
	client := testserver.Start(t).SignIn()

	report := importProducts(client, "SKU,Name,Price,VAT\nA,Brush,2,\nB,,3,\nC,Tape,ask,\na,Roller,4,\nD,Sand,1,0.19\nTotal,,10,\n", nil)

	assert.Equal(t, []api.SkippedRow{
		{RowNumber: 3, Message: "The name is missing."},
		{RowNumber: 4, Message: "“ask” in the column “Price” isn't a number."},
		{RowNumber: 5, Message: "The number “a” is already used in row 2."},
		{RowNumber: 6, Message: "“0.19” in the column “VAT” can mean 0.19% or 19%. Write it with a percent sign."},
		{RowNumber: 7, Message: "This row looks like a total."},
	}, report.SkippedRows)
	assert.Len(t, listProducts(client), 1)
}

func TestImportProductsKeepsExistingNumbersByDefault(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importProducts(client, "SKU,Name,Price\nA,Brush,2\n", nil)

	report := importProducts(client, "SKU,Name,Price\nA,Brush,3\n", nil)

	assert.Equal(t, 1, report.SkippedCount)
	assert.Equal(t, "2", listProducts(client)[0].SellPrice.String())
}

func TestImportProductsUpdatesOnlyMappedColumns(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importProducts(client, "SKU,Name,Price,Cost,Width\nA,Brush,2,1,50 mm\n", nil)

	importProducts(client, "SKU,Price,Color\nA,3,red\n", updateExisting)

	product := listProducts(client)[0]
	assert.Equal(t, []any{"Brush", "3", "1", 2}, []any{product.Name, product.SellPrice.String(), product.BuyPrice.String(), product.Version})
	assert.Equal(t, api.TextMap{"Width": "50 mm", "Color": "red"}, product.TechData)
}

func TestImportProductsRepricesBundles(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importProducts(client, "SKU,Name,Price,Bundle components\nK,Kit,,A=2\nA,Brush,2,\n", nil)

	importProducts(client, "SKU,Price\nA,3\n", updateExisting)

	assert.Equal(t, "6", listProducts(client)[1].SellPrice.String())
}

func TestImportProductsSkipsCyclicBundles(t *testing.T) {
	report := importProducts(testserver.Start(t).SignIn(), "SKU,Name,Bundle components\nA,One,B=1\nB,Two,A=1\n", nil)

	assert.Equal(t, []int{0, 2}, []int{report.CreatedCount, report.SkippedCount})
}

func TestImportProductsAssignsNumbersThatTheFileDoesNotUse(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, "SKU,Name\n,Brush\nP-0001,Tape\n", nil)

	assert.Equal(t, "P-0002", listProducts(client)[0].Number)
}

func TestImportProductsMatchesRowsWithoutNumberByName(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importProducts(client, "Name,Price\nBrush,2\n", nil)

	importProducts(client, "Name,Price\nBrush,2\n", nil)

	assert.Len(t, listProducts(client), 1)
}

func TestImportProductsRejectsAnAmbiguousColumn(t *testing.T) {
	client := testserver.Start(t).SignIn()

	problem := client.Upload("/imports/products", []byte(ambiguousFile), nil).RequireProblem(http.StatusUnprocessableEntity, "ambiguous_column")

	assert.Contains(t, problem.Detail, "“1,234” in row 2 of the column “Price”")
	assert.Empty(t, listProducts(client))
}

func TestImportProductsUsesTheChosenDecimalSeparator(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, ambiguousFile, form{"mapping": `[{"field":"name"},{"field":"sellPrice","decimalSeparator":","}]`})

	assert.Equal(t, "1.234", listProducts(client)[0].SellPrice.String())
}

func TestImportProductsInfersTheSeparatorFromOtherRows(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, ambiguousFile+"Tape;2.50\n", nil)

	assert.Equal(t, "1234", listProducts(client)[0].SellPrice.String())
}

func TestImportProductsKeepsUnknownPricesOutOfTechnicalData(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, "SKU,Name,Price,Trade price,Trade discount\nA,Brush,2,1.40,30\n", nil)

	assert.Empty(t, listProducts(client)[0].TechData)
}

func TestImportProductsKeepsPhotosOnUpdate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	stored := workspace.CreateProduct(fields{"number": "A", "imageUrls": []string{"/media/" + uuid.NewString()}})

	importProducts(workspace.Client, "SKU,Price\nA,31\n", updateExisting)

	updated := listProducts(workspace.Client)[0]
	assert.Equal(t, []any{"31", stored.ImageUrls}, []any{updated.SellPrice.String(), updated.ImageUrls})
}

func TestImportProductsDividesPricesByTheirQuantity(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, "Bezeichnung;Preis;Preiseinheit\nSchraube;4,90;100\n", nil)

	assert.Equal(t, "0.049", listProducts(client)[0].SellPrice.String())
}

func TestImportProductsKeepsColumnsWithTheSameHeader(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importProducts(client, "SKU,Name,Color,Color\nA,Brush,red,blue\n", nil)

	assert.Equal(t, api.TextMap{"Color": "red", "Color (2)": "blue"}, listProducts(client)[0].TechData)
}

func TestDescriptionNamesOnlyNewProducts(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importProducts(client, "SKU,Name\nA,Brush\n", nil)

	importProducts(client, "SKU,Description\nA,Natural bristle\nB,Tape\n", updateExisting)

	products := listProducts(client)
	assert.Equal(t, []string{"Brush", "Natural bristle", "Tape"}, []string{products[0].Name, products[0].Description, products[1].Name})
}

func TestImportProductsWritesSeveralBatches(t *testing.T) {
	const rowCount = 4001
	client := testserver.Start(t).SignIn()
	buildFile := func(price int) string {
		rows := []string{"SKU,Name,Price,Supplier"}
		for index := range rowCount {
			rows = append(rows, fmt.Sprintf("A%d,Brush,%d,Supplier %d", index, price, index/1500))
		}
		return strings.Join(rows, "\n")
	}
	importProducts(client, buildFile(2), nil)

	importProducts(client, buildFile(3), updateExisting)

	assert.Equal(t, rowCount, strings.Count(string(client.Get("/exports/products").Body), ",material,,3,"))
}

func TestImportProductsStoresNothingIfMiddleBatchFails(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	require.NoError(t, server.DB.Exec("ALTER TABLE products ADD CONSTRAINT injected_fault CHECK (number <> 'FAULT-2500') NOT VALID").Error)
	defer func() {
		require.NoError(t, server.DB.Exec("ALTER TABLE products DROP CONSTRAINT injected_fault").Error)
	}()
	rows := []string{"SKU,Name,Supplier"}
	for index := range 4001 {
		rows = append(rows, fmt.Sprintf("FAULT-%d,Brush,Harbor Supply", index))
	}

	client.Upload("/imports/products", []byte(strings.Join(rows, "\n")), nil).RequireStatus(http.StatusInternalServerError)

	assert.Empty(t, listProducts(client))
	assert.Empty(t, listContacts(client))
}

func TestDryRunReportsWithoutWriting(t *testing.T) {
	client := testserver.Start(t).SignIn()

	report := importProducts(client, "Name,Supplier\nBrush,Harbor Supply\n", form{"dryRun": "true"})

	require.Equal(t, []int{1, 1}, []int{report.CreatedCount, report.CreatedSupplierCount})
	assert.Empty(t, listProducts(client))
	assert.Empty(t, listContacts(client))
}

func TestImportRejectsInvalidMappings(t *testing.T) {
	client := testserver.Start(t).SignIn()

	for _, mapping := range []string{`{}`, `[{"field":"name"}]`, `[{"field":"name"},{"field":"name"}]`, `[{"field":"name"},{"field":"weight"}]`} {
		client.Upload("/imports/products", []byte("Name,Price\nBrush,2\n"), form{"mapping": mapping}).RequireFieldError("mapping")
	}
}
