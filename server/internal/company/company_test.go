package company_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/testserver"
)

func TestCompanyExistsFromFirstSignIn(t *testing.T) {
	client := testserver.Start(t).SignIn()

	stored := testserver.Decode[api.Company](client.Get("/company"))

	assert.Equal(t, client.CompanyID, stored.ID)
	assert.Equal(t, client.Email, stored.Email)
	assert.False(t, stored.IsSetupComplete)
}

func TestPutCompanyStoresEveryField(t *testing.T) {
	client := testserver.Start(t).SignIn()
	input := testserver.Object{
		"version": 1, "name": "Ada Paints", "tagline": "Since 1990", "ownerName": "Ada King", "taxId": "GB123456789",
		"email": "office@example.com", "phone": "0123", "website": "example.com",
		"address":  testserver.Object{"street": "1 Lane", "zip": "LS1 1AA", "city": "Leeds", "country": "GB"},
		"bankName": "Sample Bank", "iban": "GB33BUKB20201555555555", "bic": "BUKBGB22",
		"bankAccountNumber": "55555555", "bankCode": "20-20-15",
		"currency": "GBP", "locale": "de-DE", "timeZone": "Europe/London", "defaultVat": []any{"0", "5.5"},
		"taxTreatment": "exempt", "paymentTermDays": 0.0, "offerValidityDays": 10.0,
		"logoUrl":       "/media/6f1f7c1e-7c53-4a8e-9d0b-0d2f3a5b7c9e",
		"dunningLevels": []any{testserver.Object{"level": 1.0, "days": 14.0, "fee": "2.5", "templateId": nil}},
		"units":         []any{"ft²"}, "chartTemplate": "general", "lockDate": "2026-12-31", "ignoredOpeningArea": "2.5",
	}

	client.Put("/company", input).RequireStatus(http.StatusOK)

	delete(input, "version")
	assert.Subset(t, testserver.Decode[testserver.Object](client.Get("/company")), input)
}

func TestPutCompanyDefaultsOmittedSettings(t *testing.T) {
	client := testserver.Start(t).SignIn()

	stored := testserver.Decode[testserver.Object](client.Put("/company", testserver.Object{"version": 1, "name": "Ada Paints"}))

	assert.Subset(t, stored, testserver.Object{"currency": "EUR", "paymentTermDays": 14.0, "defaultVat": []any{"19", "7", "0"}})
}

func TestPutCompanyKeepsOmittedEmail(t *testing.T) {
	client := testserver.Start(t).SignIn()

	stored := testserver.Decode[api.Company](client.Put("/company", testserver.Object{"version": 1, "name": "Ada Paints"}))

	assert.Equal(t, client.Email, stored.Email)
}

func TestPutCompanyRejectsInvalidField(t *testing.T) {
	client := testserver.Start(t).SignIn()
	firstLevel := testserver.Object{"level": 1, "days": 14, "fee": "0"}
	changesByField := map[string]testserver.Object{
		"name":                  {"name": " "},
		"email":                 {"email": "office"},
		"currency":              {"currency": "EUO"},
		"timeZone":              {"timeZone": "Berlin"},
		"lockDate":              {"lockDate": "2027-03-15"},
		"defaultVat":            {"defaultVat": []any{}},
		"defaultVat.0":          {"defaultVat": []any{"101"}},
		"ignoredOpeningArea":    {"ignoredOpeningArea": "-1"},
		"dunningLevels.1.level": {"dunningLevels": []any{firstLevel, firstLevel}},
		"dunningLevels.1.days":  {"dunningLevels": []any{firstLevel, testserver.Object{"level": 2, "days": 7, "fee": "0"}}},
		"dunningLevels.0.fee":   {"dunningLevels": []any{testserver.Object{"level": 1, "days": 7, "fee": "-1"}}},
	}
	for field, changes := range changesByField {
		input := testserver.Object{"version": 1, "name": "Ada Paints"}
		maps.Copy(input, changes)

		client.Put("/company", input).RequireFieldError(field)
	}
}

func TestSaveHookRunsAtFirstSignIn(t *testing.T) {
	server := testserver.Start(t)
	createdCompanies := make(chan *company.Company, 2)
	server.App.Companies.OnSave(func(_ *changefeed.Tx, saved, previous *company.Company) error {
		if previous == nil {
			createdCompanies <- saved
		}
		return nil
	})

	server.SignInAs(server.SignIn().Email)

	assert.Len(t, createdCompanies, 1)
}

func TestSaveHookErrorRollsBackChange(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	server.App.Companies.OnSave(func(*changefeed.Tx, *company.Company, *company.Company) error {
		return apperror.NewInvalidField("currency", "The currency can't be changed.")
	})

	client.Put("/company", api.CompanyInput{Version: 1, Name: "Ada Paints"}).RequireFieldError("currency")

	assert.Empty(t, testserver.Decode[api.Company](client.Get("/company")).Name)
}

func TestGetTodayUsesCompanyTimeZone(t *testing.T) {
	berlinCompany := company.Company{TimeZone: "Europe/Berlin"}

	today := berlinCompany.GetToday(time.Date(2026, time.December, 31, 23, 30, 0, 0, time.UTC))

	assert.Equal(t, civil.NewDate(2027, time.January, 1), today)
}
