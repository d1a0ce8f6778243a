package main

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/dev/release"
	"hallway/backend/internal/database"
)

// privateText is part of every name, address and title, so that one search of the log covers them all.
const privateText = "quokka"

// household is a home, its members and what they have written.
type household struct {
	home    *database.Home
	members []*release.User
	// feedPath is the route of a calendar feed, which holds the feed's token.
	feedPath string
	ledger   *ledger
}

func createHousehold(ctx context.Context, server *release.Server, name string, memberCount int) (*household, error) {
	h := &household{}
	for index := range memberCount {
		member, err := server.SignIn(ctx, fmt.Sprintf("%s-%s-%d", privateText, name, index))
		if err != nil {
			return nil, err
		}
		h.members = append(h.members, member)
	}
	admin := h.members[0]
	var err error
	if h.home, err = admin.CreateHome(ctx, privateText+" "+name, h.members[1:]...); err != nil {
		return nil, err
	}
	var feed api.CalendarFeed
	if err := admin.SendJSON(ctx, http.MethodPost, h.getPath("calendar-feed"), nil, &feed); err != nil {
		return nil, err
	}
	feedURL, err := url.Parse(feed.URL.GetOrEmpty())
	if err != nil {
		return nil, err
	}
	h.feedPath = feedURL.Path
	initial, err := h.loadCopy(ctx, server)
	if err != nil {
		return nil, err
	}
	h.ledger = &ledger{baseVersion: initial.version}
	return h, nil
}

func (h *household) getPath(suffix string) string {
	return fmt.Sprintf("/homes/%s/%s", h.home.ID, suffix)
}

// getClient returns a client of the home's admin.
func (h *household) getClient(server *release.Server) release.Client {
	return h.members[0].WithServer(server)
}

// addItem adds a shopping item, without a retry.
func (h *household) addItem(ctx context.Context, server *release.Server) error {
	return h.ledger.sendWrite(ctx, h.getClient(server), h.newItemWrite())
}

func (h *household) newItemWrite() write {
	rowID := uuid.New()
	name := privateText + " added"
	return newWrite(http.MethodPost, h.getPath("shopping-items"), release.Object{"id": rowID, "name": name}, rowID, name)
}

// newRenameWrite returns an edit. Unlike a repeated insert, a repeated edit violates no constraint,
// so only its idempotency key keeps it from taking a second version.
func (h *household) newRenameWrite(rowID uuid.UUID) write {
	name := privateText + " renamed"
	return newWrite(http.MethodPatch, h.getPath("shopping-items/"+rowID.String()), release.Object{"name": name}, rowID, name)
}

func (h *household) newExpenseWrite(payer *release.User) write {
	const shareMinor = 250
	var shares []release.Object
	for _, member := range h.members {
		shares = append(shares, release.Object{"userId": member.ID, "shareMinor": shareMinor})
	}
	rowID := uuid.New()
	title := privateText + " expense"
	return newWrite(http.MethodPost, h.getPath("expenses"), release.Object{
		"id": rowID, "title": title, "payerId": payer.ID, "category": "groceries", "date": "2027-01-12",
		"amountMinor": shareMinor * len(shares), "splitMode": "equal", "shares": shares,
	}, rowID, title)
}
