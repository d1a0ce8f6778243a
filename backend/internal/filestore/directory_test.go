package filestore_test

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/filestore"
)

// newStore returns a store in a directory that does not exist yet, and the path of that directory.
func newStore(t *testing.T) (*filestore.Directory, string) {
	path := filepath.Join(t.TempDir(), "photos")
	store, err := filestore.New(path)
	require.NoError(t, err)
	return store, path
}

func TestWrittenFileIsReadBack(t *testing.T) {
	t.Parallel()
	store, _ := newStore(t)
	require.NoError(t, store.Write("a.jpg", []byte("content")))

	file, err := store.Open("a.jpg")
	require.NoError(t, err)
	defer file.Close()
	content, err := io.ReadAll(file)

	require.NoError(t, err)
	assert.Equal(t, "content", string(content))
}

func TestInterruptedWriteIsNotReadable(t *testing.T) {
	t.Parallel()
	store, path := newStore(t)
	require.NoError(t, os.WriteFile(filepath.Join(path, "a.jpg.partial"), []byte("con"), 0o600))

	_, err := store.Open("a.jpg")

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestRemoveLeavesNoFileBehind(t *testing.T) {
	t.Parallel()
	store, path := newStore(t)
	require.NoError(t, store.Write("a.jpg", []byte("content")))
	require.NoError(t, os.WriteFile(filepath.Join(path, "b.jpg.partial"), []byte("con"), 0o600))

	require.NoError(t, store.Remove("a.jpg"))
	require.NoError(t, store.Remove("b.jpg"))

	entries, err := os.ReadDir(path)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestRemoveAcceptsAMissingFile(t *testing.T) {
	t.Parallel()
	store, _ := newStore(t)

	assert.NoError(t, store.Remove("a.jpg"))
}
