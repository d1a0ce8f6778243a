package spreadsheet

import (
	"bytes"
	"cmp"
	"context"
	"database/sql"
	"encoding/csv"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// ledger is the live expenses and settlements of a home.
type ledger struct {
	home        *database.Home
	members     database.Members
	expenses    []exportedExpense
	settlements []exportedSettlement
}

// exportedExpense and exportedSettlement make GORM select only the exported columns.
type exportedExpense struct {
	database.Cost
	Date domain.Date
}

type exportedSettlement struct {
	domain.Settlement
	At time.Time
}

// Export returns the expenses and settlements of a home as CSV, in date order, with a column for
// the share of each member.
func (s *Service) Export(ctx context.Context, homeID, userID uuid.UUID) ([]byte, error) {
	var content ledger
	err := s.DB.WithContext(ctx).Transaction(func(snapshot *gorm.DB) error {
		return content.loadRows(snapshot, homeID, userID)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}
	records, err := content.listRecords()
	if err != nil {
		return nil, err
	}

	header := []string{"Date", "Type", "Description", "Category", "Amount", "Currency", "Paid by", "Paid to"}
	for _, member := range content.members {
		header = append(header, "Share of "+getDisplayName(member))
	}
	file := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(file)
	writer.UseCRLF = true
	if err := writer.WriteAll(slices.Insert(records, 0, header)); err != nil {
		return nil, fmt.Errorf("write the export of home %s: %w", homeID, err)
	}
	return file.Bytes(), nil
}

func (l *ledger) loadRows(db *gorm.DB, homeID, userID uuid.UUID) (err error) {
	if l.home, _, err = loadHomeAsMember(db, homeID, userID); err != nil {
		return err
	}
	if l.members, err = database.ListMembers(db, homeID); err != nil {
		return err
	}
	liveRows := db.Where("home_id = ? AND deleted_at IS NULL", homeID).Order("created_at, version").Session(&gorm.Session{})
	if err := liveRows.Model(&database.Expense{}).Find(&l.expenses).Error; err != nil {
		return fmt.Errorf("load the expenses of home %s: %w", homeID, err)
	}
	if err := liveRows.Model(&database.Settlement{}).Find(&l.settlements).Error; err != nil {
		return fmt.Errorf("load the settlements of home %s: %w", homeID, err)
	}
	return nil
}

func (l *ledger) listRecords() ([][]string, error) {
	location, err := time.LoadLocation(l.home.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", l.home.TimeZone, err)
	}
	var records [][]string
	for _, expense := range l.expenses {
		records = append(records, append([]string{
			string(expense.Date), "Expense", escapeText(expense.Title), expense.Category,
			l.formatAmount(expense.AmountMinor), l.home.Currency, l.formatName(expense.PayerID), "",
		}, l.formatShares(expense.Shares)...))
	}
	for _, settlement := range l.settlements {
		records = append(records, append([]string{
			string(domain.NewDate(settlement.At.In(location))), "Payment", "", "",
			l.formatAmount(settlement.AmountMinor), l.home.Currency, l.formatName(settlement.FromUserID), l.formatName(settlement.ToUserID),
		}, l.formatShares(nil)...))
	}
	slices.SortStableFunc(records, func(a, b []string) int { return strings.Compare(a[0], b[0]) })
	return records, nil
}

func (l *ledger) formatShares(shares []domain.Share) []string {
	cells := make([]string, len(l.members))
	for _, share := range shares {
		cells[slices.Index(l.members, l.members.Find(share.UserID))] = l.formatAmount(share.ShareMinor)
	}
	return cells
}

func (l *ledger) formatAmount(amountMinor int64) string {
	exponent, _ := domain.GetCurrencyExponent(l.home.Currency)
	digits := fmt.Sprintf("%0*d", exponent+1, amountMinor)
	if exponent == 0 {
		return digits
	}
	return digits[:len(digits)-exponent] + "." + digits[len(digits)-exponent:]
}

func (l *ledger) formatName(userID uuid.UUID) string {
	return escapeText(getDisplayName(l.members.Find(userID)))
}

func getDisplayName(member *database.Member) string {
	return cmp.Or(member.DisplayName, "Former member")
}

// escapeText keeps a spreadsheet from evaluating text as a formula.
func escapeText(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}
