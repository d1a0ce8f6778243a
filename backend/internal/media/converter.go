package media

import (
	"context"
	"runtime"

	"golang.org/x/sync/semaphore"

	"hallway/backend/internal/domain"
)

const (
	maxConcurrentConversions = 4
	// minPixelWeight is the part of the pixel budget that even the smallest image takes.
	minPixelWeight = maxPixelCount / maxConcurrentConversions
	// maxAdmittedUploads bounds the files that are held in memory while they wait or are converted.
	maxAdmittedUploads = 16
)

// converter bounds the memory of photo conversion on one replica: the images in progress together
// have no more pixels than the largest one that is accepted.
type converter struct {
	admissions  *semaphore.Weighted
	pixelBudget *semaphore.Weighted
}

func newConverter() *converter {
	return &converter{admissions: semaphore.NewWeighted(maxAdmittedUploads), pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// convertUpload waits for the pixel budget. Its CodeUnavailable refusals make the phone retry.
func (c *converter) convertUpload(ctx context.Context, content []byte) (map[Size][]byte, error) {
	pixelCount, err := countPixels(content)
	if err != nil {
		return nil, err
	}
	if !c.admissions.TryAcquire(1) {
		return nil, domain.NewError(domain.CodeUnavailable, "the limit of %d photos in conversion is reached", maxAdmittedUploads)
	}
	defer c.admissions.Release(1)

	weight := max(pixelCount, minPixelWeight)
	if err := c.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, domain.NewError(domain.CodeUnavailable, "the request ended while other photos were converted")
	}
	defer c.pixelBudget.Release(weight)
	if weight > minPixelWeight {
		// The collector would otherwise let the next large image allocate on top of this one's garbage.
		defer runtime.GC()
	}
	return convertImage(content, weight)
}
