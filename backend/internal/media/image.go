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
	// maxSidePixels bounds the memory of resampling, which grows with the length of a side.
	maxSidePixels       = 65535
	fullSidePixels      = 2048
	thumbnailSidePixels = 480
	jpegQuality         = 85
)

// convertImage returns an upload as a JPEG in each size. Only pixels are encoded, so no metadata survives.
func convertImage(content []byte) (map[Size][]byte, error) {
	decoded, err := decodeImage(content)
	if err != nil {
		return nil, err
	}
	full := imaging.Fit(decoded, fullSidePixels, fullSidePixels, imaging.CatmullRom)
	thumbnail := imaging.Fit(full, thumbnailSidePixels, thumbnailSidePixels, imaging.CatmullRom)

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

// decodeImage returns the image upright, in sRGB and on white. It checks the pixel count in the
// header before it decodes any pixels.
func decodeImage(content []byte) (image.Image, error) {
	mediaType := http.DetectContentType(content)
	if !slices.Contains([]string{"image/jpeg", "image/png", "image/webp"}, mediaType) {
		return nil, domain.NewError(domain.CodeInvalidPhoto, "file must be a JPEG, PNG or WebP image, got %s", mediaType)
	}
	options := []imaging.DecodeOption{
		imaging.Backends(imaging.GO_IMAGE), imaging.MaxPixels(maxMegapixels * 1_000_000), imaging.Background(color.White),
	}
	decoded, err := imaging.Decode(bytes.NewReader(content), options...)
	if err != nil {
		// A damaged EXIF block or color profile fails the decode even if the pixels are intact.
		options = append(options, imaging.AutoOrientation(false), imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE))
		decoded, err = imaging.Decode(bytes.NewReader(content), options...)
	}
	if errors.Is(err, imaging.ErrTooManyPixels) {
		return nil, domain.NewError(domain.CodeTooLarge, "file exceeds the limit of %d megapixels", maxMegapixels)
	}
	if err != nil {
		return nil, domain.NewError(domain.CodeInvalidPhoto, "file cannot be decoded as %s: %v", mediaType, err)
	}
	if sidePixels := max(decoded.Bounds().Dx(), decoded.Bounds().Dy()); sidePixels > maxSidePixels {
		return nil, domain.NewError(domain.CodeTooLarge, "file has a side of %d pixels; the limit is %d", sidePixels, maxSidePixels)
	}
	return decoded, nil
}
