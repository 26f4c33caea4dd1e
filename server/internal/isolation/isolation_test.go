// Package isolation_test checks that every operation of the contract needs a session and is closed
// to other companies.
package isolation_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/apperror"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

// markerAmount identifies the owner's data in reports that have neither texts nor IDs.
const markerAmount = "86421357"

var (
	uuidPattern      = regexp.MustCompile(`[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
	parameterPattern = regexp.MustCompile(`\$?\{\w+\}`)
)

func TestEveryOperationIsCovered(t *testing.T) {
	routes := slices.Concat(publicRoutes, companyIndependentRoutes, separatelyTestedRoutes, companyReads)
	for _, template := range listRecordRequests() {
		routes = append(routes, template.route)
	}
	queriesByRoute := map[string]string{}
	for _, route := range routes {
		route, query, _ := strings.Cut(parameterPattern.ReplaceAllString(route, "{id}"), "?")
		queriesByRoute[route] += "&" + query
	}

	for route, operation := range loadOperations(t) {
		queries, isCovered := queriesByRoute[route]
		assert.True(t, isCovered, "add %s to operations_test.go", route)
		for _, parameter := range operation.Parameters {
			if name := parameter.Value.Name; parameter.Value.In == openapi3.ParameterInQuery && strings.HasSuffix(name, "Id") {
				assert.Contains(t, queries, "&"+name+"={id}", "add %s with the parameter %s to recordRequests", route, name)
			}
		}
	}
}

func TestEveryOperationNeedsValidSession(t *testing.T) {
	server := testserver.Start(t)
	revoked := server.SignIn()
	revoked.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	for route := range loadOperations(t) {
		if slices.Contains(publicRoutes, route) {
			continue
		}
		method, path, _ := strings.Cut(strings.ReplaceAll(route, "{id}", uuid.NewString()), " ")
		for _, client := range []*testserver.Client{server.NewClient(""), revoked} {
			response := client.Send(method, path, nil)
			assert.Equal(t, http.StatusUnauthorized, response.Status, route)
			assert.Contains(t, string(response.Body), apperror.CodeUnauthenticated, route)
		}
	}
}

func TestReadsOmitOtherCompany(t *testing.T) {
	owner, outsider := startCompanies(t)
	records := createAllRecords(t, owner)
	owner.CreateFinalDocument(record{"positions": []record{testrecords.BuildItem(record{"unitPrice": markerAmount, "vatRate": "7"})}})
	feed := owner.Get("/sync/changes?limit=400").RequireStatus(http.StatusOK)
	secrets := append(listSecrets(records), uuidPattern.FindAllString(string(feed.Body), -1)...)

	for _, route := range companyReads {
		ownResponse := records.send(request{route: route}).RequireStatus(http.StatusOK)
		response := outsider.newRecordSet(t).send(request{route: route})

		assert.NotEmpty(t, findSecrets(t, ownResponse, secrets), "%s returns no recognizable data to the owner", route)
		assert.Less(t, response.Status, http.StatusInternalServerError, route)
		assert.Empty(t, findSecrets(t, response, secrets), "%s returns another company's data", route)
	}
}

func TestRecordOfOtherCompanyIsTreatedAsUnknown(t *testing.T) {
	owner, outsider := startCompanies(t)
	// Reads share linked records, so that a filter by ID has something to find.
	linkedRecords := createAllRecords(t, owner)

	for _, template := range listRecordRequests() {
		records := linkedRecords
		if !strings.HasPrefix(template.route, http.MethodGet) {
			records = owner.newRecordSet(t)
		}
		for _, name := range template.listRecordNames() {
			assertRecordIsClosed(t, template, name, records, outsider)
		}
		ownResponse := records.send(template)
		assert.Less(t, ownResponse.Status, http.StatusMultipleChoices, "%s fails for the owner: %.300s", template.route, ownResponse.Body)
	}
}

func TestUploadCannotReplaceImageOfOtherCompany(t *testing.T) {
	owner, outsider := startCompanies(t)
	mediaID := owner.newRecordSet(t).resolveVariable("media")
	expected := owner.Get("/media/" + mediaID).RequireStatus(http.StatusOK).Body

	outsider.newRecordSet(t).uploadImage(mediaID, 8)

	assert.Equal(t, expected, owner.Get("/media/"+mediaID).Body)
	assert.NotEqual(t, expected, outsider.Get("/media/"+mediaID).Body)
}

func TestImportOfOtherCompanysExportLeavesItUnchanged(t *testing.T) {
	owner, outsider := startCompanies(t)
	records := createAllRecords(t, owner)
	recordIDs := uuidPattern.FindAllString(fmt.Sprint(records.byName), -1)

	for _, collection := range []string{"contacts", "documents", "products"} {
		file := owner.Get("/exports/" + collection).RequireStatus(http.StatusOK).Body
		expected := readState(t, owner)

		outsider.Upload("/imports/"+collection, file, map[string]string{"updateExisting": "true"}).RequireStatus(http.StatusOK)

		assert.Equal(t, expected, readState(t, owner), collection)
		assert.Empty(t, findSecrets(t, outsider.Get("/"+collection), recordIDs), "imported %s refer to the other company's records", collection)
	}
}

// assertRecordIsClosed sends the request as outsider, with the owner's record for name and the outsider's own for the rest.
func assertRecordIsClosed(t *testing.T, template request, name string, ownerRecords *recordSet, outsider *company) {
	t.Helper()
	description := fmt.Sprintf("%s with another company's %s", template.route, name)
	foreignID := ownerRecords.resolveVariable(name)
	state := readState(t, ownerRecords.company)
	// A response may repeat the ID that the request contained.
	secrets := slices.DeleteFunc(listSecrets(ownerRecords), func(secret string) bool { return secret == foreignID })

	expected := outsider.newRecordSet(t).send(template.replaceRecordID(name, uuid.NewString()))
	actual := outsider.newRecordSet(t).send(template.replaceRecordID(name, foreignID))

	assert.Equal(t, expected.Status, actual.Status, "%s: status differs from that for an unknown ID", description)
	assert.Less(t, actual.Status, http.StatusInternalServerError, description)
	assert.Empty(t, findSecrets(t, actual, secrets), "%s returns that company's data", description)
	assert.Equal(t, state, readState(t, ownerRecords.company), "%s changes that company's data", description)
}

func startCompanies(t *testing.T) (owner, outsider *company) {
	t.Helper()
	server := testserver.Start(t)
	// Reports default to the current year, which must include ${pastDate}.
	server.Clock.Set(time.Date(2027, time.June, 15, 12, 0, 0, 0, time.UTC))
	return newCompany(server, "Ownermarker"), newCompany(server, "Outsider")
}

// loadOperations returns the contract's operations by route, with each path parameter written as {id}.
func loadOperations(t *testing.T) map[string]*openapi3.Operation {
	t.Helper()
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)
	operations := map[string]*openapi3.Operation{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+parameterPattern.ReplaceAllString(path, "{id}")] = operation
		}
	}
	return operations
}

func listRecordRequests() []request {
	var requests []request
	for _, name := range slices.Sorted(maps.Keys(recordSources)) {
		requests = append(requests, recordSources[name])
	}
	return append(requests, recordRequests...)
}

func createAllRecords(t *testing.T, owner *company) *recordSet {
	t.Helper()
	records := owner.newRecordSet(t)
	for _, name := range append(slices.Sorted(maps.Keys(recordSources)), "session") {
		records.getRecord(name)
	}
	return records
}

// readState returns the revision, which every write of a record advances, and the data outside the change feed.
func readState(t *testing.T, owner *company) []string {
	t.Helper()
	// The delivery of the owner's own mail is a write too.
	testserver.WaitUntil(t, "the mail queue is empty", func() bool {
		var mailCount int64
		return owner.Server.DB.Table("outgoing_mails").Count(&mailCount).Error == nil && mailCount == 0
	})
	var state []string
	require.NoError(t, owner.Server.DB.Table("company_revisions").Where("company_id = ?", owner.CompanyID).Pluck("revision", &state).Error)
	for _, path := range unsynchronizedPaths {
		state = append(state, uuidPattern.FindAllString(string(owner.Get(path).RequireStatus(http.StatusOK).Body), -1)...)
	}
	slices.Sort(state)
	return state
}

// listSecrets returns texts that occur only in the data of the records' company.
func listSecrets(records *recordSet) []string {
	ids := uuidPattern.FindAllString(fmt.Sprint(records.byName), -1)
	return append(ids, records.company.marker, markerAmount)
}

func findSecrets(t *testing.T, response *testserver.Response, secrets []string) []string {
	t.Helper()
	content := string(response.Body)
	if archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body))); err == nil {
		for _, file := range archive.File {
			fileContent, err := fs.ReadFile(archive, file.Name)
			require.NoError(t, err)
			content += string(fileContent)
		}
	}
	return slices.DeleteFunc(slices.Clone(secrets), func(secret string) bool { return !strings.Contains(content, secret) })
}
