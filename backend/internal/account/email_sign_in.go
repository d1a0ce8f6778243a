package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/api"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/mailcode"
)

// StartEmailSignIn mails a code, whether or not the address has an account.
func (s *Service) StartEmailSignIn(ctx context.Context, input api.EmailInput, clientIP string) error {
	email, err := domain.NormalizeEmail("email", input.Email)
	if err != nil {
		return err
	}
	return s.Codes.SendCode(ctx, mailcode.Request{
		Subject: getSignInSubject(email), Action: "sign in", Email: email, ClientIP: clientIP,
	})
}

// VerifyEmailSignIn consumes the code and opens a session.
func (s *Service) VerifyEmailSignIn(ctx context.Context, input api.EmailCodeInput) (*api.Session, error) {
	email, err := domain.NormalizeEmail("email", input.Email)
	if err != nil {
		return nil, err
	}
	if _, err := s.Codes.ConsumeCode(ctx, getSignInSubject(email), input.Code); err != nil {
		return nil, err
	}
	user, err := s.findOrCreateUser(s.DB.WithContext(ctx), &email)
	if err != nil {
		return nil, err
	}
	return s.openSession(ctx, user)
}

// findOrCreateUser returns the account with a verified address. Without one, or if there is no such
// account, it creates an account and starts its trial.
func (s *Service) findOrCreateUser(db *gorm.DB, email *string) (*database.User, error) {
	now := s.Clock.Now()
	user := database.User{ID: uuid.New(), Email: email, CreatedAt: now, TrialStartedAt: now}
	// The update changes nothing; it makes RETURNING yield the existing row.
	keepExisting := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"deleted_at"})}
	if err := db.Clauses(keepExisting, clause.Returning{}).Create(&user).Error; err != nil {
		return nil, fmt.Errorf("find or create a user: %w", err)
	}
	return &user, nil
}

func getSignInSubject(email string) string {
	return "sign-in " + email
}
