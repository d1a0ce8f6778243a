package changefeed

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/realtime"
)

// rowLockStrength excludes other writers without blocking foreign key checks.
const rowLockStrength = "NO KEY UPDATE"

// Batch is one database transaction over one or more homes. To rule out deadlocks, a user is
// locked before any home, and homes are locked in ascending id order.
type Batch struct {
	DB    *gorm.DB
	Now   time.Time
	homes []*Tx
}

// LockHome locks a home until the batch ends, so that its versions commit in order.
func (b *Batch) LockHome(homeID uuid.UUID) (*Tx, error) {
	var home database.Home
	err := b.DB.Clauses(clause.Locking{Strength: rowLockStrength}).Take(&home, "id = ?", homeID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, database.NewNotMemberError(homeID)
	}
	if err != nil {
		return nil, fmt.Errorf("lock home %s: %w", homeID, err)
	}
	return b.openHome(&home), nil
}

// LockHomesOfUser locks every home of which the user is or was a member.
func (b *Batch) LockHomesOfUser(userID uuid.UUID) ([]*Tx, error) {
	var homes []*database.Home
	err := b.DB.Clauses(clause.Locking{Strength: rowLockStrength}).
		Where("id IN (SELECT home_id FROM members WHERE user_id = ?)", userID).
		Order("id").Find(&homes).Error
	if err != nil {
		return nil, fmt.Errorf("lock the homes of user %s: %w", userID, err)
	}
	txs := make([]*Tx, len(homes))
	for index, home := range homes {
		txs[index] = b.openHome(home)
	}
	return txs, nil
}

// RequireSyncForUser locks the homes of a user whose entitlements changed, and makes their phones
// sync. The batch must not have locked any home before.
func (b *Batch) RequireSyncForUser(userID uuid.UUID) error {
	homes, err := b.LockHomesOfUser(userID)
	for _, tx := range homes {
		tx.RequireSync()
	}
	return err
}

// InsertHome stores a new home as its own first change.
func (b *Batch) InsertHome(home *database.Home) (*Tx, error) {
	home.Epoch = uuid.New()
	tx := b.openHome(home)
	return tx, Insert(tx, home)
}

func (b *Batch) openHome(home *database.Home) *Tx {
	tx := &Tx{
		DB: b.DB, Now: b.Now, Home: home,
		changes:        database.NewVersionNotice(home.Epoch, home.Version),
		unrecordedRows: map[rowKey]encodedRow{},
	}
	b.homes = append(b.homes, tx)
	return tx
}

func (b *Batch) lockUser(userID uuid.UUID) (*database.User, error) {
	var user database.User
	err := b.DB.Clauses(clause.Locking{Strength: rowLockStrength}).
		Take(&user, "id = ? AND deleted_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, domain.NewError(domain.CodeUnauthenticated, "user %s is deleted", userID)
	}
	if err != nil {
		return nil, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return &user, nil
}

// recordHomes stores the version of each home that the batch wrote to, and returns what to publish.
func (b *Batch) recordHomes() ([]realtime.Publication, error) {
	var publications []realtime.Publication
	for _, tx := range b.homes {
		hasChanged := tx.changes.ToVersion > tx.changes.FromVersion
		if !hasChanged && tx.idempotencyKey == nil {
			continue
		}
		memberIDs, err := tx.recordChanges(tx.idempotencyKey)
		if err != nil {
			return nil, err
		}
		if !hasChanged {
			continue
		}
		if tx.requiresSync {
			*tx.changes = *database.NewVersionNotice(tx.Home.Epoch, tx.changes.ToVersion)
		}
		publications = append(publications, realtime.Publication{HomeID: tx.Home.ID, Changes: tx.changes, MemberIDs: memberIDs})
	}
	return publications, nil
}
