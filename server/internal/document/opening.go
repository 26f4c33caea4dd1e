package document

import (
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/doctype"
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
	"corbel/server/internal/position"
	"corbel/server/internal/totals"
)

// OpeningReceivable is an unpaid invoice from the company's earlier books.
type OpeningReceivable struct {
	ID        uuid.UUID
	ContactID uuid.UUID
	Number    string
	Date      civil.Date
	DueDate   *civil.Date
	// Amount includes VAT at VatRate.
	Amount  decimal.Decimal
	VatRate decimal.Decimal
}

// CreateOpeningReceivable stores receivable as a final invoice without positions or snapshot. Its
// revenue and VAT are in the earlier books, so it posts against the opening balance account.
// Repeating an ID returns the stored invoice.
func (s *Service) CreateOpeningReceivable(ctx context.Context, companyID uuid.UUID, receivable OpeningReceivable) (*Document, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Document, error) {
		invoice := buildOpeningInvoice(tx, receivable)
		stored, err := s.Find(tx, invoice.ID)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			return invoice, s.insertOpeningInvoice(tx, invoice)
		}
		if err == nil && (!stored.IsOpening || stored.GetNumber() != invoice.GetNumber() || !stored.GrossTotal.Equal(invoice.GrossTotal)) {
			return nil, apperror.NewConflict("document_exists", "This invoice was already added with other details.")
		}
		return stored, err
	})
}

// CancelOpeningReceivable reverses an opening receivable and frees its number, so that it can be
// entered again. It returns a cancelled one unchanged.
func (s *Service) CancelOpeningReceivable(ctx context.Context, companyID, id uuid.UUID) (*Document, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Document, error) {
		invoice, err := s.Find(tx, id)
		switch {
		case err != nil:
			return nil, err
		case !invoice.IsOpening:
			return nil, apperror.NewNotFound("opening receivable")
		case invoice.CancelledAt != nil:
			return invoice, nil
		case !invoice.PaidTotal.IsZero() || !invoice.WrittenOffTotal.IsZero() || !invoice.FeeTotal.IsZero():
			return nil, apperror.NewConflict(apperror.CodeRecordInUse, "First reverse its payments and write-offs, and waive its fees.")
		default:
			return invoice, s.cancelOpeningInvoice(tx, invoice)
		}
	})
}

func buildOpeningInvoice(tx *changefeed.Tx, receivable OpeningReceivable) *Document {
	amount := totals.SplitGross(receivable.Amount, receivable.VatRate)
	return &Document{
		Base:             collection.Base{CompanyID: tx.CompanyID, ID: receivable.ID},
		Type:             doctype.Invoice,
		IsOpening:        true,
		ContactID:        &receivable.ContactID,
		Number:           new(strings.TrimSpace(receivable.Number)),
		Date:             receivable.Date,
		DueDate:          receivable.DueDate,
		TaxTreatment:     TaxStandard,
		PriceMode:        defaultPriceMode,
		VatBreakdown:     []totals.VatAmount{amount},
		NetTotal:         amount.Net,
		VatTotal:         amount.Vat,
		GrossTotal:       receivable.Amount,
		FinalizedAt:      &tx.Now,
		Positions:        []position.Position{},
		encodedPositions: []byte("[]"),
	}
}

func checkOpeningInvoice(invoice *Document, today civil.Date) error {
	switch {
	case invoice.GetNumber() == "" || strings.ContainsFunc(invoice.GetNumber(), unicode.IsControl):
		return apperror.NewInvalidField("number", "Enter the invoice's number.")
	case !invoice.GrossTotal.IsPositive():
		return apperror.NewInvalidField("amount", "Enter an amount above zero.")
	case invoice.Date.After(today):
		return apperror.NewInvalidField("date", "The invoice date can't be in the future.")
	case invoice.DueDate.Before(invoice.Date):
		return apperror.NewInvalidField("dueDate", "An invoice can't be due before its date.")
	default:
		return nil
	}
}

func (s *Service) insertOpeningInvoice(tx *changefeed.Tx, invoice *Document) error {
	related, err := s.requireRelations(tx, invoice)
	if err != nil {
		return err
	}
	invoice.ContactName = related.contact.Name
	if invoice.DueDate == nil {
		invoice.DueDate = new(invoice.Date.AddDays(related.getPaymentTermDays()))
	}
	if invoice.VatTotal.IsZero() {
		invoice.TaxTreatment = related.getDefaultTaxTreatment()
	}
	invoice.deriveState()

	today := related.company.GetToday(tx.Now)
	if err := checkOpeningInvoice(invoice, today); err != nil {
		return err
	}
	if err := s.deps.Numbers.ReserveNumber(tx, invoice.GetNumber(), today); err != nil {
		return err
	}
	if err := s.Insert(tx, invoice); err != nil {
		return err
	}
	if err := storePositions(tx, invoice, nil); err != nil {
		return err
	}
	return s.deps.Journal.Post(tx, related.company, buildOpeningPosting(invoice, related.company))
}

func (s *Service) cancelOpeningInvoice(tx *changefeed.Tx, invoice *Document) error {
	owner, err := s.deps.Companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	invoice.CancelledAt, invoice.CreditedTotal = &tx.Now, invoice.GrossTotal
	if err := s.UpdateState(tx, invoice, "cancelled_at", "credited_total"); err != nil {
		return err
	}
	if err := s.deps.Numbers.ReleaseNumber(tx, invoice.GetNumber()); err != nil {
		return err
	}
	return s.deps.Journal.ReverseDocument(tx, owner, invoice.ID)
}

func buildOpeningPosting(invoice *Document, owner *company.Company) ledger.Posting {
	prefix := locale.New(owner.Locale, owner.Currency).Translate("Opening balance ", "Saldovortrag ")
	return ledger.Posting{
		Date:        ledger.GetFirstOpenDate(owner, invoice.Date),
		Description: prefix + invoice.FormatReference(),
		DocumentID:  &invoice.ID,
		Lines: []ledger.PostingLine{
			{Role: ledger.RoleReceivables, Amount: invoice.GrossTotal, OpenItemID: &invoice.ID},
			{Role: ledger.RoleOpeningBalance, Amount: invoice.GrossTotal.Neg()},
		},
	}
}
