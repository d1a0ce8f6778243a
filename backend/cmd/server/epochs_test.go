package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
)

func TestRenewEpochsChangesOnlyEpochOfEveryHome(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignIn("Ana")
	firstHome, secondHome := ana.CreateHome(), ana.CreateHome()
	firstBefore, secondBefore := ana.Sync(firstHome), ana.Sync(secondHome)

	homeCount, err := renewEpochs(server.App.DB)

	require.NoError(t, err)
	assert.EqualValues(t, 2, homeCount)
	firstAfter, secondAfter := ana.Sync(firstHome), ana.Sync(secondHome)
	assert.NotEqual(t, firstBefore.Epoch, firstAfter.Epoch)
	assert.NotEqual(t, secondBefore.Epoch, secondAfter.Epoch)
	assert.Equal(t, firstBefore.ToVersion, firstAfter.ToVersion)
	assert.Equal(t, firstBefore.Members, firstAfter.Members)
}

func TestRenewEpochsRequiresDatabaseURL(t *testing.T) {
	err := runCommand([]string{"renew-epochs"}, map[string]string{})

	assert.EqualError(t, err, "DATABASE_URL is required")
}

func TestUnknownArgumentIsRefused(t *testing.T) {
	err := runCommand([]string{"renew-epoch"}, map[string]string{})

	assert.ErrorContains(t, err, `unknown arguments "renew-epoch"`)
}
