package demo

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/draw"
	"image/png"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
)

func (s *script) uploadImage(ctx context.Context, actor changefeed.Actor, canvas image.Image) (*uuid.UUID, error) {
	var content bytes.Buffer
	if err := png.Encode(&content, canvas); err != nil {
		return nil, err
	}
	ref, err := s.services.Media.Upload(ctx, actor.UserID, &actor.HomeID, content.Bytes())
	return &ref, err
}

// drawBathroom returns a mirror and a washbasin on a tiled wall.
func drawBathroom() image.Image {
	const sidePixels, tilePixels = 320, 40
	canvas := image.NewRGBA(image.Rect(0, 0, sidePixels, sidePixels))
	fillRectangle(canvas, canvas.Bounds(), color.RGBA{240, 246, 246, 255})
	for top := 0; top < sidePixels; top += tilePixels {
		for left := 0; left < sidePixels; left += tilePixels {
			fillRectangle(canvas, image.Rect(left, top, left+tilePixels, top+tilePixels).Inset(1), color.RGBA{150, 203, 205, 255})
		}
	}
	mirror, steel, wood := image.Rect(100, 36, 220, 160), color.Gray{Y: 120}, color.RGBA{186, 142, 98, 255}
	fillRectangle(canvas, mirror, wood)
	fillRectangle(canvas, mirror.Inset(6), color.RGBA{226, 240, 250, 255})
	fillRectangle(canvas, image.Rect(155, 184, 165, 212), steel)
	fillRectangle(canvas, image.Rect(146, 180, 174, 187), steel)
	fillRectangle(canvas, image.Rect(76, 212, 244, 240), color.White)
	fillRectangle(canvas, image.Rect(86, 240, 234, sidePixels), wood)
	return canvas
}

// drawReceipt returns a till receipt on a table.
func drawReceipt() image.Image {
	canvas, ink := image.NewRGBA(image.Rect(0, 0, 360, 480)), color.Gray{Y: 110}
	fillRectangle(canvas, canvas.Bounds(), color.RGBA{196, 164, 128, 255})
	fillRectangle(canvas, image.Rect(70, 24, 290, 456), color.Gray{Y: 250})
	fillRectangle(canvas, image.Rect(125, 52, 235, 66), ink)
	for index, width := range []int{90, 120, 70, 104, 128, 82, 110, 64, 98, 116} {
		top := 104 + 26*index
		fillRectangle(canvas, image.Rect(90, top, 90+width, top+7), ink)
		fillRectangle(canvas, image.Rect(242, top, 270, top+7), ink)
	}
	fillRectangle(canvas, image.Rect(90, 376, 270, 378), ink)
	fillRectangle(canvas, image.Rect(220, 396, 270, 408), color.Black)
	return canvas
}

func fillRectangle(canvas draw.Image, rectangle image.Rectangle, fill color.Color) {
	draw.Draw(canvas, rectangle, image.NewUniform(fill), image.Point{}, draw.Src)
}
