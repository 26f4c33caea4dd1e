// Package civil provides a calendar date that never shifts with a time zone.
package civil

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date. Dates are comparable with ==, and the zero value means "not set".
type Date struct {
	midnightUTC time.Time
}

// NewDate returns the given date, normalizing out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// DateOf returns the date of instant in the location of instant.
func DateOf(instant time.Time) Date {
	return NewDate(instant.Date())
}

// ParseDate parses text in the form YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date %q: %w", text, err)
	}
	return DateOf(parsed), nil
}

// Time returns midnight UTC of the date.
func (d Date) Time() time.Time { return d.midnightUTC }

// IsZero reports whether the date is not set.
func (d Date) IsZero() bool { return d.midnightUTC.IsZero() }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.midnightUTC.Before(other.midnightUTC) }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.midnightUTC.After(other.midnightUTC) }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return DateOf(d.midnightUTC.AddDate(0, 0, dayCount)) }

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int {
	return int((d.midnightUTC.Unix() - other.midnightUTC.Unix()) / secondsPerDay)
}

// String formats the date as YYYY-MM-DD.
func (d Date) String() string { return d.midnightUTC.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := ParseDate(string(text))
	*d = parsed
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	instant, isTime := value.(time.Time)
	if !isTime {
		return fmt.Errorf("scan date: unsupported source type %T", value)
	}
	*d = DateOf(instant)
	return nil
}

// GormDataType names the column type for GORM.
func (Date) GormDataType() string { return "date" }

// Max returns the later of a and b.
func Max(a, b Date) Date {
	if a.Before(b) {
		return b
	}
	return a
}
