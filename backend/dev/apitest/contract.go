package apitest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"hallway/backend/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// checkContract validates the response to a route of the OpenAPI file. Other routes pass.
func checkContract(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON && response.Status < http.StatusBadRequest},
	})
}
