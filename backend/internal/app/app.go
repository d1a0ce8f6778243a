// Package app wires the services together from the adapters that an entry point hands in.
package app

import (
	"context"
	"log/slog"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"hallway/backend/internal/account"
	"hallway/backend/internal/announcement"
	"hallway/backend/internal/billing"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/httpapi"
	"hallway/backend/internal/invite"
	"hallway/backend/internal/mailcode"
	"hallway/backend/internal/media"
	"hallway/backend/internal/ratelimit"
	"hallway/backend/internal/realtime"
	"hallway/backend/migrations"
)

// Options holds the settings and the adapters.
type Options struct {
	Database       *pgx.ConnConfig
	PoolSize       int
	SessionSecret  []byte
	PublicURL      string
	TrustedProxies []string
	Limits         ratelimit.Limits
	SocketsPerUser int
	InviteLinks    invite.Settings
	// UniversityDomains extends the built-in list.
	UniversityDomains []string
	// Middleware runs before the API's own.
	Middleware []gin.HandlerFunc

	Logger *slog.Logger
	Clock  domain.Clock
	Mailer mailcode.Mailer
	Files  media.FileStore

	// The adapters below are optional. PushSenders is keyed by platform, "ios" or "android".
	PushSenders map[string]announcement.PushSender
	Apple       account.AppleClient
	AppStore    billing.AppStore
	PlayStore   billing.PlayStore
}

// App is a wired server that is not yet listening.
type App struct {
	Router *gin.Engine
	// Services are the feature services behind the routes.
	Services *httpapi.Handlers
	Metrics  *prometheus.Registry
	DB       *gorm.DB
	Jobs     []Job

	logger *slog.Logger
	// workers run from Start until Close.
	workers     []func(context.Context)
	stopWorkers func()
}

// New connects to the database, migrates it and wires the services.
func New(ctx context.Context, options Options) (_ *App, err error) {
	db, err := database.Open(options.Database, options.PoolSize)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	defer func() {
		if err != nil {
			_ = pool.Close()
		}
	}()
	if err := migrations.Apply(ctx, pool); err != nil {
		return nil, err
	}

	hub := realtime.NewHub(db, options.Database, options.Clock, options.Logger, options.SocketsPerUser)
	feed := changefeed.New(db, options.Clock, hub)
	limiter := &ratelimit.Limiter{DB: db, Clock: options.Clock}
	app := &App{
		Services:    &httpapi.Handlers{DB: db, Hub: hub, Feed: feed},
		Metrics:     newMetrics(pool, hub),
		DB:          db,
		logger:      options.Logger,
		workers:     []func(context.Context){hub.Run},
		stopWorkers: func() {},
	}
	app.wireHousehold(options, limiter)
	app.wireAccounts(options, limiter)

	app.Router, err = httpapi.NewRouter(app.Services, httpapi.RouterOptions{
		Logger:         options.Logger,
		Metrics:        app.Metrics,
		TrustedProxies: options.TrustedProxies,
		RequestLimiter: ratelimit.NewRequestLimiter(limiter, options.Limits.RequestsPerUserPerMinute),
		Middleware:     options.Middleware,
	})
	if err != nil {
		return nil, err
	}
	return app, nil
}

// Start runs the background workers until Close.
func (a *App) Start() {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	for _, worker := range a.workers {
		group.Go(func() { worker(ctx) })
	}
	a.stopWorkers = func() {
		cancel()
		group.Wait()
	}
}

// Close stops the workers, closes the sockets and disconnects from the database.
func (a *App) Close() error {
	a.stopWorkers()
	return database.Close(a.DB)
}
