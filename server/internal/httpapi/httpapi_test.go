package httpapi_test

import (
	"bytes"
	"errors"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/testserver"
)

const contactPath = "/contacts/6f1f7c1e-7c53-4a8e-9d0b-0d2f3a5b7c9e"

func TestEveryOperationButSignInAndHealthNeedsSession(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)
	pathParameter := regexp.MustCompile(`\{\w+\}`)

	var publicPaths []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			if client.Send(method, pathParameter.ReplaceAllString(path, uuid.NewString()), nil).Status != http.StatusUnauthorized {
				publicPaths = append(publicPaths, path)
			}
		}
	}

	assert.ElementsMatch(t, []string{"/healthz", "/auth/request", "/auth/verify"}, publicPaths)
}

func TestOversizedBodyNamesTheLimit(t *testing.T) {
	client := testserver.Start(t).SignIn()

	problem := client.Put(contactPath, bytes.Repeat([]byte(" "), 10<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")

	assert.Contains(t, problem.Detail, "10 MB")
}

func TestMalformedJSONIsRejected(t *testing.T) {
	client := testserver.Start(t).SignIn()
	for _, body := range []string{"", `{"version": 0,`, `{"version": 0, "name": "Ada"} {}`} {
		client.Put(contactPath, []byte(body)).RequireProblem(http.StatusBadRequest, "malformed_request")
	}
}

func TestViolationNamesFieldAndConstraint(t *testing.T) {
	client := testserver.Start(t).SignIn()
	testCases := []struct {
		key             string
		value           any
		expectedField   string
		expectedMessage string
	}{
		{"name", nil, "name", "A value is required."},
		{"taxId", strings.Repeat("x", 301), "taxId", "Use at most 300 characters."},
		{"paymentTermDays", 366, "paymentTermDays", "Enter 365 or less."},
		{"units", slices.Repeat([]string{"m"}, 101), "units", "The limit is 100 entries."},
		{"taxTreatment", "none", "taxTreatment", "Choose one of: standard, reverseCharge, exempt."},
		{"lockDate", "2026-02-30", "lockDate", "Enter a valid date from 1900 on, such as 2027-03-15."},
		{"lockDate", "0000-01-01", "lockDate", "Enter a valid date from 1900 on, such as 2027-03-15."},
		{"defaultVat", []any{"19", 7}, "defaultVat.1", `Enter a percentage from "0" to "100".`},
		{"address", testserver.Object{"country": "Germany"}, "address.country", "This isn't in the expected format."},
	}
	for _, testCase := range testCases {
		input := testserver.Object{"version": 1, "name": "Ada Paints"}
		input[testCase.key] = testCase.value

		assert.Equal(t, testCase.expectedMessage, client.Put("/company", input).RequireFieldError(testCase.expectedField))
	}
}

func TestMissingRequiredFieldIsNamed(t *testing.T) {
	testserver.Start(t).SignIn().Put(contactPath, testserver.Object{"name": "Ada"}).RequireFieldError("version")
}

func TestInvalidParameterIsNamed(t *testing.T) {
	client := testserver.Start(t).SignIn()

	client.Get("/contacts?limit=501").RequireFieldError("limit")
	client.Get("/contacts?limit=many").RequireFieldError("limit")
	client.Delete(contactPath).RequireFieldError("version")
}

func TestMalformedIDIsRejected(t *testing.T) {
	testserver.Start(t).SignIn().Get("/contacts/42").RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestNullCharacterInBodyIsRejected(t *testing.T) {
	client := testserver.Start(t).SignIn()
	input := api.ContactInput{Name: "Ada", Persons: []api.Person{{Name: "A\x00da"}}}

	client.Put(contactPath, input).RequireFieldError("persons.0.name")
}

func TestNullCharacterInQueryIsRejected(t *testing.T) {
	testserver.Start(t).SignIn().Get("/contacts?search=a%00").RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

func TestTextThatSpellsNullEscapeIsStored(t *testing.T) {
	client := testserver.Start(t).SignIn()

	assert.Equal(t, `\u0000`, testserver.Decode[api.Contact](client.Put(contactPath, api.ContactInput{Name: `\u0000`})).Name)
}

func TestDifferentlyCasedKeyCannotReplaceValidatedValue(t *testing.T) {
	client := testserver.Start(t).SignIn()
	body := `{"version": 0, "name": "Ada", "NAME": "` + strings.Repeat("x", 500) + `", "Roles": ["owner"]}`

	stored := testserver.Decode[api.Contact](client.Put(contactPath, []byte(body)))

	assert.Equal(t, "Ada", stored.Name)
	assert.Empty(t, stored.Roles)
}

func TestInternalFailureHidesItsCause(t *testing.T) {
	hookByName := map[string]company.SaveHook{
		"error": func(*changefeed.Tx, *company.Company, *company.Company) error { return errors.New("internal cause") },
		"panic": func(*changefeed.Tx, *company.Company, *company.Company) error { panic("internal cause") },
	}
	for name, hook := range hookByName {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t)
			client := server.SignIn()
			server.App.Companies.OnSave(hook)

			response := client.Put("/company", api.CompanyInput{Version: 1, Name: "Ada Paints"})

			response.RequireProblem(http.StatusInternalServerError, "internal_error")
			assert.NotContains(t, string(response.Body), "internal cause")
		})
	}
}

func TestUnknownRouteIsProblem(t *testing.T) {
	testserver.Start(t).NewClient("").Get("/unknown").RequireProblem(http.StatusNotFound, "unknown_route")
}

func TestResponseCarriesRequestID(t *testing.T) {
	response := testserver.Start(t).NewClient("").Get("/healthz").RequireStatus(http.StatusOK)

	assert.NoError(t, uuid.Validate(response.Header.Get("X-Request-Id")))
}
