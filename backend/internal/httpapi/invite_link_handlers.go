package httpapi

import (
	"context"

	"hallway/backend/api"
)

// GetInvitePage handles GET /join/{code}.
func (h *Handlers) GetInvitePage(_ context.Context, request api.GetInvitePageRequestObject) (api.GetInvitePageResponseObject, error) {
	page, err := h.InviteLinks.RenderPage(request.Code)
	return api.GetInvitePage200TextHTMLResponse{Body: page}, err
}

// GetAppleAssociation handles GET /.well-known/apple-app-site-association.
func (h *Handlers) GetAppleAssociation(_ context.Context, _ api.GetAppleAssociationRequestObject) (api.GetAppleAssociationResponseObject, error) {
	return api.GetAppleAssociation200JSONResponse(h.InviteLinks.GetAppleAssociation()), nil
}

// GetAndroidAssociation handles GET /.well-known/assetlinks.json.
func (h *Handlers) GetAndroidAssociation(_ context.Context, _ api.GetAndroidAssociationRequestObject) (api.GetAndroidAssociationResponseObject, error) {
	return api.GetAndroidAssociation200JSONResponse(h.InviteLinks.GetAndroidAssociation()), nil
}
