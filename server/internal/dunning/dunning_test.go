package dunning_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

const recipient = "accounts@mill-lane.example"

// startWorkspace returns a company with levels after 14 and 28 days, and fees of 5.00 and 10.00.
func startWorkspace(t *testing.T) *testrecords.Workspace {
	t.Helper()
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"dunningLevels": []fields{{"level": 1, "days": 14, "fee": "5"}, {"level": 2, "days": 28, "fee": "10"}}})
	return workspace
}

func createLateInvoice(workspace *testrecords.Workspace, daysLate int) api.Document {
	dueDate := workspace.Server.Clock.Now().AddDate(0, 0, -daysLate).Format("2006-01-02")
	return workspace.CreateFinalDocument(fields{"date": dueDate, "dueDate": dueDate})
}

func getPrintedText(workspace *testrecords.Workspace, document api.Document) string {
	var texts []string
	for _, page := range testserver.Decode[api.Preview](workspace.Post("/previews", fields{"documentId": document.ID})).Pages {
		for _, element := range page.Elements {
			texts = append(texts, element.Text)
		}
	}
	return strings.Join(texts, " ")
}

func TestReminderRaisesLevelAndAddsFee(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)

	reminder := workspace.CreateReminder(invoice, nil)

	stored := workspace.ReloadDocument(invoice)
	assert.Equal(t, []int{1, 1}, []int{reminder.DunningLevel, stored.DunningLevel})
	assert.Equal(t, "1195", stored.Balance.String())
	assert.Equal(t, "1190", stored.GrossTotal.String())
}

func TestReminderFeePostsWithoutVat(t *testing.T) {
	workspace := startWorkspace(t)

	reminder := workspace.CreateReminder(createLateInvoice(workspace, 20), nil)

	assert.Equal(t, []string{"1100 debit 5.00", "4800 credit 5.00"}, workspace.FormatLatestEntry(reminder))
}

func TestReminderIsDueOnDayAfterLevelDays(t *testing.T) {
	workspace := startWorkspace(t)

	workspace.PostReminder(createLateInvoice(workspace, 14), nil).RequireProblem(http.StatusUnprocessableEntity, "reminder_not_due")
	workspace.PostReminder(createLateInvoice(workspace, 15), nil).RequireStatus(http.StatusOK)
}

func TestSecondReminderWaitsForItsLevel(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)
	workspace.CreateReminder(invoice, nil)

	workspace.PostReminder(invoice, nil).RequireProblem(http.StatusUnprocessableEntity, "reminder_not_due")
}

func TestLastLevelRepeats(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 40)
	workspace.CreateReminder(invoice, nil)
	workspace.CreateReminder(invoice, nil)

	reminder := workspace.CreateReminder(invoice, nil)

	assert.Equal(t, 2, reminder.DunningLevel)
	assert.Equal(t, "final, balance 1215", workspace.FormatState(invoice))
}

func TestReminderWithoutLevelsIsRejected(t *testing.T) {
	workspace := startWorkspace(t)
	workspace.UpdateCompany(fields{"dunningLevels": []fields{}})

	workspace.PostReminder(createLateInvoice(workspace, 20), nil).RequireProblem(http.StatusUnprocessableEntity, "no_dunning_levels")
}

func TestReminderIsRejectedAfterPaymentFromOtherDevice(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)
	workspace.CreatePayment(invoice, nil)

	workspace.PostReminder(invoice, fields{"version": invoice.Version}).RequireProblem(http.StatusConflict, "already_settled")
}

func TestReminderIsRejectedAfterReminderFromOtherDevice(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 40)
	workspace.CreateReminder(invoice, nil)

	workspace.PostReminder(invoice, fields{"version": invoice.Version}).RequireProblem(http.StatusConflict, "stale_version")
}

func TestRepeatedReminderIDChargesAndMailsOnce(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 40)
	request := fields{"id": uuid.New(), "version": invoice.Version, "recipients": []string{recipient}}
	workspace.CreateReminder(invoice, request)

	repeated := workspace.CreateReminder(invoice, request)

	assert.Len(t, repeated.Deliveries, 1)
	assert.Equal(t, "final, balance 1195", workspace.FormatState(invoice))
}

func TestReminderRejectsIDOfOtherDocument(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)

	workspace.PostReminder(invoice, fields{"id": invoice.ID}).RequireProblem(http.StatusConflict, "document_exists")
}

func TestReminderMailNamesInvoiceAndBalance(t *testing.T) {
	workspace := startWorkspace(t)

	workspace.CreateReminder(createLateInvoice(workspace, 20), fields{"recipients": []string{recipient}})

	received := workspace.Server.Inbox.WaitForMail(recipient)
	assert.Equal(t, "Payment reminder for invoice INV-0001 from Northfield Painting", received.Subject)
	assert.Contains(t, received.Text, "1,195.00")
	assert.Len(t, received.Attachments, 1)
}

func TestReminderSentLaterKeepsItsMailText(t *testing.T) {
	workspace := startWorkspace(t)
	reminder := workspace.CreateReminder(createLateInvoice(workspace, 20), nil)

	workspace.Post(testrecords.GetDocumentPath(reminder)+"/send", fields{"recipients": []string{recipient}}).RequireStatus(http.StatusAccepted)

	assert.Contains(t, workspace.Server.Inbox.WaitForMail(recipient).Text, "1,195.00")
}

func TestInvalidRecipientIssuesNoReminder(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)

	workspace.PostReminder(invoice, fields{"recipients": []string{"accounts"}}).RequireFieldError("recipients")

	assert.Equal(t, "final, balance 1190", workspace.FormatState(invoice))
}

func TestReminderPrintsInvoicePaymentsFeesAndDeadline(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 40)
	workspace.CreateReminder(invoice, nil)
	workspace.CreatePayment(invoice, fields{"amount": "500"})

	text := getPrintedText(workspace, workspace.CreateReminder(invoice, nil))

	for _, expected := range []string{"INV-0001", "€1,190.00", "€500.00", "€5.00", "€10.00", "€705.00", "22 Mar 2027"} {
		assert.Contains(t, text, expected)
	}
}

func TestReminderUsesTemplateOfItsLevel(t *testing.T) {
	workspace := startWorkspace(t)
	templateID := uuid.NewString()
	blocks := []fields{{"id": uuid.New(), "type": "text", "text": "Last notice"}}
	workspace.Put("/templates/"+templateID, fields{"version": 0, "name": "Firm", "docType": "reminder", "isVariant": true, "blocks": blocks}).
		RequireStatus(http.StatusOK)
	workspace.UpdateCompany(fields{"dunningLevels": []fields{{"level": 1, "days": 14, "fee": "5", "templateId": templateID}}})

	reminder := workspace.CreateReminder(createLateInvoice(workspace, 20), nil)

	assert.Contains(t, getPrintedText(workspace, reminder), "Last notice")
}

func TestFeeStaysOpenAfterInvoiceIsPaid(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)
	workspace.CreateReminder(invoice, nil)

	workspace.CreatePayment(invoice, nil)

	assert.Equal(t, "paid, balance 5", workspace.FormatState(invoice))
}

func TestFeeWaiverCoversOnlyUnpaidFees(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)
	workspace.CreateReminder(invoice, nil)
	workspace.CreatePayment(invoice, fields{"amount": "1192"})

	workspace.CreateWriteOff(invoice, fields{"kind": "feeWaiver"})

	assert.Equal(t, "paid, balance 0", workspace.FormatState(invoice))
	assert.Equal(t, []string{"4800 debit 3.00", "1100 credit 3.00"}, workspace.FormatLatestEntry(invoice))
}

func TestBadDebtLeavesFeesOpen(t *testing.T) {
	workspace := startWorkspace(t)
	invoice := createLateInvoice(workspace, 20)
	workspace.CreateReminder(invoice, nil)

	workspace.CreateWriteOff(invoice, nil)

	assert.Equal(t, "paid, balance 5", workspace.FormatState(invoice))
}
