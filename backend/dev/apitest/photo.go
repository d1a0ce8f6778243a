package apitest

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
)

// EncodePNG returns a fully transparent PNG image.
func EncodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

// UploadImage posts content as a photo of a home, or as an avatar if home is nil.
func (c *Client) UploadImage(home *Home, content []byte) *Response {
	c.server.t.Helper()
	fields := map[string]string{}
	if home != nil {
		fields["homeId"] = home.ID.String()
	}
	return c.Upload("/media", fields, content)
}

// UploadPhoto stores a small photo in a home, or an avatar if home is nil, and returns its ref.
func (c *Client) UploadPhoto(home *Home) uuid.UUID {
	c.server.t.Helper()
	return Decode[api.Photo](c.UploadImage(home, EncodePNG(c.server.t, 8, 8))).Ref
}
