package template

import (
	"corbel/server/internal/company"
	"corbel/server/internal/printable"
)

// ToPrintableCompany returns the values of issuer that templates print.
func ToPrintableCompany(issuer company.Company) printable.Company {
	address := issuer.Address
	converted := printable.Company{
		Name:              issuer.Name,
		Tagline:           issuer.Tagline,
		OwnerName:         issuer.OwnerName,
		TaxID:             issuer.TaxID,
		Email:             issuer.Email,
		Phone:             issuer.Phone,
		Website:           issuer.Website,
		Address:           printable.Address{Street: address.Street, Zip: address.Zip, City: address.City, Country: address.Country},
		BankName:          issuer.BankName,
		IBAN:              issuer.IBAN,
		BIC:               issuer.BIC,
		BankAccountNumber: issuer.BankAccountNumber,
		BankCode:          issuer.BankCode,
		Locale:            issuer.Locale,
		Currency:          issuer.Currency,
	}
	if issuer.LogoURL != nil {
		converted.LogoURL = *issuer.LogoURL
	}
	return converted
}
