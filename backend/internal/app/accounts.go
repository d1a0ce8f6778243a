package app

import (
	"hallway/backend/internal/account"
	"hallway/backend/internal/mailcode"
	"hallway/backend/internal/ratelimit"
)

// wireAccounts builds the services and jobs for what belongs to a user.
func (a *App) wireAccounts(options Options, limiter *ratelimit.Limiter) {
	services := a.Services
	codes := &mailcode.Service{
		DB: a.DB, Clock: options.Clock, Mailer: options.Mailer, Limiter: limiter, Limits: options.Limits, Secret: options.SessionSecret,
	}
	services.Accounts = &account.Service{
		DB: a.DB, Clock: options.Clock, Feed: services.Feed, Hub: services.Hub, Codes: codes, SessionSecret: options.SessionSecret,
	}
	a.jobs = append(a.jobs,
		job{name: "delete expired sessions", schedule: "@daily", run: services.Accounts.DeleteExpiredSessions},
		job{name: "delete expired codes", schedule: "@hourly", run: codes.DeleteExpired},
		job{name: "delete expired rate limit counters", schedule: "@hourly", run: limiter.DeleteExpired})
}
