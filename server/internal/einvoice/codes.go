package einvoice

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/doctype"
)

const (
	treatmentReverseCharge = "reverseCharge"
	treatmentExempt        = "exempt"
)

// The VAT categories of UNTDID 5305.
const (
	categoryStandard      = "S"
	categoryZeroRated     = "Z"
	categoryExempt        = "E"
	categoryReverseCharge = "AE"
)

// The payment means of UNTDID 4461.
const (
	paymentUndefined    = "1"
	paymentTransfer     = "30"
	paymentSEPATransfer = "58"
)

// unitCodeOne is the UN/ECE code of a plain count.
const unitCodeOne = "C62"

// typeCodes holds the document types of UNTDID 1001.
var typeCodes = map[doctype.Type]string{
	doctype.Invoice:        "380",
	doctype.PartialInvoice: "326",
	doctype.FinalInvoice:   "380",
	doctype.CreditNote:     "381",
}

// unitSpellings holds the lowercase spellings of each code of UN/ECE Recommendations 20 and 21.
var unitSpellings = map[string][]string{
	"H87": {"pcs", "pc", "piece", "pieces", "ea", "each", "st", "stk", "stck", "stück"},
	"HUR": {"h", "hr", "hrs", "hour", "hours", "std", "stunde", "stunden"},
	"MIN": {"min"},
	"DAY": {"d", "day", "days", "tag", "tage"},
	"WEE": {"week", "weeks", "wo", "woche", "wochen"},
	"MON": {"month", "months", "monat", "monate"},
	"MTR": {"m", "lfm", "lfdm"},
	"MTK": {"m²", "m2", "qm", "sqm"},
	"MTQ": {"m³", "m3", "cbm"},
	"KMT": {"km"},
	"FOT": {"ft"},
	"FTK": {"ft²", "sq ft"},
	"FTQ": {"ft³", "cu ft"},
	"KGM": {"kg"},
	"TNE": {"t"},
	"LTR": {"l", "ltr", "litre", "liter"},
	"LS":  {"lump sum", "psch", "pauschal"},
	"SET": {"set", "satz"},
	"XRO": {"roll", "rolls", "rolle", "rollen"},
	"XBG": {"bag", "bags", "sack"},
	"XBJ": {"bucket", "buckets", "eimer"},
}

// findUnitCode returns unitCodeOne for a unit without a code of its own.
func findUnitCode(unit string) string {
	spelling := strings.ToLower(strings.Trim(unit, " ."))
	for code, spellings := range unitSpellings {
		if slices.Contains(spellings, spelling) {
			return code
		}
	}
	return unitCodeOne
}

// taxClass is a VAT category with its rate. It is comparable.
type taxClass struct {
	category string
	rate     string
}

func classifyTax(treatment string, rate decimal.Decimal) taxClass {
	class := taxClass{category: categoryZeroRated, rate: rate.String()}
	switch {
	case rate.IsPositive():
		class.category = categoryStandard
	case treatment == treatmentReverseCharge:
		class.category = categoryReverseCharge
	case treatment == treatmentExempt:
		class.category = categoryExempt
	}
	return class
}
