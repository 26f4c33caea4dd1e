package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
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
	// The buyer of a reverse-charge service owes the VAT and deducts it at once.
	RoleReverseChargeInputVat  Role = "reverseChargeInputVat"
	RoleReverseChargeOutputVat Role = "reverseChargeOutputVat"
	// RoleManual has no assignment: each of its lines names an account.
	RoleManual Role = "manual"
)

// AccountAssignment names the account to which a role posts.
type AccountAssignment struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	Role      Role      `gorm:"primaryKey"`
	// VatRate has no trailing zeros. It is empty in the role's default assignment, which always
	// exists and covers every rate that has none of its own.
	VatRate   string    `gorm:"primaryKey"`
	AccountID uuid.UUID `gorm:"type:uuid;not null"`
}

type assignmentKey struct {
	role    Role
	vatRate string
}

type assignmentIndex map[assignmentKey]uuid.UUID

func loadAssignments(db *gorm.DB, companyID uuid.UUID) (assignmentIndex, error) {
	var assignments []AccountAssignment
	if err := db.Where("company_id = ?", companyID).Find(&assignments).Error; err != nil {
		return nil, fmt.Errorf("load account assignments: %w", err)
	}
	index := make(assignmentIndex, len(assignments))
	for _, assignment := range assignments {
		index[assignmentKey{assignment.Role, assignment.VatRate}] = assignment.AccountID
	}
	return index, nil
}

func (index assignmentIndex) getAccountID(role Role, vatRate *decimal.Decimal) uuid.UUID {
	if vatRate != nil {
		if accountID, isAssigned := index[assignmentKey{role, vatRate.String()}]; isAssigned {
			return accountID
		}
	}
	return index[assignmentKey{role: role}]
}
