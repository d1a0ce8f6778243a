package media_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/kovidgoyal/imaging"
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

// encodeJPEGWithSegment returns a black JPEG of 40 by 20 pixels, with a mid-gray top left corner
// and one application segment.
func encodeJPEGWithSegment(t *testing.T, marker byte, segment string) []byte {
	picture := image.NewGray(image.Rect(0, 0, 40, 20))
	draw.Draw(picture, image.Rect(0, 0, 8, 8), image.NewUniform(color.Gray{Y: 128}), image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xd8, 0xff, marker}, uint16(len(segment)+2))
	return slices.Concat(header, []byte(segment), encoded.Bytes()[2:])
}

func encodeJPEGWithEXIF(t *testing.T, payload string) []byte {
	return encodeJPEGWithSegment(t, 0xe1, "Exif\x00\x00"+payload)
}

func encodeJPEGWithProfile(t *testing.T, profile string) []byte {
	return encodeJPEGWithSegment(t, 0xe2, "ICC_PROFILE\x00\x01\x01"+profile)
}

// getLinearGrayProfile returns an ICC profile: its header with the D50 illuminant, and one tag
// with a tone curve of gamma 1.
func getLinearGrayProfile() string {
	header := "\x00\x00\x00\x9c" + "none" + "\x02\x10\x00\x00" + "mntrGRAYXYZ " + strings.Repeat("\x00", 12) + "acsp" + strings.Repeat("\x00", 28) +
		"\x00\x00\xf6\xd6\x00\x01\x00\x00\x00\x00\xd3\x2d" + strings.Repeat("\x00", 48)
	return header + "\x00\x00\x00\x01" + "kTRC\x00\x00\x00\x90\x00\x00\x00\x0c" + "curv\x00\x00\x00\x00\x00\x00\x00\x00"
}

func getGrayLevel(picture image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y
}

// listCornerLevels returns the gray level at each corner, in reading order.
func listCornerLevels(picture image.Image) []uint8 {
	right, bottom := picture.Bounds().Dx()-1, picture.Bounds().Dy()-1
	return []uint8{getGrayLevel(picture, 0, 0), getGrayLevel(picture, right, 0), getGrayLevel(picture, 0, bottom), getGrayLevel(picture, right, bottom)}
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

	for orientation := byte(1); orientation <= 8; orientation++ {
		content := encodeJPEGWithEXIF(t, strings.Replace(rotatedEXIF, "\x06", string(orientation), 1))
		expected, err := imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE))
		require.NoError(t, err)

		stored := decodeJPEG(t, storeImage(h, content, media.SizeFull))

		assert.Equal(t, expected.Bounds(), stored.Bounds(), "orientation %d", orientation)
		assert.InDeltaSlice(t, listCornerLevels(expected), listCornerLevels(stored), 16, "orientation %d", orientation)
	}
}

func TestColorProfileIsApplied(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	stored := storeImage(h, encodeJPEGWithProfile(t, getLinearGrayProfile()), media.SizeFull)

	const linearMidGrayInSRGB = 188
	assert.InDelta(t, linearMidGrayInSRGB, getGrayLevel(decodeJPEG(t, stored), 4, 4), 2)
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

	for _, content := range [][]byte{encodeJPEGWithEXIF(t, rotatedEXIF[:12]), encodeJPEGWithProfile(t, getLinearGrayProfile()[:140])} {
		stored := storeImage(h, content, media.SizeFull)

		assert.Equal(t, image.Pt(40, 20), decodeJPEG(t, stored).Bounds().Size())
	}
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
