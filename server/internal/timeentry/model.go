package timeentry

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
)

const minutesPerHour = 60

// TimeEntry is a span of work within one day. Start and End are local times in the form HH:mm.
type TimeEntry struct {
	collection.Base
	SiteID        *uuid.UUID `gorm:"type:uuid"`
	Date          civil.Date `gorm:"not null"`
	Start         string     `gorm:"column:start_time;not null"`
	End           string     `gorm:"column:end_time;not null"`
	BreakMin      int        `gorm:"not null"`
	Activity      string     `gorm:"not null"`
	Worker        string     `gorm:"not null"`
	IsNonBillable bool       `gorm:"not null"`
	Minutes       int        `gorm:"not null"`
	// DocumentID is the finalized invoice that claimed the entry.
	DocumentID *uuid.UUID `gorm:"type:uuid"`
}

// CalculateMinutes returns end minus start minus breakMin, or a field error unless that is positive.
func CalculateMinutes(start, end string, breakMin int) (int, error) {
	startMinute, err := parseMinuteOfDay(start)
	if err != nil {
		return 0, err
	}
	endMinute, err := parseMinuteOfDay(end)
	if err != nil {
		return 0, err
	}
	spanMinutes := endMinute - startMinute
	if spanMinutes <= 0 {
		return 0, apperror.NewInvalidField("end", "The end must be after the start. Work past midnight needs a second entry.")
	}
	if breakMin >= spanMinutes {
		return 0, apperror.NewInvalidField("breakMin", "The break must be shorter than the time from start to end.")
	}
	return spanMinutes - breakMin, nil
}

// CalculateAmount returns the value of minutes at hourlyRate, rounded to two decimals.
func CalculateAmount(minutes int, hourlyRate decimal.Decimal) decimal.Decimal {
	return hourlyRate.Mul(decimal.NewFromInt(int64(minutes))).DivRound(decimal.NewFromInt(minutesPerHour), 2)
}

// ConvertToHours returns minutes as hours, rounded to two decimals.
func ConvertToHours(minutes int) decimal.Decimal {
	return CalculateAmount(minutes, decimal.NewFromInt(1))
}

// parseMinuteOfDay accepts 24:00, which time.Parse rejects.
func parseMinuteOfDay(timeOfDay string) (int, error) {
	var hour, minute int
	if _, err := fmt.Sscanf(timeOfDay, "%d:%d", &hour, &minute); err != nil {
		return 0, fmt.Errorf("parse time of day %q: %w", timeOfDay, err)
	}
	return hour*minutesPerHour + minute, nil
}
