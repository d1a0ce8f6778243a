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

// Actor is a user who reads or writes a home.
type Actor struct {
	UserID uuid.UUID
	HomeID uuid.UUID
	// SessionID is checked along with the membership, which saves a query. It is uuid.Nil if the
	// user was authenticated some other way.
	SessionID      uuid.UUID
	IdempotencyKey *string
}

// Membership is what authorizing one user in one home needs, read in a single statement.
type Membership struct {
	HomeEpoch          uuid.UUID
	HomeVersion        int64
	Role               string
	HasLeft            bool
	SessionExpiresAt   *time.Time
	TrialStartedAt     time.Time
	HousemateExpiresAt *time.Time
	StudentExpiresAt   *time.Time
	CoverageExpiresAt  *time.Time
	// RenewsAt is the latest expiry among the subscriptions that apply and will renew.
	RenewsAt *time.Time
}

const membershipQuery = `
SELECT h.epoch AS home_epoch, h.version AS home_version, m.role, m.left_at IS NOT NULL AS has_left,
  (SELECT expires_at FROM sessions WHERE id = $3) AS session_expires_at,
  u.trial_started_at, entitled.*
FROM members m, homes h, users u, LATERAL (
  SELECT max(expires_at) FILTER (WHERE kind = 'housemate' AND user_id = $2) AS housemate_expires_at,
    max(expires_at) FILTER (WHERE kind = 'student' AND user_id = $2) AS student_expires_at,
    max(expires_at) FILTER (WHERE kind = 'wholeHome' AND user_id = h.covered_by_user_id) AS coverage_expires_at,
    max(expires_at) FILTER (WHERE will_renew
      AND (kind = 'housemate' AND user_id = $2 OR kind = 'wholeHome' AND user_id = h.covered_by_user_id)) AS renews_at
  FROM entitlements WHERE user_id = ANY (ARRAY[$2, h.covered_by_user_id])) entitled
WHERE m.home_id = $1 AND m.user_id = $2 AND h.id = $1 AND u.id = $2`

const lockingMembershipQuery = `
SELECT homes.*, membership.*,
  (SELECT version FROM idempotency_keys WHERE home_id = $1 AND user_id = $2 AND key = $4) AS recorded_version
FROM (` + membershipQuery + `) membership, homes
WHERE homes.id = $1 FOR NO KEY UPDATE OF homes`

// LockedHome is a locked home and the membership of the actor who locked it.
type LockedHome struct {
	Home
	Membership
	// RecordedVersion is the version of the write that already used the idempotency key, if any.
	RecordedVersion *int64
}

// LoadMembership returns the membership of a current or former member. Every sync runs it, so it
// scans without reflection.
func LoadMembership(db *gorm.DB, actor Actor) (*Membership, error) {
	var m Membership
	err := db.Raw(membershipQuery, actor.HomeID, actor.UserID, actor.SessionID).Row().Scan(
		&m.HomeEpoch, &m.HomeVersion, &m.Role, &m.HasLeft, &m.SessionExpiresAt,
		&m.TrialStartedAt, &m.HousemateExpiresAt, &m.StudentExpiresAt, &m.CoverageExpiresAt, &m.RenewsAt)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, refuseNonMember(db, actor)
	}
	if err != nil {
		return nil, fmt.Errorf("load the membership in home %s: %w", actor.HomeID, err)
	}
	return &m, nil
}

// LockHomeAsMember locks the home of a current or former member.
func LockHomeAsMember(db *gorm.DB, actor Actor) (*LockedHome, error) {
	var locked LockedHome
	result := db.Raw(lockingMembershipQuery, actor.HomeID, actor.UserID, actor.SessionID, actor.IdempotencyKey).Find(&locked)
	if result.Error != nil {
		return nil, fmt.Errorf("lock home %s: %w", actor.HomeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, refuseNonMember(db, actor)
	}
	if locked.Version != locked.HomeVersion {
		// The statement waited for another write. It read the locked row after that write and the
		// membership before it. With the lock held, a second statement reads both in one state.
		return LockHomeAsMember(db, actor)
	}
	return &locked, nil
}

// refuseNonMember returns CodeUnauthenticated for a revoked session, on which the phone signs out.
func refuseNonMember(db *gorm.DB, actor Actor) error {
	if actor.SessionID == uuid.Nil {
		return NewNotMemberError(actor.HomeID)
	}
	var sessionCount int64
	if err := db.Model(&Session{}).Where("id = ?", actor.SessionID).Count(&sessionCount).Error; err != nil {
		return fmt.Errorf("find session %s: %w", actor.SessionID, err)
	}
	if sessionCount == 0 {
		return NewSessionEndedError()
	}
	return NewNotMemberError(actor.HomeID)
}

// RequireSession refuses if the session of actor has expired or was revoked.
func (m *Membership) RequireSession(actor Actor, now time.Time) error {
	if actor.SessionID != uuid.Nil && (m.SessionExpiresAt == nil || !now.Before(*m.SessionExpiresAt)) {
		return NewSessionEndedError()
	}
	return nil
}

// LoadCurrentMembership returns the membership of an authenticated user who has not left the home.
func LoadCurrentMembership(db *gorm.DB, homeID, userID uuid.UUID) (*Membership, error) {
	membership, err := LoadMembership(db, Actor{HomeID: homeID, UserID: userID})
	if err != nil {
		return nil, err
	}
	if membership.HasLeft {
		return nil, NewNotMemberError(homeID)
	}
	return membership, nil
}

// NewSessionEndedError is the answer for a genuine token whose session no longer exists.
func NewSessionEndedError() error {
	return domain.NewError(domain.CodeUnauthenticated, "the session is expired or revoked")
}

// NewNotMemberError is also the answer for a home that does not exist, so that ids cannot be probed.
func NewNotMemberError(homeID uuid.UUID) error {
	return domain.NewError(domain.CodeNotMember, "the caller is not a current member of home %s", homeID)
}
