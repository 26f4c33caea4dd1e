package measurement

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
)

const (
	maxDimNameLength         = 40
	negativeDeductionMessage = "A deduction can't be negative."
)

// resultLimit is the smallest value that the contract's Decimal can't hold.
var resultLimit = decimal.New(1, 12)

func (m *Measurement) validate() error {
	if m.Deductions.IsNegative() {
		return apperror.NewInvalidField("deductions", negativeDeductionMessage)
	}
	for index, row := range m.DeductionRows {
		field := fmt.Sprintf("deductionRows.%d", index)
		if row.Amount.IsNegative() {
			return apperror.NewInvalidField(field+".amount", negativeDeductionMessage)
		}
		if err := validateDims(field+".dims", row.Dims); err != nil {
			return err
		}
	}
	if grossResult, _ := m.calculateGrossResult(); grossResult.GreaterThanOrEqual(resultLimit) {
		return apperror.NewInvalidField("dims", "These dimensions are too large. Enter them in metres.")
	}
	return validateDims("dims", m.Dims)
}

func validateDims(field string, dims map[string]decimal.Decimal) error {
	for _, name := range slices.Sorted(maps.Keys(dims)) {
		if len(name) > maxDimNameLength {
			return apperror.NewInvalidField(field, fmt.Sprintf("A dimension's name can have up to %d characters.", maxDimNameLength))
		}
		if dims[name].IsNegative() {
			return apperror.NewInvalidField(field+"."+name, "A dimension can't be negative.")
		}
	}
	return nil
}

// normalize fills in defaults, and makes the printed rows add up to Result.
func (m *Measurement) normalize() {
	m.Label = strings.TrimSpace(m.Label)
	m.Count = cmp.Or(m.Count, 1)
	if len(m.DeductionRows) > 0 {
		m.Deductions = decimal.Zero
	}
	for index := range m.DeductionRows {
		row := &m.DeductionRows[index]
		row.Count = cmp.Or(row.Count, 1)
		if row.IsIgnored {
			row.Amount = decimal.Zero
		}
		m.Deductions = m.Deductions.Add(row.Amount)
	}
	if m.Calculation == "" || !m.GrossResult.IsPositive() {
		var isCalculated bool
		if m.GrossResult, isCalculated = m.calculateGrossResult(); !isCalculated {
			m.GrossResult = decimal.Max(m.Result.Add(m.Deductions), decimal.Zero)
		}
	}
	// A merge can combine the dimensions of one device with the deductions of another.
	m.Result = decimal.Max(m.GrossResult.Sub(m.Deductions), decimal.Zero)
}

// hasStaleCalculation reports whether a client changed the dimensions and sent the formula back as read.
func (m *Measurement) hasStaleCalculation(stored *Measurement) bool {
	return m.Calculation == stored.Calculation && m.Shape == stored.Shape &&
		!maps.EqualFunc(m.Dims, stored.Dims, decimal.Decimal.Equal)
}
