package ledger

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// Role is the purpose of a journal line, which an assignment maps to an account.
type Role string

// The posting roles.
const (
	RoleBank                 Role = "bank"
	RoleCash                 Role = "cash"
	RoleReceivables          Role = "receivables"
	RolePayables             Role = "payables"
	RoleRevenue              Role = "revenue"
	RoleReverseChargeRevenue Role = "reverseChargeRevenue"
	RoleExemptRevenue        Role = "exemptRevenue"
	RoleOutputVat            Role = "outputVat"
	RoleInputVat             Role = "inputVat"
	RoleCashDiscount         Role = "cashDiscount"
	RoleBadDebt              Role = "badDebt"
	RoleFeeIncome            Role = "feeIncome"
	RoleExpense              Role = "expense"
	RoleOpeningBalance       Role = "openingBalance"
	// RoleReverseChargeCashDiscount has its own account, because the VAT return nets it with reverse-charge revenue.
	RoleReverseChargeCashDiscount Role = "reverseChargeCashDiscount"
	// The buyer of a reverse-charge service owes the VAT and deducts it at once.
	RoleReverseChargeInputVat  Role = "reverseChargeInputVat"
	RoleReverseChargeOutputVat Role = "reverseChargeOutputVat"
	// RoleNonDeductibleVat has no assignment: it posts to the account of its expense.
	RoleNonDeductibleVat Role = "nonDeductibleVat"
	// RoleManual has no assignment: each of its lines names an account.
	RoleManual Role = "manual"
)

// GetMoneyRole returns RoleCash for the payment method "cash", and RoleBank for any other.
func GetMoneyRole(paymentMethod string) Role {
	if strings.EqualFold(paymentMethod, "cash") {
		return RoleCash
	}
	return RoleBank
}

// accountTypesByRole holds the type of account that each assignable role needs.
var accountTypesByRole = map[Role]AccountType{
	RoleBank: TypeAsset, RoleCash: TypeAsset, RoleReceivables: TypeAsset,
	RolePayables: TypeLiability, RoleOpeningBalance: TypeEquity,
	RoleRevenue: TypeRevenue, RoleReverseChargeRevenue: TypeRevenue, RoleExemptRevenue: TypeRevenue,
	RoleCashDiscount: TypeRevenue, RoleReverseChargeCashDiscount: TypeRevenue, RoleFeeIncome: TypeRevenue,
	RoleExpense: TypeExpense, RoleBadDebt: TypeExpense,
	RoleOutputVat: TypeTax, RoleInputVat: TypeTax, RoleReverseChargeOutputVat: TypeTax, RoleReverseChargeInputVat: TypeTax,
}

// controlRoles have accounts that take no other postings, so that they equal the open items and the unpaid bills.
var controlRoles = []Role{RoleReceivables, RolePayables}

// rateRoles can have an assignment for each VAT rate.
var rateRoles = []Role{RoleRevenue, RoleCashDiscount, RoleBadDebt, RoleOutputVat, RoleInputVat}

// AccountAssignment names the account to which a role posts.
type AccountAssignment struct {
	collection.Base
	Role Role `gorm:"not null"`
	// VatRate is nil in the role's default assignment, which always exists and covers every rate
	// that has none of its own.
	VatRate   *decimal.Decimal `gorm:"type:numeric"`
	AccountID uuid.UUID        `gorm:"type:uuid;not null"`
}

func (a *Accounts) prepareAssignment(tx *changefeed.Tx, assignment, stored *AccountAssignment) error {
	if err := checkAssignmentKey(tx, assignment, stored); err != nil {
		return err
	}
	if stored != nil && stored.AccountID == assignment.AccountID {
		return nil
	}
	if err := a.CheckPostable(tx, "accountId", assignment.AccountID, accountTypesByRole[assignment.Role]); err != nil {
		return err
	}
	if stored == nil || !slices.Contains(controlRoles, assignment.Role) {
		return nil
	}
	isPosted, err := hasJournalLines(tx, stored.AccountID)
	if err != nil {
		return err
	}
	if isPosted {
		return apperror.NewInvalidField("accountId", "The current account already has entries. Change its number or name instead.")
	}
	return a.rejectIfUsed(tx, assignment.AccountID, apperror.NewInvalidField("accountId", "Choose an account that nothing else uses."))
}

func checkAssignmentKey(tx *changefeed.Tx, assignment, stored *AccountAssignment) error {
	if stored != nil {
		if assignment.getKey() != stored.getKey() {
			return apperror.NewInvalidField("role", "Only the account of an assignment can change.")
		}
		return nil
	}
	if assignment.VatRate != nil && !slices.Contains(rateRoles, assignment.Role) {
		return apperror.NewInvalidField("vatRate", "This kind of posting has one account for all VAT rates.")
	}
	index, err := loadAssignments(tx.DB, tx.CompanyID)
	if err != nil {
		return err
	}
	if _, isAssigned := index[assignment.getKey()]; isAssigned {
		return apperror.NewInvalidField("vatRate", "This already has an account. Change that assignment instead.")
	}
	return nil
}

func checkAssignmentDeletable(_ *changefeed.Tx, stored *AccountAssignment) error {
	if stored.VatRate == nil {
		return apperror.NewConflict(apperror.CodeRecordInUse, "Postings need this assignment. Choose another account instead.")
	}
	return nil
}

type assignmentKey struct {
	role    Role
	vatRate string
}

func (a *AccountAssignment) getKey() assignmentKey {
	return assignmentKey{a.Role, formatRate(a.VatRate)}
}

// formatRate returns vatRate without trailing zeros, or "" for nil.
func formatRate(vatRate *decimal.Decimal) string {
	if vatRate == nil {
		return ""
	}
	return vatRate.String()
}

type assignmentIndex map[assignmentKey]uuid.UUID

func loadAssignments(db *gorm.DB, companyID uuid.UUID) (assignmentIndex, error) {
	var assignments []AccountAssignment
	if err := db.Select("role", "vat_rate", "account_id").Where("company_id = ?", companyID).Find(&assignments).Error; err != nil {
		return nil, fmt.Errorf("load account assignments: %w", err)
	}
	index := make(assignmentIndex, len(assignments))
	for _, assignment := range assignments {
		index[assignment.getKey()] = assignment.AccountID
	}
	return index, nil
}

func (index assignmentIndex) getAccountID(role Role, vatRate *decimal.Decimal) uuid.UUID {
	if role == RoleNonDeductibleVat {
		role = RoleExpense
	}
	return cmp.Or(index[assignmentKey{role, formatRate(vatRate)}], index[assignmentKey{role: role}])
}
