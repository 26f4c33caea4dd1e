package printable_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/printable"
)

func buildInvoice() *printable.Document {
	return &printable.Document{
		Type:       "invoice",
		Number:     "INV-0007",
		GrossTotal: decimal.NewFromInt(1190),
		Company:    printable.Company{Name: "Müller\nMaler", IBAN: "de89 3704 0044 0532 0130 00", BIC: "COBADEFF", Currency: "EUR"},
	}
}

func TestPaymentCodeHasOneFieldPerLine(t *testing.T) {
	expected := "BCD\n002\n1\nSCT\nCOBADEFF\nMüller Maler\nDE89370400440532013000\nEUR1190.00\n\n\nINV-0007"

	assert.Equal(t, expected, buildInvoice().BuildPaymentCode())
}

func TestPaymentCodeOfReminderPaysBalanceOfInvoice(t *testing.T) {
	reminder := buildInvoice()
	reminder.Type = "reminder"
	reminder.Reminder = printable.Reminder{InvoiceNumber: "INV-0001", Balance: decimal.NewFromInt(695)}

	assert.Contains(t, reminder.BuildPaymentCode(), "EUR695.00\n\n\nINV-0001")
}

func TestPaymentCodeIsEmptyWithoutSEPATransfer(t *testing.T) {
	for name, modify := range map[string]func(*printable.Document){
		"other currency": func(document *printable.Document) { document.Company.Currency = "GBP" },
		"no IBAN":        func(document *printable.Document) { document.Company.IBAN = "" },
		"zero amount":    func(document *printable.Document) { document.GrossTotal = decimal.Zero },
		"credit note":    func(document *printable.Document) { document.Type = "creditNote" },
	} {
		t.Run(name, func(t *testing.T) {
			document := buildInvoice()
			modify(document)

			assert.Empty(t, document.BuildPaymentCode())
		})
	}
}
