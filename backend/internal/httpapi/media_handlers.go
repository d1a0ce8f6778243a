package httpapi

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/media"
)

// photoCacheControl lets only the viewer's own device keep a photo. The content of a ref never changes.
const photoCacheControl = "private, max-age=31536000, immutable"

// UploadPhoto handles POST /media.
func (h *Handlers) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	form, err := readUpload(request.Body, media.MaxUploadBytes)
	if err != nil {
		return nil, err
	}
	var homeID *uuid.UUID
	if text := form.getField("homeId"); text != nil {
		if err := checkText(*text, "uuid", "homeId"); err != nil {
			return nil, err
		}
		homeID = new(uuid.MustParse(*text))
	}
	ref, err := h.Media.Upload(ctx, getUserID(ctx), homeID, form.content)
	return api.UploadPhoto200JSONResponse{Ref: ref}, err
}

// GetPhoto handles GET /media/{ref}.
func (h *Handlers) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	size := media.SizeFull
	if requested := request.Params.Size; requested != nil {
		if !requested.Valid() {
			return nil, domain.NewFieldError("size", "size must be full or thumbnail, got %.32q", *requested)
		}
		size = media.Size(*requested)
	}
	file, err := h.Media.Open(ctx, getUserID(ctx), request.Ref, size)
	return api.GetPhoto200ImageJpegResponse{Body: file, Headers: api.GetPhoto200ResponseHeaders{CacheControl: photoCacheControl}}, err
}
