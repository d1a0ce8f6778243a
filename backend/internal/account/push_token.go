package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/database"
)

// SetPushToken stores a device token on a session and takes it from any other, so that a phone
// never shows the notifications of its previous user.
func (s *Service) SetPushToken(ctx context.Context, sessionID uuid.UUID, input api.PushTokenInput) error {
	err := s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		// Two sessions that register one token at once would both find it free.
		if err := db.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", input.Token).Error; err != nil {
			return err
		}
		if err := database.ClearPushToken(db, input.Token); err != nil {
			return err
		}
		return db.Model(&database.Session{ID: sessionID}).
			Updates(map[string]any{"push_token": input.Token, "push_platform": string(input.Platform)}).Error
	})
	if err != nil {
		return fmt.Errorf("store the push token of session %s: %w", sessionID, err)
	}
	return nil
}
