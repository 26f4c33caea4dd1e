package fields

import (
	"cmp"
	"slices"
	"strings"

	"corbel/server/internal/plaintext"
	"corbel/server/internal/printable"
)

// cityFirstCountries write the postal code after the city.
var cityFirstCountries = []string{"AU", "CA", "GB", "IE", "IN", "NZ", "US", "ZA"}

func (s *Scope) buildCompanyGroup() Group {
	company := s.Company
	return Group{"Your company", []Field{
		{"company.name", "Company name", printable.Text(company.Name)},
		{"company.tagline", "Tagline", printable.Text(company.Tagline)},
		{"company.ownerName", "Owner", printable.Text(company.OwnerName)},
		{"company.address", "Company address", printable.Text(s.formatAddress(company.Address, "\n"))},
		{"company.senderLine", "Name and address in one line", printable.Text(s.formatSenderLine())},
		{"company.address.street", "Company street", printable.Text(company.Address.Street)},
		{"company.address.zip", "Company postcode", printable.Text(company.Address.Zip)},
		{"company.address.city", "Company city", printable.Text(company.Address.City)},
		{"company.phone", "Company phone", printable.Text(company.Phone)},
		{"company.email", "Company e-mail", printable.Text(company.Email)},
		{"company.website", "Website", printable.Text(company.Website)},
		{"company.taxId", "Company tax ID", printable.Text(company.TaxID)},
		{"company.taxIdLine", "Company tax ID with its label", addLabel(s.Locale.TaxIDName(), company.TaxID)},
		{"company.bankName", "Bank", printable.Text(company.BankName)},
		{"company.iban", "IBAN", printable.Text(company.FormatIBAN())},
		{"company.bic", "BIC", printable.Text(company.BIC)},
		{"company.bankAccountNumber", "Account number", printable.Text(company.BankAccountNumber)},
		{"company.bankCode", "Sort code or routing number", printable.Text(company.FormatBankCode())},
		{"company.bankCodeLine", "Sort code or routing number with its label", addLabel(s.Locale.BankCodeName(), company.FormatBankCode())},
	}}
}

// addLabel returns an empty text for an empty value.
func addLabel(label, value string) printable.Value {
	if value == "" {
		return printable.Text("")
	}
	return printable.Text(label + " " + value)
}

// formatSenderLine prevents a line break inside the postal code.
func (s *Scope) formatSenderLine() string {
	address := s.Company.Address
	address.Zip = strings.ReplaceAll(address.Zip, " ", "\u00a0")
	return plaintext.JoinNonEmpty(" · ", s.Company.Name, s.formatAddress(address, " · "))
}

func (s *Scope) buildContactGroup() Group {
	contact, site := s.Document.Contact, s.Document.Site
	siteAddress := s.formatAddress(site.Address, ", ")
	return Group{"Contact and site", []Field{
		{"contact.name", "Contact name", printable.Text(contact.Name)},
		{"contact.personName", "Contact person", printable.Text(contact.PersonName)},
		{"contact.address", "Contact address", printable.Text(s.formatAddress(contact.Address, "\n"))},
		{"contact.address.street", "Contact street", printable.Text(contact.Address.Street)},
		{"contact.address.zip", "Contact postcode", printable.Text(contact.Address.Zip)},
		{"contact.address.city", "Contact city", printable.Text(contact.Address.City)},
		{"contact.address.country", "Contact country code", printable.Text(contact.Address.Country)},
		{"contact.phone", "Contact phone", printable.Text(contact.Phone)},
		{"contact.email", "Contact e-mail", printable.Text(contact.Email)},
		{"contact.taxId", "Contact tax ID", printable.Text(contact.TaxID)},
		{"site.name", "Site", printable.Text(cmp.Or(site.Name, siteAddress))},
		{"site.address", "Site address", printable.Text(siteAddress)},
	}}
}

// formatAddress names the country only if it differs from the company's.
func (s *Scope) formatAddress(address printable.Address, separator string) string {
	companyCountry := s.Company.Address.Country
	country := cmp.Or(address.Country, companyCountry)
	cityLine := plaintext.JoinNonEmpty(" ", address.Zip, address.City)
	if slices.Contains(cityFirstCountries, country) {
		cityLine = plaintext.JoinNonEmpty(" ", address.City, address.Zip)
	}
	countryName := ""
	if country != companyCountry {
		countryName = s.Locale.FormatCountry(country)
	}
	return plaintext.JoinNonEmpty(separator, address.Street, cityLine, countryName)
}
