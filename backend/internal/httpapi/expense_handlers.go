package httpapi

import (
	"context"

	"hallway/backend/api"
)

// CreateExpense handles POST /homes/{homeId}/expenses.
func (h *Handlers) CreateExpense(ctx context.Context, request api.CreateExpenseRequestObject) (api.CreateExpenseResponseObject, error) {
	return respondWithChanges[api.CreateExpense200JSONResponse](
		h.Expenses.Create(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// UpdateExpense handles PATCH /homes/{homeId}/expenses/{id}.
func (h *Handlers) UpdateExpense(ctx context.Context, request api.UpdateExpenseRequestObject) (api.UpdateExpenseResponseObject, error) {
	return respondWithChanges[api.UpdateExpense200JSONResponse](
		h.Expenses.Update(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// DeleteExpense handles DELETE /homes/{homeId}/expenses/{id}.
func (h *Handlers) DeleteExpense(ctx context.Context, request api.DeleteExpenseRequestObject) (api.DeleteExpenseResponseObject, error) {
	return respondWithChanges[api.DeleteExpense200JSONResponse](
		h.Expenses.Delete(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreExpense handles POST /homes/{homeId}/expenses/{id}/restore.
func (h *Handlers) RestoreExpense(ctx context.Context, request api.RestoreExpenseRequestObject) (api.RestoreExpenseResponseObject, error) {
	return respondWithChanges[api.RestoreExpense200JSONResponse](
		h.Expenses.Restore(ctx, getActor(ctx, request.HomeID), request.ID))
}

// UpdateExpenseSeries handles PATCH /homes/{homeId}/expense-series/{id}.
func (h *Handlers) UpdateExpenseSeries(ctx context.Context, request api.UpdateExpenseSeriesRequestObject) (api.UpdateExpenseSeriesResponseObject, error) {
	return respondWithChanges[api.UpdateExpenseSeries200JSONResponse](
		h.Expenses.UpdateSeries(ctx, getActor(ctx, request.HomeID), request.ID, *request.Body))
}

// DeleteExpenseSeries handles DELETE /homes/{homeId}/expense-series/{id}.
func (h *Handlers) DeleteExpenseSeries(ctx context.Context, request api.DeleteExpenseSeriesRequestObject) (api.DeleteExpenseSeriesResponseObject, error) {
	return respondWithChanges[api.DeleteExpenseSeries200JSONResponse](
		h.Expenses.DeleteSeries(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreExpenseSeries handles POST /homes/{homeId}/expense-series/{id}/restore.
func (h *Handlers) RestoreExpenseSeries(ctx context.Context, request api.RestoreExpenseSeriesRequestObject) (api.RestoreExpenseSeriesResponseObject, error) {
	return respondWithChanges[api.RestoreExpenseSeries200JSONResponse](
		h.Expenses.RestoreSeries(ctx, getActor(ctx, request.HomeID), request.ID))
}

// CreateSettlement handles POST /homes/{homeId}/settlements.
func (h *Handlers) CreateSettlement(ctx context.Context, request api.CreateSettlementRequestObject) (api.CreateSettlementResponseObject, error) {
	return respondWithChanges[api.CreateSettlement200JSONResponse](
		h.Expenses.CreateSettlement(ctx, getActor(ctx, request.HomeID), *request.Body))
}

// DeleteSettlement handles DELETE /homes/{homeId}/settlements/{id}.
func (h *Handlers) DeleteSettlement(ctx context.Context, request api.DeleteSettlementRequestObject) (api.DeleteSettlementResponseObject, error) {
	return respondWithChanges[api.DeleteSettlement200JSONResponse](
		h.Expenses.DeleteSettlement(ctx, getActor(ctx, request.HomeID), request.ID))
}

// RestoreSettlement handles POST /homes/{homeId}/settlements/{id}/restore.
func (h *Handlers) RestoreSettlement(ctx context.Context, request api.RestoreSettlementRequestObject) (api.RestoreSettlementResponseObject, error) {
	return respondWithChanges[api.RestoreSettlement200JSONResponse](
		h.Expenses.RestoreSettlement(ctx, getActor(ctx, request.HomeID), request.ID))
}
