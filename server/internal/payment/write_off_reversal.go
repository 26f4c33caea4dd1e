package payment

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/document"
)

// reduction is a credit or payment that replaces written-off amounts.
type reduction struct {
	kinds  []WriteOffKind
	amount decimal.Decimal
	date   civil.Date
}

// Reverse makes the amount of a write-off open again. It returns a reversed write-off unchanged.
func (w *WriteOffs) Reverse(ctx context.Context, companyID, id uuid.UUID) (*WriteOff, error) {
	return w.Write(ctx, companyID, func(tx *changefeed.Tx) (*WriteOff, error) {
		writeOff, err := w.Find(tx, id)
		if err != nil || writeOff.ReversedAt != nil {
			return writeOff, err
		}
		invoice, err := w.documents.FindHeader(tx, writeOff.DocumentID)
		if err != nil {
			return nil, err
		}
		if invoice.CancelledAt != nil {
			return nil, apperror.NewConflict("invoice_cancelled", "This invoice is cancelled, so its fees stay waived.")
		}
		return writeOff, w.reverseWriteOff(tx, invoice, writeOff, writeOff.Date)
	})
}

// reverseForPayment leaves a cancelled invoice alone: its only active write-offs are fee waivers, which stay.
func (w *WriteOffs) reverseForPayment(tx *changefeed.Tx, invoice *document.Document, paymentID uuid.UUID) error {
	if invoice.CancelledAt != nil {
		return nil
	}
	writeOffs, err := w.listActive(tx, invoice, "payment_id = ?", paymentID)
	if err != nil {
		return err
	}
	for _, writeOff := range writeOffs {
		if err := w.reverseWriteOff(tx, invoice, writeOff, writeOff.Date); err != nil {
			return err
		}
	}
	return nil
}

// reverseForCredit prevents a credit note and a write-off from correcting the same revenue and VAT.
func (w *WriteOffs) reverseForCredit(tx *changefeed.Tx, invoice, creditNote *document.Document) error {
	return w.reduceWriteOffs(tx, invoice, reduction{
		kinds:  []WriteOffKind{KindCashDiscount, KindBadDebt},
		amount: creditNote.GrossTotal,
		date:   creditNote.Date,
	})
}

// recoverBadDebts applies the part of payment that exceeds the balance to the bad debts of invoice,
// which would otherwise show as the customer's credit.
func (w *WriteOffs) recoverBadDebts(tx *changefeed.Tx, invoice *document.Document, payment *Payment) error {
	excess := decimal.Min(payment.Amount, invoice.Balance.Neg())
	return w.reduceWriteOffs(tx, invoice, reduction{kinds: []WriteOffKind{KindBadDebt}, amount: excess, date: payment.Date})
}

// reduceWriteOffs reverses write-offs, newest first, up to cause.amount. If the last one is larger
// than needed, a new write-off holds its remainder. They were correct when made, so the entries
// take the date of the cause and earlier periods keep their figures.
func (w *WriteOffs) reduceWriteOffs(tx *changefeed.Tx, invoice *document.Document, cause reduction) error {
	if !cause.amount.IsPositive() {
		return nil
	}
	writeOffs, err := w.listActive(tx, invoice, "kind IN ?", cause.kinds)
	if err != nil {
		return err
	}
	unapplied := cause.amount
	for _, writeOff := range writeOffs {
		date := cause.date
		if date.Before(writeOff.Date) {
			date = writeOff.Date
		}
		if err := w.reverseWriteOff(tx, invoice, writeOff, date); err != nil {
			return err
		}
		unapplied = unapplied.Sub(writeOff.Amount)
		if unapplied.IsZero() {
			return nil
		}
		if unapplied.IsNegative() {
			remainder := &WriteOff{
				Base:       collection.Base{ID: uuid.New()},
				DocumentID: invoice.ID,
				PaymentID:  writeOff.PaymentID,
				Kind:       writeOff.Kind,
				Date:       date,
				Amount:     unapplied.Neg(),
			}
			return w.postWriteOff(tx, invoice, remainder)
		}
	}
	return nil
}

func (w *WriteOffs) reverseWriteOff(tx *changefeed.Tx, invoice *document.Document, writeOff *WriteOff, date civil.Date) error {
	owner, err := w.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	if err := w.documents.ApplySettlement(tx, invoice, buildSettlement(writeOff.Kind, writeOff.Amount.Neg())); err != nil {
		return err
	}
	if err := w.journal.Post(tx, owner, buildWriteOffReversal(writeOff, invoice, owner, date)); err != nil {
		return err
	}
	writeOff.ReversedAt = &tx.Now
	return w.Update(tx, writeOff, "reversed_at")
}
