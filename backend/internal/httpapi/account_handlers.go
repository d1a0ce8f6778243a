package httpapi

import (
	"context"

	"hallway/backend/api"
)

// StartEmailSignIn handles POST /auth/email/start.
func (h *Handlers) StartEmailSignIn(ctx context.Context, request api.StartEmailSignInRequestObject) (api.StartEmailSignInResponseObject, error) {
	return api.StartEmailSignIn204Response{}, h.Accounts.StartEmailSignIn(ctx, *request.Body, getClientIP(ctx))
}

// VerifyEmailSignIn handles POST /auth/email/verify.
func (h *Handlers) VerifyEmailSignIn(ctx context.Context, request api.VerifyEmailSignInRequestObject) (api.VerifyEmailSignInResponseObject, error) {
	session, err := h.Accounts.VerifyEmailSignIn(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.VerifyEmailSignIn200JSONResponse(*session), nil
}

// SignOut handles POST /auth/sign-out.
func (h *Handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getSession(ctx).ID)
}

// GetProfile handles GET /me.
func (h *Handlers) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	user, err := h.Accounts.GetProfile(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse(*user), nil
}

// UpdateProfile handles PATCH /me.
func (h *Handlers) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse(*user), nil
}
