package serviceaccount_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/serviceaccount"
	"hallway/backend/internal/serviceaccount/serviceaccounttest"
)

func TestParseKeyReadsKeyFile(t *testing.T) {
	expected := serviceaccounttest.NewKey(t)
	content, err := json.Marshal(map[string]string{
		"type": "service_account", "project_id": expected.ProjectID, "client_email": expected.ClientEmail,
		"private_key": expected.PrivateKey, "token_uri": expected.TokenURL,
	})
	require.NoError(t, err)

	key, err := serviceaccount.ParseKey(content)

	require.NoError(t, err)
	assert.Equal(t, expected, key)
}

func TestParseKeyNamesMissingFields(t *testing.T) {
	_, err := serviceaccount.ParseKey([]byte(`{"project_info": {}}`))

	assert.ErrorContains(t, err, "client_email")
}

func TestParseKeyRefusesMalformedPrivateKey(t *testing.T) {
	_, err := serviceaccount.ParseKey([]byte(`{"project_id": "a", "client_email": "b", "token_uri": "c", "private_key": "d"}`))

	assert.ErrorContains(t, err, "private_key")
}
