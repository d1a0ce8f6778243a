package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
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

// LoadHome returns a home without checking who asks.
func LoadHome(db *gorm.DB, homeID uuid.UUID) (*Home, error) {
	var home Home
	if err := db.Take(&home, "id = ?", homeID).Error; err != nil {
		return nil, fmt.Errorf("load home %s: %w", homeID, err)
	}
	return &home, nil
}

// SplitWeight is one member's weight in a home's default split.
type SplitWeight struct {
	UserID uuid.UUID `json:"userId"`
	Weight int       `json:"weight"`
}

// GetID implements Row.
func (h *Home) GetID() uuid.UUID { return h.ID }

// GetVersion implements Row.
func (h *Home) GetVersion() int64 { return h.RowVersion }

// Stamp implements Row.
func (h *Home) Stamp(_ uuid.UUID, version int64) { h.RowVersion = version }

// AppendTo implements Row.
func (h *Home) AppendTo(changes *ChangeSet) { changes.Home = h }

// IsCoveredBy reports whether userID is the payer of the home's Whole Home coverage.
func (h *Home) IsCoveredBy(userID uuid.UUID) bool {
	return h.CoveredByUserID != nil && *h.CoveredByUserID == userID
}

// EndCoverage returns the home to the Housemate plan.
func (h *Home) EndCoverage() { h.PlanType, h.CoveredByUserID = PlanHousemate, nil }
