package database

import "github.com/google/uuid"

// ImportedRow marks a spreadsheet row as imported into a home.
type ImportedRow struct {
	HomeID      uuid.UUID `gorm:"primaryKey"`
	Fingerprint uuid.UUID `gorm:"primaryKey"`
}
