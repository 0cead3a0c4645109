// Package fakes holds the stand-ins that the development server and the tests hand to app.New.
package fakes

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the offset time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
