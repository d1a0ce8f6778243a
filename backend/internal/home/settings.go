package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Update changes the settings of a home.
func (s *Service) Update(ctx context.Context, actor changefeed.Actor, patch api.HomePatch) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.AnyAdmin, func(tx *changefeed.Tx) error {
		home := tx.Home
		if patch.Currency != nil && *patch.Currency != home.Currency {
			if err := checkCurrencyChange(tx, *patch.Currency); err != nil {
				return err
			}
			home.Currency = *patch.Currency
		}
		if patch.TimeZone != nil {
			if err := domain.ValidateTimeZone("timeZone", *patch.TimeZone); err != nil {
				return err
			}
			home.TimeZone = *patch.TimeZone
		}
		if patch.DefaultSplit != nil {
			if err := checkDefaultSplit(tx, *patch.DefaultSplit); err != nil {
				return err
			}
			home.DefaultSplit = *patch.DefaultSplit
		}
		domain.ApplyField(&home.Name, patch.Name)
		domain.ApplyField(&home.PlanType, patch.PlanType)
		if home.PlanType == database.PlanHousemate && home.CoveredByUserID != nil {
			home.EndCoverage()
			tx.RequireSync()
		}
		return tx.Update(home)
	})
}

// SetRole promotes or demotes a current member.
func (s *Service) SetRole(ctx context.Context, actor changefeed.Actor, userID uuid.UUID, role string) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.AnyAdmin, func(tx *changefeed.Tx) error {
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		member := members.FilterCurrent().Find(userID)
		if member == nil {
			return domain.NewError(domain.CodeNotFound, "user %s is not a current member of home %s", userID, tx.Home.ID)
		}
		if role != database.RoleAdmin {
			if err := members.RequireOtherAdmin(userID); err != nil {
				return err
			}
		}
		member.Role = role
		return tx.Update(member)
	})
}

// checkCurrencyChange counts deleted rows too, since they can be restored.
func checkCurrencyChange(tx *changefeed.Tx, currency string) error {
	if err := domain.ValidateCurrency("currency", currency); err != nil {
		return err
	}
	var hasAmounts bool
	err := tx.DB.Raw(`SELECT EXISTS (SELECT FROM expenses WHERE home_id = $1)
		OR EXISTS (SELECT FROM settlements WHERE home_id = $1)`, tx.Home.ID).Scan(&hasAmounts).Error
	if err != nil {
		return fmt.Errorf("look for amounts in home %s: %w", tx.Home.ID, err)
	}
	if hasAmounts {
		return domain.NewError(domain.CodeCurrencyLocked, "home %s has expenses or settlements in %s", tx.Home.ID, tx.Home.Currency)
	}
	return nil
}

func checkDefaultSplit(tx *changefeed.Tx, weights []database.SplitWeight) error {
	members, err := tx.ListMembers()
	if err != nil {
		return err
	}
	seen := map[uuid.UUID]bool{}
	for _, weight := range weights {
		if members.Find(weight.UserID) == nil || seen[weight.UserID] {
			return domain.NewFieldError("defaultSplit", "userId %s is repeated or is not a member", weight.UserID)
		}
		seen[weight.UserID] = true
	}
	return nil
}
