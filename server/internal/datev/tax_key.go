package datev

import "corbel/server/internal/ledger"

// taxKey (BU-Schlüssel) makes DATEV post the VAT of a row.
type taxKey string

const (
	keyOutputVat7        taxKey = "2"
	keyOutputVat19       taxKey = "3"
	keyInputVat7         taxKey = "8"
	keyInputVat19        taxKey = "9"
	keyReverseChargeSale taxKey = "46"
	keyReverseCharge     taxKey = "94"
	// keyReverseChargeNoDeduction posts the VAT to the expense account instead of input VAT.
	keyReverseChargeNoDeduction taxKey = "95"
	// keyNoAutomaticVat stops an automatic account from deriving VAT.
	keyNoAutomaticVat taxKey = "40"
)

func (k taxKey) isReverseChargePurchase() bool {
	return k == keyReverseCharge || k == keyReverseChargeNoDeduction
}

type taxCase struct {
	category ledger.TaxCategory
	vatRate  string
}

var taxKeys = map[taxCase]taxKey{
	{ledger.CategorySales, "7"}:                   keyOutputVat7,
	{ledger.CategorySales, "19"}:                  keyOutputVat19,
	{ledger.CategoryReverseChargeSales, "0"}:      keyReverseChargeSale,
	{ledger.CategoryPurchases, "7"}:               keyInputVat7,
	{ledger.CategoryPurchases, "19"}:              keyInputVat19,
	{ledger.CategoryReverseChargePurchases, "19"}: keyReverseCharge,
}

// getTaxKey returns "" for a line without VAT, or with a rate that has no key.
func getTaxKey(line ledger.JournalLine) taxKey {
	if line.VatRate == nil {
		return ""
	}
	return taxKeys[taxCase{line.TaxCategory, line.VatRate.String()}]
}

// automaticRange is a range of accounts that apply key to every posting.
type automaticRange struct {
	firstNumber, lastNumber string
	key                     taxKey
}

var automaticRangesByChart = map[string][]automaticRange{
	"03": {
		{"1718", "1718", keyOutputVat19},
		{"2401", "2401", keyOutputVat7},
		{"2406", "2406", keyOutputVat19},
		{"3106", "3106", keyInputVat19},
		{"3120", "3121", keyReverseCharge},
		{"3140", "3141", keyReverseChargeNoDeduction},
		{"3300", "3309", keyInputVat7},
		{"3400", "3409", keyInputVat19},
		{"8300", "8309", keyOutputVat7},
		{"8337", "8337", keyReverseChargeSale},
		{"8400", "8409", keyOutputVat19},
		{"8731", "8731", keyOutputVat7},
		{"8736", "8736", keyOutputVat19},
		{"8741", "8741", keyReverseChargeSale},
	},
	"04": {
		{"3272", "3272", keyOutputVat19},
		{"4300", "4309", keyOutputVat7},
		{"4337", "4337", keyReverseChargeSale},
		{"4400", "4409", keyOutputVat19},
		{"4731", "4731", keyOutputVat7},
		{"4736", "4736", keyOutputVat19},
		{"4741", "4741", keyReverseChargeSale},
		{"5300", "5309", keyInputVat7},
		{"5400", "5409", keyInputVat19},
		{"5906", "5906", keyInputVat19},
		{"5920", "5921", keyReverseCharge},
		{"5940", "5941", keyReverseChargeNoDeduction},
		{"6931", "6931", keyOutputVat7},
		{"6936", "6936", keyOutputVat19},
	},
}

// getAutomaticKey returns the key that the account of line applies by itself, or "".
func (c *chart) getAutomaticKey(line ledger.JournalLine) taxKey {
	standardNumber := c.accountNumbers[line.AccountID][:minAccountLength]
	for _, accounts := range automaticRangesByChart[c.code] {
		if standardNumber >= accounts.firstNumber && standardNumber <= accounts.lastNumber {
			return accounts.key
		}
	}
	return ""
}
