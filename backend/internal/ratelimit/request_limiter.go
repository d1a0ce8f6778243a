package ratelimit

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
)

// flushesPerLimit sets how often a replica reports a user's requests: after each 1/60 of the limit.
// That fraction, per replica, is also by how much a user can exceed it.
const flushesPerLimit = 60

// RequestLimiter limits the requests of each user. It counts in memory and adds to the shared
// counter in batches, so that an ordinary request costs no database write.
type RequestLimiter struct {
	limiter        *Limiter
	limitPerMinute int

	mutex       sync.Mutex
	windowEndAt time.Time
	usageByUser map[uuid.UUID]usage
}

type usage struct {
	unflushedCount int
	blockedUntil   time.Time
}

// NewRequestLimiter returns a limiter that admits limitPerMinute requests for each user.
func NewRequestLimiter(limiter *Limiter, limitPerMinute int) *RequestLimiter {
	return &RequestLimiter{limiter: limiter, limitPerMinute: limitPerMinute, usageByUser: map[uuid.UUID]usage{}}
}

// CountRequest counts one request, or refuses it.
func (r *RequestLimiter) CountRequest(ctx context.Context, userID uuid.UUID) error {
	now := r.limiter.Clock.Now()
	flushCount, blockedUntil := r.countLocally(userID, now)
	if flushCount > 0 {
		count, expiresAt, err := r.limiter.incrementCounter(ctx, r.newCounter(userID), flushCount)
		if err != nil {
			return err
		}
		if count > r.limitPerMinute {
			blockedUntil = expiresAt
			r.blockUser(userID, blockedUntil)
		}
	}
	if now.Before(blockedUntil) {
		return r.newCounter(userID).newRefusal(blockedUntil.Sub(now))
	}
	return nil
}

// RefundRequest takes back a request whose session had ended, so that a revoked token cannot use up
// the limit of its user.
func (r *RequestLimiter) RefundRequest(userID uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	current := r.usageByUser[userID]
	current.unflushedCount--
	r.usageByUser[userID] = current
}

func (r *RequestLimiter) newCounter(userID uuid.UUID) Counter {
	return Counter{Name: "requests per user per minute", Subject: userID.String(), Limit: r.limitPerMinute, Window: time.Minute}
}

func (r *RequestLimiter) countLocally(userID uuid.UUID, now time.Time) (flushCount int, blockedUntil time.Time) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !now.Before(r.windowEndAt) {
		r.windowEndAt = now.Add(time.Minute)
		clear(r.usageByUser)
	}
	current := r.usageByUser[userID]
	if now.Before(current.blockedUntil) {
		return 0, current.blockedUntil
	}
	current.unflushedCount++
	if current.unflushedCount >= max(r.limitPerMinute/flushesPerLimit, 1) {
		flushCount, current.unflushedCount = current.unflushedCount, 0
	}
	r.usageByUser[userID] = current
	return flushCount, time.Time{}
}

func (r *RequestLimiter) blockUser(userID uuid.UUID, blockedUntil time.Time) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.usageByUser[userID] = usage{blockedUntil: blockedUntil}
}
