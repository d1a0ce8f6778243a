package expense

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// CreateSettlement records a payment between two members.
func (s *Service) CreateSettlement(ctx context.Context, actor changefeed.Actor, input api.SettlementInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		if err := tx.RequireOwnerOrAdmin(input.FromUserID, input.ToUserID); err != nil {
			return err
		}
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		return InsertSettlement(tx, members, input)
	})
}

// DeleteSettlement takes a settlement out of the balances.
func (s *Service) DeleteSettlement(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.Settlement](ctx, s.Feed, actor, id)
}

// RestoreSettlement undoes a delete.
func (s *Service) RestoreSettlement(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore[database.Settlement](ctx, s.Feed, actor, id, nil)
}

// InsertSettlement validates and stores a settlement. The caller decides who may record it.
func InsertSettlement(tx *changefeed.Tx, members database.Members, input api.SettlementInput) error {
	if _, err := members.Require("fromUserId", input.FromUserID); err != nil {
		return err
	}
	if _, err := members.Require("toUserId", input.ToUserID); err != nil {
		return err
	}
	if input.FromUserID == input.ToUserID {
		return domain.NewFieldError("toUserId", "toUserId must differ from fromUserId %s", input.FromUserID)
	}
	return changefeed.Insert(tx, &database.Settlement{
		LedgerRecord: database.NewLedgerRecord(input.ID),
		Creation:     tx.NewCreation(),
		FromUserID:   input.FromUserID,
		ToUserID:     input.ToUserID,
		AmountMinor:  input.AmountMinor,
		At:           domain.CapInstant(input.At, tx.Now),
	})
}
