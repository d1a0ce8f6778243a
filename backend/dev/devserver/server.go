// Package devserver builds the app with stand-ins and the /dev routes, for development and tests.
package devserver

import (
	"context"
	"log/slog"
	"math"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"

	"hallway/backend/dev/standin"
	"hallway/backend/internal/announcement"
	"hallway/backend/internal/app"
	"hallway/backend/internal/ratelimit"
)

const (
	sessionSecret   = "hallway-development-secret-which-production-never-uses"
	poolSize        = 8
	socketsPerUser  = 100
	preflightMaxAge = time.Hour
)

// StandIns replaces every external service. Replicas in a test share one.
type StandIns struct {
	Clock   *standin.Clock
	Mailbox *standin.Mailbox
	Files   *standin.MemoryFiles
	Pushes  *standin.PushRecorder
	Store   *standin.Store
}

// NewStandIns returns empty stand-ins.
func NewStandIns(logger *slog.Logger) *StandIns {
	clock := &standin.Clock{}
	return &StandIns{
		Clock:   clock,
		Mailbox: standin.NewMailbox(logger),
		Files:   &standin.MemoryFiles{},
		Pushes:  &standin.PushRecorder{},
		Store:   standin.NewStore(clock),
	}
}

// NewOptions returns the options of an app that uses standIns, with the production rate limits.
func NewOptions(database *pgx.ConnConfig, publicURL string, standIns *StandIns, logger *slog.Logger) (app.Options, error) {
	limits, err := env.ParseAs[ratelimit.Limits]()
	// The browser preview is served from another origin.
	allowPreview := cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key", "Cache-Control"},
		ExposeHeaders:   []string{"Retry-After", "Content-Disposition"},
		MaxAge:          preflightMaxAge,
	})
	return app.Options{
		Database:       database,
		PoolSize:       poolSize,
		SessionSecret:  []byte(sessionSecret),
		PublicURL:      publicURL,
		Limits:         limits,
		SocketsPerUser: socketsPerUser,
		Middleware:     []gin.HandlerFunc{allowPreview},
		Logger:         logger,
		Clock:          standIns.Clock.Now,
		Mailer:         standIns.Mailbox,
		Files:          standIns.Files,
		PushSenders:    map[string]announcement.PushSender{"ios": standIns.Pushes, "android": standIns.Pushes},
		Apple:          standin.Apple{},
		AppStore:       standIns.Store,
		PlayStore:      standIns.Store,
	}, err
}

// RaiseLimits lifts the limits that test logins, end-to-end tests and benchmarks would reach.
func RaiseLimits(limits *ratelimit.Limits) {
	limits.MailsPerSubjectPerHour = math.MaxInt32
	limits.MailsPerSubjectPerDay = math.MaxInt32
	limits.MailsPerIPPerHour = math.MaxInt32
	limits.WrongInvitesPerIPPerHour = math.MaxInt32
	limits.PhotosPerUserPerDay = math.MaxInt32
	limits.RequestsPerUserPerMinute = math.MaxInt32
}

// New builds the app and adds the /dev routes that control standIns.
func New(ctx context.Context, options app.Options, standIns *StandIns) (*app.App, error) {
	server, err := app.New(ctx, options)
	if err != nil {
		return nil, err
	}
	addDevRoutes(server, standIns)
	return server, nil
}
