package testserver

import (
	"bytes"
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	netmail "net/mail"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/require"

	"corbel/server/internal/mail"
)

// Mail is a received message.
type Mail struct {
	SenderName  string
	Recipients  []string
	ReplyTo     string
	Subject     string
	Text        string
	Attachments []mail.Attachment
}

func parseMail(tb testing.TB, content []byte) (received Mail) {
	tb.Helper()
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	require.NoError(tb, err)
	received.Subject, err = new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(tb, err)
	sender, err := netmail.ParseAddress(message.Header.Get("From"))
	require.NoError(tb, err)
	received.SenderName = sender.Name
	recipients, err := message.Header.AddressList("To")
	require.NoError(tb, err)
	for _, recipient := range recipients {
		received.Recipients = append(received.Recipients, recipient.Address)
	}
	if replyTo, err := netmail.ParseAddress(message.Header.Get("Reply-To")); err == nil {
		received.ReplyTo = replyTo.Address
	}
	received.readPart(tb, textproto.MIMEHeader(message.Header), message.Body)
	return received
}

func (m *Mail) readPart(tb testing.TB, header textproto.MIMEHeader, body io.Reader) {
	tb.Helper()
	contentType, parameters, err := mime.ParseMediaType(header.Get("Content-Type"))
	require.NoError(tb, err)
	if boundary := parameters["boundary"]; boundary != "" {
		m.readNestedParts(tb, multipart.NewReader(body, boundary))
		return
	}
	switch header.Get("Content-Transfer-Encoding") {
	case "base64":
		body = base64.NewDecoder(base64.StdEncoding, body)
	case "quoted-printable":
		body = quotedprintable.NewReader(body)
	}
	content, err := io.ReadAll(body)
	require.NoError(tb, err)
	if name := parameters["name"]; name != "" {
		m.Attachments = append(m.Attachments, mail.Attachment{Name: name, ContentType: contentType, Content: content})
	} else if contentType == "text/plain" {
		m.Text = string(content)
	}
}

func (m *Mail) readNestedParts(tb testing.TB, parts *multipart.Reader) {
	tb.Helper()
	for {
		part, err := parts.NextRawPart()
		if errors.Is(err, io.EOF) {
			return
		}
		require.NoError(tb, err)
		m.readPart(tb, part.Header, part)
	}
}
