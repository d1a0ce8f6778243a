package database

import (
	"time"

	"github.com/google/uuid"
)

// The plan types of a home.
const (
	PlanHousemate = "housemate"
	PlanWholeHome = "wholeHome"
)

// Home is a household.
type Home struct {
	ID    uuid.UUID `json:"id"`
	Epoch uuid.UUID `json:"-"`
	// Version counts the changes of the whole home; RowVersion is the last change of this row.
	Version         int64         `json:"-"`
	RowVersion      int64         `json:"-"`
	Name            string        `json:"name"`
	Currency        string        `json:"currency"`
	TimeZone        string        `json:"timeZone"`
	PlanType        string        `json:"planType"`
	CoveredByUserID *uuid.UUID    `json:"coveredByUserId"`
	InviteCode      string        `json:"inviteCode"`
	DefaultSplit    []SplitWeight `json:"defaultSplit" gorm:"serializer:json"`
	CreatedAt       time.Time     `json:"createdAt"`
}

// SplitWeight is one member's weight in a home's default split.
type SplitWeight struct {
	UserID uuid.UUID `json:"userId"`
	Weight int       `json:"weight"`
}

// Stamp implements Row.
func (h *Home) Stamp(_ uuid.UUID, version int64) { h.RowVersion = version }

// AppendTo implements Row.
func (h *Home) AppendTo(changes *ChangeSet) { changes.Home = h }

// EndCoverage returns the home to the Housemate plan.
func (h *Home) EndCoverage() { h.PlanType, h.CoveredByUserID = PlanHousemate, nil }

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
	LeftAt      *time.Time `json:"leftAt"`
}

// NewMember returns a current member with the profile of user.
func NewMember(user *User, role string, joinedAt time.Time) *Member {
	return &Member{UserID: user.ID, DisplayName: user.DisplayName, AvatarRef: user.AvatarRef, Role: role, JoinedAt: joinedAt}
}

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

// GetNextJoinTime returns now, or a later instant if that is needed to come last in join order.
func (members Members) GetNextJoinTime(now time.Time) time.Time {
	if len(members) == 0 || now.After(members[len(members)-1].JoinedAt) {
		return now
	}
	return members[len(members)-1].JoinedAt.Add(time.Millisecond)
}
