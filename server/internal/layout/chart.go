package layout

import (
	"cmp"
	"math"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/printable"
)

const (
	defaultChartHeight = 140
	minChartHeight     = 60
	maxCategoryCount   = 8
	swatchSize         = 7
	swatchGap          = 5
	// arcStep is the angle, in radians, of one straight segment of a pie's outline.
	arcStep = math.Pi / 45
)

var secondaryChartColors = []string{design.ColorGold, "#5E9AA3", "#B4623C", "#8A94A0", "#6B8F4E", "#7A5C8E", "#B9D2D5"}

// chartLayout collects the elements of one chart.
type chartLayout struct {
	*renderer
	printable.Chart
	area     frame
	height   float64
	colors   []string
	elements []drawing.Element
}

// layOutChart draws the series of a report, or the net amounts of a document's top-level positions.
func (r *renderer) layOutChart(block *design.Block, area frame) []fragment {
	chart := &chartLayout{
		renderer: r,
		Chart:    r.selectChartData(),
		area:     area.withCaptionText().withAlign(""),
		height:   max(cmp.Or(block.Style.Height, defaultChartHeight), minChartHeight),
		colors:   append([]string{cmp.Or(block.Style.AccentColor, design.ColorBrand)}, secondaryChartColors...),
	}
	if len(chart.Labels) == 0 || len(chart.Series) == 0 {
		return nil
	}
	switch block.ChartType {
	case "pie":
		chart.drawPie()
	case "line":
		chart.drawLines(chart.drawAxes())
	default:
		chart.drawBars(chart.drawAxes())
	}
	r.elementCount += len(chart.elements)
	return []fragment{{height: chart.height, elements: chart.elements}}
}

func (r *renderer) selectChartData() printable.Chart {
	if r.scope.IsReport() || !r.scope.Document.ShowsPrices() {
		return r.scope.Report.Chart
	}
	var labels []string
	var values []decimal.Decimal
	for _, position := range r.scope.Document.Positions {
		if position.Depth == 0 && !position.IsOptional && !position.LineNet.IsZero() {
			labels, values = append(labels, position.Text), append(values, position.LineNet)
		}
	}
	labels, values = r.limitCategories(labels, values)
	return printable.Chart{Labels: labels, Series: []printable.Series{{Values: values}}}
}

// describeChartData returns nil if a chart block would print nothing.
func (r *renderer) describeChartData() *drawing.Chart {
	data := r.selectChartData()
	if len(data.Labels) == 0 || len(data.Series) == 0 {
		return nil
	}
	chart := &drawing.Chart{Labels: data.Labels}
	for _, series := range data.Series {
		values := make([]decimal.Decimal, len(data.Labels))
		copy(values, series.Values)
		chart.Series = append(chart.Series, drawing.Series{Name: series.Name, Values: values})
	}
	return chart
}

// limitCategories sums the categories beyond maxCategoryCount into the last one.
func (r *renderer) limitCategories(labels []string, values []decimal.Decimal) ([]string, []decimal.Decimal) {
	if len(labels) <= maxCategoryCount {
		return labels, values
	}
	lastIndex := maxCategoryCount - 1
	return append(slices.Clone(labels[:lastIndex]), r.translate("Other", "Sonstige")),
		append(slices.Clone(values[:lastIndex]), decimal.Sum(decimal.Zero, values[lastIndex:]...))
}

func (c *chartLayout) getColor(index int) string { return c.colors[index%len(c.colors)] }

// getValue returns zero if the series has no value for the label.
func (c *chartLayout) getValue(seriesIndex, labelIndex int) decimal.Decimal {
	if values := c.Series[seriesIndex].Values; labelIndex < len(values) {
		return values[labelIndex]
	}
	return decimal.Zero
}

func (c *chartLayout) drawLabel(text string, area frame, y float64) {
	c.elements = appendElements(c.elements, c.layOutTruncatedText(text, area), y)
}

func (c *chartLayout) drawLegendEntry(text, color string, area frame, y float64) {
	swatch := area.withExtent(area.x, swatchSize).newRect(y+(area.getLineHeight()-swatchSize)/2, swatchSize, color)
	c.elements = append(c.elements, swatch)
	c.drawLabel(text, area.withExtent(area.x+swatchSize+swatchGap, area.width-swatchSize-swatchGap), y)
}

// drawPie draws the positive values of the first series, with a legend at the right.
func (c *chartLayout) drawPie() {
	var labels []string
	var values []decimal.Decimal
	for index, label := range c.Labels {
		if value := c.getValue(0, index); value.IsPositive() {
			labels, values = append(labels, label), append(values, value)
		}
	}
	labels, values = c.limitCategories(labels, values)
	total := decimal.Sum(decimal.Zero, values...)
	radius := min(c.height, c.area.width/2) / 2
	legendArea := c.area.withExtent(c.area.x+2*radius+columnGap, c.area.width-2*radius-columnGap)
	entryHeight := legendArea.getLineHeight() + 2
	legendHeight := entryHeight * float64(len(labels))
	c.height = max(c.height, legendHeight)
	startAngle := 0.0
	for index, value := range values {
		share := value.Div(total)
		endAngle := startAngle + 2*math.Pi*share.InexactFloat64()
		sector := c.area.newPath(buildSector([2]float64{c.area.x + radius, c.height / 2}, radius, startAngle, endAngle))
		sector.Fill = c.getColor(index)
		c.elements = append(c.elements, sector)
		text := c.scope.Locale.FormatPercent(share.Shift(2).Round(0)) + " · " + labels[index]
		c.drawLegendEntry(text, sector.Fill, legendArea, (c.height-legendHeight)/2+entryHeight*float64(index))
		startAngle = endAngle
	}
}

// buildSector returns the outline of a sector. Angles run clockwise from the top.
func buildSector(center [2]float64, radius, startAngle, endAngle float64) [][2]float64 {
	points := [][2]float64{center}
	for angle := startAngle; angle < endAngle+arcStep; angle += arcStep {
		sine, cosine := math.Sincos(min(angle, endAngle))
		points = append(points, [2]float64{center[0] + radius*sine, center[1] - radius*cosine})
	}
	return points
}
