// Package standin holds the replacements for external services that development and tests use.
package standin

import (
	"sync"
	"time"
)

// Clock is a settable clock. Its zero value follows the system clock.
type Clock struct {
	mutex    sync.Mutex
	offset   time.Duration
	frozenAt *time.Time
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.frozenAt != nil {
		return *c.frozenAt
	}
	return time.Now().Add(c.offset)
}

// Set moves the clock to now, from where it keeps running.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset, c.frozenAt = time.Until(now), nil
}

// Freeze stops the clock at now.
func (c *Clock) Freeze(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.frozenAt = &now
}
