package mail

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"corbel/server/internal/config"
)

const (
	smtpTimeout           = 30 * time.Second
	minPermanentReplyCode = 500
)

var errInvalidMessage = errors.New("invalid message")

func sendMessage(ctx context.Context, settings config.SMTP, mailID uuid.UUID, message Message) error {
	mimeMessage, err := buildMIMEMessage(settings.From, mailID, message)
	if err != nil {
		return fmt.Errorf("%w: %w", errInvalidMessage, err)
	}
	client, err := gomail.NewClient(settings.Host, buildClientOptions(settings)...)
	if err != nil {
		return err
	}
	// An error after the server accepted the message, such as a failed QUIT, must not cause a retry.
	if err := client.DialAndSendWithContext(ctx, mimeMessage); err != nil && !mimeMessage.IsDelivered() {
		return err
	}
	return nil
}

// describePermanentFailure returns the users' message if the mail itself was rejected. Connection and
// login errors are not permanent: they end when the operator corrects the settings.
func describePermanentFailure(err error) (failureMessage string, isPermanent bool) {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case errors.Is(err, errInvalidMessage):
		return rejectedMessage, true
	case !isSendError || sendError.ErrorCode() < minPermanentReplyCode:
		return "", false
	case sendError.Reason == gomail.ErrSMTPRcptTo:
		return rejectedMessage, true
	default:
		return undeliverableMessage, true
	}
}

func buildClientOptions(settings config.SMTP) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch settings.TLSMode {
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery never selects PLAIN on an unencrypted connection, and local relays rarely offer more.
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username == "" {
		return options
	}
	return append(options, gomail.WithSMTPAuth(authType),
		gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
}

func buildMIMEMessage(from string, mailID uuid.UUID, message Message) (*gomail.Msg, error) {
	sender, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, err
	}
	sender.Name = cmp.Or(joinLines(message.SenderName), sender.Name)
	_, senderDomain, _ := strings.Cut(sender.Address, "@")

	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.FromMailAddress(sender)
	// Every attempt has the same Message-ID, so mail systems can discard a duplicate.
	mimeMessage.SetMessageIDWithValue(mailID.String() + "@" + senderDomain)
	mimeMessage.Subject(joinLines(message.Subject))
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		mimeMessage.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	}
	err = mimeMessage.To(message.Recipients...)
	if message.ReplyTo != "" {
		err = errors.Join(err, mimeMessage.ReplyTo(message.ReplyTo))
	}
	for _, attachment := range message.Attachments {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		err = errors.Join(err, mimeMessage.AttachReader(attachment.Name, bytes.NewReader(attachment.Content), contentType))
	}
	return mimeMessage, err
}

func joinLines(text string) string { return strings.Join(strings.Fields(text), " ") }
