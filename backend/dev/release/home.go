package release

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
)

// CreateHome creates a home in EUR and Europe/Berlin, which the others then join in order.
func (u *User) CreateHome(ctx context.Context, name string, others ...*User) (*database.Home, error) {
	var home database.Home
	input := Object{"id": uuid.New(), "name": name, "currency": "EUR", "timeZone": "Europe/Berlin"}
	if err := u.SendJSON(ctx, http.MethodPost, "/homes", input, &home); err != nil {
		return nil, err
	}
	for _, other := range others {
		if err := other.SendJSON(ctx, http.MethodPost, "/homes/join", Object{"code": home.InviteCode}, nil); err != nil {
			return nil, err
		}
	}
	return &home, nil
}
