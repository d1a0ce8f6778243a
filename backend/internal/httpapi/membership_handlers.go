package httpapi

import (
	"context"

	"hallway/backend/api"
)

// GetMembership handles GET /me/membership.
func (h *Handlers) GetMembership(ctx context.Context, _ api.GetMembershipRequestObject) (api.GetMembershipResponseObject, error) {
	membership, err := h.Billing.GetMembership(ctx, getUserID(ctx))
	return api.GetMembership200JSONResponse(membership), err
}

// SetCoverage handles PUT /me/coverage.
func (h *Handlers) SetCoverage(ctx context.Context, request api.SetCoverageRequestObject) (api.SetCoverageResponseObject, error) {
	if err := h.Billing.SetCoverage(ctx, getUserID(ctx), request.Body.HomeID); err != nil {
		return nil, err
	}
	membership, err := h.Billing.GetMembership(ctx, getUserID(ctx))
	return api.SetCoverage200JSONResponse(membership), err
}

// RecordPurchase handles POST /billing/purchases.
func (h *Handlers) RecordPurchase(ctx context.Context, request api.RecordPurchaseRequestObject) (api.RecordPurchaseResponseObject, error) {
	if err := h.Billing.RecordPurchase(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	membership, err := h.Billing.GetMembership(ctx, getUserID(ctx))
	return api.RecordPurchase200JSONResponse(membership), err
}

// ReceiveAppStoreNotification handles POST /billing/app-store/notifications.
func (h *Handlers) ReceiveAppStoreNotification(ctx context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	return api.ReceiveAppStoreNotification200Response{}, h.Billing.ApplyAppStoreNotification(ctx, request.Body.SignedPayload)
}

// StartStudentVerification handles POST /student/start.
func (h *Handlers) StartStudentVerification(ctx context.Context, request api.StartStudentVerificationRequestObject) (api.StartStudentVerificationResponseObject, error) {
	return api.StartStudentVerification204Response{}, h.Students.StartVerification(ctx, getUserID(ctx), request.Body.Email, getClientIP(ctx))
}

// VerifyStudent handles POST /student/verify.
func (h *Handlers) VerifyStudent(ctx context.Context, request api.VerifyStudentRequestObject) (api.VerifyStudentResponseObject, error) {
	if err := h.Students.CompleteVerification(ctx, getUserID(ctx), request.Body.Code); err != nil {
		return nil, err
	}
	membership, err := h.Billing.GetMembership(ctx, getUserID(ctx))
	return api.VerifyStudent200JSONResponse(membership), err
}
