package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Response is a response that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// RequireChanges returns the change set of a successful response.
func (r *Response) RequireChanges() *database.ChangeSet {
	r.t.Helper()
	return new(Decode[database.ChangeSet](r))
}

// RequireError fails the test unless the response is a refusal with the status and code.
func (r *Response) RequireError(status int, code domain.ErrorCode) domain.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var refusal domain.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	require.Equal(r.t, code, refusal.Code, "body: %s", r.Body)
	return refusal
}

// RequireInvalidField fails the test unless the response refuses the field as invalid input.
func (r *Response) RequireInvalidField(field string) domain.Error {
	r.t.Helper()
	refusal := r.RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidInput)
	require.Equal(r.t, field, refusal.Field, "body: %s", r.Body)
	return refusal
}

// Decode returns the JSON body of a successful response.
func Decode[T any](r *Response) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.RequireSuccess().Body, &value))
	return value
}
