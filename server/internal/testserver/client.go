package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Object is a JSON object in a request or response.
type Object = map[string]any

// Client sends requests as one device. Like the app, it gives each mutation a new Idempotency-Key.
// A response that violates the OpenAPI contract fails the test. Goroutines can share a client.
type Client struct {
	CompanyID uuid.UUID
	Email     string
	Token     string

	server *Server
	header http.Header
}

// NewClient returns a client that authenticates with token, or not at all if token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that sets a header on its requests.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON. A []byte is sent unchanged, and nil sends no body.
func (c *Client) Send(method, path string, body any) *Response {
	content, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.server.tb, err)
	}
	return c.sendContent(method, path, "application/json", content)
}

// Upload posts a multipart form with content as its "file" part.
func (c *Client) Upload(path string, content []byte, fields map[string]string) *Response {
	var body bytes.Buffer
	tb, form := c.server.tb, multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "upload")
	require.NoError(tb, err)
	_, err = file.Write(content)
	require.NoError(tb, err)
	for name, value := range fields {
		require.NoError(tb, form.WriteField(name, value))
	}
	require.NoError(tb, form.Close())
	return c.sendContent(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

func (c *Client) sendContent(method, path, contentType string, content []byte) *Response {
	tb := c.server.tb
	request, err := http.NewRequestWithContext(tb.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(tb, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	if method != http.MethodGet {
		request.Header.Set("Content-Type", contentType)
		request.Header.Set("Idempotency-Key", uuid.NewString())
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(tb, err)
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)
	require.NoError(tb, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, tb: tb}
	response.checkContract(request)
	return response
}
