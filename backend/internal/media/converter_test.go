package media

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/domain"
)

func encodeGrayPNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

// newBusyConverter returns a converter with conversionCount small images in progress.
func newBusyConverter(t *testing.T, conversionCount int64) *converter {
	busy := newConverter()
	require.True(t, busy.pixelBudget.TryAcquire(conversionCount*minPixelWeight))
	return busy
}

// isConversionBlocked reports whether an upload of content has to wait for the pixel budget.
func isConversionBlocked(t *testing.T, conversionCount int64, content []byte) (isBlocked bool) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		go func() {
			synctest.Wait()
			cancel()
		}()
		_, err := newBusyConverter(t, conversionCount).convertUpload(ctx, content)
		isBlocked = domain.HasCode(err, domain.CodeUnavailable)
		<-ctx.Done()
	})
	return isBlocked
}

func TestSmallImageTakesTheLastFreeSlot(t *testing.T) {
	assert.False(t, isConversionBlocked(t, maxConcurrentConversions-1, encodeGrayPNG(t, 8, 8)))
}

func TestSmallImageWaitsWhileEverySlotIsTaken(t *testing.T) {
	assert.True(t, isConversionBlocked(t, maxConcurrentConversions, encodeGrayPNG(t, 8, 8)))
}

func TestLargeImageWaitsUntilItsPixelsFitTheBudget(t *testing.T) {
	assert.True(t, isConversionBlocked(t, maxConcurrentConversions-1, encodeGrayPNG(t, 4000, 4000)))
}

func TestUploadPastTheAdmissionLimitIsRefusedWithoutWaiting(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		busy, content := newBusyConverter(t, maxConcurrentConversions), encodeGrayPNG(t, 8, 8)
		for range maxAdmittedUploads {
			go func() { _, _ = busy.convertUpload(t.Context(), content) }()
		}
		synctest.Wait()

		_, err := busy.convertUpload(t.Context(), content)

		assert.True(t, domain.HasCode(err, domain.CodeUnavailable), "error: %v", err)
	})
}
