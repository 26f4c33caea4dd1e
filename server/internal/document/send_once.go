package document

import (
	"context"

	"corbel/server/internal/changefeed"
)

// CheckRecipients returns the error with which a mail to recipients would be rejected.
func CheckRecipients(recipients []string) error {
	_, err := normalizeRecipients(recipients)
	return err
}

// SendOnce queues a mail with the PDF of a final document, unless it already has a delivery. It
// records no Idempotency-Key, so the request that issued the document can call it.
func (s *Service) SendOnce(ctx context.Context, document *Document, options SendOptions) (err error) {
	if options.Recipients, err = normalizeRecipients(options.Recipients); err != nil {
		return err
	}
	attachments, err := s.listAttachments(ctx, document, options.SignatureID)
	if err != nil {
		return err
	}
	return s.deps.Feed.Transact(ctx, document.CompanyID, func(tx *changefeed.Tx) error {
		current, err := s.FindHeader(tx, document.ID)
		if err != nil || len(current.Deliveries) > 0 {
			return err
		}
		return s.enqueueDelivery(tx, document.ID, options, attachments)
	})
}
