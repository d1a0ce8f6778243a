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

// CreateAppleNonce handles POST /auth/apple/nonce.
func (h *Handlers) CreateAppleNonce(ctx context.Context, _ api.CreateAppleNonceRequestObject) (api.CreateAppleNonceResponseObject, error) {
	nonce, err := h.Accounts.CreateAppleNonce(ctx, getClientIP(ctx))
	return api.CreateAppleNonce200JSONResponse{Nonce: nonce}, err
}

// SignInWithApple handles POST /auth/apple.
func (h *Handlers) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	session, err := h.Accounts.SignInWithApple(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SignInWithApple200JSONResponse(*session), nil
}

// StartEmailLink handles POST /me/email/start.
func (h *Handlers) StartEmailLink(ctx context.Context, request api.StartEmailLinkRequestObject) (api.StartEmailLinkResponseObject, error) {
	return api.StartEmailLink204Response{}, h.Accounts.StartEmailLink(ctx, getUserID(ctx), *request.Body, getClientIP(ctx))
}

// VerifyEmailLink handles POST /me/email/verify.
func (h *Handlers) VerifyEmailLink(ctx context.Context, request api.VerifyEmailLinkRequestObject) (api.VerifyEmailLinkResponseObject, error) {
	user, err := h.Accounts.VerifyEmailLink(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.VerifyEmailLink200JSONResponse(*user), nil
}

// SetPushToken handles PUT /me/push-token.
func (h *Handlers) SetPushToken(ctx context.Context, request api.SetPushTokenRequestObject) (api.SetPushTokenResponseObject, error) {
	return api.SetPushToken204Response{}, h.Accounts.SetPushToken(ctx, getSession(ctx).ID, *request.Body)
}

// DeleteAccount handles DELETE /me.
func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.AccountDeleter.DeleteAccount(ctx, getUserID(ctx))
}
