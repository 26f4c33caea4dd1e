package masterdata_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"corbel/server/internal/testserver"
)

// fuzzImport relies on the test server, which checks the stored records against the contract.
func fuzzImport(f *testing.F, target string, seed string) {
	f.Add([]byte(seed))
	// The first server migrates the database, which can exceed the time limit of one input.
	testserver.Start(f)
	f.Fuzz(func(t *testing.T, content []byte) {
		client := testserver.Start(t).SignIn()
		for range 2 {
			require.Less(t, client.Upload("/imports/"+target, content, updateExisting).Status, 500)
		}
		client.Get("/" + target).RequireStatus(200)
	})
}

func FuzzImportProducts(f *testing.F) {
	fuzzImport(f, "products", "SKU;Name;Price;VAT;Supplier;Quantity discounts;Bundle components;Color\nA;Brush;1.234,5;19%;Harbor;10=5;;red\n;Kit;;;;;A=2;\n")
}

func FuzzImportContacts(f *testing.F) {
	fuzzImport(f, "contacts", "Company,First name,Role,Street,Hausnr,Country,Person 3: name,Zahlungsziel\nAlder,Ann,lead|kunde,Elbweg,4,UK,Ben,30\n")
}
