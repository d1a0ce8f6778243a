// Package ratelimit counts attempts in fixed windows that all replicas share through PostgreSQL.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"hallway/backend/internal/domain"
)

// Limits are the settings of the rate limits. The defaults admit a full home behind one router.
type Limits struct {
	MailsPerSubjectPerHour     int `env:"MAILS_PER_SUBJECT_PER_HOUR" envDefault:"5"`
	MailsPerSubjectPerDay      int `env:"MAILS_PER_SUBJECT_PER_DAY" envDefault:"20"`
	MailsPerIPPerHour          int `env:"MAILS_PER_IP_PER_HOUR" envDefault:"100"`
	WrongInvitesPerUserPerHour int `env:"WRONG_INVITES_PER_USER_PER_HOUR" envDefault:"10"`
	WrongInvitesPerIPPerHour   int `env:"WRONG_INVITES_PER_IP_PER_HOUR" envDefault:"100"`
	PhotosPerUserPerDay        int `env:"PHOTOS_PER_USER_PER_DAY" envDefault:"500"`
	RequestsPerUserPerMinute   int `env:"REQUESTS_PER_USER_PER_MINUTE" envDefault:"6000"`
}

// Counter is one limit applied to one subject, such as an address or a user id.
type Counter struct {
	// Name identifies the limit, and appears in the refusal.
	Name    string
	Subject string
	Limit   int
	Window  time.Duration
}

// hashKey keeps addresses out of the table.
func (c Counter) hashKey() []byte {
	hash := sha256.Sum256([]byte(c.Name + "\x00" + c.Subject))
	return hash[:]
}

func (c Counter) newRefusal(retryAfter time.Duration) error {
	refusal := domain.NewError(domain.CodeRateLimited, "the limit of %d %s is reached", c.Limit, c.Name)
	refusal.RetryAfter = retryAfter
	return refusal
}

// Limiter stores the counters.
type Limiter struct {
	DB    *gorm.DB
	Clock domain.Clock
}

const incrementQuery = `
INSERT INTO rate_limit_counters AS counter (key_hash, count, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (key_hash) DO UPDATE SET
  count = CASE WHEN counter.expires_at > $4 THEN counter.count ELSE 0 END + excluded.count,
  expires_at = CASE WHEN counter.expires_at > $4 THEN counter.expires_at ELSE excluded.expires_at END
RETURNING count, expires_at`

// Consume counts one attempt on each counter in order, and refuses at the first that is past its limit.
func (l *Limiter) Consume(ctx context.Context, counters ...Counter) error {
	for _, counter := range counters {
		count, expiresAt, err := l.incrementCounter(ctx, counter, 1)
		if err != nil {
			return err
		}
		if count > counter.Limit {
			return counter.newRefusal(expiresAt.Sub(l.Clock.Now()))
		}
	}
	return nil
}

// Refund takes back an attempt that turned out not to count. Consuming first and refunding on
// success keeps parallel guesses within the limit.
func (l *Limiter) Refund(ctx context.Context, counters ...Counter) error {
	for _, counter := range counters {
		if _, _, err := l.incrementCounter(ctx, counter, -1); err != nil {
			return err
		}
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", l.Clock.Now()).Error
}

func (l *Limiter) incrementCounter(ctx context.Context, counter Counter, amount int) (count int, expiresAt time.Time, err error) {
	now := l.Clock.Now()
	err = l.DB.WithContext(ctx).Raw(incrementQuery, counter.hashKey(), amount, now.Add(counter.Window), now).
		Row().Scan(&count, &expiresAt)
	if err != nil {
		return 0, time.Time{}, fmt.Errorf("count %s: %w", counter.Name, err)
	}
	return count, expiresAt, nil
}
