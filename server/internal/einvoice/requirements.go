package einvoice

import (
	"slices"
	"strings"

	"corbel/server/internal/doctype"
	"corbel/server/internal/printable"
)

// SupportsType reports whether documents of documentType have an e-invoice.
func SupportsType(documentType doctype.Type) bool {
	_, isSupported := typeCodes[documentType]
	return isSupported
}

// ListMissingDetails names, in the users' words, what document lacks for any e-invoice.
func ListMissingDetails(document *printable.Document) []string {
	seller, buyer := document.Company, document.Contact
	requirements := []struct {
		label string
		isMet bool
	}{
		{"your company's address", areSet(seller.Address.Street, seller.Address.City)},
		{"your company's country", areSet(seller.Address.Country)},
		{"your tax ID", areSet(seller.TaxID)},
		{"the customer's address", areSet(buyer.Address.Street, buyer.Address.City)},
		{"the customer's VAT ID", document.TaxTreatment != treatmentReverseCharge || areSet(buyer.TaxID)},
		{"a line with a price", len(document.VatBreakdown) > 0},
	}
	var labels []string
	for _, requirement := range requirements {
		if !requirement.isMet {
			labels = append(labels, requirement.label)
		}
	}
	return labels
}

// IsAvailable reports whether Write can produce a valid e-invoice for document.
func IsAvailable(document *printable.Document) bool {
	return SupportsType(doctype.Type(document.Type)) && len(ListMissingDetails(document)) == 0
}

// IsXRechnung reports whether document has a buyer reference and all else that XRechnung requires.
func IsXRechnung(document *printable.Document) bool {
	seller, buyer := document.Company, document.Contact
	return IsAvailable(document) &&
		areSet(document.BuyerReference, seller.Address.Zip, seller.Phone, seller.Email, buyer.Address.Zip, buyer.Email) &&
		(document.IsCreditNote() || areSet(seller.IBAN+seller.BankAccountNumber))
}

func areSet(values ...string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return strings.TrimSpace(value) == "" })
}
