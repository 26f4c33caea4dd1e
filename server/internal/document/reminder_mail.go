package document

import (
	"fmt"

	"corbel/server/internal/locale"
)

// A subject takes the invoice number and the sender. A text takes the invoice number, its date, the
// balance, the deadline and the sender.
const (
	englishReminderSubjectFormat = "Payment reminder for invoice %s from %s"
	germanReminderSubjectFormat  = "Zahlungserinnerung zur Rechnung %s von %s"
	englishReminderTextFormat    = "Hello,\n\nOur invoice %s of %s is not settled yet. Please pay %s by %s. The details are in the attached PDF.\n\n" +
		"If you have paid in the last few days, please ignore this reminder.\n\nKind regards\n%s"
	germanReminderTextFormat = "Guten Tag,\n\nunsere Rechnung %s vom %s ist noch nicht ausgeglichen. Bitte zahlen Sie %s bis zum %s. " +
		"Die Einzelheiten finden Sie im Anhang.\n\nFalls Sie inzwischen gezahlt haben, ist diese Erinnerung hinfällig.\n\n" +
		"Mit freundlichen Grüßen\n%s"
)

func buildReminderText(snapshot *Snapshot) MailText {
	sender, statement := snapshot.Data.Company, snapshot.Data.Reminder
	language := locale.New(sender.Locale, sender.Currency)
	return MailText{
		Subject: fmt.Sprintf(language.Translate(englishReminderSubjectFormat, germanReminderSubjectFormat), statement.InvoiceNumber, sender.Name),
		Message: fmt.Sprintf(language.Translate(englishReminderTextFormat, germanReminderTextFormat),
			statement.InvoiceNumber, language.FormatDate(statement.InvoiceDate),
			language.FormatMoney(statement.Balance), language.FormatDate(snapshot.Data.DueDate), sender.Name),
	}
}
