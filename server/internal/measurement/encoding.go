package measurement

import (
	"cmp"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

func decodeMeasurement(id uuid.UUID, input *api.MeasurementInput) (*Measurement, error) {
	measurement := &Measurement{
		Base:          collection.Base{ID: id, Version: input.Version},
		SiteID:        input.SiteID,
		Label:         input.Label,
		Shape:         string(input.Shape),
		ResultType:    input.ResultType,
		Dims:          input.Dims,
		Count:         input.Count,
		Calculation:   input.Calculation,
		GrossResult:   input.GrossResult,
		DeductionRows: httpapi.ConvertSlice(input.DeductionRows, decodeDeductionRow),
		Deductions:    input.Deductions,
	}
	if input.Result != nil {
		measurement.Result, measurement.Unit = *input.Result, cmp.Or(Unit(input.Unit), UnitArea)
		return measurement, nil
	}
	_, formulaUnit, _ := measurement.describeFormula()
	measurement.Unit = cmp.Or(Unit(input.Unit), formulaUnit)
	if _, isCalculated := measurement.calculateGrossResult(); !isCalculated {
		return nil, apperror.NewInvalidField("result", "The server has no formula for this shape with these dimensions and this unit. Send the result too.")
	}
	return measurement, nil
}

func encodeMeasurement(measurement *Measurement) api.Measurement {
	return api.Measurement{
		ID:            measurement.ID,
		Version:       measurement.Version,
		CreatedAt:     measurement.CreatedAt,
		UpdatedAt:     measurement.UpdatedAt,
		SiteID:        measurement.SiteID,
		Label:         measurement.Label,
		Shape:         api.MeasurementShape(measurement.Shape),
		ResultType:    measurement.ResultType,
		Dims:          httpapi.EnsureMap(measurement.Dims),
		Count:         measurement.Count,
		Calculation:   measurement.Calculation,
		GrossResult:   measurement.GrossResult,
		DeductionRows: httpapi.ConvertSlice(measurement.DeductionRows, encodeDeductionRow),
		Deductions:    measurement.Deductions,
		Result:        measurement.Result,
		Unit:          api.MeasurementUnit(measurement.Unit),
	}
}

func decodeDeductionRow(row api.MeasurementDeductionRow) DeductionRow {
	return DeductionRow{
		Label:       row.Label,
		Dims:        row.Dims,
		Count:       row.Count,
		Calculation: row.Calculation,
		IsIgnored:   row.IsIgnored,
		Amount:      row.Amount,
	}
}

func encodeDeductionRow(row DeductionRow) api.MeasurementDeductionRow {
	return api.MeasurementDeductionRow{
		Label:       row.Label,
		Dims:        row.Dims,
		Count:       row.Count,
		Calculation: row.Calculation,
		IsIgnored:   row.IsIgnored,
		Amount:      row.Amount,
	}
}
