package layout

import (
	"math"

	"github.com/shopspring/decimal"

	"corbel/server/internal/design"
)

const (
	targetTickCount = 4
	axisGap         = 5
	minLabelWidth   = 32
	maxBarWidth     = 36
	barGroupShare   = 0.7
	markerSize      = 4
)

// plotArea maps the labels and values of a bar or line chart to coordinates.
type plotArea struct {
	left, slotWidth    float64
	top, height        float64
	minValue, maxValue float64
}

func (p plotArea) getCenterX(labelIndex int) float64 {
	return p.left + p.slotWidth*(float64(labelIndex)+0.5)
}

func (p plotArea) getY(value float64) float64 {
	return p.top + p.height*(p.maxValue-value)/(p.maxValue-p.minValue)
}

// drawAxes draws the legend, the grid and the labels of both axes.
func (c *chartLayout) drawAxes() plotArea {
	ticks := c.calculateTicks()
	tickLabels := make([]string, len(ticks))
	axisWidth := 0.0
	for index, tick := range ticks {
		tickLabels[index] = c.scope.Locale.FormatQuantity(decimal.NewFromFloat(tick), "")
		axisWidth = max(axisWidth, c.area.measureText(tickLabels[index]))
	}
	lineHeight := c.area.getLineHeight()
	top := c.drawSeriesLegend() + lineHeight/2
	c.height = max(c.height, top+axisGap+lineHeight*float64(len(ticks)))
	gridArea := c.area.withExtent(c.area.x+axisWidth+axisGap, c.area.width-axisWidth-axisGap)
	plot := plotArea{
		left: gridArea.x, slotWidth: gridArea.width / float64(len(c.Labels)),
		top: top, height: c.height - top - axisGap - lineHeight,
		minValue: ticks[0], maxValue: ticks[len(ticks)-1],
	}
	tickArea := c.area.withExtent(c.area.x, axisWidth).withAlign(design.AlignRight)
	for index, tick := range ticks {
		c.elements = append(c.elements, gridArea.newRect(plot.getY(tick), hairlineWidth, design.ColorDivider))
		c.drawLabel(tickLabels[index], tickArea, plot.getY(tick)-lineHeight/2)
	}
	labelInterval := int(math.Ceil(minLabelWidth / plot.slotWidth))
	labelWidth := plot.slotWidth*float64(labelInterval) - 2
	for index := labelInterval / 2; index < len(c.Labels); index += labelInterval {
		labelArea := c.area.withExtent(plot.getCenterX(index)-labelWidth/2, labelWidth).withAlign(design.AlignCenter)
		c.drawLabel(c.Labels[index], labelArea, c.height-lineHeight)
	}
	return plot
}

// drawSeriesLegend returns the height of the legend, which a single series does not need.
func (c *chartLayout) drawSeriesLegend() float64 {
	if len(c.Series) == 1 {
		return 0
	}
	x := c.area.x
	for index, series := range c.Series {
		width := min(swatchSize+swatchGap+c.area.measureText(series.Name)+columnGap, c.area.width/float64(len(c.Series)))
		c.drawLegendEntry(series.Name, c.getColor(index), c.area.withExtent(x, width), 0)
		x += width
	}
	return c.area.getLineHeight() + axisGap
}

// calculateTicks returns at least two round, ascending values that span zero and all series.
func (c *chartLayout) calculateTicks() []float64 {
	minValue, maxValue := 0.0, 0.0
	for _, series := range c.Series {
		for _, value := range series.Values {
			minValue, maxValue = min(minValue, value.InexactFloat64()), max(maxValue, value.InexactFloat64())
		}
	}
	if minValue == maxValue {
		return []float64{0, 1}
	}
	minStep := (maxValue - minValue) / targetTickCount
	magnitude := math.Pow(10, math.Floor(math.Log10(minStep)))
	step := 10 * magnitude
	for _, factor := range []float64{5, 2.5, 2, 1} {
		if factor*magnitude >= minStep {
			step = factor * magnitude
		}
	}
	var ticks []float64
	for multiple := math.Floor(minValue / step); multiple <= math.Ceil(maxValue/step); multiple++ {
		ticks = append(ticks, multiple*step)
	}
	return ticks
}

func (c *chartLayout) drawBars(plot plotArea) {
	seriesCount := float64(len(c.Series))
	barWidth := min(maxBarWidth, plot.slotWidth*barGroupShare/seriesCount)
	zeroY := plot.getY(0)
	for seriesIndex := range c.Series {
		for labelIndex := range c.Labels {
			y := plot.getY(c.getValue(seriesIndex, labelIndex).InexactFloat64())
			if y == zeroY {
				continue
			}
			x := plot.getCenterX(labelIndex) + barWidth*(float64(seriesIndex)-seriesCount/2)
			bar := c.area.withExtent(x, barWidth).newRect(min(y, zeroY), math.Abs(y-zeroY), c.getColor(seriesIndex))
			c.elements = append(c.elements, bar)
		}
	}
}

func (c *chartLayout) drawLines(plot plotArea) {
	for seriesIndex := range c.Series {
		color := c.getColor(seriesIndex)
		points := make([][2]float64, len(c.Labels))
		for labelIndex := range c.Labels {
			x, y := plot.getCenterX(labelIndex), plot.getY(c.getValue(seriesIndex, labelIndex).InexactFloat64())
			points[labelIndex] = [2]float64{x, y}
			marker := c.area.withExtent(x-markerSize/2, markerSize).newRect(y-markerSize/2, markerSize, color)
			marker.CornerRadius = markerSize / 2
			c.elements = append(c.elements, marker)
		}
		line := c.area.newPath(points)
		line.Stroke, line.StrokeWidth = color, 1.5
		c.elements = append(c.elements, line)
	}
}
