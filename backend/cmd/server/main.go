// Command server runs Hallway's API with the real adapters. .env.example describes its settings.
//
// With the argument renew-epochs, it instead prepares a restored database and exits.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strconv"
	"strings"
	"syscall"
	// Homes have IANA time zones, and a minimal image has no zone database.
	_ "time/tzdata"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"hallway/backend/internal/app"
)

func main() {
	if err := runCommand(os.Args[1:], env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string, environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch command := strings.Join(arguments, " "); command {
	case "":
		return runServer(ctx, environment)
	case "renew-epochs":
		return runRenewEpochs(ctx, environment["DATABASE_URL"])
	default:
		return fmt.Errorf("unknown arguments %q; expected none, to serve the API, or renew-epochs", command)
	}
}

func runServer(ctx context.Context, environment map[string]string) (err error) {
	settings, err := loadConfig(environment)
	if err != nil {
		return err
	}
	gin.SetMode(gin.ReleaseMode)
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	options, err := buildOptions(ctx, settings, logger)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, options)
	if err != nil {
		return fmt.Errorf("start with the database in DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	server.ScheduleJobs()
	server.Start()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return listenAndServe(ctx, logger, "PORT", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)), server.Router)
	})
	if settings.MetricsAddress != "" {
		metrics := http.NewServeMux()
		metrics.Handle("GET /metrics", promhttp.HandlerFor(server.Metrics, promhttp.HandlerOpts{}))
		group.Go(func() error { return listenAndServe(ctx, logger, "METRICS_ADDRESS", settings.MetricsAddress, metrics) })
	}
	return group.Wait()
}

// listenAndServe serves handler until ctx ends. variable is the setting that address comes from.
func listenAndServe(ctx context.Context, logger *slog.Logger, variable, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", variable, err)
	}
	logger.Info("listening", "variable", variable, "address", listener.Addr().String())
	return app.Serve(ctx, listener, handler)
}
