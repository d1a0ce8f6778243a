package changefeed

import (
	"slices"

	"github.com/google/uuid"

	"hallway/backend/internal/access"
	"hallway/backend/internal/domain"
)

// RequireOwnerOrAdmin refuses unless the writing member is an admin or one of ownerIDs.
func (tx *Tx) RequireOwnerOrAdmin(ownerIDs ...uuid.UUID) error {
	if tx.isAdmin || slices.Contains(ownerIDs, tx.UserID) {
		return nil
	}
	return domain.NewError(domain.CodeForbidden, "user %s is neither an admin nor an owner of the row", tx.UserID)
}

// RequireDeletePermission applies the rule for deleting, in a write with the AnyMember policy:
// the owner always may, and an admin may with full access.
func (tx *Tx) RequireDeletePermission(ownerID uuid.UUID) error {
	if ownerID == tx.UserID {
		return nil
	}
	if err := tx.RequireAdmin(); err != nil {
		return err
	}
	return tx.requireFullAccess()
}

// RequireAdmin refuses unless the writing member is an admin.
func (tx *Tx) RequireAdmin() error {
	if tx.isAdmin {
		return nil
	}
	return access.NewNotAdminError(tx.Home.ID, tx.UserID)
}

func (tx *Tx) requireFullAccess() error {
	if tx.hasFullAccess {
		return nil
	}
	return access.NewReadOnlyError(tx.Home.ID, tx.UserID)
}

func (tx *Tx) checkPolicy(policy Policy) error {
	switch policy {
	case AnyMember:
		return nil
	case AnyAdmin:
		return tx.RequireAdmin()
	default:
		return tx.requireFullAccess()
	}
}
