// Package outbound sends the adapters' HTTP requests to Apple and Google.
package outbound

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

const maxResponseBytes = 64 << 10

// Response is a response whose body has been read, up to a limit.
type Response struct {
	StatusCode int
	Body       []byte
}

// SendRequest returns the response to request, whatever its status. Its error omits the URL,
// whose path can hold a device or purchase token.
func SendRequest(client *http.Client, request *http.Request) (Response, error) {
	response, err := client.Do(request)
	if requestError, ok := errors.AsType[*url.Error](err); ok {
		err = requestError.Err
	}
	if err != nil {
		return Response{}, fmt.Errorf("send a request to %s: %w", request.URL.Host, err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return Response{}, fmt.Errorf("read the response of %s: %w", request.URL.Host, err)
	}
	return Response{StatusCode: response.StatusCode, Body: body}, nil
}
