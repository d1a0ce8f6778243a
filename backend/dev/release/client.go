package release

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	// requestTimeout equals the app's.
	requestTimeout = 15 * time.Second
	// maxIdleConnections lets concurrent callers of one client reuse their connections.
	maxIdleConnections = 128
)

// Object is a JSON object in a request.
type Object = map[string]any

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	Status int
	Body   []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %s", e.Status, e.Body)
}

// Client sends requests to one server, and is safe for concurrent use. Its copies share their connections.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	// Token is the session token, or empty for a signed-out client.
	Token  string
	header http.Header
}

// NewClient returns a signed-out client.
func NewClient(baseURL string) Client {
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}
	return Client{HTTP: &http.Client{Transport: transport, Timeout: requestTimeout}, BaseURL: baseURL, header: http.Header{}}
}

// WithServer returns a copy of the client that talks to another replica.
func (c Client) WithServer(server *Server) Client {
	c.BaseURL = server.URL
	return c
}

// WithHeader returns a copy of the client that also sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// SendJSON sends input and decodes the response into output. Either may be nil.
func (c Client) SendJSON(ctx context.Context, method, path string, input, output any) (err error) {
	var content []byte
	if input != nil {
		if content, err = json.Marshal(input); err != nil {
			return err
		}
	}
	body, err := c.SendBytes(ctx, method, path, "application/json", content)
	if err != nil || output == nil {
		return err
	}
	return json.Unmarshal(body, output)
}

// SendBytes sends content and returns the response's body. A status that is not 2xx is a *StatusError.
func (c Client) SendBytes(ctx context.Context, method, path, contentType string, content []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	maps.Copy(request.Header, c.header)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.HTTP.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%s %s: %w", method, path, &StatusError{Status: response.StatusCode, Body: body})
	}
	return body, nil
}

// OpenSocket connects to a home's socket and sends the token. The first message to read is the greeting.
func (c Client) OpenSocket(ctx context.Context, homeID uuid.UUID) (*websocket.Conn, error) {
	url := fmt.Sprintf("%s/homes/%s/socket", strings.Replace(c.BaseURL, "http", "ws", 1), homeID)
	dialer := websocket.Dialer{HandshakeTimeout: requestTimeout}
	conn, response, err := dialer.DialContext(ctx, url, nil)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if err := conn.WriteJSON(Object{"token": c.Token}); err != nil {
		_ = conn.Close()
		return nil, err
	}
	return conn, nil
}
