package media

import (
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/exif"
	"github.com/kovidgoyal/imaging/prism/meta"
)

// convertToSRGB returns picture as it is if its color profile is missing or damaged.
func convertToSRGB(picture image.Image, metadata *meta.Data) image.Image {
	profile, err := metadata.ICCProfile()
	if err != nil || profile == nil {
		return picture
	}
	const compensatesBlackPoint = true
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, compensatesBlackPoint, picture)
	if err != nil {
		return picture
	}
	return converted
}

// applyOrientation turns picture upright. The cases are the values of the EXIF tag.
func applyOrientation(picture image.Image, metadata *meta.Data) image.Image {
	switch readOrientation(metadata) {
	case 2:
		return imaging.FlipH(picture)
	case 3:
		return imaging.Rotate180(picture)
	case 4:
		return imaging.FlipV(picture)
	case 5:
		return imaging.Transpose(picture)
	case 6:
		return imaging.Rotate270(picture)
	case 7:
		return imaging.Transverse(picture)
	case 8:
		return imaging.Rotate90(picture)
	default:
		return picture
	}
}

// readOrientation returns 0 if the EXIF tag is missing or damaged.
func readOrientation(metadata *meta.Data) int {
	tags, err := metadata.Exif()
	if err != nil || tags == nil {
		return 0
	}
	tag, err := tags.Get(exif.Orientation)
	if err != nil {
		return 0
	}
	orientation, _ := tag.Int(0)
	return orientation
}
