package expense

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// maxCopiesPerSave bounds the copies that a mistyped year creates. The job has no such limit.
const maxCopiesPerSave = 120

// UpdateSeries changes the future copies of a repeating expense.
func (s *Service) UpdateSeries(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.ExpenseSeriesPatch) (*database.ChangeSet, error) {
	return changefeed.Edit(ctx, s.Feed, actor, id, func(tx *changefeed.Tx, series *database.ExpenseSeries) error {
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		err = applyCostPatch(members, &series.Cost, costPatch{
			title: patch.Title, amountMinor: patch.AmountMinor, payerID: patch.PayerID,
			category: patch.Category, splitMode: patch.SplitMode, shares: patch.Shares,
		})
		if err != nil {
			return err
		}
		previousRunOn, previousRule := series.NextRunOn, series.RepeatRule
		domain.ApplyField(&series.NextRunOn, patch.NextRunOn)
		domain.ApplyField(&series.RepeatRule, patch.RepeatRule)
		// A weekly series drifts from its anchor day, so a new rule starts from the next date.
		if series.NextRunOn != previousRunOn || series.RepeatRule != previousRule {
			series.AnchorDay = series.NextRunOn.Day()
		}
		copies, err := scheduleSavedSeries(tx, members, series)
		if err != nil {
			return err
		}
		return changefeed.Insert(tx, copies...)
	})
}

// DeleteSeries stops an expense from repeating, and keeps its copies.
func (s *Service) DeleteSeries(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.ExpenseSeries](ctx, s.Feed, actor, id)
}

// RestoreSeries undoes a delete, allowing for the members who have left since.
func (s *Service) RestoreSeries(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore(ctx, s.Feed, actor, id, func(tx *changefeed.Tx, series *database.ExpenseSeries) error {
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		dropFormerMembers(members, series)
		return nil
	})
}

// startSeries stores a series with its due copies, unless repeatRule is empty or none. It links
// expense as the copy for its own date; the caller stores expense afterwards.
func startSeries(tx *changefeed.Tx, members database.Members, expense *database.Expense, repeatRule string) error {
	if repeatRule == "" || domain.RepeatRule(repeatRule) == domain.RepeatNone {
		return nil
	}
	series := &database.ExpenseSeries{
		Record:     database.Record{ID: expense.ID},
		Creation:   tx.NewCreation(),
		Cost:       expense.Cost,
		RepeatRule: repeatRule,
		AnchorDay:  expense.Date.Day(),
	}
	series.NextRunOn = series.GetRecurrence().GetNextOccurrence(expense.Date)
	if series.NextRunOn.Time().Year() > domain.MaxYear {
		return domain.NewFieldError("repeatRule", "repeatRule %s from date %s has no further occurrence by the year %d",
			repeatRule, expense.Date, domain.MaxYear)
	}
	copies, err := scheduleSavedSeries(tx, members, series)
	if err != nil {
		return err
	}
	expense.SeriesID, expense.ScheduledOn = &series.ID, new(expense.Date)
	if err := changefeed.Insert(tx, series); err != nil {
		return err
	}
	return changefeed.Insert(tx, copies...)
}

// scheduleSavedSeries sets the status of a series that a member saves, and returns its due copies.
func scheduleSavedSeries(tx *changefeed.Tx, members database.Members, series *database.ExpenseSeries) ([]*database.Expense, error) {
	if involvesFormerMember(members, series.Cost) {
		series.Status = database.SeriesPaused
		return nil, nil
	}
	series.Status = database.SeriesActive
	today, err := domain.GetToday(tx.Now, tx.Home.TimeZone)
	if err != nil {
		return nil, err
	}
	copies, err := advanceSeries(tx, series, today)
	if len(copies) > maxCopiesPerSave {
		return nil, domain.NewError(domain.CodeTooManyCopies, "the series would create %d past copies; the limit is %d",
			len(copies), maxCopiesPerSave)
	}
	return copies, err
}
