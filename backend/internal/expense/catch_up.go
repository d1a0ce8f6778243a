package expense

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// runningCondition matches the partial index on next_run_on, which a bound status would not use.
const runningCondition = "status = 'active' AND deleted_at IS NULL"

// maxConcurrentHomes shortens the run on the first of a month, and leaves most of the pool to requests.
const maxConcurrentHomes = 4

// scheduledHome is a home with the earliest next date among its running series.
type scheduledHome struct {
	HomeID    uuid.UUID
	TimeZone  string
	NextRunOn domain.Date
}

// CatchUpHomes creates the copies that are due in every home. A home that fails does not stop the others.
func (s *Service) CatchUpHomes(ctx context.Context) error {
	// No time zone is more than a day ahead of UTC.
	latestToday := domain.NewDate(s.Clock.Now()).AddDays(1)
	var homes []scheduledHome
	err := s.DB.WithContext(ctx).Model(&database.ExpenseSeries{}).
		Select("home_id, time_zone, min(next_run_on) AS next_run_on").
		Joins("JOIN homes ON homes.id = home_id").
		Where(runningCondition).Where("next_run_on <= ?", latestToday).
		Group("home_id, time_zone").Scan(&homes).Error
	if err != nil {
		return fmt.Errorf("list the homes with series due by %s: %w", latestToday, err)
	}
	failures := make([]error, len(homes))
	var group errgroup.Group
	group.SetLimit(maxConcurrentHomes)
	for index, home := range homes {
		group.Go(func() error {
			if err := s.catchUpHome(ctx, home); err != nil {
				failures[index] = fmt.Errorf("catch up home %s: %w", home.HomeID, err)
			}
			return ctx.Err()
		})
	}
	return errors.Join(group.Wait(), errors.Join(failures...))
}

func (s *Service) catchUpHome(ctx context.Context, home scheduledHome) error {
	today, err := domain.GetToday(s.Clock.Now(), home.TimeZone)
	if err != nil || today < home.NextRunOn {
		return err
	}
	err = s.Feed.WriteAsSystem(ctx, home.HomeID, InsertDueCopies)
	if domain.HasCode(err, domain.CodeNotMember) {
		// The home was deleted after it was listed.
		return nil
	}
	return err
}

// InsertDueCopies creates every copy that is due in a locked home. It reads the series under that
// lock, so concurrent runs create each copy once.
func InsertDueCopies(tx *changefeed.Tx) error {
	today, err := domain.GetToday(tx.Now, tx.Home.TimeZone)
	if err != nil {
		return err
	}
	var dueSeries []*database.ExpenseSeries
	if err := tx.Scope().Where(runningCondition).Find(&dueSeries, "next_run_on <= ?", today).Error; err != nil {
		return fmt.Errorf("list the series due by %s: %w", today, err)
	}
	for _, series := range dueSeries {
		copies, err := advanceSeries(tx, series, today)
		if err != nil {
			return err
		}
		if err := changefeed.Insert(tx, copies...); err != nil {
			return err
		}
		if err := tx.Update(series); err != nil {
			return err
		}
	}
	return nil
}

// advanceSeries moves NextRunOn past today and returns the copies for the dates that it passes,
// without storing either. A date that ever had a copy gets no second one, even if that was deleted.
func advanceSeries(tx *changefeed.Tx, series *database.ExpenseSeries, today domain.Date) ([]*database.Expense, error) {
	if today < series.NextRunOn {
		return nil, nil
	}
	var copiedDates []domain.Date
	err := tx.Scope().Model(&database.Expense{}).Where("series_id = ? AND scheduled_on >= ?", series.ID, series.NextRunOn).
		Pluck("scheduled_on", &copiedDates).Error
	if err != nil {
		return nil, fmt.Errorf("list the copied dates of series %s: %w", series.ID, err)
	}

	var copies []*database.Expense
	for series.NextRunOn <= today {
		if !slices.Contains(copiedDates, series.NextRunOn) {
			copies = append(copies, newCopy(tx, series))
		}
		nextRunOn := series.GetRecurrence().GetNextOccurrence(series.NextRunOn)
		if nextRunOn.Time().Year() > domain.MaxYear {
			series.DeletedAt = &tx.Now
			break
		}
		series.NextRunOn = nextRunOn
	}
	return copies, nil
}

func newCopy(tx *changefeed.Tx, series *database.ExpenseSeries) *database.Expense {
	return &database.Expense{
		LedgerRecord: database.NewLedgerRecord(uuid.New()),
		Creation:     database.Creation{CreatedBy: series.CreatedBy, CreatedAt: tx.Now},
		Cost:         series.Cost,
		Date:         series.NextRunOn,
		SeriesID:     &series.ID,
		ScheduledOn:  new(series.NextRunOn),
	}
}
