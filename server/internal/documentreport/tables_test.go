package documentreport

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

func newBuilder() tableBuilder {
	net := decimal.NewFromInt(1800)
	return tableBuilder{Locale: locale.New("en-IE", "EUR"), document: &printable.Document{
		Positions: []printable.Position{
			{Kind: "trade", Text: "Painting", LineNet: net},
			{Kind: "item", Depth: 1, Text: "Walls", Qty: decimal.NewFromInt(120), UnitPrice: decimal.NewFromInt(15), LineNet: net},
		},
		VatBreakdown: []printable.VatAmount{{Net: net}},
	}}
}

func (b tableBuilder) formatRows(table printable.Table) [][]string {
	rows := make([][]string, len(table.Rows))
	for index, row := range table.Rows {
		for _, cell := range row.Cells {
			rows[index] = append(rows[index], b.FormatValue(cell))
		}
	}
	return rows
}

func TestQuantityTableWithPricesSumsGroupsAndTotal(t *testing.T) {
	builder := newBuilder()

	assert.Equal(t, [][]string{
		{"1", "Painting", "", "", "€1,800.00"},
		{"1.1", "Walls", "120", "€15.00", "€1,800.00"},
		{"", "Net total", "", "", "€1,800.00"},
	}, builder.formatRows(builder.buildQuantityTable(true)))
}

func TestQuantityTableWithoutPricesHasNoAmount(t *testing.T) {
	builder := newBuilder()

	assert.Equal(t, [][]string{{"1", "Painting", ""}, {"1.1", "Walls", "120"}}, builder.formatRows(builder.buildQuantityTable(false)))
}

func TestMaterialTablesGroupRowsBySupplier(t *testing.T) {
	tables := newBuilder().buildMaterialTables([]material{{supplierName: "Hartmann"}, {}, {supplierName: "Hartmann"}})

	rowCounts := map[string]int{}
	for _, table := range tables {
		rowCounts[table.Title] = len(table.Rows)
	}
	assert.Equal(t, map[string]int{"Hartmann": 2, "No supplier": 1}, rowCounts)
}
