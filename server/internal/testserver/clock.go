package testserver

import (
	"sync/atomic"
	"time"
)

// Clock is the server's time. It starts on 15 March 2027 at 09:00 UTC and runs at normal speed.
type Clock struct {
	offset atomic.Int64
}

func newClock() *Clock {
	clock := &Clock{}
	clock.Set(time.Date(2027, time.March, 15, 9, 0, 0, 0, time.UTC))
	return clock
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time { return time.Now().UTC().Add(time.Duration(c.offset.Load())) }

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) { c.offset.Store(int64(time.Until(instant))) }

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
