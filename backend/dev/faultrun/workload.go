package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"hallway/backend/dev/release"
)

const (
	// writesPerStep is how many writes must be acknowledged after a fault or a recovery.
	writesPerStep   = 150
	progressTimeout = time.Minute
)

// workload is the writers and subscribers that run while the faults happen.
type workload struct {
	replicas    [replicaCount]*release.Server
	subscribers []*subscriber

	writers    sync.WaitGroup
	isStopping atomic.Bool
	writeCount atomic.Int64
	retryCount atomic.Int64
}

// startWorkload starts goroutines that end with ctx. A writer that fails passes its error to abort.
func (s *system) startWorkload(ctx context.Context, abort context.CancelCauseFunc) *workload {
	w := &workload{replicas: s.replicas}
	for _, household := range s.listHouseholds() {
		for _, replica := range s.replicas {
			started := &subscriber{household: household, replica: replica, state: newHomeCopy()}
			w.subscribers = append(w.subscribers, started)
			go started.receiveUntilDone(ctx)
		}
	}
	for _, household := range s.busyHouseholds {
		for _, member := range household.members {
			w.writers.Go(func() {
				if err := w.writeUntilStopped(ctx, household, member); err != nil {
					abort(err)
				}
			})
		}
	}
	return w
}

func (w *workload) writeUntilStopped(ctx context.Context, household *household, member *release.User) error {
	for !w.isStopping.Load() {
		item := household.newItemWrite()
		for _, request := range []write{item, household.newRenameWrite(item.rowID), household.newExpenseWrite(member)} {
			if err := w.sendUntilAcknowledged(ctx, household.ledger, member, request); err != nil {
				return err
			}
		}
	}
	return nil
}

// sendUntilAcknowledged alternates between the replicas, as a load balancer does. It retries a
// network error and a 503; any other status, a 500 included, fails the run.
func (w *workload) sendUntilAcknowledged(ctx context.Context, ledger *ledger, member *release.User, request write) error {
	for replicaIndex := w.writeCount.Load(); ; replicaIndex++ {
		err := ledger.sendWrite(ctx, member.WithServer(w.replicas[replicaIndex%replicaCount]), request)
		if err == nil {
			w.writeCount.Add(1)
			return nil
		}
		if refusal, ok := errors.AsType[*release.StatusError](err); ok && refusal.Status != http.StatusServiceUnavailable {
			return err
		}
		w.retryCount.Add(1)
		if err := waitForNextPoll(ctx); err != nil {
			return err
		}
	}
}

// waitForProgress waits until writesPerStep more writes are acknowledged.
func (w *workload) waitForProgress(ctx context.Context) error {
	startCount := w.writeCount.Load()
	return waitUntil(ctx, progressTimeout, func() error {
		if count := w.writeCount.Load() - startCount; count < writesPerStep {
			return fmt.Errorf("%d writes were acknowledged, expected %d", count, writesPerStep)
		}
		return nil
	})
}

// stopWriters lets each writer finish, so that every write that was sent is also acknowledged.
func (w *workload) stopWriters(ctx context.Context) error {
	w.isStopping.Store(true)
	w.writers.Wait()
	return context.Cause(ctx)
}

// waitForSubscribers waits until a household's subscriber on every replica is current.
func (w *workload) waitForSubscribers(ctx context.Context, household *household) error {
	for _, candidate := range w.subscribers {
		if candidate.household != household {
			continue
		}
		if err := candidate.waitUntilCurrent(ctx); err != nil {
			return err
		}
	}
	return nil
}
