// Package student grants Student access to the owner of a university address.
package student

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/mailcode"
	"hallway/backend/internal/university"
)

const accessMonthCount = 12

// Service implements the student routes.
type Service struct {
	Feed         *changefeed.Feed
	Codes        *mailcode.Service
	Universities *university.Directory
}

// StartVerification mails a code if the address is at a listed university. Whether another account
// has the address is revealed only to someone who can read its mail.
func (s *Service) StartVerification(ctx context.Context, userID uuid.UUID, typedEmail, clientIP string) error {
	email, err := domain.NormalizeEmail("email", typedEmail)
	if err != nil {
		return err
	}
	if emailDomain := domain.GetEmailDomain(email); !s.Universities.ContainsDomain(emailDomain) {
		return &domain.Error{Code: domain.CodeUniversityNotListed, Field: "email", Message: "domain " + emailDomain + " is not on the university list"}
	}
	return s.Codes.SendCode(ctx, mailcode.Request{
		Subject: getCodeSubject(userID), Action: "get Student access", Email: email, ClientIP: clientIP, UserID: &userID,
	})
}

// CompleteVerification consumes the code and grants Student access for 12 months from now.
func (s *Service) CompleteVerification(ctx context.Context, userID uuid.UUID, typedCode string) error {
	email, err := s.Codes.ConsumeCode(ctx, getCodeSubject(userID), typedCode)
	if err != nil {
		return err
	}
	return s.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, _ *database.User) error {
		// Universities reassign addresses, so one whose access has expired may change accounts.
		isSaved, err := database.SaveEntitlement(batch.DB, &database.Entitlement{
			Source:          database.SourceStudent,
			ExternalID:      removeSubaddress(email),
			UserID:          userID,
			Kind:            database.KindStudent,
			ExpiresAt:       batch.Now.AddDate(0, accessMonthCount, 0),
			PeriodStartedAt: batch.Now,
			VerifiedAt:      batch.Now,
		}, batch.Now)
		if err != nil {
			return err
		}
		if !isSaved {
			return domain.NewError(domain.CodeEmailInUse, "the university address belongs to another account")
		}
		return batch.RequireSyncForUser(userID)
	})
}

// removeSubaddress drops a "+tag", with which one mailbox could verify any number of accounts.
func removeSubaddress(email string) string {
	mailbox, _, hasTag := strings.Cut(email, "+")
	if !hasTag {
		return email
	}
	return mailbox + "@" + domain.GetEmailDomain(email)
}

func getCodeSubject(userID uuid.UUID) string {
	return "student " + userID.String()
}
