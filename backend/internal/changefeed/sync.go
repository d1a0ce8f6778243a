package changefeed

import (
	"context"
	"fmt"

	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
)

// Sync returns one page of the rows that changed after version since, read from one snapshot.
func (f *Feed) Sync(ctx context.Context, actor Actor, since int64) (*Page, error) {
	db, now := f.db.WithContext(ctx), f.clock.Now()
	membership, err := database.LoadMembership(db, actor)
	if err != nil {
		return nil, err
	}
	if err := membership.RequireSession(actor, now); err != nil {
		return nil, err
	}
	if membership.HasLeft {
		return nil, database.NewNotMemberError(actor.HomeID)
	}
	page := &Page{header: database.NewVersionNotice(membership.HomeEpoch, membership.HomeVersion)}
	page.header.Access = new(access.Compute(membership, now))
	if since >= membership.HomeVersion {
		return page, nil
	}

	page.header.FromVersion, page.header.ToVersion = since, since
	if err := page.loadRows(db, actor); err != nil {
		return nil, fmt.Errorf("load the changes of home %s after version %d: %w", actor.HomeID, since, err)
	}
	if page.header.ToVersion == since || page.header.ToVersion > membership.HomeVersion {
		// A write committed between the two statements, and may have ended the membership or changed its access.
		if membership, err = database.LoadCurrentMembership(db, actor.HomeID, actor.UserID); err != nil {
			return nil, err
		}
		page.header.Access = new(access.Compute(membership, now))
	}
	return page, nil
}
