package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"hallway/backend/dev/release"
	"hallway/backend/internal/database"
)

// homeCopy is what a phone holds of a home, reduced to the name or title of each item and expense.
type homeCopy struct {
	epoch       uuid.UUID
	version     int64
	textByRowID map[uuid.UUID]string
}

func newHomeCopy() *homeCopy {
	return &homeCopy{textByRowID: map[uuid.UUID]string{}}
}

func (c *homeCopy) applyChanges(changes *database.ChangeSet) {
	c.epoch, c.version = changes.Epoch, changes.ToVersion
	for _, item := range changes.ShoppingItems {
		c.textByRowID[item.ID] = item.Name
	}
	for _, expense := range changes.Expenses {
		c.textByRowID[expense.ID] = expense.Title
	}
}

// checkEqual compares the version and the rows, and not the epoch.
func (c *homeCopy) checkEqual(expected *homeCopy) error {
	if c.version != expected.version || len(c.textByRowID) != len(expected.textByRowID) {
		return fmt.Errorf("the home has version %d and %d rows, expected version %d and %d rows",
			c.version, len(c.textByRowID), expected.version, len(expected.textByRowID))
	}
	for rowID, expectedText := range expected.textByRowID {
		if text := c.textByRowID[rowID]; text != expectedText {
			return fmt.Errorf("row %s has the text %q, expected %q", rowID, text, expectedText)
		}
	}
	return nil
}

// syncCopy brings target up to date, page by page.
func (h *household) syncCopy(ctx context.Context, server *release.Server, target *homeCopy) error {
	for {
		var page database.ChangeSet
		path := h.getPath(fmt.Sprintf("sync?since=%d", target.version))
		if err := h.getClient(server).SendJSON(ctx, http.MethodGet, path, nil, &page); err != nil {
			return err
		}
		target.applyChanges(&page)
		if !page.HasMore {
			return nil
		}
	}
}

func (h *household) loadCopy(ctx context.Context, server *release.Server) (*homeCopy, error) {
	loaded := newHomeCopy()
	return loaded, h.syncCopy(ctx, server, loaded)
}
