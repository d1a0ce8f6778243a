package standin

import (
	"bytes"
	"io"
	"io/fs"
	"sync"
)

// MemoryFiles is a media.FileStore that keeps files in memory. Its zero value is empty.
type MemoryFiles struct {
	contentByName sync.Map
}

// Write implements media.FileStore.
func (m *MemoryFiles) Write(name string, content []byte) error {
	m.contentByName.Store(name, content)
	return nil
}

// Open implements media.FileStore.
func (m *MemoryFiles) Open(name string) (io.ReadCloser, error) {
	content, ok := m.contentByName.Load(name)
	if !ok {
		return nil, fs.ErrNotExist
	}
	return io.NopCloser(bytes.NewReader(content.([]byte))), nil
}

// Remove implements media.FileStore.
func (m *MemoryFiles) Remove(name string) error {
	m.contentByName.Delete(name)
	return nil
}

// ListNames returns the names of the stored files.
func (m *MemoryFiles) ListNames() []string {
	var names []string
	for name := range m.contentByName.Range {
		names = append(names, name.(string))
	}
	return names
}
