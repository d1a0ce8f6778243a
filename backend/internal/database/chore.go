package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/domain"
)

// The statuses of a chore.
const (
	ChorePending   = "pending"
	ChoreCompleted = "completed"
)

// Chore is a one-time or repeating task.
type Chore struct {
	Record
	Creation
	Title          string           `json:"title"`
	Notes          string           `json:"notes"`
	Difficulty     int              `json:"difficulty"`
	DueAt          domain.WallClock `json:"dueAt"`
	AnchorDay      int              `json:"anchorDay"`
	RepeatRule     string           `json:"repeatRule"`
	RepeatInterval int              `json:"repeatInterval"`
	AssigneeID     *uuid.UUID       `json:"assigneeId"`
	Rotation       []uuid.UUID      `json:"rotation" gorm:"serializer:json"`
	RotationIndex  int              `json:"rotationIndex"`
	PhotoRequired  bool             `json:"photoRequired"`
	Status         string           `json:"status"`
}

// IsRepeating reports whether completing the chore moves it to another date.
func (c *Chore) IsRepeating() bool { return domain.RepeatRule(c.RepeatRule) != domain.RepeatNone }

// IsAssignedTo reports whether the current occurrence of the chore is the turn of userID.
func (c *Chore) IsAssignedTo(userID uuid.UUID) bool {
	return c.AssigneeID != nil && *c.AssigneeID == userID
}

// GetRecurrence returns the schedule of the chore.
func (c *Chore) GetRecurrence() domain.Recurrence {
	return domain.Recurrence{Rule: domain.RepeatRule(c.RepeatRule), Interval: c.RepeatInterval, AnchorDay: c.AnchorDay}
}

// Advance moves a repeating chore to its next occurrence and passes the turn on.
func (c *Chore) Advance(absences []domain.Absence) {
	c.DueAt = c.DueAt.WithDate(c.GetRecurrence().GetNextOccurrence(c.DueAt.Date()))
	c.AssignTurn(c.RotationIndex+1, absences)
}

// AssignTurn assigns the chore to the first member of its rotation, from startIndex on, who is not
// absent on the due date. Without a rotation it changes nothing.
func (c *Chore) AssignTurn(startIndex int, absences []domain.Absence) {
	if len(c.Rotation) > 0 {
		c.RotationIndex = domain.FindAvailableIndex(c.Rotation, startIndex, c.DueAt.Date(), absences)
		c.AssigneeID = new(c.Rotation[c.RotationIndex])
	}
}

// AppendTo implements Row.
func (c *Chore) AppendTo(changes *ChangeSet) { changes.Chores = append(changes.Chores, c) }

// ChoreCompletion is one member completing one occurrence of a chore.
type ChoreCompletion struct {
	Record
	ChoreID      uuid.UUID        `json:"choreId"`
	DueAt        domain.WallClock `json:"dueAt"`
	DoneBy       uuid.UUID        `json:"doneBy"`
	DoneAt       time.Time        `json:"doneAt"`
	Difficulty   int              `json:"difficulty"`
	AssigneeID   *uuid.UUID       `json:"assigneeId"`
	Advanced     bool             `json:"advanced"`
	PhotoRef     *uuid.UUID       `json:"photoRef"`
	PhotoPending bool             `json:"photoPending"`
}

// GetOwnerID implements OwnedRow.
func (c *ChoreCompletion) GetOwnerID() uuid.UUID { return c.DoneBy }

// AppendTo implements Row.
func (c *ChoreCompletion) AppendTo(changes *ChangeSet) {
	changes.ChoreCompletions = append(changes.ChoreCompletions, c)
}

// Absence is a range of dates, both ends included, in which a member is away.
type Absence struct {
	Record
	Creation
	UserID    uuid.UUID   `json:"userId"`
	StartDate domain.Date `json:"startDate"`
	EndDate   domain.Date `json:"endDate"`
}

// GetOwnerID implements OwnedRow. An absence belongs to the absent member, whoever entered it.
func (a *Absence) GetOwnerID() uuid.UUID { return a.UserID }

// AppendTo implements Row.
func (a *Absence) AppendTo(changes *ChangeSet) { changes.Absences = append(changes.Absences, a) }

// ListAbsences returns the absences of a home that are not deleted.
func ListAbsences(db *gorm.DB, homeID uuid.UUID) ([]domain.Absence, error) {
	var absences []domain.Absence
	err := db.Model(&Absence{}).Select("user_id, start_date, end_date").
		Where("home_id = ? AND deleted_at IS NULL", homeID).Scan(&absences).Error
	if err != nil {
		return nil, fmt.Errorf("list the absences of home %s: %w", homeID, err)
	}
	return absences, nil
}
