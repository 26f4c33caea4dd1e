package datev

import (
	"fmt"
	"math"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/company"
	"corbel/server/internal/ledger"
)

const minAccountLength = 4

var (
	chartCodes           = map[string]string{"skr03": "03", "skr04": "04"}
	accountNumberPattern = regexp.MustCompile(`^[0-9]{1,8}$`)
	// partyRangeDigits holds the first digit of customer and supplier accounts.
	partyRangeDigits = map[ledger.Role]int{ledger.RoleReceivables: 1, ledger.RolePayables: 7}
)

// party is a contact as a customer or as a supplier.
type party struct {
	Role      ledger.Role
	ContactID uuid.UUID
}

// chart maps journal lines to DATEV account numbers.
type chart struct {
	code string
	// accountLength is the length of the longest ledger account number.
	accountLength  int
	accountNumbers map[uuid.UUID]string
	partyIndexes   map[party]int
}

func loadChart(db *gorm.DB, owner *company.Company) (*chart, error) {
	var accounts []ledger.Account
	err := db.Where(`company_id = ? AND EXISTS (
		SELECT FROM journal_lines WHERE company_id = accounts.company_id AND account_id = accounts.id)`, owner.ID).Find(&accounts).Error
	if err != nil {
		return nil, fmt.Errorf("load accounts with postings: %w", err)
	}
	result := &chart{code: chartCodes[owner.ChartTemplate], accountLength: minAccountLength, accountNumbers: map[uuid.UUID]string{}}
	for _, account := range accounts {
		result.accountNumbers[account.ID] = account.Number
		result.accountLength = max(result.accountLength, len(account.Number))
	}
	// DATEV pads a shorter number with leading zeros, which would move it to another account class.
	for _, account := range accounts {
		if !accountNumberPattern.MatchString(account.Number) || len(account.Number) != result.accountLength {
			return nil, apperror.NewInvalid("account_number_unsupported", describeUnsupportedNumbers(accounts))
		}
	}
	result.partyIndexes, err = loadPartyIndexes(db, owner.ID)
	return result, err
}

func describeUnsupportedNumbers(accounts []ledger.Account) string {
	message := "DATEV needs account numbers of digits only, all of one length."
	for _, account := range accounts {
		if !accountNumberPattern.MatchString(account.Number) || len(account.Number) != minAccountLength {
			return fmt.Sprintf("%s Check “%s %s”.", message, account.Number, account.Name)
		}
	}
	return message
}

// loadPartyIndexes numbers customers and suppliers from 1 in the order of their first posting. The
// journal is append-only, so every export gives a party the same number.
func loadPartyIndexes(db *gorm.DB, companyID uuid.UUID) (map[party]int, error) {
	var parties []party
	err := db.Raw(`
		SELECT lines.role, coalesce(documents.contact_id, entries.contact_id) AS contact_id
		FROM journal_lines lines
		JOIN journal_entries entries ON entries.company_id = lines.company_id AND entries.id = lines.entry_id
		LEFT JOIN documents ON documents.company_id = lines.company_id AND documents.id = lines.open_item_id
		WHERE lines.company_id = ? AND lines.role IN ('receivables', 'payables')
			AND coalesce(documents.contact_id, entries.contact_id) IS NOT NULL
		GROUP BY 1, 2 ORDER BY min(entries.id::text COLLATE "C")`, companyID).Scan(&parties).Error
	if err != nil {
		return nil, fmt.Errorf("list customers and suppliers with postings: %w", err)
	}
	indexes, countsByRole := make(map[party]int, len(parties)), map[ledger.Role]int{}
	for _, item := range parties {
		countsByRole[item.Role]++
		indexes[item] = countsByRole[item.Role]
	}
	return indexes, nil
}

func isPartyLine(line ledger.JournalLine) bool { return partyRangeDigits[line.Role] != 0 }

// getAccountNumber returns the account of the customer or supplier for a receivables or payables
// line. The first account of the range collects the lines without a contact.
func (c *chart) getAccountNumber(line ledger.JournalLine, contactID *uuid.UUID) string {
	if !isPartyLine(line) {
		return c.accountNumbers[line.AccountID]
	}
	number := partyRangeDigits[line.Role] * int(math.Pow10(c.accountLength))
	if contactID != nil {
		number += c.partyIndexes[party{line.Role, *contactID}]
	}
	return strconv.Itoa(number)
}
