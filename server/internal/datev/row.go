package datev

import (
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/ledger"
)

// chargeRoles are those of the lines that create an open item.
var chargeRoles = []ledger.Role{ledger.RoleRevenue, ledger.RoleReverseChargeRevenue, ledger.RoleExemptRevenue, ledger.RoleExpense}

// row is one posting of a batch, between two accounts.
type row struct {
	// amount is positive if account is debited.
	amount          decimal.Decimal
	account         string
	contraAccount   string
	key             taxKey
	date            civil.Date
	voucherNumber   string
	text            string
	dueDate         *civil.Date
	isReminderFee   bool
	isReverseCharge bool
}

// convertEntry returns one row for each line of entry but its anchor, against which they all post.
func (c *chart) convertEntry(entry *ledger.JournalEntry, source voucher) []row {
	lines := c.mergeVatLines(entry.Lines)
	anchorIndex := findAnchorIndex(lines)
	anchor := lines[anchorIndex].JournalLine

	var rows []row
	for _, line := range slices.Delete(lines, anchorIndex, anchorIndex+1) {
		if line.amount.IsZero() {
			continue
		}
		converted := row{
			amount:          line.amount.Neg(),
			account:         c.getAccountNumber(anchor, source.ContactID),
			contraAccount:   c.getAccountNumber(line.JournalLine, source.ContactID),
			key:             c.chooseRowKey(anchor, line),
			date:            entry.Date,
			voucherNumber:   source.Number,
			text:            entry.Description,
			isReminderFee:   line.Role == ledger.RoleFeeIncome,
			isReverseCharge: line.key.isReverseChargePurchase(),
		}
		if slices.Contains(chargeRoles, line.Role) {
			converted.dueDate = source.DueDate
		}
		rows = append(rows, converted)
	}
	return rows
}

// findAnchorIndex prefers the money account of a plain payment, then the customer or supplier, then
// the opening balance account, and otherwise takes the largest line.
func findAnchorIndex(lines []grossLine) int {
	roles := []ledger.Role{ledger.RoleReceivables, ledger.RolePayables, ledger.RoleOpeningBalance}
	if len(lines) == 2 {
		roles = slices.Insert(roles, 0, ledger.RoleBank, ledger.RoleCash)
	}
	for _, role := range roles {
		if index := slices.IndexFunc(lines, func(line grossLine) bool { return line.Role == role }); index >= 0 {
			return index
		}
	}
	largestIndex := 0
	for index, line := range lines {
		if line.amount.Abs().GreaterThan(lines[largestIndex].amount.Abs()) {
			largestIndex = index
		}
	}
	return largestIndex
}

// chooseRowKey omits the key of an automatic account, on which DATEV rejects one.
func (c *chart) chooseRowKey(anchor ledger.JournalLine, line grossLine) taxKey {
	isAutomatic := c.getAutomaticKey(line.JournalLine) != "" || c.getAutomaticKey(anchor) != ""
	switch {
	case !isAutomatic:
		return line.key
	case line.key == "":
		return keyNoAutomaticVat
	default:
		return ""
	}
}
