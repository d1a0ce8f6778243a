package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// GetProfile returns a user.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (*database.User, error) {
	return database.LoadUser(s.DB.WithContext(ctx), userID)
}

// UpdateProfile changes the name or avatar, here and in every home that shows the user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, patch api.ProfilePatch) (*database.User, error) {
	var updated *database.User
	err := s.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, user *database.User) error {
		domain.ApplyField(&user.DisplayName, patch.DisplayName)
		domain.ApplyNullableField(&user.AvatarRef, patch.AvatarRef)
		if err := database.RequireAvatar(batch.DB, userID, user.AvatarRef); err != nil {
			return err
		}
		if err := batch.DB.Select("display_name", "avatar_ref").Updates(user).Error; err != nil {
			return fmt.Errorf("update user %s: %w", userID, err)
		}
		updated = user
		return copyProfileToHomes(batch, user)
	})
	return updated, err
}

func copyProfileToHomes(batch *changefeed.Batch, user *database.User) error {
	homes, err := batch.LockHomesOfUser(user.ID)
	if err != nil {
		return err
	}
	for _, tx := range homes {
		var member database.Member
		if err := tx.Scope().Take(&member, "user_id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("load member %s of home %s: %w", user.ID, tx.Home.ID, err)
		}
		member.DisplayName, member.AvatarRef = user.DisplayName, user.AvatarRef
		if err := tx.Update(&member); err != nil {
			return err
		}
	}
	return nil
}
