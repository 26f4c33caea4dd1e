package document

import (
	"fmt"

	"github.com/google/uuid"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/doctype"
	"corbel/server/internal/position"
	"corbel/server/internal/printable"
)

// ReminderOptions describes a reminder for Invoice.
type ReminderOptions struct {
	ID      uuid.UUID
	Invoice *Document
	Date    civil.Date
	// DueDate is the new deadline.
	DueDate civil.Date
	// TemplateID optionally selects the template variant of the dunning level.
	TemplateID *uuid.UUID
	Statement  printable.Reminder
}

// IssueReminder stores a final reminder whose total is its fee. The caller posts that fee and
// updates the invoice.
func (s *Service) IssueReminder(tx *changefeed.Tx, options ReminderOptions) (*Document, error) {
	reminder := buildReminder(options)
	related, err := loadRelations(tx.DB, reminder)
	if err != nil {
		return nil, err
	}
	number, err := s.deps.Numbers.AllocateNumber(tx, reminder.Type, reminder.Date)
	if err != nil {
		return nil, err
	}
	reminder.Number, reminder.FinalizedAt = &number, &tx.Now
	reminder.applyFinalDefaults(related)
	reminder.deriveState()

	snapshot, err := s.buildSnapshot(tx.DB, reminder, related, options.TemplateID)
	if err != nil {
		return nil, err
	}
	snapshot.Data.Reminder = options.Statement
	if err := s.Insert(tx, reminder); err != nil {
		return nil, err
	}
	if err := tx.DB.Create(snapshot).Error; err != nil {
		return nil, fmt.Errorf("store snapshot of reminder %s: %w", reminder.ID, err)
	}
	return reminder, storePositions(tx, reminder, nil)
}

func buildReminder(options ReminderOptions) *Document {
	invoice := options.Invoice
	return &Document{
		Base:             collection.Base{CompanyID: invoice.CompanyID, ID: options.ID},
		Type:             doctype.Reminder,
		ContactID:        invoice.ContactID,
		SiteID:           invoice.SiteID,
		SourceDocID:      &invoice.ID,
		Date:             options.Date,
		DueDate:          &options.DueDate,
		Subject:          invoice.Subject,
		BuyerReference:   invoice.BuyerReference,
		TaxTreatment:     invoice.TaxTreatment,
		PriceMode:        defaultPriceMode,
		NetTotal:         options.Statement.Fee,
		GrossTotal:       options.Statement.Fee,
		DunningLevel:     options.Statement.Level,
		Positions:        []position.Position{},
		encodedPositions: []byte("[]"),
	}
}
