package document

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/company"
	"corbel/server/internal/doctype"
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

// MailText is the subject and the body of a mail.
type MailText struct {
	Subject string
	Message string
}

// GetMailText returns the text that Send uses unless its options replace it.
func (s *Service) GetMailText(ctx context.Context, companyID, id uuid.UUID) (MailText, error) {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return MailText{}, err
	}
	sender, err := s.deps.Companies.Get(ctx, companyID, companyID)
	if err != nil {
		return MailText{}, err
	}
	return loadStandardText(s.deps.Feed.DB(ctx), document, sender)
}

func loadStandardText(db *gorm.DB, document *Document, sender *company.Company) (MailText, error) {
	if document.Type != doctype.Reminder {
		return buildDocumentText(document, sender), nil
	}
	snapshot, err := findSnapshot(db, document)
	if err != nil {
		return MailText{}, err
	}
	return buildReminderText(snapshot), nil
}

func buildDocumentText(document *Document, sender *company.Company) MailText {
	language := locale.New(sender.Locale, sender.Currency)
	title := fields.GetTitle(string(document.Type), language) + " " + document.GetNumber()
	return MailText{
		Subject: fmt.Sprintf(language.Translate(englishSubjectFormat, germanSubjectFormat), title, sender.Name),
		Message: fmt.Sprintf(language.Translate(englishTextFormat, germanTextFormat), title, sender.Name),
	}
}

func buildMail(document *Document, sender *company.Company, standardText MailText, options SendOptions, attachments []mail.Attachment) mail.Message {
	message := mail.Message{
		Topic:       mailTopic,
		ReferenceID: document.ID,
		SenderName:  sender.Name,
		Recipients:  options.Recipients,
		Subject:     cmp.Or(strings.TrimSpace(options.Subject), standardText.Subject),
		Text:        cmp.Or(strings.TrimSpace(options.Message), standardText.Message),
		Attachments: attachments,
	}
	if mail.IsValidAddress(sender.Email) {
		message.ReplyTo = sender.Email
	}
	return message
}
