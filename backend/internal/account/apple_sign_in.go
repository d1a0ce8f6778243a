package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/appleid"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/ratelimit"
)

const nonceLifetime = 10 * time.Minute

// AppleClient is the server side of Sign in with Apple.
type AppleClient interface {
	VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (appleid.Identity, error)
	ExchangeCode(ctx context.Context, authorizationCode string) (refreshToken string, err error)
	RevokeToken(ctx context.Context, refreshToken string) error
}

// CreateAppleNonce returns a nonce for one sign-in.
func (s *Service) CreateAppleNonce(ctx context.Context, clientIP string) (string, error) {
	if err := s.requireApple(); err != nil {
		return "", err
	}
	// An address may start as many Apple sign-ins as email sign-ins.
	counter := ratelimit.Counter{Name: "Apple sign-ins per IP address per hour", Subject: clientIP, Limit: s.Limits.MailsPerIPPerHour, Window: time.Hour}
	if err := s.Limiter.Consume(ctx, counter); err != nil {
		return "", err
	}
	issued := database.AppleNonce{Nonce: rand.Text(), ExpiresAt: s.Clock.Now().Add(nonceLifetime)}
	if err := s.DB.WithContext(ctx).Create(&issued).Error; err != nil {
		return "", fmt.Errorf("store a nonce: %w", err)
	}
	return issued.Nonce, nil
}

// SignInWithApple verifies an identity token, consumes its nonce and opens a session.
func (s *Service) SignInWithApple(ctx context.Context, input api.AppleSignInInput) (*api.Session, error) {
	if err := s.requireApple(); err != nil {
		return nil, err
	}
	identity, err := s.Apple.VerifyIdentityToken(ctx, input.IdentityToken, input.Nonce)
	if err != nil {
		return nil, err
	}
	if err := s.consumeNonce(ctx, input.Nonce); err != nil {
		return nil, err
	}
	user, err := s.findOrLinkAppleUser(ctx, identity)
	if err != nil {
		return nil, err
	}
	if input.AuthorizationCode != "" {
		if err := s.storeRefreshToken(ctx, identity.Subject, input.AuthorizationCode); err != nil {
			s.Logger.Warn("store Apple's refresh token; the next sign-in will retry", "userId", user.ID, "error", err)
		}
	}
	if user.DisplayName == "" && input.DisplayName != "" {
		if user, err = s.UpdateProfile(ctx, user.ID, api.ProfilePatch{DisplayName: &input.DisplayName}); err != nil {
			return nil, err
		}
	}
	return s.openSession(ctx, user)
}

// RevokeAppleIdentities ends the authorizations of a deleted account. A failure is only logged,
// since the deletion has happened.
func (s *Service) RevokeAppleIdentities(ctx context.Context, identities []database.AppleIdentity) {
	for _, identity := range identities {
		if s.Apple == nil || identity.RefreshToken == nil {
			continue
		}
		if err := s.Apple.RevokeToken(ctx, *identity.RefreshToken); err != nil {
			s.Logger.Warn("revoke Apple's refresh token", "userId", identity.UserID, "error", err)
		}
	}
}

// DeleteExpiredNonces removes the nonces that can no longer be used.
func (s *Service) DeleteExpiredNonces(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(&database.AppleNonce{}).Error
}

func (s *Service) requireApple() error {
	if s.Apple == nil {
		return domain.NewError(domain.CodeUnavailable, "Sign in with Apple is not configured on this server")
	}
	return nil
}

func (s *Service) consumeNonce(ctx context.Context, nonce string) error {
	deleted := s.DB.WithContext(ctx).Where("nonce = ? AND expires_at > ?", nonce, s.Clock.Now()).Delete(&database.AppleNonce{})
	if deleted.Error != nil {
		return fmt.Errorf("consume a nonce: %w", deleted.Error)
	}
	if deleted.RowsAffected == 0 {
		return domain.NewError(domain.CodeInvalidIdentityToken, "nonce is unknown, expired or already used")
	}
	return nil
}

// findOrLinkAppleUser returns the account of a known subject. A new subject is linked to the
// account that has its address, or to a new account.
func (s *Service) findOrLinkAppleUser(ctx context.Context, identity appleid.Identity) (*database.User, error) {
	user := &database.User{}
	err := s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		// A new subject has no row to lock, and two first sign-ins must create one account.
		if err := db.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", identity.Subject).Error; err != nil {
			return err
		}
		found := db.Find(user, "id = (SELECT user_id FROM apple_identities WHERE subject = ?)", identity.Subject)
		if found.Error != nil || found.RowsAffected > 0 {
			return found.Error
		}
		var email *string
		if normalized, err := domain.NormalizeEmail("email", identity.Email); err == nil {
			email = &normalized
		}
		if user, err = s.findOrCreateUser(db, email); err != nil {
			return err
		}
		return db.Create(&database.AppleIdentity{Subject: identity.Subject, UserID: user.ID}).Error
	})
	if err != nil {
		return nil, fmt.Errorf("find or link an Apple identity: %w", err)
	}
	return user, nil
}

func (s *Service) storeRefreshToken(ctx context.Context, subject, authorizationCode string) error {
	refreshToken, err := s.Apple.ExchangeCode(ctx, authorizationCode)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&database.AppleIdentity{Subject: subject}).Update("refresh_token", refreshToken).Error
}
