package locale

import "cmp"

// WithCountry returns a locale with the tax and bank terms of an ISO 3166-1 code, unless that is empty.
func (l Locale) WithCountry(code string) Locale {
	l.country = cmp.Or(code, l.country)
	return l
}

// TaxName returns what the country calls its tax on sales.
func (l Locale) TaxName() string {
	switch l.country {
	case "US":
		return "Sales tax"
	case "CA":
		return "GST/HST"
	case "AU", "NZ", "IN", "SG":
		return "GST"
	case "CH", "LI":
		return l.Translate("VAT", "MWST")
	default:
		return l.Translate("VAT", "USt.")
	}
}

// TaxIDName returns what the country calls the tax number of a business.
func (l Locale) TaxIDName() string {
	switch l.country {
	case "GB", "IE", "ZA", "CA", "NZ", "SG":
		return l.TaxName() + l.Translate(" number", "-Nr.")
	case "AT", "CH":
		return "UID"
	case "AU":
		return "ABN"
	case "IN":
		return "GSTIN"
	default:
		return l.Translate("Tax ID", "USt-ID/St.-Nr.")
	}
}

// BankCodeName returns what the country calls the number that identifies a bank.
func (l Locale) BankCodeName() string {
	switch l.country {
	case "US", "CA":
		return "Routing number"
	case "GB", "IE":
		return "Sort code"
	case "AU":
		return "BSB"
	case "IN":
		return "IFSC"
	case "ZA":
		return "Branch code"
	default:
		return l.Translate("Bank code", "BLZ")
	}
}
