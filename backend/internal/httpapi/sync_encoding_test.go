package httpapi_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
)

// PostgreSQL encodes the rows of a sync page, and Go those of a write's response.
func TestSyncPageIsEncodedAsGoEncodesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, step := range []time.Duration{120 * time.Millisecond, 3 * time.Millisecond, 9877 * time.Millisecond} {
		f.AdvanceTime(step)
		f.Ana.Post(f.Home.Path("announcements"), apitest.Object{"id": uuid.New(), "body": "\"a\"\\\n\t<é🏠>"}).RequireSuccess()
	}

	response := f.Ana.Get(f.Home.Path("sync"))

	expected, err := json.Marshal(response.RequireChanges())
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), string(response.Body))
}
