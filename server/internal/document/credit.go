package document

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/balance"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/doctype"
	"corbel/server/internal/ledger"
	"corbel/server/internal/totals"
)

const codeCreditExceedsInvoice = "credit_exceeds_invoice"

// CreditHook runs when creditNote is finalized, before it lowers the balance of invoice. It may
// pass invoice to ApplySettlement.
type CreditHook func(tx *changefeed.Tx, invoice, creditNote *Document) error

// OnCredit registers hook. Call it before the server accepts requests.
func (s *Service) OnCredit(hook CreditHook) { s.creditHooks = append(s.creditHooks, hook) }

// getCreditedInvoice returns nil unless the document is a credit note with a source.
func (f *finalization) getCreditedInvoice() *Document {
	if f.document.Type != doctype.CreditNote {
		return nil
	}
	return f.related.source
}

func checkCredit(f *finalization) error {
	creditNote, invoice := f.document, f.getCreditedInvoice()
	if invoice == nil {
		return nil
	}
	number, creditableTotal := invoice.GetNumber(), invoice.GrossTotal.Sub(invoice.CreditedTotal)
	switch {
	case invoice.CancelledAt != nil:
		return apperror.NewInvalid(codeCreditExceedsInvoice, number+" is already cancelled.")
	case getValueOrZero(creditNote.ContactID) != getValueOrZero(invoice.ContactID):
		return apperror.NewInvalidField("contactId", fmt.Sprintf("A credit note for %s must go to %s.", number, invoice.ContactName))
	case creditNote.TaxTreatment != invoice.TaxTreatment:
		return apperror.NewInvalidField("taxTreatment", fmt.Sprintf("A credit note must treat VAT as %s does.", number))
	case creditNote.GrossTotal.GreaterThan(creditableTotal):
		return apperror.NewInvalid(codeCreditExceedsInvoice, fmt.Sprintf("Only %s of %s is left to credit.", f.formatMoney(creditableTotal), number))
	}
	if err := checkCreditedRates(f, invoice); err != nil {
		return err
	}
	return checkNotDeducted(f.tx, invoice)
}

// checkCreditedRates keeps a credit note from returning VAT at a rate that invoice did not charge,
// and from cancelling invoice while some of its revenue or VAT stays posted.
func checkCreditedRates(f *finalization, invoice *Document) error {
	credited := f.document.GetBilledBreakdown()
	isLastCredit := invoice.CreditedTotal.Add(f.document.GrossTotal).Equal(invoice.GrossTotal)
	for _, remainder := range totals.SubtractBreakdown(subtractCredits(invoice, f.related.billingDocuments), credited) {
		if isLastCredit && (!remainder.Net.IsZero() || !remainder.Vat.IsZero()) {
			message := fmt.Sprintf("This credits all that is left of %s, but with different VAT. Credit the whole invoice instead.", invoice.GetNumber())
			return apperror.NewInvalid("credit_vat_differs", message)
		}
		isCredited := slices.ContainsFunc(credited, func(amount totals.VatAmount) bool {
			return amount.VatRate.Equal(remainder.VatRate) && amount.Net.IsPositive()
		})
		if isCredited && remainder.Net.IsNegative() {
			message := fmt.Sprintf("At %s%% VAT, this credits %s more than is left of %s.", remainder.VatRate, f.formatMoney(remainder.Net.Neg()), invoice.GetNumber())
			return apperror.NewInvalid(codeCreditExceedsInvoice, message)
		}
	}
	return nil
}

func checkNotDeducted(tx *changefeed.Tx, invoice *Document) error {
	if invoice.Type == doctype.FinalInvoice {
		return nil
	}
	billingDocuments, err := loadBillingDocuments(tx.DB, invoice)
	if finalInvoice := findActiveFinalInvoice(billingDocuments); finalInvoice != nil {
		message := fmt.Sprintf("The final invoice %s deducts %s. Credit the final invoice instead, or cancel it first.", finalInvoice.GetNumber(), invoice.GetNumber())
		return apperror.NewConflict("invoice_deducted", message)
	}
	return err
}

// applyCredit lowers the balance of the credited invoice, and cancels it once nothing is left.
func (s *Service) applyCredit(f *finalization) error {
	invoice := f.getCreditedInvoice()
	if invoice == nil {
		return nil
	}
	unpaidFees := balance.CalculateUnpaidFees(invoice.getFacts())
	for _, runHook := range s.creditHooks {
		if err := runHook(f.tx, invoice, f.document); err != nil {
			return err
		}
	}
	if err := s.ApplySettlement(f.tx, invoice, balance.Settlement{CreditedTotal: f.document.GrossTotal}); err != nil {
		return err
	}
	if invoice.CreditedTotal.LessThan(invoice.GrossTotal) {
		return nil
	}
	return s.cancelInvoice(f, invoice, unpaidFees)
}

func (s *Service) cancelInvoice(f *finalization, invoice *Document, waivedFees decimal.Decimal) error {
	invoice.CancelledAt, invoice.FeeTotal = &f.tx.Now, invoice.FeeTotal.Sub(waivedFees)
	if err := s.UpdateState(f.tx, invoice, "cancelled_at", "fee_total"); err != nil {
		return err
	}
	if err := s.deps.TimeEntries.Release(f.tx, invoice.ID); err != nil {
		return err
	}
	return s.postLines(f, []ledger.PostingLine{
		{Role: ledger.RoleFeeIncome, Amount: waivedFees},
		{Role: ledger.RoleReceivables, Amount: waivedFees.Neg(), OpenItemID: &invoice.ID},
	})
}
