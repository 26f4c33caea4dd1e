package measurement

import (
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
)

type dimensions = map[string]decimal.Decimal

var (
	pi   = decimal.NewFromFloat(math.Pi)
	half = decimal.New(5, -1)
)

// formulas holds the area or volume of each shape, by the shape and its sorted dimension names.
var formulas = map[string]func(dims dimensions) decimal.Decimal{
	"rectangle height width":     multiplyDims,
	"rectangle length width":     multiplyDims,
	"rectangle height length":    multiplyDims,
	"cuboid height length width": multiplyDims,
	"circle diameter":            calculateCircleArea,
	"circle radius":              calculateCircleArea,
	"cylinder diameter height":   calculateCylinderVolume,
	"cylinder height radius":     calculateCylinderVolume,
	"triangle base height":       func(dims dimensions) decimal.Decimal { return multiplyDims(dims).Mul(half) },
	"trapezoid base height top": func(dims dimensions) decimal.Decimal {
		return dims["base"].Add(dims["top"]).Mul(half).Mul(dims["height"])
	},
}

func multiplyDims(dims dimensions) decimal.Decimal {
	product := decimal.NewFromInt(1)
	for _, length := range dims {
		product = product.Mul(length)
	}
	return product
}

func calculateCircleArea(dims dimensions) decimal.Decimal {
	radius, hasRadius := dims["radius"]
	if !hasRadius {
		radius = dims["diameter"].Mul(half)
	}
	return pi.Mul(radius).Mul(radius)
}

func calculateCylinderVolume(dims dimensions) decimal.Decimal {
	return calculateCircleArea(dims).Mul(dims["height"])
}

// describeFormula returns the result type, unit and precision of the formulas of the shape.
func (m *Measurement) describeFormula() (resultType string, unit Unit, decimalCount int32) {
	if m.Shape == "cuboid" || m.Shape == "cylinder" {
		return "volume", UnitVolume, 3
	}
	return "area", UnitArea, 2
}

// calculateGrossResult reports false for a result that only clients calculate, such as a perimeter.
func (m *Measurement) calculateGrossResult() (decimal.Decimal, bool) {
	resultType, unit, decimalCount := m.describeFormula()
	formula := formulas[m.Shape+" "+strings.Join(slices.Sorted(maps.Keys(m.Dims)), " ")]
	if formula == nil || m.Unit != unit || (m.ResultType != "" && m.ResultType != resultType) {
		return decimal.Zero, false
	}
	return formula(m.Dims).Mul(decimal.NewFromInt(int64(max(m.Count, 1)))).Round(decimalCount), true
}
