package datev

import (
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
	"corbel/server/internal/totals"
)

var (
	hundred = decimal.NewFromInt(100)
	// maxVatDifference is the rounding difference accepted between the journal and DATEV, for each entry and rate.
	maxVatDifference = decimal.New(1, -2)
)

// grossLine is a journal line whose amount includes its VAT if key is set.
type grossLine struct {
	ledger.JournalLine
	amount decimal.Decimal
	key    taxKey
}

// mergeVatLines adds each VAT line to the lines that form its base, wherever DATEV derives the same
// VAT from the sum. Other VAT lines remain, and become rows of their own.
func (c *chart) mergeVatLines(lines []ledger.JournalLine) []grossLine {
	var keys []taxKey
	linesByKey := map[taxKey][]ledger.JournalLine{}
	for _, line := range lines {
		key := getTaxKey(line)
		if linesByKey[key] == nil {
			keys = append(keys, key)
		}
		linesByKey[key] = append(linesByKey[key], line)
	}

	var result []grossLine
	for _, key := range keys {
		if merged, isMerged := c.mergeLinesOfKey(linesByKey[key], key); isMerged {
			result = append(result, merged...)
			continue
		}
		for _, line := range linesByKey[key] {
			result = append(result, grossLine{JournalLine: line, amount: line.GetAmount()})
		}
	}
	return result
}

func isNonDeductibleVat(line ledger.JournalLine) bool {
	return line.Role == ledger.RoleNonDeductibleVat
}

func (c *chart) mergeLinesOfKey(lines []ledger.JournalLine, key taxKey) (bases []grossLine, isMerged bool) {
	if slices.ContainsFunc(lines, isNonDeductibleVat) {
		if key != keyReverseCharge {
			return nil, false
		}
		key = keyReverseChargeNoDeduction
	}
	var nets []decimal.Decimal
	vat := decimal.Zero
	for _, line := range lines {
		if line.Role.IsInputVat() || line.Role.IsOutputVat() || isNonDeductibleVat(line) {
			vat = vat.Add(line.GetAmount())
			continue
		}
		if automaticKey := c.getAutomaticKey(line); automaticKey != "" && automaticKey != key {
			return nil, false
		}
		bases, nets = append(bases, grossLine{line, line.GetAmount(), key}), append(nets, line.GetAmount())
	}
	if key == "" || len(bases) == 0 {
		return nil, false
	}
	// Reverse-charge VAT is calculated on top of the amount, and its two lines cancel out.
	if key.isReverseChargePurchase() {
		return bases, true
	}

	vatRate, derivedVat := *lines[0].VatRate, decimal.Zero
	for index, allocation := range totals.AllocateAmount(vat, nets) {
		bases[index].amount = nets[index].Add(allocation)
		derivedVat = derivedVat.Add(bases[index].amount.Mul(vatRate).DivRound(hundred.Add(vatRate), totals.AmountScale))
	}
	return bases, derivedVat.Sub(vat).Abs().LessThanOrEqual(maxVatDifference)
}
