package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/domain"
)

// SyncHome handles GET /homes/{homeId}/sync.
func (h *Handlers) SyncHome(ctx context.Context, request api.SyncHomeRequestObject) (api.SyncHomeResponseObject, error) {
	var since int64
	domain.ApplyField(&since, request.Params.Since)
	if since < 0 {
		return nil, domain.NewFieldError("since", "since is %d; it must not be negative", since)
	}
	page, err := h.Feed.Sync(ctx, getActor(ctx, request.HomeID), since)
	return pageResponse{page}, err
}

// pageResponse writes a page whose rows are already encoded.
type pageResponse struct {
	page *changefeed.Page
}

// VisitSyncHomeResponse implements api.SyncHomeResponseObject.
func (r pageResponse) VisitSyncHomeResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", gin.MIMEJSON)
	return r.page.WriteJSON(writer)
}

// openHomeSocket handles GET /homes/{homeId}/socket, outside the generated routes because it takes
// over the connection.
func (h *Handlers) openHomeSocket(c *gin.Context) {
	if err := h.Hub.Accept(c.Writer, c.Request, c.Param("homeId"), h.Accounts.Authenticate); err != nil {
		abortWithError(c, err)
	}
}
