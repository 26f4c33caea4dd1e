package measurement

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/printable"
	"corbel/server/internal/site"
)

type translation struct{ english, german string }

var shapeNames = map[string]translation{
	"rectangle": {"Rectangle", "Rechteck"},
	"triangle":  {"Triangle", "Dreieck"},
	"circle":    {"Circle", "Kreis"},
	"trapezoid": {"Trapezoid", "Trapez"},
	"cuboid":    {"Cuboid", "Quader"},
	"cylinder":  {"Cylinder", "Zylinder"},
}

var resultTypeNames = map[string]translation{
	"roof":            {"roof", "Dach"},
	"perimeter":       {"perimeter", "Umfang"},
	"walls":           {"walls", "Wände"},
	"wallsAndCeiling": {"walls and ceiling", "Wände und Decke"},
	"ceiling":         {"ceiling or floor", "Decke oder Boden"},
	"side":            {"side", "Mantel"},
	"surface":         {"all sides", "Oberfläche"},
}

// deductionNames translates the labels of the app's presets, and names a row without a label.
var deductionNames = map[string]translation{
	"":       {"Deduction", "Abzug"},
	"Door":   {"Door", "Tür"},
	"Window": {"Window", "Fenster"},
}

// section is the table of one unit, since only results of one unit add up.
type section struct {
	unit   Unit
	symbol string
	title  translation
}

var sections = []section{
	{UnitArea, "m²", translation{"Areas", "Flächen"}},
	{UnitLength, "m", translation{"Lengths", "Längen"}},
	{UnitVolume, "m³", translation{"Volumes", "Volumen"}},
}

// RenderSheet returns the PDF that lists the measurements of a site in the order they were taken.
func (s *Service) RenderSheet(ctx context.Context, companyID, siteID uuid.UUID) ([]byte, error) {
	measuredSite, err := s.sites.Get(ctx, companyID, siteID)
	if err != nil {
		return nil, err
	}
	issuer, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return nil, err
	}
	var measurements []*Measurement
	err = s.SelectIn(s.feed.DB(ctx), companyID).Where("site_id = ?", siteID).Order("sort_key, id").Find(&measurements).Error
	if err != nil {
		return nil, fmt.Errorf("load measurements of site %s: %w", siteID, err)
	}
	return s.templates.RenderReportPDF(ctx, companyID, printable.Report{
		Type:     "measurementSheet",
		Subtitle: describeSite(measuredSite),
		EndDate:  issuer.GetToday(s.feed.Now()),
		Tables:   sheetBuilder{locale.New(issuer.Locale, issuer.Currency)}.buildTables(measurements),
	})
}

func describeSite(measuredSite *site.Site) string {
	address := measuredSite.Address
	return joinParts(measuredSite.Name, address.Street, strings.TrimSpace(address.Zip+" "+address.City))
}

// joinParts omits empty parts and repetitions: a site is often named after its street.
func joinParts(parts ...string) string {
	return strings.Join(slices.Compact(plaintext.RemoveEmpty(parts...)), ", ")
}

type sheetBuilder struct{ locale.Locale }

func (b sheetBuilder) buildTables(measurements []*Measurement) []printable.Table {
	var tables []printable.Table
	number := 0
	for _, section := range sections {
		var rows []printable.Row
		total := decimal.Zero
		for _, measurement := range measurements {
			if measurement.Unit == section.unit {
				number++
				rows = append(rows, b.buildRows(number, measurement, section.symbol)...)
				total = total.Add(measurement.Result)
			}
		}
		if len(rows) == 0 {
			continue
		}
		tables = append(tables, printable.Table{
			Title: b.translateName(section.title),
			Columns: []printable.Column{
				{Label: b.Translate("No.", "Nr.")},
				{Label: b.Translate("Measurement", "Bezeichnung"), IsFlexible: true},
				{Label: b.Translate("Calculation", "Ansatz"), IsFlexible: true},
				{Label: b.Translate("Result", "Ergebnis"), IsNumeric: true},
			},
			Rows: append(rows, newRow(printable.RowTotal, "", b.Translate("Total", "Summe"), "", b.formatResult(total, section.symbol))),
		})
	}
	return tables
}

// buildRows returns a heading with the result, followed by the terms that make it up.
func (b sheetBuilder) buildRows(number int, measurement *Measurement, symbol string) []printable.Row {
	shapeName := joinParts(b.translateName(shapeNames[measurement.Shape]), b.translateName(resultTypeNames[measurement.ResultType]))
	rows := []printable.Row{
		newRow(printable.RowGroup, strconv.Itoa(number), cmp.Or(measurement.Label, shapeName), "", b.formatResult(measurement.Result, symbol)),
		newRow(printable.RowItem, "", shapeName, b.formatCalculation(measurement.Calculation, measurement.Dims, measurement.Count), b.formatResult(measurement.GrossResult, symbol)),
	}
	deductionRows := measurement.DeductionRows
	if len(deductionRows) == 0 && measurement.Deductions.IsPositive() {
		deductionRows = []DeductionRow{{Amount: measurement.Deductions}}
	}
	for _, row := range deductionRows {
		result := b.formatResult(row.Amount.Neg(), symbol)
		if row.IsIgnored {
			result = b.Translate("not deducted", "übermessen")
		}
		label := cmp.Or(b.translateName(deductionNames[row.Label]), row.Label)
		rows = append(rows, newRow(printable.RowItem, "", label, b.formatCalculation(row.Calculation, row.Dims, row.Count), result))
	}
	return rows
}

// formatCalculation lists dims if the client sent no formula.
func (b sheetBuilder) formatCalculation(calculation string, dims map[string]decimal.Decimal, count int) string {
	if calculation != "" {
		return b.localizeDecimals(calculation)
	}
	var parts []string
	for _, name := range slices.Sorted(maps.Keys(dims)) {
		parts = append(parts, name+" "+b.FormatQuantity(dims[name], ""))
	}
	if count > 1 {
		parts = append(parts, "× "+strconv.Itoa(count))
	}
	return strings.Join(parts, "; ")
}

// formatResult prints at least two decimals, so that a column of results lines up.
func (b sheetBuilder) formatResult(value decimal.Decimal, symbol string) string {
	digits := value.String()
	if value.Equal(value.Round(2)) {
		digits = value.StringFixed(2)
	}
	return strings.Replace(b.localizeDecimals(digits), "-", "−", 1) + "\u00a0" + symbol
}

func (b sheetBuilder) localizeDecimals(text string) string {
	decimalSeparator := strings.Trim(b.FormatQuantity(decimal.New(11, -1), ""), "1")
	return strings.ReplaceAll(text, ".", decimalSeparator)
}

func (b sheetBuilder) translateName(name translation) string {
	return b.Translate(name.english, name.german)
}

func newRow(kind printable.RowKind, number, label, calculation, result string) printable.Row {
	return printable.Row{Kind: kind, Cells: []printable.Value{
		printable.Text(number), printable.Text(label), printable.Text(calculation), printable.Text(result),
	}}
}
