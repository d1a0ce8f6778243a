package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"hallway/backend/dev/release"
)

const (
	replicaCount = 2
	// The writers keep the busy households under load, with one writer for each member.
	busyHouseholdCount = 2
	memberCount        = 4
	pollInterval       = 20 * time.Millisecond
)

// system is everything under test.
type system struct {
	directory  string
	postgres   *cluster
	deployment *release.Deployment
	replicas   [replicaCount]*release.Server

	busyHouseholds []*household
	// idleHousehold has no writers, so a message on its sockets has one possible cause.
	idleHousehold *household
}

// startReplicas starts all replicas at once, so that they race to apply the migrations.
func (s *system) startReplicas(ctx context.Context) error {
	var group errgroup.Group
	for index := range s.replicas {
		group.Go(func() (err error) {
			s.replicas[index], err = s.deployment.StartServer(ctx)
			return err
		})
	}
	return group.Wait()
}

func (s *system) stopReplicas() error {
	var failures []error
	for _, replica := range s.replicas {
		failures = append(failures, replica.Stop())
	}
	return errors.Join(failures...)
}

func (s *system) killReplicas() {
	for _, replica := range s.replicas {
		if replica != nil {
			replica.Kill()
		}
	}
}

func (s *system) createHouseholds(ctx context.Context) (err error) {
	for index := range busyHouseholdCount {
		created, err := createHousehold(ctx, s.replicas[index%replicaCount], fmt.Sprintf("busy%d", index), memberCount)
		if err != nil {
			return err
		}
		s.busyHouseholds = append(s.busyHouseholds, created)
	}
	s.idleHousehold, err = createHousehold(ctx, s.replicas[0], "idle", 1)
	return err
}

func (s *system) listHouseholds() []*household {
	return append([]*household{s.idleHousehold}, s.busyHouseholds...)
}

// waitUntil polls check until it succeeds. After timeout, it returns the last error of check.
func waitUntil(ctx context.Context, timeout time.Duration, check func() error) error {
	deadline := time.Now().Add(timeout)
	for {
		err := check()
		if err == nil {
			return nil
		}
		if time.Now().After(deadline) {
			return fmt.Errorf("after %s: %w", timeout, err)
		}
		if err := waitForNextPoll(ctx); err != nil {
			return err
		}
	}
}

func waitForNextPoll(ctx context.Context) error {
	select {
	case <-ctx.Done():
		return context.Cause(ctx)
	case <-time.After(pollInterval):
		return nil
	}
}
