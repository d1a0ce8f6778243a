package changefeed

import "github.com/google/uuid"

// RequireSyncForUser locks the homes of a user whose entitlements changed, and makes their phones
// sync. The batch must not have locked any home before.
func (b *Batch) RequireSyncForUser(userID uuid.UUID) error {
	homes, err := b.LockHomesOfUser(userID)
	for _, tx := range homes {
		tx.RequireSync()
	}
	return err
}
