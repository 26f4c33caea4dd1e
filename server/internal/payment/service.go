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
	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
)

// Service records payments. A wrong one is reversed, never edited or deleted.
type Service struct {
	*collection.Collection[*Payment]
	companies *company.Service
	documents *document.Service
	journal   *ledger.Journal
	writeOffs *WriteOffs
}

// NewService returns the payment service.
func NewService(feed *changefeed.Feed, companies *company.Service, documents *document.Service, journal *ledger.Journal) *Service {
	payments := collection.New(feed, collection.Options[*Payment]{
		EntityType:   "payment",
		Label:        "payment",
		BuildSortKey: func(payment *Payment) string { return collection.BuildDateSortKey(payment.Date, payment.CreatedAt) },
		IsDescending: true,
	})
	writeOffs := newWriteOffs(feed, companies, documents, journal)
	return &Service{Collection: payments, companies: companies, documents: documents, journal: journal, writeOffs: writeOffs}
}

// Create stores and posts payment, and updates its document. Repeating a payment's ID returns the
// stored payment and posts nothing.
func (s *Service) Create(ctx context.Context, companyID uuid.UUID, payment *Payment) (*Payment, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Payment, error) {
		stored, err := s.Find(tx, payment.ID)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			return payment, s.recordPayment(tx, payment)
		}
		if err != nil {
			return nil, err
		}
		if stored.DocumentID != payment.DocumentID || !stored.Amount.Equal(payment.Amount) {
			return nil, apperror.NewConflict("payment_exists", "This payment was already recorded with other details.")
		}
		return stored, nil
	})
}

func (s *Service) recordPayment(tx *changefeed.Tx, payment *Payment) error {
	if payment.Amount.IsZero() {
		return apperror.NewInvalidField("amount", "Enter an amount other than zero.")
	}
	openItem, err := s.documents.FindHeader(tx, payment.DocumentID)
	if err != nil {
		return err
	}
	if err := checkDirection(openItem, payment.Amount); err != nil {
		return err
	}
	owner, err := s.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	payment.Date = cmp.Or(payment.Date, owner.GetToday(tx.Now))
	payment.Method = cmp.Or(payment.Method, defaultMethod)

	if err := s.documents.ApplySettlement(tx, openItem, balance.Settlement{PaidTotal: payment.Amount}); err != nil {
		return err
	}
	if payment.Recoveries, err = s.writeOffs.recoverBadDebts(tx, openItem, payment); err != nil {
		return err
	}
	if err := s.Insert(tx, payment); err != nil {
		return err
	}
	return s.journal.Post(tx, owner, buildPaymentPosting(payment, openItem, owner))
}

// checkDirection keeps the paid total of an invoice at or above zero, and that of a credit note at or below it.
func checkDirection(openItem *document.Document, amount decimal.Decimal) error {
	paidTotal := openItem.PaidTotal.Add(amount)
	switch {
	case openItem.Type.IsInvoice() && paidTotal.IsNegative():
		return apperror.NewInvalidField("amount", "A refund can't be more than what was paid.")
	case openItem.Type == doctype.CreditNote && openItem.IsOpenItem() && paidTotal.IsPositive():
		return apperror.NewInvalidField("amount", "A credit note is settled by a refund, which is a negative amount.")
	default:
		return nil
	}
}

// Reverse undoes a payment and its write-offs, and restores the bad debts that it recovered. It
// returns a reversed payment unchanged.
func (s *Service) Reverse(ctx context.Context, companyID, id uuid.UUID) (*Payment, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Payment, error) {
		payment, err := s.Find(tx, id)
		if err != nil || payment.ReversedAt != nil {
			return payment, err
		}
		return payment, s.reversePayment(tx, payment)
	})
}

func (s *Service) reversePayment(tx *changefeed.Tx, payment *Payment) error {
	openItem, err := s.documents.FindHeader(tx, payment.DocumentID)
	if err != nil {
		return err
	}
	if checkDirection(openItem, payment.Amount.Neg()) != nil {
		return apperror.NewConflict("payment_refunded", "Some of this money was paid back. Reverse that first.")
	}
	owner, err := s.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	if err := s.writeOffs.reverseForPayment(tx, openItem, payment.ID); err != nil {
		return err
	}
	if err := s.documents.ApplySettlement(tx, openItem, balance.Settlement{PaidTotal: payment.Amount.Neg()}); err != nil {
		return err
	}
	if err := s.journal.ReversePayment(tx, owner, payment.ID); err != nil {
		return err
	}
	if err := s.writeOffs.restoreBadDebts(tx, openItem, payment.Recoveries); err != nil {
		return err
	}
	payment.ReversedAt = &tx.Now
	return s.Update(tx, payment, "reversed_at")
}

// ListActive returns the payments of a document that are not reversed, oldest first.
func (s *Service) ListActive(tx *changefeed.Tx, documentID uuid.UUID) ([]*Payment, error) {
	var payments []*Payment
	if err := s.Select(tx).Where("document_id = ? AND reversed_at IS NULL", documentID).Order("sort_key").Find(&payments).Error; err != nil {
		return nil, fmt.Errorf("load payments of document %s: %w", documentID, err)
	}
	return payments, nil
}
