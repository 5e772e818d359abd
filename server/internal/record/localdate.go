package record

import (
	"time"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/problem"
)

// earliestDate is 1970-01-01.
const earliestDate = calendar.Date(0)

// LocalDay is the date that a record belongs to, and the zone that it was derived in.
type LocalDay struct {
	Date     calendar.Date
	TimeZone string
}

// ResolveLocalDay derives the day of a new record from its instant and its request's timeZone,
// which defaults to the member's zone at that instant.
func (tx *Tx) ResolveLocalDay(instant time.Time, timeZone *string) (LocalDay, error) {
	zone := tx.Member.Zones.ZoneAt(instant)
	if timeZone != nil {
		var err error
		if zone, err = ParseTimeZone(*timeZone); err != nil {
			return LocalDay{}, err
		}
	}
	day := LocalDay{Date: calendar.DateOf(instant.In(zone)), TimeZone: zone.String()}
	return day, tx.CheckDate(day.Date)
}

// CheckDate rejects a localDate before 1970 or after the member's tomorrow.
func (tx *Tx) CheckDate(localDate calendar.Date) error {
	return tx.CheckDateRange(localDate, earliestDate)
}

// CheckDateRange rejects a localDate before firstDate or after the member's tomorrow.
func (tx *Tx) CheckDateRange(localDate, firstDate calendar.Date) error {
	tomorrow := tx.Member.Zones.DateAt(tx.Now) + 1
	if localDate < firstDate || localDate > tomorrow {
		return problem.New(api.ProblemCodeDateOutOfRange,
			"localDate must be between %s and %s, got %s", firstDate, tomorrow, localDate)
	}
	return nil
}

// ParseTimeZone loads the zone named by a request's timeZone field.
func ParseTimeZone(name string) (*time.Location, error) {
	zone, err := calendar.LoadZone(name)
	if err != nil {
		return nil, problem.NewInvalidField("timeZone", "must be an IANA zone name, got %q", name)
	}
	return zone, nil
}
