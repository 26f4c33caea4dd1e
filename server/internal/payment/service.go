package payment

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/balance"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
)

// Service records payments. They are never edited or deleted.
type Service struct {
	*collection.Collection[*Payment]
	companies *company.Service
	documents *document.Service
	journal   *ledger.Journal
}

// NewService returns the payment service.
func NewService(feed *changefeed.Feed, companies *company.Service, documents *document.Service, journal *ledger.Journal) *Service {
	payments := collection.New(feed, collection.Options[*Payment]{
		EntityType:   "payment",
		Label:        "payment",
		BuildSortKey: func(payment *Payment) string { return collection.BuildDateSortKey(payment.Date, payment.CreatedAt) },
		IsDescending: true,
	})
	return &Service{Collection: payments, companies: companies, documents: documents, journal: journal}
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
	if openItem.Type.IsInvoice() && openItem.PaidTotal.Add(payment.Amount).IsNegative() {
		return apperror.NewInvalidField("amount", "A refund can't be more than what was paid.")
	}
	owner, err := s.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	payment.Date = cmp.Or(payment.Date, owner.GetToday(tx.Now))
	payment.Method = cmp.Or(payment.Method, MethodBank)

	if err := s.documents.ApplySettlement(tx, openItem, balance.Settlement{PaidTotal: payment.Amount}); err != nil {
		return err
	}
	if err := s.Insert(tx, payment); err != nil {
		return err
	}
	return s.journal.Post(tx, owner, buildPosting(payment, openItem, owner))
}

// buildPosting dates the entry on the first open day, because a payment may arrive from an offline
// client after its date was locked.
func buildPosting(payment *Payment, openItem *document.Document, owner *company.Company) ledger.Posting {
	moneyRole := ledger.RoleBank
	if payment.Method == MethodCash {
		moneyRole = ledger.RoleCash
	}
	return ledger.Posting{
		Date:        ledger.GetFirstOpenDate(owner, payment.Date),
		Description: getJournalLabel(payment, locale.New(owner.Locale, owner.Currency)) + " " + openItem.FormatReference(),
		DocumentID:  &openItem.ID,
		PaymentID:   &payment.ID,
		Lines: []ledger.PostingLine{
			{Role: moneyRole, Amount: payment.Amount},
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
