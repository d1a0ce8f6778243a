package httpapi

import (
	"context"

	"hallway/backend/api"
)

// ListHomes handles GET /homes.
func (h *Handlers) ListHomes(ctx context.Context, _ api.ListHomesRequestObject) (api.ListHomesResponseObject, error) {
	homes, err := h.Homes.List(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListHomes200JSONResponse(homes), nil
}

// CreateHome handles POST /homes.
func (h *Handlers) CreateHome(ctx context.Context, request api.CreateHomeRequestObject) (api.CreateHomeResponseObject, error) {
	home, err := h.Homes.Create(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateHome200JSONResponse(*home), nil
}

// JoinHome handles POST /homes/join.
func (h *Handlers) JoinHome(ctx context.Context, request api.JoinHomeRequestObject) (api.JoinHomeResponseObject, error) {
	home, err := h.Homes.Join(ctx, getUserID(ctx), request.Body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.JoinHome200JSONResponse(*home), nil
}

// UpdateHome handles PATCH /homes/{homeId}.
func (h *Handlers) UpdateHome(ctx context.Context, request api.UpdateHomeRequestObject) (api.UpdateHomeResponseObject, error) {
	return respondWithChanges[api.UpdateHome200JSONResponse](
		h.Homes.Update(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// RegenerateInviteCode handles POST /homes/{homeId}/invite-code.
func (h *Handlers) RegenerateInviteCode(ctx context.Context, request api.RegenerateInviteCodeRequestObject) (api.RegenerateInviteCodeResponseObject, error) {
	return respondWithChanges[api.RegenerateInviteCode200JSONResponse](
		h.Homes.RegenerateInviteCode(ctx, getActor(ctx, request.HomeID)))
}

// UpdateMember handles PATCH /homes/{homeId}/members/{userId}.
func (h *Handlers) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	return respondWithChanges[api.UpdateMember200JSONResponse](
		h.Homes.SetRole(ctx, getActor(ctx, request.HomeID), request.UserID, request.Body.Role))
}
