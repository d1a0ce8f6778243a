// Package expense holds the rules of expenses, repeating expenses and settlements.
package expense

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Service implements the expense routes and the job that copies repeating expenses.
type Service struct {
	DB    *gorm.DB
	Clock domain.Clock
	Feed  *changefeed.Feed
}

// Create adds an expense, and its series if it repeats.
func (s *Service) Create(ctx context.Context, actor changefeed.Actor, input api.ExpenseInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		expense := &database.Expense{
			LedgerRecord: database.NewLedgerRecord(input.ID),
			Creation:     tx.NewCreation(),
			Cost: database.Cost{
				Title:       input.Title,
				AmountMinor: input.AmountMinor,
				PayerID:     input.PayerID,
				Category:    input.Category,
				SplitMode:   input.SplitMode,
				Shares:      input.Shares,
			},
			Date:       input.Date,
			ReceiptRef: input.ReceiptRef,
		}
		expense.SetReceiptPending(input.ReceiptPending, tx.UserID)
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		if err := validateCost(members, expense.Cost); err != nil {
			return err
		}
		if err := database.RequireHomePhoto(tx.DB, tx.Home.ID, expense.ReceiptRef); err != nil {
			return err
		}
		if err := startSeries(tx, members, expense, input.RepeatRule); err != nil {
			return err
		}
		return changefeed.Insert(tx, expense)
	})
}

// Update edits one expense, and never the series or the other copies that it belongs with.
func (s *Service) Update(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.ExpensePatch) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		expense, err := changefeed.Find[database.Expense](tx, id)
		if err != nil {
			return err
		}
		if err := tx.RequireOwnerOrAdmin(expense.CreatedBy); err != nil {
			return err
		}
		if expense.IsDeleted() {
			if !patch.ReceiptRef.IsSpecified() || patch.ReceiptRef.IsNull() {
				return nil
			}
			// An upload may end after the delete, and a restore must bring its receipt back.
			patch = api.ExpensePatch{ReceiptRef: patch.ReceiptRef}
		}
		if err := applyPatch(tx, expense, patch); err != nil {
			return err
		}
		return tx.Update(expense)
	})
}

// Delete takes an expense out of the balances.
func (s *Service) Delete(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.Expense](ctx, s.Feed, actor, id)
}

// Restore undoes a delete.
func (s *Service) Restore(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore[database.Expense](ctx, s.Feed, actor, id, nil)
}

func applyPatch(tx *changefeed.Tx, expense *database.Expense, patch api.ExpensePatch) error {
	members, err := tx.ListMembers()
	if err != nil {
		return err
	}
	previousCost, previousDate := expense.Cost, expense.Date
	err = applyCostPatch(members, &expense.Cost, costPatch{
		title: patch.Title, amountMinor: patch.AmountMinor, payerID: patch.PayerID,
		category: patch.Category, splitMode: patch.SplitMode, shares: patch.Shares,
	})
	if err != nil {
		return err
	}
	if err := applyReceipt(tx, expense, patch); err != nil {
		return err
	}
	domain.ApplyField(&expense.Date, patch.Date)
	// A receipt is no edit, because the app attaches it in a write of its own after the upload.
	if expense.Date != previousDate || !reflect.DeepEqual(expense.Cost, previousCost) {
		expense.UpdatedBy, expense.UpdatedAt = &tx.UserID, &tx.Now
	}
	if patch.RepeatRule == nil || expense.SeriesID != nil {
		return nil
	}
	return startSeries(tx, members, expense, *patch.RepeatRule)
}

func applyReceipt(tx *changefeed.Tx, expense *database.Expense, patch api.ExpensePatch) error {
	if patch.ReceiptRef.IsSpecified() {
		domain.ApplyNullableField(&expense.ReceiptRef, patch.ReceiptRef)
		expense.SetReceiptPending(false, tx.UserID)
		if err := database.RequireHomePhoto(tx.DB, tx.Home.ID, expense.ReceiptRef); err != nil {
			return err
		}
	}
	if patch.ReceiptPending != nil {
		expense.SetReceiptPending(*patch.ReceiptPending, tx.UserID)
	}
	return nil
}
