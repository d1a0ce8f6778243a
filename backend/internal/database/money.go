package database

import (
	"time"

	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

// The split modes of an expense.
const (
	SplitEqual  = "equal"
	SplitCustom = "custom"
)

// Cost holds the fields that a series passes on to its copies.
type Cost struct {
	Title       string         `json:"title"`
	AmountMinor int64          `json:"amountMinor"`
	PayerID     uuid.UUID      `json:"payerId"`
	Category    string         `json:"category"`
	SplitMode   string         `json:"splitMode"`
	Shares      []domain.Share `json:"shares" gorm:"serializer:json"`
}

// LedgerRecord is a Record that also says who deleted it, since a deletion moves balances.
type LedgerRecord struct {
	Record
	DeletedBy *uuid.UUID `json:"deletedBy"`
}

// NewLedgerRecord returns the record of a row that is not deleted.
func NewLedgerRecord(id uuid.UUID) LedgerRecord {
	return LedgerRecord{Record: Record{ID: id}}
}

// MarkDeleted implements OwnedRow.
func (r *LedgerRecord) MarkDeleted(deletedAt time.Time, deletedBy uuid.UUID) {
	r.DeletedAt, r.DeletedBy = &deletedAt, &deletedBy
}

// MarkRestored implements OwnedRow.
func (r *LedgerRecord) MarkRestored() { r.DeletedAt, r.DeletedBy = nil, nil }

// Expense is a cost that one member paid and several share.
type Expense struct {
	LedgerRecord
	Creation
	Cost
	Date           domain.Date `json:"date"`
	ReceiptRef     *uuid.UUID  `json:"receiptRef"`
	ReceiptPending bool        `json:"receiptPending"`
	// ReceiptPendingBy is the member whose phone has the pending receipt.
	ReceiptPendingBy *uuid.UUID `json:"-"`
	SeriesID         *uuid.UUID `json:"seriesId"`
	// ScheduledOn is the date of the series that this copy stands for, whatever Date is edited to.
	ScheduledOn *domain.Date `json:"-"`
	UpdatedBy   *uuid.UUID   `json:"updatedBy"`
	UpdatedAt   *time.Time   `json:"updatedAt" gorm:"autoUpdateTime:false"`
}

// SetReceiptPending records whether the expense waits for a receipt that userID uploads.
func (e *Expense) SetReceiptPending(isPending bool, userID uuid.UUID) {
	e.ReceiptPending, e.ReceiptPendingBy = isPending, nil
	if isPending {
		e.ReceiptPendingBy = &userID
	}
}

// AppendTo implements Row.
func (e *Expense) AppendTo(changes *ChangeSet) { changes.Expenses = append(changes.Expenses, e) }

// The statuses of a series.
const (
	SeriesActive = "active"
	SeriesPaused = "paused"
)

// ExpenseSeries is the template of a repeating expense.
type ExpenseSeries struct {
	Record
	Creation
	Cost
	RepeatRule string      `json:"repeatRule"`
	AnchorDay  int         `json:"anchorDay"`
	NextRunOn  domain.Date `json:"nextRunOn"`
	Status     string      `json:"status"`
}

// GetRecurrence returns the schedule of the series.
func (s *ExpenseSeries) GetRecurrence() domain.Recurrence {
	return domain.Recurrence{Rule: domain.RepeatRule(s.RepeatRule), Interval: 1, AnchorDay: s.AnchorDay}
}

// AppendTo implements Row.
func (s *ExpenseSeries) AppendTo(changes *ChangeSet) {
	changes.ExpenseSeries = append(changes.ExpenseSeries, s)
}

// Settlement is a payment from one member to another.
type Settlement struct {
	LedgerRecord
	Creation
	FromUserID  uuid.UUID `json:"fromUserId"`
	ToUserID    uuid.UUID `json:"toUserId"`
	AmountMinor int64     `json:"amountMinor"`
	At          time.Time `json:"at"`
}

// AppendTo implements Row.
func (s *Settlement) AppendTo(changes *ChangeSet) {
	changes.Settlements = append(changes.Settlements, s)
}
