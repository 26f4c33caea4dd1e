package civil_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/civil"
)

func TestDateOfKeepsLocalCalendarDate(t *testing.T) {
	instant := time.Date(2027, time.March, 1, 0, 30, 0, 0, time.FixedZone("UTC+13", 13*60*60))

	assert.Equal(t, "2027-03-01", civil.DateOf(instant).String())
}

func TestParseDateRejectsDayOutsideMonth(t *testing.T) {
	_, err := civil.ParseDate("2027-02-29")

	assert.Error(t, err)
}

func TestAddDaysCrossesYearEnd(t *testing.T) {
	assert.Equal(t, civil.NewDate(2027, time.January, 8), civil.NewDate(2026, time.December, 25).AddDays(14))
}

func TestDaysSinceCountsLeapDay(t *testing.T) {
	assert.Equal(t, 2, civil.NewDate(2028, time.March, 1).DaysSince(civil.NewDate(2028, time.February, 28)))
}
