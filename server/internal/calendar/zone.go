package calendar

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // Zones must resolve on hosts without a zone database.
)

// zoneNamePattern excludes path aliases such as "Europe//Paris", which would grow the cache without bound.
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// locationsByName caches time.LoadLocation, which reads and parses a file on every call.
var locationsByName sync.Map

// LoadZone returns the location with the given IANA name.
func LoadZone(name string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	if name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("unknown time zone %s", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ZoneSchedule is a member's time zone, with the change that travel has scheduled, if any.
type ZoneSchedule struct {
	Zone *time.Location
	// NextZone replaces Zone at NextZoneAt. It is nil when no change is scheduled.
	NextZone   *time.Location
	NextZoneAt time.Time
}

// LoadZoneSchedule builds a schedule from its stored columns. A nil zoneName means UTC.
func LoadZoneSchedule(zoneName, nextZoneName *string, nextZoneAt *time.Time) (ZoneSchedule, error) {
	schedule := ZoneSchedule{Zone: time.UTC}
	var err error
	if zoneName != nil {
		if schedule.Zone, err = LoadZone(*zoneName); err != nil {
			return ZoneSchedule{}, err
		}
	}
	if nextZoneName != nil {
		if schedule.NextZone, err = LoadZone(*nextZoneName); err != nil {
			return ZoneSchedule{}, err
		}
		schedule.NextZoneAt = *nextZoneAt
	}
	return schedule, nil
}

// ZoneAt returns the zone in force at instant.
func (s ZoneSchedule) ZoneAt(instant time.Time) *time.Location {
	if s.NextZone != nil && !instant.Before(s.NextZoneAt) {
		return s.NextZone
	}
	return s.Zone
}

// DateAt returns the local date at instant.
func (s ZoneSchedule) DateAt(instant time.Time) Date {
	return DateOf(instant.In(s.ZoneAt(instant)))
}

// ScheduleChange returns the schedule in which zone takes effect at the first midnight after
// observedAt in the zone then in force. Observing the zone in force cancels a scheduled change.
func (s ZoneSchedule) ScheduleChange(zone *time.Location, observedAt time.Time) ZoneSchedule {
	currentZone := s.ZoneAt(observedAt)
	if zone.String() == currentZone.String() {
		return ZoneSchedule{Zone: currentZone}
	}
	return ZoneSchedule{Zone: currentZone, NextZone: zone, NextZoneAt: getNextMidnight(observedAt.In(currentZone))}
}

func getNextMidnight(instant time.Time) time.Time {
	year, month, day := instant.Date()
	midnight := time.Date(year, month, day+1, 0, 0, 0, 0, instant.Location())
	if DateOf(midnight) == DateOf(instant) {
		// Daylight saving skips 00:00 on this date, so the day starts at the transition.
		_, midnight = midnight.ZoneBounds()
	}
	return midnight.UTC()
}
