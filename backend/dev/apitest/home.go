package apitest

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"

	"hallway/backend/internal/app"
	"hallway/backend/internal/database"
)

// Home is a home that a test created.
type Home struct {
	database.Home
}

// Path returns the route of the home, followed by the segments.
func (h *Home) Path(segments ...any) string {
	parts := []string{"/homes", h.ID.String()}
	for _, segment := range segments {
		parts = append(parts, fmt.Sprint(segment))
	}
	return strings.Join(parts, "/")
}

// CreateHome creates a home in EUR and Europe/Berlin, which the others then join in order.
func (u *User) CreateHome(others ...*User) *Home {
	u.server.t.Helper()
	input := Object{"id": uuid.New(), "name": "Flat 2", "currency": "EUR", "timeZone": "Europe/Berlin"}
	home := &Home{Decode[database.Home](u.Post("/homes", input))}
	for _, other := range others {
		other.Join(home)
	}
	return home
}

// Join joins a home with its invite code.
func (u *User) Join(home *Home) {
	u.server.t.Helper()
	u.Post("/homes/join", Object{"code": home.InviteCode}).RequireSuccess()
}

// Sync returns the first page of a home's rows, which for a small home is all of them.
func (c *Client) Sync(home *Home) *database.ChangeSet {
	c.server.t.Helper()
	return c.SyncSince(home, 0)
}

// SyncSince returns one page of the rows that changed after a version.
func (c *Client) SyncSince(home *Home, since int64) *database.ChangeSet {
	c.server.t.Helper()
	return c.Get(fmt.Sprintf("%s?since=%d", home.Path("sync"), since)).RequireChanges()
}

// Household is the usual starting state: a home whose members joined in the order Ana (its admin),
// Ben, Cleo.
type Household struct {
	*Server
	Home           *Home
	Ana, Ben, Cleo *User
}

// NewHousehold starts a server with one household.
func NewHousehold(t *testing.T, configure ...func(*app.Options)) *Household {
	t.Helper()
	server := NewServer(t, configure...)
	ana, ben, cleo := server.SignIn("Ana"), server.SignIn("Ben"), server.SignIn("Cleo")
	return &Household{Server: server, Home: ana.CreateHome(ben, cleo), Ana: ana, Ben: ben, Cleo: cleo}
}

// CreateRow posts input to a collection of a home and returns the route of the new row.
func (c *Client) CreateRow(home *Home, collection string, input Object) string {
	c.server.t.Helper()
	c.Post(home.Path(collection), input).RequireSuccess()
	return home.Path(collection, input["id"])
}
