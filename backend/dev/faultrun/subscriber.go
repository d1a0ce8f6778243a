package main

import (
	"context"
	"fmt"
	"sync"
	"time"

	"hallway/backend/dev/release"
	"hallway/backend/internal/database"
)

// deliveryTimeout is well below the 25 s between heartbeats, which would hide a missing live update.
const deliveryTimeout = 8 * time.Second

// subscriber keeps a copy of a home through a socket on one replica. Unlike the app, it never polls.
type subscriber struct {
	household *household
	replica   *release.Server

	mutex sync.Mutex
	state *homeCopy
}

// receiveUntilDone reconnects after every failure. The greeting then tells it what it missed.
func (s *subscriber) receiveUntilDone(ctx context.Context) {
	for waitForNextPoll(ctx) == nil {
		s.receiveUntilClosed(ctx)
	}
}

func (s *subscriber) receiveUntilClosed(ctx context.Context) {
	conn, err := s.household.getClient(s.replica).OpenSocket(ctx, s.household.home.ID)
	if err != nil {
		return
	}
	defer conn.Close()
	stopWatching := context.AfterFunc(ctx, func() { _ = conn.Close() })
	defer stopWatching()
	for {
		var changes database.ChangeSet
		if conn.ReadJSON(&changes) != nil || s.handleChanges(ctx, &changes) != nil {
			return
		}
	}
}

func (s *subscriber) handleChanges(ctx context.Context, changes *database.ChangeSet) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch {
	case changes.ToVersion <= s.state.version:
		return nil
	case changes.FromVersion == s.state.version:
		s.state.applyChanges(changes)
		return nil
	default:
		return s.household.syncCopy(ctx, s.replica, s.state)
	}
}

// waitUntilCurrent waits until the copy holds exactly the acknowledged writes. None may be in flight.
func (s *subscriber) waitUntilCurrent(ctx context.Context) error {
	expected, err := s.household.ledger.buildExpectedCopy()
	if err != nil {
		return err
	}
	err = waitUntil(ctx, deliveryTimeout, func() error {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return s.state.checkEqual(expected)
	})
	if err != nil {
		return fmt.Errorf("the socket on %s: %w", s.replica.URL, err)
	}
	return nil
}
