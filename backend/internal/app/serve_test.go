package app_test

import (
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/app"
)

func TestLargeResponseArrivesWholeAndCompressed(t *testing.T) {
	expected := strings.Repeat(`{"name":"Milk"},`, 20_000)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, expected) })
	go func() { _ = app.Serve(t.Context(), listener, handler) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.True(t, response.Uncompressed)
	assert.Equal(t, expected, string(body))
}
