// Package apitest runs the API on real PostgreSQL for tests, and checks every response against
// the OpenAPI file.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/devserver"
	"hallway/backend/internal/app"
)

// StartTime is where the clock of a new server is frozen.
const StartTime = "2027-01-12T09:00:00Z"

var setGinReleaseMode = sync.OnceFunc(func() { gin.SetMode(gin.ReleaseMode) })

// Server is one replica of the API, on a schema of its own.
type Server struct {
	*devserver.StandIns
	App *app.App
	URL string

	t       *testing.T
	options app.Options
}

// NewServer starts a server that stops with the test. Each configure function may change its options.
func NewServer(t *testing.T, configure ...func(*app.Options)) *Server {
	t.Helper()
	setGinReleaseMode()
	database, err := devserver.PrepareDatabase(t.Context())
	require.NoError(t, err)
	database, dropSchema, err := devserver.CreateThrowawaySchema(t.Context(), database)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dropSchema()) })

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	standIns := devserver.NewStandIns(logger)
	options, err := devserver.NewOptions(database, "https://hallway.test", standIns, logger)
	require.NoError(t, err)
	for _, apply := range configure {
		apply(&options)
	}
	server := startServer(t, options, standIns)
	server.SetTime(StartTime)
	return server
}

// StartReplica starts another server on the same schema and stand-ins.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	return startServer(s.t, s.options, s.StandIns)
}

// NewStoppedApp returns another app on the same schema and stand-ins, which the test starts itself.
func (s *Server) NewStoppedApp() *app.App {
	s.t.Helper()
	return newApp(s.t, s.options, s.StandIns)
}

func newApp(t *testing.T, options app.Options, standIns *devserver.StandIns) *app.App {
	t.Helper()
	application, err := devserver.New(t.Context(), options, standIns)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, application.Close()) })
	return application
}

func startServer(t *testing.T, options app.Options, standIns *devserver.StandIns) *Server {
	t.Helper()
	application := newApp(t, options, standIns)
	application.Start()
	listener := httptest.NewServer(application.Router)
	t.Cleanup(listener.Close)
	return &Server{StandIns: standIns, App: application, URL: listener.URL, t: t, options: options}
}

// SetTime freezes the clock at an RFC 3339 instant.
func (s *Server) SetTime(instant string) {
	s.t.Helper()
	now, err := time.Parse(time.RFC3339, instant)
	require.NoError(s.t, err)
	s.Clock.Freeze(now)
}

// AdvanceTime moves the frozen clock forward.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.Clock.Freeze(s.Clock.Now().Add(duration))
}

// RunJobs runs every scheduled job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunJobs(s.t.Context()))
}
