package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

const recipient = "accounts@mill-lane.example"

func sendDocument(workspace *testrecords.Workspace, document api.Document) *testserver.Response {
	return workspace.Post(getPath(document)+"/send", fields{"recipients": []string{recipient}})
}

func waitForDelivery(t *testing.T, workspace *testrecords.Workspace, document api.Document) api.Document {
	t.Helper()
	testserver.WaitUntil(t, "the delivery completes", func() bool {
		return workspace.ReloadDocument(document).Deliveries[0].CompletedAt != nil
	})
	return workspace.ReloadDocument(document)
}

func TestSendMailsPDFWithReplyToCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	sendDocument(workspace, invoice).RequireStatus(http.StatusAccepted)

	received := workspace.Server.Inbox.WaitForMail(recipient)
	assert.Equal(t, "Invoice INV-0001 from Northfield Painting", received.Subject)
	assert.Equal(t, "office@northfield.example", received.ReplyTo)
	require.Len(t, received.Attachments, 1)
	assert.Equal(t, "INV-0001.pdf", received.Attachments[0].Name)
	assert.Equal(t, workspace.Get(*invoice.PdfURL).Body, received.Attachments[0].Content)
}

func TestSendUsesGivenSubjectAndMessage(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	request := fields{"recipients": []string{recipient}, "subject": "Treppenhaus", "message": "Viele Grüße"}

	workspace.Post(getPath(workspace.CreateFinalDocument(nil))+"/send", request).RequireStatus(http.StatusAccepted)

	received := workspace.Server.Inbox.WaitForMail(recipient)
	assert.Equal(t, "Treppenhaus", received.Subject)
	assert.Contains(t, received.Text, "Viele Grüße")
}

func TestDeliveryMarksDocumentSentAndKeepsVersion(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	sendDocument(workspace, invoice).RequireStatus(http.StatusAccepted)

	delivered := waitForDelivery(t, workspace, invoice)
	assert.EqualValues(t, "sent", delivered.Status)
	assert.Equal(t, invoice.Version, delivered.Version)
}

func TestFailedDeliveryShowsOnDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.Server.Inbox.RejectRecipient(recipient, 550)

	sendDocument(workspace, invoice).RequireStatus(http.StatusAccepted)

	undelivered := waitForDelivery(t, workspace, invoice)
	assert.EqualValues(t, "failed", undelivered.Deliveries[0].Status)
	assert.NotEmpty(t, undelivered.Deliveries[0].FailureMessage)
	assert.EqualValues(t, "final", undelivered.Status)
}

func TestSendRejectsDraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	sendDocument(workspace, workspace.CreateDraft(nil)).RequireProblem(http.StatusConflict, "document_not_final")
}

func TestSendRejectsInvalidRecipients(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := getPath(workspace.CreateFinalDocument(nil)) + "/send"

	for _, recipients := range [][]string{{}, {"mill lane"}, {recipient + "\r\nBcc: other@example.com"}} {
		workspace.Post(path, fields{"recipients": recipients}).RequireFieldError("recipients")
	}
}

func TestGetMailTextReturnsTheStandardSubject(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	text := testserver.Decode[api.MailText](workspace.Get(getPath(workspace.CreateFinalDocument(nil)) + "/mail-text"))

	assert.Equal(t, "Invoice INV-0001 from Northfield Painting", text.Subject)
}
