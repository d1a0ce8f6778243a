package spreadsheet

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/splitwise"
)

const (
	maxTitleLength = 80
	fallbackTitle  = "Imported expense"
	// paymentHour puts a payment, which has only a date, on that date in every nearby time zone.
	paymentHour = 12
)

// importPlan is everything that an import would store.
type importPlan struct {
	report       api.ImportReport
	members      database.Members
	columns      []*column
	importedRows []database.ImportedRow
	expenses     []*database.Expense
	settlements  []*database.Settlement

	creation database.Creation
	location *time.Location
}

func planImport(db *gorm.DB, home *database.Home, export *splitwise.Export, memberIDs *string, creation database.Creation) (_ *importPlan, err error) {
	plan := &importPlan{creation: creation}
	if plan.location, err = time.LoadLocation(home.TimeZone); err != nil {
		return nil, err
	}
	if plan.members, err = database.ListMembers(db, home.ID); err != nil {
		return nil, err
	}
	if plan.columns, err = mapColumns(home.ID, export.MemberNames, plan.members, memberIDs); err != nil {
		return nil, err
	}
	var earlierRows []database.ImportedRow
	if err := db.Find(&earlierRows, "home_id = ?", home.ID).Error; err != nil {
		return nil, fmt.Errorf("load the imported rows of home %s: %w", home.ID, err)
	}
	fileRows := fingerprintRows(home.ID, export, plan.columns)
	statuses, missingCount := compareRows(fileRows, earlierRows)

	plan.startReport(export)
	for index, row := range export.Rows {
		switch statuses[index] {
		case statusDuplicate:
			plan.report.DuplicateCount++
		case statusChanged:
			plan.addSkippedRow(row.Line, row.Description, home.Currency, api.ImportSkippedRowReasonChangedSinceImport)
		case statusNew:
			plan.importedRows = append(plan.importedRows, fileRows[index])
			plan.addRow(row)
		}
		// A row with several payers yields one expense for each.
		if len(plan.expenses)+len(plan.settlements) > splitwise.MaxRowCount {
			return nil, domain.NewError(domain.CodeTooLarge, "file exceeds the limit of %d expenses and settlements", splitwise.MaxRowCount)
		}
	}
	plan.finishReport(missingCount)
	return plan, nil
}

func (p *importPlan) startReport(export *splitwise.Export) {
	for _, column := range p.columns {
		userID := nullable.NewNullNullable[uuid.UUID]()
		if p.members.Find(column.userID) != nil {
			userID.Set(column.userID)
		}
		p.report.Columns = append(p.report.Columns, api.ImportColumn{Name: column.name, UserID: userID})
	}
	p.report.SkippedRows = []api.ImportSkippedRow{}
	for _, row := range export.SkippedRows {
		p.addSkippedRow(row.Line, row.Description, row.Currency, api.ImportSkippedRowReason(row.Reason))
	}
}

func (p *importPlan) finishReport(missingCount int) {
	p.report.ExpenseCount, p.report.SettlementCount = len(p.expenses), len(p.settlements)
	slices.SortFunc(p.report.SkippedRows, func(a, b api.ImportSkippedRow) int { return a.Line - b.Line })
	// A file without any imported row is of another group or period, so nothing is missing from it.
	if p.report.DuplicateCount > 0 {
		p.report.MissingCount = missingCount
	}
}

func (p *importPlan) addSkippedRow(line int, description, currency string, reason api.ImportSkippedRowReason) {
	p.report.SkippedRows = append(p.report.SkippedRows, api.ImportSkippedRow{
		Line: line, Description: domain.TruncateText(description, maxTitleLength), Currency: currency, Reason: reason,
	})
}

func (p *importPlan) addRow(row splitwise.Row) {
	for index, net := range row.Nets {
		p.report.Columns[index].NetMinor += net
		if net != 0 {
			p.columns[index].hasAmounts = true
		}
	}
	for _, contribution := range row.ListContributions() {
		payerID := p.columns[contribution.PayerIndex].userID
		var shares []domain.Share
		for index, shareMinor := range contribution.Shares {
			if shareMinor > 0 {
				shares = append(shares, domain.Share{UserID: p.columns[index].userID, ShareMinor: shareMinor})
			}
		}
		if row.IsPayment() {
			p.addSettlements(row, payerID, shares)
		} else {
			p.addExpense(row, payerID, shares)
		}
	}
}

// addExpense uses a custom split, since the file's remainder cents follow no order.
func (p *importPlan) addExpense(row splitwise.Row, payerID uuid.UUID, shares []domain.Share) {
	p.expenses = append(p.expenses, &database.Expense{
		LedgerRecord: database.NewLedgerRecord(uuid.New()),
		Creation:     p.creation,
		Date:         row.Date,
		Cost: database.Cost{
			Title:       domain.TruncateText(cmp.Or(row.Description, row.Category, fallbackTitle), maxTitleLength),
			AmountMinor: domain.SumShares(shares),
			PayerID:     payerID,
			Category:    row.GetExpenseCategory(),
			SplitMode:   database.SplitCustom,
			Shares:      shares,
		},
	})
}

func (p *importPlan) addSettlements(row splitwise.Row, senderID uuid.UUID, shares []domain.Share) {
	year, month, day := row.Date.Time().Date()
	for _, share := range shares {
		if share.UserID == senderID {
			continue
		}
		p.settlements = append(p.settlements, &database.Settlement{
			LedgerRecord: database.NewLedgerRecord(uuid.New()),
			Creation:     p.creation,
			FromUserID:   senderID,
			ToUserID:     share.UserID,
			AmountMinor:  share.ShareMinor,
			At:           time.Date(year, month, day, paymentHour, 0, 0, 0, p.location).UTC(),
		})
	}
}
