package lifecycle

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/account"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/media"
	"hallway/backend/internal/realtime"
)

// AccountDeleter implements account deletion.
type AccountDeleter struct {
	Feed     *changefeed.Feed
	Hub      *realtime.Hub
	Logger   *slog.Logger
	Accounts *account.Service
	Media    *media.Service
}

// DeleteAccount erases the personal data of a user and ends their memberships, whatever their
// balances. Their amounts stay, under a member without a name.
func (d *AccountDeleter) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	var sessionIDs []uuid.UUID
	var identities []database.AppleIdentity
	err := d.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, user *database.User) error {
		homes, err := batch.LockHomesOfUser(userID)
		if err != nil {
			return err
		}
		for _, tx := range homes {
			if err := eraseFromHome(tx, userID); err != nil {
				return err
			}
		}
		if err := batch.DB.Raw("DELETE FROM sessions WHERE user_id = ? RETURNING id", userID).Scan(&sessionIDs).Error; err != nil {
			return fmt.Errorf("delete the sessions of user %s: %w", userID, err)
		}
		if err := batch.DB.Clauses(clause.Returning{}).Delete(&identities, "user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete the Apple identities of user %s: %w", userID, err)
		}
		return eraseUser(batch, user)
	})
	if err != nil {
		return err
	}

	d.Hub.CloseSessions(sessionIDs...)
	if err := d.Media.DeleteUserPhotos(ctx, userID); err != nil {
		d.Logger.Error("delete the photos of a deleted account; the cleanup job will retry", "userId", userID, "error", err)
	}
	d.Accounts.RevokeAppleIdentities(ctx, identities)
	return nil
}

// eraseFromHome restamps what it blanks, so that the other phones drop their copies too.
func eraseFromHome(tx *changefeed.Tx, userID uuid.UUID) error {
	if err := eraseAnnouncements(tx, userID); err != nil {
		return err
	}
	if err := media.DetachUserPhotos(tx, userID); err != nil {
		return err
	}
	members, err := tx.ListMembers()
	if err != nil {
		return err
	}
	member := members.Find(userID)
	member.DisplayName, member.AvatarRef = "", nil
	if member.LeftAt != nil {
		return tx.Update(member)
	}
	return endMembership(tx, members, member)
}

func eraseAnnouncements(tx *changefeed.Tx, userID uuid.UUID) error {
	var posts []*database.Announcement
	if err := tx.Scope().Find(&posts, "author_id = ?", userID).Error; err != nil {
		return fmt.Errorf("list the announcements of user %s: %w", userID, err)
	}
	for _, post := range posts {
		post.Body, post.Pinned = "", false
		post.MarkDeleted(tx.Now, userID)
		if err := tx.Update(post); err != nil {
			return err
		}
	}
	return nil
}

// eraseUser keeps only the id. Deleting the entitlements lets a new account restore the subscription.
func eraseUser(batch *changefeed.Batch, user *database.User) error {
	if err := batch.DB.Delete(&database.Entitlement{}, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete the entitlements of user %s: %w", user.ID, err)
	}
	if err := batch.DB.Delete(&database.VerificationCode{}, "user_id = ? OR email = ?", user.ID, user.Email).Error; err != nil {
		return fmt.Errorf("delete the codes of user %s: %w", user.ID, err)
	}
	user.DisplayName, user.Email, user.AvatarRef, user.DeletedAt = "", nil, nil, &batch.Now
	if err := batch.DB.Save(user).Error; err != nil {
		return fmt.Errorf("erase user %s: %w", user.ID, err)
	}
	return nil
}
