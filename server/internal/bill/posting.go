package bill

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
)

// buildPostings returns the posting of the bill, followed by one for each payment. A nil bill has none.
func (b *Bill) buildPostings(language locale.Locale) []ledger.Posting {
	if b == nil {
		return nil
	}
	postings := []ledger.Posting{b.buildBillPosting()}
	for _, payment := range b.Payments {
		if payment.IsCashDiscount {
			postings = append(postings, b.buildCashDiscountPosting(payment, language))
		} else {
			postings = append(postings, b.buildPaymentPosting(payment, language))
		}
	}
	return postings
}

func (b *Bill) newPosting() ledger.Posting {
	return ledger.Posting{
		Date:        b.Date,
		Description: plaintext.JoinDetails(b.Reference, b.ContactName, b.Description),
		BillID:      &b.ID,
		ContactID:   b.ContactID,
		Reference:   b.Reference,
	}
}

func (b *Bill) buildBillPosting() ledger.Posting {
	if !b.IsOpeningBalance {
		return b.buildCostPosting(b.Lines, b.GrossTotal)
	}
	posting := b.newPosting()
	posting.Lines = []ledger.PostingLine{
		{Role: ledger.RoleOpeningBalance, Amount: b.GrossTotal},
		{Role: ledger.RolePayables, Amount: b.GrossTotal.Neg()},
	}
	return posting
}

func (b *Bill) buildCashDiscountPosting(discount Payment, language locale.Locale) ledger.Posting {
	posting := b.buildCostPosting(b.splitByLine(discount.Amount.Neg()), discount.Amount.Neg())
	posting.Date, posting.BillPaymentID = discount.Date, &discount.ID
	posting.Description = plaintext.JoinDetails(language.Translate("Cash discount", "Skonto"), posting.Description)
	return posting
}

func (b *Bill) buildCostPosting(lines []Line, owedAmount decimal.Decimal) ledger.Posting {
	posting := b.newPosting()
	if b.IsReverseCharge {
		posting.TaxTreatment = ledger.TreatmentReverseCharge
	}
	for _, line := range lines {
		posting.Lines = append(posting.Lines, b.buildPostingLines(line)...)
	}
	posting.Lines = append(posting.Lines, ledger.PostingLine{Role: ledger.RolePayables, Amount: owedAmount.Neg()})
	return posting
}

func (b *Bill) buildPostingLines(line Line) []ledger.PostingLine {
	expense := ledger.PostingLine{Role: ledger.RoleExpense, AccountID: line.AccountID, Amount: line.Net, VatRate: &line.VatRate}
	vat := ledger.PostingLine{Role: ledger.RoleInputVat, Amount: line.Vat, VatRate: &line.VatRate}
	switch {
	case !b.IsVatDeductible:
		vat.Role, vat.AccountID = ledger.RoleNonDeductibleVat, line.AccountID
	case b.IsReverseCharge:
		vat.Role = ledger.RoleReverseChargeInputVat
	}
	if !b.IsReverseCharge {
		return []ledger.PostingLine{expense, vat}
	}
	return []ledger.PostingLine{expense, vat, {Role: ledger.RoleReverseChargeOutputVat, Amount: line.Vat.Neg(), VatRate: &line.VatRate}}
}

func (b *Bill) buildPaymentPosting(payment Payment, language locale.Locale) ledger.Posting {
	posting := b.newPosting()
	posting.Date, posting.BillPaymentID = payment.Date, &payment.ID
	posting.Description = plaintext.JoinDetails(language.Translate("Payment", "Zahlung"), posting.Description)
	posting.Lines = []ledger.PostingLine{
		{Role: ledger.RolePayables, Amount: payment.Amount},
		{Role: ledger.GetMoneyRole(payment.Method), Amount: payment.Amount.Neg()},
	}
	return posting
}
