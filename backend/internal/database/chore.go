package database

import (
	"time"

	"github.com/google/uuid"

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
