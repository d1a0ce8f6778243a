package database

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/domain"
)

// Membership is what authorizing one user in one home needs, read in a single statement.
type Membership struct {
	Epoch          uuid.UUID
	HomeVersion    int64
	HomeRowVersion int64
	Role           string
	HasLeft        bool
	// RecordedVersion is the version of the write that already used the idempotency key, if any.
	RecordedVersion    *int64
	TrialStartedAt     time.Time
	HousemateExpiresAt *time.Time
	StudentExpiresAt   *time.Time
	CoverageExpiresAt  *time.Time
}

const membershipQuery = `
SELECT h.epoch, h.version, h.row_version, m.role, m.left_at IS NOT NULL,
  (SELECT version FROM idempotency_keys WHERE home_id = h.id AND user_id = u.id AND key = ?),
  u.trial_started_at, personal.housemate_expires_at, personal.student_expires_at,
  (SELECT max(expires_at) FROM entitlements
   WHERE h.plan_type = 'wholeHome' AND user_id = h.covered_by_user_id AND kind = 'wholeHome')
FROM members m
JOIN homes h ON h.id = m.home_id
JOIN users u ON u.id = m.user_id
CROSS JOIN LATERAL (
  SELECT max(expires_at) FILTER (WHERE kind = 'housemate') AS housemate_expires_at,
         max(expires_at) FILTER (WHERE kind = 'student') AS student_expires_at
  FROM entitlements WHERE user_id = u.id) personal
WHERE m.home_id = ? AND m.user_id = ?`

// LoadMembership returns the membership of a current or former member. idempotencyKey may be nil.
func LoadMembership(db *gorm.DB, homeID, userID uuid.UUID, idempotencyKey *string) (*Membership, error) {
	var m Membership
	err := db.Raw(membershipQuery, idempotencyKey, homeID, userID).Row().Scan(
		&m.Epoch, &m.HomeVersion, &m.HomeRowVersion, &m.Role, &m.HasLeft, &m.RecordedVersion,
		&m.TrialStartedAt, &m.HousemateExpiresAt, &m.StudentExpiresAt, &m.CoverageExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, NewNotMemberError(homeID)
	}
	if err != nil {
		return nil, fmt.Errorf("load the membership in home %s: %w", homeID, err)
	}
	return &m, nil
}

// LoadCurrentMembership is LoadMembership for reads, which a former member may not do.
func LoadCurrentMembership(db *gorm.DB, homeID, userID uuid.UUID) (*Membership, error) {
	membership, err := LoadMembership(db, homeID, userID, nil)
	if err != nil {
		return nil, err
	}
	if membership.HasLeft {
		return nil, NewNotMemberError(homeID)
	}
	return membership, nil
}

// NewNotMemberError is also the answer for a home that does not exist, so that ids cannot be probed.
func NewNotMemberError(homeID uuid.UUID) error {
	return domain.NewError(domain.CodeNotMember, "the caller is not a current member of home %s", homeID)
}

// ListMembers returns the current and former members of a home.
func ListMembers(db *gorm.DB, homeID uuid.UUID) (Members, error) {
	var members Members
	if err := db.Where("home_id = ?", homeID).Order("joined_at, user_id").Find(&members).Error; err != nil {
		return nil, fmt.Errorf("list the members of home %s: %w", homeID, err)
	}
	return members, nil
}
