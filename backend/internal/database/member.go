package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/domain"
)

// The roles of a member.
const (
	RoleAdmin  = "admin"
	RoleMember = "member"
)

// Member is a current or former member of a home.
type Member struct {
	HomeID      uuid.UUID  `json:"-" gorm:"primaryKey"`
	UserID      uuid.UUID  `json:"userId" gorm:"primaryKey"`
	Version     int64      `json:"-"`
	DisplayName string     `json:"displayName"`
	AvatarRef   *uuid.UUID `json:"avatarRef"`
	Role        string     `json:"role"`
	JoinedAt    time.Time  `json:"joinedAt"`
	RejoinedAt  *time.Time `json:"rejoinedAt"`
	LeftAt      *time.Time `json:"leftAt"`
}

// NewMember returns a current member with the profile of user.
func NewMember(user *User, role string, joinedAt time.Time) *Member {
	return &Member{UserID: user.ID, DisplayName: user.DisplayName, AvatarRef: user.AvatarRef, Role: role, JoinedAt: joinedAt}
}

// GetID implements Row.
func (m *Member) GetID() uuid.UUID { return m.UserID }

// GetVersion implements Row.
func (m *Member) GetVersion() int64 { return m.Version }

// Stamp implements Row.
func (m *Member) Stamp(homeID uuid.UUID, version int64) { m.HomeID, m.Version = homeID, version }

// AppendTo implements Row.
func (m *Member) AppendTo(changes *ChangeSet) { changes.Members = append(changes.Members, m) }

// Members is a home's current and former members in join order.
type Members []*Member

// Find returns the member with userID, or nil.
func (members Members) Find(userID uuid.UUID) *Member {
	for _, member := range members {
		if member.UserID == userID {
			return member
		}
	}
	return nil
}

// FilterCurrent returns the members who have not left.
func (members Members) FilterCurrent() Members {
	var current Members
	for _, member := range members {
		if member.LeftAt == nil {
			current = append(current, member)
		}
	}
	return current
}

// HasOtherAdmin reports whether a current member other than userID is an admin.
func (members Members) HasOtherAdmin(userID uuid.UUID) bool {
	for _, member := range members.FilterCurrent() {
		if member.Role == RoleAdmin && member.UserID != userID {
			return true
		}
	}
	return false
}

// RequireOtherAdmin refuses to let userID give up the admin role unless another member has it.
func (members Members) RequireOtherAdmin(userID uuid.UUID) error {
	if !members.HasOtherAdmin(userID) {
		return domain.NewError(domain.CodeLastAdmin, "user %s is the only admin of the home", userID)
	}
	return nil
}

// GetNextJoinTime returns now, or a later instant if that is needed to come last in join order.
func (members Members) GetNextJoinTime(now time.Time) time.Time {
	if len(members) == 0 || now.After(members[len(members)-1].JoinedAt) {
		return now
	}
	return members[len(members)-1].JoinedAt.Add(time.Millisecond)
}

// Require returns the current or former member with userID, or an error for the input field that named them.
func (members Members) Require(field string, userID uuid.UUID) (*Member, error) {
	member := members.Find(userID)
	if member == nil {
		return nil, domain.NewFieldError(field, "%s names user %s, who has never been a member of the home", field, userID)
	}
	return member, nil
}

// ListMembers returns the current and former members of a home.
func ListMembers(db *gorm.DB, homeID uuid.UUID) (Members, error) {
	var members Members
	if err := db.Where("home_id = ?", homeID).Order("joined_at, user_id").Find(&members).Error; err != nil {
		return nil, fmt.Errorf("list the members of home %s: %w", homeID, err)
	}
	return members, nil
}
