package mail_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/config"
	"corbel/server/internal/mail"
	"corbel/server/internal/testserver"
)

const recipient = "customer@example.com"

// enqueueMessage sends message to recipient, and returns a function that waits for its result.
func enqueueMessage(t *testing.T, server *testserver.Server, message mail.Message) (waitForResult func() mail.Result) {
	t.Helper()
	results := make(chan mail.Result, 1)
	message.Topic, message.Recipients, message.Text = "test", []string{recipient}, "Grüße"
	server.App.Mailer.OnCompletion(message.Topic, func(tx *changefeed.Tx, result mail.Result) error {
		tx.AfterCommit(func() { results <- result })
		return nil
	})
	require.NoError(t, server.App.Feed.Transact(t.Context(), uuid.New(), func(tx *changefeed.Tx) error {
		_, err := server.App.Mailer.Enqueue(tx, message)
		return err
	}))
	return func() mail.Result {
		testserver.WaitUntil(t, "the mail completes", func() bool { return len(results) > 0 })
		return <-results
	}
}

// waitForFailedAttempt returns the mail once its first attempt has replaced the lease with a retry time.
func waitForFailedAttempt(t *testing.T, server *testserver.Server) (outgoing mail.OutgoingMail) {
	t.Helper()
	testserver.WaitUntil(t, "the first attempt has failed", func() bool {
		latestRetryAt := server.Clock.Now().Add(time.Minute)
		return server.DB.Take(&outgoing, "attempt_count = 1 AND next_attempt_at < ?", latestRetryAt).Error == nil
	})
	return outgoing
}

func startRetry(server *testserver.Server) {
	server.Clock.Advance(time.Hour)
	server.RunPeriodicTasks()
}

func TestMailArrivesWithAttachmentAndReplyTo(t *testing.T) {
	server := testserver.Start(t)
	attachments := []mail.Attachment{{Name: "INV-1.pdf", ContentType: "application/pdf", Content: []byte("%PDF\x00\xff\r\n")}}

	enqueueMessage(t, server, mail.Message{SenderName: `Müller "Dach"`, ReplyTo: "office@example.com", Subject: "Für Sie", Attachments: attachments})

	expected := testserver.Mail{
		SenderName: `Müller "Dach"`, Recipients: []string{recipient}, ReplyTo: "office@example.com",
		Subject: "Für Sie", Text: "Grüße", Attachments: attachments,
	}
	assert.Equal(t, expected, server.Inbox.WaitForMail(recipient))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := testserver.Start(t)

	enqueueMessage(t, server, mail.Message{Subject: "Invoice\r\nReply-To: other@example.com"})

	assert.Equal(t, "Invoice Reply-To: other@example.com", server.Inbox.WaitForMail(recipient).Subject)
}

func TestCallbackLearnsOfDelivery(t *testing.T) {
	referenceID := uuid.New()

	result := enqueueMessage(t, testserver.Start(t), mail.Message{ReferenceID: referenceID})()

	assert.True(t, result.IsDelivered)
	assert.Equal(t, referenceID, result.ReferenceID)
}

func TestCallbackLearnsOfPermanentRejection(t *testing.T) {
	server := testserver.Start(t)
	server.Inbox.RejectRecipient(recipient, 550)

	result := enqueueMessage(t, server, mail.Message{})()

	assert.False(t, result.IsDelivered)
	assert.Contains(t, result.FailureMessage, "Check the address")
}

func TestTemporaryFailureIsRetried(t *testing.T) {
	server := testserver.Start(t)
	server.Inbox.RejectRecipient(recipient, 451)
	waitForResult := enqueueMessage(t, server, mail.Message{})
	waitForFailedAttempt(t, server)

	server.Inbox.AcceptRecipient(recipient)

	assert.True(t, waitForResult().IsDelivered)
}

func TestDeliveryFailsAfterLastAttempt(t *testing.T) {
	server := testserver.Start(t)
	server.Inbox.RejectRecipient(recipient, 451)
	waitForResult := enqueueMessage(t, server, mail.Message{})
	outgoing := waitForFailedAttempt(t, server)
	require.NoError(t, server.DB.Model(&outgoing).Update("attempt_count", 41).Error)

	startRetry(server)

	assert.Contains(t, waitForResult().FailureMessage, "couldn't be delivered")
}

func TestExpiredMessageIsNotDelivered(t *testing.T) {
	server := testserver.Start(t)

	result := enqueueMessage(t, server, mail.Message{ExpiresAt: server.Clock.Now().Add(-time.Second)})()

	assert.False(t, result.IsDelivered)
	assert.Zero(t, server.Inbox.CountUnread(recipient))
}

func TestMailWithLostTaskIsDeliveredOnce(t *testing.T) {
	server := testserver.Start(t)
	mailID, err := server.App.Mailer.StoreMessage(server.DB, uuid.Nil, mail.Message{Recipients: []string{recipient}})
	require.NoError(t, err)

	server.RunPeriodicTasks()
	server.RunPeriodicTasks()

	testserver.WaitUntil(t, "the mail has left the queue", func() bool {
		return server.DB.Find(&mail.OutgoingMail{}, "id = ?", mailID).RowsAffected == 0
	})
	assert.Equal(t, 1, server.Inbox.CountUnread(recipient))
}

func TestPendingMailIsEncrypted(t *testing.T) {
	server := testserver.Start(t)
	server.Inbox.RejectRecipient(recipient, 451)

	enqueueMessage(t, server, mail.Message{Subject: "123456 is your code"})

	assert.NotContains(t, string(waitForFailedAttempt(t, server).EncryptedMessage), "123456")
}

func TestStartTLSModeNeverSendsCleartext(t *testing.T) {
	server := testserver.Start(t, func(settings *config.Config) { settings.SMTP.TLSMode = config.TLSModeStartTLS })

	enqueueMessage(t, server, mail.Message{})

	waitForFailedAttempt(t, server)
	assert.Zero(t, server.Inbox.CountUnread(recipient))
}
