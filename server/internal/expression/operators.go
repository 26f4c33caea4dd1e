package expression

import (
	"cmp"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/printable"
)

const quotientFractionDigits = 20

var (
	errDivisionByZero = &Error{Message: "The formula divides by zero."}
	errNotNumeric     = &Error{Message: "Only numbers and amounts can be used with + - * /."}
	errNotComparable  = &Error{Message: "The formula compares values of different kinds, such as a number with a text."}
	errDateLiteral    = &Error{Message: `Compare a date with another date, written like "2027-01-31".`}
)

// operator receives its operands unevaluated, so that and, or and if can skip some.
type operator func(operands []evaluator) (printable.Value, error)

var unaryOperators = map[string]operator{
	"-":   negateNumber,
	"not": negateTruth,
	"!":   negateTruth,
}

var binaryOperators = map[string]operator{
	"+":   newArithmetic(decimal.Decimal.Add),
	"-":   newArithmetic(decimal.Decimal.Sub),
	"*":   newArithmetic(decimal.Decimal.Mul),
	"/":   newStrictOperator(divideNumbers),
	"==":  newComparison(func(order int) bool { return order == 0 }),
	"!=":  newComparison(func(order int) bool { return order != 0 }),
	"<":   newComparison(func(order int) bool { return order < 0 }),
	"<=":  newComparison(func(order int) bool { return order <= 0 }),
	">":   newComparison(func(order int) bool { return order > 0 }),
	">=":  newComparison(func(order int) bool { return order >= 0 }),
	"and": newShortCircuit(false),
	"&&":  newShortCircuit(false),
	"or":  newShortCircuit(true),
	"||":  newShortCircuit(true),
}

func negateNumber(operands []evaluator) (printable.Value, error) {
	return newArithmetic(decimal.Decimal.Sub)([]evaluator{newConstant(printable.Integer(0)), operands[0]})
}

func negateTruth(operands []evaluator) (printable.Value, error) {
	value, err := operands[0]()
	return printable.Boolean(!IsTruthy(value)), err
}

func selectBranch(operands []evaluator) (printable.Value, error) {
	condition, err := operands[0]()
	if err != nil {
		return printable.Value{}, err
	}
	if IsTruthy(condition) {
		return operands[1]()
	}
	return operands[2]()
}

// newShortCircuit returns an operator that stops at the first operand whose truth is stopValue.
func newShortCircuit(stopValue bool) operator {
	return func(operands []evaluator) (printable.Value, error) {
		for _, evaluate := range operands {
			value, err := evaluate()
			if err != nil || IsTruthy(value) == stopValue {
				return printable.Boolean(stopValue), err
			}
		}
		return printable.Boolean(!stopValue), nil
	}
}

func newStrictOperator(apply func(left, right printable.Value) (printable.Value, error)) operator {
	return func(operands []evaluator) (printable.Value, error) {
		left, err := operands[0]()
		if err != nil {
			return printable.Value{}, err
		}
		right, err := operands[1]()
		if err != nil {
			return printable.Value{}, err
		}
		return apply(left, right)
	}
}

// newArithmetic returns an operator whose result is money if either operand is.
func newArithmetic(calculate func(left, right decimal.Decimal) decimal.Decimal) operator {
	return newStrictOperator(func(left, right printable.Value) (printable.Value, error) {
		if !left.IsNumeric() || !right.IsNumeric() {
			return printable.Value{}, errNotNumeric
		}
		result := calculate(left.Number, right.Number)
		if left.Kind == printable.KindMoney || right.Kind == printable.KindMoney {
			return printable.Money(result), nil
		}
		return printable.Quantity(result, ""), nil
	})
}

func divideNumbers(left, right printable.Value) (printable.Value, error) {
	if !left.IsNumeric() || !right.IsNumeric() {
		return printable.Value{}, errNotNumeric
	}
	if right.Number.IsZero() {
		return printable.Value{}, errDivisionByZero
	}
	quotient := left.Number.DivRound(right.Number, quotientFractionDigits)
	if left.Kind == printable.KindMoney && right.Kind != printable.KindMoney {
		return printable.Money(quotient), nil
	}
	return printable.Quantity(quotient, ""), nil
}

func newComparison(isSatisfied func(order int) bool) operator {
	return newStrictOperator(func(left, right printable.Value) (printable.Value, error) {
		order, err := compareValues(left, right)
		return printable.Boolean(isSatisfied(order)), err
	})
}

func compareValues(left, right printable.Value) (int, error) {
	switch {
	case left.IsNumeric() && right.IsNumeric():
		return left.Number.Cmp(right.Number), nil
	case left.Kind == printable.KindDate || right.Kind == printable.KindDate:
		leftDate, leftErr := convertToDate(left)
		rightDate, rightErr := convertToDate(right)
		return leftDate.DaysSince(rightDate), cmp.Or(leftErr, rightErr)
	case left.Kind != right.Kind:
		return 0, errNotComparable
	case left.Boolean == right.Boolean:
		return strings.Compare(left.Text, right.Text), nil
	case left.Boolean:
		return 1, nil
	default:
		return -1, nil
	}
}

func convertToDate(value printable.Value) (civil.Date, error) {
	if value.Kind == printable.KindDate {
		return value.Date, nil
	}
	date, err := civil.ParseDate(value.Text)
	if err != nil {
		return civil.Date{}, errDateLiteral
	}
	return date, nil
}
