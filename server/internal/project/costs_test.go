package project

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testcases"
)

type hourUnitCase struct {
	Unit       string
	IsHourUnit bool
}

func TestHourUnitPatternMatchesSharedCases(t *testing.T) {
	cases := testcases.Read[hourUnitCase](t, "hourUnits.json")

	for _, testCase := range cases {
		assert.Equal(t, testCase.IsHourUnit, hourUnitPattern.MatchString(testCase.Unit), "unit %q", testCase.Unit)
	}
}
