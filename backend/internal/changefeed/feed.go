// Package changefeed orders the changes of each home: it runs the write transaction and the sync query.
package changefeed

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/realtime"
)

// Feed is the only way to change or sync a home.
type Feed struct {
	db    *gorm.DB
	clock domain.Clock
	hub   *realtime.Hub
}

// New returns a feed that publishes committed changes to hub.
func New(db *gorm.DB, clock domain.Clock, hub *realtime.Hub) *Feed {
	return &Feed{db: db, clock: clock, hub: hub}
}

// Actor is a user who reads or writes a home.
type Actor = database.Actor

// Policy says which members may make a write.
type Policy int

// The policies of a member's write.
const (
	// FullAccess admits a member whose access has not ended.
	FullAccess Policy = iota
	// AnyMember also admits a member for whom the home is read-only.
	AnyMember
	// AnyAdmin admits an admin, even if the home is read-only for them.
	AnyAdmin
)

// Write runs change for a member, at most once for each idempotency key, and publishes the result.
func (f *Feed) Write(ctx context.Context, actor Actor, policy Policy, change func(*Tx) error) (*database.ChangeSet, error) {
	var response *database.ChangeSet
	err := f.runBatch(ctx, func(batch *Batch) error {
		locked, err := database.LockHomeAsMember(batch.DB, actor)
		if err != nil {
			return err
		}
		home, membership := &locked.Home, &locked.Membership
		if err := membership.RequireSession(actor, batch.Now); err != nil {
			return err
		}
		if locked.RecordedVersion != nil {
			response = database.NewVersionNotice(home.Epoch, *locked.RecordedVersion)
			return nil
		}
		if membership.HasLeft {
			return database.NewNotMemberError(actor.HomeID)
		}

		tx := batch.openHome(home)
		tx.UserID = actor.UserID
		tx.isAdmin = membership.Role == database.RoleAdmin
		tx.hasFullAccess = access.Compute(membership, tx.Now).IsActive()
		if err := tx.checkPolicy(policy); err != nil {
			return err
		}
		tx.idempotencyKey = actor.IdempotencyKey
		response = tx.changes
		return change(tx)
	})
	if err != nil {
		return nil, err
	}
	return response, nil
}

// WriteAsSystem runs change for a job, with no member and no access check.
func (f *Feed) WriteAsSystem(ctx context.Context, homeID uuid.UUID, change func(*Tx) error) error {
	return f.runBatch(ctx, func(batch *Batch) error {
		tx, err := batch.LockHome(homeID)
		if err != nil {
			return err
		}
		return change(tx)
	})
}

// WriteAsUser locks a user and runs change, which may then lock and change several homes.
// The caller does its own authorization.
func (f *Feed) WriteAsUser(ctx context.Context, userID uuid.UUID, change func(*Batch, *database.User) error) error {
	return f.runBatch(ctx, func(batch *Batch) error {
		user, err := batch.lockUser(userID)
		if err != nil {
			return err
		}
		return change(batch, user)
	})
}

func (f *Feed) runBatch(ctx context.Context, change func(*Batch) error) error {
	batch := &Batch{Now: f.clock.Now()}
	var publications []realtime.Publication
	err := f.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		batch.DB = db
		if err := change(batch); err != nil {
			return err
		}
		publications, err = batch.recordHomes()
		return err
	})
	if err != nil {
		return err
	}
	for _, publication := range publications {
		f.hub.Publish(publication)
	}
	return nil
}
