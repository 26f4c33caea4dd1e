package builtin

import (
	"slices"

	"corbel/server/internal/design"
)

func (b builder) buildDocument(docType string) []design.Block {
	opening := []design.Block{
		b.buildAddressAndDetails(docType),
		newText("Title", "{{title}}", getTitleStyle(4)),
		newText("Subject", "{{subject}}", design.Style{FontSize: 10.5, Weight: design.WeightBold}),
		newText("Site and order", "{{references}}", design.Style{Color: design.ColorMuted}),
		b.buildIntro(docType),
	}
	closing := []design.Block{newParagraph("Closing text", "{{closingText}}")}
	if label := b.getSignatureLabel(docType); label != "" {
		closing = append(closing, design.Block{Type: design.TypeSignature, Label: label, Style: design.Style{SpaceBefore: paragraphGap}})
	}
	return slices.Concat(opening, b.buildContent(docType), closing)
}

func (b builder) buildContent(docType string) []design.Block {
	switch docType {
	case "inquiry", "deliveryNote":
		return []design.Block{newPositionTable("number", "productNumber", "text", "qty")}
	case "purchaseOrder":
		delivery := newParagraph("Delivery address", b.Translate("Deliver to: ", "Lieferanschrift: ")+"{{site.address}}")
		return append(newPricedPositions("number", "productNumber", "text", "qty", "unitPrice", "lineNet"), delivery)
	case "offer", "order", "creditNote":
		return newSalesPositions()
	case "hourlyReport":
		return []design.Block{
			newTable("Time entries", design.SourceTimeEntries, design.Style{SpaceBefore: sectionGap}),
			newCondition("Positions", "hasPositions", newSalesPositions()...),
		}
	case "repairOrder":
		return []design.Block{
			newCondition("Fault", "fault", newHeading(b.Translate("Reported fault", "Gemeldeter Schaden")), newField("", "fault")),
			newCondition("Work done", "workDone", newHeading(b.Translate("Work done", "Ausgeführte Arbeiten")), newField("", "workDone")),
			newCondition("Positions", "hasPositions", newSalesPositions()...),
		}
	case "reminder":
		statement := newTable("Statement", design.SourceReminder, design.Style{SpaceBefore: sectionGap, KeepWithNext: true})
		overlapNote := newParagraph("Already paid", b.Translate(
			"If you have paid in the meantime, please disregard this letter.",
			"Falls Sie inzwischen gezahlt haben, betrachten Sie dieses Schreiben bitte als gegenstandslos."))
		return []design.Block{statement, newTotals(), b.buildPaymentRequest(), overlapNote}
	case "finalInvoice":
		deductions := newCondition("Earlier invoices", "showsPrices and hasDeductions",
			newHeading(b.Translate("Payments on earlier invoices", "Zahlungen auf bisherige Rechnungen")),
			newTable("Payments", design.SourceDeductions, design.Style{FontSize: captionSize, SpaceBefore: 4}))
		return append(newSalesPositions(), newLaborNote(), b.buildPaymentRequest(), deductions)
	default:
		return append(newSalesPositions(), newLaborNote(), b.buildPaymentRequest())
	}
}

// buildIntro prints the document's own opening text, or else the standard one of docType.
func (b builder) buildIntro(docType string) design.Block {
	ownText := newParagraph("Opening text", "{{introText}}")
	standardText, exists := map[string]string{
		"offer": b.Translate(
			"Thank you for your inquiry. We are pleased to offer the following.",
			"Vielen Dank für Ihre Anfrage. Gern bieten wir Ihnen die folgenden Leistungen an."),
		"order": b.Translate(
			"Thank you for your order, which we confirm as follows.",
			"Vielen Dank für Ihren Auftrag, den wir wie folgt bestätigen."),
		"purchaseOrder": b.Translate("Please supply the following.", "Hiermit bestellen wir die folgenden Positionen."),
		"reminder": b.Translate(
			"Invoice {{reminder.invoiceNumber}} was due on {{reminder.invoiceDueDate}}, and the amount below is still unpaid.",
			"Die Rechnung {{reminder.invoiceNumber}} war am {{reminder.invoiceDueDate}} fällig. Der folgende Betrag ist noch offen."),
	}[docType]
	if !exists {
		return ownText
	}
	return newConditionWithElse("Opening text", "introText", ownText, newParagraph("Standard text", standardText))
}

func (b builder) getSignatureLabel(docType string) string {
	return map[string]string{
		"offer":        b.Translate("Offer accepted: date and signature", "Auftrag erteilt: Datum und Unterschrift"),
		"deliveryNote": b.Translate("Goods received: date and signature", "Ware erhalten: Datum und Unterschrift"),
		"hourlyReport": b.Translate("Hours confirmed: date and signature", "Stunden bestätigt: Datum und Unterschrift"),
		"repairOrder":  b.Translate("Work confirmed: date and signature", "Arbeiten bestätigt: Datum und Unterschrift"),
	}[docType]
}

func (b builder) buildPaymentRequest() design.Block {
	buildInstructions := func(method string) design.Block {
		deadline := b.Translate("Please pay by {{dueDate}}.", "Bitte zahlen Sie bis zum {{dueDate}}.")
		reference := b.Translate("Reference: {{paymentReference}}", "Verwendungszweck: {{paymentReference}}")
		return newBox("Instructions", design.Style{},
			newText("Deadline", deadline, design.Style{Weight: design.WeightBold}),
			newText("How to pay", method+"\n"+reference, design.Style{}),
		)
	}
	withCode := newColumns("Code and instructions", design.Style{VerticalAlign: design.AlignMiddle},
		design.Block{Type: design.TypePaymentQR, Style: design.Style{Width: 66}},
		buildInstructions(b.Translate(
			"Scan the code with your banking app, or transfer to the account below.",
			"Scannen Sie den Code mit Ihrer Banking-App oder überweisen Sie auf das unten genannte Konto.")),
	)
	withoutCode := buildInstructions(b.Translate(
		`{{amountDue}} is payable{{if(company.iban or company.bankAccountNumber, " to the account below", "")}}.`,
		`{{amountDue}} sind{{if(company.iban or company.bankAccountNumber, " auf das unten genannte Konto", "")}} zu zahlen.`))
	panel := design.Style{BackgroundColor: design.ColorPanel, CornerRadius: 6, Padding: 12, SpaceBefore: sectionGap}
	return newCondition("Payment details", "showsPrices and amountDue > 0",
		newBox("Panel", panel, newConditionWithElse("Payment code", "hasPaymentCode", withCode, withoutCode)),
	)
}

func newPositionTable(columnKeys ...string) design.Block {
	table := newTable("Positions", design.SourcePositions, design.Style{SpaceBefore: sectionGap})
	table.HasGroupTotals = true
	for _, key := range columnKeys {
		table.Columns = append(table.Columns, design.Column{Key: key})
	}
	return table
}

// newPricedPositions keeps the last row with the totals, so that they never stand alone on a page.
func newPricedPositions(columnKeys ...string) []design.Block {
	table := newPositionTable(columnKeys...)
	table.Style.KeepWithNext = true
	return []design.Block{table, newTotals()}
}

func newSalesPositions() []design.Block {
	taxNote := newText("Tax note", "{{taxNote}}", design.Style{SpaceBefore: paragraphGap, KeepWithNext: true})
	return append(newPricedPositions("number", "text", "qty", "unitPrice", "lineNet"), taxNote)
}

func newTotals() design.Block {
	return design.Block{Type: design.TypeTotals, Style: design.Style{SpaceBefore: paragraphGap, KeepWithNext: true}}
}

func newLaborNote() design.Block {
	style := design.Style{FontSize: captionSize, Color: design.ColorMuted, SpaceBefore: 6, KeepWithNext: true}
	return newText("Labor share", "{{laborNote}}", style)
}
