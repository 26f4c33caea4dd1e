package printable

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
)

// Report holds the values of any report. Labels are in the language of Company.Locale.
type Report struct {
	// Type is a report type, such as profitAndLoss.
	Type string
	// Title replaces the standard title of Type when it is not empty.
	Title    string
	Subtitle string
	// A report for a single date sets EndDate only.
	StartDate  civil.Date
	EndDate    civil.Date
	Company    Company
	KeyFigures []Figure
	Chart      Chart
	Tables     []Table
}

// Figure is a labelled value. Templates read it as the field figures.<Key>.
type Figure struct {
	Key   string
	Label string
	Value Value
}

// Chart holds series that have one value for each of Labels.
type Chart struct {
	Labels []string
	Series []Series
}

// Series is a named sequence of chart values.
type Series struct {
	Name   string
	Values []decimal.Decimal
}

// Table is a report table with an optional title.
type Table struct {
	Title   string
	Columns []Column
	Rows    []Row
}

// Column describes a table column. Columns are as wide as their content, and flexible ones share
// the remaining width and wrap.
type Column struct {
	Label      string
	IsNumeric  bool
	IsFlexible bool
}

// RowKind selects the style of a row.
type RowKind int

// The kinds of row.
const (
	RowItem RowKind = iota
	RowGroup
	RowTotal
)

// Row holds one cell for each column; missing trailing cells are empty.
type Row struct {
	Kind  RowKind
	Depth int
	Cells []Value
	// Detail prints in small type in the first flexible column.
	Detail string
}
