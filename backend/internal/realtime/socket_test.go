package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFullSendBufferClosesTheSocketWithoutBlocking(t *testing.T) {
	slowSocket := newSocket(nil)

	for range sendBufferSize + 1 {
		slowSocket.send([]byte("{}"))
	}

	require.Len(t, slowSocket.closeFrames, 1)
	assert.Equal(t, websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "the send buffer is full"), <-slowSocket.closeFrames)
}
