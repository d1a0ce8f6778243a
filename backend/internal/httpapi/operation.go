package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"hallway/backend/api"
)

const (
	maxJSONBytes = 256 << 10
	// maxUploadBytes admits the largest file and the rest of its form. Each route has its own limit too.
	maxUploadBytes = 11 << 20
)

// operation is what the middleware needs from the OpenAPI file about one route.
type operation struct {
	isPublic       bool
	isUpload       bool
	isBodyRequired bool
	// returnsChanges is true for the routes that the change feed answers.
	returnsChanges bool
	// bodySchema is nil unless the route takes JSON.
	bodySchema *openapi3.Schema
}

// operationIndex is keyed by method and Gin route, such as "GET /homes/:homeId/sync".
type operationIndex map[string]operation

func indexOperations() (operationIndex, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	toGinRoute := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			entry := operation{isPublic: definition.Security != nil && len(*definition.Security) == 0}
			if success := definition.Responses.Status(http.StatusOK); success != nil {
				entry.returnsChanges = success.Ref == "#/components/responses/Changes"
			}
			if definition.RequestBody != nil {
				body := definition.RequestBody.Value
				entry.isBodyRequired = body.Required
				entry.isUpload = body.Content[gin.MIMEMultipartPOSTForm] != nil
				if content := body.Content[gin.MIMEJSON]; content != nil {
					entry.bodySchema = content.Schema.Value
				}
			}
			index[method+" "+toGinRoute.Replace(path)] = entry
		}
	}
	return index, nil
}

func (index operationIndex) findOperation(c *gin.Context) operation {
	return index[c.Request.Method+" "+c.FullPath()]
}

// limitRequest bounds the size and duration of a request. A client that disconnects does not cancel
// it, since a write that is cut off during its commit would never be published.
func (index operationIndex) limitRequest(c *gin.Context) {
	maxBytes, timeout := int64(maxJSONBytes), requestTimeout
	if index.findOperation(c).isUpload {
		maxBytes, timeout = maxUploadBytes, uploadTimeout
	}
	if c.Request.ContentLength > maxBytes {
		abortWithError(c, &http.MaxBytesError{Limit: maxBytes})
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
	c.Next()
}
