package spreadsheet

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/access"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/splitwise"
)

// MaxFileBytes is the size limit of an imported file.
const MaxFileBytes = 5 << 20

const insertBatchSize = 2000

// ImportRequest is a file with the admin's choices.
type ImportRequest struct {
	Content []byte
	// MemberIDs has one comma-separated entry for each member column, or is nil to match by name.
	MemberIDs *string
	DateOrder splitwise.DateOrder
}

// PreviewImport reports what Import would do.
func (s *Service) PreviewImport(ctx context.Context, actor changefeed.Actor, request ImportRequest) (*api.ImportReport, error) {
	db := s.DB.WithContext(ctx)
	home, export, err := parseAsAdmin(db, actor, request)
	if err != nil {
		return nil, err
	}
	plan, err := planImport(db, home, export, request.MemberIDs, database.Creation{})
	if err != nil {
		return nil, err
	}
	return &plan.report, nil
}

// Import adds the rows that were not imported before, in one transaction.
func (s *Service) Import(ctx context.Context, actor changefeed.Actor, request ImportRequest) (*api.ImportReport, error) {
	home, export, err := parseAsAdmin(s.DB.WithContext(ctx), actor, request)
	if err != nil {
		return nil, err
	}
	// The fingerprints make a retry harmless, and unlike a recorded key they still yield a report.
	actor.IdempotencyKey = nil
	var report *api.ImportReport
	_, err = s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		if err := tx.RequireAdmin(); err != nil {
			return err
		}
		if tx.Home.Currency != home.Currency {
			return domain.NewError(domain.CodeConflict, "the currency changed to %s while the file was read", tx.Home.Currency)
		}
		plan, err := planImport(tx.DB, tx.Home, export, request.MemberIDs, tx.NewCreation())
		if err != nil {
			return err
		}
		report = &plan.report
		return storePlan(tx, plan)
	})
	return report, err
}

// parseAsAdmin reads the file without holding the home's lock.
func parseAsAdmin(db *gorm.DB, actor changefeed.Actor, request ImportRequest) (*database.Home, *splitwise.Export, error) {
	home, membership, err := loadHomeAsMember(db, actor.HomeID, actor.UserID)
	if err != nil {
		return nil, nil, err
	}
	if membership.Role != database.RoleAdmin {
		return nil, nil, access.NewNotAdminError(home.ID, actor.UserID)
	}
	export, err := splitwise.Parse(request.Content, home.Currency, request.DateOrder)
	return home, export, err
}

func storePlan(tx *changefeed.Tx, plan *importPlan) error {
	if len(plan.importedRows) == 0 {
		return nil
	}
	if err := insertFormerMembers(tx, plan); err != nil {
		return err
	}
	if err := tx.DB.CreateInBatches(plan.importedRows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("record %d imported rows: %w", len(plan.importedRows), err)
	}
	if err := changefeed.Insert(tx, plan.expenses...); err != nil {
		return err
	}
	return changefeed.Insert(tx, plan.settlements...)
}

// insertFormerMembers gives each unmapped column that has amounts an account that nobody can sign in to.
func insertFormerMembers(tx *changefeed.Tx, plan *importPlan) error {
	members := plan.members
	for _, column := range plan.columns {
		if !column.hasAmounts || members.Find(column.userID) != nil {
			continue
		}
		user := &database.User{ID: column.userID, CreatedAt: tx.Now, TrialStartedAt: tx.Now}
		if err := tx.DB.Create(user).Error; err != nil {
			return fmt.Errorf("create the account of imported member %s: %w", user.ID, err)
		}
		member := database.NewMember(user, database.RoleMember, members.GetNextJoinTime(tx.Now))
		member.DisplayName, member.LeftAt = column.name, &tx.Now
		if err := changefeed.Insert(tx, member); err != nil {
			return err
		}
		members = append(members, member)
	}
	return nil
}
