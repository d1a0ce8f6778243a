package domain_test

import (
	"encoding/json"
	"flag"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// TestMain fixes the seed of the property tests; -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

func loadVectors[T any](t *testing.T, fileName string) T {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", fileName))
	require.NoError(t, err)
	var vectors T
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

// userLabel is a user of the vector files, such as "A".
type userLabel string

func (label userLabel) toID() uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, []byte(label))
}

func toUserIDs(labels []userLabel) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(labels))
	for index, label := range labels {
		userIDs[index] = label.toID()
	}
	return userIDs
}

func createUserIDs(userCount int) []uuid.UUID {
	userIDs := make([]uuid.UUID, userCount)
	for index := range userIDs {
		userIDs[index] = uuid.UUID{byte(index + 1)}
	}
	return userIDs
}
