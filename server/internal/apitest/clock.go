package apitest

import (
	"sync/atomic"
	"time"
)

// Clock is a fake clock that moves only when a test moves it.
type Clock struct {
	unixNano atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Unix(0, c.unixNano.Load()).UTC()
}

// Set moves the clock to an RFC 3339 timestamp.
func (c *Clock) Set(timestamp string) {
	c.unixNano.Store(MustParseTime(timestamp).UnixNano())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixNano.Add(int64(duration))
}

// MustParseTime parses an RFC 3339 literal and panics if it is malformed.
func MustParseTime(timestamp string) time.Time {
	instant, err := time.Parse(time.RFC3339, timestamp)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}
