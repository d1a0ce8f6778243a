// Package filestore keeps files in a directory, which several replicas may share.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
	partialSuffix = ".partial"
)

// Directory is a media.FileStore on disk. The server generates every name and writes it once.
type Directory struct {
	path string
}

// New returns the store at path, and creates that directory if it is missing.
func New(path string) (*Directory, error) {
	if err := os.MkdirAll(path, directoryMode); err != nil {
		return nil, fmt.Errorf("create the file directory: %w", err)
	}
	return &Directory{path: path}, nil
}

// Write stores content under name. Readers never see part of it, and it survives a power failure
// once Write returns.
func (d *Directory) Write(name string, content []byte) error {
	path := filepath.Join(d.path, name)
	if err := writeDurably(path+partialSuffix, content); err != nil {
		return err
	}
	if err := os.Rename(path+partialSuffix, path); err != nil {
		return err
	}
	directory, err := os.Open(d.path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Open returns the content stored under name, or fs.ErrNotExist.
func (d *Directory) Open(name string) (io.ReadCloser, error) {
	return os.Open(filepath.Join(d.path, name))
}

// Remove deletes name and what an interrupted Write of it left. A missing file is no error.
func (d *Directory) Remove(name string) error {
	for _, fileName := range []string{name, name + partialSuffix} {
		if err := os.Remove(filepath.Join(d.path, fileName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func writeDurably(path string, content []byte) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
