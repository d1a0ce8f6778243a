package demo

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/expense"
)

const rentMinor = 174400

type cost struct {
	day         int
	title       string
	amountMinor int64
	payer       member
	category    string
	// participants are in join order. Nil means everyone.
	participants []member
	repeatRule   string
	hasReceipt   bool
}

func (s *script) addMoney() {
	for day := firstDay + 1; day <= 0; day++ {
		s.addStep(day, 6, s.services.Expenses.CatchUpHomes)
	}
	s.addRent()
	for _, cost := range []cost{
		{day: s.getDayOneMonthBefore(-7), title: "Electricity", amountMinor: 9600, payer: priya, category: "utilities", repeatRule: "monthly"},
		{day: s.getDayOneMonthBefore(-16), title: "Internet", amountMinor: 3999, payer: theo, category: "utilities", repeatRule: "monthly"},
		{day: -59, title: "Pots and pans", amountMinor: 8995, payer: jonas, category: "other"},
		{day: -57, title: "Big weekly shop", amountMinor: 9412, payer: maya, category: "groceries"},
		{day: -50, title: "Big weekly shop", amountMinor: 6873, payer: jonas, category: "groceries"},
		{day: -45, title: "Housewarming drinks", amountMinor: 5840, payer: theo, category: "other"},
		{day: -43, title: "Big weekly shop", amountMinor: 7725, payer: priya, category: "groceries"},
		{day: -36, title: "Big weekly shop", amountMinor: 8108, payer: theo, category: "groceries"},
		{day: -29, title: "Big weekly shop", amountMinor: 6459, payer: maya, category: "groceries"},
		{day: -25, title: "Taxi from the station", amountMinor: 2450, payer: priya, category: "other", participants: []member{priya, theo}},
		{day: -22, title: "Big weekly shop", amountMinor: 8831, payer: jonas, category: "groceries"},
		{day: -18, title: "Cleaning supplies", amountMinor: 2187, payer: theo, category: "other"},
		{day: -15, title: "Big weekly shop", amountMinor: 7064, payer: priya, category: "groceries"},
		{day: -11, title: "Farmers' market", amountMinor: 3120, payer: jonas, category: "groceries"},
		{day: -8, title: "Big weekly shop", amountMinor: 7946, payer: theo, category: "groceries"},
		{day: -4, title: "Cinema tickets", amountMinor: 3610, payer: priya, category: "other", participants: []member{maya, priya}},
		{day: -3, title: "Board game", amountMinor: 4360, payer: maya, category: "other", participants: []member{maya, jonas}},
		{day: -2, title: "Pizza night", amountMinor: 4275, payer: maya, category: "other", participants: []member{maya, jonas, theo}},
		{day: -1, title: "Big weekly shop", amountMinor: 7220, payer: maya, category: "groceries", hasReceipt: true},
	} {
		s.addCost(cost)
	}
	s.addStep(-33, 21, s.settleBalances)
	s.addStep(-5, 21, s.settleBalances)
}

// addRent has Maya pay on the first of each month, and the others pay her back that day.
func (s *script) addRent() {
	hasSeries := false
	for day := firstDay + 1; day <= 0; day++ {
		if s.today.AddDays(day).Day() != 1 {
			continue
		}
		if !hasSeries {
			s.addCost(cost{day: day, title: "Rent", amountMinor: rentMinor, payer: maya, category: "rent", repeatRule: "monthly"})
			hasSeries = true
		}
		for housemate := jonas; housemate < memberCount; housemate++ {
			s.addStep(day, 18, func(ctx context.Context) error {
				return s.recordSettlement(ctx, housemate, maya, rentMinor/int64(memberCount))
			})
		}
	}
}

func (s *script) addCost(cost cost) {
	s.addWrite(cost.day, 17, cost.payer, func(ctx context.Context, actor changefeed.Actor) (_ *database.ChangeSet, err error) {
		participantIDs := s.userIDs[:]
		if cost.participants != nil {
			participantIDs = s.getUserIDs(cost.participants)
		}
		input := api.ExpenseInput{
			ID: uuid.New(), Title: cost.title, AmountMinor: cost.amountMinor, PayerID: actor.UserID, Category: cost.category,
			SplitMode: database.SplitEqual, Shares: domain.SplitEqually(cost.amountMinor, participantIDs),
			Date: s.today.AddDays(cost.day), RepeatRule: cost.repeatRule,
		}
		if cost.hasReceipt {
			if input.ReceiptRef, err = s.uploadImage(ctx, actor, drawReceipt()); err != nil {
				return nil, err
			}
		}
		return s.services.Expenses.Create(ctx, actor, input)
	})
}

// settleBalances brings every balance to zero with payments to or from Maya.
func (s *script) settleBalances(ctx context.Context) error {
	var nets map[uuid.UUID]int64
	err := s.services.Feed.WriteAsSystem(ctx, s.homeID, func(tx *changefeed.Tx) (err error) {
		nets, err = expense.LoadNetBalances(tx)
		return err
	})
	for housemate := jonas; housemate < memberCount && err == nil; housemate++ {
		if netMinor := nets[s.userIDs[housemate]]; netMinor < 0 {
			err = s.recordSettlement(ctx, housemate, maya, -netMinor)
		} else if netMinor > 0 {
			err = s.recordSettlement(ctx, maya, housemate, netMinor)
		}
	}
	return err
}

func (s *script) recordSettlement(ctx context.Context, sender, recipient member, amountMinor int64) error {
	_, err := s.services.Expenses.CreateSettlement(ctx, s.getActor(sender), api.SettlementInput{
		ID: uuid.New(), FromUserID: s.userIDs[sender], ToUserID: s.userIDs[recipient], AmountMinor: amountMinor,
	})
	return err
}

func (s *script) getDayOneMonthBefore(day int) int {
	date := s.today.AddDays(day)
	return int(date.AddMonths(-1, date.Day()).Time().Sub(s.today.Time()).Hours() / 24)
}
