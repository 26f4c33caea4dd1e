// Package dunning issues and mails the reminders of overdue invoices, and posts their fees.
package dunning

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/balance"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
	"corbel/server/internal/payment"
	"corbel/server/internal/printable"
)

// deadlineDays is the time from the date of a reminder to its new deadline.
const deadlineDays = 7

// Service issues reminders.
type Service struct {
	feed      *changefeed.Feed
	companies *company.Service
	documents *document.Service
	payments  *payment.Service
	journal   *ledger.Journal
}

// Request asks for the next reminder of an invoice.
type Request struct {
	ReminderID     uuid.UUID
	InvoiceID      uuid.UUID
	InvoiceVersion int
	// Recipients may be empty, in which case no mail is sent.
	Recipients []string
}

// NewService returns the dunning service.
func NewService(feed *changefeed.Feed, companies *company.Service, documents *document.Service, payments *payment.Service, journal *ledger.Journal) *Service {
	return &Service{feed: feed, companies: companies, documents: documents, payments: payments, journal: journal}
}

// CreateReminder issues a final reminder, raises the level of the invoice and adds the level's fee.
// Repeating a reminder's ID returns the stored reminder, and mails it only if it never was.
func (s *Service) CreateReminder(ctx context.Context, companyID uuid.UUID, request Request) (*document.Document, error) {
	if len(request.Recipients) > 0 {
		if err := document.CheckRecipients(request.Recipients); err != nil {
			return nil, err
		}
	}
	reminder, err := s.documents.Write(ctx, companyID, func(tx *changefeed.Tx) (*document.Document, error) {
		stored, err := s.documents.Find(tx, request.ReminderID)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			return s.issueReminder(tx, request)
		}
		if err != nil {
			return nil, err
		}
		if stored.Type != doctype.Reminder || *stored.SourceDocID != request.InvoiceID {
			return nil, apperror.NewConflict("document_exists", "Another document already has this ID.")
		}
		return stored, nil
	})
	if err != nil || len(request.Recipients) == 0 {
		return reminder, err
	}
	if err := s.documents.SendOnce(ctx, reminder, document.SendOptions{Recipients: request.Recipients}); err != nil {
		return nil, fmt.Errorf("send reminder %s: %w", reminder.ID, err)
	}
	return s.documents.Get(ctx, companyID, reminder.ID)
}

func (s *Service) issueReminder(tx *changefeed.Tx, request Request) (*document.Document, error) {
	invoice, err := s.findUnpaidInvoice(tx, request)
	if err != nil {
		return nil, err
	}
	owner, err := s.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return nil, err
	}
	today := owner.GetToday(tx.Now)
	level, err := findDueLevel(invoice, owner, today)
	if err != nil {
		return nil, err
	}
	payments, err := s.payments.ListActive(tx, invoice.ID)
	if err != nil {
		return nil, err
	}

	reminder, err := s.documents.IssueReminder(tx, document.ReminderOptions{
		ID:         request.ReminderID,
		Invoice:    invoice,
		Date:       today,
		DueDate:    today.AddDays(deadlineDays),
		TemplateID: level.TemplateID,
		Statement:  buildStatement(invoice, level, payments),
	})
	if err != nil {
		return nil, err
	}
	invoice.DunningLevel = level.Level
	invoice.Settlement = invoice.Add(balance.Settlement{FeeTotal: level.Fee})
	if err := s.documents.UpdateState(tx, invoice, "dunning_level", "fee_total"); err != nil {
		return nil, err
	}
	return reminder, s.journal.Post(tx, owner, buildFeePosting(reminder, owner))
}

// findUnpaidInvoice checks the balance before the version, so that a client that missed a payment
// learns why its reminder is rejected.
func (s *Service) findUnpaidInvoice(tx *changefeed.Tx, request Request) (*document.Document, error) {
	invoice, err := s.documents.FindHeader(tx, request.InvoiceID)
	if err != nil {
		return nil, err
	}
	if !invoice.Type.IsInvoice() || !invoice.IsFinal() {
		return nil, apperror.NewInvalid("not_an_invoice", "Only a finalized invoice can have a reminder.")
	}
	if !invoice.Balance.IsPositive() {
		return nil, apperror.NewConflict("already_settled", invoice.GetNumber()+" is already paid or settled, so no reminder was created.")
	}
	return invoice, s.documents.CheckVersion(invoice, request.InvoiceVersion)
}

// findDueLevel returns the level that follows that of invoice. The last level repeats.
func findDueLevel(invoice *document.Document, owner *company.Company, today civil.Date) (company.DunningLevel, error) {
	levels := owner.DunningLevels
	if len(levels) == 0 {
		return company.DunningLevel{}, apperror.NewInvalid("no_dunning_levels", "Add a reminder level in Settings first.")
	}
	level := levels[min(invoice.DunningLevel, len(levels)-1)]
	if firstDate := invoice.DueDate.AddDays(level.Days + 1); today.Before(firstDate) {
		formattedDate := locale.New(owner.Locale, owner.Currency).FormatDate(firstDate)
		return level, apperror.NewInvalid("reminder_not_due", fmt.Sprintf("Reminder %d is possible from %s.", level.Level, formattedDate))
	}
	return level, nil
}

func buildStatement(invoice *document.Document, level company.DunningLevel, payments []*payment.Payment) printable.Reminder {
	statement := printable.Reminder{
		Level:          level.Level,
		InvoiceNumber:  invoice.GetNumber(),
		InvoiceDate:    invoice.Date,
		InvoiceDueDate: *invoice.DueDate,
		InvoiceGross:   invoice.GrossTotal,
		CreditedTotal:  invoice.CreditedTotal.Add(invoice.WrittenOffTotal),
		EarlierFees:    invoice.FeeTotal,
		Fee:            level.Fee,
		Balance:        invoice.Balance.Add(level.Fee),
	}
	for _, received := range payments {
		statement.Payments = append(statement.Payments, printable.Payment{Date: received.Date, Amount: received.Amount})
	}
	return statement
}

// buildFeePosting posts the total of reminder, which is its fee, to the open item of its invoice.
func buildFeePosting(reminder *document.Document, owner *company.Company) ledger.Posting {
	label := locale.New(owner.Locale, owner.Currency).Translate("Reminder fee", "Mahngebühr")
	return ledger.Posting{
		Date:        ledger.GetFirstOpenDate(owner, reminder.Date),
		Description: label + " " + reminder.FormatReference(),
		DocumentID:  &reminder.ID,
		Lines: []ledger.PostingLine{
			{Role: ledger.RoleReceivables, Amount: reminder.GrossTotal, OpenItemID: reminder.SourceDocID},
			{Role: ledger.RoleFeeIncome, Amount: reminder.GrossTotal.Neg()},
		},
	}
}
