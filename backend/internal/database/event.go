package database

import "hallway/backend/internal/domain"

// Event is a calendar entry.
type Event struct {
	Record
	Creation
	Title    string           `json:"title"`
	StartAt  domain.WallClock `json:"startAt"`
	EndAt    domain.WallClock `json:"endAt"`
	AllDay   bool             `json:"allDay"`
	Type     string           `json:"type"`
	Location string           `json:"location"`
	Notes    string           `json:"notes"`
}

// AppendTo implements Row.
func (e *Event) AppendTo(changes *ChangeSet) { changes.Events = append(changes.Events, e) }
