// Package calendar holds calendar dates and the time zone rules that turn instants into them.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date as days since 1970-01-01, so dates compare and add like integers.
type Date int

// DateOf returns the date of instant in the instant's own location.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// StartOfWeek returns the latest firstWeekday that is not after d.
func (d Date) StartOfWeek(firstWeekday time.Weekday) Date {
	return d - Date((d.Time().Weekday()-firstWeekday+7)%7)
}

// Time returns midnight of d in UTC.
func (d Date) Time() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

func (d Date) String() string {
	return d.Time().Format(time.DateOnly)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return d.Time().AppendFormat(nil, time.DateOnly), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	midnight, err := time.Parse(time.DateOnly, string(text))
	if err != nil {
		return fmt.Errorf("parse date: %w", err)
	}
	*d = DateOf(midnight)
	return nil
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.Time(), Valid: true}, nil
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	*d = DateOf(value.Time)
	return nil
}
