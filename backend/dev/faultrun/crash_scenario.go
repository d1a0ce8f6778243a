package main

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"log"
	"net/http"

	"hallway/backend/dev/release"
)

// liveUpdateCount is the number of writes per replica in one check. A reconnect or a heartbeat
// can deliver one of them, but only the relay between replicas delivers them all in time.
const liveUpdateCount = 3

// runCrashScenario crashes a replica and then PostgreSQL in each round, all under writes.
func (s *system) runCrashScenario(ctx context.Context, roundCount int) (err error) {
	workloadCtx, abort := context.WithCancelCause(ctx)
	defer func() {
		// A writer's failure is the cause of whatever failed after it.
		err = cmp.Or(context.Cause(workloadCtx), err)
		abort(nil)
	}()
	load := s.startWorkload(workloadCtx, abort)
	if err := load.waitForProgress(workloadCtx); err != nil {
		return err
	}

	for round := range roundCount {
		replica := s.replicas[round%replicaCount]
		replica.Kill()
		if err := load.waitForProgress(workloadCtx); err != nil {
			return fmt.Errorf("with one replica down: %w", err)
		}
		// The replica outlives the workload, so it takes the outer context.
		if err := replica.Start(ctx); err != nil {
			return err
		}
		if err := s.checkRecovery(workloadCtx, load); err != nil {
			return fmt.Errorf("after the restart of a replica: %w", err)
		}
		log.Printf("round %d: recovered from SIGKILL of replica %d", round+1, round%replicaCount+1)

		if err := s.crashDatabase(workloadCtx); err != nil {
			return err
		}
		if err := s.checkRecovery(workloadCtx, load); err != nil {
			return fmt.Errorf("after the restart of PostgreSQL: %w", err)
		}
		log.Printf("round %d: recovered from an immediate stop of PostgreSQL", round+1)
	}

	if err := load.stopWriters(workloadCtx); err != nil {
		return err
	}
	for _, household := range s.listHouseholds() {
		if err := s.checkHousehold(workloadCtx, load, household); err != nil {
			return fmt.Errorf("home %s: %w", household.home.ID, err)
		}
	}
	s.reportWrites(load)
	return nil
}

func (s *system) crashDatabase(ctx context.Context) error {
	if err := s.postgres.stopImmediately(); err != nil {
		return err
	}
	for _, replica := range s.replicas {
		if err := s.checkOutageResponses(ctx, replica); err != nil {
			return fmt.Errorf("with PostgreSQL down: %w", err)
		}
	}
	return s.postgres.start()
}

// checkOutageResponses expects 503 from the routes that need the database, and success from /healthz.
func (s *system) checkOutageResponses(ctx context.Context, replica *release.Server) error {
	household := s.idleHousehold
	client := household.getClient(replica)
	return errors.Join(
		client.SendJSON(ctx, http.MethodGet, "/healthz", nil, nil),
		expectUnavailable(ctx, client, http.MethodGet, "/readyz", nil),
		expectUnavailable(ctx, client, http.MethodGet, household.getPath("sync?since=0"), nil),
		expectUnavailable(ctx, client, http.MethodGet, household.feedPath, nil),
		expectUnavailable(ctx, client, http.MethodPost, household.getPath("shopping-items"), household.newItemWrite().body),
		expectUnavailable(ctx, client, http.MethodPost, "/homes/join", release.Object{"code": household.home.InviteCode}),
		expectUnavailable(ctx, client, http.MethodPost, "/auth/email/start", release.Object{"email": household.members[0].Email}))
}

func expectUnavailable(ctx context.Context, client release.Client, method, path string, input any) error {
	err := client.SendJSON(ctx, method, path, input, nil)
	if err == nil {
		return fmt.Errorf("%s %s succeeded, expected 503 unavailable", method, path)
	}
	refusal, ok := errors.AsType[*release.StatusError](err)
	if !ok || refusal.Status != http.StatusServiceUnavailable || !bytes.Contains(refusal.Body, []byte(`"unavailable"`)) {
		return fmt.Errorf("expected 503 unavailable: %w", err)
	}
	return nil
}

// checkRecovery expects every replica to be ready, to accept writes and to relay them to the others.
func (s *system) checkRecovery(ctx context.Context, load *workload) error {
	for _, replica := range s.replicas {
		if err := replica.WaitUntilReady(ctx); err != nil {
			return err
		}
	}
	if err := load.waitForProgress(ctx); err != nil {
		return err
	}
	for _, replica := range s.replicas {
		for range liveUpdateCount {
			if err := s.idleHousehold.addItem(ctx, replica); err != nil {
				return err
			}
			if err := load.waitForSubscribers(ctx, s.idleHousehold); err != nil {
				return err
			}
		}
	}
	return nil
}

// checkHousehold expects each acknowledged write exactly once, on the sockets and in the database.
func (s *system) checkHousehold(ctx context.Context, load *workload, household *household) error {
	expected, err := household.ledger.buildExpectedCopy()
	if err != nil {
		return err
	}
	if err := load.waitForSubscribers(ctx, household); err != nil {
		return err
	}
	if err := household.ledger.checkReplays(ctx); err != nil {
		return err
	}
	stored, err := household.loadCopy(ctx, s.replicas[0])
	if err != nil {
		return err
	}
	return stored.checkEqual(expected)
}

func (s *system) reportWrites(load *workload) {
	writeCount, replayCount := 0, 0
	for _, household := range s.listHouseholds() {
		for _, acknowledged := range household.ledger.listAcknowledgements() {
			writeCount++
			if acknowledged.isReplay {
				replayCount++
			}
		}
	}
	log.Printf("%d acknowledged writes exist exactly once, with consecutive versions (%d retries, %d after a commit whose response was lost)",
		writeCount, load.retryCount.Load(), replayCount)
}
