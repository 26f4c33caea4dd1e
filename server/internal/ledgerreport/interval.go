package ledgerreport

import (
	"time"

	"corbel/server/internal/civil"
)

// IntervalUnit is the length of the intervals into which a chart divides a period.
type IntervalUnit string

// The interval units.
const (
	UnitWeek    IntervalUnit = "week"
	UnitMonth   IntervalUnit = "month"
	UnitQuarter IntervalUnit = "quarter"
	UnitYear    IntervalUnit = "year"
)

// chooseIntervalUnit keeps a chart of up to twelve years within 13 groups of bars.
func chooseIntervalUnit(period Period) IntervalUnit {
	switch dayCount := period.EndDate.DaysSince(period.StartDate) + 1; {
	case dayCount <= 45:
		return UnitWeek
	case dayCount <= 366:
		return UnitMonth
	case dayCount <= 3*366:
		return UnitQuarter
	default:
		return UnitYear
	}
}

// getEndDate returns the last day of the interval that contains date. A week ends on Sunday.
func (u IntervalUnit) getEndDate(date civil.Date) civil.Date {
	year, month, _ := date.Time().Date()
	switch u {
	case UnitWeek:
		return date.AddDays((7 - int(date.Time().Weekday())) % 7)
	case UnitMonth:
		return civil.NewDate(year, month+1, 0)
	case UnitQuarter:
		return civil.NewDate(year, time.Month(3*getQuarter(date)+1), 0)
	default:
		return civil.NewDate(year, time.December, 31)
	}
}

func getQuarter(date civil.Date) int { return (int(date.Time().Month()) + 2) / 3 }

// splitPeriod cuts the first and the last interval to the bounds of period.
func splitPeriod(period Period, unit IntervalUnit) []Period {
	var intervals []Period
	for startDate := period.StartDate; !startDate.After(period.EndDate); {
		endDate := unit.getEndDate(startDate)
		intervals = append(intervals, Period{startDate, endDate})
		startDate = endDate.AddDays(1)
	}
	intervals[len(intervals)-1].EndDate = period.EndDate
	return intervals
}
