package bill

import (
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
)

// methodCash pays from the cash account. Every other method pays from the bank account.
const methodCash = "cash"

// buildPostings returns the posting of the bill, followed by one for each payment. A nil bill has none.
func (b *Bill) buildPostings(language locale.Locale) []ledger.Posting {
	if b == nil {
		return nil
	}
	postings := []ledger.Posting{b.buildCostPosting()}
	for _, payment := range b.Payments {
		postings = append(postings, b.buildPaymentPosting(payment, language))
	}
	return postings
}

func (b *Bill) newPosting() ledger.Posting {
	return ledger.Posting{
		Date:        b.Date,
		Description: ledger.JoinDescription(b.Reference, b.ContactName, b.Description),
		BillID:      &b.ID,
		ContactID:   b.ContactID,
		Reference:   b.Reference,
	}
}

func (b *Bill) buildCostPosting() ledger.Posting {
	posting := b.newPosting()
	payable := ledger.PostingLine{Role: ledger.RolePayables, Amount: b.GrossTotal.Neg()}
	if b.IsOpeningBalance {
		posting.Lines = []ledger.PostingLine{{Role: ledger.RoleOpeningBalance, Amount: b.GrossTotal}, payable}
		return posting
	}
	if b.IsReverseCharge {
		posting.TaxTreatment = ledger.TreatmentReverseCharge
	}
	for _, line := range b.Lines {
		posting.Lines = append(posting.Lines, line.buildPostingLines(b.IsReverseCharge)...)
	}
	posting.Lines = append(posting.Lines, payable)
	return posting
}

func (l Line) buildPostingLines(isReverseCharge bool) []ledger.PostingLine {
	expense := ledger.PostingLine{Role: ledger.RoleExpense, AccountID: l.AccountID, Amount: l.Net, VatRate: &l.VatRate}
	if !isReverseCharge {
		return []ledger.PostingLine{expense, {Role: ledger.RoleInputVat, Amount: l.Vat, VatRate: &l.VatRate}}
	}
	return []ledger.PostingLine{
		expense,
		{Role: ledger.RoleReverseChargeInputVat, Amount: l.Vat, VatRate: &l.VatRate},
		{Role: ledger.RoleReverseChargeOutputVat, Amount: l.Vat.Neg(), VatRate: &l.VatRate},
	}
}

func (b *Bill) buildPaymentPosting(payment Payment, language locale.Locale) ledger.Posting {
	moneyRole := ledger.RoleBank
	if payment.Method == methodCash {
		moneyRole = ledger.RoleCash
	}
	posting := b.newPosting()
	posting.Date, posting.BillPaymentID = payment.Date, &payment.ID
	posting.Description = ledger.JoinDescription(language.Translate("Payment", "Zahlung"), posting.Description)
	posting.Lines = []ledger.PostingLine{
		{Role: ledger.RolePayables, Amount: payment.Amount},
		{Role: moneyRole, Amount: payment.Amount.Neg()},
	}
	return posting
}
