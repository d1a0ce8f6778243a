package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/mailcode"
)

// StartEmailLink mails a code to an address that a user adds. Whether another account has the
// address is revealed only to someone who can read its mail.
func (s *Service) StartEmailLink(ctx context.Context, userID uuid.UUID, input api.EmailInput, clientIP string) error {
	email, err := domain.NormalizeEmail("email", input.Email)
	if err != nil {
		return err
	}
	user, err := s.GetProfile(ctx, userID)
	if err != nil {
		return err
	}
	if err := requireNoEmail(user); err != nil {
		return err
	}
	return s.Codes.SendCode(ctx, mailcode.Request{
		Subject: getLinkSubject(userID, email), Action: "add this address to your account", Email: email, ClientIP: clientIP, UserID: &userID,
	})
}

// VerifyEmailLink consumes the code and stores the address, which can then be used to sign in.
func (s *Service) VerifyEmailLink(ctx context.Context, userID uuid.UUID, input api.EmailCodeInput) (*database.User, error) {
	email, err := domain.NormalizeEmail("email", input.Email)
	if err != nil {
		return nil, err
	}
	if _, err := s.Codes.ConsumeCode(ctx, getLinkSubject(userID, email), input.Code); err != nil {
		return nil, err
	}
	err = s.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, user *database.User) error {
		if err := requireNoEmail(user); err != nil {
			return err
		}
		return batch.DB.Model(user).Update("email", email).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil, &domain.Error{Code: domain.CodeEmailInUse, Field: "email", Message: "email belongs to another account"}
	}
	if err != nil {
		return nil, err
	}
	return s.GetProfile(ctx, userID)
}

// requireNoEmail keeps whoever holds an unlocked phone from replacing the owner's address.
func requireNoEmail(user *database.User) error {
	if user.Email != nil {
		return domain.NewError(domain.CodeConflict, "user %s already has an email address", user.ID)
	}
	return nil
}

func getLinkSubject(userID uuid.UUID, email string) string {
	return "link " + userID.String() + " " + email
}
