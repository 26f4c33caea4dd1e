package fields

import (
	"cmp"
	"fmt"
	"strings"

	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/printable"
)

var titles = map[string]struct{ english, german string }{
	"inquiry":        {"Inquiry", "Anfrage"},
	"offer":          {"Offer", "Angebot"},
	"order":          {"Order confirmation", "Auftragsbestätigung"},
	"purchaseOrder":  {"Purchase order", "Bestellung"},
	"deliveryNote":   {"Delivery note", "Lieferschein"},
	"invoice":        {"Invoice", "Rechnung"},
	"partialInvoice": {"Partial invoice", "Abschlagsrechnung"},
	"finalInvoice":   {"Final invoice", "Schlussrechnung"},
	// In German VAT law "Gutschrift" means self-billing.
	"creditNote":        {"Credit note", "Rechnungskorrektur"},
	"hourlyReport":      {"Hourly report", "Stundennachweis"},
	"repairOrder":       {"Repair order", "Reparaturauftrag"},
	"reminder":          {"Payment reminder", "Zahlungserinnerung"},
	"measurementSheet":  {"Measurement sheet", "Aufmaß"},
	"billOfQuantities":  {"Bill of quantities", "Leistungsverzeichnis"},
	"billOfMaterials":   {"Bill of materials", "Stückliste"},
	"projectAccounting": {"Project accounting", "Projektabrechnung"},
	"profitAndLoss":     {"Profit and loss", "Gewinn- und Verlustrechnung"},
	"balanceSheet":      {"Balance sheet", "Bilanz"},
	"taxSummary":        {"Tax summary", "Umsatzsteuerübersicht"},
	"journal":           {"Journal", "Journal"},
	"accountLedger":     {"Account ledger", "Kontoblatt"},
}

// The statutes that tax notes cite, by the company's country.
var (
	reverseChargeStatutes = map[string]string{"DE": " (§ 13b UStG)", "AT": " (§ 19 UStG)", "GB": " (VAT Act 1994, section 55A)"}
	exemptionStatutes     = map[string]string{"DE": " (§ 19 UStG)", "AT": " (§ 6 Abs. 1 Z 27 UStG)"}
)

// GetTitle returns the name of a document or report type in language.
func GetTitle(docType string, language locale.Locale) string {
	title := titles[docType]
	return language.Translate(title.english, title.german)
}

func getDocumentTitle(document *printable.Document, language locale.Locale) string {
	if level := document.Reminder.Level; level > 1 {
		return fmt.Sprintf(language.Translate("Payment reminder %d", "%d. Mahnung"), level)
	}
	return GetTitle(document.Type, language)
}

// GetTaxNote returns why a company in country charges no tax, or "" for the standard taxTreatment.
func GetTaxNote(taxTreatment, country string, language locale.Locale) string {
	switch taxTreatment {
	case "reverseCharge":
		return language.Translate(
			"Reverse charge: the customer accounts for the tax",
			"Steuerschuldnerschaft des Leistungsempfängers",
		) + reverseChargeStatutes[country] + "."
	case "exempt":
		if statute, exists := exemptionStatutes[country]; exists {
			return language.Translate(
				"No VAT is charged under the exemption for small businesses",
				"Es gilt die Steuerbefreiung für Kleinunternehmer",
			) + statute + "."
		}
		return language.TaxName() + language.Translate(" is not charged.", " wird nicht berechnet.")
	default:
		return ""
	}
}

// FormatLaborNote returns the sentence on the labor share, or "" if the document has none.
func (s *Scope) FormatLaborNote() string {
	net, vat := s.Document.LaborNet, s.Document.LaborVat
	if !net.IsPositive() || !s.Document.ShowsPrices() {
		return ""
	}
	note := s.Locale.Translate("The total includes labor of ", "Im Gesamtbetrag enthaltene Arbeitskosten: ")
	if s.Document.IsLaborIncomplete {
		note += s.Locale.Translate("at least ", "mindestens ")
	}
	note += s.Locale.FormatMoney(net.Add(vat))
	if vat.IsZero() {
		return note + "."
	}
	return note + " " + s.FormatNetAndVat(printable.VatAmount{Net: net, Vat: vat}) + "."
}

// FormatNetAndVat returns the two parts of a gross amount in parentheses.
func (s *Scope) FormatNetAndVat(amount printable.VatAmount) string {
	return fmt.Sprintf("(%s %s, %s %s)",
		s.Locale.Translate("net", "netto"), s.Locale.FormatMoney(amount.Net),
		s.Locale.TaxName(), s.Locale.FormatMoney(amount.Vat))
}

func (s *Scope) formatReferences() string {
	document, translate := s.Document, s.Locale.Translate
	var references []string
	if document.IsCreditNote() && document.SourceNumber != "" {
		references = append(references, translate("For invoice ", "Zur Rechnung ")+
			plaintext.JoinNonEmpty(translate(" of ", " vom "), document.SourceNumber, s.Locale.FormatDate(document.SourceDate)))
	}
	if site := cmp.Or(document.Site.Name, s.formatAddress(document.Site.Address, ", ")); site != "" {
		references = append(references, translate("Site: ", "Baustelle: ")+site)
	}
	if document.OrderNumber != "" && document.OrderNumber != document.Number {
		references = append(references, translate("Order ", "Auftrag ")+document.OrderNumber)
	}
	return strings.Join(references, " · ")
}
