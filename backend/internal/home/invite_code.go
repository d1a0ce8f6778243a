package home

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// RegenerateInviteCode replaces the code, so that the old one stops working.
func (s *Service) RegenerateInviteCode(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.AnyAdmin, ReplaceInviteCode)
}

// ReplaceInviteCode gives a locked home a new code.
func ReplaceInviteCode(tx *changefeed.Tx) error {
	code, err := generateUnusedInviteCode(tx.DB)
	if err != nil {
		return err
	}
	tx.Home.InviteCode = code
	return tx.Update(tx.Home)
}

func generateUnusedInviteCode(db *gorm.DB) (string, error) {
	for {
		code := domain.GenerateInviteCode()
		var homeCount int64
		if err := db.Model(&database.Home{}).Where("invite_code = ?", code).Count(&homeCount).Error; err != nil {
			return "", fmt.Errorf("check a new invite code: %w", err)
		}
		if homeCount == 0 {
			return code, nil
		}
	}
}
