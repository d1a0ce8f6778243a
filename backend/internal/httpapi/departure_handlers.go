package httpapi

import (
	"context"

	"hallway/backend/api"
)

// LeaveHome handles POST /homes/{homeId}/leave.
func (h *Handlers) LeaveHome(ctx context.Context, request api.LeaveHomeRequestObject) (api.LeaveHomeResponseObject, error) {
	return api.LeaveHome204Response{}, h.Lifecycle.Leave(ctx, getActor(ctx, request.HomeID), request.Body.Settlements)
}

// RemoveMember handles DELETE /homes/{homeId}/members/{userId}.
func (h *Handlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return respondWithChanges[api.RemoveMember200JSONResponse](
		h.Lifecycle.RemoveMember(ctx, getActor(ctx, request.HomeID), request.UserID))
}
