package masterdata_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestImportContactsNamesTheCompanyAndListsItsPerson(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importContacts(client, "First Name,Last Name,Company\nHelen,Marsh,Alder Homes\nTom,Reed,\n", nil)

	contacts := listContacts(client)
	assert.Equal(t, []string{"Alder Homes", "Helen Marsh", "Tom Reed"}, []string{contacts[0].Name, contacts[0].Persons[0].Name, contacts[1].Name})
}

func TestImportContactsReadsAGermanAddressList(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importContacts(client, "Vorname;Name;Straße;Hausnr.;PLZ;Ort;Land\nJörg;Müller;Elbweg;4a;01067;Dresden;Deutschland\n", nil)

	imported := listContacts(client)[0]
	assert.Equal(t, "Jörg Müller", imported.Name)
	assert.Equal(t, []api.ContactAddress{{Type: "billing", Street: "Elbweg 4a", Zip: "01067", City: "Dresden", Country: "DE"}}, imported.Addresses)
}

func TestImportContactsKeepsASecondPhoneAsAttribute(t *testing.T) {
	client := testserver.Start(t).SignIn()

	importContacts(client, "Name,Phone,Mobile\nAnn,011,077\nBen,,078\n", nil)

	contacts := listContacts(client)
	assert.Equal(t, []string{"011", "077", "078"}, []string{contacts[0].Phone, contacts[0].Attributes["Mobile"], contacts[1].Phone})
}

func TestImportContactsTwiceCreatesNoDuplicates(t *testing.T) {
	client := testserver.Start(t).SignIn()
	sameNameRows := "Name,City\nJohn Smith,Leeds\nJohn Smith,York\n"
	importContacts(client, sameNameRows, nil)

	report := importContacts(client, sameNameRows, nil)

	assert.Equal(t, 2, report.SkippedCount)
	assert.Len(t, listContacts(client), 2)
}

func TestImportContactsUpdatesTheContactWithTheSameNameAndEmail(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importContacts(client, "Name,Email,City,Role\nAnn,ann@example.com,Leeds,supplier\n", nil)

	importContacts(client, "Name,Email,City\nAnn,ann@example.com,York\n", updateExisting)

	updated := listContacts(client)[0]
	assert.Equal(t, []any{"York", []api.ContactRole{"supplier"}}, []any{updated.Addresses[0].City, updated.Roles})
}

func TestImportContactsUpdatesTheBillingAddress(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importContacts(client, "Name,Email,City,Address 1: type,Address 2: city,Address 2: type\nAnn,ann@example.com,Hull,delivery,Leeds,billing\n", nil)

	importContacts(client, "Name,Email,City\nAnn,ann@example.com,York\n", updateExisting)

	assert.Equal(t, []api.ContactAddress{{Type: "billing", City: "York"}, {Type: "delivery", City: "Hull"}}, listContacts(client)[0].Addresses)
}

func TestImportContactsSkipsAFootnote(t *testing.T) {
	report := importContacts(testserver.Start(t).SignIn(), "Name,Phone,City\nAnn,011,York\n\nPrinted on Monday\n", nil)

	assert.Equal(t, []api.SkippedRow{{RowNumber: 4, Message: "This row looks like a note below the table."}}, report.SkippedRows)
}

func TestImportContactsReadsTheFirstRowOfAHeaderlessFile(t *testing.T) {
	options := form{"hasHeader": "false", "mapping": `[{"field":"name"},{"field":"phone"}]`}

	report := importContacts(testserver.Start(t).SignIn(), "Ann,011\nBen,012\n", options)

	assert.Equal(t, 2, report.CreatedCount)
}

func TestImportContactsSkipsARepeatedRow(t *testing.T) {
	report := importContacts(testserver.Start(t).SignIn(), "Name,City\nAnn,York\nANN,York\n", nil)

	assert.Equal(t, []api.SkippedRow{{RowNumber: 3, Message: "This contact is already in row 2."}}, report.SkippedRows)
}

func TestImportContactsSkipsAnUpdateThatMatchesTwoContacts(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	createSameNameContacts(workspace)

	report := importContacts(workspace.Client, "Name,VAT ID\nJohn Smith,GB123\n", updateExisting)

	assert.Equal(t, []int{0, 1}, []int{report.UpdatedCount, report.SkippedCount})
}

func TestImportContactsRejectsATextWithoutATable(t *testing.T) {
	response := testserver.Start(t).SignIn().Upload("/imports/contacts", []byte("Dear Ann, thank you\n"), nil)

	response.RequireProblem(http.StatusUnprocessableEntity, "name_column_missing")
}
