package printable

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
)

// ValueKind selects how a Value is formatted. The empty kind is text.
type ValueKind string

// The kinds of value.
const (
	KindText    ValueKind = "text"
	KindMoney   ValueKind = "money"
	KindNumber  ValueKind = "number"
	KindPercent ValueKind = "percent"
	KindDate    ValueKind = "date"
	KindBoolean ValueKind = "boolean"
)

// Value is a typed value that the layout formats in the company's locale.
type Value struct {
	Kind ValueKind
	// Text is the text, or the unit of a number.
	Text    string
	Number  decimal.Decimal
	Date    civil.Date
	Boolean bool
}

// IsNumeric reports whether the value is money, a number or a percentage.
func (v Value) IsNumeric() bool {
	return v.Kind == KindMoney || v.Kind == KindNumber || v.Kind == KindPercent
}

// Text returns a text value.
func Text(text string) Value { return Value{Kind: KindText, Text: text} }

// Money returns an amount in the company's currency.
func Money(amount decimal.Decimal) Value { return Value{Kind: KindMoney, Number: amount} }

// Quantity returns a number with an optional unit.
func Quantity(number decimal.Decimal, unit string) Value {
	return Value{Kind: KindNumber, Number: number, Text: unit}
}

// Integer returns a number without a unit.
func Integer(number int) Value { return Quantity(decimal.NewFromInt(int64(number)), "") }

// Percent returns a percentage, where 19 means 19%.
func Percent(percentage decimal.Decimal) Value { return Value{Kind: KindPercent, Number: percentage} }

// Date returns a date value. The zero date prints empty.
func Date(date civil.Date) Value { return Value{Kind: KindDate, Date: date} }

// Boolean returns a truth value.
func Boolean(isTrue bool) Value { return Value{Kind: KindBoolean, Boolean: isTrue} }
