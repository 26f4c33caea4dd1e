package measurement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func TestPutMeasurementDerivesGrossResult(t *testing.T) {
	measurement := testrecords.StartWorkspace(t).CreateMeasurement(nil)

	assert.Equal(t, "15", measurement.GrossResult.String())
	assert.Equal(t, "2", measurement.Deductions.String())
	assert.Equal(t, "13", measurement.Result.String())
}

func TestPutMeasurementDerivesResultFromCalculatedGrossResult(t *testing.T) {
	measurement := testrecords.StartWorkspace(t).CreateMeasurement(fields{"calculation": "6.00 × 3.00", "grossResult": "18"})

	assert.Equal(t, "16", measurement.Result.String())
}

func TestPutMeasurementSumsDeductedRows(t *testing.T) {
	rows := []fields{{"amount": "2"}, {"amount": "1.5"}, {"amount": "0.5", "isIgnored": true}}

	measurement := testrecords.StartWorkspace(t).CreateMeasurement(fields{"deductionRows": rows, "result": "11.5"})

	assert.Equal(t, "3.5", measurement.Deductions.String())
}

func TestPutMeasurementClampsResultAtZero(t *testing.T) {
	measurement := testrecords.StartWorkspace(t).CreateMeasurement(fields{"deductions": "20", "result": "-5"})

	assert.Equal(t, "0", measurement.Result.String())
}

func TestPutMeasurementRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	foreignSite := testrecords.NewWorkspace(workspace.Server).CreateSite(nil)

	for field, input := range map[string]fields{
		"dims.width":             {"dims": fields{"width": "-5"}},
		"dims.height":            {"dims": fields{"height": "tall"}},
		"deductions":             {"deductions": "-2"},
		"deductionRows.0.amount": {"deductionRows": []fields{{"amount": "-2"}}},
		"shape":                  {"shape": "hexagon"},
		"siteId":                 {"siteId": foreignSite.ID},
	} {
		workspace.PutMeasurement(input).RequireFieldError(field)
	}
}

func TestPutMeasurementDropsCalculationOfEarlierDimensions(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	stored := workspace.CreateMeasurement(fields{"calculation": "5.00 × 3.00"})

	response := workspace.Update("/measurements/"+stored.ID.String(), fields{"dims": fields{"width": "6", "height": "3"}, "result": "16"})

	assert.Empty(t, testserver.Decode[api.Measurement](response).Calculation)
}

func TestPutMeasurementRestoresDeletedSite(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.DeleteRecord(testrecords.GetSitePath(site)).RequireStatus(http.StatusNoContent)

	workspace.CreateMeasurement(fields{"siteId": site.ID})

	workspace.Get(testrecords.GetSitePath(site)).RequireStatus(http.StatusOK)
}

func TestRestoredSiteHasItsMeasurements(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.CreateMeasurement(fields{"siteId": site.ID})
	workspace.DeleteRecord(testrecords.GetSitePath(site)).RequireStatus(http.StatusNoContent)

	workspace.CreateMeasurement(fields{"siteId": site.ID})

	assert.Len(t, testserver.Decode[api.MeasurementPage](workspace.Get("/measurements")).Items, 2)
}

func TestDeleteSiteRejectsUnseenMeasurement(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	cursor := workspace.ReadCursor()
	workspace.CreateMeasurement(fields{"siteId": site.ID})

	response := workspace.Delete(testrecords.GetSitePath(site) + "?version=1&seenCursor=" + cursor)

	response.RequireProblem(http.StatusConflict, "stale_version")
}

func TestDeleteSiteIgnoresUnseenMeasurementOfAnotherSite(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.CreateMeasurement(fields{"siteId": site.ID})
	cursor := workspace.ReadCursor()
	workspace.CreateMeasurement(fields{"siteId": workspace.CreateSite(nil).ID})

	response := workspace.Delete(testrecords.GetSitePath(site) + "?version=1&seenCursor=" + cursor)

	response.RequireStatus(http.StatusNoContent)
}

func TestListMeasurementsOmitsThoseOfDeletedSite(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.CreateMeasurement(fields{"siteId": site.ID})
	expected := workspace.CreateMeasurement(nil)

	workspace.DeleteRecord(testrecords.GetSitePath(site)).RequireStatus(http.StatusNoContent)

	page := testserver.Decode[api.MeasurementPage](workspace.Get("/measurements"))
	require.Len(t, page.Items, 1)
	assert.Equal(t, expected.ID, page.Items[0].ID)
}

func TestGetMeasurementSheetReturnsPDF(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.CreateMeasurement(fields{"siteId": site.ID})

	response := workspace.Get(testrecords.GetSitePath(site) + "/measurement-sheet").RequireStatus(http.StatusOK)

	assert.Equal(t, "%PDF-", string(response.Body[:5]))
}

func TestGetMeasurementSheetHidesSiteOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(nil))

	testrecords.NewWorkspace(workspace.Server).Get(path + "/measurement-sheet").RequireStatus(http.StatusNotFound)
}
