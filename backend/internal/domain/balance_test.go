package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"hallway/backend/internal/domain"
)

type balanceVector struct {
	Name     string
	Expenses []struct {
		PayerID     userLabel
		AmountMinor int64
		Shares      []struct {
			UserID     userLabel
			ShareMinor int64
		}
	}
	Settlements []struct {
		FromUserID, ToUserID userLabel
		AmountMinor          int64
	}
	ExpectedNets map[userLabel]int64
}

func (vector balanceVector) toRows() (expenses []domain.Expense, settlements []domain.Settlement) {
	for _, row := range vector.Expenses {
		expense := domain.Expense{PayerID: row.PayerID.toID(), AmountMinor: row.AmountMinor}
		for _, share := range row.Shares {
			expense.Shares = append(expense.Shares, domain.Share{UserID: share.UserID.toID(), ShareMinor: share.ShareMinor})
		}
		expenses = append(expenses, expense)
	}
	for _, row := range vector.Settlements {
		settlements = append(settlements, domain.Settlement{
			FromUserID: row.FromUserID.toID(), ToUserID: row.ToUserID.toID(), AmountMinor: row.AmountMinor,
		})
	}
	return expenses, settlements
}

func TestComputeNetBalancesMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors[[]balanceVector](t, "net-balance.json") {
		t.Run(vector.Name, func(t *testing.T) {
			nets := domain.ComputeNetBalances(vector.toRows())

			for label, expectedNet := range vector.ExpectedNets {
				assert.Equal(t, expectedNet, nets[label.toID()], "net of %s", label)
			}
		})
	}
}

func TestNetBalancesSumToZero(t *testing.T) {
	userIDs := createUserIDs(6)
	users := rapid.SampledFrom(userIDs)
	amounts := rapid.Int64Range(1, maxTestAmountMinor)
	expenses := rapid.Custom(func(t *rapid.T) domain.Expense {
		amountMinor := amounts.Draw(t, "amountMinor")
		participantIDs := rapid.Permutation(userIDs).Draw(t, "order")[:rapid.IntRange(1, len(userIDs)).Draw(t, "participantCount")]
		return domain.Expense{PayerID: users.Draw(t, "payerID"), AmountMinor: amountMinor, Shares: domain.SplitEqually(amountMinor, participantIDs)}
	})
	settlements := rapid.Custom(func(t *rapid.T) domain.Settlement {
		return domain.Settlement{FromUserID: users.Draw(t, "fromUserID"), ToUserID: users.Draw(t, "toUserID"), AmountMinor: amounts.Draw(t, "amountMinor")}
	})

	rapid.Check(t, func(t *rapid.T) {
		nets := domain.ComputeNetBalances(rapid.SliceOf(expenses).Draw(t, "expenses"), rapid.SliceOf(settlements).Draw(t, "settlements"))

		var totalMinor int64
		for _, net := range nets {
			totalMinor += net
		}
		assert.Zero(t, totalMinor)
	})
}
