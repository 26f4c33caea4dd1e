// Package mail queues outgoing mail in PostgreSQL and delivers it by SMTP, at least once.
package mail

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/config"
	"corbel/server/internal/jobs"
)

const deliveryTaskType = "mail:deliver"

// CompletionCallback records the result of a message, in the transaction that removes it from the queue.
type CompletionCallback func(tx *changefeed.Tx, result Result) error

// Mailer queues and delivers messages.
type Mailer struct {
	feed      *changefeed.Feed
	runner    *jobs.Runner
	smtp      config.SMTP
	cipher    messageCipher
	callbacks map[string]CompletionCallback
}

// NewMailer returns a mailer and registers its tasks. Pending messages are encrypted with a key derived from secret.
func NewMailer(feed *changefeed.Feed, runner *jobs.Runner, smtp config.SMTP, secret string) (*Mailer, error) {
	cipher, err := newMessageCipher(secret)
	if err != nil {
		return nil, err
	}
	mailer := &Mailer{feed: feed, runner: runner, smtp: smtp, cipher: cipher, callbacks: map[string]CompletionCallback{}}
	runner.RegisterTask(deliveryTaskType, mailer.deliverMail)
	runner.RegisterPeriodicTask("mail:enqueue-due", 30*time.Second, mailer.enqueueDueMail)
	return mailer, nil
}

// OnCompletion sets the callback of topic. Call it before the server accepts requests.
func (m *Mailer) OnCompletion(topic string, callback CompletionCallback) {
	m.callbacks[topic] = callback
}

// Enqueue stores message in tx and starts its delivery on commit. It returns the mail's ID.
func (m *Mailer) Enqueue(tx *changefeed.Tx, message Message) (uuid.UUID, error) {
	mailID, err := m.StoreMessage(tx.DB, tx.CompanyID, message)
	if err != nil {
		return uuid.Nil, err
	}
	tx.AfterCommit(func() { m.StartDelivery(context.Background(), mailID) })
	return mailID, nil
}

// StoreMessage is the first half of Enqueue, for a transaction that belongs to no company.
func (m *Mailer) StoreMessage(db *gorm.DB, companyID uuid.UUID, message Message) (uuid.UUID, error) {
	encryptedMessage, err := m.cipher.encryptMessage(message)
	if err != nil {
		return uuid.Nil, err
	}
	now := m.feed.Now()
	outgoing := OutgoingMail{
		ID:               uuid.New(),
		CompanyID:        companyID,
		Topic:            message.Topic,
		ReferenceID:      message.ReferenceID,
		EncryptedMessage: encryptedMessage,
		NextAttemptAt:    now,
		CreatedAt:        now,
	}
	return outgoing.ID, db.Create(&outgoing).Error
}

// StartDelivery is the second half of Enqueue. If Redis is unavailable, enqueueDueMail starts it later.
func (m *Mailer) StartDelivery(ctx context.Context, mailID uuid.UUID) {
	if err := m.scheduleDelivery(ctx, mailID, 0); err != nil {
		slog.WarnContext(ctx, "mail delivery postponed", "error", err)
	}
}

func (m *Mailer) scheduleDelivery(ctx context.Context, mailID uuid.UUID, delay time.Duration) error {
	if err := m.runner.EnqueueTask(ctx, deliveryTaskType, []byte(mailID.String()), delay); err != nil {
		return fmt.Errorf("enqueue delivery of mail %s: %w", mailID, err)
	}
	return nil
}

// enqueueDueMail recovers mail whose task was lost with Redis or with a crashed instance.
func (m *Mailer) enqueueDueMail(ctx context.Context) error {
	var mailIDs []uuid.UUID
	err := m.feed.DB(ctx).Model(&OutgoingMail{}).Where("next_attempt_at <= ?", m.feed.Now()).Pluck("id", &mailIDs).Error
	if err != nil {
		return err
	}
	for _, mailID := range mailIDs {
		if err := m.scheduleDelivery(ctx, mailID, 0); err != nil {
			return err
		}
	}
	return nil
}
