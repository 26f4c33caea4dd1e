package dunning

import (
	"context"
	"fmt"

	"corbel/server/internal/document"
	"corbel/server/internal/locale"
)

// A subject takes the invoice number and the sender. A text takes the invoice number, its date, the
// balance, the deadline and the sender.
const (
	englishSubjectFormat = "Payment reminder for invoice %s from %s"
	germanSubjectFormat  = "Zahlungserinnerung zur Rechnung %s von %s"
	englishTextFormat    = "Hello,\n\nOur invoice %s of %s is not settled yet. Please pay %s by %s. The details are in the attached PDF.\n\n" +
		"If you have paid in the last few days, please ignore this reminder.\n\nKind regards\n%s"
	germanTextFormat = "Guten Tag,\n\nunsere Rechnung %s vom %s ist noch nicht ausgeglichen. Bitte zahlen Sie %s bis zum %s. " +
		"Die Einzelheiten finden Sie im Anhang.\n\nFalls Sie inzwischen gezahlt haben, ist diese Erinnerung hinfällig.\n\n" +
		"Mit freundlichen Grüßen\n%s"
)

func (s *Service) sendReminder(ctx context.Context, reminder *document.Document, recipients []string) error {
	snapshot, err := s.documents.GetSnapshot(s.feed.DB(ctx), reminder)
	if err != nil {
		return err
	}
	sender, statement := snapshot.Data.Company, snapshot.Data.Reminder
	language := locale.New(sender.Locale, sender.Currency)
	return s.documents.SendOnce(ctx, reminder, document.SendOptions{
		Recipients: recipients,
		Subject:    fmt.Sprintf(language.Translate(englishSubjectFormat, germanSubjectFormat), statement.InvoiceNumber, sender.Name),
		Message: fmt.Sprintf(language.Translate(englishTextFormat, germanTextFormat),
			statement.InvoiceNumber, language.FormatDate(statement.InvoiceDate),
			language.FormatMoney(statement.Balance), language.FormatDate(snapshot.Data.DueDate), sender.Name),
	})
}
