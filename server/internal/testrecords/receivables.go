package testrecords

import (
	"fmt"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

// FormatState returns the stored status and balance of document, such as "partlyPaid, balance 690".
func (w *Workspace) FormatState(document api.Document) string {
	stored := w.ReloadDocument(document)
	return fmt.Sprintf("%s, balance %s", stored.Status, stored.Balance)
}

// PostWriteOff requests a write-off, by default of all that is open of invoice as a bad debt.
func (w *Workspace) PostWriteOff(invoice api.Document, fields Fields) *testserver.Response {
	return w.Post("/write-offs", mergeFields(Fields{"id": uuid.New(), "documentId": invoice.ID, "kind": "badDebt"}, fields))
}

// CreateWriteOff stores a write-off with the defaults of PostWriteOff.
func (w *Workspace) CreateWriteOff(invoice api.Document, fields Fields) api.WriteOff {
	return testserver.Decode[api.WriteOff](w.PostWriteOff(invoice, fields))
}

// PostReminder requests a reminder, by default for the current version of invoice.
func (w *Workspace) PostReminder(invoice api.Document, fields Fields) *testserver.Response {
	defaults := Fields{"id": uuid.New(), "version": w.ReloadDocument(invoice).Version}
	return w.Post(GetDocumentPath(invoice)+"/reminders", mergeFields(defaults, fields))
}

// CreateReminder issues a reminder with the defaults of PostReminder.
func (w *Workspace) CreateReminder(invoice api.Document, fields Fields) api.Document {
	return testserver.Decode[api.Document](w.PostReminder(invoice, fields))
}

// PostOpeningReceivable requests an opening receivable, by default of 1,190.00 at 19% for Customer.
func (w *Workspace) PostOpeningReceivable(fields Fields) *testserver.Response {
	defaults := Fields{"id": uuid.New(), "contactId": w.Customer.ID, "number": "2026/88", "date": "2026-12-01", "amount": "1190", "vatRate": "19"}
	return w.Post("/opening-receivables", mergeFields(defaults, fields))
}

// CreateOpeningReceivable stores an opening receivable with the defaults of PostOpeningReceivable.
func (w *Workspace) CreateOpeningReceivable(fields Fields) api.Document {
	return testserver.Decode[api.Document](w.PostOpeningReceivable(fields))
}
