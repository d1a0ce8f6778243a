package media

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"

	"github.com/kovidgoyal/imaging"

	"hallway/backend/internal/domain"
)

const (
	maxMegapixels = 50
	maxPixelCount = maxMegapixels * 1_000_000
	// maxSidePixels bounds the memory of resampling, which grows with the length of a side.
	maxSidePixels       = 65535
	fullSidePixels      = 2048
	thumbnailSidePixels = 480
	jpegQuality         = 85
)

// countPixels reads only the header, and refuses a file of another format or past a limit.
func countPixels(content []byte) (int64, error) {
	mediaType := http.DetectContentType(content)
	if !slices.Contains([]string{"image/jpeg", "image/png", "image/webp"}, mediaType) {
		return 0, domain.NewError(domain.CodeInvalidPhoto, "file must be a JPEG, PNG or WebP image, got %s", mediaType)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return 0, newDecodeError(err)
	}
	if sidePixels := max(header.Width, header.Height); sidePixels > maxSidePixels {
		return 0, domain.NewError(domain.CodeTooLarge, "file has a side of %d pixels; the limit is %d", sidePixels, maxSidePixels)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return 0, domain.NewError(domain.CodeTooLarge, "file exceeds the limit of %d megapixels", maxMegapixels)
	}
	return pixelCount, nil
}

// convertImage returns an upload as a JPEG in each size. Only pixels are encoded, so no metadata
// survives. It refuses to decode more than pixelLimit pixels, as the frames of an animation may have.
func convertImage(content []byte, pixelLimit int64) (map[Size][]byte, error) {
	full, err := decodeInFullSize(content, pixelLimit)
	if err != nil {
		return nil, err
	}
	thumbnail := scaleDown(full, thumbnailSidePixels, imaging.Box)

	contentBySize := map[Size][]byte{}
	for size, resized := range map[Size]image.Image{SizeFull: full, SizeThumbnail: thumbnail} {
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: jpegQuality}); err != nil {
			return nil, fmt.Errorf("encode a photo in size %s: %w", size, err)
		}
		contentBySize[size] = encoded.Bytes()
	}
	return contentBySize, nil
}

// decodeInFullSize returns the image within fullSidePixels, upright, in sRGB and on white. It
// scales first, because each of the other steps copies the image.
func decodeInFullSize(content []byte, pixelLimit int64) (image.Image, error) {
	decoded, _, err := imaging.DecodeAll(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE), imaging.MaxPixels(pixelLimit),
		imaging.AutoOrientation(false), imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE))
	if errors.Is(err, imaging.ErrTooManyPixels) {
		return nil, domain.NewError(domain.CodeTooLarge, "the frames of file exceed the limit of %d pixels", pixelLimit)
	}
	if err != nil {
		return nil, newDecodeError(err)
	}
	picture, metadata := decoded.SingleFrame(), decoded.Metadata
	if picture.ColorModel() == color.CMYKModel {
		// Scaling yields RGB, to which a CMYK profile does not apply.
		picture = scaleDown(convertToSRGB(picture, metadata), fullSidePixels, imaging.CatmullRom)
	} else {
		picture = convertToSRGB(scaleDown(picture, fullSidePixels, imaging.CatmullRom), metadata)
	}
	return imaging.PasteOntoBackground(applyOrientation(picture, metadata), color.White), nil
}

// scaleDown returns picture itself if no side exceeds sidePixels.
func scaleDown(picture image.Image, sidePixels int, filter imaging.ResampleFilter) image.Image {
	size := picture.Bounds().Size()
	longSide := max(size.X, size.Y)
	if longSide <= sidePixels {
		return picture
	}
	size = size.Mul(sidePixels).Div(longSide)
	return imaging.ResizeWithOpacity(picture, max(size.X, 1), max(size.Y, 1), filter, imaging.IsOpaqueType(picture))
}

func newDecodeError(err error) error {
	return domain.NewError(domain.CodeInvalidPhoto, "file cannot be decoded: %v", err)
}
