package fields

import (
	"cmp"

	"corbel/server/internal/plaintext"
	"corbel/server/internal/printable"
)

// ReminderGroupLabel labels the fields that only reminders fill.
const ReminderGroupLabel = "Reminder"

func (s *Scope) buildDocumentGroup() Group {
	document := s.Document
	servicePeriod := s.Locale.FormatPeriod(document.ServiceStartDate, document.ServiceEndDate)
	if servicePeriod == "" && document.RequestsPayment() {
		servicePeriod = s.Locale.FormatDate(document.Date)
	}
	return Group{"Document", []Field{
		{"title", "Title", printable.Text(s.Title)},
		{"runningTitle", "Title and number", printable.Text(plaintext.JoinNonEmpty(" ", s.Title, document.Number))},
		{"number", "Number", printable.Text(cmp.Or(document.Number, s.Locale.Translate("Draft", "Entwurf")))},
		{"date", "Date", printable.Date(document.Date)},
		{"dueDate", "Due date", printable.Date(document.DueDate)},
		{"servicePeriod", "Service period", printable.Text(servicePeriod)},
		{"subject", "Subject", printable.Text(document.Subject)},
		{"introText", "Opening text", printable.Text(document.IntroText)},
		{"closingText", "Closing text", printable.Text(document.ClosingText)},
		{"buyerReference", "Customer’s reference", printable.Text(document.BuyerReference)},
		{"orderNumber", "Order number", printable.Text(document.OrderNumber)},
		{"sourceNumber", "Number of the source document", printable.Text(document.SourceNumber)},
		{"sourceDate", "Date of the source document", printable.Date(document.SourceDate)},
		{"references", "Site and order in one line", printable.Text(s.formatReferences())},
		{"isDraft", "Is a draft", printable.Boolean(document.Number == "")},
		{"isSigned", "Is signed", printable.Boolean(document.Signature != nil)},
	}}
}

func (s *Scope) buildAmountGroup() Group {
	document := s.Document
	return Group{"Amounts", []Field{
		{"grossTotal", "Gross total", printable.Money(document.GrossTotal)},
		{"netTotal", "Net total", printable.Money(document.NetTotal)},
		{"vatTotal", "VAT", printable.Money(document.VatTotal)},
		{"adjustmentNet", "Fixed price adjustment", printable.Money(document.AdjustmentNet)},
		{"amountDue", "Amount due", printable.Money(document.AmountDue())},
		{"laborNet", "Labor excl. VAT", printable.Money(document.LaborNet)},
		{"laborGross", "Labor incl. VAT", printable.Money(document.LaborNet.Add(document.LaborVat))},
		{"laborNote", "Labor share note", printable.Text(s.FormatLaborNote())},
		{"taxNote", "Tax note", printable.Text(GetTaxNote(s.Document.TaxTreatment, s.Company.Address.Country, s.Locale))},
		{"paymentReference", "Payment reference", printable.Text(document.PaymentReference())},
		{"hasPaymentCode", "Can be paid by QR code", printable.Boolean(document.BuildPaymentCode() != "")},
		{"showsPrices", "Shows prices", printable.Boolean(document.ShowsPrices())},
		{"hasDeductions", "Deducts earlier invoices", printable.Boolean(len(document.Deductions) > 0)},
	}}
}

func (s *Scope) buildWorkGroup() Group {
	document := s.Document
	itemCount := 0
	for index := range document.Positions {
		if document.Positions[index].IsItem() {
			itemCount++
		}
	}
	return Group{"Work", []Field{
		{"itemCount", "Number of items", printable.Integer(itemCount)},
		{"hasPositions", "Has positions", printable.Boolean(len(document.Positions) > 0)},
		{"fault", "Reported fault", printable.Text(document.Fault)},
		{"workDone", "Work done", printable.Text(document.WorkDone)},
		{"hasTimeEntries", "Has time entries", printable.Boolean(len(document.TimeEntries) > 0)},
	}}
}

func (s *Scope) buildReminderGroup() Group {
	reminder := s.Document.Reminder
	return Group{ReminderGroupLabel, []Field{
		{"reminder.level", "Reminder level", printable.Integer(reminder.Level)},
		{"reminder.invoiceNumber", "Invoice number", printable.Text(reminder.InvoiceNumber)},
		{"reminder.invoiceDate", "Invoice date", printable.Date(reminder.InvoiceDate)},
		{"reminder.invoiceDueDate", "Invoice due date", printable.Date(reminder.InvoiceDueDate)},
		{"reminder.invoiceGross", "Invoice total", printable.Money(reminder.InvoiceGross)},
		{"reminder.fee", "Reminder fee", printable.Money(reminder.Fee)},
	}}
}
