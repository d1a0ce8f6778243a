package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/dev/demo"
	"hallway/backend/internal/database"
)

// seedHome seeds the demo at an instant, and returns Maya with her first home.
func seedHome(t *testing.T, server *apitest.Server, instant string) (*apitest.User, *apitest.Home) {
	server.SetTime(instant)
	require.NoError(t, demo.Seed(t.Context(), server.App, server.StandIns))
	maya := server.SignIn("Maya")
	return maya, &apitest.Home{Home: apitest.Decode[[]database.Home](maya.Get("/homes"))[0]}
}

func TestMayaIsOwedTheSameAmountOnAnyDate(t *testing.T) {
	t.Parallel()
	for _, instant := range []string{apitest.StartTime, "2027-03-01T00:30:00Z", "2027-04-06T12:00:00Z", "2028-03-31T21:00:00Z"} {
		t.Run(instant, func(t *testing.T) {
			t.Parallel()

			maya, home := seedHome(t, apitest.NewServer(t), instant)

			assert.EqualValues(t, 8640, maya.GetNetBalances(home)[maya.ID])
		})
	}
}

func TestDemoHomeIsCoveredAfterTheTrial(t *testing.T) {
	t.Parallel()

	maya, home := seedHome(t, apitest.NewServer(t), apitest.StartTime)

	access := maya.Sync(home).Access
	assert.True(t, access.IsActive())
	assert.Equal(t, database.KindWholeHome, access.Source)
}

func TestSeedingTwiceCreatesOneHome(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seedHome(t, server, apitest.StartTime)

	maya, _ := seedHome(t, server, apitest.StartTime)

	assert.Len(t, apitest.Decode[[]database.Home](maya.Get("/homes")), 1)
}
