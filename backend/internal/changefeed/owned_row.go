package changefeed

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
)

// ownedPointer lets the functions below name a model type T and use the methods of *T.
type ownedPointer[T any] interface {
	*T
	database.OwnedRow
}

// Edit lets the owner or an admin apply a change to a row and stores it. A delete wins over an
// edit, so a deleted row stays as it is.
func Edit[T any, P ownedPointer[T]](
	ctx context.Context, feed *Feed, actor Actor, id uuid.UUID, apply func(*Tx, P) error,
) (*database.ChangeSet, error) {
	return feed.Write(ctx, actor, FullAccess, func(tx *Tx) error {
		row, err := findOwnedRow[T, P](tx, id)
		if err != nil || row.IsDeleted() {
			return err
		}
		if err := apply(tx, row); err != nil {
			return err
		}
		return tx.Update(row)
	})
}

// Delete turns a row into a tombstone.
func Delete[T any, P ownedPointer[T]](ctx context.Context, feed *Feed, actor Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return feed.Write(ctx, actor, AnyMember, func(tx *Tx) error {
		found, err := Find[T](tx, id)
		if err != nil {
			return err
		}
		row := P(found)
		if err := tx.RequireDeletePermission(row.GetOwnerID()); err != nil || row.IsDeleted() {
			return err
		}
		row.MarkDeleted(tx.Now, tx.UserID)
		return tx.Update(row)
	})
}

// Restore undoes a delete. If prepare is not nil, it runs first and may adjust the row or refuse.
func Restore[T any, P ownedPointer[T]](
	ctx context.Context, feed *Feed, actor Actor, id uuid.UUID, prepare func(*Tx, P) error,
) (*database.ChangeSet, error) {
	return feed.Write(ctx, actor, FullAccess, func(tx *Tx) error {
		row, err := findOwnedRow[T, P](tx, id)
		if err != nil || !row.IsDeleted() {
			return err
		}
		if prepare != nil {
			if err := prepare(tx, row); err != nil {
				return err
			}
		}
		row.MarkRestored()
		return tx.Update(row)
	})
}

func findOwnedRow[T any, P ownedPointer[T]](tx *Tx, id uuid.UUID) (P, error) {
	row, err := Find[T](tx, id)
	if err != nil {
		return nil, err
	}
	return row, tx.RequireOwnerOrAdmin(P(row).GetOwnerID())
}
