package httpapi

import (
	"context"

	"hallway/backend/api"
)

// CreateShoppingItem handles POST /homes/{homeId}/shopping-items.
func (h *Handlers) CreateShoppingItem(ctx context.Context, request api.CreateShoppingItemRequestObject) (api.CreateShoppingItemResponseObject, error) {
	return respondWithChanges[api.CreateShoppingItem200JSONResponse](
		h.Shopping.Create(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// UpdateShoppingItem handles PATCH /homes/{homeId}/shopping-items/{id}.
func (h *Handlers) UpdateShoppingItem(ctx context.Context, request api.UpdateShoppingItemRequestObject) (api.UpdateShoppingItemResponseObject, error) {
	return respondWithChanges[api.UpdateShoppingItem200JSONResponse](
		h.Shopping.Update(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// DeleteShoppingItem handles DELETE /homes/{homeId}/shopping-items/{id}.
func (h *Handlers) DeleteShoppingItem(ctx context.Context, request api.DeleteShoppingItemRequestObject) (api.DeleteShoppingItemResponseObject, error) {
	return respondWithChanges[api.DeleteShoppingItem200JSONResponse](
		h.Shopping.Delete(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreShoppingItem handles POST /homes/{homeId}/shopping-items/{id}/restore.
func (h *Handlers) RestoreShoppingItem(ctx context.Context, request api.RestoreShoppingItemRequestObject) (api.RestoreShoppingItemResponseObject, error) {
	return respondWithChanges[api.RestoreShoppingItem200JSONResponse](
		h.Shopping.Restore(ctx, getActor(ctx, request.HomeID), request.ID))
}
