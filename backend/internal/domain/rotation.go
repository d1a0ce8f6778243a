package domain

import (
	"slices"

	"github.com/google/uuid"
)

// Absence is a range of dates, both inclusive, on which a member is absent.
type Absence struct {
	UserID    uuid.UUID
	StartDate Date
	EndDate   Date
}

// FindAvailableIndex returns the index of the first member of rotation who is not absent on date,
// searching from startIndex and wrapping around. If everyone is absent, it returns startIndex
// modulo the length. It returns 0 for an empty rotation.
func FindAvailableIndex(rotation []uuid.UUID, startIndex int, date Date, absences []Absence) int {
	if len(rotation) == 0 {
		return 0
	}
	for offset := range rotation {
		index := (startIndex + offset) % len(rotation)
		if !isAbsent(rotation[index], date, absences) {
			return index
		}
	}
	return startIndex % len(rotation)
}

// isAbsent reports whether one of absences covers userID on date.
func isAbsent(userID uuid.UUID, date Date, absences []Absence) bool {
	return slices.ContainsFunc(absences, func(absence Absence) bool {
		return absence.UserID == userID && absence.StartDate <= date && date <= absence.EndDate
	})
}

// RemoveFromRotation returns rotation without userID, and the new rotation index. The assignee
// keeps the turn; if userID is the assignee, the next member in order takes it.
func RemoveFromRotation(rotation []uuid.UUID, rotationIndex int, userID uuid.UUID) ([]uuid.UUID, int) {
	removedIndex := slices.Index(rotation, userID)
	if removedIndex < 0 {
		return rotation, rotationIndex
	}
	remaining := slices.Delete(slices.Clone(rotation), removedIndex, removedIndex+1)
	if removedIndex < rotationIndex {
		rotationIndex--
	}
	if rotationIndex >= len(remaining) {
		rotationIndex = 0
	}
	return remaining, rotationIndex
}
