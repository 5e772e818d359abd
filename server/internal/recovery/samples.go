package recovery

import (
	"cmp"
	"time"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
)

const (
	// maxAwakeGap is the longest waking that does not end a sleep session.
	maxAwakeGap = 2 * time.Hour
	// A session is a nap when it is shorter than maxNapDuration and ends at or after firstNapEndHour.
	maxNapDuration  = 3 * time.Hour
	firstNapEndHour = 10
)

type sleepSession struct {
	startedAt, endedAt time.Time
	asleepDuration     time.Duration
}

func (s sleepSession) isNap() bool {
	return s.asleepDuration < maxNapDuration && s.endedAt.Hour() >= firstNapEndHour
}

// findNights returns the longest session of each wake date, naps aside. samples must be in local
// time and ordered by their start.
func findNights(samples []db.HealthSample) map[calendar.Date]sleepSession {
	nightByWakeDate := map[calendar.Date]sleepSession{}
	for _, session := range mergeSleepIntervals(samples) {
		if wakeDate := calendar.DateOf(session.endedAt); !session.isNap() && session.asleepDuration > nightByWakeDate[wakeDate].asleepDuration {
			nightByWakeDate[wakeDate] = session
		}
	}
	return nightByWakeDate
}

func mergeSleepIntervals(samples []db.HealthSample) []sleepSession {
	var sessions []sleepSession
	for _, sample := range samples {
		if sample.Kind != string(api.HealthSampleKindSleep) {
			continue
		}
		if len(sessions) == 0 || sample.StartedAt.Sub(sessions[len(sessions)-1].endedAt) > maxAwakeGap {
			sessions = append(sessions, sleepSession{startedAt: sample.StartedAt, endedAt: sample.StartedAt})
		}
		if session := &sessions[len(sessions)-1]; sample.EndedAt.After(session.endedAt) {
			session.asleepDuration += min(sample.EndedAt.Sub(sample.StartedAt), sample.EndedAt.Sub(session.endedAt))
			session.endedAt = sample.EndedAt
		}
	}
	return sessions
}

// summarizeSamples prefers the HRV of night, which does not change as the day goes on, to that of
// the whole date. night is the zero value for a date without one.
func summarizeSamples(samples []db.HealthSample, date calendar.Date, night sleepSession) Reading {
	reading := Reading{Date: date, SleepMin: convert.OmitZero(night.asleepDuration.Minutes())}
	var nightHRVValues, dateHRVValues []float64
	for _, sample := range samples {
		isHRV, isOnDate := sample.Kind == string(api.HealthSampleKindHrv), calendar.DateOf(sample.StartedAt) == date
		switch {
		case isHRV && !sample.StartedAt.Before(night.startedAt) && !sample.StartedAt.After(night.endedAt):
			nightHRVValues = append(nightHRVValues, sample.Value)
		case isHRV && isOnDate:
			dateHRVValues = append(dateHRVValues, sample.Value)
		case sample.Kind == string(api.HealthSampleKindRestingHr) && isOnDate:
			reading.RestingHR = new(sample.Value)
		}
	}
	reading.HRVMs = cmp.Or(computeMean(nightHRVValues, 1), computeMean(dateHRVValues, 1))
	return reading
}
