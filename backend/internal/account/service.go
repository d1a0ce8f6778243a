// Package account holds sign-in, sessions and the profile.
package account

import (
	"log/slog"

	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/mailcode"
	"hallway/backend/internal/ratelimit"
	"hallway/backend/internal/realtime"
)

// Service implements the account routes.
type Service struct {
	DB      *gorm.DB
	Clock   domain.Clock
	Feed    *changefeed.Feed
	Hub     *realtime.Hub
	Codes   *mailcode.Service
	Logger  *slog.Logger
	Limiter *ratelimit.Limiter
	Limits  ratelimit.Limits
	// Apple is nil if Sign in with Apple is not configured.
	Apple AppleClient
	// SessionSecret signs session tokens.
	SessionSecret []byte
}
