package main

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"

	"hallway/backend/dev/release"
	"hallway/backend/internal/database"
)

// write is a request that takes exactly one version and sets the text of one row.
type write struct {
	method, path, idempotencyKey string
	body                         release.Object
	rowID                        uuid.UUID
	text                         string
}

func newWrite(method, path string, body release.Object, rowID uuid.UUID, text string) write {
	return write{method: method, path: path, idempotencyKey: uuid.NewString(), body: body, rowID: rowID, text: text}
}

func (w write) send(ctx context.Context, client release.Client) (*database.ChangeSet, error) {
	var changes database.ChangeSet
	err := client.WithHeader("Idempotency-Key", w.idempotencyKey).SendJSON(ctx, w.method, w.path, w.body, &changes)
	return &changes, err
}

// acknowledgement is a write that the server answered with success.
type acknowledgement struct {
	write
	client  release.Client
	version int64
	// isReplay means that an earlier attempt had committed, and its response was lost.
	isReplay bool
}

// ledger records the acknowledged writes of one home. It is safe for concurrent use.
type ledger struct {
	// baseVersion is the version of the home before the first recorded write.
	baseVersion int64

	mutex            sync.Mutex
	acknowledgements []acknowledgement
}

// sendWrite makes one attempt, and records the write if it succeeds.
func (l *ledger) sendWrite(ctx context.Context, client release.Client, request write) error {
	changes, err := request.send(ctx, client)
	if err != nil {
		return err
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.acknowledgements = append(l.acknowledgements, acknowledgement{
		write: request, client: client, version: changes.ToVersion, isReplay: changes.FromVersion == changes.ToVersion,
	})
	return nil
}

// listAcknowledgements returns them in the order of their versions.
func (l *ledger) listAcknowledgements() []acknowledgement {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.SortedFunc(slices.Values(l.acknowledgements), func(a, b acknowledgement) int {
		return cmp.Compare(a.version, b.version)
	})
}

// buildExpectedCopy returns the state that the acknowledged writes must have produced. It fails unless
// their versions are consecutive: a lost write frees its version for another, and a write applied
// twice leaves a gap.
func (l *ledger) buildExpectedCopy() (*homeCopy, error) {
	expected := newHomeCopy()
	expected.version = l.baseVersion
	for _, acknowledged := range l.listAcknowledgements() {
		expected.version++
		if acknowledged.version != expected.version {
			return nil, fmt.Errorf("%s %s was acknowledged with version %d, expected %d",
				acknowledged.method, acknowledged.path, acknowledged.version, expected.version)
		}
		expected.textByRowID[acknowledged.rowID] = acknowledged.text
	}
	return expected, nil
}

// checkReplays sends every write again, and expects the version that it was first given.
func (l *ledger) checkReplays(ctx context.Context) error {
	for _, acknowledged := range l.listAcknowledgements() {
		changes, err := acknowledged.send(ctx, acknowledged.client)
		if err != nil {
			return fmt.Errorf("replay version %d: %w", acknowledged.version, err)
		}
		if changes.ToVersion != acknowledged.version {
			return fmt.Errorf("a replay of version %d was given version %d", acknowledged.version, changes.ToVersion)
		}
	}
	return nil
}
