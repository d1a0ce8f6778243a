// Package home holds creating, joining and administering a home.
package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/ratelimit"
)

const maxHomesPerUser = 50

// Service implements the home routes.
type Service struct {
	DB      *gorm.DB
	Feed    *changefeed.Feed
	Limiter *ratelimit.Limiter
	Limits  ratelimit.Limits
}

// List returns the current homes of a user in join order.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]database.Home, error) {
	return listHomes(s.DB.WithContext(ctx), userID)
}

// Create makes a home with the user as its admin. A retry returns the home that it already made.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input api.HomeInput) (*database.Home, error) {
	if err := domain.ValidateCurrency("currency", input.Currency); err != nil {
		return nil, err
	}
	if err := domain.ValidateTimeZone("timeZone", input.TimeZone); err != nil {
		return nil, err
	}
	return s.addUserToHome(ctx, userID, input.ID, func(batch *changefeed.Batch, user *database.User) (*database.Home, error) {
		inviteCode, err := generateUnusedInviteCode(batch.DB)
		if err != nil {
			return nil, err
		}
		tx, err := batch.InsertHome(&database.Home{
			ID:           input.ID,
			Name:         input.Name,
			Currency:     input.Currency,
			TimeZone:     input.TimeZone,
			PlanType:     database.PlanHousemate,
			InviteCode:   inviteCode,
			DefaultSplit: []database.SplitWeight{},
			CreatedAt:    batch.Now,
		})
		if err != nil {
			return nil, err
		}
		return tx.Home, changefeed.Insert(tx, database.NewMember(user, database.RoleAdmin, tx.Now))
	})
}

// addUserToHome returns the home if the user is already in it. Otherwise it checks the user's limit
// and runs addUser.
func (s *Service) addUserToHome(
	ctx context.Context, userID, homeID uuid.UUID, addUser func(*changefeed.Batch, *database.User) (*database.Home, error),
) (*database.Home, error) {
	var result *database.Home
	err := s.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, user *database.User) error {
		homes, err := listHomes(batch.DB, userID)
		if err != nil {
			return err
		}
		for _, home := range homes {
			if home.ID == homeID {
				result = &home
				return nil
			}
		}
		if len(homes) >= maxHomesPerUser {
			return domain.NewError(domain.CodeTooManyHomes, "a user may have at most %d homes", maxHomesPerUser)
		}
		result, err = addUser(batch, user)
		return err
	})
	return result, err
}

func listHomes(db *gorm.DB, userID uuid.UUID) ([]database.Home, error) {
	homes := []database.Home{}
	err := db.Joins("JOIN members ON members.home_id = homes.id").
		Where("members.user_id = ? AND members.left_at IS NULL", userID).
		Order("members.joined_at, homes.id").Find(&homes).Error
	if err != nil {
		return nil, fmt.Errorf("list the homes of user %s: %w", userID, err)
	}
	return homes, nil
}
