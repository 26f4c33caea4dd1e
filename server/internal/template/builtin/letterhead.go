package builtin

import "corbel/server/internal/design"

// With these heights the address lies in the window of a DL envelope (DIN 5008, form B) and of a
// No. 10 envelope, and the title below it.
const (
	letterheadHeight = 70
	addressGap       = 22
	addressHeight    = 108
	addressWidth     = 230
)

func (b builder) buildHeader() []design.Block {
	name := newBox("Name", design.Style{},
		newText("Company name", "{{company.name}}", design.Style{FontSize: 16, Weight: design.WeightBold, Color: design.ColorBrand}),
		newText("Tagline", "{{company.tagline}}", design.Style{FontSize: 8.5, Color: design.ColorMuted}),
	)
	logo := design.Block{Type: design.TypeImage, Name: "Logo", Style: design.Style{Width: 140, Height: 46, Align: design.AlignRight}}
	firstPage := newBox("First page", design.Style{Height: letterheadHeight},
		newColumns("Name and logo", design.Style{VerticalAlign: design.AlignMiddle}, name, logo),
	)
	laterPages := newColumns("Later pages", design.Style{SpaceAfter: 20},
		newText("Company name", "{{company.name}}", design.Style{Weight: design.WeightBold, Color: design.ColorBrand}),
		newText("Running title", "{{runningTitle}}", design.Style{Color: design.ColorMuted, Align: design.AlignRight}),
	)
	return []design.Block{newConditionWithElse("Letterhead", "page.number == 1", firstPage, laterPages)}
}

func (b builder) buildFooter() []design.Block {
	contact := "{{company.phone}}\n{{company.email}}\n{{company.website}}\n{{company.taxIdLine}}"
	bank := "{{company.bankName}}\nIBAN {{company.iban}}\nBIC {{company.bic}}\n" +
		b.Translate("Account", "Konto") + " {{company.bankAccountNumber}}\n{{company.bankCodeLine}}"
	pageNumber := b.Translate("Page {{page.number}} of {{page.count}}", "Seite {{page.number}} von {{page.count}}")
	return []design.Block{
		{Type: design.TypeLine, Style: design.Style{SpaceAfter: 7}},
		newColumns("Legal details", design.Style{FontSize: 7.5, Color: design.ColorMuted},
			newText("Company", "{{company.name}}\n{{company.ownerName}}\n{{company.address}}", design.Style{Width: 102}),
			newText("Contact and tax ID", contact, design.Style{}),
			newText("Bank", bank, design.Style{Width: 142}),
			newText("Page number", pageNumber, design.Style{Width: 58, Align: design.AlignRight}),
		),
	}
}

func (b builder) buildAddressAndDetails(docType string) design.Block {
	address := newBox("Address", design.Style{Width: addressWidth, Height: addressHeight},
		newText("Sender", "{{company.senderLine}}", design.Style{FontSize: 7.5, Color: design.ColorMuted, SpaceAfter: 7}),
		newText("Recipient", "{{contact.name}}", design.Style{Weight: design.WeightBold}),
		newText("Recipient’s address", "{{contact.personName}}\n{{contact.address}}", design.Style{}),
	)
	details := append(
		[]design.Block{newField(b.Translate("Number", "Nummer"), "number"), newField(b.Translate("Date", "Datum"), "date")},
		b.buildDetailFields(docType)...,
	)
	details = append(details, newField(b.Translate("Your reference", "Ihre Referenz"), "buyerReference"))
	return newColumns("Address and details", design.Style{SpaceBefore: addressGap},
		address, design.Block{Type: design.TypeSpacer}, newBox("Details", design.Style{Width: 196}, details...),
	)
}

func (b builder) buildDetailFields(docType string) []design.Block {
	servicePeriod := newField(b.Translate("Work done", "Leistungszeitraum"), "servicePeriod")
	taxID := newField(b.Translate("Your tax ID", "Ihre USt-ID"), "contact.taxId")
	switch docType {
	case "inquiry":
		return []design.Block{newField(b.Translate("Reply by", "Antwort bis"), "dueDate")}
	case "offer":
		return []design.Block{newField(b.Translate("Valid until", "Gültig bis"), "dueDate")}
	case "order":
		return []design.Block{newField(b.Translate("Scheduled", "Ausführung"), "servicePeriod")}
	case "purchaseOrder":
		return []design.Block{newField(b.Translate("Deliver by", "Lieferung bis"), "dueDate")}
	case "deliveryNote":
		return []design.Block{newField(b.Translate("Delivered", "Geliefert"), "servicePeriod")}
	case "hourlyReport", "repairOrder":
		return []design.Block{servicePeriod}
	case "creditNote":
		return []design.Block{servicePeriod, taxID}
	case "reminder":
		invoice := newField(b.Translate("Invoice", "Rechnung"), "reminder.invoiceNumber")
		return []design.Block{invoice, newField(b.Translate("Pay by", "Zahlbar bis"), "dueDate")}
	default:
		return []design.Block{servicePeriod, newField(b.Translate("Due", "Fällig am"), "dueDate"), taxID}
	}
}
