package measurement

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

func decodeMeasurement(id uuid.UUID, input *api.MeasurementInput) *Measurement {
	return &Measurement{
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
		Result:        input.Result,
		Unit:          Unit(input.Unit),
	}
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
