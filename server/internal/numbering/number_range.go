// Package numbering allocates gapless document numbers from one range per document type.
package numbering

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/collection"
	"corbel/server/internal/doctype"
)

const defaultWidth = 4

var defaultPrefixes = map[doctype.Type]string{
	doctype.Inquiry:        "INQ-",
	doctype.Offer:          "OFF-",
	doctype.Order:          "ORD-",
	doctype.PurchaseOrder:  "PUR-",
	doctype.DeliveryNote:   "DEL-",
	doctype.Invoice:        "INV-",
	doctype.PartialInvoice: "PAR-",
	doctype.FinalInvoice:   "FIN-",
	doctype.CreditNote:     "CRN-",
	doctype.HourlyReport:   "HRS-",
	doctype.RepairOrder:    "REP-",
	doctype.Reminder:       "REM-",
}

// NumberRange is the format and the counter of one document type.
type NumberRange struct {
	collection.Base
	DocumentType doctype.Type `gorm:"not null"`
	Prefix       string       `gorm:"not null"`
	IncludesYear bool         `gorm:"not null"`
	Width        int          `gorm:"not null"`
	NextValue    int          `gorm:"not null"`
}

// AllocatedNumber records a number that a document of any type has received.
type AllocatedNumber struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	// Number is in upper case, so that two numbers never differ in letter case alone.
	Number string `gorm:"primaryKey"`
}

func (r *NumberRange) formatNextNumber(year int) string {
	if r.IncludesYear {
		return fmt.Sprintf("%s%d-%s", r.Prefix, year, r.formatValue(r.NextValue))
	}
	return r.Prefix + r.formatValue(r.NextValue)
}

func (r *NumberRange) formatValue(value int) string {
	return fmt.Sprintf("%0*d", r.Width, value)
}

// canProduce reports whether the range would reach number in currentYear or later. Earlier years
// are excluded so that a range with the year can restart at 1 each January.
func (r *NumberRange) canProduce(number string, currentYear int) bool {
	valueText, hasPrefix := strings.CutPrefix(strings.ToUpper(number), strings.ToUpper(r.Prefix))
	if !hasPrefix {
		return false
	}
	if r.IncludesYear {
		var yearText string
		yearText, valueText, _ = strings.Cut(valueText, "-")
		if year, err := strconv.Atoi(yearText); err != nil || year < currentYear {
			return false
		}
	}
	value, err := strconv.Atoi(valueText)
	return err == nil && value >= r.NextValue && r.formatValue(value) == valueText
}

// overlapsWith reports whether both ranges would produce the same number.
func (r *NumberRange) overlapsWith(other *NumberRange, currentYear int) bool {
	hasSameFormat := strings.EqualFold(r.Prefix, other.Prefix) && r.IncludesYear == other.IncludesYear
	return hasSameFormat ||
		r.canProduce(other.formatNextNumber(currentYear), currentYear) ||
		other.canProduce(r.formatNextNumber(currentYear), currentYear)
}
