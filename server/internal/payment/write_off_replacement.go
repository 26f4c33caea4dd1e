package payment

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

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

// Recovery is the part of one write-off that was replaced on Date. PaymentID is that of the write-off.
type Recovery struct {
	Amount    decimal.Decimal `json:"amount"`
	Date      civil.Date      `json:"date"`
	PaymentID *uuid.UUID      `json:"paymentId"`
}

func (r Recovery) buildWriteOff(invoice *document.Document, kind WriteOffKind, amount decimal.Decimal) *WriteOff {
	return &WriteOff{Base: collection.Base{ID: uuid.New()}, DocumentID: invoice.ID, PaymentID: r.PaymentID, Kind: kind, Date: r.Date, Amount: amount}
}

func (p *Payment) sumRecoveries() decimal.Decimal {
	total := decimal.Zero
	for _, recovery := range p.Recoveries {
		total = total.Add(recovery.Amount)
	}
	return total
}

// reverseForCredit prevents a credit note and a write-off from correcting the same revenue and VAT.
func (w *WriteOffs) reverseForCredit(tx *changefeed.Tx, invoice, creditNote *document.Document) error {
	_, err := w.reduceWriteOffs(tx, invoice, reduction{
		kinds:  []WriteOffKind{KindCashDiscount, KindBadDebt},
		amount: creditNote.GrossTotal,
		date:   creditNote.Date,
	})
	return err
}

// recoverBadDebts applies the part of payment that exceeds the balance to the bad debts of invoice,
// which would otherwise show as the customer's credit.
func (w *WriteOffs) recoverBadDebts(tx *changefeed.Tx, invoice *document.Document, payment *Payment) ([]Recovery, error) {
	excess := decimal.Min(payment.Amount, invoice.Balance.Neg())
	return w.reduceWriteOffs(tx, invoice, reduction{kinds: []WriteOffKind{KindBadDebt}, amount: excess, date: payment.Date})
}

// restoreBadDebts writes off the recoveries of a reversed payment again, as far as they are open. It
// skips a bad debt that was recorded with a payment that has been reversed since.
func (w *WriteOffs) restoreBadDebts(tx *changefeed.Tx, invoice *document.Document, recoveries []Recovery) error {
	for _, recovery := range recoveries {
		badDebt := recovery.buildWriteOff(invoice, KindBadDebt, decimal.Min(recovery.Amount, getOpenAmount(invoice, KindBadDebt)))
		isValid, err := hasValidPayment(tx, badDebt)
		if err != nil {
			return err
		}
		if !isValid || !badDebt.Amount.IsPositive() {
			continue
		}
		if err := w.postWriteOff(tx, invoice, badDebt); err != nil {
			return err
		}
	}
	return nil
}

// reduceWriteOffs reverses write-offs, newest first, up to cause.amount. If the last one is larger
// than needed, a new write-off holds its remainder. They were correct when made, so the entries
// take the date of the cause and earlier periods keep their figures.
func (w *WriteOffs) reduceWriteOffs(tx *changefeed.Tx, invoice *document.Document, cause reduction) ([]Recovery, error) {
	if !cause.amount.IsPositive() {
		return nil, nil
	}
	writeOffs, err := w.listActive(tx, invoice, "kind IN ?", cause.kinds)
	if err != nil {
		return nil, err
	}
	var recoveries []Recovery
	unapplied := cause.amount
	for _, writeOff := range writeOffs {
		recovery := Recovery{Amount: decimal.Min(unapplied, writeOff.Amount), Date: civil.Max(cause.date, writeOff.Date), PaymentID: writeOff.PaymentID}
		if err := w.reduceWriteOff(tx, invoice, writeOff, recovery); err != nil {
			return nil, err
		}
		recoveries, unapplied = append(recoveries, recovery), unapplied.Sub(recovery.Amount)
		if unapplied.IsZero() {
			break
		}
	}
	return recoveries, nil
}

func (w *WriteOffs) reduceWriteOff(tx *changefeed.Tx, invoice *document.Document, writeOff *WriteOff, recovery Recovery) error {
	remainder := writeOff.Amount.Sub(recovery.Amount)
	if err := w.reverseWriteOff(tx, invoice, writeOff, recovery.Date); err != nil || remainder.IsZero() {
		return err
	}
	return w.postWriteOff(tx, invoice, recovery.buildWriteOff(invoice, writeOff.Kind, remainder))
}
