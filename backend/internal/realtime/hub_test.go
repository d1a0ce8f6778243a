package realtime_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/database"
	"hallway/backend/internal/realtime"
)

func addItem(h *apitest.Household) *database.ChangeSet {
	return h.Ana.Post(h.Home.Path("shopping-items"), apitest.Object{"id": uuid.New(), "name": "Milk"}).RequireChanges()
}

func TestGreetingCarriesTheVersionOfTheHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	written := addItem(h)

	socket := h.DialSocket(h.Home.Path("socket"), apitest.Object{"token": h.Ben.Token})

	assert.Equal(t, database.NewVersionNotice(written.Epoch, written.ToVersion), socket.ReadVersion(0))
}

func TestWriteReachesAnotherMembersSocket(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	socket := h.OpenSocket(h.Ben, h.Home)

	written := addItem(h)

	assert.Equal(t, written, socket.ReadVersion(written.ToVersion))
}

func TestWriteReachesASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	socket := h.StartReplica().OpenSocket(h.Ben, h.Home)

	written := addItem(h)

	assert.Equal(t, database.NewVersionNotice(written.Epoch, written.ToVersion), socket.ReadVersion(written.ToVersion))
}

func TestInvalidHandshakeIsClosedWithAReason(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	credentials := apitest.Object{"token": h.Ben.Token}

	for name, test := range map[string]struct {
		path         string
		message      any
		expectedCode int
	}{
		"malformed home id": {"/homes/42/socket", credentials, realtime.CloseMalformed},
		"malformed message": {h.Home.Path("socket"), "hello", realtime.CloseMalformed},
		"invalid token":     {h.Home.Path("socket"), apitest.Object{"token": "abc"}, realtime.CloseUnauthenticated},
		"unknown home":      {"/homes/" + uuid.NewString() + "/socket", credentials, realtime.CloseNotMember},
		"another home":      {h.Cleo.CreateHome().Path("socket"), credentials, realtime.CloseNotMember},
	} {
		assert.Equal(t, test.expectedCode, h.DialSocket(test.path, test.message).ReadCloseCode(), name)
	}
}

func TestExpiredSessionIsClosed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(366 * 24 * time.Hour)

	socket := h.DialSocket(h.Home.Path("socket"), apitest.Object{"token": h.Ben.Token})

	assert.Equal(t, realtime.CloseUnauthenticated, socket.ReadCloseCode())
}

func TestSignOutClosesSocketsOnEveryReplica(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	local, remote := h.OpenSocket(h.Ben, h.Home), h.StartReplica().OpenSocket(h.Ben, h.Home)

	h.Ben.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, realtime.CloseUnauthenticated, local.ReadCloseCode())
	assert.Equal(t, realtime.CloseUnauthenticated, remote.ReadCloseCode())
}

func TestRemovalClosesSocketsOnEveryReplicaBeforeAnyRow(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	replica := h.StartReplica()
	local, remote := h.OpenSocket(h.Ben, h.Home), replica.OpenSocket(h.Ben, h.Home)

	h.Ana.Delete(h.Home.Path("members", h.Ben.ID)).RequireSuccess()
	h.Ana.WithServer(replica).Post(h.Home.Path("invite-code"), nil).RequireSuccess()

	assert.Equal(t, realtime.CloseNotMember, local.ReadCloseCode())
	assert.Equal(t, realtime.CloseNotMember, remote.ReadCloseCode())
}

func allowOneSocketPerUser(options *app.Options) {
	options.SocketsPerUser = 1
}

func TestSocketPastTheUsersLimitIsClosed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, allowOneSocketPerUser)
	h.OpenSocket(h.Ben, h.Ben.CreateHome())

	socket := h.DialSocket(h.Home.Path("socket"), apitest.Object{"token": h.Ben.Token})

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestSocketLimitCountsEachUserSeparately(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, allowOneSocketPerUser)
	h.OpenSocket(h.Ben, h.Home)

	h.OpenSocket(h.Cleo, h.Home)

	assert.Equal(t, 2, h.App.Services.Hub.CountSockets())
}

func TestClosedSocketNoLongerCountsTowardTheLimit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, allowOneSocketPerUser)
	hub := h.App.Services.Hub
	h.OpenSocket(h.Ben, h.Home).Close()
	require.Eventually(t, func() bool { return hub.CountSockets() == 0 }, time.Minute, 10*time.Millisecond)

	h.OpenSocket(h.Ben, h.Home)

	assert.Equal(t, 1, hub.CountSockets())
}
