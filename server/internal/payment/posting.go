package payment

import (
	"corbel/server/internal/company"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
)

var writeOffKinds = map[WriteOffKind]struct {
	role                      ledger.Role
	englishLabel, germanLabel string
}{
	KindCashDiscount: {ledger.RoleCashDiscount, "Cash discount", "Skonto"},
	KindBadDebt:      {ledger.RoleBadDebt, "Bad debt", "Forderungsverlust"},
	KindFeeWaiver:    {ledger.RoleFeeIncome, "Fees waived", "Gebührenerlass"},
}

// buildPaymentPosting dates the entry on the first open day, because a payment may arrive from an offline
// client after its date was locked.
func buildPaymentPosting(payment *Payment, openItem *document.Document, owner *company.Company) ledger.Posting {
	return ledger.Posting{
		Date:        ledger.GetFirstOpenDate(owner, payment.Date),
		Description: getJournalLabel(payment, locale.New(owner.Locale, owner.Currency)) + " " + openItem.FormatReference(),
		DocumentID:  &openItem.ID,
		PaymentID:   &payment.ID,
		Lines: []ledger.PostingLine{
			{Role: ledger.GetMoneyRole(payment.Method), Amount: payment.Amount},
			{Role: ledger.RoleReceivables, Amount: payment.Amount.Neg(), OpenItemID: &openItem.ID},
		},
	}
}

func getJournalLabel(payment *Payment, language locale.Locale) string {
	if payment.Amount.IsNegative() {
		return language.Translate("Refund", "Erstattung")
	}
	return language.Translate("Payment", "Zahlung")
}

// buildWriteOffPosting credits receivables. It debits fee income for a fee waiver, and otherwise
// the role of the kind and output VAT for each rate.
func buildWriteOffPosting(writeOff *WriteOff, invoice *document.Document, owner *company.Company) ledger.Posting {
	kind := writeOffKinds[writeOff.Kind]
	if writeOff.Kind == KindCashDiscount && invoice.TaxTreatment == document.TaxReverseCharge {
		kind.role = ledger.RoleReverseChargeCashDiscount
	}
	var lines []ledger.PostingLine
	if writeOff.Kind == KindFeeWaiver {
		lines = append(lines, ledger.PostingLine{Role: kind.role, Amount: writeOff.Amount})
	}
	for _, amount := range writeOff.VatBreakdown {
		lines = append(lines,
			ledger.PostingLine{Role: kind.role, Amount: amount.Net, VatRate: &amount.VatRate},
			ledger.PostingLine{Role: ledger.RoleOutputVat, Amount: amount.Vat, VatRate: &amount.VatRate},
		)
	}
	label := locale.New(owner.Locale, owner.Currency).Translate(kind.englishLabel, kind.germanLabel)
	return ledger.Posting{
		Date:         ledger.GetFirstOpenDate(owner, writeOff.Date),
		Description:  label + " " + invoice.FormatReference(),
		DocumentID:   &invoice.ID,
		WriteOffID:   &writeOff.ID,
		TaxTreatment: string(invoice.TaxTreatment),
		Lines:        append(lines, ledger.PostingLine{Role: ledger.RoleReceivables, Amount: writeOff.Amount.Neg(), OpenItemID: &invoice.ID}),
	}
}
