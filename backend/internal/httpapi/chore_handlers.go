package httpapi

import (
	"context"

	"hallway/backend/api"
)

// CreateChore handles POST /homes/{homeId}/chores.
func (h *Handlers) CreateChore(ctx context.Context, request api.CreateChoreRequestObject) (api.CreateChoreResponseObject, error) {
	return respondWithChanges[api.CreateChore200JSONResponse](
		h.Chores.Create(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// UpdateChore handles PATCH /homes/{homeId}/chores/{id}.
func (h *Handlers) UpdateChore(ctx context.Context, request api.UpdateChoreRequestObject) (api.UpdateChoreResponseObject, error) {
	return respondWithChanges[api.UpdateChore200JSONResponse](
		h.Chores.Update(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// DeleteChore handles DELETE /homes/{homeId}/chores/{id}.
func (h *Handlers) DeleteChore(ctx context.Context, request api.DeleteChoreRequestObject) (api.DeleteChoreResponseObject, error) {
	return respondWithChanges[api.DeleteChore200JSONResponse](
		h.Chores.Delete(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreChore handles POST /homes/{homeId}/chores/{id}/restore.
func (h *Handlers) RestoreChore(ctx context.Context, request api.RestoreChoreRequestObject) (api.RestoreChoreResponseObject, error) {
	return respondWithChanges[api.RestoreChore200JSONResponse](
		h.Chores.Restore(ctx, getActor(ctx, request.HomeID), request.ID))
}

// SkipChore handles POST /homes/{homeId}/chores/{id}/skip.
func (h *Handlers) SkipChore(ctx context.Context, request api.SkipChoreRequestObject) (api.SkipChoreResponseObject, error) {
	return respondWithChanges[api.SkipChore200JSONResponse](
		h.Chores.Skip(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// CompleteChore handles POST /homes/{homeId}/chores/{id}/completions.
func (h *Handlers) CompleteChore(ctx context.Context, request api.CompleteChoreRequestObject) (api.CompleteChoreResponseObject, error) {
	return respondWithChanges[api.CompleteChore200JSONResponse](
		h.Chores.Complete(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// AttachCompletionPhoto handles PATCH /homes/{homeId}/chores/{id}/completions/{completionId}.
func (h *Handlers) AttachCompletionPhoto(ctx context.Context, request api.AttachCompletionPhotoRequestObject) (api.AttachCompletionPhotoResponseObject, error) {
	return respondWithChanges[api.AttachCompletionPhoto200JSONResponse](
		h.Chores.AttachPhoto(ctx, getActor(ctx, request.HomeID), request.ID, request.CompletionID, request.Body.PhotoRef))
}

// UndoChoreCompletion handles DELETE /homes/{homeId}/chores/{id}/completions/{completionId}.
func (h *Handlers) UndoChoreCompletion(ctx context.Context, request api.UndoChoreCompletionRequestObject) (api.UndoChoreCompletionResponseObject, error) {
	return respondWithChanges[api.UndoChoreCompletion200JSONResponse](
		h.Chores.UndoCompletion(ctx, getActor(ctx, request.HomeID), request.ID, request.CompletionID))
}

// CreateAbsence handles POST /homes/{homeId}/absences.
func (h *Handlers) CreateAbsence(ctx context.Context, request api.CreateAbsenceRequestObject) (api.CreateAbsenceResponseObject, error) {
	return respondWithChanges[api.CreateAbsence200JSONResponse](
		h.Chores.CreateAbsence(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// DeleteAbsence handles DELETE /homes/{homeId}/absences/{id}.
func (h *Handlers) DeleteAbsence(ctx context.Context, request api.DeleteAbsenceRequestObject) (api.DeleteAbsenceResponseObject, error) {
	return respondWithChanges[api.DeleteAbsence200JSONResponse](
		h.Chores.DeleteAbsence(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreAbsence handles POST /homes/{homeId}/absences/{id}/restore.
func (h *Handlers) RestoreAbsence(ctx context.Context, request api.RestoreAbsenceRequestObject) (api.RestoreAbsenceResponseObject, error) {
	return respondWithChanges[api.RestoreAbsence200JSONResponse](
		h.Chores.RestoreAbsence(ctx, getActor(ctx, request.HomeID), request.ID))
}
