package document

import (
	"cmp"
	"fmt"
	"strings"

	"corbel/server/internal/company"
	"corbel/server/internal/fields"
	"corbel/server/internal/locale"
	"corbel/server/internal/mail"
)

// Each format takes the title with the number, then the name of the sender.
const (
	englishSubjectFormat = "%s from %s"
	germanSubjectFormat  = "%s von %s"
	englishTextFormat    = "Hello,\n\n%s is attached as a PDF. If you have any questions, just reply to this e-mail.\n\nKind regards\n%s"
	germanTextFormat     = "Guten Tag,\n\n%s finden Sie als PDF im Anhang. Bei Fragen antworten Sie einfach auf diese E-Mail.\n\n" +
		"Mit freundlichen Grüßen\n%s"
)

func buildMail(document *Document, sender *company.Company, options SendOptions, pdf PDF) mail.Message {
	language := locale.New(sender.Locale, sender.Currency)
	title := fields.GetTitle(string(document.Type), language) + " " + document.GetNumber()
	standardSubject := fmt.Sprintf(language.Translate(englishSubjectFormat, germanSubjectFormat), title, sender.Name)
	standardText := fmt.Sprintf(language.Translate(englishTextFormat, germanTextFormat), title, sender.Name)

	message := mail.Message{
		Topic:       mailTopic,
		ReferenceID: document.ID,
		SenderName:  sender.Name,
		Recipients:  options.Recipients,
		Subject:     cmp.Or(strings.TrimSpace(options.Subject), standardSubject),
		Text:        cmp.Or(strings.TrimSpace(options.Message), standardText),
		Attachments: []mail.Attachment{{Name: pdf.FileName, ContentType: "application/pdf", Content: pdf.Content}},
	}
	if mail.IsValidAddress(sender.Email) {
		message.ReplyTo = sender.Email
	}
	return message
}
