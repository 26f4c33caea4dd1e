package project

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestHourUnitPatternMatchesSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/hourUnits.json")
	require.NoError(t, err)
	var cases []struct {
		Unit       string
		IsHourUnit bool
	}
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		assert.Equal(t, testCase.IsHourUnit, hourUnitPattern.MatchString(testCase.Unit), "unit %q", testCase.Unit)
	}
}
