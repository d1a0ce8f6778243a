package httpapi

import (
	"context"
	"strings"

	"hallway/backend/api"
)

// GetCalendarFeed handles GET /homes/{homeId}/calendar-feed.
func (h *Handlers) GetCalendarFeed(ctx context.Context, request api.GetCalendarFeedRequestObject) (api.GetCalendarFeedResponseObject, error) {
	feed, err := h.CalendarFeeds.Get(ctx, request.HomeID, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCalendarFeed200JSONResponse(*feed), nil
}

// CreateCalendarFeed handles POST /homes/{homeId}/calendar-feed.
func (h *Handlers) CreateCalendarFeed(ctx context.Context, request api.CreateCalendarFeedRequestObject) (api.CreateCalendarFeedResponseObject, error) {
	feed, err := h.CalendarFeeds.Create(ctx, request.HomeID, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.CreateCalendarFeed200JSONResponse(*feed), nil
}

// DeleteCalendarFeed handles DELETE /homes/{homeId}/calendar-feed.
func (h *Handlers) DeleteCalendarFeed(ctx context.Context, request api.DeleteCalendarFeedRequestObject) (api.DeleteCalendarFeedResponseObject, error) {
	return api.DeleteCalendarFeed204Response{}, h.CalendarFeeds.Delete(ctx, request.HomeID, getUserID(ctx))
}

// GetCalendarFeedContent handles GET /calendar-feeds/{token}/hallway.ics.
func (h *Handlers) GetCalendarFeedContent(ctx context.Context, request api.GetCalendarFeedContentRequestObject) (api.GetCalendarFeedContentResponseObject, error) {
	document, err := h.CalendarFeeds.Render(ctx, request.Token)
	return api.GetCalendarFeedContent200TextCalendarResponse{Body: strings.NewReader(document)}, err
}
