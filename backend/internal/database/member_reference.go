package database

import (
	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

// Require returns the current or former member with userID, or an error for the input field that named them.
func (members Members) Require(field string, userID uuid.UUID) (*Member, error) {
	member := members.Find(userID)
	if member == nil {
		return nil, domain.NewFieldError(field, "%s names user %s, who has never been a member of the home", field, userID)
	}
	return member, nil
}
