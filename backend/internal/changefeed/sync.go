package changefeed

import (
	"context"
	"database/sql"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
)

// maxRowsPerPage exceeds maxRowsPerVersion, so that every page holds at least one whole version.
const maxRowsPerPage = 2000

// Sync returns one page of the rows that changed after version since, read from one snapshot.
func (f *Feed) Sync(ctx context.Context, homeID, userID uuid.UUID, since int64) (*database.ChangeSet, error) {
	db := f.db.WithContext(ctx)
	// Most syncs find nothing new, which one statement outside a transaction can tell.
	if since > 0 {
		membership, err := database.LoadCurrentMembership(db, homeID, userID)
		if err != nil {
			return nil, err
		}
		if since >= membership.HomeVersion {
			return f.newPage(membership, since), nil
		}
	}

	var page *database.ChangeSet
	err := db.Transaction(func(snapshot *gorm.DB) error {
		membership, err := database.LoadCurrentMembership(snapshot, homeID, userID)
		if err != nil {
			return err
		}
		page = f.newPage(membership, since)
		if err := f.loadRows(snapshot, homeID, page); err != nil {
			return err
		}
		if membership.HomeRowVersion <= since || membership.HomeRowVersion > page.ToVersion {
			return nil
		}
		return snapshot.Take(&page.Home, "id = ?", homeID).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}
	return page, nil
}

func (f *Feed) newPage(membership *database.Membership, since int64) *database.ChangeSet {
	return &database.ChangeSet{
		Epoch:       membership.Epoch,
		FromVersion: min(since, membership.HomeVersion),
		ToVersion:   membership.HomeVersion,
		Access:      new(access.Compute(membership, f.clock.Now())),
	}
}

type changedTable struct {
	TableName   string
	RowCount    int
	LastVersion int64
}

// loadRows fills page from the tables that have changes, and ends it early if it is full.
func (f *Feed) loadRows(snapshot *gorm.DB, homeID uuid.UUID, page *database.ChangeSet) error {
	var tables []changedTable
	if err := snapshot.Raw(f.pageQuery, homeID, page.FromVersion).Scan(&tables).Error; err != nil {
		return fmt.Errorf("find the changed tables of home %s: %w", homeID, err)
	}
	rowCount, lastVersion := 0, int64(0)
	for _, table := range tables {
		rowCount += table.RowCount
		lastVersion = max(lastVersion, table.LastVersion)
	}
	if rowCount == maxRowsPerPage {
		// The limit may have cut lastVersion in two, so it starts the next page.
		page.ToVersion, page.HasMore = lastVersion-1, true
	}

	lists := page.GetListsByTable()
	for _, table := range tables {
		err := snapshot.Where("home_id = ? AND version > ? AND version <= ?", homeID, page.FromVersion, page.ToVersion).
			Find(lists[table.TableName]).Error
		if err != nil {
			return fmt.Errorf("load the changed %s of home %s: %w", table.TableName, homeID, err)
		}
	}
	return nil
}

// buildPageQuery returns a query that summarizes, by table, the oldest maxRowsPerPage rows of
// home $1 that changed after version $2. It reads only the (home_id, version) indexes.
func buildPageQuery() string {
	var selects []string
	for _, table := range slices.Sorted(maps.Keys(new(database.ChangeSet).GetListsByTable())) {
		selects = append(selects, fmt.Sprintf(
			"(SELECT '%[1]s' AS table_name, version FROM %[1]s WHERE home_id = $1 AND version > $2 ORDER BY version LIMIT %[2]d)",
			table, maxRowsPerPage))
	}
	return fmt.Sprintf(
		"SELECT table_name, count(*) AS row_count, max(version) AS last_version FROM (%s ORDER BY version LIMIT %d) oldest GROUP BY table_name",
		strings.Join(selects, " UNION ALL "), maxRowsPerPage)
}
