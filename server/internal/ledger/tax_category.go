package ledger

// TaxCategory is the section of the tax summary in which a line counts. It is empty for a line that
// is neither VAT nor the base of VAT.
type TaxCategory string

// The tax categories.
const (
	CategorySales                  TaxCategory = "sales"
	CategoryReverseChargeSales     TaxCategory = "reverseChargeSales"
	CategoryExemptSales            TaxCategory = "exemptSales"
	CategoryPurchases              TaxCategory = "purchases"
	CategoryReverseChargePurchases TaxCategory = "reverseChargePurchases"
)

// The values of Posting.TaxTreatment other than standard.
const (
	TreatmentReverseCharge = "reverseCharge"
	TreatmentExempt        = "exempt"
)

// IsPurchase reports whether the base lines of the category are debits.
func (c TaxCategory) IsPurchase() bool {
	return c == CategoryPurchases || c == CategoryReverseChargePurchases
}

// IsInputVat reports whether lines of the role hold deductible VAT.
func (r Role) IsInputVat() bool { return r == RoleInputVat || r == RoleReverseChargeInputVat }

// IsOutputVat reports whether lines of the role hold VAT that the company owes.
func (r Role) IsOutputVat() bool { return r == RoleOutputVat || r == RoleReverseChargeOutputVat }

func getTaxCategory(line PostingLine, taxTreatment string) TaxCategory {
	isPurchase := line.Role == RoleExpense || line.Role == RoleNonDeductibleVat || line.Role.IsInputVat() || line.Role == RoleReverseChargeOutputVat
	switch {
	case line.VatRate == nil:
		return ""
	case isPurchase && taxTreatment == TreatmentReverseCharge:
		return CategoryReverseChargePurchases
	case isPurchase:
		return CategoryPurchases
	case line.Role == RoleReverseChargeRevenue || taxTreatment == TreatmentReverseCharge:
		return CategoryReverseChargeSales
	case line.Role == RoleExemptRevenue || taxTreatment == TreatmentExempt:
		return CategoryExemptSales
	default:
		return CategorySales
	}
}
