package printable

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/plaintext"
)

// The limits of EPC069-12.
const (
	maxPayloadBytes    = 331
	maxPayeeLength     = 70
	maxIBANLength      = 34
	maxReferenceLength = 140
)

var (
	maxTransferAmount = decimal.RequireFromString("999999999.99")
	sortCodePattern   = regexp.MustCompile(`^(\d\d)(\d\d)(\d\d)$`)
)

// BuildPaymentCode returns the EPC069-12 payload of a SEPA transfer that pays the document. It is
// empty unless the document requests a positive amount in euros and the company has an IBAN.
func (d *Document) BuildPaymentCode() string {
	amount := d.AmountDue()
	iban := compactIdentifier(d.Company.IBAN)
	isPayable := d.RequestsPayment() && amount.IsPositive() && amount.LessThanOrEqual(maxTransferAmount)
	if !isPayable || d.Company.Currency != "EUR" || iban == "" || len(iban) > maxIBANLength {
		return ""
	}
	bic := compactIdentifier(d.Company.BIC)
	if len(bic) != 8 && len(bic) != 11 {
		bic = ""
	}
	payload := strings.TrimRight(strings.Join([]string{
		"BCD", "002", "1", "SCT",
		bic,
		truncateLine(d.Company.Name, maxPayeeLength),
		iban,
		"EUR" + amount.StringFixed(2),
		"", // Purpose code.
		"", // Structured reference.
		truncateLine(d.PaymentReference(), maxReferenceLength),
	}, "\n"), "\n")
	if len(payload) > maxPayloadBytes {
		return ""
	}
	return payload
}

// FormatIBAN returns the company's IBAN in groups of four characters.
func (c *Company) FormatIBAN() string {
	var formatted strings.Builder
	for index, character := range compactIdentifier(c.IBAN) {
		if index > 0 && index%4 == 0 {
			formatted.WriteByte(' ')
		}
		formatted.WriteRune(character)
	}
	return formatted.String()
}

// FormatBankCode returns the company's bank code, and a British or Irish one in pairs of digits.
func (c *Company) FormatBankCode() string {
	if c.Address.Country != "GB" && c.Address.Country != "IE" {
		return c.BankCode
	}
	return sortCodePattern.ReplaceAllString(c.BankCode, "$1-$2-$3")
}

func compactIdentifier(text string) string {
	return strings.ToUpper(strings.Join(strings.Fields(text), ""))
}

// truncateLine also removes line breaks, which would shift the following fields of the payload.
func truncateLine(text string, maxLength int) string {
	return plaintext.Truncate(strings.Join(strings.Fields(text), " "), maxLength)
}
