// Package calendarfeed serves each member's private iCalendar feed.
package calendarfeed

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/api"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// tokenPattern matches what rand.Text returns.
var tokenPattern = regexp.MustCompile(`^[A-Z2-7]+$`)

// Service implements the calendar feed routes.
type Service struct {
	DB        *gorm.DB
	Clock     domain.Clock
	PublicURL string
}

// Get returns the address of a member's feed, which is null if they have none.
func (s *Service) Get(ctx context.Context, homeID, userID uuid.UUID) (*api.CalendarFeed, error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.LoadCurrentMembership(db, homeID, userID); err != nil {
		return nil, err
	}
	feed := database.CalendarFeed{HomeID: homeID, UserID: userID}
	err := db.Take(&feed).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return &api.CalendarFeed{URL: nullable.NewNullNullable[string]()}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("load the calendar feed of user %s: %w", userID, err)
	}
	return s.describeFeed(feed), nil
}

// Create gives a member a feed with a new address.
func (s *Service) Create(ctx context.Context, homeID, userID uuid.UUID) (*api.CalendarFeed, error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.LoadCurrentMembership(db, homeID, userID); err != nil {
		return nil, err
	}
	feed := database.CalendarFeed{HomeID: homeID, UserID: userID, Token: rand.Text()}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&feed).Error; err != nil {
		return nil, fmt.Errorf("store the calendar feed of user %s: %w", userID, err)
	}
	return s.describeFeed(feed), nil
}

// Delete revokes a member's feed.
func (s *Service) Delete(ctx context.Context, homeID, userID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	if _, err := database.LoadCurrentMembership(db, homeID, userID); err != nil {
		return err
	}
	return RevokeFeed(db, homeID, userID)
}

// RevokeFeed deletes the feed of a member, if they have one.
func RevokeFeed(db *gorm.DB, homeID, userID uuid.UUID) error {
	if err := db.Delete(&database.CalendarFeed{HomeID: homeID, UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete the calendar feed of user %s: %w", userID, err)
	}
	return nil
}

// Render returns the iCalendar document that a token stands for.
func (s *Service) Render(ctx context.Context, token string) (string, error) {
	notFound := domain.NewError(domain.CodeNotFound, "no calendar feed has this token")
	if !tokenPattern.MatchString(token) {
		return "", notFound
	}
	db := s.DB.WithContext(ctx)
	var feed database.CalendarFeed
	err := db.Joins("JOIN members USING (home_id, user_id)").Take(&feed, "token = ? AND left_at IS NULL", token).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", notFound
	}
	if err != nil {
		return "", fmt.Errorf("find a calendar feed: %w", err)
	}
	return renderDocument(db, feed, s.Clock.Now())
}

func (s *Service) describeFeed(feed database.CalendarFeed) *api.CalendarFeed {
	return &api.CalendarFeed{URL: nullable.NewNullableWithValue(s.PublicURL + "/calendar-feeds/" + feed.Token + "/hallway.ics")}
}
