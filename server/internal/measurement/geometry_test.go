package measurement_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func putWithoutResult(client *testserver.Client, shape string, dims fields) *testserver.Response {
	return client.Put("/measurements/"+uuid.NewString(), fields{"version": 0, "shape": shape, "dims": dims, "deductions": "2"})
}

func TestPutMeasurementCalculatesAnOmittedResult(t *testing.T) {
	client := testserver.Start(t).SignIn()

	for _, testCase := range []struct {
		shape    string
		dims     fields
		expected string
	}{
		{"rectangle", fields{"length": "5", "width": "3"}, "13 m2"},
		{"triangle", fields{"base": "5", "height": "3"}, "5.5 m2"},
		{"circle", fields{"diameter": "4"}, "10.57 m2"},
		{"trapezoid", fields{"base": "5", "top": "3", "height": "2"}, "6 m2"},
		{"cuboid", fields{"length": "5", "width": "3", "height": "2"}, "28 m3"},
		{"cylinder", fields{"radius": "1", "height": "2"}, "4.283 m3"},
	} {
		actual := testserver.Decode[api.Measurement](putWithoutResult(client, testCase.shape, testCase.dims))

		assert.Equal(t, testCase.expected, actual.Result.String()+" "+string(actual.Unit), testCase.shape)
	}
}

func TestPutMeasurementRequiresTheResultOfUnknownDimensions(t *testing.T) {
	putWithoutResult(testserver.Start(t).SignIn(), "rectangle", fields{"width": "5", "height": "3", "pitch": "35"}).RequireFieldError("result")
}

func TestPutMeasurementRejectsAResultOfMoreThanTwelveDigits(t *testing.T) {
	putWithoutResult(testserver.Start(t).SignIn(), "rectangle", fields{"width": "1000000", "height": "1000000"}).RequireFieldError("dims")
}

func TestPutMeasurementRecalculatesAResultThatIsSentBack(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	stored := workspace.CreateMeasurement(nil)

	response := workspace.Update("/measurements/"+stored.ID.String(), fields{"dims": fields{"width": "6", "height": "3"}})

	assert.Equal(t, "16", testserver.Decode[api.Measurement](response).Result.String())
}

func TestPutMeasurementKeepsThePerimeterOfAClient(t *testing.T) {
	measurement := testrecords.StartWorkspace(t).CreateMeasurement(fields{"unit": "m", "result": "14"})

	assert.Equal(t, "14", measurement.Result.String())
}
