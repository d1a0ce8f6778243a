package httpapi

import (
	"context"

	"hallway/backend/api"
)

// CreateAnnouncement handles POST /homes/{homeId}/announcements.
func (h *Handlers) CreateAnnouncement(ctx context.Context, request api.CreateAnnouncementRequestObject) (api.CreateAnnouncementResponseObject, error) {
	return respondWithChanges[api.CreateAnnouncement200JSONResponse](
		h.Announcements.Create(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// UpdateAnnouncement handles PATCH /homes/{homeId}/announcements/{id}.
func (h *Handlers) UpdateAnnouncement(ctx context.Context, request api.UpdateAnnouncementRequestObject) (api.UpdateAnnouncementResponseObject, error) {
	return respondWithChanges[api.UpdateAnnouncement200JSONResponse](
		h.Announcements.Update(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// DeleteAnnouncement handles DELETE /homes/{homeId}/announcements/{id}.
func (h *Handlers) DeleteAnnouncement(ctx context.Context, request api.DeleteAnnouncementRequestObject) (api.DeleteAnnouncementResponseObject, error) {
	return respondWithChanges[api.DeleteAnnouncement200JSONResponse](
		h.Announcements.Delete(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreAnnouncement handles POST /homes/{homeId}/announcements/{id}/restore.
func (h *Handlers) RestoreAnnouncement(ctx context.Context, request api.RestoreAnnouncementRequestObject) (api.RestoreAnnouncementResponseObject, error) {
	return respondWithChanges[api.RestoreAnnouncement200JSONResponse](
		h.Announcements.Restore(ctx, getActor(ctx, request.HomeID), request.ID))
}
