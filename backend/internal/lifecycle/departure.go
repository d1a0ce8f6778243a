package lifecycle

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/calendarfeed"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/chore"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/expense"
	"hallway/backend/internal/home"
	"hallway/backend/internal/media"
)

// Leave records the closing settlements and ends the actor's membership, or does neither.
func (s *Service) Leave(ctx context.Context, actor changefeed.Actor, settlements []api.SettlementInput) error {
	_, err := s.Feed.Write(ctx, actor, changefeed.AnyMember, func(tx *changefeed.Tx) error {
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		if len(members.FilterCurrent()) > 1 {
			if err := closeBalance(tx, members, settlements); err != nil {
				return err
			}
			if err := members.RequireOtherAdmin(tx.UserID); err != nil {
				return err
			}
		}
		return endMembership(tx, members, members.Find(tx.UserID))
	})
	if domain.HasCode(err, domain.CodeBalanceNotZero) {
		// The refusal rolled back any due copies that it counted, and the phone needs them to settle.
		return errors.Join(err, s.Feed.WriteAsSystem(ctx, actor.HomeID, expense.InsertDueCopies))
	}
	return err
}

// RemoveMember ends another member's membership, and replaces the invite code that they know.
func (s *Service) RemoveMember(ctx context.Context, actor changefeed.Actor, userID uuid.UUID) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.AnyAdmin, func(tx *changefeed.Tx) error {
		if userID == tx.UserID {
			return domain.NewFieldError("userId", "userId %s is the caller, who must use the leave route", userID)
		}
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		member := members.Find(userID)
		if member == nil {
			return domain.NewError(domain.CodeNotFound, "user %s is not a member of home %s", userID, tx.Home.ID)
		}
		if member.LeftAt == nil {
			if err := endMembership(tx, members, member); err != nil {
				return err
			}
		}
		return home.ReplaceInviteCode(tx)
	})
}

// endMembership ends the membership of member, a current one of members, whatever their balance,
// and stores member with any changes that the caller made to it. If member is the only admin, the
// longest-standing member becomes one. If nobody else remains, it deletes the home, after which
// the caller must not write to tx.
func endMembership(tx *changefeed.Tx, members database.Members, member *database.Member) error {
	member.LeftAt = &tx.Now
	remaining := members.FilterCurrent()
	if len(remaining) == 0 {
		return tx.DeleteHome()
	}
	if err := tx.Update(member); err != nil {
		return err
	}
	if !members.HasOtherAdmin(member.UserID) {
		remaining[0].Role = database.RoleAdmin
		if err := tx.Update(remaining[0]); err != nil {
			return err
		}
	}
	if err := chore.RemoveMember(tx, member.UserID); err != nil {
		return err
	}
	// Copies that fell due before the departure keep the member's share, however late the job is.
	if err := expense.InsertDueCopies(tx); err != nil {
		return err
	}
	if err := expense.RemoveFormerMembers(tx, members); err != nil {
		return err
	}
	if err := media.CancelPendingPhotos(tx, member.UserID); err != nil {
		return err
	}
	if err := calendarfeed.RevokeFeed(tx.DB, tx.Home.ID, member.UserID); err != nil {
		return err
	}
	return removeFromSettings(tx, member.UserID)
}

// closeBalance records settlements and refuses unless the writing member's net is zero afterwards.
func closeBalance(tx *changefeed.Tx, members database.Members, settlements []api.SettlementInput) error {
	for _, settlement := range settlements {
		if settlement.FromUserID != tx.UserID && settlement.ToUserID != tx.UserID {
			return domain.NewFieldError("settlements", "settlement %s does not involve the caller", settlement.ID)
		}
		if err := expense.InsertSettlement(tx, members, settlement); err != nil {
			return err
		}
	}
	if err := expense.InsertDueCopies(tx); err != nil {
		return err
	}
	nets, err := expense.LoadNetBalances(tx)
	if err != nil {
		return err
	}
	if netMinor := nets[tx.UserID]; netMinor != 0 {
		return domain.NewError(domain.CodeBalanceNotZero, "user %s has a net of %d minor units", tx.UserID, netMinor)
	}
	return nil
}

// removeFromSettings drops a user from the default split and ends the coverage that they pay for.
func removeFromSettings(tx *changefeed.Tx, userID uuid.UUID) error {
	weightCount := len(tx.Home.DefaultSplit)
	tx.Home.DefaultSplit = slices.DeleteFunc(tx.Home.DefaultSplit, func(weight database.SplitWeight) bool {
		return weight.UserID == userID
	})
	isPayer := tx.Home.IsCoveredBy(userID)
	if isPayer {
		tx.Home.EndCoverage()
		tx.RequireSync()
	}
	if !isPayer && len(tx.Home.DefaultSplit) == weightCount {
		return nil
	}
	return tx.Update(tx.Home)
}
