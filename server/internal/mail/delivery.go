package mail

import (
	"context"
	"log/slog"
	"time"

	"corbel/server/internal/changefeed"
)

const (
	// The delays double from firstRetryDelay to maxRetryDelay, so the attempts span about six hours.
	maxAttemptCount = 42
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 10 * time.Minute
	// leaseDuration is how long an attempt excludes others. It must exceed smtpTimeout.
	leaseDuration = 2 * time.Minute

	rejectedMessage      = "The mail server refused this e-mail. Check the address and send it again."
	undeliverableMessage = "This e-mail couldn't be delivered. Please send it again."
)

const leaseMailSQL = `
	UPDATE outgoing_mails SET attempt_count = attempt_count + 1, next_attempt_at = ?
	WHERE id = ? AND (attempt_count = 0 OR next_attempt_at <= ?)
	RETURNING id, company_id, topic, reference_id, encrypted_message, attempt_count`

// deliverMail makes one attempt. A duplicate task finds the mail leased or deleted, and does nothing.
func (m *Mailer) deliverMail(ctx context.Context, mailID []byte) error {
	var outgoing OutgoingMail
	now := m.feed.Now()
	lease := m.feed.DB(ctx).Raw(leaseMailSQL, now.Add(leaseDuration), string(mailID), now).Scan(&outgoing)
	if lease.Error != nil || lease.RowsAffected == 0 {
		return lease.Error
	}
	message, err := m.cipher.decryptMessage(outgoing.EncryptedMessage)
	if err != nil {
		slog.ErrorContext(ctx, "mail was encrypted with another JWT_SECRET", "mail_id", outgoing.ID, "error", err)
		return m.completeMail(ctx, outgoing, Result{FailureMessage: undeliverableMessage})
	}
	if !message.ExpiresAt.IsZero() && now.After(message.ExpiresAt) {
		return m.completeMail(ctx, outgoing, Result{FailureMessage: undeliverableMessage})
	}
	if err := sendMessage(ctx, m.smtp, outgoing.ID, message); err != nil {
		return m.handleFailure(ctx, outgoing, err)
	}
	return m.completeMail(ctx, outgoing, Result{IsDelivered: true})
}

func (m *Mailer) handleFailure(ctx context.Context, outgoing OutgoingMail, cause error) error {
	slog.WarnContext(ctx, "mail not delivered", "mail_id", outgoing.ID, "attempt_count", outgoing.AttemptCount, "error", cause)
	if failureMessage, isPermanent := describePermanentFailure(cause); isPermanent {
		return m.completeMail(ctx, outgoing, Result{FailureMessage: failureMessage})
	}
	if outgoing.AttemptCount >= maxAttemptCount {
		return m.completeMail(ctx, outgoing, Result{FailureMessage: undeliverableMessage})
	}
	delay := calculateRetryDelay(outgoing.AttemptCount)
	if err := m.feed.DB(ctx).Model(&outgoing).Update("next_attempt_at", m.feed.Now().Add(delay)).Error; err != nil {
		return err
	}
	// asynq truncates the schedule to seconds, and the task must not run before next_attempt_at.
	return m.scheduleDelivery(ctx, outgoing.ID, delay+time.Second)
}

func calculateRetryDelay(attemptCount int) time.Duration {
	delay := firstRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}

func (m *Mailer) completeMail(ctx context.Context, outgoing OutgoingMail, result Result) error {
	// A shutdown must not prevent recording a delivery, or the mail would be sent again.
	ctx = context.WithoutCancel(ctx)
	callback, hasCallback := m.callbacks[outgoing.Topic]
	if !hasCallback {
		return m.feed.DB(ctx).Delete(&outgoing).Error
	}
	result.MailID, result.ReferenceID = outgoing.ID, outgoing.ReferenceID
	return m.feed.Transact(ctx, outgoing.CompanyID, func(tx *changefeed.Tx) error {
		if err := callback(tx, result); err != nil {
			return err
		}
		return tx.DB.Delete(&outgoing).Error
	})
}
