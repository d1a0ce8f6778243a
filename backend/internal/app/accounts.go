package app

import (
	"hallway/backend/internal/account"
	"hallway/backend/internal/announcement"
	"hallway/backend/internal/billing"
	"hallway/backend/internal/invite"
	"hallway/backend/internal/lifecycle"
	"hallway/backend/internal/mailcode"
	"hallway/backend/internal/ratelimit"
	"hallway/backend/internal/student"
	"hallway/backend/internal/university"
)

// wireAccounts builds the services and jobs for what belongs to a user.
func (a *App) wireAccounts(options Options, limiter *ratelimit.Limiter) {
	services := a.Services
	codes := &mailcode.Service{
		DB: a.DB, Clock: options.Clock, Mailer: options.Mailer, Limiter: limiter, Limits: options.Limits, Secret: options.SessionSecret,
	}
	services.Accounts = &account.Service{
		DB: a.DB, Clock: options.Clock, Feed: services.Feed, Hub: services.Hub, Codes: codes, SessionSecret: options.SessionSecret,
		Logger: options.Logger, Limiter: limiter, Limits: options.Limits, Apple: options.Apple,
	}
	services.AccountDeleter = &lifecycle.AccountDeleter{
		Feed: services.Feed, Hub: services.Hub, Logger: options.Logger, Accounts: services.Accounts, Media: services.Media,
	}
	services.Billing = &billing.Service{
		DB: a.DB, Clock: options.Clock, Logger: options.Logger, Feed: services.Feed, AppStore: options.AppStore, PlayStore: options.PlayStore,
	}
	services.Students = &student.Service{Feed: services.Feed, Codes: codes, Universities: university.NewDirectory(options.UniversityDomains)}
	services.InviteLinks = invite.NewLinks(options.InviteLinks)
	outbox := announcement.NewOutbox(a.DB, options.Clock, options.Logger, options.PushSenders)
	services.Announcements = &announcement.Service{Feed: services.Feed, Outbox: outbox}

	a.workers = append(a.workers, outbox.Run)
	a.Jobs = append(a.Jobs,
		Job{Name: "retry push notifications", Schedule: "@every 15s", Run: outbox.SendDue},
		Job{Name: "refresh Play subscriptions", Schedule: "@every 5m", Run: services.Billing.RefreshPlaySubscriptions},
		Job{Name: "delete expired nonces", Schedule: "@hourly", Run: services.Accounts.DeleteExpiredNonces},
		Job{Name: "delete expired sessions", Schedule: "@daily", Run: services.Accounts.DeleteExpiredSessions},
		Job{Name: "delete expired codes", Schedule: "@hourly", Run: codes.DeleteExpired},
		Job{Name: "delete expired rate limit counters", Schedule: "@hourly", Run: limiter.DeleteExpired})
}
