package home

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/ratelimit"
)

const maxMembersPerHome = 100

// Join adds the user to the home that has the typed invite code.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, typedCode, clientIP string) (*database.Home, error) {
	code := domain.NormalizeCode(typedCode)
	homeID, err := s.findHomeID(ctx, code, userID, clientIP)
	if err != nil {
		return nil, err
	}
	return s.addUserToHome(ctx, userID, homeID, func(batch *changefeed.Batch, user *database.User) (*database.Home, error) {
		tx, err := batch.LockHome(homeID)
		if err != nil && !domain.HasCode(err, domain.CodeNotMember) {
			return nil, err
		}
		// The home may have been deleted, or its code replaced, while this waited for the lock.
		if err != nil || tx.Home.InviteCode != code {
			return nil, newCodeNotFoundError()
		}
		if err := addMember(tx, user); err != nil {
			return nil, err
		}
		return tx.Home, addToDefaultSplit(tx, user.ID)
	})
}

// findHomeID looks up an invite code, and counts a wrong one against the user and the IP address.
func (s *Service) findHomeID(ctx context.Context, code string, userID uuid.UUID, clientIP string) (uuid.UUID, error) {
	counters := []ratelimit.Counter{
		{Name: "wrong invite codes per user per hour", Subject: userID.String(), Limit: s.Limits.WrongInvitesPerUserPerHour, Window: time.Hour},
		{Name: "wrong invite codes per IP address per hour", Subject: clientIP, Limit: s.Limits.WrongInvitesPerIPPerHour, Window: time.Hour},
	}
	if err := s.Limiter.Consume(ctx, counters...); err != nil {
		return uuid.Nil, err
	}
	var home database.Home
	err := s.DB.WithContext(ctx).Select("id").Take(&home, "invite_code = ?", code).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, newCodeNotFoundError()
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find a home by invite code: %w", err)
	}
	return home.ID, s.Limiter.Refund(ctx, counters...)
}

// addMember reactivates a former member, who keeps their position in join order, or adds a new one.
func addMember(tx *changefeed.Tx, user *database.User) error {
	members, err := tx.ListMembers()
	if err != nil {
		return err
	}
	if len(members.FilterCurrent()) >= maxMembersPerHome {
		return domain.NewError(domain.CodeHomeFull, "a home may have at most %d members", maxMembersPerHome)
	}
	if former := members.Find(user.ID); former != nil {
		member := database.NewMember(user, database.RoleMember, former.JoinedAt)
		member.RejoinedAt = new(tx.Now)
		return tx.Update(member)
	}
	return changefeed.Insert(tx, database.NewMember(user, database.RoleMember, members.GetNextJoinTime(tx.Now)))
}

func newCodeNotFoundError() error {
	return domain.NewError(domain.CodeInviteCodeNotFound, "no home has this invite code")
}
