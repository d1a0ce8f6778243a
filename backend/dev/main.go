// Command dev runs the server with stand-ins for every external service.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gin-gonic/gin"

	"hallway/backend/dev/demo"
	"hallway/backend/dev/devserver"
	"hallway/backend/internal/app"
	"hallway/backend/internal/filestore"
)

const (
	defaultPort = "8080"
	// photoDirectory is relative to the working directory, and ignored by Git.
	photoDirectory = ".dev-photos"
)

type flags struct {
	isEphemeral, isOnLAN, hasDemo bool
}

func main() {
	var parsed flags
	flag.BoolVar(&parsed.isEphemeral, "ephemeral", false, "use a throwaway schema and keep photos in memory")
	flag.BoolVar(&parsed.isOnLAN, "lan", false, "listen on every interface, for a phone on the local network")
	flag.BoolVar(&parsed.hasDemo, "demo", false, "seed the demo home with -ephemeral too")
	flag.Parse()

	if err := runServer(parsed); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(flags flags) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	gin.SetMode(gin.ReleaseMode)
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))

	database, err := devserver.PrepareDatabase(ctx)
	if err != nil {
		return err
	}
	if flags.isEphemeral {
		var dropSchema func() error
		if database, dropSchema, err = devserver.CreateThrowawaySchema(ctx, database); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, dropSchema()) }()
	}

	host := "127.0.0.1"
	if flags.isOnLAN {
		host = ""
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, cmp.Or(os.Getenv("PORT"), defaultPort)))
	if err != nil {
		return err
	}
	publicURL := cmp.Or(os.Getenv("PUBLIC_URL"), fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port))

	standIns := devserver.NewStandIns(logger)
	options, err := devserver.NewOptions(database, publicURL, standIns, logger)
	if err != nil {
		return err
	}
	devserver.RaiseLimits(&options.Limits)
	if !flags.isEphemeral {
		if options.Files, err = filestore.New(photoDirectory); err != nil {
			return err
		}
	}
	server, err := devserver.New(ctx, options, standIns)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	if flags.hasDemo || !flags.isEphemeral {
		// An interrupt would leave half a home, which no later start completes.
		if err := demo.Seed(context.WithoutCancel(ctx), server, standIns); err != nil {
			return err
		}
	}
	server.ScheduleJobs()
	server.Start()
	logger.Info("listening", "url", publicURL)
	return app.Serve(ctx, listener, server.Router)
}
