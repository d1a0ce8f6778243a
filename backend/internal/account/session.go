package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const (
	// sessionIdleTimeout is how long an unused session lasts. The expiry is kept in the session's
	// row, not in the token, so that use can extend it.
	sessionIdleTimeout = 365 * 24 * time.Hour
	// sessionExtensionInterval keeps extending a session from costing a write on every request.
	sessionExtensionInterval = 24 * time.Hour
)

// Authenticate returns the session that token stands for, and extends it.
func (s *Service) Authenticate(ctx context.Context, token string) (*database.Session, error) {
	session, err := s.ParseToken(token)
	if err != nil {
		return nil, err
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	err = db.Raw("SELECT expires_at FROM sessions WHERE id = ? AND expires_at > ?", session.ID, now).Row().Scan(&session.ExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, database.NewSessionEndedError()
	}
	if err != nil {
		return nil, fmt.Errorf("load session %s: %w", session.ID, err)
	}
	if session.ExpiresAt.Sub(now) < sessionIdleTimeout-sessionExtensionInterval {
		if err := db.Model(session).Update("expires_at", now.Add(sessionIdleTimeout)).Error; err != nil {
			return nil, fmt.Errorf("extend session %s: %w", session.ID, err)
		}
	}
	return session, nil
}

// SignOut revokes a session, with its push token and sockets.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&database.Session{ID: sessionID}).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	s.Hub.CloseSessions(sessionID)
	return nil
}

// DeleteExpiredSessions removes the sessions that have been idle for too long.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(&database.Session{}).Error
}

func (s *Service) openSession(ctx context.Context, user *database.User) (*api.Session, error) {
	now := s.Clock.Now()
	session := database.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: now.Add(sessionIdleTimeout)}
	// The user's lock refuses an account that is being deleted, whose sessions would miss this one.
	insertSession := func(batch *changefeed.Batch, _ *database.User) error { return batch.DB.Create(&session).Error }
	if err := s.Feed.WriteAsUser(ctx, user.ID, insertSession); err != nil {
		return nil, fmt.Errorf("create a session for user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SessionSecret)
	if err != nil {
		return nil, fmt.Errorf("sign the token of session %s: %w", session.ID, err)
	}
	return &api.Session{Token: token, User: *user}, nil
}

// ParseToken returns the ids in a genuine token. The caller must check that the session still exists.
func (s *Service) ParseToken(token string) (*database.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.SessionSecret, nil }
	_, tokenErr := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	sessionID, sessionErr := uuid.Parse(claims.ID)
	userID, userErr := uuid.Parse(claims.Subject)
	if errors.Join(tokenErr, sessionErr, userErr) != nil {
		return nil, domain.NewError(domain.CodeUnauthenticated, "the bearer token is missing or invalid")
	}
	return &database.Session{ID: sessionID, UserID: userID}, nil
}
