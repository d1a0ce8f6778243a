package apitest

import (
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/database"
)

// Buy records a new purchase of productID from the stand-in store, to cover home unless it is nil.
func (u *User) Buy(productID string, home *Home) api.Membership {
	u.server.t.Helper()
	input := Object{"store": "appStore", "receipt": fmt.Sprintf(`{"productId": %q, "transactionId": %q}`, productID, uuid.NewString())}
	if home != nil {
		input["homeId"] = home.ID
	}
	return Decode[api.Membership](u.Post("/billing/purchases", input))
}

// GetAccess returns the access of the user in a home.
func (u *User) GetAccess(home *Home) *database.Access {
	u.server.t.Helper()
	return u.Sync(home).Access
}
