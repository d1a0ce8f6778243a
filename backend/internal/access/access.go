// Package access decides who has full access in a home.
package access

import (
	"time"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// TrialDuration is the length of the free trial.
const TrialDuration = 14 * 24 * time.Hour

// Compute returns the access of a member at now: that of the source which ends last.
func Compute(membership *database.Membership, now time.Time) database.Access {
	access := database.Access{
		Source:            database.KindTrial,
		ExpiresAt:         membership.TrialStartedAt.Add(TrialDuration),
		CheckedAt:         now,
		CoverageExpiresAt: membership.CoverageExpiresAt,
		WillRenew:         membership.RenewsAt != nil && membership.RenewsAt.After(now),
	}
	extendAccess(&access, database.KindStudent, membership.StudentExpiresAt)
	extendAccess(&access, database.KindHousemate, membership.HousemateExpiresAt)
	extendAccess(&access, database.KindWholeHome, membership.CoverageExpiresAt)
	return access
}

func extendAccess(access *database.Access, source string, expiresAt *time.Time) {
	if expiresAt != nil && expiresAt.After(access.ExpiresAt) {
		access.Source, access.ExpiresAt = source, *expiresAt
	}
}

// NewReadOnlyError refuses a write of a member whose access has ended.
func NewReadOnlyError(homeID, userID uuid.UUID) error {
	return domain.NewError(domain.CodeReadOnly, "the access of user %s to home %s has ended", userID, homeID)
}

// NewNotAdminError refuses an action that only an admin may take.
func NewNotAdminError(homeID, userID uuid.UUID) error {
	return domain.NewError(domain.CodeForbidden, "user %s is not an admin of home %s", userID, homeID)
}
