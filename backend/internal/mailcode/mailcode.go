// Package mailcode mails 6-digit codes and checks them, for sign-in, added addresses and student verification.
package mailcode

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	codeCount       = 1_000_000
)

// Mailer sends a plain-text mail.
type Mailer interface {
	Send(ctx context.Context, to, subject, text string) error
}

// Service issues and consumes codes.
type Service struct {
	DB      *gorm.DB
	Clock   domain.Clock
	Mailer  Mailer
	Limiter *ratelimit.Limiter
	Limits  ratelimit.Limits
	// Secret keys the hashes, since a plain hash of six digits is reversed at once.
	Secret []byte
}

// Request describes a code to mail.
type Request struct {
	// Subject says what the code proves, such as "sign-in ana@example.com". A new code for a
	// subject replaces the previous one.
	Subject string
	// Action completes the mail's sentence "Enter this code in Hallway to ...".
	Action   string
	Email    string
	ClientIP string
	// UserID is the signed-in user who asks, if any.
	UserID *uuid.UUID
}

// SendCode mails a new code. The mail limits also bound the total number of guesses. A mail that
// fails keeps the previous code, and counts only against the IP address.
func (s *Service) SendCode(ctx context.Context, request Request) error {
	ipCounter := ratelimit.Counter{Name: "mails per IP address per hour", Subject: request.ClientIP, Limit: s.Limits.MailsPerIPPerHour, Window: time.Hour}
	subjectCounters := s.listSubjectCounters(request)
	if err := s.Limiter.Consume(ctx, append([]ratelimit.Counter{ipCounter}, subjectCounters...)...); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return fmt.Errorf("generate a code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	text := fmt.Sprintf("Enter this code in Hallway to %s:\n\n%s\n\n"+
		"It works for 10 minutes. If you didn't ask for it, you can ignore this email.\n", request.Action, code)
	if err := s.Mailer.Send(ctx, request.Email, code+" is your Hallway code", text); err != nil {
		return errors.Join(domain.WrapUnavailable("the mail server did not accept the mail", err), s.Limiter.Refund(ctx, subjectCounters...))
	}
	return s.storeCode(ctx, request, code)
}

// ConsumeCode checks a typed code and returns the address that it was mailed to. A code works once.
func (s *Service) ConsumeCode(ctx context.Context, subject, typedCode string) (string, error) {
	db := s.DB.WithContext(ctx)
	refusal := domain.NewError(domain.CodeInvalidCode, "code is wrong, expired or past its %d attempts", maxAttemptCount)
	refusal.Field = "code"

	// Counting the attempt first, in one statement, keeps parallel guesses within the limit.
	var stored database.VerificationCode
	counted := db.Model(&stored).Clauses(clause.Returning{}).
		Where("subject_hash = ? AND attempt_count < ? AND expires_at > ?", s.hashText(subject), maxAttemptCount, s.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if counted.Error != nil {
		return "", fmt.Errorf("count a code attempt: %w", counted.Error)
	}
	if !hmac.Equal(stored.CodeHash, s.hashText(subject+" "+domain.NormalizeCode(typedCode))) {
		return "", refusal
	}

	deleted := db.Where("subject_hash = ? AND code_hash = ?", stored.SubjectHash, stored.CodeHash).
		Delete(&database.VerificationCode{})
	if deleted.Error != nil {
		return "", fmt.Errorf("delete a used code: %w", deleted.Error)
	}
	if deleted.RowsAffected == 0 {
		return "", refusal
	}
	return stored.Email, nil
}

// DeleteExpired removes the codes that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(&database.VerificationCode{}).Error
}

func (s *Service) storeCode(ctx context.Context, request Request, code string) error {
	err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&database.VerificationCode{
		SubjectHash: s.hashText(request.Subject),
		UserID:      request.UserID,
		Email:       request.Email,
		CodeHash:    s.hashText(request.Subject + " " + code),
		ExpiresAt:   s.Clock.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("store a code: %w", err)
	}
	return nil
}

// listSubjectCounters returns the counters of the address and, if one is signed in, of the user.
func (s *Service) listSubjectCounters(request Request) []ratelimit.Counter {
	subjects := []string{request.Email}
	if request.UserID != nil {
		subjects = append(subjects, request.UserID.String())
	}
	var counters []ratelimit.Counter
	for _, subject := range subjects {
		counters = append(counters,
			ratelimit.Counter{Name: "mails per hour", Subject: subject, Limit: s.Limits.MailsPerSubjectPerHour, Window: time.Hour},
			ratelimit.Counter{Name: "mails per day", Subject: subject, Limit: s.Limits.MailsPerSubjectPerDay, Window: 24 * time.Hour})
	}
	return counters
}

func (s *Service) hashText(text string) []byte {
	hash := hmac.New(sha256.New, s.Secret)
	hash.Write([]byte(text))
	return hash.Sum(nil)
}
