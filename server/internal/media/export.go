package media

import (
	"io/fs"
	"path"
	"strings"

	"github.com/google/uuid"
)

// ForEachImage visits each of a company's images at full size. id is the last segment of its URL.
func (s *Service) ForEachImage(companyID uuid.UUID, visit func(id string, content []byte) error) error {
	names, err := fs.Glob(s.files.getCompanyFS(companyID), "images/*."+variantFull.name)
	if err != nil {
		return err
	}
	for _, name := range names {
		content, err := s.files.Read(companyID, name)
		if err != nil {
			return err
		}
		if err := visit(strings.TrimSuffix(path.Base(name), path.Ext(name)), content); err != nil {
			return err
		}
	}
	return nil
}
