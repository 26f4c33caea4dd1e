package masterdata

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/httpapi"
)

// These targets need no database, so they reach far more inputs than those of fuzz_test.go.

func FuzzParseProducts(f *testing.F) {
	f.Add([]byte("SKU;Name;VK brutto;EK;PE;VAT;Supplier;Quantity discounts;Bundle components;Color\nA;Brush;1.234,5;2;10;19%;Harbor;10=5;;red\n;Kit;;;;;;;A=2;\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		job, err := newImportJob(ImportRequest{Content: content}, buildProductSchema, refineProductSuggestion)
		if err != nil {
			return
		}
		importer := &productImport{importJob: job, tx: &changefeed.Tx{}, owner: &company.Company{}, contactIDByName: map[string]uuid.UUID{}}
		for row := range job.table.IterateRows() {
			if product := (&productRow{Product: &catalog.Product{}}); importer.parseProduct(row, product) == nil {
				require.NotEmpty(t, product.Name)
				require.Regexp(t, `^-?\d{1,12}(\.\d{1,4})?$`, product.SellPrice.String())
			}
		}
	})
}

func FuzzParseContacts(f *testing.F) {
	f.Add([]byte("Company,First name,Role,Kunde,Street,Hausnr,Country,Person 3: name,Phone,Mobile\nAlder,' Ann',lead|kunde,1,Elbweg,4,UK,Ben,1,2\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		job, err := newImportJob(ImportRequest{Content: content}, buildContactSchema, refineContactSuggestion)
		if err != nil {
			return
		}
		importer := &contactImport{importJob: job, tx: &changefeed.Tx{}}
		for row := range job.table.IterateRows() {
			if record := (&contact.Contact{}); importer.parseContact(row, record) == nil {
				encoded, err := json.Marshal(contact.EncodeContact(record))
				require.NoError(t, err)
				require.NoError(t, httpapi.DecodeJSON(encoded, "ContactInput", &api.ContactInput{}))
			}
		}
	})
}
