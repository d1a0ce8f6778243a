package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// Object is a JSON object in a request.
type Object = map[string]any

// Client sends requests to one server.
type Client struct {
	server *Server
	header http.Header
}

// NewClient returns a signed-out client.
func (s *Server) NewClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.header.Clone()
	header.Set(name, value)
	return &Client{server: c.server, header: header}
}

// WithKey returns a copy of the client that sends an Idempotency-Key.
func (c *Client) WithKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithServer returns a copy of the client that talks to another replica.
func (c *Client) WithServer(server *Server) *Client {
	return &Client{server: server, header: c.header}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request; body may be nil.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or nothing if it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	c.server.t.Helper()
	var content []byte
	if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	return c.SendBytes(method, path, "application/json", content)
}

// Upload posts a multipart form with fields and a part named file.
func (c *Client) Upload(path string, fields map[string]string, content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", "upload")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBytes(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends content as it is.
func (c *Client) SendBytes(method, path, contentType string, content []byte) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	maps.Copy(request.Header, c.header)
	request.Header.Set("Content-Type", contentType)
	received, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: body, t: t}
	require.NoError(t, checkContract(request, response), "%s %s", method, path)
	return response
}

// Merge returns a copy of base with fields added or replaced.
func Merge(base, fields Object) Object {
	merged := maps.Clone(base)
	maps.Copy(merged, fields)
	return merged
}
