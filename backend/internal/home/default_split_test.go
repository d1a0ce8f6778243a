package home_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
)

func TestNewMemberGetsTheMeanWeightOfTheDefaultSplit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	weights := []database.SplitWeight{{UserID: h.Ana.ID, Weight: 60}, {UserID: h.Ben.ID, Weight: 40}}
	h.Ana.Patch(h.Home.Path(), apitest.Object{"defaultSplit": weights}).RequireSuccess()
	dara := h.SignIn("Dara")

	dara.Join(h.Home)

	assert.Equal(t, append(weights, database.SplitWeight{UserID: dara.ID, Weight: 50}), h.Ana.Sync(h.Home).Home.DefaultSplit)
}

func TestJoiningKeepsAnEmptyDefaultSplitEmpty(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.SignIn("Dara").Join(h.Home)

	assert.Empty(t, h.Ana.Sync(h.Home).Home.DefaultSplit)
}

func TestJoiningTwiceKeepsAMemberOutOfTheDefaultSplit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	weights := []database.SplitWeight{{UserID: h.Ana.ID, Weight: 1}}
	h.Ana.Patch(h.Home.Path(), apitest.Object{"defaultSplit": weights}).RequireSuccess()

	h.Ben.Join(h.Home)

	assert.Equal(t, weights, h.Ana.Sync(h.Home).Home.DefaultSplit)
}
