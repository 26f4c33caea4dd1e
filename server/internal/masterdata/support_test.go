package masterdata_test

import (
	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type (
	fields = testrecords.Fields
	form   = map[string]string
)

var updateExisting = form{"updateExisting": "true"}

func importProducts(client *testserver.Client, content string, options form) api.CsvImportReport {
	return testserver.Decode[api.CsvImportReport](client.Upload("/imports/products", []byte(content), options))
}

func importContacts(client *testserver.Client, content string, options form) api.CsvImportReport {
	return testserver.Decode[api.CsvImportReport](client.Upload("/imports/contacts", []byte(content), options))
}

func listProducts(client *testserver.Client) []api.Product {
	return testserver.Decode[api.ProductPage](client.Get("/products")).Items
}

func listContacts(client *testserver.Client) []api.Contact {
	return testserver.Decode[api.ContactPage](client.Get("/contacts")).Items
}
