package measurement

import (
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/locale"
)

func buildWall() *Measurement {
	return &Measurement{
		Shape: "rectangle", Unit: UnitArea, Count: 1,
		Dims:        map[string]decimal.Decimal{"width": decimal.NewFromInt(5), "height": decimal.NewFromInt(3)},
		GrossResult: decimal.NewFromInt(15), Deductions: decimal.NewFromInt(2), Result: decimal.NewFromInt(13),
	}
}

func formatSheet(localeTag string, measurements ...*Measurement) []string {
	var lines []string
	for _, table := range (sheetBuilder{locale.New(localeTag, "EUR")}).buildTables(measurements) {
		for _, row := range table.Rows {
			var cells []string
			for _, cell := range row.Cells {
				cells = append(cells, strings.ReplaceAll(cell.Text, "\u00a0", " "))
			}
			lines = append(lines, strings.Join(cells, "|"))
		}
	}
	return lines
}

func TestSheetShowsEachTermOfCalculation(t *testing.T) {
	wall := buildWall()
	wall.Label, wall.Calculation = "North wall", "5.00 × 3.00"
	wall.DeductionRows = []DeductionRow{
		{Label: "Door", Calculation: "1.00 × 2.00", Amount: decimal.NewFromInt(2)},
		{Label: "Hatch", Calculation: "0.50 × 0.50", IsIgnored: true},
	}

	assert.Equal(t, []string{
		"1|North wall||13.00 m²",
		"|Rectangle|5.00 × 3.00|15.00 m²",
		"|Door|1.00 × 2.00|−2.00 m²",
		"|Hatch|0.50 × 0.50|not deducted",
		"|Total||13.00 m²",
	}, formatSheet("en-GB", wall))
}

func TestSheetListsDimensionsWithoutCalculation(t *testing.T) {
	assert.Subset(t, formatSheet("en-GB", buildWall()), []string{"|Rectangle|height 3; width 5|15.00 m²", "|Deduction||−2.00 m²"})
}

func TestSheetTotalsEachUnitSeparately(t *testing.T) {
	skirting := &Measurement{Shape: "cuboid", Unit: UnitLength, Result: decimal.RequireFromString("14.4")}

	assert.Subset(t, formatSheet("en-GB", buildWall(), skirting, buildWall()), []string{"|Total||26.00 m²", "|Total||14.40 m"})
}

func TestSheetFollowsCompanyLocale(t *testing.T) {
	wall := buildWall()
	wall.Calculation = "5.00 × 3.00"
	wall.DeductionRows = []DeductionRow{{Label: "Door", Calculation: "1.00 × 2.00", Amount: decimal.NewFromInt(2)}}

	assert.Subset(t, formatSheet("de-DE", wall), []string{"|Rechteck|5,00 × 3,00|15,00 m²", "|Tür|1,00 × 2,00|−2,00 m²"})
}
