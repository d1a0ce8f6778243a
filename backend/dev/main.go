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

	"hallway/backend/dev/devserver"
	"hallway/backend/internal/app"
)

const defaultPort = "8080"

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use a throwaway schema and keep photos in memory")
	isOnLAN := flag.Bool("lan", false, "listen on every interface, for a phone on the local network")
	flag.Parse()

	if err := runServer(*isEphemeral, *isOnLAN); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(isEphemeral, isOnLAN bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	gin.SetMode(gin.ReleaseMode)
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))

	database, err := devserver.PrepareDatabase(ctx)
	if err != nil {
		return err
	}
	if isEphemeral {
		var dropSchema func() error
		if database, dropSchema, err = devserver.CreateThrowawaySchema(ctx, database); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, dropSchema()) }()
	}

	host := "127.0.0.1"
	if isOnLAN {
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
	server, err := devserver.New(ctx, options, standIns)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	server.ScheduleJobs()
	server.Start()
	logger.Info("listening", "url", publicURL)
	return app.Serve(ctx, listener, server.Router)
}
