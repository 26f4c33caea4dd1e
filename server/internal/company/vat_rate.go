package company

import "github.com/shopspring/decimal"

// GetDefaultVatRate returns the rate of a product or line that has none of its own.
func (c *Company) GetDefaultVatRate() decimal.Decimal {
	if len(c.DefaultVAT) == 0 {
		return decimal.Zero
	}
	return c.DefaultVAT[0]
}
