package bill

import (
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/doctype"
	"corbel/server/internal/ledger"
)

var (
	// maxVatDeviation allows for a supplier that rounds the VAT of each item.
	maxVatDeviation = decimal.NewFromInt(1)
	// amountLimit keeps every total within the digits that the API can represent.
	amountLimit = decimal.New(1, 12)
)

func (s *Service) prepareBill(tx *changefeed.Tx, bill, stored *Bill) error {
	bill.Description, bill.Reference = strings.TrimSpace(bill.Description), strings.TrimSpace(bill.Reference)
	if bill.Description == "" {
		return apperror.NewInvalidField("description", "Say what this was for.")
	}
	for index, line := range bill.Lines {
		if err := s.validateLine(tx, fmt.Sprintf("lines.%d.", index), line); err != nil {
			return err
		}
	}
	if err := validatePayments(bill.Payments); err != nil {
		return err
	}
	bill.calculateTotals()
	if err := s.resolveDeductibility(tx, bill, stored); err != nil {
		return err
	}
	return s.resolveReferences(tx, bill)
}

// resolveDeductibility keeps the treatment of VAT that is already posted, so that paying an old bill
// after the company's tax treatment changed does not repost it.
func (s *Service) resolveDeductibility(tx *changefeed.Tx, bill, stored *Bill) error {
	if stored != nil && stored.hasVat() {
		bill.IsVatDeductible = stored.IsVatDeductible
		return nil
	}
	owner, err := s.deps.Companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	bill.IsVatDeductible = owner.TaxTreatment != ledger.TreatmentExempt
	return nil
}

func isAmountInRange(amount decimal.Decimal) bool {
	return !amount.IsZero() && amount.Abs().LessThan(amountLimit)
}

func (s *Service) validateLine(tx *changefeed.Tx, path string, line Line) error {
	if !isAmountInRange(line.Net) {
		return apperror.NewInvalidField(path+"net", "Enter an amount other than zero, with up to 12 digits.")
	}
	expectedVat := line.Net.Mul(line.VatRate).Shift(-2)
	hasWrongSign := !line.Vat.IsZero() && line.Vat.Sign() != expectedVat.Sign()
	if hasWrongSign || line.Vat.Sub(expectedVat).Abs().GreaterThan(maxVatDeviation) {
		return apperror.NewInvalidField(path+"vat", "This VAT doesn't match the amount and the rate.")
	}
	if line.AccountID == nil {
		return nil
	}
	return s.deps.Accounts.CheckPostable(tx, path+"accountId", *line.AccountID, ledger.TypeExpense, ledger.TypeAsset)
}

func validatePayments(payments []Payment) error {
	for index, payment := range payments {
		path := fmt.Sprintf("payments.%d.", index)
		if !isAmountInRange(payment.Amount) {
			return apperror.NewInvalidField(path+"amount", "Enter an amount other than zero, with up to 12 digits.")
		}
		if slices.ContainsFunc(payments[:index], func(earlier Payment) bool { return earlier.ID == payment.ID }) {
			return apperror.NewInvalidField(path+"id", "Each payment needs an ID of its own.")
		}
	}
	return nil
}

func (s *Service) resolveReferences(tx *changefeed.Tx, bill *Bill) error {
	if bill.SiteID != nil {
		if err := s.deps.Sites.RequireReferences(tx, "siteId", *bill.SiteID); err != nil {
			return err
		}
	}
	if err := s.checkPurchaseOrder(tx, bill); err != nil || bill.ContactID == nil {
		return err
	}
	if err := s.deps.Contacts.RequireReferences(tx, "contactId", *bill.ContactID); err != nil {
		return err
	}
	supplier, err := s.deps.Contacts.Find(tx, *bill.ContactID)
	if err != nil {
		return err
	}
	bill.ContactName = supplier.Name
	return nil
}

func (s *Service) checkPurchaseOrder(tx *changefeed.Tx, bill *Bill) error {
	if bill.PurchaseOrderID == nil {
		return nil
	}
	order, err := s.deps.Documents.FindHeader(tx, *bill.PurchaseOrderID)
	if err != nil && !apperror.HasCode(err, apperror.CodeNotFound) {
		return err
	}
	if err != nil || order.Type != doctype.PurchaseOrder || !order.IsFinal() {
		return apperror.NewInvalidField("purchaseOrderId", "Choose a finalized purchase order.")
	}
	return nil
}
