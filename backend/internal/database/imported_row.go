package database

import (
	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

// ImportedRow marks a spreadsheet row as imported into a home. It holds no name or description.
type ImportedRow struct {
	HomeID uuid.UUID `gorm:"primaryKey"`
	// Fingerprint is a hash of the row with the column names of its file.
	Fingerprint uuid.UUID `gorm:"primaryKey"`
	// MemberFingerprint is a hash of the row with the users that its columns were mapped to.
	MemberFingerprint uuid.UUID
	// Date, DescriptionHash and CostMinor identify a row that was edited after its import.
	Date            domain.Date
	DescriptionHash uuid.UUID
	CostMinor       int64
}
