package payment

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/document"
)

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

func (w *WriteOffs) reverseWriteOff(tx *changefeed.Tx, invoice *document.Document, writeOff *WriteOff, date civil.Date) error {
	owner, err := w.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	if err := w.documents.ApplySettlement(tx, invoice, buildSettlement(writeOff.Kind, writeOff.Amount.Neg())); err != nil {
		return err
	}
	if err := w.journal.ReverseWriteOff(tx, owner, writeOff.ID, date); err != nil {
		return err
	}
	writeOff.ReversedAt = &tx.Now
	return w.Update(tx, writeOff, "reversed_at")
}
