package app

import (
	"hallway/backend/internal/calendar"
	"hallway/backend/internal/calendarfeed"
	"hallway/backend/internal/chore"
	"hallway/backend/internal/expense"
	"hallway/backend/internal/home"
	"hallway/backend/internal/lifecycle"
	"hallway/backend/internal/media"
	"hallway/backend/internal/ratelimit"
	"hallway/backend/internal/shopping"
	"hallway/backend/internal/spreadsheet"
)

// wireHousehold builds the services and jobs for what happens inside a home.
func (a *App) wireHousehold(options Options, limiter *ratelimit.Limiter) {
	services, feed := a.Services, a.Services.Feed
	services.Homes = &home.Service{DB: a.DB, Feed: feed, Limiter: limiter, Limits: options.Limits}
	services.Lifecycle = &lifecycle.Service{Feed: feed}
	services.Chores = &chore.Service{Feed: feed}
	services.Expenses = &expense.Service{DB: a.DB, Clock: options.Clock, Feed: feed}
	services.Spreadsheets = &spreadsheet.Service{DB: a.DB, Feed: feed}
	services.Shopping = &shopping.Service{Feed: feed}
	services.Calendar = &calendar.Service{Feed: feed}
	services.CalendarFeeds = &calendarfeed.Service{DB: a.DB, Clock: options.Clock, PublicURL: options.PublicURL}
	services.Media = media.NewService(media.Dependencies{
		DB: a.DB, Clock: options.Clock, Feed: feed, Files: options.Files, Limiter: limiter, Limits: options.Limits,
	})
	a.Jobs = append(a.Jobs,
		Job{Name: "copy repeating expenses", Schedule: "@hourly", Run: services.Expenses.CatchUpHomes},
		Job{Name: "delete unreferenced photos", Schedule: "@daily", Run: services.Media.DeleteUnreferenced})
}
