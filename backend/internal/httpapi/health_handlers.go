package httpapi

import (
	"context"

	"hallway/backend/api"
	"hallway/backend/internal/domain"
)

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, domain.WrapUnavailable("the database did not answer", err)
	}
	return api.GetReadiness204Response{}, nil
}
