// Package history fills a home with years of past rows, for benchmarks of the server and the app.
package history

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// rowsInThreeYears is the number of expenses, and of completions, of a busy three-year-old home.
// It has twice as many shopping items, and a tenth as many settlements, events and announcements.
const rowsInThreeYears = 1000

const (
	period           = 3 * 365 * 24 * time.Hour
	choreCount       = 12
	pendingItemCount = 25
	rareRowRatio     = 10
)

// generator spreads rows evenly over the period before now.
type generator struct {
	tx        *changefeed.Tx
	random    *rand.Rand
	memberIDs []uuid.UUID
}

// Seed adds scale times the history of a three-year-old home. The home needs two or more members.
func Seed(ctx context.Context, feed *changefeed.Feed, homeID uuid.UUID, scale int) error {
	return feed.WriteAsSystem(ctx, homeID, func(tx *changefeed.Tx) error {
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		if len(members) < 2 {
			return fmt.Errorf("home %s has %d member; a history needs 2", homeID, len(members))
		}
		g := generator{tx: tx, random: rand.New(rand.NewPCG(1, uint64(scale)))}
		for _, member := range members {
			g.memberIDs = append(g.memberIDs, member.UserID)
		}
		rowCount := scale * rowsInThreeYears
		chores := generateRows(g, choreCount, g.newChore)
		newCompletion := func(index int, at time.Time) *database.ChoreCompletion {
			return g.newCompletion(chores[index%choreCount], at)
		}
		items := generateRows(g, 2*rowCount, g.newPurchasedItem)
		for _, item := range items[max(len(items)-pendingItemCount, 0):] {
			item.Status, item.PurchaseID, item.PurchasedBy, item.PurchasedAt = database.ItemPending, nil, nil, nil
		}
		return errors.Join(
			changefeed.Insert(tx, chores...),
			changefeed.Insert(tx, generateRows(g, rowCount, newCompletion)...),
			changefeed.Insert(tx, generateRows(g, rowCount, g.newExpense)...),
			changefeed.Insert(tx, items...),
			changefeed.Insert(tx, generateRows(g, rowCount/rareRowRatio, g.newSettlement)...),
			changefeed.Insert(tx, generateRows(g, rowCount/rareRowRatio, g.newEvent)...),
			changefeed.Insert(tx, generateRows(g, rowCount/rareRowRatio, g.newAnnouncement)...))
	})
}

func generateRows[R any](g generator, count int, newRow func(index int, at time.Time) R) []R {
	rows := make([]R, count)
	for index := range rows {
		age := period / time.Duration(count) * time.Duration(count-index)
		rows[index] = newRow(index, domain.NormalizeInstant(g.tx.Now.Add(-age)))
	}
	return rows
}

func (g generator) pickMember() uuid.UUID {
	return g.memberIDs[g.random.IntN(len(g.memberIDs))]
}

func (g generator) pickText(texts ...string) string {
	return texts[g.random.IntN(len(texts))]
}

func newRecord() database.Record {
	return database.Record{ID: uuid.New()}
}

func (g generator) newChore(index int, at time.Time) *database.Chore {
	dueOn, rotationIndex := domain.NewDate(g.tx.Now).AddDays(index%7-1), index%len(g.memberIDs)
	return &database.Chore{
		Record: newRecord(), Creation: database.Creation{CreatedBy: g.pickMember(), CreatedAt: at},
		Title: fmt.Sprintf("Clean room %d", index+1), Difficulty: 1 + index%3, DueAt: domain.WallClock(dueOn), AnchorDay: dueOn.Day(),
		RepeatRule: string(domain.RepeatWeekly), RepeatInterval: 1, Status: database.ChorePending,
		Rotation: g.memberIDs, RotationIndex: rotationIndex, AssigneeID: &g.memberIDs[rotationIndex],
	}
}

func (g generator) newCompletion(chore *database.Chore, at time.Time) *database.ChoreCompletion {
	doneBy := g.pickMember()
	return &database.ChoreCompletion{
		Record: newRecord(), ChoreID: chore.ID, DueAt: domain.WallClock(domain.NewDate(at)), DoneBy: doneBy, DoneAt: at,
		Difficulty: chore.Difficulty, AssigneeID: &doneBy, Advanced: true,
	}
}

func (g generator) newExpense(index int, at time.Time) *database.Expense {
	amountMinor, payerID := 100+g.random.Int64N(15_000), g.pickMember()
	return &database.Expense{
		LedgerRecord: database.NewLedgerRecord(uuid.New()), Creation: database.Creation{CreatedBy: payerID, CreatedAt: at},
		Date: domain.NewDate(at),
		Cost: database.Cost{
			Title:       fmt.Sprint(g.pickText("Weekly shop", "Pizza night", "Café", "Electricity", "Hardware store"), " ", index),
			AmountMinor: amountMinor, PayerID: payerID, Category: g.pickText("groceries", "utilities", "other"),
			SplitMode: database.SplitEqual, Shares: domain.SplitEqually(amountMinor, g.memberIDs),
		},
	}
}

func (g generator) newPurchasedItem(index int, at time.Time) *database.ShoppingItem {
	return &database.ShoppingItem{
		Record: newRecord(), Name: fmt.Sprint(g.pickText("Milk", "Bread", "Tomatoes", "Soap", "Coffee"), " no. ", index%60),
		Category: g.pickText("groceries", "cleaning", "essentials"), Status: database.ItemPurchased, AddedBy: g.pickMember(), CreatedAt: at,
		PurchaseID: new(uuid.New()), PurchasedBy: new(g.pickMember()), PurchasedAt: &at,
	}
}

func (g generator) newSettlement(index int, at time.Time) *database.Settlement {
	senderID, recipientID := g.memberIDs[index%len(g.memberIDs)], g.memberIDs[(index+1)%len(g.memberIDs)]
	return &database.Settlement{
		LedgerRecord: database.NewLedgerRecord(uuid.New()), Creation: database.Creation{CreatedBy: senderID, CreatedAt: at},
		FromUserID: senderID, ToUserID: recipientID, AmountMinor: 500 + g.random.Int64N(5000), At: at,
	}
}

func (g generator) newEvent(_ int, at time.Time) *database.Event {
	date := domain.WallClock(domain.NewDate(at).AddDays(30))
	return &database.Event{
		Record: newRecord(), Creation: database.Creation{CreatedBy: g.pickMember(), CreatedAt: at},
		Title: g.pickText("House meeting", "Dinner", "Plumber"), StartAt: date + "T19:00", EndAt: date + "T20:00", Type: g.pickText("event", "meeting"),
	}
}

func (g generator) newAnnouncement(index int, at time.Time) *database.Announcement {
	return &database.Announcement{
		Record: newRecord(), AuthorID: g.pickMember(), Body: fmt.Sprintf("A parcel is waiting at number %d.", index), CreatedAt: at,
	}
}
