package changefeed

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// maxRowsPerVersion bounds a socket message, and lets every sync page end on a whole version.
const maxRowsPerVersion = 500

// Tx is a locked home inside a transaction. Synced rows are written only through Insert and
// Update, which stamp and publish them; DB is for reads and for tables that phones do not sync.
type Tx struct {
	DB   *gorm.DB
	Now  time.Time
	Home *database.Home
	// UserID is the writing member. It is set only by Feed.Write.
	UserID uuid.UUID

	isAdmin        bool
	hasFullAccess  bool
	idempotencyKey *string
	changes        *database.ChangeSet
	unrecordedRows map[rowKey]encodedRow
	rowCount       int
	requiresSync   bool
}

// Scope starts a query that is limited to the rows of the home.
func (tx *Tx) Scope() *gorm.DB {
	return tx.DB.Where("home_id = ?", tx.Home.ID)
}

// ListMembers returns the current and former members of the home.
func (tx *Tx) ListMembers() (database.Members, error) {
	return database.ListMembers(tx.DB, tx.Home.ID)
}

// NewCreation attributes a new row to the writing member.
func (tx *Tx) NewCreation() database.Creation {
	return database.Creation{CreatedBy: tx.UserID, CreatedAt: tx.Now}
}

// Find returns the row of the home with id, deleted or not.
func Find[T any](tx *Tx, id uuid.UUID) (*T, error) {
	var row T
	err := tx.Scope().Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, domain.NewError(domain.CodeNotFound, "home %s has no row with id %s", tx.Home.ID, id)
	}
	if err != nil {
		return nil, fmt.Errorf("find %T %s: %w", row, id, err)
	}
	return &row, nil
}

// Insert stores new rows. An id that exists in any home is a conflict, never an overwrite.
func Insert[R database.Row](tx *Tx, rows ...R) error {
	if len(rows) == 0 {
		return nil
	}
	for _, row := range rows {
		tx.stampRow(row)
	}
	err := tx.DB.CreateInBatches(rows, maxRowsPerVersion).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return domain.NewError(domain.CodeConflict, "id is already in use")
	}
	if err != nil {
		return fmt.Errorf("insert %T: %w", rows, err)
	}
	for _, row := range rows {
		if err := tx.encodeRow(row); err != nil {
			return err
		}
	}
	return nil
}

// Update stores every field of a row that was read in this transaction.
func (tx *Tx) Update(row database.Row) error {
	tx.stampRow(row)
	if err := tx.DB.Model(row).Select("*").Updates(row).Error; err != nil {
		return fmt.Errorf("update %T: %w", row, err)
	}
	return tx.encodeRow(row)
}

// RequireSync makes phones sync instead of receiving the rows. A change of access needs this,
// because only a sync response carries access.
func (tx *Tx) RequireSync() {
	tx.requiresSync = true
	tx.changes.ToVersion = max(tx.changes.ToVersion, tx.changes.FromVersion+1)
}

// DeleteHome deletes the home with all its rows, and closes its sockets.
func (tx *Tx) DeleteHome() error {
	tx.RequireSync()
	if err := tx.DB.Delete(tx.Home).Error; err != nil {
		return fmt.Errorf("delete home %s: %w", tx.Home.ID, err)
	}
	return nil
}

func (tx *Tx) stampRow(row database.Row) {
	tx.changes.ToVersion = tx.changes.FromVersion + 1 + int64(tx.rowCount/maxRowsPerVersion)
	row.Stamp(tx.Home.ID, tx.changes.ToVersion)
	tx.rowCount++
	if tx.rowCount > maxRowsPerVersion {
		tx.requiresSync = true
		return
	}
	row.AppendTo(tx.changes)
}
