package datev

import (
	"fmt"
	"slices"
)

// listColumnNames returns the 125 columns of format version 13. DATEV reads them by position.
func listColumnNames() []string {
	return slices.Concat(
		[]string{
			"Umsatz (ohne Soll/Haben-Kz)", "Soll/Haben-Kennzeichen", "WKZ Umsatz", "Kurs", "Basis-Umsatz", "WKZ Basis-Umsatz",
			"Konto", "Gegenkonto (ohne BU-Schlüssel)", "BU-Schlüssel", "Belegdatum", "Belegfeld 1", "Belegfeld 2", "Skonto",
			"Buchungstext", "Postensperre", "Diverse Adressnummer", "Geschäftspartnerbank", "Sachverhalt", "Zinssperre", "Beleglink",
		},
		listPairNames("Beleginfo - Art", "Beleginfo - Inhalt", 8),
		[]string{
			"KOST1 - Kostenstelle", "KOST2 - Kostenstelle", "Kost-Menge", "EU-Land u. UStID (Bestimmung)", "EU-Steuersatz (Bestimmung)",
			"Abw. Versteuerungsart", "Sachverhalt L+L", "Funktionsergänzung L+L", "BU 49 Hauptfunktionstyp",
			"BU 49 Hauptfunktionsnummer", "BU 49 Funktionsergänzung",
		},
		// DATEV spells the second name without a space before the hyphen.
		listPairNames("Zusatzinformation - Art", "Zusatzinformation- Inhalt", 20),
		[]string{
			"Stück", "Gewicht", "Zahlweise", "Forderungsart", "Veranlagungsjahr", "Zugeordnete Fälligkeit", "Skontotyp",
			"Auftragsnummer", "Buchungstyp", "USt-Schlüssel (Anzahlungen)", "EU-Land (Anzahlungen)", "Sachverhalt L+L (Anzahlungen)",
			"EU-Steuersatz (Anzahlungen)", "Erlöskonto (Anzahlungen)", "Herkunft-Kz", "Buchungs GUID", "KOST-Datum",
			"SEPA-Mandatsreferenz", "Skontosperre", "Gesellschaftername", "Beteiligtennummer", "Identifikationsnummer",
			"Zeichnernummer", "Postensperre bis", "Bezeichnung SoBil-Sachverhalt", "Kennzeichen SoBil-Buchung", "Festschreibung",
			"Leistungsdatum", "Datum Zuord. Steuerperiode", "Fälligkeit", "Generalumkehr (GU)", "Steuersatz", "Land",
			"Abrechnungsreferenz", "BVV-Position", "EU-Land u. UStID (Ursprung)", "EU-Steuersatz (Ursprung)", "Abw. Skontokonto",
		},
	)
}

func listPairNames(firstName, secondName string, pairCount int) []string {
	var names []string
	for number := 1; number <= pairCount; number++ {
		names = append(names, fmt.Sprintf("%s %d", firstName, number), fmt.Sprintf("%s %d", secondName, number))
	}
	return names
}
