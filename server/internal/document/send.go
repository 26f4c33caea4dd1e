package document

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/mail"
)

const mailTopic = "document"

// DeliveryStatus is the state of one mail.
type DeliveryStatus string

// The delivery statuses.
const (
	DeliveryQueued DeliveryStatus = "queued"
	DeliverySent   DeliveryStatus = "sent"
	DeliveryFailed DeliveryStatus = "failed"
)

// Delivery records one mail of a document. Its ID is the ID of that mail.
type Delivery struct {
	ID             uuid.UUID      `json:"id"`
	Recipients     []string       `json:"recipients"`
	Status         DeliveryStatus `json:"status"`
	FailureMessage string         `json:"failureMessage,omitzero"`
	QueuedAt       time.Time      `json:"queuedAt"`
	CompletedAt    *time.Time     `json:"completedAt,omitzero"`
}

// SendOptions addresses a mail. An empty Subject or Message selects the standard text.
type SendOptions struct {
	Recipients []string
	Subject    string
	Message    string
	// SignatureID optionally selects a signed copy as the attachment.
	SignatureID *uuid.UUID
}

// Send queues a mail with the PDF of a final document. The document counts as sent once the SMTP
// server has accepted the mail.
func (s *Service) Send(ctx context.Context, companyID, id uuid.UUID, options SendOptions) error {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return err
	}
	if !document.IsFinal() {
		return apperror.NewConflict("document_not_final", "Finalize this document before sending it.")
	}
	if options.Recipients, err = normalizeRecipients(options.Recipients); err != nil {
		return err
	}
	attachments, err := s.listAttachments(ctx, document, options.SignatureID)
	if err != nil {
		return err
	}
	return s.deps.Feed.Write(ctx, companyID, func(tx *changefeed.Tx) error {
		return s.enqueueDelivery(tx, id, options, attachments)
	})
}

func (s *Service) listAttachments(ctx context.Context, document *Document, signatureID *uuid.UUID) ([]mail.Attachment, error) {
	pdf, err := s.getAttachedPDF(ctx, document, signatureID)
	if err != nil {
		return nil, err
	}
	attachments, err := s.listXRechnungAttachments(ctx, document)
	return slices.Insert(attachments, 0, mail.Attachment{Name: pdf.FileName, ContentType: "application/pdf", Content: pdf.Content}), err
}

func (s *Service) getAttachedPDF(ctx context.Context, document *Document, signatureID *uuid.UUID) (PDF, error) {
	if signatureID == nil {
		return s.getPDF(ctx, document)
	}
	return s.GetSignedPDF(ctx, document.CompanyID, document.ID, *signatureID)
}

func (s *Service) enqueueDelivery(tx *changefeed.Tx, id uuid.UUID, options SendOptions, attachments []mail.Attachment) error {
	document, err := s.FindHeader(tx, id)
	if err != nil {
		return err
	}
	sender, err := s.deps.Companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	standardText, err := loadStandardText(tx.DB, document, sender)
	if err != nil {
		return err
	}
	mailID, err := s.deps.Mailer.Enqueue(tx, buildMail(document, sender, standardText, options, attachments))
	if err != nil {
		return err
	}
	delivery := Delivery{ID: mailID, Recipients: options.Recipients, Status: DeliveryQueued, QueuedAt: tx.Now}
	document.Deliveries = append(document.Deliveries, delivery)
	return s.updateDeliveries(tx, document)
}

func (s *Service) recordDeliveryResult(tx *changefeed.Tx, result mail.Result) error {
	document, err := s.FindHeader(tx, result.ReferenceID)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(document.Deliveries, func(delivery Delivery) bool { return delivery.ID == result.MailID })
	if index < 0 {
		return fmt.Errorf("document %s has no delivery %s", document.ID, result.MailID)
	}
	delivery := &document.Deliveries[index]
	delivery.Status, delivery.FailureMessage, delivery.CompletedAt = DeliveryFailed, result.FailureMessage, &tx.Now
	if result.IsDelivered {
		delivery.Status = DeliverySent
		document.SentAt = cmp.Or(document.SentAt, &tx.Now)
	}
	return s.updateDeliveries(tx, document)
}

// updateDeliveries keeps the version: a client cannot foresee when a mail completes, and its next
// command must not fail as stale because of it.
func (s *Service) updateDeliveries(tx *changefeed.Tx, document *Document) error {
	document.deriveState()
	return s.UpdateKeepingVersion(tx, document, "deliveries", "sent_at", "status")
}

func normalizeRecipients(recipients []string) ([]string, error) {
	if len(recipients) == 0 {
		return nil, apperror.NewInvalidField("recipients", "Enter at least one e-mail address.")
	}
	var addresses []string
	for _, recipient := range recipients {
		address := strings.TrimSpace(recipient)
		if !mail.IsValidAddress(address) {
			return nil, apperror.NewInvalidField("recipients", fmt.Sprintf("“%s” isn't a valid e-mail address.", address))
		}
		if !slices.Contains(addresses, address) {
			addresses = append(addresses, address)
		}
	}
	return addresses, nil
}
