package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

const directoryMode = 0o750

// FileStore keeps immutable files in one directory per company. Instances can share its volume.
type FileStore struct {
	rootDirectory string
}

// NewFileStore returns the store in rootDirectory, which it creates if necessary.
func NewFileStore(rootDirectory string) (*FileStore, error) {
	if err := os.MkdirAll(rootDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	return &FileStore{rootDirectory: rootDirectory}, nil
}

// getCompanyFS returns the files of one company. No name resolves outside them.
func (s *FileStore) getCompanyFS(companyID uuid.UUID) fs.FS {
	return os.DirFS(filepath.Join(s.rootDirectory, companyID.String()))
}

// Read returns the content of a file, or an error that matches fs.ErrNotExist.
func (s *FileStore) Read(companyID uuid.UUID, name string) ([]byte, error) {
	return fs.ReadFile(s.getCompanyFS(companyID), name)
}

// WriteOnce stores content under name, a slash-separated path, unless that file exists. It returns
// the content of the first writer.
func (s *FileStore) WriteOnce(companyID uuid.UUID, name string, content []byte) ([]byte, error) {
	localName, err := filepath.Localize(name)
	if err != nil {
		return nil, fmt.Errorf("file name %q: %w", name, err)
	}
	err = createAtomically(filepath.Join(s.rootDirectory, companyID.String(), localName), content)
	if errors.Is(err, fs.ErrExist) {
		return s.Read(companyID, name)
	}
	return content, err
}

// createAtomically links a complete temporary file to path. Unlike a rename, a link never replaces a file.
func createAtomically(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), ".partial-*")
	if err != nil {
		return err
	}
	_, err = temporaryFile.Write(content)
	if err = errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err == nil {
		err = os.Link(temporaryFile.Name(), path)
	}
	return errors.Join(err, os.Remove(temporaryFile.Name()))
}
