package httpapi

import (
	"context"

	"hallway/backend/api"
)

// CreateEvent handles POST /homes/{homeId}/events.
func (h *Handlers) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	return respondWithChanges[api.CreateEvent200JSONResponse](
		h.Calendar.Create(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// UpdateEvent handles PATCH /homes/{homeId}/events/{id}.
func (h *Handlers) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	return respondWithChanges[api.UpdateEvent200JSONResponse](
		h.Calendar.Update(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// DeleteEvent handles DELETE /homes/{homeId}/events/{id}.
func (h *Handlers) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	return respondWithChanges[api.DeleteEvent200JSONResponse](
		h.Calendar.Delete(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreEvent handles POST /homes/{homeId}/events/{id}/restore.
func (h *Handlers) RestoreEvent(ctx context.Context, request api.RestoreEventRequestObject) (api.RestoreEventResponseObject, error) {
	return respondWithChanges[api.RestoreEvent200JSONResponse](
		h.Calendar.Restore(ctx, getActor(ctx, request.HomeID), request.ID))
}
