package payment

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/balance"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
)

// WriteOffs records cash discounts, bad debts and fee waivers.
type WriteOffs struct {
	*collection.Collection[*WriteOff]
	companies *company.Service
	documents *document.Service
	journal   *ledger.Journal
}

func newWriteOffs(feed *changefeed.Feed, companies *company.Service, documents *document.Service, journal *ledger.Journal) *WriteOffs {
	writeOffs := &WriteOffs{companies: companies, documents: documents, journal: journal}
	writeOffs.Collection = collection.New(feed, collection.Options[*WriteOff]{
		EntityType:   "writeOff",
		Label:        "write-off",
		BuildSortKey: func(writeOff *WriteOff) string { return collection.BuildDateSortKey(writeOff.Date, writeOff.CreatedAt) },
		IsDescending: true,
	})
	documents.OnCredit(writeOffs.reverseForCredit)
	return writeOffs
}

// Create stores and posts writeOff for amount or, if that is nil, for all that is open. Repeating
// a write-off's ID returns the stored one and posts nothing.
func (w *WriteOffs) Create(ctx context.Context, companyID uuid.UUID, writeOff *WriteOff, amount *decimal.Decimal) (*WriteOff, error) {
	return w.Write(ctx, companyID, func(tx *changefeed.Tx) (*WriteOff, error) {
		stored, err := w.Find(tx, writeOff.ID)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			return writeOff, w.recordWriteOff(tx, writeOff, amount)
		}
		if err != nil {
			return nil, err
		}
		if stored.DocumentID != writeOff.DocumentID || stored.Kind != writeOff.Kind || amount != nil && !stored.Amount.Equal(*amount) {
			return nil, apperror.NewConflict("write_off_exists", "This write-off was already recorded with other details.")
		}
		return stored, nil
	})
}

func (w *WriteOffs) recordWriteOff(tx *changefeed.Tx, writeOff *WriteOff, amount *decimal.Decimal) error {
	invoice, err := w.documents.FindHeader(tx, writeOff.DocumentID)
	if err != nil {
		return err
	}
	if writeOff.Amount, err = resolveAmount(invoice, writeOff.Kind, amount); err != nil {
		return err
	}
	isValid, err := hasValidPayment(tx, writeOff)
	if err != nil {
		return err
	}
	if !isValid {
		return apperror.NewInvalidField("paymentId", "That payment was reversed, or isn't a payment of this invoice.")
	}
	return w.postWriteOff(tx, invoice, writeOff)
}

// getOpenAmount returns the most that kind can settle. A payment covers the invoice first, so the
// fees are the last part of the balance.
func getOpenAmount(invoice *document.Document, kind WriteOffKind) decimal.Decimal {
	if kind == KindFeeWaiver {
		return decimal.Min(invoice.Balance, invoice.FeeTotal)
	}
	return invoice.Balance.Sub(invoice.FeeTotal)
}

func resolveAmount(invoice *document.Document, kind WriteOffKind, amount *decimal.Decimal) (decimal.Decimal, error) {
	openAmount := getOpenAmount(invoice, kind)
	switch {
	case !invoice.Type.IsInvoice() || !invoice.IsFinal():
		return decimal.Zero, apperror.NewInvalidField("documentId", "Only a finalized invoice can be written off.")
	case !openAmount.IsPositive():
		return decimal.Zero, apperror.NewConflict("already_settled", "This is already settled, so there is nothing to write off.")
	case amount == nil:
		return openAmount, nil
	case !amount.IsPositive():
		return decimal.Zero, apperror.NewInvalidField("amount", "Enter an amount above zero.")
	case amount.GreaterThan(openAmount):
		return decimal.Zero, apperror.NewInvalidField("amount", "That is more than is still open.")
	default:
		return *amount, nil
	}
}

// hasValidPayment reports whether writeOff names no payment, or one of its invoice that is not reversed.
func hasValidPayment(tx *changefeed.Tx, writeOff *WriteOff) (bool, error) {
	if writeOff.PaymentID == nil {
		return true, nil
	}
	isActive, err := database.HasRows(tx.DB.Model(&Payment{}).Where(
		"company_id = ? AND id = ? AND document_id = ? AND reversed_at IS NULL", tx.CompanyID, *writeOff.PaymentID, writeOff.DocumentID))
	if err != nil {
		return false, fmt.Errorf("find payment %s: %w", *writeOff.PaymentID, err)
	}
	return isActive, nil
}

func (w *WriteOffs) postWriteOff(tx *changefeed.Tx, invoice *document.Document, writeOff *WriteOff) error {
	owner, err := w.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	writeOff.Date = cmp.Or(writeOff.Date, owner.GetToday(tx.Now))
	if writeOff.Kind != KindFeeWaiver {
		uncorrected, err := w.loadUncorrectedAmounts(tx, invoice)
		if err != nil {
			return err
		}
		writeOff.VatBreakdown = splitByRate(writeOff.Amount, uncorrected)
	}
	if err := w.documents.ApplySettlement(tx, invoice, buildSettlement(writeOff.Kind, writeOff.Amount)); err != nil {
		return err
	}
	if err := w.Insert(tx, writeOff); err != nil {
		return err
	}
	return w.journal.Post(tx, owner, buildWriteOffPosting(writeOff, invoice, owner))
}

func buildSettlement(kind WriteOffKind, amount decimal.Decimal) balance.Settlement {
	if kind == KindFeeWaiver {
		return balance.Settlement{FeeTotal: amount.Neg()}
	}
	return balance.Settlement{WrittenOffTotal: amount}
}

// listActive returns the write-offs of invoice that match condition and are not reversed, newest first.
func (w *WriteOffs) listActive(tx *changefeed.Tx, invoice *document.Document, condition string, arguments ...any) ([]*WriteOff, error) {
	var writeOffs []*WriteOff
	err := w.Select(tx).Where("document_id = ? AND reversed_at IS NULL", invoice.ID).Where(condition, arguments...).
		Order("sort_key DESC").Find(&writeOffs).Error
	if err != nil {
		return nil, fmt.Errorf("load write-offs of document %s where %s: %w", invoice.ID, condition, err)
	}
	return writeOffs, nil
}
