package media_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/media"
)

// storeImage uploads content and returns what the server serves for it in size.
func storeImage(h *apitest.Household, content []byte, size media.Size) []byte {
	ref := apitest.Decode[api.Photo](h.Ben.UploadImage(h.Home, content)).Ref
	return h.Ben.Get(fmt.Sprintf("/media/%s?size=%s", ref, size)).RequireSuccess().Body
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

// encodeJPEGWithEXIF returns a JPEG of 40 by 20 pixels with payload as its EXIF segment.
func encodeJPEGWithEXIF(t *testing.T, payload string) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 40, 20)), nil))
	segment := "Exif\x00\x00" + payload
	header := binary.BigEndian.AppendUint16([]byte("\xff\xd8\xff\xe1"), uint16(len(segment)+2))
	return slices.Concat(header, []byte(segment), encoded.Bytes()[2:])
}

// rotatedEXIF holds the orientation "rotate 90 degrees" and a GPS directory that names its area.
const rotatedEXIF = "MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" +
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" +
	"\x00\x00\x00\x00" +
	"\x00\x01" +
	"\x00\x1c\x00\x07\x00\x00\x00\x09\x00\x00\x00\x38" +
	"\x00\x00\x00\x00" +
	"Kreuzberg"

// encodePNGHeader returns a PNG that declares its dimensions and holds the data of only one pixel.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	content := apitest.EncodePNG(t, 1, 1)
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	stored := storeImage(h, encodeJPEGWithEXIF(t, rotatedEXIF), media.SizeFull)

	assert.Equal(t, image.Pt(20, 40), decodeJPEG(t, stored).Bounds().Size())
}

func TestLocationMetadataIsDropped(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	for _, size := range []media.Size{media.SizeFull, media.SizeThumbnail} {
		stored := storeImage(h, encodeJPEGWithEXIF(t, rotatedEXIF), size)

		assert.NotContains(t, string(stored), "Exif")
		assert.NotContains(t, string(stored), "Kreuzberg")
	}
}

func TestPhotoWithDamagedMetadataIsAccepted(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	stored := storeImage(h, encodeJPEGWithEXIF(t, rotatedEXIF[:12]), media.SizeFull)

	assert.Equal(t, image.Pt(40, 20), decodeJPEG(t, stored).Bounds().Size())
}

func TestTransparencyBecomesWhite(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	stored := storeImage(h, apitest.EncodePNG(t, 8, 8), media.SizeFull)

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeJPEG(t, stored).At(4, 4)))
}

func TestWebPIsAccepted(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	onePixel := "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"

	stored := storeImage(h, []byte(onePixel), media.SizeFull)

	assert.Equal(t, image.Pt(1, 1), decodeJPEG(t, stored).Bounds().Size())
}

func TestLargePhotoIsScaledDownToEachSize(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	content := apitest.EncodePNG(t, 4096, 256)

	assert.Equal(t, image.Pt(2048, 128), decodeJPEG(t, storeImage(h, content, media.SizeFull)).Bounds().Size())
	assert.Equal(t, image.Pt(480, 30), decodeJPEG(t, storeImage(h, content, media.SizeThumbnail)).Bounds().Size())
}

func TestThinImageKeepsOnePixelOfHeight(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	stored := storeImage(h, apitest.EncodePNG(t, 9000, 1), media.SizeThumbnail)

	assert.Equal(t, 1, decodeJPEG(t, stored).Bounds().Dy())
}

func TestFileThatIsNotASupportedImageIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	for _, content := range [][]byte{
		{},
		[]byte("<html>not a photo</html>"),
		[]byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"),
		[]byte("\xff\xd8\xff not a photo"),
		[]byte("RIFF\x1a\x00\x00\x00WEBPVP8L"),
		apitest.EncodePNG(t, 64, 64)[:50],
	} {
		h.Ben.UploadImage(h.Home, content).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidPhoto)
	}

	assert.Empty(t, h.Files.ListNames())
}

func TestImagePastALimitIsRefusedWithThatLimit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	for limit, content := range map[string][]byte{
		"10485760":      append(apitest.EncodePNG(t, 8, 8), make([]byte, media.MaxUploadBytes)...),
		"50 megapixels": encodePNGHeader(t, 10000, 5001),
		"65535":         apitest.EncodePNG(t, 65536, 1),
	} {
		refusal := h.Ben.UploadImage(h.Home, content).RequireError(http.StatusRequestEntityTooLarge, domain.CodeTooLarge)

		assert.Contains(t, refusal.Message, limit)
	}
	assert.Empty(t, h.Files.ListNames())
}
