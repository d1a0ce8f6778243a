package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"hallway/backend/internal/domain"
)

const maxTestAmountMinor = 1_000_000_000_000

func TestSplitEquallyMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors[[]struct {
		Name             string
		AmountMinor      int64
		ParticipantCount int
		ExpectedShares   []int64
	}](t, "equal-split.json") {
		t.Run(vector.Name, func(t *testing.T) {
			userIDs := createUserIDs(vector.ParticipantCount)
			expected := []domain.Share{}
			for index, shareMinor := range vector.ExpectedShares {
				expected = append(expected, domain.Share{UserID: userIDs[index], ShareMinor: shareMinor})
			}

			assert.Equal(t, expected, domain.SplitEqually(vector.AmountMinor, userIDs))
		})
	}
}

func TestEqualSharesSumToAmount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		amountMinor := rapid.Int64Range(1, maxTestAmountMinor).Draw(t, "amountMinor")
		userIDs := createUserIDs(rapid.IntRange(1, 100).Draw(t, "participantCount"))

		assert.Equal(t, amountMinor, domain.SumShares(domain.SplitEqually(amountMinor, userIDs)))
	})
}

func TestEqualSharesDifferByAtMostOneUnit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		amountMinor := rapid.Int64Range(1, maxTestAmountMinor).Draw(t, "amountMinor")
		userIDs := createUserIDs(rapid.IntRange(1, 100).Draw(t, "participantCount"))

		shares := domain.SplitEqually(amountMinor, userIDs)

		for _, share := range shares {
			assert.Contains(t, []int64{0, 1}, shares[0].ShareMinor-share.ShareMinor)
		}
	})
}
