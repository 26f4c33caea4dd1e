package locale

import (
	"time"

	"corbel/server/internal/civil"
)

// FormatDate formats date. The zero date gives the empty string.
func (l Locale) FormatDate(date civil.Date) string {
	if date.IsZero() {
		return ""
	}
	return date.Time().Format(l.getDateLayout())
}

// FormatTimestamp formats instant, in its own location, to the minute.
func (l Locale) FormatTimestamp(instant time.Time) string {
	if l.isMonthFirst() {
		return instant.Format(l.getDateLayout() + ", 3:04 PM")
	}
	return instant.Format(l.getDateLayout() + ", 15:04")
}

// FormatPeriod formats the days from startDate to endDate, of which either may be zero.
func (l Locale) FormatPeriod(startDate, endDate civil.Date) string {
	start, end := startDate.Time(), endDate.Time()
	switch {
	case startDate.IsZero():
		return l.FormatDate(endDate)
	case endDate.IsZero() || startDate == endDate:
		return l.FormatDate(startDate)
	case start.Year() != end.Year() || start.Month() != end.Month():
		return l.FormatDate(startDate) + " – " + l.FormatDate(endDate)
	case l.isMonthFirst():
		return start.Format("Jan 2") + "–" + end.Format("2, 2006")
	default:
		return start.Format(l.Translate("2", "02.")) + "–" + l.FormatDate(endDate)
	}
}

func (l Locale) getDateLayout() string {
	if l.isMonthFirst() {
		return "Jan 2, 2006"
	}
	return l.Translate("2 Jan 2006", "02.01.2006")
}

func (l Locale) isMonthFirst() bool { return !l.isGerman && l.isInRegion("US", "CA") }
