package expense

import (
	"fmt"
	"slices"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// RemoveFormerMembers re-splits or pauses each series that involves one of members who has left.
func RemoveFormerMembers(tx *changefeed.Tx, members database.Members) error {
	var liveSeries []*database.ExpenseSeries
	if err := tx.Scope().Find(&liveSeries, "deleted_at IS NULL").Error; err != nil {
		return fmt.Errorf("list the series of home %s: %w", tx.Home.ID, err)
	}
	for _, series := range liveSeries {
		if !involvesFormerMember(members, series.Cost) {
			continue
		}
		dropFormerMembers(members, series)
		if err := tx.Update(series); err != nil {
			return err
		}
	}
	return nil
}

// dropFormerMembers divides an equal series among the participants who remain, and pauses a
// series that still involves a former member.
func dropFormerMembers(members database.Members, series *database.ExpenseSeries) {
	if series.SplitMode == database.SplitEqual {
		if shares := computeEqualShares(members.FilterCurrent(), series.Cost); len(shares) > 0 {
			series.Shares = shares
		}
	}
	if involvesFormerMember(members, series.Cost) {
		series.Status = database.SeriesPaused
	}
}

func involvesFormerMember(members database.Members, cost database.Cost) bool {
	current := members.FilterCurrent()
	return current.Find(cost.PayerID) == nil ||
		slices.ContainsFunc(cost.Shares, func(share domain.Share) bool { return current.Find(share.UserID) == nil })
}
