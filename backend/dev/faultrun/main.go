// Command faultrun checks that the production binary loses no acknowledged write when a replica or
// PostgreSQL crashes, and that the documented backup can be restored. It uses only loopback and a
// PostgreSQL cluster of its own. Run it in the backend directory.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"os/signal"
	"syscall"
	"time"

	"hallway/backend/dev/release"
)

const (
	// The run may take baseTimeout, which covers a cold build, and roundTimeout for each round.
	baseTimeout  = 10 * time.Minute
	roundTimeout = 2 * time.Minute
)

func main() {
	roundCount := flag.Int("rounds", 3, "how many times to crash a replica and then PostgreSQL")
	flag.Parse()
	log.SetFlags(log.Ltime)
	if *roundCount < 1 {
		log.Fatalf("-rounds is %d; it must be at least 1", *roundCount)
	}
	directory, err := os.MkdirTemp("", "hallway-fault-run-")
	if err != nil {
		log.Fatal(err)
	}
	if err := runScenarios(directory, *roundCount); err != nil {
		log.Fatalf("failed: %v\nthe logs and the database files remain in %s", err, directory)
	}
	if err := os.RemoveAll(directory); err != nil {
		log.Fatal(err)
	}
	log.Print("passed")
}

func runScenarios(directory string, roundCount int) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, baseTimeout+time.Duration(roundCount)*roundTimeout)
	defer cancel()

	postgres, err := createCluster(ctx, directory)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, postgres.stopImmediately()) }()
	if err := postgres.start(); err != nil {
		return err
	}
	log.Print("building the production binary")
	deployment, err := release.NewDeployment(ctx, directory, postgres.getURL("postgres"))
	if err != nil {
		return err
	}
	defer deployment.Close()
	// At debug level the log has a line for every request, so the search for private values covers the most.
	deployment.Settings["LOG_LEVEL"] = "debug"
	deployment.Settings["REQUESTS_PER_USER_PER_MINUTE"] = "1000000"

	system := &system{directory: directory, postgres: postgres, deployment: deployment}
	defer system.killReplicas()
	if err := system.startReplicas(ctx); err != nil {
		return fmt.Errorf("start on an empty database: %w", err)
	}
	log.Printf("%d replicas started together on an empty database", replicaCount)
	if err := system.createHouseholds(ctx); err != nil {
		return fmt.Errorf("create the households: %w", err)
	}
	if err := system.runCrashScenario(ctx, roundCount); err != nil {
		return fmt.Errorf("crash scenario: %w", err)
	}
	if err := system.runRestoreScenario(ctx); err != nil {
		return fmt.Errorf("restore scenario: %w", err)
	}
	return system.checkLog()
}
